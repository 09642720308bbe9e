import sharp, { type Sharp } from 'sharp';
import type { TextRegion } from '../text-box';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_WORKING_PIXELS = 6_000_000;

/** One byte per pixel, in row-major order. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function toPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Decodes a photo, and stretches its contrast so that a dim one reads like a bright one. */
export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const pipeline = sharp(bytes, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXELS / (width * height)));
  return toGrayImage(
    pipeline
      .flatten({ background: 'white' })
      .resize(Math.ceil(width * scale))
      .normalise({ lower: 0, upper: 99 }),
  );
}

/** Resamples `region` bilinearly into an upright `width` × `height` array of values from 0 to 255. */
export function sampleRegion(
  image: GrayImage,
  region: TextRegion,
  width: number,
  height: number,
): Float32Array {
  const samples = new Float32Array(width * height);
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * region.width;
      const x = region.center.x + along * cosine - across * sine;
      const y = region.center.y + along * sine + across * cosine;
      samples[row * width + column] = interpolatePixel(image, x, y);
    }
  }
  return samples;
}

function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(width - 1, x));
  const clampedY = Math.max(0, Math.min(height - 1, y));
  const rightWeight = clampedX - Math.floor(clampedX);
  const bottomWeight = clampedY - Math.floor(clampedY);
  const index = Math.floor(clampedY) * width + Math.floor(clampedX);
  const top = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const bottom =
    (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return top * (1 - bottomWeight) + bottom * bottomWeight;
}
