import type { CommandDefinition } from '../../decision/definition';
import { findOrderLines } from '../../orders/order-lines';
import { trimToNull } from '../../primitives/text';
import { describeOrder } from '../../rows/descriptions';
import { requireUnplacedOrder } from './order-guards';
import { freezeLineCosts } from './write-order-lines';

export const markOrderSent: CommandDefinition<{ order_id: string; reference?: string | null }> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    context.rows.putRow('orders', {
      ...requireUnplacedOrder(context, command.order_id),
      status: 'sent',
      reference: trimToNull(command.reference),
      sent_at: context.occurredAt,
    });
    freezeLineCosts(context, findOrderLines(context.rows, command.order_id));
  },

  describe: (command, rows) => `Mark ${describeOrder(rows, command.order_id)} as sent`,
};
