import type { CommandDefinition } from '../../decision/definition';
import { findOrderLines } from '../../orders/order-lines';
import { trimToNull } from '../../primitives/text';
import { describeOrder } from '../../rows/descriptions';
import { requireNoPurchaseOrder, requireOrder } from './order-guards';
import { freezeLineCosts } from './write-order-lines';

/** Ends an order that has not been sent, or cancels an external one of which nothing has come. That lets its bins be proposed again. */
export const rejectOrder: CommandDefinition<{ order_id: string; reason?: string | null }> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { rows, actor, receivedAt } = context;
    const isExternal = rows.getRow('orders', command.order_id)?.source === 'external';
    const order = requireOrder(context, command.order_id, isExternal ? ['sent'] : ['proposed', 'approved']);
    requireNoPurchaseOrder(order);
    rows.putRow('orders', {
      ...order,
      status: 'rejected',
      rejected_by: actor.memberId,
      rejection_reason: trimToNull(command.reason),
      closed_at: receivedAt,
    });
    for (const line of freezeLineCosts(context, findOrderLines(rows, order.id))) {
      rows.putRow('order_lines', { ...line, reserves_bin: false, closed_at: receivedAt });
    }
  },

  describe: (command, rows) => `Reject ${describeOrder(rows, command.order_id)}`,
};
