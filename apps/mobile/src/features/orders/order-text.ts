import { isCancelledOrder } from '@fti/domain/orders/delivery';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { Order } from '@fti/domain/rows/orders';
import type { Bin } from '@fti/domain/rows/stock';
import { describeLevels } from '@/shared/stock/stock-descriptions';

const NON_BREAKING_HYPHEN = '\u2011';

/** A purchase order's number gets non-breaking hyphens, so that it wraps as one word. */
export function getOrderName(order: Order): string {
  if (order.is_opening_stock) return 'Opening stock';
  if (order.reference && order.purchase_order_id) return order.reference.replace(/-/g, NON_BREAKING_HYPHEN);
  if (order.reference) return order.reference;
  if (order.source === 'external') return 'External order';
  return order.approved_by === null ? 'Restock proposal' : 'Restock order';
}

export function describeEnding(order: Order): string {
  if (isCancelledOrder(order)) return 'Cancelled';
  return order.rejected_by ? 'Rejected' : 'Closed';
}

/** For example "Sent Jan 8, 2027". */
export function describeLatestEvent(order: Order): string {
  const { created_at, sent_at, closed_at } = order;
  if (closed_at) return `${describeEnding(order)} ${formatDate(closed_at)}`;
  return sent_at ? `Sent ${formatDate(sent_at)}` : `Started ${formatDate(created_at)}`;
}

/** For example "2 on hand · min 3 · max 10". */
export function describeBinLevels(bin: Bin): string {
  return joinDetails(`${formatQuantity(bin.quantity)} on hand`, describeLevels(bin));
}
