import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findOrderLines } from '../../orders/order-lines';
import { trimToNull } from '../../primitives/text';
import { describeOrder } from '../../rows/descriptions';
import type { Order } from '../../rows/orders';
import { requireEditableExternalOrder, requireNoPurchaseOrder, requireOrder } from './order-guards';
import { restoreCutRequests } from './request-fills';
import { freezeLineCosts } from './write-order-lines';

interface EndOrderPayload {
  order_id: string;
  reason?: string | null;
}

function endOrder(context: CommandContext, order: Order, reason: EndOrderPayload['reason']): void {
  const { rows, actor, receivedAt } = context;
  rows.putRow('orders', {
    ...order,
    status: 'rejected',
    rejected_by: actor.memberId,
    rejection_reason: trimToNull(reason),
    closed_at: receivedAt,
  });
  for (const line of freezeLineCosts(context, findOrderLines(rows, order.id))) {
    rows.putRow('order_lines', { ...line, reserves_bin: false, closed_at: receivedAt });
  }
}

/** Ends an order that has not been sent, which lets its bins be proposed again. */
export const rejectOrder: CommandDefinition<EndOrderPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ order_id, reason }, context) {
    const order = requireOrder(context, order_id, ['proposed', 'approved']);
    requireNoPurchaseOrder(order);
    endOrder(context, order, reason);
  },

  describe: (command, rows) => `Reject ${describeOrder(rows, command.order_id)}`,
};

/** Ends an external order of which nothing has been received. Its status becomes `rejected`, which every app knows. */
export const cancelExternalOrder: CommandDefinition<EndOrderPayload> = {
  access: 'manager',
  needsConnection: false,

  decide({ order_id, reason }, context) {
    const order = requireEditableExternalOrder(context, order_id);
    const lines = findOrderLines(context.rows, order.id);
    endOrder(context, order, reason);
    restoreCutRequests(context, lines);
  },

  describe: (command, rows) => `Cancel ${describeOrder(rows, command.order_id)}`,
};
