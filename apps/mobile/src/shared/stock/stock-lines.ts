import type { BinLine } from '@fti/domain/commands/stock/source-lines';
import { findProductBins } from '@fti/domain/ledger/bins';
import { calculateTakeableQuantity } from '@fti/domain/ledger/count-questions';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import { addQuantities } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';

/** A draft line that takes stock out of a location. */
export interface StockLine {
  productId: string;
  /** The shelf that the user chose. When null, the first bin with enough stock is used. */
  binId: string | null;
  qty: number;
}

export interface ResolvedStockLine {
  line: StockLine;
  product: Product;
  /** The product's active bins in the location. */
  bins: Bin[];
  bin: Bin | undefined;
  onHand: number;
  /** Whether the line takes more than the bin holds, and more than a count has found missing from it. */
  isShort: boolean;
}

/** Adds `qty` to the product's line, or starts a new line at the top. */
export function addStockLine(lines: StockLine[], productId: string, qty: number): StockLine[] {
  const existingLine = lines.find((line) => line.productId === productId);
  if (!existingLine) return [{ productId, binId: null, qty }, ...lines];
  return lines.map((line) => (line === existingLine ? { ...line, qty: addQuantities(line.qty, qty) } : line));
}

/** Starts a line for the bin or product that a route names, unless the draft has one for that product. */
export function ensureStockLine(
  lines: StockLine[],
  bin: Bin | undefined,
  productId = bin?.product_id,
): StockLine[] {
  if (productId === undefined) return lines;
  const existingLine = lines.find((line) => line.productId === productId);
  if (!existingLine) return [{ productId, binId: bin?.id ?? null, qty: 1 }, ...lines];
  return lines.map((line) => (bin && line === existingLine ? { ...line, binId: bin.id } : line));
}

/** Converts draft lines to a command's lines, omitting products that have no bin. */
export function toBinLines(lines: ResolvedStockLine[]): BinLine[] {
  return lines.flatMap(({ bin, line }) => (bin ? [{ bin_id: bin.id, qty: line.qty }] : []));
}

/** Converts a command's lines back to draft lines, omitting bins that the device no longer holds. */
export function toStockLines(rows: RowReader, commandLines: BinLine[]): StockLine[] {
  return commandLines.flatMap(({ bin_id, qty }) => {
    const bin = getCurrentRow(rows, 'bins', bin_id);
    return bin ? [{ productId: bin.product_id, binId: bin.id, qty }] : [];
  });
}

/** Looks up each line's product and source bin in the current rows. */
export function resolveStockLines(
  rows: RowReader,
  locationId: string,
  lines: StockLine[],
): ResolvedStockLine[] {
  return lines.flatMap((line) => {
    const product = getCurrentRow(rows, 'products', line.productId);
    if (!product) return [];
    const bins = findProductBins(rows, locationId, product.id).filter(({ archived }) => !archived);
    const bin =
      bins.find(({ id }) => id === line.binId) ??
      bins.find(({ quantity }) => quantity >= line.qty) ??
      bins.slice().sort((left, right) => right.quantity - left.quantity)[0];
    const isShort = line.qty > (bin ? calculateTakeableQuantity(rows, bin) : 0);
    return [{ line, product, bins, bin, onHand: bin?.quantity ?? 0, isShort }];
  });
}

/** Returns "Only N on hand" for the first line that takes more than its bin holds, or undefined. */
export function validateStockOnHand(lines: ResolvedStockLine[]): string | undefined {
  const shortLine = lines.find(({ isShort }) => isShort);
  return shortLine && describeShortage(shortLine.onHand);
}
