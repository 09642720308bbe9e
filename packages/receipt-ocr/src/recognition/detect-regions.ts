import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { Image } from 'paddleocr';
import type { Point, TextRegion } from '../text-box';
import { toPipeline } from './gray-image';
import type { Models } from './models';

/** The detection model needs both sides to be multiples of this. */
const SIDE_MULTIPLE = 32;
/** These bound the memory of one inference. */
const MAX_SIDE = 6400;
const MAX_PIXELS = 1_500_000;

/**
 * Finds the runs of text in `image`, scaled to about `pixelCount` pixels. A region's angle follows its longer
 * side, and may therefore differ from the reading direction by any number of quarter turns.
 */
export async function detectRegions(
  models: Models,
  image: GrayImage,
  pixelCount: number,
): Promise<TextRegion[]> {
  const scale = Math.sqrt(Math.min(MAX_PIXELS, pixelCount) / (image.width * image.height));
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round(Math.min(MAX_SIDE, side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
  const width = scaleSide(image.width);
  const height = scaleSide(image.height);
  const pixels = await toPipeline(image)
    .resize(width, height, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();

  const toSourcePoint = ({ x, y }: Point): Point => ({
    x: (x * image.width) / width,
    y: (y * image.height) / height,
  });
  const boxes = await models.detector.run(new Image(width, height, 3, pixels));
  return boxes.flatMap(({ points }) =>
    points ? [toRegion(toSourcePoint(points[0]), toSourcePoint(points[1]), toSourcePoint(points[2]))] : [],
  );
}

function toRegion(topLeft: Point, topRight: Point, bottomRight: Point): TextRegion {
  const region = {
    center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomRight.x - topRight.x, bottomRight.y - topRight.y),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
  return region.width >= region.height ? region : turnRegion(region, 1);
}

/** Returns the same rectangle with its reading direction rotated by `quarterTurns`. */
export function turnRegion(region: TextRegion, quarterTurns: number): TextRegion {
  const angle = region.angle + (quarterTurns * Math.PI) / 2;
  return quarterTurns % 2 === 0
    ? { ...region, angle }
    : { ...region, angle, width: region.height, height: region.width };
}

/** Returns the same rectangle, read along the side whose direction is nearest to `pageAngle`. */
export function alignRegion(region: TextRegion, pageAngle: number): TextRegion {
  return turnRegion(region, Math.round((pageAngle - region.angle) / (Math.PI / 2)));
}
