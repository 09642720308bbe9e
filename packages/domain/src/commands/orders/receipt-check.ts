import type { CommandContext } from '../../decision/context';
import { requireDistinctLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { addQuantities } from '../../primitives/quantity';
import type { Timestamp } from '../../primitives/time';
import { findAcceptedLines, getMatchWindowStart, getUnlinkedLot } from '../../receipts/order-links';
import { getUnpairedLot, pairLots, sumLots, type Lot, type LotPair } from '../../receipts/pair-lots';
import { describeReceipt, listReceiptLines } from '../../receipts/receipt';
import type { Order, OrderLine } from '../../rows/orders';
import type { Receipt, ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { DeliveryLine } from './delivery-line';

export interface ReceiptAnswer {
  receipt_id: string;
  /** Whether the delivery is goods that the receipt has already added to stock. */
  is_same_purchase: boolean;
}

/** What arrived for one order line, a surplus included. */
interface DeliveredLot extends Lot {
  line: OrderLine;
}

export type ReceiptPair = LotPair<DeliveredLot, Lot & { line: ReceiptLine }>;

/** "Is this delivery that receipt?" */
export interface ReceiptQuestion {
  receipt: Receipt;
  /** The goods that both list. */
  pairs: ReceiptPair[];
}

interface AnsweredDelivery {
  order_id: string;
  lines: readonly DeliveryLine[];
  receipt_answers?: readonly ReceiptAnswer[];
}

function listDeliveredLots(rows: RowReader, deliveryLines: readonly DeliveryLine[]): DeliveredLot[] {
  return deliveryLines.flatMap(({ order_line_id, qty, surplus_qty = 0 }) => {
    const line = rows.getRow('order_lines', order_line_id);
    return line ? { line, product_id: line.product_id, qty: addQuantities(qty, surplus_qty) } : [];
  });
}

function pairWithReceipts(
  rows: RowReader,
  deliveredLots: DeliveredLot[],
  receipts: Receipt[],
): ReceiptPair[] {
  const lines = receipts
    .flatMap((receipt) => listReceiptLines(rows, receipt))
    .filter((line) => line.accepted);
  return pairLots(
    rows,
    deliveredLots,
    lines.map((line) => getUnlinkedLot(rows, line)),
  );
}

function listAnsweredReceipts(
  rows: RowReader,
  order: Order,
  answers: readonly ReceiptAnswer[],
  isSamePurchase: boolean,
): Receipt[] {
  return answers
    .filter((answer) => answer.is_same_purchase === isSamePurchase)
    .flatMap(({ receipt_id }) => rows.getRow('receipts', receipt_id) ?? [])
    .filter((receipt) => receipt.location_id === order.location_id);
}

/** A receipt from before the order is taken for it only when a quantity agrees, as when the order is entered late. */
function isLikelyMatch(rows: RowReader, order: Order, { receipt, pairs }: ReceiptQuestion): boolean {
  return pairs.some(({ left, right }) => {
    const purchasedQuantity = sumLots(rows, [right], left.product_id);
    return (
      (receipt.accepted_at ?? '') >= order.created_at ||
      [left.qty, left.line.qty_ordered].includes(purchasedQuantity)
    );
  });
}

/**
 * Returns the accepted receipts that Receive has to ask about, given the answers so far. A yes removes the questions
 * about goods that it accounts for.
 */
export function listReceiptQuestions(
  rows: RowReader,
  { order_id, lines, receipt_answers: answers = [] }: AnsweredDelivery,
  now: Timestamp,
): ReceiptQuestion[] {
  const order = rows.getRow('orders', order_id);
  if (!order) return [];
  const deliveredLots = listDeliveredLots(rows, lines);
  const pairs = pairWithReceipts(rows, deliveredLots, listAnsweredReceipts(rows, order, answers, true));
  const unpairedLots = deliveredLots.map((lot) => ({ ...lot, ...getUnpairedLot(rows, lot, pairs) }));
  const acceptedLines = findAcceptedLines(rows, order.location_id, getMatchWindowStart(now));
  return Array.from(new Set(acceptedLines.map((line) => line.receipt_id)))
    .flatMap((receiptId) => rows.getRow('receipts', receiptId) ?? [])
    .filter((receipt) => !receipt.separate_ids.includes(order.id))
    .map((receipt) => ({ receipt, pairs: pairWithReceipts(rows, deliveredLots, [receipt]) }))
    .filter((question) => isLikelyMatch(rows, order, question))
    .filter(
      ({ receipt }) =>
        answers.some(({ receipt_id }) => receipt_id === receipt.id) ||
        pairWithReceipts(rows, unpairedLots, [receipt]).length > 0,
    );
}

/**
 * Returns the delivered goods that receipts have already added to stock, and stores each no. A matching receipt that
 * has no answer rejects the delivery, so that its author is asked. The receipt is flagged instead when they cannot be:
 * their app sent no `receipt_answers`, or a manager applies the delivery for them.
 */
export function checkReceipts(
  { rows, actor, receivedAt }: CommandContext,
  order: Order,
  delivery: AnsweredDelivery,
): ReceiptPair[] {
  const { receipt_answers: answers = [] } = delivery;
  requireDistinctLines(answers, 'receipt_id', 'A receipt is listed twice');
  for (const { receipt } of listReceiptQuestions(rows, delivery, receivedAt)) {
    if (answers.some(({ receipt_id }) => receipt_id === receipt.id)) continue;
    if (delivery.receipt_answers && !actor.isAssignmentWaived) {
      throw new Rejection(
        'conflict',
        `These parts are also on ${describeReceipt(receipt)}. Say whether it is the same purchase.`,
      );
    }
    const otherFlags = receipt.flags.filter((flag) => flag.other_id !== order.id);
    rows.putRow('receipts', { ...receipt, flags: [...otherFlags, { kind: 'order', other_id: order.id }] });
  }
  for (const receipt of listAnsweredReceipts(rows, order, answers, false)) {
    rows.putRow('receipts', { ...receipt, separate_ids: [...receipt.separate_ids, order.id] });
  }
  return pairWithReceipts(
    rows,
    listDeliveredLots(rows, delivery.lines),
    listAnsweredReceipts(rows, order, answers, true),
  );
}
