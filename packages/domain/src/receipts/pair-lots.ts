import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import { convertQuantity } from '../rows/unit-conversion';

/** A quantity in the unit of `product_id`. */
export interface Lot {
  product_id: string;
  qty: number;
}

/** The part of two lots that is the same goods. Its own `product_id` is the current product. */
export interface LotPair<Left, Right> extends Lot {
  left: Left;
  right: Right;
}

/** Follows merges and changes of unit. */
export function getCurrentProductId(rows: RowReader, productId: string): string {
  return getCurrentRow(rows, 'products', productId)?.id ?? productId;
}

/** Returns `lot` in the unit of the product that stands for its product now. */
export function toCurrentLot(rows: RowReader, { product_id, qty }: Lot): Lot {
  const currentId = getCurrentProductId(rows, product_id);
  return { product_id: currentId, qty: convertQuantity(rows, qty, product_id, currentId) };
}

/** Sums lots of one part in the unit of `productId`. */
export function sumLots(rows: RowReader, lots: readonly Lot[], productId: string): number {
  return sumQuantities(lots.map(({ product_id, qty }) => convertQuantity(rows, qty, product_id, productId)));
}

/** Pairs as much of each left lot as the right lots of its part cover, taking both lists in order. */
export function pairLots<Left extends Lot, Right extends Lot>(
  rows: RowReader,
  leftLots: readonly Left[],
  rightLots: readonly Right[],
): LotPair<Left, Right>[] {
  const remainders = rightLots.map((right) => ({ right, ...toCurrentLot(rows, right) }));
  const pairs: LotPair<Left, Right>[] = [];
  for (const left of leftLots) {
    const unpaired = toCurrentLot(rows, left);
    for (const remainder of remainders) {
      const qty = Math.min(unpaired.qty, remainder.qty);
      if (remainder.product_id !== unpaired.product_id || qty <= 0) continue;
      pairs.push({ left, right: remainder.right, product_id: unpaired.product_id, qty });
      unpaired.qty = subtractQuantities(unpaired.qty, qty);
      remainder.qty = subtractQuantities(remainder.qty, qty);
    }
  }
  return pairs;
}

/** Returns as much of `lots` as makes up `total`, taking them in order. Each stays in its own unit. */
export function takeFromLots<Source extends Lot>(
  rows: RowReader,
  lots: readonly Source[],
  total: Lot,
): Source[] {
  return pairLots(rows, [total], lots).map((pair) => ({
    ...pair.right,
    qty: sumLots(rows, [pair], pair.right.product_id),
  }));
}

/** Returns what `pairs` leave of `lot`, which is one of their left lots, in the current product's unit. */
export function getUnpairedLot<Left extends Lot>(
  rows: RowReader,
  lot: Left,
  pairs: readonly LotPair<Left, unknown>[],
): Lot {
  const { product_id, qty } = toCurrentLot(rows, lot);
  const pairedQuantity = sumLots(
    rows,
    pairs.filter((pair) => pair.left === lot),
    product_id,
  );
  return { product_id, qty: subtractQuantities(qty, pairedQuantity) };
}
