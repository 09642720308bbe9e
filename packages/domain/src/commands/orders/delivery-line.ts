import { subtractQuantities } from '../../primitives/quantity';
import type { RowReader } from '../../rows/row-store';
import { convertExactly } from '../../rows/unit-conversion';
import { getCurrentLineId } from './move-open-order-lines';

export interface DeliveryLine {
  order_line_id: string;
  /** The quantity received now. It may be 0 only with a write-off. */
  qty: number;
  /** When present, whatever remains after `qty` is written off. */
  write_off_reason?: string | null;
  /** What arrived beyond the ordered quantity. It posts as a `found` adjustment, outside the line. */
  surplus_qty?: number;
  /** The line's `qty_received` as the sender saw it. Anything received since may be these same goods. */
  seen_received_qty?: number;
}

/** Returns `deliveryLine` for the order line that has taken over its remainder in another unit, if one has. */
export function followUnitChange(rows: RowReader, deliveryLine: DeliveryLine): DeliveryLine {
  const { order_line_id, qty, surplus_qty, seen_received_qty } = deliveryLine;
  const line = rows.getRow('order_lines', order_line_id);
  const currentLine = line && rows.getRow('order_lines', getCurrentLineId(rows, line.id));
  if (!currentLine || currentLine.id === line.id) return deliveryLine;
  const convert = (quantity: number): number =>
    convertExactly(rows, quantity, line.product_id, currentLine.product_id);
  return {
    ...deliveryLine,
    order_line_id: currentLine.id,
    qty: convert(qty),
    surplus_qty: surplus_qty && convert(surplus_qty),
    // The new line starts at 0, so this is negative when the sender missed a delivery on the old one.
    seen_received_qty:
      seen_received_qty === undefined
        ? undefined
        : convert(subtractQuantities(seen_received_qty, line.qty_received)),
  };
}
