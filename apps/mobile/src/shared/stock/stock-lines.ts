import type { BinLine } from '@fti/domain/commands/stock/source-lines';
import { findProductBins } from '@fti/domain/ledger/bins';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { addQuantities, formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';
import { convertQuantity, getSameUnitProduct } from '@fti/domain/rows/unit-conversion';
import { allocateQuantity, type BinAllocation } from './allocate-quantity';
import { describeQuantitySum } from './stock-descriptions';

/** A draft line that takes stock out of a location. */
export interface StockLine {
  productId: string;
  /** The shelf that the user chose to take from first. */
  binId: string | null;
  qty: number;
}

export interface ResolvedStockLine {
  line: StockLine;
  /** Has the unit of `line` and `onHand`. If that has changed since, `bins` and `allocations` are in the new one. */
  product: Product;
  /** The product's active bins in the location. */
  bins: Bin[];
  /** The first bin that the line takes from, or would if it were not short. */
  bin: Bin | undefined;
  /** Empty when the line is short. */
  allocations: BinAllocation[];
  /** The total of `bins`. */
  onHand: number;
  /** Whether the line takes more than `bins` hold, and more than counts have found missing from them. */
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

/** Converts draft lines to a command's lines, one for each bin that they take from. */
export function toBinLines(lines: ResolvedStockLine[]): BinLine[] {
  return lines.flatMap(({ allocations }) => allocations.map(({ bin, qty }) => ({ bin_id: bin.id, qty })));
}

/** Converts a command's lines back to one draft line for each product. */
export function toStockLines(rows: RowReader, commandLines: BinLine[]): StockLine[] {
  const lines = commandLines.flatMap(({ bin_id, product_id = '', qty }): StockLine[] => {
    // A bin that the device only predicted is gone again.
    const bin = getCurrentRow(rows, 'bins', bin_id);
    const productId = bin?.product_id ?? getCurrentRow(rows, 'products', product_id)?.id;
    if (productId === undefined) return [];
    const enteredProductId = rows.getRow('bins', bin_id)?.product_id ?? product_id;
    return [
      { productId, binId: bin?.id ?? null, qty: convertQuantity(rows, qty, enteredProductId, productId) },
    ];
  });
  return groupByKey(lines, (line) => line.productId).map((productLines) => ({
    ...productLines[0],
    qty: sumQuantities(productLines.map((line) => line.qty)),
  }));
}

/** Looks up each line's product and source bins. `backdatedTo` is the time of the rejected command that they resend. */
export function resolveStockLines(
  rows: RowReader,
  locationId: string,
  lines: StockLine[],
  backdatedTo: Timestamp | null = null,
): ResolvedStockLine[] {
  return lines.flatMap((line) => {
    const product = getSameUnitProduct(rows, line.productId);
    const currentId = getCurrentRow(rows, 'products', line.productId)?.id;
    if (!product || !currentId) return [];
    const qty = convertQuantity(rows, line.qty, product.id, currentId);
    const bins = findProductBins(rows, locationId, currentId).filter(({ archived }) => !archived);
    const chosenBin = bins.find(({ id }) => id === line.binId);
    const allocations = allocateQuantity(rows, { bins, chosenBin, qty, backdatedTo });
    return {
      line,
      product,
      bins,
      bin: allocations?.[0]?.bin ?? chosenBin ?? bins[0],
      allocations: allocations ?? [],
      onHand: convertQuantity(
        rows,
        sumQuantities(bins.map(({ quantity }) => quantity)),
        currentId,
        product.id,
      ),
      isShort: allocations === undefined,
    };
  });
}

/** "Only N on hand", with the part's name when `lineCount` leaves doubt about which is meant. */
export function describeLineShortage({ product, onHand }: ResolvedStockLine, lineCount: number): string {
  return lineCount > 1 ? `${describeShortage(onHand)}: ${product.name}` : describeShortage(onHand);
}

/** Returns the shortage of the first line that takes more than the location holds, or undefined. */
export function validateStockOnHand(lines: ResolvedStockLine[]): string | undefined {
  const shortLine = lines.find(({ isShort }) => isShort);
  return shortLine && describeLineShortage(shortLine, lines.length);
}

export function describeTotalQuantity(lines: ResolvedStockLine[]): string {
  return describeQuantitySum(lines.map(({ line, product }) => ({ qty: line.qty, unit: product.unit })));
}

/** For example "2 × 1/2 in. PEX elbow". */
export function describeStockLine({ line, product }: ResolvedStockLine): string {
  return `${formatQuantity(line.qty)} × ${product.name}`;
}
