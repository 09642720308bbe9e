import { calculateAmount, sumValues } from '../primitives/money';
import { sumQuantities } from '../primitives/quantity';
import type { OrderLine } from '../rows/orders';
import type { RowReader } from '../rows/row-store';
import { getSameUnitProduct } from '../rows/unit-conversion';

/** Returns the quantity that is neither received nor written off. */
export function getRemainingQuantity(line: OrderLine): number {
  return sumQuantities([line.qty_ordered, -line.qty_received, -line.qty_written_off]);
}

/** A line is open until it is settled or removed, or its order is rejected. */
export function isOpenLine(line: OrderLine): boolean {
  return line.closed_at === null && getRemainingQuantity(line) > 0;
}

/** Returns the order's lines, without the removed ones. */
export function findOrderLines(rows: RowReader, orderId: string): OrderLine[] {
  return rows.findRows('order_lines', { order_id: orderId }).filter((line) => !line.removed);
}

export function findOpenBinLines(rows: RowReader, binId: string): OrderLine[] {
  return rows.findRows('order_lines', { bin_id: binId }).filter(isOpenLine);
}

/** Returns the line's frozen cost or, until it has one, the catalog cost. */
export function getLineUnitCost(rows: RowReader, line: OrderLine): number {
  return line.unit_cost ?? getSameUnitProduct(rows, line.product_id)?.unit_cost ?? 0;
}

/** Returns the value of the ordered quantities. Each line is rounded as a purchase order prints it. */
export function calculateOrderValue(rows: RowReader, lines: OrderLine[]): number {
  const amounts = lines.map((line) => calculateAmount(line.qty_ordered, getLineUnitCost(rows, line)));
  return sumValues(amounts).toNumber();
}

/** Returns the bin to post a delivery of `line` to. One from before a move belongs in the old bin, before its counts. */
export function getDeliveryBinId(line: OrderLine): string {
  return line.original_bin_id ?? line.bin_id;
}

/** The key of the movement with which a delivery records a line's surplus as found. */
export function getSurplusKey(orderLineId: string): string {
  return `surplus:${orderLineId}`;
}
