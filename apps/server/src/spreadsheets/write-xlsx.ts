import { MAX_XLSX_EXPORT_ROWS } from '@fti/domain/wire/spreadsheets';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { HttpError } from '../http/http-error';
import type { Spreadsheet, SpreadsheetColumn } from './spreadsheet';

const DEFAULT_COLUMN_WIDTH = 16;
/** Excel's Text format, which keeps leading zeros when the cell is edited. */
const TEXT_FORMAT = '@';

function buildCell<Row>(column: SpreadsheetColumn<Row>, row: Row): Cell {
  const value = column.getValue(row);
  if (value === null) return null;
  return typeof value === 'number'
    ? { type: Number, value, format: column.numberFormat }
    : { type: String, value, format: TEXT_FORMAT };
}

/** Builds a workbook with one sheet. Throws a 413 `HttpError` past `MAX_XLSX_EXPORT_ROWS`. */
export async function buildXlsx<Row>({ columns, rows }: Spreadsheet<Row>): Promise<Buffer> {
  const cells: Cell[][] = [columns.map((column) => ({ value: column.header, fontWeight: 'bold' }))];
  for await (const row of rows) {
    if (cells.length > MAX_XLSX_EXPORT_ROWS) {
      throw new HttpError(
        413,
        'too_many_rows',
        `An Excel download holds at most ${MAX_XLSX_EXPORT_ROWS.toLocaleString('en')} rows. Choose CSV instead.`,
      );
    }
    cells.push(columns.map((column) => buildCell(column, row)));
  }
  return writeExcelFile(cells, {
    columns: columns.map((column) => ({ width: column.width ?? DEFAULT_COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}
