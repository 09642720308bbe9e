import { groupByKey } from '../primitives/group-by-key';
import { compareTimestamps } from '../primitives/time';
import type { Order, OrderLine } from '../rows/orders';
import type { Receipt } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { normalizeWording } from './line-identity';
import { listOrderedParts } from './match-order-parts';
import { getCurrentProductId } from './pair-lots';
import {
  findSupplierOrderLines,
  findSupplierOrders,
  getSupplierOrderId,
  isSentToSupplier,
} from './supplier-orders';

const MAX_MATCHES = 3;

/** A line of a document, with the part that it is matched to or else the suggested ones. */
export interface CandidateLine {
  productIds: string[];
  /** In stock units. */
  qty: number;
}

/** "Does this document belong to that order?" */
export interface SupplierOrderMatch {
  id: string;
  /** Those that the device holds. A printed number may name none of them. */
  orders: Order[];
  isPrinted: boolean;
  sharedLineCount: number;
}

function findProductOrderLines(rows: RowReader, productId: string): OrderLine[] {
  const replacedProducts = rows.findRows('products', { replaced_by: productId });
  return [
    ...rows.findRows('order_lines', { product_id: productId }),
    ...replacedProducts.flatMap(({ id }) => findProductOrderLines(rows, id)),
  ];
}

/** Returns the supplier orders that have any part of `line`. */
function listSupplierOrderIds(rows: RowReader, line: CandidateLine): string[] {
  const orders = line.productIds
    .flatMap((productId) => findProductOrderLines(rows, getCurrentProductId(rows, productId)))
    .flatMap(({ order_id, removed }) => (removed ? [] : (rows.getRow('orders', order_id) ?? [])));
  return Array.from(new Set(orders.filter(isSentToSupplier).map(getSupplierOrderId)));
}

/** Counts what speaks for `match`: shared parts, equal quantities, the supplier's name and the location. */
function countEvidence(
  rows: RowReader,
  receipt: Receipt,
  lines: CandidateLine[],
  match: SupplierOrderMatch,
): number {
  const parts = listOrderedParts(rows, findSupplierOrderLines(rows, match.id));
  const equalLines = lines.filter(({ productIds, qty }) =>
    parts.some((part) => part.qty === qty && productIds.includes(part.product_id)),
  );
  const vendorKey = normalizeWording(receipt.vendor_text?.split(' ')[0] ?? '');
  const hasVendor = match.orders.some(
    ({ reference }) => vendorKey && normalizeWording(reference ?? '').includes(vendorKey),
  );
  const hasLocation = match.orders.some(({ location_id }) => location_id === receipt.location_id);
  return match.sharedLineCount + equalLines.length + Number(hasVendor) + Number(hasLocation);
}

function matchByLines(
  rows: RowReader,
  receipt: Receipt,
  lines: CandidateLine[],
  localOrders: Order[],
): SupplierOrderMatch[] {
  const localIds = localOrders.map(getSupplierOrderId);
  const sharedIds = lines.flatMap((line) => listSupplierOrderIds(rows, line));
  return groupByKey(sharedIds, (id) => id)
    .filter((ids) => ids.length * 2 >= lines.length || localIds.includes(ids[0]))
    .map((ids) => ({
      id: ids[0],
      orders: findSupplierOrders(rows, ids[0]),
      isPrinted: false,
      sharedLineCount: ids.length,
    }))
    .map((match) => ({
      match,
      evidence: countEvidence(rows, receipt, lines, match),
      sentAt: match.orders[0]?.sent_at ?? '',
    }))
    .sort((left, right) => right.evidence - left.evidence || compareTimestamps(right.sentAt, left.sentAt))
    .slice(0, MAX_MATCHES)
    .map(({ match }) => match);
}

/**
 * Returns the supplier orders to ask about, likeliest first: the one whose number `receipt` prints, or else those that
 * have at least half of its `lines` and those of `localOrders`. Unlike `matchOrders`, it includes billed orders.
 */
export function matchSupplierOrders(
  rows: RowReader,
  receipt: Receipt,
  lines: CandidateLine[],
  localOrders: Order[],
): SupplierOrderMatch[] {
  const printedId = receipt.printed_order?.supplier_order_id;
  const knownMatches = Array.from(
    new Set([receipt.supplier_order_id ?? [], printedId ?? []].flat()),
    (id) => ({
      id,
      orders: findSupplierOrders(rows, id),
      isPrinted: id === printedId,
      sharedLineCount: 0,
    }),
  );
  // A correction of an attached document can also choose by the lines.
  if (printedId && receipt.supplier_order_id === null) return knownMatches;
  const lineMatches = matchByLines(rows, receipt, lines, localOrders);
  return [...knownMatches, ...lineMatches.filter(({ id }) => !knownMatches.some((known) => known.id === id))];
}
