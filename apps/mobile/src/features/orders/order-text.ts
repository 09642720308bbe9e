import { formatQuantity } from '@fti/domain/quantity';
import type { Order } from '@fti/domain/rows/orders';
import type { Bin } from '@fti/domain/rows/stock';
import { joinDetails } from '@fti/domain/text';
import { formatDate } from '@fti/domain/time';

export function getOrderName(order: Order): string {
  if (order.is_opening_stock) return 'Opening stock';
  if (order.reference) return order.reference;
  if (order.source === 'external') return 'External order';
  return order.approved_by === null ? 'Restock proposal' : 'Restock order';
}

/** For example "Sent Jan 8, 2027". */
export function describeLatestEvent({ status, created_at, sent_at, closed_at }: Order): string {
  if (closed_at) return `${status === 'rejected' ? 'Rejected' : 'Closed'} ${formatDate(closed_at)}`;
  return sent_at ? `Sent ${formatDate(sent_at)}` : `Started ${formatDate(created_at)}`;
}

/** For example "2 on hand · min 3 · max 10". */
export function describeBinLevels({ quantity, min_level, max_level }: Bin): string {
  return joinDetails(
    `${formatQuantity(quantity)} on hand`,
    `min ${formatQuantity(min_level)}`,
    max_level !== null && `max ${formatQuantity(max_level)}`,
  );
}
