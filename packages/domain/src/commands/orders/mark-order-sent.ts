import type { CommandDefinition } from '../definition';
import { requireManager, trimToNull } from '../guards';
import { describeOrder, requireOrder } from './order-guards';

export const markOrderSent: CommandDefinition<{ order_id: string; reference?: string | null }> = {
  decide(command, context) {
    requireManager(context);
    context.rows.putRow('orders', {
      ...requireOrder(context, command.order_id, ['approved']),
      status: 'sent',
      reference: trimToNull(command.reference),
      sent_at: context.occurredAt,
    });
  },

  describe: (command, rows) => `Mark ${describeOrder(rows, command.order_id)} as sent`,
};
