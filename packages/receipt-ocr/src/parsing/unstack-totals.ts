import type { TextBox } from '../text-box';
import { getSummaryLabel } from './row-labels';
import { isPrice, tokenizeRow } from './tokens';

function isLabelRow(boxes: TextBox[]): boolean {
  const labels = boxes.map((box) => getSummaryLabel(tokenizeRow([box])));
  return labels.includes('subtotal') && labels.includes('total') && !tokenizeRow(boxes).tokens.some(isPrice);
}

function findNearestBox(boxes: TextBox[], { center }: TextBox): TextBox[] {
  const getDistance = (box: TextBox): number => Math.abs(box.center.x - center.x);
  return boxes.toSorted((left, right) => getDistance(left) - getDistance(right)).slice(0, 1);
}

/** Rewrites totals that an invoice prints side by side, under their labels, as one row each. */
export function unstackTotals(rows: TextBox[][]): TextBox[][] {
  const index = rows.findIndex(isLabelRow);
  const [labels, amounts] = index < 0 ? [] : rows.slice(index);
  if (!labels || !amounts || !tokenizeRow(amounts).tokens.every(isPrice)) return rows;
  return rows.toSpliced(index, 2, ...amounts.map((amount) => [...findNearestBox(labels, amount), amount]));
}
