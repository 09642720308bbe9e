import Big from 'big.js';
import { Rejection } from '../decision/rejection';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';

/** Returns the catalog cost that the product had at `time`. */
export function getUnitCostAt(rows: RowReader, productId: string, time: Timestamp): number {
  const product = rows.getRow('products', productId);
  if (!product) throw new Rejection('not_found', 'That part is not in the catalog');
  if (product.cost_changed_at === null || product.cost_changed_at <= time) return product.unit_cost;
  // Changes in one push share a time and so have no order. Undoing their sum needs none.
  return rows
    .findRows('cost_changes', { product_id: productId })
    .filter((change) => change.changed_at > time)
    .reduce(
      (cost, change) => cost.minus(change.unit_cost).plus(change.previous_unit_cost),
      new Big(product.unit_cost),
    )
    .toNumber();
}
