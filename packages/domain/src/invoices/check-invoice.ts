import { listSurplusLots } from '../commands/corrections/movement-lots';
import { groupByKey, type Group } from '../primitives/group-by-key';
import { calculateAmount, calculateUnitCost, calculateValue, sumValues } from '../primitives/money';
import { addQuantities, subtractQuantities, sumQuantities } from '../primitives/quantity';
import { normalizeWording } from '../receipts/line-identity';
import { listOrderedParts, type OrderedPart } from '../receipts/match-order-parts';
import { findOrderLinks, getUnlinkedLot } from '../receipts/order-links';
import { toCurrentLot, type Lot } from '../receipts/pair-lots';
import { convertToStockUnits, getListedQuantity, listReceiptLines } from '../receipts/receipt';
import {
  findAttachedDocuments,
  findSupplierOrderLines,
  findSupplierOrders,
} from '../receipts/supplier-orders';
import type { Receipt } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { INVOICE_FLAGS, type InvoiceFlag } from '../wire/receipts';

/** A smaller excess over a part's whole quantity comes from rounding a printed amount to cents. */
const MIN_PRICE_EXCESS = 0.009;

/** A line of an invoice, in stock units. */
export interface BilledLine {
  description: string;
  product_id: string | null;
  qty: number;
  unit_cost: number;
}

/** Each billed unit adds to at most one of these amounts. */
export interface Overcharge {
  /** Billed by another invoice too. */
  repeated: number;
  /** Billed and not received. */
  unreceived: number;
  /** The excess over the order's price. */
  price: number;
}

/** One part, in its current unit. */
export interface PartCheck {
  /** Null for a line that is matched to no part. */
  productId: string | null;
  description: string;
  orderedQty: number;
  receivedQty: number;
  billedQty: number;
  /** By the other invoices and receipts that count before this one. */
  billedBeforeQty: number;
  /** 0 when the part was not ordered, or was ordered unpriced. */
  orderedUnitCost: number;
  billedUnitCost: number;
  isPriceHigher: boolean;
  repeatedQty: number;
  unreceivedQty: number;
  overcharge: Overcharge;
}

export interface InvoiceCheck {
  /** The billed parts in printed order, then the order's other parts. */
  parts: PartCheck[];
  overcharge: Overcharge;
  /** The other invoices and receipts that bill the repeated goods. */
  repeatedReceiptIds: string[];
}

type BilledLot = Lot & { receipt_id: string; hasSameNumber: boolean };

/** What the order's other records say of one part. */
interface PartRecords {
  ordered: OrderedPart | undefined;
  /** What arrived outside the order's lines. */
  extraLots: Lot[];
  earlierBills: BilledLot[];
}

export function sumOvercharge({ repeated, unreceived, price }: Overcharge): number {
  return sumValues([repeated, unreceived, price]).toNumber();
}

export function listInvoiceFlags(parts: readonly PartCheck[]): InvoiceFlag[] {
  const isRaised = {
    repeated: parts.some((part) => part.repeatedQty > 0),
    unreceived: parts.some((part) => part.unreceivedQty > 0),
    price: parts.some((part) => part.isPriceHigher),
  };
  return INVOICE_FLAGS.filter((flag) => isRaised[flag]);
}

export function listBilledLines(rows: RowReader, invoice: Receipt): BilledLine[] {
  return listReceiptLines(rows, invoice)
    .map((line) => ({ ...line, ...convertToStockUnits(line), qty: getListedQuantity(line) }))
    .filter(({ qty }) => qty > 0);
}

/** Whether `other` has the first claim on goods that both bill. An invoice that a manager has accepted has. */
function countsBefore(other: Receipt, invoice: Receipt): boolean {
  if (other.id === invoice.id || other.invoice_status === 'cancelled') return false;
  const isSettled = ({ invoice_status, status }: Receipt): boolean =>
    invoice_status === 'accepted' || (invoice_status === null && status === 'accepted');
  if (isSettled(other) !== isSettled(invoice)) return isSettled(other);
  if (invoice.accepted_at === null) return true;
  return `${other.accepted_at}${other.id}` < `${invoice.accepted_at}${invoice.id}`;
}

