import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

const MAX_FILE_NAME_LENGTH = 80;

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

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
export async function openBodyStream(chunks: AsyncGenerator<string, void>): Promise<Readable> {
  const firstChunk = await chunks.next();
  const body = Readable.from(chunks, { objectMode: false });
  body.unshift(firstChunk.value);
  return body;
}
