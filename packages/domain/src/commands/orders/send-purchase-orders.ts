import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines, requireValid } from '../../decision/guards';
import { validateMailAllowance } from '../../orders/mail-allowance';
import { LIMITS } from '../../primitives/limits';
import { formatCount } from '../../primitives/text';
import { insertPurchaseOrder, type CreatePurchaseOrderPayload } from './create-purchase-order';

/** Returns the message for the user when one command cannot send `lineCount` lines, or else undefined. */
export function validateSentLineCount(lineCount: number): string | undefined {
  return lineCount > LIMITS.linesPerCommand
    ? `Send at most ${formatCount(LIMITS.linesPerCommand, 'line')} at a time`
    : undefined;
}

/** Records every purchase order or none, and queues their mails. A trigger enqueues a job for each `queued` row. */
export const sendPurchaseOrders: CommandDefinition<{ purchase_orders: CreatePurchaseOrderPayload[] }> = {
  access: 'manager',
  needsConnection: true,

  decide({ purchase_orders }, context) {
    const { rows, receivedAt, isInteractive } = context;
    requireLines(purchase_orders, 'Choose at least one supplier');
    requireValid(validateSentLineCount(purchase_orders.flatMap((payload) => payload.order_line_ids).length));
    if (isInteractive) requireValid(validateMailAllowance(rows, purchase_orders.length, receivedAt));
    const purchaseOrders = mapLines(purchase_orders, (payload) => insertPurchaseOrder(context, payload));
    // A device resends the command only to a restored server, which may have mailed these before it lost them.
    if (!isInteractive) return;
    for (const purchaseOrder of purchaseOrders) {
      rows.putRow('purchase_orders', { ...purchaseOrder, status: 'queued', mail_attempted_at: receivedAt });
    }
  },

  describe: ({ purchase_orders }) => `Email ${formatCount(purchase_orders.length, 'purchase order')}`,
};
