import { calculatePhotoSize } from '@fti/domain/receipts/photo';
import type { Metadata } from 'sharp';

/** This keeps the server and its child process under 400 MB together. The `photo-memory` benchmark measures it. */
export const MAX_DECODING_BYTES = 80_000_000;
/** About how many rows libvips holds while it resizes an image that it reads from top to bottom. */
const BUFFERED_ROW_COUNT = 1600;
/** The resized image, its rotated copy, and the JPEG encoder's coefficients. */
const BYTES_PER_OUTPUT_PIXEL = 10;

type PhotoHeader = Pick<Metadata, 'format' | 'width' | 'height' | 'channels' | 'depth' | 'isProgressive'>;

function getBytesPerPixel({ channels, depth }: PhotoHeader): number {
  return channels * (depth === 'uchar' ? 1 : 2);
}

/** Returns the bytes for each pixel that the decoder holds of the whole image at once. */
function getFrameBytesPerPixel(header: PhotoHeader): number {
  // The header does not say whether a WebP is lossless, which decodes whole.
  if (header.format === 'webp') return 4;
  if (!header.isProgressive) return 0;
  // A JPEG's coefficients have 2 bytes each. sharp reports every kind of subsampling as 4:2:0, so none is assumed.
  return header.format === 'jpeg' ? header.channels * 2 : getBytesPerPixel(header);
}

/** Estimates the memory that `encodePhoto` needs. */
export function estimateDecodingBytes(header: PhotoHeader): number {
  const { width, height } = header;
  const output = calculatePhotoSize(header);
  const frameBytes = width * height * getFrameBytesPerPixel(header);
  const rowBytes = width * Math.min(height, BUFFERED_ROW_COUNT) * getBytesPerPixel(header);
  const outputBytes = output.width * output.height * BYTES_PER_OUTPUT_PIXEL;
  return frameBytes + rowBytes + outputBytes;
}
