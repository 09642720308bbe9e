import type { Receipt } from '../rows/receipts';

// A document is uploaded as one file, so it is stored, resumed and retaken as a whole. That file is a photo, a PDF, or a
// bundle of photos: `BUNDLE_SIGNATURE`, then each photo after its byte count as a big-endian 32-bit integer.

export const MAX_DOCUMENT_PAGES = 20;

const BUNDLE_SIGNATURE = 'FTIPAGES';
const LENGTH_BYTES = 4;
const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept other bytes before the signature. */
const PDF_SIGNATURE_SEARCH_BYTES = 1024;

type Bytes = Uint8Array<ArrayBuffer>;

export type DocumentFormat = Pick<Receipt, 'is_pdf' | 'page_count'>;

function decodePrefix(file: Uint8Array, byteCount: number): string {
  return String.fromCharCode(...file.subarray(0, byteCount));
}

export function isPdfFile(file: Uint8Array): boolean {
  return decodePrefix(file, PDF_SIGNATURE_SEARCH_BYTES).includes(PDF_SIGNATURE);
}

/** Returns the file to upload for `photos`. A single photo is its own file, which every server version accepts. */
export function bundlePhotos(photos: readonly Bytes[]): Bytes {
  const [firstPhoto, secondPhoto] = photos;
  if (firstPhoto && !secondPhoto) return firstPhoto;
  const bundle = new Uint8Array(
    photos.reduce((byteCount, photo) => byteCount + LENGTH_BYTES + photo.length, BUNDLE_SIGNATURE.length),
  );
  bundle.set(Array.from(BUNDLE_SIGNATURE, (character) => character.charCodeAt(0)));
  let offset = BUNDLE_SIGNATURE.length;
  for (const photo of photos) {
    new DataView(bundle.buffer).setUint32(offset, photo.length);
    bundle.set(photo, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + photo.length;
  }
  return bundle;
}

/**
 * Reverses `bundlePhotos`. The last photo of a truncated bundle is short or empty, so it fails to decode. It stops
 * after `MAX_DOCUMENT_PAGES` + 1 photos.
 */
export function unbundlePhotos(file: Uint8Array): Uint8Array[] {
  if (decodePrefix(file, BUNDLE_SIGNATURE.length) !== BUNDLE_SIGNATURE) return [file];
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const photos: Uint8Array[] = [];
  let offset = BUNDLE_SIGNATURE.length;
  do {
    const start = offset + LENGTH_BYTES;
    offset = start + (start <= file.length ? view.getUint32(offset) : 0);
    photos.push(file.subarray(start, offset));
  } while (offset < file.length && photos.length <= MAX_DOCUMENT_PAGES);
  return photos;
}

/** Only the server counts the pages of a PDF, so its `page_count` is 1 here. */
export function detectFormat(file: Uint8Array): DocumentFormat {
  const is_pdf = isPdfFile(file);
  return { is_pdf, page_count: is_pdf ? 1 : unbundlePhotos(file).length };
}
