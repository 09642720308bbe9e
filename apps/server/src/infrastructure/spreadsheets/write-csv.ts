import { FORMULA_PATTERN } from '@fti/domain/primitives/formula-escape';
import Papa from 'papaparse';
import type { Spreadsheet, SpreadsheetValue } from './spreadsheet';

const ROWS_PER_CHUNK = 500;
const LINE_BREAK = '\r\n';

function formatRecords(records: SpreadsheetValue[][]): string {
  return Papa.unparse(records, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK;
}

/** Yields CSV text in chunks. It starts with a byte order mark, without which Excel does not assume UTF-8. */
export async function* generateCsv<Row>({ columns, rows }: Spreadsheet<Row>): AsyncGenerator<string, void> {
  let prefix: string = Papa.BYTE_ORDER_MARK;
  let records: SpreadsheetValue[][] = [columns.map((column) => column.header)];
  for await (const row of rows) {
    if (records.length >= ROWS_PER_CHUNK) {
      yield prefix + formatRecords(records);
      prefix = '';
      records = [];
    }
    records.push(columns.map((column) => column.getValue(row)));
  }
  yield prefix + formatRecords(records);
}
