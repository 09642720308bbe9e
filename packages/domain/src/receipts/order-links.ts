import { subtractQuantities } from '../primitives/quantity';
import { addDuration, compareTimestamps, type Timestamp } from '../primitives/time';
import type { Order, OrderLine } from '../rows/orders';
import type { OrderLink, ReceiptLine } from '../rows/receipts';
import type { RowOverlay } from '../rows/row-overlay';
import type { RowReader } from '../rows/row-store';
import { sumLots, type Lot } from './pair-lots';
import { getPurchasedQuantity, listReceiptLines } from './receipt';
import { findAttachedDocuments, getSupplierOrderId } from './supplier-orders';

/** Less than `RETENTION_DAYS`, so a device holds every record that the server wants an answer about. */
export const MATCH_WINDOW_DAYS = 28;

/** Returns the earliest time at which a delivery or a receipt can be another record of a purchase recorded at `time`. */
export function getMatchWindowStart(time: Timestamp): Timestamp {
  return addDuration(time, { days: -MATCH_WINDOW_DAYS });
}

/** Returns the lines that receipts of a location have added since `startTime`, oldest first. */
export function findAcceptedLines(rows: RowReader, locationId: string, startTime: Timestamp): ReceiptLine[] {
  return rows
    .findRows('receipt_lines', { location_id: locationId }, { column: 'closed_at', from: startTime })
    .filter((line) => line.accepted)
    .sort(
      (left, right) =>
        compareTimestamps(left.closed_at ?? '', right.closed_at ?? '') || left.line_index - right.line_index,
    );
}

/** Returns the lines that can have a link to `order`. Its invoice may have been sent for another location. */
function findLinkableLines(rows: RowReader, order: Order): ReceiptLine[] {
  const otherLocationLines = findAttachedDocuments(rows, getSupplierOrderId(order))
    .filter(({ location_id }) => location_id !== order.location_id)
    .flatMap((receipt) => listReceiptLines(rows, receipt));
  return [
    ...findAcceptedLines(rows, order.location_id, getMatchWindowStart(order.created_at)),
    ...otherLocationLines,
  ];
}

/** Returns the links of all receipts to `order`. */
export function findOrderLinks(rows: RowReader, order: Order): (OrderLink & { receipt_id: string })[] {
  return findLinkableLines(rows, order).flatMap(({ order_links, receipt_id }) =>
    order_links.filter((link) => link.order_id === order.id).map((link) => ({ ...link, receipt_id })),
  );
}

/** Returns the receipt lines that have a link to `orderLine`. */
export function findLinkedLines(rows: RowReader, orderLine: OrderLine): ReceiptLine[] {
  const order = rows.getRow('orders', orderLine.order_id);
  const lines = order ? findLinkableLines(rows, order) : [];
  return lines.filter((line) => line.order_links.some((link) => link.order_line_id === orderLine.id));
}

/** Returns the part of a receipt line that no order accounts for. It is negative after a reversal of linked goods. */
export function getUnlinkedLot(rows: RowReader, line: ReceiptLine): Lot & { line: ReceiptLine } {
  const product_id = line.product_id ?? '';
  const qty = subtractQuantities(getPurchasedQuantity(line), sumLots(rows, line.order_links, product_id));
  return { line, product_id, qty };
}

export function buildOrderLink(
  orderLine: OrderLine,
  { product_id, qty }: Lot,
  postedBy: OrderLink['posted_by'],
): OrderLink {
  return { order_id: orderLine.order_id, order_line_id: orderLine.id, product_id, qty, posted_by: postedBy };
}

export function addOrderLink(rows: RowOverlay, receiptLine: ReceiptLine, link: OrderLink): void {
  const line = rows.getRow('receipt_lines', receiptLine.id) ?? receiptLine;
  rows.putRow('receipt_lines', { ...line, order_links: [...line.order_links, link] });
}
