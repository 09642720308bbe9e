import { trimToNull } from '../../text';
import type { CommandDefinition } from '../definition';
import { describeOrder } from '../descriptions';
import { requireManager } from '../guards';
import { requireUnplacedOrder } from './order-guards';

export const markOrderSent: CommandDefinition<{ order_id: string; reference?: string | null }> = {
  decide(command, context) {
    requireManager(context);
    context.rows.putRow('orders', {
      ...requireUnplacedOrder(context, command.order_id),
      status: 'sent',
      reference: trimToNull(command.reference),
      sent_at: context.occurredAt,
    });
  },

  describe: (command, rows) => `Mark ${describeOrder(rows, command.order_id)} as sent`,
};
