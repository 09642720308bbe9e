import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import { openBodyStream, sendDownload } from '../http/download';
import type { Spreadsheet } from './spreadsheet';
import { generateCsv } from './write-csv';
import { buildXlsx } from './write-xlsx';

export const spreadsheetFormatField = Joi.string().valid(...SPREADSHEET_FORMATS);

/**
 * Sends `rows` as a download. CSV is streamed at the client's pace, so an async `rows` should read each page in
 * a transaction of its own.
 */
export async function sendSpreadsheet<Row>(
  reply: FastifyReply,
  { title, format, ...spreadsheet }: Spreadsheet<Row> & { title: string; format: SpreadsheetFormat },
): Promise<void> {
  const body =
    format === 'csv' ? await openBodyStream(generateCsv(spreadsheet)) : await buildXlsx(spreadsheet);
  await sendDownload(reply, { title, format, body });
}
