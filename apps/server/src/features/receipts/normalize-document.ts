import { createHash } from 'node:crypto';
import { isPdfFile, MAX_DOCUMENT_PAGES, unbundlePhotos } from '@fti/domain/receipts/document-file';
import { normalizePhoto } from './normalize-photo';
import { createPageLimitError, renderPdfPage } from './render-pdf-page';

/** An upload as it is stored. */
export interface NormalizedDocument {
  /** Of the uploaded bytes, because another release of the encoder may make other `pages` from them. */
  digest: string;
  pageCount: number;
  /** JPEGs, in order. A PDF has only its first page here, and the others are drawn when they are first shown. */
  pages: Buffer[];
  /** Unchanged, because it is the supplier's record. */
  pdf?: Buffer;
}

export function calculateDigest(file: Buffer): string {
  return createHash('sha256').update(file).digest('hex');
}

/** Checks an uploaded photo, bundle of photos or PDF. Throws a 4xx `HttpError` for input that a retry cannot fix. */
export async function normalizeDocument(file: Buffer): Promise<NormalizedDocument> {
  const digest = calculateDigest(file);
  if (isPdfFile(file)) {
    const { pageCount, jpeg } = await renderPdfPage(() => Promise.resolve(file), 1);
    return { digest, pageCount, pages: [jpeg], pdf: file };
  }
  const photos = unbundlePhotos(file);
  if (photos.length > MAX_DOCUMENT_PAGES) throw createPageLimitError();
  const pages: Buffer[] = [];
  for (const photo of photos) pages.push(await normalizePhoto(photo));
  return { digest, pageCount: pages.length, pages };
}