/** Returns the goods that other invoices bill, and those that store receipts have paid for. */
function listEarlierBills(
  rows: RowReader,
  invoice: Receipt,
  supplierOrderId: string,
  invoices: Receipt[],
): BilledLot[] {
  const invoicedLots = invoices.flatMap((other) =>
    listBilledLines(rows, other).flatMap(({ product_id, qty }) =>
      product_id === null ? [] : { receipt_id: other.id, product_id, qty },
    ),
  );
  const linkedLots = findSupplierOrders(rows, supplierOrderId)
    .flatMap((order) => findOrderLinks(rows, order))
    .filter(({ receipt_id }) => !invoices.some(({ id }) => id === receipt_id));
  const numberKey = normalizeWording(invoice.invoice_number ?? '');
  return [...invoicedLots, ...linkedLots].flatMap((lot) => {
    const other = rows.getRow('receipts', lot.receipt_id);
    if (!other || !countsBefore(other, invoice)) return [];
    const hasSameNumber = numberKey !== '' && numberKey === normalizeWording(other.invoice_number ?? '');
    return { ...toCurrentLot(rows, lot), receipt_id: other.id, hasSameNumber };
  });
}

function clampQuantity(quantity: number, maxQuantity: number): number {
  return Math.max(Math.min(quantity, maxQuantity), 0);
}

function sumLotQuantities(lots: readonly { qty: number }[]): number {
  return sumQuantities(lots.map(({ qty }) => qty));
}

function checkPart(
  { description, product_id }: Pick<BilledLine, 'description' | 'product_id'>,
  billed: { qty: number; amount: number },
  { ordered, extraLots, earlierBills }: PartRecords,
): PartCheck {
  const { qty: orderedQty = 0, unitCost: orderedUnitCost = 0 } = ordered ?? {};
  const receivedQty = addQuantities(ordered?.receivedQty ?? 0, sumLotQuantities(extraLots));
  const billedBeforeQty = sumLotQuantities(earlierBills);
  const totalBilledQty = addQuantities(billedBeforeQty, billed.qty);
  // Several invoices are right for an order that comes in parts, unless they exceed it or share a number.
  const repeatedQty = clampQuantity(
    Math.max(
      subtractQuantities(totalBilledQty, Math.max(orderedQty, receivedQty)),
      sumLotQuantities(earlierBills.filter(({ hasSameNumber }) => hasSameNumber)),
    ),
    Math.min(billed.qty, billedBeforeQty),
  );
  const newQty = subtractQuantities(billed.qty, repeatedQty);
  const unreceivedQty = clampQuantity(sumQuantities([billedBeforeQty, newQty, -receivedQty]), newQty);
  const billedUnitCost = billed.qty === 0 ? 0 : calculateUnitCost(billed.amount, billed.qty);
  const unitExcess = orderedUnitCost === 0 ? 0 : sumValues([billedUnitCost, -orderedUnitCost]).toNumber();
  const isPriceHigher = calculateValue(billed.qty, unitExcess).gt(MIN_PRICE_EXCESS);
  return {
    productId: product_id,
    description,
    orderedQty,
    receivedQty,
    billedQty: billed.qty,
    billedBeforeQty,
    orderedUnitCost,
    billedUnitCost,
    isPriceHigher,
    repeatedQty,
    unreceivedQty,
    overcharge: {
      repeated: calculateAmount(repeatedQty, billedUnitCost),
      unreceived: calculateAmount(unreceivedQty, billedUnitCost),
      price: isPriceHigher ? calculateAmount(subtractQuantities(newQty, unreceivedQty), unitExcess) : 0,
    },
  };
}

