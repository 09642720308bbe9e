import type { Order } from '../rows/orders';
import { addDuration, type Timestamp } from '../time';

export const LATE_AFTER_DAYS = 7;

export function isAwaitingDelivery({ status }: Order): boolean {
  return status === 'sent' || status === 'partially_received';
}

export function isLateOrder(order: Order, now: Timestamp): boolean {
  if (!isAwaitingDelivery(order) || order.sent_at === null) return false;
  return now > addDuration(order.sent_at, { days: LATE_AFTER_DAYS });
}
