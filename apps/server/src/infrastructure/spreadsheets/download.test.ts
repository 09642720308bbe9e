import { MAX_XLSX_EXPORT_ROWS, type SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import fastify from 'fastify';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { HttpError } from '../http/http-error';
import { sendSpreadsheet } from './download';
import type { Spreadsheet, SpreadsheetValue } from './spreadsheet';
import { MAX_IN_PROCESS_CELLS } from './write-xlsx';

function downloadValues(
  format: SpreadsheetFormat,
  rows: Spreadsheet<SpreadsheetValue>['rows'],
  title = 'Parts',
) {
  const columns = [{ header: 'Value', getValue: (value: SpreadsheetValue) => value }];
  return fastify()
    .get('/', (_request, reply) => sendSpreadsheet(reply, { title, format, columns, rows }))
    .inject('/');
}

test('CSV escapes text that a spreadsheet would evaluate, and leaves negative numbers alone', async () => {
  const { body } = await downloadValues('csv', ['=1+1', '+1', '-1', '@A1', -1.5]);
  expect(body.trim().split('\r\n')).toEqual(['Value', `"'=1+1"`, `"'+1"`, `"'-1"`, `"'@A1"`, '-1.5']);
});

test('CSV keeps every row in order across chunks', async () => {
  const values = Array.from({ length: 1201 }, (_value, index) => index);
  const { body } = await downloadValues('csv', values);
  expect(body.trim().split('\r\n').slice(1).map(Number)).toEqual(values);
});

test('XLSX keeps text as text and numbers as numbers', async () => {
  const { rawPayload } = await downloadValues('xlsx', ['=1+1', '0017', 17]);
  expect(await readSheet(rawPayload)).toEqual([['Value'], ['=1+1'], ['0017'], [17]]);
});

test('a workbook that is built in another process has every row', async () => {
  const values = Array.from({ length: MAX_IN_PROCESS_CELLS + 1 }, (_value, index) => `Café ${index}`);
  const { rawPayload } = await downloadValues('xlsx', values);
  expect((await readSheet(rawPayload)).flat()).toEqual(['Value', ...values]);
});

test('XLSX is refused past its row limit', async () => {
  const response = await downloadValues('xlsx', new Array<number>(MAX_XLSX_EXPORT_ROWS + 1).fill(1));
  expect(response.statusCode).toBe(413);
});

test('a failure in the first rows is an error response, not a truncated file', async () => {
  function* generateRows() {
    yield 1;
    throw new HttpError(403, 'forbidden', 'Forbidden');
  }
  const response = await downloadValues('csv', generateRows());
  expect([response.statusCode, response.headers['content-disposition']]).toEqual([403, undefined]);
});

test('the file name holds only safe characters', async () => {
  const { headers } = await downloadValues('csv', [], '../Café "Van"\r\n12');
  expect(headers['content-disposition']).toBe('attachment; filename="cafe-van-12.csv"');
});
