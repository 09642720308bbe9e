import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { sumLots, type Lot } from '@fti/domain/receipts/pair-lots';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';

const MAX_LISTED_PARTS = 3;

/** For example "60 × Elbow, 2 × Tee and 3 more". Each lot names a current product. */
export function describeLots(rows: RowReader, lots: readonly Lot[]): string {
  const descriptions = groupByKey(lots, (lot) => lot.product_id).map((productLots) => {
    const [{ product_id }] = productLots;
    return `${formatQuantity(sumLots(rows, productLots, product_id))} × ${describeProduct(rows, product_id)}`;
  });
  const text = descriptions.slice(0, MAX_LISTED_PARTS).join(', ');
  return descriptions.length > MAX_LISTED_PARTS
    ? `${text} and ${descriptions.length - MAX_LISTED_PARTS} more`
    : text;
}
