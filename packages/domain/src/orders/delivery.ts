import { addDuration, type Timestamp } from '../primitives/time';
import type { Order } from '../rows/orders';

const LATE_AFTER_DAYS = 7;

export function isAwaitingDelivery({ status, warehouse_id }: Order): boolean {
  return !warehouse_id && (status === 'sent' || status === 'partially_received');
}

/** Whether the order is approved, and is on neither a purchase order nor a pick list. */
export function isUnplacedOrder({ status, purchase_order_id, warehouse_id }: Order): boolean {
  return status === 'approved' && !purchase_order_id && !warehouse_id;
}

/** Whether no supplier has the order or is about to get it, so that its open lines can still shrink. */
export function isUnsentOrder(order: Order): boolean {
  return !order.purchase_order_id && !isAwaitingDelivery(order);
}

export function isLateOrder(order: Order, now: Timestamp): boolean {
  if (!isAwaitingDelivery(order) || order.sent_at === null) return false;
  return now > addDuration(order.sent_at, { days: LATE_AFTER_DAYS });
}

/** Whether the order ended because every line was removed. */
export function isEmptiedOrder({ status, rejected_by }: Order): boolean {
  return status === 'rejected' && !rejected_by;
}

/** Whether a manager ended the order after entering it as an external one. */
export function isCancelledOrder({ source, status }: Order): boolean {
  return source === 'external' && status === 'rejected';
}

/** An external order can be changed or cancelled until something is received. */
export function isEditableExternalOrder({ source, status }: Order): boolean {
  return source === 'external' && status === 'sent';
}
