import { groupByKey } from '../primitives/group-by-key';
import { formatQuantity, sumQuantities } from '../primitives/quantity';
import { describeProduct } from '../rows/descriptions';
import type { HandoverAnswer } from '../rows/handovers';
import type { RowReader } from '../rows/row-store';
import { appendUnit } from '../rows/unit-conversion';
import type { PartRequest, RequestStage } from './part-requests';

export const REQUEST_STAGE_LABELS: Record<RequestStage, string> = {
  asked: 'Asked',
  approved: 'Approved',
  on_the_way: 'On the way',
  arrived: 'Arrived',
  declined: 'Declined',
  cancelled: 'Cancelled',
};

/** For example "2 × Run capacitor" or "25 ft × PEX pipe". */
export function describePartQuantity(rows: RowReader, productId: string, quantity: number): string {
  return `${appendUnit(rows, productId, formatQuantity(quantity))} × ${describeProduct(rows, productId)}`;
}

export function describeRequestedPart(rows: RowReader, { productId, qty }: PartRequest): string {
  return describePartQuantity(rows, productId, qty);
}

/** For example "2 × Run capacitor and 3 more". */
export function describeParts(
  rows: RowReader,
  parts: readonly { product_id: string; qty: number }[],
): string {
  const [firstGroup, ...otherGroups] = groupByKey(parts, ({ product_id }) => product_id);
  if (!firstGroup) return 'No parts';
  const quantity = sumQuantities(firstGroup.map(({ qty }) => qty));
  const description = describePartQuantity(rows, firstGroup[0].product_id, quantity);
  return otherGroups.length === 0 ? description : `${description} and ${otherGroups.length} more`;
}

export function describeMissingLines(rows: RowReader, { missing_lines }: HandoverAnswer): string {
  return describeParts(
    rows,
    missing_lines.map(({ product_id, qty_missing }) => ({ product_id, qty: qty_missing })),
  );
}
