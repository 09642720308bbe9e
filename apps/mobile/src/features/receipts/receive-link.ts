import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import { findSupplierOrders } from '@fti/domain/receipts/supplier-orders';
import type { RowReader } from '@fti/domain/rows/row-store';

/** Returns the address of Receive, filled in from a document. Undefined when nothing of its order is still to come. */
export function buildReceiveHref(
  rows: RowReader,
  receiptId: string,
  supplierOrderId: string | null,
): string | undefined {
  const [order, secondOrder] = findSupplierOrders(rows, supplierOrderId ?? '').filter(isAwaitingDelivery);
  if (!order) return undefined;
  const selection = secondOrder ? `purchase_order=${supplierOrderId}` : `order=${order.id}`;
  return `/receive?${selection}&document=${receiptId}`;
}
