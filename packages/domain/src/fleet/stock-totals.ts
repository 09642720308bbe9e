import { isLowBin } from '../ledger/bins';
import type { Product } from '../rows/catalog';
import type { Bin } from '../rows/stock';

/** What qualifies a location's score. */
export interface StockState {
  hasStock: boolean;
  hasCountedBin: boolean;
}

export interface StockTotals extends StockState {
  /** Quantity × catalog cost. */
  value: number;
  lowBinCount: number;
}

/** By location id. A location without bins has no entry. */
export type StockByLocation = ReadonlyMap<string, StockTotals>;

export const EMPTY_STOCK: Readonly<StockTotals> = {
  value: 0,
  lowBinCount: 0,
  hasStock: false,
  hasCountedBin: false,
};

function addBinState(state: StockState, bin: Bin): StockState {
  state.hasStock ||= bin.quantity > 0;
  state.hasCountedBin ||= bin.last_counted_at !== null;
  return state;
}

/** `bins` are those of one location. */
export function getStockState(bins: readonly Bin[]): StockState {
  return bins.reduce(addBinState, { ...EMPTY_STOCK });
}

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
    addBinState(totals, bin);
  }
  return stockByLocation;
}
