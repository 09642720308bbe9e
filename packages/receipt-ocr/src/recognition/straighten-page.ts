import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { calculateMedian } from '@fti/domain/primitives/statistics';
import type { TextRegion } from '../text-box';
import { alignRegion } from './detect-regions';
import { toGrayImage, toPipeline } from './gray-image';

/** Resampling blurs small print, so a tilt under this is left for row grouping to follow. */
const MIN_CORRECTED_TILT_DEGREES = 3;
const MARGIN_TEXT_HEIGHTS = 2.5;

/** Rotates `image` so that its text is upright, and crops it to the extent of `regions`. */
export async function straightenPage(
  image: GrayImage,
  regions: TextRegion[],
  pageAngle: number,
): Promise<GrayImage> {
  const exactDegrees = (pageAngle * 180) / Math.PI;
  const rightAngleDegrees = Math.round(exactDegrees / 90) * 90;
  const degrees =
    Math.abs(exactDegrees - rightAngleDegrees) < MIN_CORRECTED_TILT_DEGREES
      ? rightAngleDegrees
      : exactDegrees;
  const rotated = await toGrayImage(toPipeline(image).rotate(-degrees, { background: 'white' }));

  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const margin = MARGIN_TEXT_HEIGHTS * calculateMedian(regions.map(({ height }) => height));
  const xEdges: number[] = [];
  const yEdges: number[] = [];
  for (const region of regions) {
    const { center, width, height } = alignRegion(region, pageAngle);
    const offsetX = center.x - image.width / 2;
    const offsetY = center.y - image.height / 2;
    const x = rotated.width / 2 + offsetX * cosine + offsetY * sine;
    const y = rotated.height / 2 - offsetX * sine + offsetY * cosine;
    xEdges.push(x - width / 2 - margin, x + width / 2 + margin);
    // The top margin is doubled to keep a logo above the first text.
    yEdges.push(y - height / 2 - 2 * margin, y + height / 2 + margin);
  }
  const [left, width] = getSpan(xEdges, rotated.width);
  const [top, height] = getSpan(yEdges, rotated.height);
  return toGrayImage(toPipeline(rotated).extract({ left, top, width, height }));
}

function getSpan(edges: number[], limit: number): [start: number, length: number] {
  const start = Math.max(0, Math.floor(Math.min(...edges)));
  return [start, Math.min(limit, Math.ceil(Math.max(...edges))) - start];
}
