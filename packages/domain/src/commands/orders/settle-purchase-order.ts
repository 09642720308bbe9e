import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import type { Timestamp } from '../../primitives/time';
import type { PurchaseOrder, PurchaseOrderStatus } from '../../rows/purchasing';
import type { RowOverlay } from '../../rows/row-overlay';
import type { RowReader } from '../../rows/row-store';
import { clearPlacement } from './split-orders';

const STATUS_CONFLICT_MESSAGES: Partial<Record<PurchaseOrderStatus, string>> = {
  sending: 'This purchase order is being emailed right now',
  sent: 'This purchase order has already been sent',
  cancelled: 'This purchase order was withdrawn',
};

function requireUnsettledPurchaseOrder(context: CommandContext, id: string): PurchaseOrder {
  const purchaseOrder = context.rows.getRow('purchase_orders', id);
  if (!purchaseOrder) throw new Rejection('not_found', 'That purchase order was not found');
  const conflictMessage = STATUS_CONFLICT_MESSAGES[purchaseOrder.status];
  if (conflictMessage) throw new Rejection('conflict', conflictMessage);
  return purchaseOrder;
}

export function describePurchaseOrder(rows: RowReader, id: string): string {
  return rows.getRow('purchase_orders', id)?.number ?? 'a purchase order';
}

/** Marks the purchase order and all of its orders sent. */
export function recordPurchaseOrderSent(
  rows: RowOverlay,
  purchaseOrder: PurchaseOrder,
  { sentAt, sentTo }: { sentAt: Timestamp; sentTo: string | null },
): void {
  rows.putRow('purchase_orders', {
    ...purchaseOrder,
    status: 'sent',
    mail_failure: null,
    sent_to: sentTo,
    settled_at: sentAt,
  });
  for (const order of rows.findRows('orders', { purchase_order_id: purchaseOrder.id })) {
    rows.putRow('orders', { ...order, status: 'sent', sent_at: sentAt });
  }
}

/** For a purchase order that reached the supplier some other way, or before a backup was restored. */
export const markPurchaseOrderSent: CommandDefinition<{ purchase_order_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide({ purchase_order_id }, context) {
    const purchaseOrder = requireUnsettledPurchaseOrder(context, purchase_order_id);
    recordPurchaseOrderSent(context.rows, purchaseOrder, { sentAt: context.occurredAt, sentTo: null });
  },

  describe: ({ purchase_order_id }, rows) => `Mark ${describePurchaseOrder(rows, purchase_order_id)} as sent`,
};

/** Withdraws a purchase order that was not sent. Its orders stay approved, and its number is not reused. */
export const cancelPurchaseOrder: CommandDefinition<{ purchase_order_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide({ purchase_order_id }, context) {
    const { rows } = context;
    rows.putRow('purchase_orders', {
      ...requireUnsettledPurchaseOrder(context, purchase_order_id),
      status: 'cancelled',
      mail_failure: null,
      settled_at: context.occurredAt,
    });
    for (const order of rows.findRows('orders', { purchase_order_id })) clearPlacement(context, order);
  },

  describe: ({ purchase_order_id }, rows) => `Cancel ${describePurchaseOrder(rows, purchase_order_id)}`,
};
