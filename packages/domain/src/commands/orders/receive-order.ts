import type { CommandContext } from '../../decision/context';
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
import { getDeliveryBinId, getRemainingQuantity, getSurplusKey } from '../../orders/order-lines';
import { addQuantities, formatQuantity } from '../../primitives/quantity';
import { addOrderLink, buildOrderLink } from '../../receipts/order-links';
import { getUnpairedLot, pairLots, sumLots } from '../../receipts/pair-lots';
import { describeOrder, describeProduct } from '../../rows/descriptions';
import type { OrderLine, OrderStatus } from '../../rows/orders';
import type { CommandEnvelope } from '../command-context';
import { followUnitChange, type DeliveryLine } from './delivery-line';
import { requireNoWarehouse, requireOrder, requireOrderLine } from './order-guards';
import { refreshOrderStatus } from './order-status';
import { checkReceipts, type ReceiptAnswer, type ReceiptPair } from './receipt-check';
import { requireNoUnseenDeliveries } from './unseen-deliveries';

const RECEIVABLE_STATUSES: OrderStatus[] = ['sent', 'partially_received'];

export interface ReceiveOrderPayload {
  order_id: string;
  lines: DeliveryLine[];
  /** The answers to `listReceiptQuestions`. Absent when the app cannot ask them. */
  receipt_answers?: ReceiptAnswer[];
}

function requireFittingQuantity(
  { rows }: CommandContext,
  line: OrderLine,
  { qty, surplus_qty = 0 }: DeliveryLine,
): void {
  const remainingQuantity = getRemainingQuantity(line);
  const productName = describeProduct(rows, line.product_id);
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
}

/** Adds what arrived to stock, except for `receiptPairs`, which receipts have added. They cover ordered goods first. */
function receiveQuantity(
  context: CommandContext,
  line: OrderLine,
  { qty, surplus_qty = 0 }: DeliveryLine,
  receiptPairs: ReceiptPair[],
): OrderLine {
  const { rows } = context;
  const { product_id } = line;
  const bin_id = getDeliveryBinId(line);
  const orderedLot = { product_id, qty };
  const surplusLot = { product_id, qty: surplus_qty };
  const purchasedLots = receiptPairs.map((pair) => ({ ...pair, receiptLine: pair.right.line }));
  const pairs = pairLots(rows, [orderedLot, surplusLot], purchasedLots);
  for (const pair of pairs.filter(({ left }) => left === orderedLot)) {
    addOrderLink(rows, pair.right.receiptLine, buildOrderLink(line, pair, 'receipt'));
  }
  const receivedQuantity = sumLots(rows, [getUnpairedLot(rows, orderedLot, pairs)], product_id);
  const foundQuantity = sumLots(rows, [getUnpairedLot(rows, surplusLot, pairs)], product_id);
  if (receivedQuantity > 0) {
    postMovement(context, {
      bin_id,
      product_id,
      key: line.id,
      type: 'receive',
      qty_delta: receivedQuantity,
      // A line that was ordered unpriced (0) takes the catalog cost.
      unit_cost: line.unit_cost || undefined,
      order_line_id: line.id,
    });
  }
  if (foundQuantity > 0) {
    postMovement(context, {
      bin_id,
      product_id,
      key: getSurplusKey(line.id),
      type: 'adjust',
      qty_delta: foundQuantity,
      reason: 'found',
      note: 'Delivered beyond what was ordered',
    });
  }
  return rows.putRow('order_lines', { ...line, qty_received: addQuantities(line.qty_received, qty) });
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

  prepare: ({ lines }, rows) => ({
    lines: lines.map((line) => ({
      ...line,
      seen_received_qty:
        line.seen_received_qty ?? rows.getRow('order_lines', line.order_line_id)?.qty_received,
    })),
  }),

  decide(command: ReceiveOrderPayload & Pick<CommandEnvelope, 'not_before'>, context) {
    const order = requireOrder(context, command.order_id, [...RECEIVABLE_STATUSES, 'closed']);
    requireNoWarehouse(order);
    requireLines(command.lines, 'Enter what arrived');
    const lines = command.lines.map((line) => followUnitChange(context.rows, line));
    requireDistinctLines(lines, 'order_line_id', 'A delivery can list each part only once');
    for (const { qty, surplus_qty = 0, write_off_reason = null } of lines) {
      requireQuantity(qty, write_off_reason === null ? 'positive' : 'nonNegative');
      requireQuantity(surplus_qty, 'nonNegative');
    }
    // This goes first, so that the rejection names whoever closed the order.
    requireNoUnseenDeliveries(context, order, lines, command.not_before ?? context.occurredAt);
    requireOrder(context, order.id, RECEIVABLE_STATUSES);
    const receiptPairs = checkReceipts(context, order, { ...command, lines });
    mapLines(lines, (deliveryLine) => {
      const { order_line_id, write_off_reason = null } = deliveryLine;
      const line = requireOrderLine(context, order, order_line_id);
      requireFittingQuantity(context, line, deliveryLine);
      const linePairs = receiptPairs.filter(({ left }) => left.line.id === line.id);
      const receivedLine = receiveQuantity(context, line, deliveryLine, linePairs);
      if (write_off_reason !== null) writeOffRemainder(context, receivedLine, write_off_reason);
    });
    refreshOrderStatus(context, order.id);
  },

  describe: (command, rows) => `Receive ${describeOrder(rows, command.order_id)}`,
};
