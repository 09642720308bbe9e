import { isLowBin } from '../ledger/bins';
import type { Product } from '../rows/catalog';
import type { Bin } from '../rows/stock';

export interface StockTotals {
  /** Quantity × catalog cost. */
  value: number;
  lowBinCount: number;
  hasStock: boolean;
}

/** By location id. A location without bins has no entry. */
export type StockByLocation = ReadonlyMap<string, StockTotals>;

export const EMPTY_STOCK: Readonly<StockTotals> = { value: 0, lowBinCount: 0, hasStock: false };

/** Sums in floating point: decimal arithmetic is too slow for a fleet's bins, and the values are shown rounded. */
export function sumStockByLocation(bins: readonly Bin[], products: readonly Product[]): StockByLocation {
  const unitCosts = new Map(products.map((product) => [product.id, product.unit_cost]));
  const stockByLocation = new Map<string, StockTotals>();
  for (const bin of bins) {
    let totals = stockByLocation.get(bin.location_id);
    if (!totals) {
      totals = { ...EMPTY_STOCK };
      stockByLocation.set(bin.location_id, totals);
    }
    totals.value += bin.quantity * (unitCosts.get(bin.product_id) ?? 0);
    if (isLowBin(bin)) totals.lowBinCount++;
    if (bin.quantity > 0) totals.hasStock = true;
  }
  return stockByLocation;
}
