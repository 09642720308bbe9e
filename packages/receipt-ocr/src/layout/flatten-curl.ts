import { calculateSum } from '@fti/domain/primitives/statistics';
import { getLeft, getRight, type TextBox } from '../text-box';

/** The slope is estimated on a grid of this many strips across the page, and bands down it. */
const STRIP_COUNT = 24;
const BAND_COUNT = 8;
/** A box counts towards the slope within about these shares of the page's width. */
const SMOOTHING = { x: 0.08, y: 0.2 } as const;

/** Returns the mean slope of the boxes around a point. Long boxes are measured best, and weigh most. */
function estimateSlope(boxes: TextBox[], x: number, y: number, pageWidth: number): number {
  const weights = boxes.map(({ center, width, height }) => {
    const distance = Math.hypot((center.x - x) / SMOOTHING.x, (center.y - y) / SMOOTHING.y) / pageWidth;
    return (width / height) ** 2 / (1 + distance ** 2) ** 2;
  });
  const weightedSlopes = boxes.map(({ angle }, index) => Math.tan(angle) * (weights[index] ?? 0));
  return calculateSum(weightedSlopes) / calculateSum(weights);
}

/** Straightens the rows of a curled sheet. The sum of the slopes to the left of a box is how far it has dropped. */
export function flattenCurl(boxes: TextBox[]): TextBox[] {
  const left = Math.min(...boxes.map(getLeft));
  const pageWidth = Math.max(...boxes.map(getRight)) - left;
  const top = Math.min(...boxes.map(({ center }) => center.y));
  const bandHeight = (Math.max(...boxes.map(({ center }) => center.y)) - top) / BAND_COUNT || 1;
  const stripWidth = pageWidth / STRIP_COUNT;
  const slopesByBand = Array.from({ length: BAND_COUNT + 1 }, (_band, band) =>
    Array.from({ length: STRIP_COUNT }, (_strip, strip) =>
      estimateSlope(boxes, left + (strip + 0.5) * stripWidth, top + band * bandHeight, pageWidth),
    ),
  );
  const getDrop = (x: number, y: number): number =>
    calculateSum(
      slopesByBand.flatMap((slopes, band) => {
        const bandShare = Math.max(0, 1 - Math.abs((y - top) / bandHeight - band));
        return slopes.map(
          (slope, strip) =>
            bandShare * slope * Math.min(stripWidth, Math.max(0, x - left - strip * stripWidth)),
        );
      }),
    );
  return boxes.map((box) => {
    const { x, y } = box.center;
    const slope = (getDrop(getRight(box), y) - getDrop(getLeft(box), y)) / box.width;
    return { ...box, center: { x, y: y - getDrop(x, y) }, angle: box.angle - Math.atan(slope) };
  });
}
