import type { CommandContext } from '../../decision/context';
import { findAccessibleRow, requireDistinctLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { groupByKey } from '../../primitives/group-by-key';
import { addQuantities } from '../../primitives/quantity';
import type { Timestamp } from '../../primitives/time';
import {
  listOrderLots,
  matchOrder,
  matchOrders,
  sumReceivedQuantities,
  type OrderLot,
  type OrderPortion,
  type OrderQuestion,
} from '../../receipts/match-orders';
import { findOrderLinks } from '../../receipts/order-links';
import { getUnpairedLot, pairLots, sumLots, type Lot, type LotPair } from '../../receipts/pair-lots';
import { convertToStockUnits } from '../../receipts/receipt';
import type { Receipt } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import { backdateOrderLine } from '../corrections/backdate-arrivals';
import { refreshOrderStatus } from '../orders/order-status';
import { resolveLineProducts } from './line-product';
import type { ReviewedLine } from './reviewed-line';

export const ORDER_ANSWERS = ['delivered', 'outstanding', 'separate'] as const;

export interface OrderAnswer {
  order_id: string;
  /** Which goods of the order the receipt is for, or `separate` for none. */
  answer: OrderPortion | 'separate';
  /** The question's `receivedQuantity`. */
  seen_received_qty: number;
}

/** What an accepted line bought, in stock units. */
export interface Purchase extends Lot {
  line: ReviewedLine;
  lineIndex: number;
}

export type OrderPair = LotPair<Purchase, OrderLot>;

export function listPurchases(
  rows: RowReader,
  vendorText: string | null,
  lines: readonly ReviewedLine[],
): Purchase[] {
  return resolveLineProducts(rows, vendorText, lines)
    .map(({ line, productId }, lineIndex) => ({
      line,
      lineIndex,
      product_id: productId,
      qty: convertToStockUnits(line).qty,
    }))
    .filter(({ line }) => line.accepted);
}

function pairWithOrders(
  rows: RowReader,
  purchases: Purchase[],
  answers: readonly OrderAnswer[],
): OrderPair[] {
  const orderLots = answers.flatMap(({ order_id, answer }) => {
    const order = rows.getRow('orders', order_id);
    return order && answer !== 'separate' ? listOrderLots(rows, order, answer) : [];
  });
  return pairLots(rows, purchases, orderLots);
}

/**
 * "Is this receipt that order?" Returns the orders that the review has to ask about, given the `answers` so far.
 * A yes removes the questions about goods that it accounts for. `receipt` has the reviewed vendor.
 */
export function listOrderQuestions(
  rows: RowReader,
  receipt: Receipt,
  {
    lines,
    order_answers: answers = [],
  }: { lines: readonly ReviewedLine[]; order_answers?: readonly OrderAnswer[] },
  now: Timestamp,
): OrderQuestion[] {
  const purchases = listPurchases(rows, receipt.vendor_text, lines);
  const pairs = pairWithOrders(rows, purchases, answers);
  const unpairedLots = purchases.map((purchase) => getUnpairedLot(rows, purchase, pairs));
  return matchOrders(rows, receipt, purchases, now).filter(
    ({ order }) =>
      answers.some(({ order_id }) => order_id === order.id) || matchOrder(rows, order, unpairedLots),
  );
}

/** Whether something was received since a yes, so that it is no longer clear which goods the yes meant. */
export function isOutdatedAnswer(
  rows: RowReader,
  purchases: Purchase[],
  { order_id, answer, seen_received_qty }: OrderAnswer,
): boolean {
  const order = rows.getRow('orders', order_id);
  if (!order || answer === 'separate' || sumReceivedQuantities(rows, order_id) === seen_received_qty)
    return false;
  return findOrderLinks(rows, order).length > 0 || matchOrder(rows, order, purchases)?.portions.length !== 1;
}

/**
 * A device does not hold another location's invoice, so it offers goods that the invoice has paid for. Rejects a yes
 * for them, which would add them to stock again.
 */
function requireNotInvoiced(context: CommandContext, unpairedLots: Lot[], answers: OrderAnswer[]): void {
  const { rows } = context;
  const unseenLinks = answers
    .filter(({ answer }) => answer === 'delivered')
    .flatMap(({ order_id }) => rows.getRow('orders', order_id) ?? [])
    .flatMap((order) => findOrderLinks(rows, order))
    .filter(({ receipt_id }) => !findAccessibleRow(context, 'receipts', receipt_id));
  if (pairLots(rows, unpairedLots, unseenLinks).length === 0) return;
  throw new Rejection(
    'conflict',
    "These parts are already in stock, on that order's invoice. Untick them, or say that it is a separate purchase.",
  );
}

/**
 * Pairs the receipt's purchases with the orders that `answers` confirm. A matching delivery that has no answer
 * rejects the command, so that its author is asked. It is flagged instead when they cannot be: their app sent no
 * `answers`, or a manager applies the command for them.
 */
export function checkOrders(
  context: CommandContext,
  receipt: Receipt,
  purchases: Purchase[],
  answers: OrderAnswer[] | undefined,
): Pick<Receipt, 'flags' | 'separate_ids'> & { pairs: OrderPair[] } {
  const { rows, actor, receivedAt } = context;
  requireDistinctLines(answers ?? [], 'order_id', 'An order is listed twice');
  // The outcome must not depend on another location's order, which the sender may not see.
  const localAnswers = (answers ?? []).filter(
    ({ order_id }) => rows.getRow('orders', order_id)?.location_id === receipt.location_id,
  );
  const order_answers = localAnswers.filter((answer) => !isOutdatedAnswer(rows, purchases, answer));
  const lines = purchases.map(({ line }) => line);
  const unansweredOrders = listOrderQuestions(rows, receipt, { lines, order_answers }, receivedAt)
    .filter(({ portions }) => portions.includes('delivered'))
    .map(({ order }) => order)
    .filter(({ id }) => !order_answers.some(({ order_id }) => order_id === id));
  const canAsk = answers !== undefined && !actor.isAssignmentWaived;
  if (canAsk && (unansweredOrders.length > 0 || order_answers.length < localAnswers.length)) {
    throw new Rejection(
      'conflict',
      'An order with these parts was received meanwhile. Say whether this receipt is for it.',
    );
  }
  const pairs = pairWithOrders(rows, purchases, order_answers);
  const unpairedLots = purchases.map((purchase) => getUnpairedLot(rows, purchase, pairs));
  requireNotInvoiced(context, unpairedLots, order_answers);
  return {
    pairs,
    flags: unansweredOrders.map(({ id }) => ({ kind: 'order', other_id: id })),
    separate_ids: order_answers.filter(({ answer }) => answer === 'separate').map(({ order_id }) => order_id),
  };
}

/** Gives the delivered goods of `pairs` the receipt's time, where a count lies between the two. */
export function backdateDeliveries(context: CommandContext, pairs: OrderPair[]): void {
  const deliveredPairs = pairs.filter(({ right }) => right.portion === 'delivered');
  for (const linePairs of groupByKey(deliveredPairs, ({ right }) => right.line.id)) {
    const { line, product_id } = linePairs[0].right;
    backdateOrderLine(context, line, { product_id, qty: sumLots(context.rows, linePairs, product_id) });
  }
}

/** Marks the outstanding goods of `pairs` as received. */
export function settleOrders(context: CommandContext, pairs: OrderPair[]): void {
  const { rows } = context;
  const outstandingPairs = pairs.filter(({ right }) => right.portion === 'outstanding');
  for (const pair of outstandingPairs) {
    const line = rows.getRow('order_lines', pair.right.line.id) ?? pair.right.line;
    const qty_received = addQuantities(line.qty_received, sumLots(rows, [pair], line.product_id));
    rows.putRow('order_lines', { ...line, qty_received });
  }
  for (const orderId of new Set(outstandingPairs.map(({ right }) => right.line.order_id))) {
    refreshOrderStatus(context, orderId);
  }
}
