import { interpolatePixel, type GrayImage } from '@fti/domain/primitives/gray-image';
import sharp, { type Sharp } from 'sharp';
import type { TextRegion } from '../text-box';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_WORKING_PIXELS = 6_000_000;

export function toPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const pipeline = sharp(bytes, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXELS / (width * height)));
  return toGrayImage(pipeline.flatten({ background: 'white' }).resize(Math.ceil(width * scale)));
}

/** Returns the lowest gray level that at least `rank` pixels do not exceed. */
function findLevelAtRank(histogram: Uint32Array, rank: number): number {
  let pixelCount = 0;
  for (const [level, count] of histogram.entries()) {
    pixelCount += count;
    if (pixelCount >= rank) return level;
  }
  return histogram.length - 1;
}

/** Stretches the gray levels so that `clippedShare` of the pixels become black, and as many white. */
export function stretchContrast(image: GrayImage, clippedShare: number): GrayImage {
  const histogram = new Uint32Array(256);
  for (const level of image.pixels) histogram[level] = (histogram[level] ?? 0) + 1;
  const black = findLevelAtRank(histogram, clippedShare * image.pixels.length);
  const white = findLevelAtRank(histogram, (1 - clippedShare) * image.pixels.length);
  if (white === black) return image;
  const levels = Uint8ClampedArray.from(
    histogram,
    (_count, level) => (255 * (level - black)) / (white - black),
  );
  return { ...image, pixels: image.pixels.map((level) => levels[level] ?? level) };
}

/** Resamples `region` bilinearly into an upright image of `width` × `height`. */
export function sampleRegion(image: GrayImage, region: TextRegion, width: number, height: number): GrayImage {
  const pixels = new Uint8Array(width * height);
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * region.width;
      const x = region.center.x + along * cosine - across * sine;
      const y = region.center.y + along * sine + across * cosine;
      pixels[row * width + column] = Math.round(interpolatePixel(image, x, y));
    }
  }
  return { pixels, width, height };
}
