import { MAX_XLSX_EXPORT_ROWS } from '@fti/domain/wire/spreadsheets';
import { HttpError } from '../http/http-error';
import { createBoundedQueue } from '../runtime/bounded-queue';
import { resolveChildScript, runChildScript } from '../runtime/child-script';
import { buildWorkbook, type WorkbookContent } from './build-workbook';
import type { Spreadsheet, SpreadsheetValue } from './spreadsheet';

/** Building a workbook is synchronous. Past this size it would delay other requests noticeably. */
export const MAX_IN_PROCESS_CELLS = 10_000;
const PROCESS_TIMEOUT_MS = 120_000;

// A waiting workbook holds all of its rows in memory.
const enqueueProcess = createBoundedQueue({ maxRunning: 1, maxWaiting: 8 });

function buildInChildProcess(content: WorkbookContent): Promise<Buffer> {
  const script = resolveChildScript('workbook-process', import.meta.url);
  return runChildScript(script, JSON.stringify(content), PROCESS_TIMEOUT_MS);
}

/** Builds a workbook with one sheet. Throws a 413 `HttpError` past `MAX_XLSX_EXPORT_ROWS`. */
export async function buildXlsx<Row>({ columns, rows }: Spreadsheet<Row>): Promise<Buffer> {
  const records: SpreadsheetValue[][] = [];
  for await (const row of rows) {
    if (records.length === MAX_XLSX_EXPORT_ROWS) {
      throw new HttpError(
        413,
        'too_many_rows',
        `An Excel download holds at most ${MAX_XLSX_EXPORT_ROWS.toLocaleString('en')} rows. Choose CSV instead.`,
      );
    }
    records.push(columns.map((column) => column.getValue(row)));
  }
  const content = { columns, records };
  return records.length * columns.length > MAX_IN_PROCESS_CELLS
    ? enqueueProcess(() => buildInChildProcess(content))
    : buildWorkbook(content);
}
