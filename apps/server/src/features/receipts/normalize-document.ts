import { isPdfFile, MAX_DOCUMENT_PAGES, unbundlePhotos } from '@fti/domain/receipts/document-file';
import { normalizePhoto } from './normalize-photo';
import { createPageLimitError, renderPdfPage } from './render-pdf-page';

/** An upload as it is stored. */
export interface NormalizedDocument {
  pageCount: number;
  /** JPEGs, in order. A PDF has only its first page here, and the others are drawn when they are first shown. */
  pages: Buffer[];
  /** Unchanged, because it is the supplier's record. */
  pdf?: Buffer;
}

/** Checks an uploaded photo, bundle of photos or PDF. Throws a 4xx `HttpError` for input that a retry cannot fix. */
export async function normalizeDocument(file: Buffer): Promise<NormalizedDocument> {
  if (isPdfFile(file)) {
    const { pageCount, jpeg } = await renderPdfPage(file, 1);
    return { pageCount, pages: [jpeg], pdf: file };
  }
  const photos = unbundlePhotos(file);
  if (photos.length > MAX_DOCUMENT_PAGES) throw createPageLimitError();
  const pages: Buffer[] = [];
  for (const photo of photos) pages.push(await normalizePhoto(photo));
  return { pageCount: pages.length, pages };
}