/** Groups `lines` by part, in its current unit. Lines without a part stay apart. */
function groupBilledLines(
  rows: RowReader,
  lines: readonly BilledLine[],
): Group<BilledLine & { amount: number }>[] {
  const currentLines = lines.map(({ description, product_id, qty, unit_cost }, index) => ({
    description,
    unit_cost,
    index,
    amount: calculateValue(qty, unit_cost).toNumber(),
    ...(product_id === null ? { product_id, qty } : toCurrentLot(rows, { product_id, qty })),
  }));
  return groupByKey(currentLines, ({ product_id, index }) => product_id ?? String(index));
}

function indexByProduct<Item extends Lot>(lots: Item[]): Map<string | null, Item[]> {
  return new Map(groupByKey(lots, (lot) => lot.product_id).map((group) => [group[0].product_id, group]));
}

/**
 * Compares the `lines` of `invoice` with what was ordered, received and billed before on a supplier order. Only a
 * manager's `rows` are complete. `invoice` may still be under review.
 */
export function checkInvoice(
  rows: RowReader,
  invoice: Receipt,
  supplierOrderId: string,
  lines: readonly BilledLine[] = listBilledLines(rows, invoice),
): InvoiceCheck {
  const orderLines = findSupplierOrderLines(rows, supplierOrderId);
  const invoices = findAttachedDocuments(rows, supplierOrderId).filter(
    ({ invoice_status }) => invoice_status !== null,
  );
  const orderedParts = listOrderedParts(rows, orderLines);
  const orderedByProduct = indexByProduct(orderedParts);
  const orderIds = new Set(orderLines.map(({ order_id }) => order_id));
  const invoiceLines = invoices.flatMap((each) => listReceiptLines(rows, each));
  const extraLots = [
    ...orderLines.flatMap((line) => listSurplusLots(rows, line.id)),
    ...invoiceLines.map((line) => getUnlinkedLot(rows, line)),
    // An invoice that came with its goods may also have received another order.
    ...invoiceLines.flatMap((line) => line.order_links).filter(({ order_id }) => !orderIds.has(order_id)),
  ];
  const extrasByProduct = indexByProduct(
    extraLots.filter(({ qty }) => qty > 0).map((lot) => toCurrentLot(rows, lot)),
  );
  const billsByProduct = indexByProduct(listEarlierBills(rows, invoice, supplierOrderId, invoices));
  const getRecords = (productId: string | null): PartRecords => ({
    ordered: orderedByProduct.get(productId)?.[0],
    extraLots: extrasByProduct.get(productId) ?? [],
    earlierBills: billsByProduct.get(productId) ?? [],
  });
  const billedParts = groupBilledLines(rows, lines).map((group) => {
    const amount = sumValues(group.map((line) => line.amount)).toNumber();
    return checkPart(group[0], { qty: sumLotQuantities(group), amount }, getRecords(group[0].product_id));
  });
  const billedIds = new Set(billedParts.map((part) => part.productId));
  const unbilledParts = orderedParts
    .filter(({ product_id }) => !billedIds.has(product_id))
    .map(({ product_id }) =>
      checkPart({ description: '', product_id }, { qty: 0, amount: 0 }, getRecords(product_id)),
    );
  const sumAmount = (name: keyof Overcharge): number =>
    sumValues(billedParts.map(({ overcharge }) => overcharge[name])).toNumber();
  const repeatedBills = billedParts
    .filter(({ repeatedQty }) => repeatedQty > 0)
    .flatMap(({ productId }) => getRecords(productId).earlierBills);
  return {
    parts: [...billedParts, ...unbilledParts],
    overcharge: {
      repeated: sumAmount('repeated'),
      unreceived: sumAmount('unreceived'),
      price: sumAmount('price'),
    },
    repeatedReceiptIds: Array.from(new Set(repeatedBills.map(({ receipt_id }) => receipt_id))),
  };
}
