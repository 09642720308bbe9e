import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { SpreadsheetColumn, SpreadsheetValue } from './spreadsheet';

const DEFAULT_COLUMN_WIDTH = 16;
/** Excel's Text format, which keeps leading zeros when the cell is edited. */
const TEXT_FORMAT = '@';
const TIME_FORMAT = 'yyyy-mm-dd hh:mm:ss';

type WorkbookColumn = Omit<SpreadsheetColumn<never>, 'getValue'>;

/** A spreadsheet as plain data, which can be sent to another process. */
export interface WorkbookContent {
  columns: readonly WorkbookColumn[];
  records: SpreadsheetValue[][];
}

function buildCell(value: SpreadsheetValue, column: WorkbookColumn | undefined): Cell {
  if (value === null) return null;
  // An Excel date has no time zone, and the library writes a `Date` as it reads in UTC.
  if (column?.isLocalTime)
    return { type: Date, value: new Date(`${String(value).replace(' ', 'T')}Z`), format: TIME_FORMAT };
  return typeof value === 'number'
    ? { type: Number, value, format: column?.numberFormat }
    : { type: String, value, format: TEXT_FORMAT };
}

export function buildWorkbook({ columns, records }: WorkbookContent): Promise<Buffer> {
  const headerCells = columns.map((column): Cell => ({ value: column.header, fontWeight: 'bold' }));
  const rows = records.map((values) => values.map((value, index) => buildCell(value, columns[index])));
  return writeExcelFile([headerCells, ...rows], {
    columns: columns.map((column) => ({ width: column.width ?? DEFAULT_COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}
