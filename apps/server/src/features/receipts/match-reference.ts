import { findJob, normalizeJobNumber } from '@fti/domain/jobs/job';
import { addDuration } from '@fti/domain/primitives/time';
import { matchOrderParts } from '@fti/domain/receipts/match-order-parts';
import type { MatchedReading } from '@fti/domain/receipts/match-reading';
import {
  isSameReference,
  listJobNumberSpellings,
  listReferenceKeys,
} from '@fti/domain/receipts/printed-reference';
import {
  findSupplierOrderLines,
  findSupplierOrders,
  getSupplierOrderId,
  isSentToSupplier,
} from '@fti/domain/receipts/supplier-orders';
import type { Order } from '@fti/domain/rows/orders';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import { decideWithRows } from '../../infrastructure/db/row-loader';
import type { Transaction } from '../../infrastructure/db/transaction';

const REFERENCE_WINDOW_DAYS = 365;

export type ReferencedReading = MatchedReading & Partial<Pick<Receipt, 'printed_order' | 'printed_job'>>;

/** The SQL only narrows the orders down. Several may share a number, so the receipt's location and then the latest wins. */
async function findPrintedOrder(
  transaction: Transaction,
  printedText: string,
  locationId: string,
): Promise<Order | undefined> {
  const orders = await transaction.query<Order>(
    `select * from orders
     where sent_at >= $1 and translate(regexp_replace(lower(reference), '[^a-z0-9]', '', 'g'), 'oi', '01') like any ($2)
     order by location_id = $3 desc, sent_at desc, id`,
    [
      addDuration(transaction.now, { days: -REFERENCE_WINDOW_DAYS }),
      listReferenceKeys(printedText).map((key) => `%${key}%`),
      locationId,
    ],
  );
  return orders.find(
    (order) => isSentToSupplier(order) && isSameReference(printedText, order.reference ?? ''),
  );
}

function addPrintedOrder(rows: RowReader, reading: MatchedReading, order: Order): ReferencedReading {
  const supplier_order_id = getSupplierOrderId(order);
  return {
    ...reading,
    printed_order: { supplier_order_id, order_count: findSupplierOrders(rows, supplier_order_id).length },
    lines: matchOrderParts(rows, reading.lines, findSupplierOrderLines(rows, supplier_order_id)),
  };
}

function findPrintedJob(rows: RowReader, printedText: string): Receipt['printed_job'] {
  const [job] = listJobNumberSpellings(printedText).flatMap(
    (text) => findJob(rows, normalizeJobNumber(text) ?? '') ?? [],
  );
  return job ? { number: job.number, property_id: job.property_id } : null;
}

/** Adds the order and the job that the printed `po_number` names, in any location. It takes no write lock. */
export async function matchReference(
  transaction: Transaction,
  reading: MatchedReading,
  locationId: string,
): Promise<ReferencedReading> {
  const { po_number } = reading;
  if (!po_number) return reading;
  const order = await findPrintedOrder(transaction, po_number, locationId);
  const { decision } = await decideWithRows(transaction, (rows) => ({
    ...(order ? addPrintedOrder(rows, reading, order) : reading),
    printed_job: findPrintedJob(rows, po_number),
  }));
  return decision;
}
