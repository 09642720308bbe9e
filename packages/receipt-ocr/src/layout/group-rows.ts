import { calculateMean, calculateMedian, calculateSum } from '@fti/domain/primitives/statistics';
import { getLeft, getRight, type TextBox } from '../text-box';

export interface Grouping {
  /** Top to bottom, each ordered left to right. */
  rows: TextBox[][];
  /** How far a row descends across the page, in text heights, beyond what the angles of its boxes predict. */
  skew: number;
  /** The vertical offsets within the rows, in text heights, plus the largest allowed offset for each row. */
  misalignment: number;
}

interface Link {
  left: TextBox;
  right: TextBox;
  /** The horizontal distance between the centres. */
  run: number;
  height: number;
  /** How far `right` is below the row that the local slope predicts. */
  offset: number;
}

/** Curled paper shifts the amount column without measurably tilting its short boxes. */
const SKEWS = [0, 0.5, -0.5, 1, -1];
/** The largest vertical offset between neighbours in a row, as a share of their mean height. */
const MAX_OFFSET_RATIO = 0.55;

/** Estimates the slope of the print around a point from the long boxes near it, since paper curls. */
function getLocalSlope(boxes: TextBox[], x: number, y: number): number {
  const weights = boxes.map((box) => {
    const distance = Math.hypot((box.center.x - x) / 4, box.center.y - y) / box.height;
    return (box.width / box.height) ** 2 / (4 + distance ** 2);
  });
  return (
    calculateSum(boxes.map((box, index) => Math.tan(box.angle) * (weights[index] ?? 0))) /
    calculateSum(weights)
  );
}

function overlapHorizontally(first: TextBox, second: TextBox): boolean {
  const overlap = Math.min(getRight(first), getRight(second)) - Math.max(getLeft(first), getLeft(second));
  return overlap > Math.min(first.height, second.height, 0.6 * first.width, 0.6 * second.width);
}

/** Lists the pairs of boxes that could be in one row. */
function listLinks(boxes: TextBox[], getSlope: (x: number, y: number) => number): Link[] {
  return boxes.flatMap((left) =>
    boxes.flatMap((right) => {
      const run = right.center.x - left.center.x;
      const rise = right.center.y - left.center.y;
      const height = (left.height + right.height) / 2;
      if (run <= 0 || Math.abs(rise) > height + 0.2 * run || overlapHorizontally(left, right)) return [];
      const slope = getSlope(left.center.x + run / 2, left.center.y + rise / 2);
      return [{ left, right, run, height, offset: rise - slope * run }];
    }),
  );
}

/** Merges linked boxes into rows, the best aligned first. */
function mergeLinks(boxes: TextBox[], links: Link[], skewSlope: number): Omit<Grouping, 'skew'> {
  const rankedLinks = links
    .map(({ left, right, run, height, offset }) => {
      const offsetRatio = Math.abs(offset - skewSlope * run) / height;
      return {
        left,
        right,
        offsetRatio,
        cost: offsetRatio + (0.01 * (getLeft(right) - getRight(left))) / height,
      };
    })
    .filter(({ offsetRatio }) => offsetRatio <= MAX_OFFSET_RATIO)
    .sort((first, second) => first.cost - second.cost);

  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  let offsetSum = 0;
  for (const { left, right, offsetRatio } of rankedLinks) {
    const leftRow = rowByBox.get(left) ?? [];
    const rightRow = rowByBox.get(right) ?? [];
    if (leftRow.some((first) => rightRow.some((second) => overlapHorizontally(first, second)))) continue;
    const row = [...leftRow, ...rightRow].sort((first, second) => first.center.x - second.center.x);
    for (const box of row) rowByBox.set(box, row);
    offsetSum += offsetRatio;
  }
  const rows = [...new Set(rowByBox.values())];
  return { rows, misalignment: offsetSum + MAX_OFFSET_RATIO * rows.length };
}

/** Groups boxes into printed rows, once for each of `SKEWS`. */
export function listGroupings(boxes: TextBox[]): Grouping[] {
  const links = listLinks(boxes, (x, y) => getLocalSlope(boxes, x, y));
  const pageWidth = Math.max(...boxes.map(getRight)) - Math.min(...boxes.map(getLeft));
  const pageCenterX = calculateMean(boxes.map(({ center }) => center.x));
  const textHeight = calculateMedian(boxes.map(({ height }) => height));
  return SKEWS.map((skew) => {
    const skewSlope = (skew * textHeight) / pageWidth;
    const projectY = ({ center }: TextBox): number =>
      center.y + (getLocalSlope(boxes, center.x, center.y) + skewSlope) * (pageCenterX - center.x);
    const { rows, misalignment } = mergeLinks(boxes, links, skewSlope);
    const sortedRows = rows
      .map((row) => ({ row, y: calculateMean(row.map(projectY)) }))
      .sort((first, second) => first.y - second.y)
      .map(({ row }) => row);
    return { rows: sortedRows, skew, misalignment };
  });
}

/** Groups the boxes of a page whose rows are level. The rows are ordered top to bottom. */
export function groupLevelRows(boxes: TextBox[]): TextBox[][] {
  const getY = (row: TextBox[]): number => calculateMean(row.map(({ center }) => center.y));
  const links = listLinks(boxes, () => 0);
  return mergeLinks(boxes, links, 0).rows.sort((first, second) => getY(first) - getY(second));
}
