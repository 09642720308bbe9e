import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { SpreadsheetColumn, SpreadsheetValue } from './spreadsheet';

const DEFAULT_COLUMN_WIDTH = 16;
/** Excel's Text format, which keeps leading zeros when the cell is edited. */
const TEXT_FORMAT = '@';

/** A spreadsheet as plain data, which can be sent to another process. */
export interface WorkbookContent {
  columns: readonly Omit<SpreadsheetColumn<never>, 'getValue'>[];
  records: SpreadsheetValue[][];
}

function buildCell(value: SpreadsheetValue, numberFormat: string | undefined): Cell {
  if (value === null) return null;
  return typeof value === 'number'
    ? { type: Number, value, format: numberFormat }
    : { type: String, value, format: TEXT_FORMAT };
}

export function buildWorkbook({ columns, records }: WorkbookContent): Promise<Buffer> {
  const headerCells = columns.map((column): Cell => ({ value: column.header, fontWeight: 'bold' }));
  const rows = records.map((values) =>
    values.map((value, index) => buildCell(value, columns[index]?.numberFormat)),
  );
  return writeExcelFile([headerCells, ...rows], {
    columns: columns.map((column) => ({ width: column.width ?? DEFAULT_COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}
