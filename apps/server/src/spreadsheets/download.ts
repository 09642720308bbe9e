import { Readable } from 'node:stream';
import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Spreadsheet } from './spreadsheet';
import { generateCsv } from './write-csv';
import { buildXlsx } from './write-xlsx';

const MAX_FILE_NAME_LENGTH = 80;

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

export const spreadsheetFormatField = Joi.string().valid(...SPREADSHEET_FORMATS);

/** Reduces `title` to lower-case ASCII words, which are safe in a header and on every file system. */
function buildFileName(title: string, extension: string): string {
  const unaccentedTitle = title.normalize('NFKD').replace(/\p{Mark}/gu, '');
  const words = unaccentedTitle.toLowerCase().match(/[a-z0-9]+/g) ?? ['download'];
  return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.${extension}`;
}

/** Sends `body` as an attachment named after `title`, which may contain any user text. */
export function sendDownload(
  reply: FastifyReply,
  { title, format, body }: { title: string; format: keyof typeof CONTENT_TYPES; body: Buffer | Readable },
): FastifyReply {
  return reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${buildFileName(title, format)}"`)
    .send(body);
}

/** Reads the first chunk before any header is sent, so an early failure gets a normal error response. */
async function openCsvStream<Row>(spreadsheet: Spreadsheet<Row>): Promise<Readable> {
  const chunks = generateCsv(spreadsheet);
  const firstChunk = await chunks.next();
  const stream = Readable.from(chunks, { objectMode: false });
  stream.unshift(firstChunk.value);
  return stream;
}

/**
 * Sends `rows` as a download. CSV is streamed at the client's pace, so an async `rows` should read each page in
 * a transaction of its own.
 */
export async function sendSpreadsheet<Row>(
  reply: FastifyReply,
  { title, format, ...spreadsheet }: Spreadsheet<Row> & { title: string; format: SpreadsheetFormat },
): Promise<void> {
  const body = format === 'csv' ? await openCsvStream(spreadsheet) : await buildXlsx(spreadsheet);
  await sendDownload(reply, { title, format, body });
}
