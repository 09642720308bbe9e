import type { CommandDefinition } from '../../decision/definition';
import { trimToNull } from '../../primitives/text';
import { describeOrder } from '../../rows/descriptions';
import { requireUnplacedOrder } from './order-guards';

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
  },

  describe: (command, rows) => `Mark ${describeOrder(rows, command.order_id)} as sent`,
};
