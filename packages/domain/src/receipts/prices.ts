import type { Product } from '../rows/catalog';
import type { ReceiptLine } from '../rows/receipts';
import { findPrintedPackQuantity } from './printed-wording';

/** One part's price varies between stores and over time, but by less than this factor. */
const MAX_SAME_PART_RATIO = 3;
/** A cost this close to a price shows that both are for the same unit. */
const MAX_SAME_UNIT_RATIO = 1.25;

type PackedLine = Pick<ReceiptLine, 'unit_cost' | 'pack_quantity'>;

export function calculateRatio(leftCost: number, rightCost: number): number {
  return Math.max(leftCost, rightCost) / Math.min(leftCost, rightCost);
}

/** Whether a part that costs `unitCost` could be sold at the line's price, by the pack or by the piece. 0 is unpriced. */
export function isPlausiblePrice({ unit_cost, pack_quantity }: PackedLine, unitCost: number): boolean {
  if (unitCost === 0 || unit_cost === 0) return true;
  return [unit_cost, unit_cost / pack_quantity].some(
    (price) => calculateRatio(price, unitCost) <= MAX_SAME_PART_RATIO,
  );
}

/** Whether one stock unit of `product` is the line's whole pack, so that its pieces would each be valued as a pack. */
export function isStockedByPack(product: Product, { unit_cost, pack_quantity }: PackedLine): boolean {
  if (pack_quantity <= 1 || product.unit_cost === 0 || unit_cost === 0) return false;
  if (product.extra_barcodes.some((barcode) => barcode.pack_quantity === pack_quantity)) return false;
  const packRatio = calculateRatio(product.unit_cost, unit_cost);
  if (packRatio >= calculateRatio(product.unit_cost, unit_cost / pack_quantity)) return false;
  return packRatio <= MAX_SAME_UNIT_RATIO || findPrintedPackQuantity(product.name) === pack_quantity;
}

/** Whether the cost of `product` is that of one piece of the line's pack. */
export function isStockedByPiece(product: Product, { unit_cost, pack_quantity }: PackedLine): boolean {
  return calculateRatio(product.unit_cost, unit_cost / pack_quantity) <= MAX_SAME_UNIT_RATIO;
}
