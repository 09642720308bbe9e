import { Rejection } from '../commands/definition';
import type { RowReader } from '../rows/row-store';
import { compareTimestamps, type Timestamp } from '../time';

/** Returns the catalog cost that the product had at `time`. */
export function getUnitCostAt(rows: RowReader, productId: string, time: Timestamp): number {
  const product = rows.getRow('products', productId);
  if (!product) throw new Rejection('not_found', 'That part is not in the catalog');
  if (product.cost_changed_at === null || product.cost_changed_at <= time) return product.unit_cost;
  const [nextChange] = rows
    .findRows('cost_changes', { product_id: productId })
    .filter((change) => change.changed_at > time)
    .sort((left, right) => compareTimestamps(left.changed_at, right.changed_at));
  return nextChange?.previous_unit_cost ?? product.unit_cost;
}
