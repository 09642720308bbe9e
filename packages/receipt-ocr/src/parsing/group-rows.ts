import { getMean, getSum } from '../statistics';
import type { TextBox } from '../text-box';

/** The largest vertical offset between neighbours in a row, as a share of their mean height. */
const MAX_OFFSET_RATIO = 0.55;

const getLeft = (box: TextBox): number => box.center.x - box.width / 2;
const getRight = (box: TextBox): number => box.center.x + box.width / 2;

/** Estimates the slope of the print around a point from the long boxes near it, since paper curls. */
function getLocalSlope(boxes: TextBox[], x: number, y: number): number {
  const weights = boxes.map((box) => {
    const distance = Math.hypot((box.center.x - x) / 4, box.center.y - y) / box.height;
    return (box.width / box.height) ** 2 / (4 + distance ** 2);
  });
  return getSum(boxes.map((box, index) => Math.tan(box.angle) * (weights[index] ?? 0))) / getSum(weights);
}

function overlapHorizontally(first: TextBox, second: TextBox): boolean {
  const overlap = Math.min(getRight(first), getRight(second)) - Math.max(getLeft(first), getLeft(second));
  return overlap > Math.min(first.height, second.height, 0.6 * first.width, 0.6 * second.width);
}

/** Groups boxes into printed rows, top to bottom, each ordered left to right. */
export function groupRows(boxes: TextBox[]): TextBox[][] {
  const links = boxes.flatMap((left) =>
    boxes.flatMap((right) => {
      const run = right.center.x - left.center.x;
      const rise = right.center.y - left.center.y;
      const height = (left.height + right.height) / 2;
      if (run <= 0 || Math.abs(rise) > height + 0.2 * run || overlapHorizontally(left, right)) return [];
      const slope = getLocalSlope(boxes, left.center.x + run / 2, left.center.y + rise / 2);
      const offsetRatio = Math.abs(rise - slope * run) / height;
      const cost = offsetRatio + (0.01 * (getLeft(right) - getRight(left))) / height;
      return offsetRatio > MAX_OFFSET_RATIO ? [] : [{ left, right, cost }];
    }),
  );

  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { left, right } of links.toSorted((first, second) => first.cost - second.cost)) {
    const leftRow = rowByBox.get(left) ?? [];
    const rightRow = rowByBox.get(right) ?? [];
    if (leftRow.some((first) => rightRow.some((second) => overlapHorizontally(first, second)))) continue;
    const row = [...leftRow, ...rightRow].sort((first, second) => first.center.x - second.center.x);
    for (const box of row) rowByBox.set(box, row);
  }

  const pageCenterX = getMean(boxes.map(({ center }) => center.x));
  const projectY = ({ center }: TextBox): number =>
    center.y + getLocalSlope(boxes, center.x, center.y) * (pageCenterX - center.x);
  return [...new Set(rowByBox.values())]
    .map((row) => ({ row, y: getMean(row.map(projectY)) }))
    .sort((first, second) => first.y - second.y)
    .map(({ row }) => row);
}
