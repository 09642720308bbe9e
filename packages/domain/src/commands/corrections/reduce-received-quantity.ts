import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import { Rejection } from '../../decision/rejection';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import { refreshOrderStatus } from '../orders/order-status';

/**
 * Takes a reversed quantity off an order line, which reopens the line until it is received again or written
 * off. Nothing more will arrive on an opening stock order, so there the quantity is written off at once.
 */
export function reduceReceivedQuantity(
  context: CommandContext,
  orderLineId: string,
  reversal: { qty: number; product_id: string; reason: string },
): void {
  const line = context.rows.getRow('order_lines', orderLineId);
  const order = line && context.rows.getRow('orders', line.order_id);
  if (!order) throw new Rejection('not_found', 'That order was not found');
  const qty = requireConvertedQuantity(context.rows, reversal.qty, reversal.product_id, line.product_id);
  context.rows.putRow('order_lines', {
    ...line,
    qty_received: subtractQuantities(line.qty_received, qty),
    ...(order.is_opening_stock && {
      qty_written_off: addQuantities(line.qty_written_off, qty),
      write_off_reason: reversal.reason,
    }),
  });
  refreshOrderStatus(context, order.id);
}
