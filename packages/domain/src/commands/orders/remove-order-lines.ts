import type { CommandContext } from '../../decision/context';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { isAwaitingDelivery } from '../../orders/delivery';
import { findOpenBinLines, findOrderLines } from '../../orders/order-lines';
import { describeProduct } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import type { Bin } from '../../rows/stock';
import { refreshOrderStatus } from './order-status';
import { describePurchaseOrder } from './settle-purchase-order';
import { removeOrderLine } from './write-order-lines';

function endEmptiedOrder({ rows, receivedAt }: CommandContext, orderId: string): void {
  const order = rows.getRow('orders', orderId);
  if (order)
    rows.putRow('orders', { ...order, status: 'rejected', rejected_by: null, closed_at: receivedAt });
}

/** Removes `lines`, of which nothing was received, and ends each order that is left without any. */
export function removeOrderLines(context: CommandContext, lines: OrderLine[]): void {
  for (const line of lines) removeOrderLine(context, line);
  for (const orderId of new Set(lines.map((line) => line.order_id))) {
    if (findOrderLines(context.rows, orderId).length === 0) endEmptiedOrder(context, orderId);
    else refreshOrderStatus(context, orderId);
  }
}

function cancelUnsentQuantity(context: CommandContext, line: OrderLine): void {
  const { rows } = context;
  const order = rows.getRow('orders', line.order_id);
  if (!order || isAwaitingDelivery(order)) return;
  if (order.purchase_order_id) {
    throw new Rejection(
      'conflict',
      `${describeProduct(rows, line.product_id)} is on ${describePurchaseOrder(rows, order.purchase_order_id)}, which has not been sent. Send or withdraw it first.`,
    );
  }
  if (line.qty_received === 0) {
    removeOrderLines(context, [line]);
    return;
  }
  rows.putRow('order_lines', { ...line, qty_ordered: line.qty_received });
  refreshOrderStatus(context, order.id);
}

/** Takes `bins` off proposals, approved orders and pick lists. An order that a supplier already has is unchanged. */
export function cancelUnsentLines(context: CommandContext, bins: Bin[]): void {
  const lines = bins.flatMap((bin) => findOpenBinLines(context.rows, bin.id));
  mapLines(lines, (line) => cancelUnsentQuantity(context, line));
}
