import type { CommandContext } from '../../decision/context';
import { findOrderLines, getRemainingQuantity } from '../../orders/order-lines';
import type { Timestamp } from '../../primitives/time';
import { getCurrentRow } from '../../rows/current-row';
import type { Order, OrderLine, OrderStatus } from '../../rows/orders';
import { moveOrderLine } from './move-open-order-lines';

function calculateDeliveryStatus(order: Order, lines: OrderLine[]): OrderStatus {
  if (lines.every((line) => getRemainingQuantity(line) === 0)) return 'closed';
  if (lines.some((line) => line.qty_received > 0)) return 'partially_received';
  return order.warehouse_id ? 'approved' : 'sent';
}

function refreshLine(context: CommandContext, line: OrderLine, closedAt: Timestamp | null): void {
  const { rows } = context;
  const isSettled = getRemainingQuantity(line) === 0;
  const refreshedLine: OrderLine = {
    ...line,
    reserves_bin: line.reserves_bin && !isSettled,
    closed_at: closedAt,
  };
  if (refreshedLine.reserves_bin !== line.reserves_bin || refreshedLine.closed_at !== line.closed_at)
    rows.putRow('order_lines', refreshedLine);
  // A line that was reopened or entered after its bin or product was replaced has not followed it yet.
  const bin = isSettled ? undefined : getCurrentRow(rows, 'bins', line.bin_id);
  if (bin && (bin.id !== line.bin_id || bin.product_id !== line.product_id))
    moveOrderLine(context, refreshedLine, bin);
}

/**
 * Recomputes `status` and `closed_at` of an order and its lines, reopening it if needed. Call it after
 * changing a line's `qty_received` or `qty_written_off`. An order that was neither sent nor put on a pick
 * list is left unchanged.
 */
export function refreshOrderStatus(context: CommandContext, orderId: string): void {
  const { rows, receivedAt } = context;
  const order = rows.getRow('orders', orderId);
  const lines = findOrderLines(rows, orderId);
  if (!order || order.status === 'proposed' || order.status === 'rejected') return;
  if (order.status === 'approved' && !order.warehouse_id) return;
  const status = calculateDeliveryStatus(order, lines);
  const closedAt = status === 'closed' ? (order.closed_at ?? receivedAt) : null;
  if (status !== order.status) rows.putRow('orders', { ...order, status, closed_at: closedAt });
  for (const line of lines) refreshLine(context, line, closedAt);
}
