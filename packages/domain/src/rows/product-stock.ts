import { calculateValue } from '../primitives/money';
import { sumQuantities } from '../primitives/quantity';
import type { Product } from './catalog';
import type { RowReader } from './row-store';

export interface ProductStock {
  quantity: number;
  /** At the catalog cost. */
  value: number;
}

/** Sums the bins of `product` itself, without following `replaced_by`. */
export function calculateProductStock(rows: RowReader, product: Product): ProductStock {
  const quantity = sumQuantities(
    rows.findRows('bins', { product_id: product.id }).map((bin) => bin.quantity),
  );
  return { quantity, value: calculateValue(quantity, product.unit_cost).toNumber() };
}
