import { findProductBins } from '../ledger/bins';
import { groupByKey } from '../primitives/group-by-key';
import { formatQuantity, subtractQuantities, sumQuantities } from '../primitives/quantity';
import { compareText, formatCount, joinDetails } from '../primitives/text';
import { compareTimestamps } from '../primitives/time';
import type { Product } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { PickLine } from '../rows/orders';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

type Demand = Pick<PickLine, 'order_line_id' | 'product_id' | 'qty' | 'urgent_qty'>;

/** Part or all of a line's quantity. */
export interface Allocation<Line = PickLine> {
  line: Line;
  product: Product;
  /** The warehouse bin to take it from. Undefined for a shortfall. */
  bin: Bin | undefined;
  qty: number;
  /** Whether any of `qty` is needed today. */
  isUrgent: boolean;
}

/** All allocations of one warehouse bin, or all shortfalls of one product. */
export interface PickListEntry extends Omit<Allocation, 'line'> {
  allocations: Allocation[];
}

/** Returns why the location must stay an active warehouse, or undefined. */
export function validateEmptyPickList(rows: RowReader, locationId: string): string | undefined {
  const orderCount = (['approved', 'partially_received'] as const).flatMap((status) =>
    rows.findRows('orders', { warehouse_id: locationId, status }),
  ).length;
  return orderCount > 0
    ? `${formatCount(orderCount, 'order is', 'orders are')} still on its pick list. Finish that under Orders first.`
    : undefined;
}

/** Returns the lines that wait for a handover from the warehouse, oldest first. */
export function findPickLines(rows: RowReader, warehouseId: string): PickLine[] {
  return rows
    .findRows('pick_lines', { location_id: warehouseId })
    .filter(({ qty }) => qty > 0)
    .sort(
      (left, right) =>
        compareTimestamps(left.listed_at, right.listed_at) ||
        compareText(left.recipient_name, right.recipient_name) ||
        compareText(left.order_id, right.order_id) ||
        compareText(left.order_line_id, right.order_line_id),
    );
}

/** A location gets one handover, however many orders it has. */
export function countHandovers(lines: PickLine[]): number {
  return new Set(lines.map((line) => line.recipient_id)).size;
}

/**
 * Shares the warehouse's stock among `lines`, so no unit is promised twice: what is needed today first, then earlier lines.
 * `getBinQuantity` returns how much of a bin there is to share.
 */
export function allocateStock<Line extends Demand>(
  rows: RowReader,
  warehouseId: string,
  lines: Line[],
  getBinQuantity = (bin: Bin): number => bin.quantity,
): Allocation<Line>[] {
  const availableByBinId = new Map<string, number>();
  const allocations: Allocation<Line>[] = [];

  function allocateQuantity(line: Line, quantity: number, isUrgent: boolean): void {
    const product = getCurrentRow(rows, 'products', line.product_id);
    if (!product || quantity === 0) return;
    let neededQuantity = quantity;
    for (const bin of findProductBins(rows, warehouseId, product.id)) {
      const availableQuantity = availableByBinId.get(bin.id) ?? getBinQuantity(bin);
      const qty = Math.min(neededQuantity, availableQuantity);
      if (qty === 0) continue;
      allocations.push({ line, product, bin, qty, isUrgent });
      availableByBinId.set(bin.id, subtractQuantities(availableQuantity, qty));
      neededQuantity = subtractQuantities(neededQuantity, qty);
    }
    if (neededQuantity > 0)
      allocations.push({ line, product, bin: undefined, qty: neededQuantity, isUrgent });
  }

  for (const line of lines) allocateQuantity(line, line.urgent_qty, true);
  for (const line of lines) allocateQuantity(line, subtractQuantities(line.qty, line.urgent_qty), false);
  return groupByKey(allocations, ({ line, bin }) => `${line.order_line_id}:${bin?.id}`).map((group) => ({
    ...group[0],
    qty: sumQuantities(group.map(({ qty }) => qty)),
  }));
}

export function hasUrgentAllocation(allocations: Allocation[]): boolean {
  return allocations.some(({ isUrgent }) => isUrgent);
}

/** Returns `picks` in the warehouse's shelf order, and `shortfalls` by product name. */
export function buildPickList(allocations: Allocation[]): Record<'picks' | 'shortfalls', PickListEntry[]> {
  const entries = groupByKey(allocations, ({ bin, product }) => bin?.id ?? product.id)
    .map((group): PickListEntry => {
      const [{ product, bin }] = group;
      const qty = sumQuantities(group.map((allocation) => allocation.qty));
      return { product, bin, qty, isUrgent: hasUrgentAllocation(group), allocations: group };
    })
    .sort(
      (left, right) =>
        compareText(left.bin?.code ?? '', right.bin?.code ?? '') ||
        compareText(left.product.name, right.product.name),
    );
  return { picks: entries.filter(({ bin }) => bin), shortfalls: entries.filter(({ bin }) => !bin) };
}

/** For example "Van 1: 4 · Van 3: 6". Each share has no-break spaces, so it stays on one line. */
export function describeShares(shares: Allocation[]): string {
  const descriptions = groupByKey(shares, ({ line }) => line.recipient_id).map((group) => {
    const quantity = sumQuantities(group.map(({ qty }) => qty));
    return `${group[0].line.recipient_name}: ${formatQuantity(quantity)}`.replace(/ /g, '\u00A0');
  });
  return joinDetails(...descriptions.sort(compareText));
}
