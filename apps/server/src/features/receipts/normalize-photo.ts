import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { HttpError } from '../../infrastructure/http/http-error';
import { resolveChildScript, runChildScript } from '../../infrastructure/runtime/child-script';
import { encodePhoto } from './encode-photo';
import { estimateDecodingBytes, MAX_DECODING_BYTES } from './photo-memory';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** glibc keeps much of what a decoder frees, so a photo larger than the app's is decoded in a child process. */
const MAX_IN_PROCESS_BYTES = 30_000_000;
const PROCESS_TIMEOUT_MS = 60_000;

// Bounds the memory of decoded photos, and leaves libuv threads free for file and password work.
const enqueueDecode = pLimit(1);

/**
 * Re-encodes an uploaded photo as an upright JPEG of the stored size. That drops all of its metadata, GPS
 * position included. Throws a 4xx `HttpError` for input that a retry cannot fix.
 */
export async function normalizePhoto(upload: Uint8Array): Promise<Buffer> {
  // Only the header is read here, so an image with too many pixels is refused without being decoded.
  const metadata =
    upload.length > 0 &&
    (await sharp(upload, { limitInputPixels: false })
      .metadata()
      .catch(() => undefined));
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw new HttpError(415, 'not_a_photo', 'That file is not a PDF, or a JPEG, PNG or WebP photo');
  }
  if (metadata.width * metadata.height > PHOTO_LIMITS.megapixels * 1_000_000) {
    throw new HttpError(
      413,
      'photo_too_large',
      `A photo can have at most ${PHOTO_LIMITS.megapixels} megapixels`,
    );
  }
  const decodingBytes = estimateDecodingBytes(metadata);
  if (decodingBytes > MAX_DECODING_BYTES)
    throw new HttpError(
      413,
      'photo_too_large',
      'That photo is too large for its format. Send a smaller copy.',
    );
  const photo = await enqueueDecode(() =>
    decodingBytes > MAX_IN_PROCESS_BYTES
      ? runChildScript(resolveChildScript('photo-process', import.meta.url), upload, PROCESS_TIMEOUT_MS)
      : encodePhoto(upload),
  );
  if (photo.length === 0)
    throw new HttpError(422, 'photo_damaged', 'That photo is damaged or cut off. Take it again.');
  return photo;
}
