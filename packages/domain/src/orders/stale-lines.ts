import { addQuantities, subtractQuantities, sumQuantities } from '../primitives/quantity';
import type { OrderLine, RestockBasis } from '../rows/orders';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { isUnplacedOrder } from './delivery';
import { listRequestIds, sumRequestedQuantity } from './line-requests';
import { findOpenBinLines, getRemainingQuantity } from './order-lines';
import { findWholePackSize, roundUpToPacks } from './packs';
import { calculateRestockQuantity } from './restock';

/** A waiting line whose bin has changed since its quantity was chosen, and now needs another quantity. */
export interface StaleLine {
  line: OrderLine;
  /** `unknown` for a line without a `basis`. */
  cause: 'restocked' | 'on_order' | 'levels_changed' | 'unknown';
  /** 0 when the line should be removed. */
  neededQuantity: number;
  /** What the bin's placed orders have yet to deliver. */
  onOrderQuantity: number;
  currentBasis: RestockBasis;
}

/** A new quantity for a waiting line, with its bin's state as the member saw it. */
export interface LineRevision extends Omit<RestockBasis, 'product_id'> {
  order_line_id: string;
  bin_id: string;
  /** 0 removes the line. */
  qty: number;
  /** A request that is not among these keeps its quantity, on top of `qty`. */
  seen_request_ids?: string[];
}

export function buildRestockBasis(bin: Bin, onOrderQuantity: number): RestockBasis {
  const { product_id, min_level, max_level } = bin;
  return { product_id, supply_qty: addQuantities(bin.quantity, onOrderQuantity), min_level, max_level };
}

/** Returns the basis of a line that is split off `line`, which keeps `quantity`. */
export function addToBasisSupply(
  rows: RowReader,
  { basis, product_id }: OrderLine,
  quantity: number,
): RestockBasis | null {
  if (!basis) return null;
  const addedQuantity = convertQuantity(rows, quantity, product_id, basis.product_id);
  return { ...basis, supply_qty: addQuantities(basis.supply_qty, addedQuantity) };
}

/** Whether the line is proposed, or approved and on neither a purchase order nor a pick list. */
function isWaitingLine(rows: RowReader, line: OrderLine): boolean {
  const order = rows.getRow('orders', line.order_id);
  return order !== undefined && (order.status === 'proposed' || isUnplacedOrder(order));
}

function calculateOnOrderQuantity(rows: RowReader, bin: Bin): number {
  const placedLines = findOpenBinLines(rows, bin.id).filter((line) => !isWaitingLine(rows, line));
  return sumQuantities(placedLines.map(getRemainingQuantity));
}

/**
 * Returns what a proposal would order now, less `onOrderQuantity`, plus what the line's requests wait for. A line of whole
 * packs stays in whole packs.
 */
function calculateNeededQuantity(
  rows: RowReader,
  line: OrderLine,
  bin: Bin,
  onOrderQuantity: number,
): number {
  const restockQuantity = Math.max(
    0,
    Math.ceil(subtractQuantities(calculateRestockQuantity(bin), onOrderQuantity)),
  );
  const quantity = addQuantities(restockQuantity, sumRequestedQuantity(line));
  const product = rows.getRow('products', bin.product_id);
  return product && findWholePackSize(rows, product, line.qty_ordered)
    ? roundUpToPacks(rows, product, quantity)
    : quantity;
}

function findCause(
  rows: RowReader,
  { basis }: OrderLine,
  bin: Bin,
  currentBasis: RestockBasis,
): StaleLine['cause'] | undefined {
  if (!basis) return 'unknown';
  const toBinUnit = (quantity: number): number =>
    convertQuantity(rows, quantity, basis.product_id, bin.product_id);
  const maxLevel = basis.max_level === null ? null : toBinUnit(basis.max_level);
  if (toBinUnit(basis.min_level) !== bin.min_level || maxLevel !== bin.max_level) return 'levels_changed';
  const supplyQuantity = toBinUnit(basis.supply_qty);
  if (bin.quantity > supplyQuantity) return 'restocked';
  return currentBasis.supply_qty > supplyQuantity ? 'on_order' : undefined;
}

/**
 * Returns undefined while `line` is up to date. A quantity that somebody chose may differ from the need, so only a
 * change of the bin makes a line stale: other levels, or a larger supply that leaves the line above the need.
 */
export function findStaleLine(rows: RowReader, line: OrderLine): StaleLine | undefined {
  const bin = rows.getRow('bins', line.bin_id);
  if (!bin || !isWaitingLine(rows, line)) return undefined;
  const onOrderQuantity = calculateOnOrderQuantity(rows, bin);
  const currentBasis = buildRestockBasis(bin, onOrderQuantity);
  const cause = findCause(rows, line, bin, currentBasis);
  if (!cause) return undefined;
  const neededQuantity = calculateNeededQuantity(rows, line, bin, onOrderQuantity);
  const isStale =
    cause === 'levels_changed' ? neededQuantity !== line.qty_ordered : neededQuantity < line.qty_ordered;
  return isStale ? { line, cause, neededQuantity, onOrderQuantity, currentBasis } : undefined;
}

export function listStaleLines(rows: RowReader, lines: OrderLine[]): StaleLine[] {
  return lines.flatMap((line) => findStaleLine(rows, line) ?? []);
}

export function buildLineRevision({ line, currentBasis }: StaleLine, qty: number): LineRevision {
  const { supply_qty, min_level, max_level } = currentBasis;
  const seen_request_ids = listRequestIds([line]);
  return {
    order_line_id: line.id,
    bin_id: line.bin_id,
    qty,
    supply_qty,
    min_level,
    max_level,
    seen_request_ids,
  };
}
