import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import {
  mapLines,
  requireDistinctLines,
  requireLines,
  requireQuantity,
  requireText,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { postMovement } from '../../ledger/post-movement';
import { getRemainingQuantity } from '../../orders/order-lines';
import { addQuantities, formatQuantity } from '../../primitives/quantity';
import { describeOrder, describeProduct } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import { getCurrentLineId } from './move-open-order-lines';
import { requireNoWarehouse, requireOrder, requireOrderLine } from './order-guards';
import { refreshOrderStatus } from './order-status';

export interface DeliveryLine {
  order_line_id: string;
  /** The quantity received now. It may be 0 only with a write-off. */
  qty: number;
  /** When present, whatever remains after `qty` is written off. */
  write_off_reason?: string | null;
  /** What arrived beyond the ordered quantity. It posts as a `found` adjustment, outside the line. */
  surplus_qty?: number;
}

export interface ReceiveOrderPayload {
  order_id: string;
  lines: DeliveryLine[];
}

/** `delivery` is in the unit of `namedLine`, which differs from `line` if the part's unit has changed since. */
function receiveQuantity(
  context: CommandContext,
  line: OrderLine,
  namedLine: OrderLine,
  delivery: DeliveryLine,
): OrderLine {
  const convertToLineUnit = (quantity = 0): number =>
    requireConvertedQuantity(context.rows, quantity, namedLine.product_id, line.product_id);
  const qty = convertToLineUnit(delivery.qty);
  const surplus_qty = convertToLineUnit(delivery.surplus_qty);
  const destination = { bin_id: namedLine.bin_id, product_id: line.product_id };
  const remainingQuantity = getRemainingQuantity(line);
  const productName = describeProduct(context.rows, line.product_id);
  if (remainingQuantity === 0) {
    throw new Rejection('conflict', `${productName} has already been received or written off`);
  }
  if (qty > remainingQuantity) {
    throw new Rejection(
      'conflict',
      `Only ${formatQuantity(remainingQuantity)} left to receive of ${productName}`,
    );
  }
  if (surplus_qty > 0 && qty < remainingQuantity) {
    throw new Rejection('invalid', `Receive all that was ordered of ${productName} before recording extra`);
  }
  if (qty > 0) {
    postMovement(context, {
      ...destination,
      key: line.id,
      type: 'receive',
      qty_delta: qty,
      // A line that was ordered unpriced (0) takes the catalog cost.
      unit_cost: line.unit_cost || undefined,
      order_line_id: line.id,
    });
  }
  if (surplus_qty > 0) {
    postMovement(context, {
      ...destination,
      key: `surplus:${line.id}`,
      type: 'adjust',
      qty_delta: surplus_qty,
      reason: 'found',
      note: 'Delivered beyond what was ordered',
    });
  }
  return context.rows.putRow('order_lines', { ...line, qty_received: addQuantities(line.qty_received, qty) });
}

function writeOffRemainder(context: CommandContext, line: OrderLine, reasonText: string): void {
  const reason = requireText(reasonText, 'Give a reason for the write-off');
  const remainingQuantity = getRemainingQuantity(line);
  if (remainingQuantity === 0) {
    throw new Rejection(
      'conflict',
      `Nothing is left to write off of ${describeProduct(context.rows, line.product_id)}`,
    );
  }
  postMovement(context, {
    key: `write-off:${line.id}`,
    type: 'write_off',
    bin_id: line.bin_id,
    qty_delta: 0,
    reason,
    note: `${formatQuantity(remainingQuantity)} of ${formatQuantity(line.qty_ordered)} ordered`,
    order_line_id: line.id,
  });
  context.rows.putRow('order_lines', {
    ...line,
    qty_written_off: addQuantities(line.qty_written_off, remainingQuantity),
    write_off_reason: reason,
  });
}

/** Records one delivery. If any line no longer fits its order line, nothing is recorded. */
export const receiveOrder: CommandDefinition<ReceiveOrderPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const order = requireOrder(context, command.order_id, ['sent', 'partially_received']);
    requireNoWarehouse(order);
    requireLines(command.lines, 'Enter what arrived');
    requireDistinctLines(command.lines, 'order_line_id', 'A delivery can list each part only once');
    mapLines(command.lines, (deliveryLine) => {
      const { order_line_id, qty, surplus_qty = 0, write_off_reason = null } = deliveryLine;
      requireQuantity(qty, write_off_reason === null ? 'positive' : 'nonNegative');
      requireQuantity(surplus_qty, 'nonNegative');
      const line = requireOrderLine(context, order, getCurrentLineId(context.rows, order_line_id));
      const namedLine = context.rows.getRow('order_lines', order_line_id) ?? line;
      const receivedLine = receiveQuantity(context, line, namedLine, deliveryLine);
      if (write_off_reason !== null) writeOffRemainder(context, receivedLine, write_off_reason);
    });
    refreshOrderStatus(context, order.id);
  },

  describe: (command, rows) => `Receive ${describeOrder(rows, command.order_id)}`,
};
