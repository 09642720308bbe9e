/** What the server accepts. The app sends far less. */
export const PHOTO_LIMITS = {
  megabytes: 10,
  megapixels: 40,
  chunkBytes: 256 * 1024,
  partialUploadsPerMember: 50,
} as const;

/** How long a device keeps a photo after uploading it, in case the server loses it. */
export const DEVICE_PHOTO_RETENTION_DAYS = 7;

const TARGET_LONG_SIDE_PIXELS = 1600;
const MIN_SHORT_SIDE_PIXELS = 800;

export interface ImageSize {
  width: number;
  height: number;
}

/**
 * Returns the size at which a receipt photo is kept: 1600 px on its long side, unless that would leave the
 * print of a long receipt under 800 px wide. It never enlarges.
 */
export function calculatePhotoSize({ width, height }: ImageSize): ImageSize {
  const targetScale = TARGET_LONG_SIDE_PIXELS / Math.max(width, height);
  const minScale = MIN_SHORT_SIDE_PIXELS / Math.min(width, height);
  const scale = Math.min(Math.max(targetScale, minScale), 1);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
