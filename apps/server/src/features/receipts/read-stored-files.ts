import { readFile } from 'node:fs/promises';
import type { Receipt } from '@fti/domain/rows/receipts';
import { HttpError } from '../../infrastructure/http/http-error';
import type { ServerConfig } from '../../infrastructure/runtime/config';
import { getPdfPath, getPhotoPath, ignoreMissingFile, writePhotoFile, type PhotoKey } from './photo-files';
import { renderPdfPage } from './render-pdf-page';

const LOST_FILE_MESSAGE =
  'The server lost this photo. If the phone that took it still has it, it comes back by itself.';

export async function readPdf(config: ServerConfig, key: PhotoKey): Promise<Buffer> {
  const pdf = await readFile(getPdfPath(config, key)).catch(ignoreMissingFile);
  if (!pdf) throw new HttpError(404, 'not_found', LOST_FILE_MESSAGE);
  return pdf;
}

/** Returns a page as a JPEG. A page of a PDF is drawn and stored at its first request. */
export async function readPage(
  config: ServerConfig,
  receipt: Receipt,
  key: PhotoKey,
  pageNumber: number,
): Promise<Buffer> {
  const path = getPhotoPath(config, key, pageNumber);
  const storedPage = await readFile(path).catch(ignoreMissingFile);
  if (storedPage) return storedPage;
  if (key.photo_id !== receipt.photo_id || pageNumber > receipt.page_count)
    throw new HttpError(404, 'not_found', 'That page is not available');
  if (!receipt.is_pdf) throw new HttpError(404, 'not_found', LOST_FILE_MESSAGE);
  const { jpeg } = await renderPdfPage(() => readPdf(config, key), pageNumber);
  await writePhotoFile(path, jpeg);
  return jpeg;
}
