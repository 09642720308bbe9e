import { calculatePhotoSize } from '@fti/domain/receipts/photo';
import sharp from 'sharp';

const JPEG_QUALITY = 90;

// libvips would keep decoded images in its cache, and a set of rows for each thread.
sharp.cache(false);
sharp.concurrency(1);

/** Returns `upload` as an upright JPEG of the stored size. The result is empty if `upload` is damaged. */
export async function encodePhoto(upload: Uint8Array): Promise<Buffer> {
  const image = sharp(upload, { autoOrient: true, failOn: 'error' });
  const { autoOrient: uprightSize } = await image.metadata();
  return image
    .resize({ ...calculatePhotoSize(uprightSize), fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => Buffer.alloc(0));
}
