import type { HandoverAnswer } from '@fti/domain/rows/handovers';
import type { RowReader } from '@fti/domain/rows/row-store';
import { describePartQuantity } from './request-text';

/** For example "2 × Run capacitor and 3 more". */
export function describeParts(
  rows: RowReader,
  parts: readonly { product_id: string; qty: number }[],
): string {
  const [firstPart] = parts;
  if (!firstPart) return 'No parts';
  const description = describePartQuantity(rows, firstPart.product_id, firstPart.qty);
  return parts.length === 1 ? description : `${description} and ${parts.length - 1} more`;
}

export function describeMissingLines(rows: RowReader, { missing_lines }: HandoverAnswer): string {
  return describeParts(
    rows,
    missing_lines.map(({ product_id, qty_missing }) => ({ product_id, qty: qty_missing })),
  );
}
