import { findOrderLines } from '../orders/order-lines';
import type { Order, OrderLine } from '../rows/orders';
import type { Receipt } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';

// A supplier order is what a supplier delivers and bills as one: the orders of a purchase order, which may be for
// several locations, or else a single order.

export function getSupplierOrderId({ id, purchase_order_id }: Order): string {
  return purchase_order_id ?? id;
}

/** Whether a supplier has been asked for the order's goods. */
export function isSentToSupplier({ sent_at, is_opening_stock, status }: Order): boolean {
  return sent_at !== null && !is_opening_stock && status !== 'rejected';
}

/** A technician's rows hold only the orders of their own locations. */
export function findSupplierOrders(rows: RowReader, supplierOrderId: string): Order[] {
  const singleOrder = rows.getRow('orders', supplierOrderId);
  const orders = singleOrder
    ? [singleOrder]
    : rows.findRows('orders', { purchase_order_id: supplierOrderId });
  return orders.filter((order) => isSentToSupplier(order) && getSupplierOrderId(order) === supplierOrderId);
}

export function findSupplierOrderLines(rows: RowReader, supplierOrderId: string): OrderLine[] {
  return findSupplierOrders(rows, supplierOrderId).flatMap((order) => findOrderLines(rows, order.id));
}

/** Counts the orders that `rows` lack too, if `receipt` prints the number of the supplier order. */
export function countSupplierOrders(
  rows: RowReader,
  { printed_order }: Receipt,
  supplierOrderId: string,
): number {
  const printedCount = printed_order?.supplier_order_id === supplierOrderId ? printed_order.order_count : 0;
  return Math.max(printedCount, findSupplierOrders(rows, supplierOrderId).length);
}

export function findAttachedDocuments(rows: RowReader, supplierOrderId: string): Receipt[] {
  return rows.findRows('receipts', { supplier_order_id: supplierOrderId });
}
