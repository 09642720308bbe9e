import type { CommandDefinition } from '../../decision/definition';
import { findOrderLines } from '../../orders/order-lines';
import { trimToNull } from '../../primitives/text';
import { describeOrder } from '../../rows/descriptions';
import { requireUnplacedOrder } from './order-guards';
import { freezeLineCosts, roundUpLines } from './write-order-lines';

export interface MarkOrderSentPayload {
  order_id: string;
  reference?: string | null;
  /** Raises each line to a whole number of its packs. */
  rounds_up_to_packs?: boolean;
}

export const markOrderSent: CommandDefinition<MarkOrderSentPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    context.rows.putRow('orders', {
      ...requireUnplacedOrder(context, command.order_id),
      status: 'sent',
      reference: trimToNull(command.reference),
      sent_at: context.occurredAt,
    });
    const lines = findOrderLines(context.rows, command.order_id);
    freezeLineCosts(context, command.rounds_up_to_packs ? roundUpLines(context, lines) : lines);
  },

  describe: (command, rows) => `Mark ${describeOrder(rows, command.order_id)} as sent`,
};
