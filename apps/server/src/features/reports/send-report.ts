import type { SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import type { FastifyReply } from 'fastify';
import { openBodyStream } from '../../infrastructure/http/download';
import { sendSpreadsheet } from '../../infrastructure/spreadsheets/download';
import type { Spreadsheet } from '../../infrastructure/spreadsheets/spreadsheet';

const JSON_CHUNK_LENGTH = 64 * 1024;

export type ReportFormat = SpreadsheetFormat | 'json';

/** Yields nothing before the first rows are read, so an early failure gets a normal error response. */
async function* generateJson<Row>(rows: Spreadsheet<Row>['rows']): AsyncGenerator<string, void> {
  let chunk = '{"rows":[';
  let separator = '';
  for await (const row of rows) {
    chunk += separator + JSON.stringify(row);
    separator = ',';
    if (chunk.length >= JSON_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}]}`;
}

/** Sends `rows` as `{ rows }` or as a download. JSON and CSV are streamed at the client's pace. */
export async function sendReport<Row>(
  reply: FastifyReply,
  { format, ...report }: Spreadsheet<Row> & { title: string; format: ReportFormat },
): Promise<void> {
  if (format !== 'json') return sendSpreadsheet(reply, { format, ...report });
  const body = await openBodyStream(generateJson(report.rows));
  await reply.type('application/json; charset=utf-8').send(body);
}
