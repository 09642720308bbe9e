import type { OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import type { OrderQuestion } from '@fti/domain/receipts/match-orders';
import { matchSupplierOrders, type SupplierOrderMatch } from '@fti/domain/receipts/match-supplier-orders';
import { convertToStockUnits } from '@fti/domain/receipts/receipt';
import {
  countSupplierOrders,
  findSupplierOrders,
  getSupplierOrderId,
} from '@fti/domain/receipts/supplier-orders';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { ReviewValues } from './review-values';

export const NO_ORDER = 'none';

/** "Is this document for that order?" */
export interface SupplierOrderQuestion {
  matches: SupplierOrderMatch[];
  /** The id of one of `matches`, or `NO_ORDER`. Null until it is answered. */
  answer: string | null;
  /** Whether the invoice can also receive its order, which is for the receipt's location alone. */
  canHaveGoods: boolean;
  hasGoods: boolean;
  /** The answers to the questions of `listOrderQuestions` that this one replaces. */
  impliedAnswers: OrderAnswer[];
}

/** `orderQuestions` are what a store's receipt with the same lines would be asked. */
export function findSupplierOrderQuestion(
  rows: RowReader,
  receipt: Receipt,
  values: ReviewValues,
  orderQuestions: OrderQuestion[],
): SupplierOrderQuestion | undefined {
  const candidateLines = values.lines
    .filter(({ line }) => line.accepted)
    .map(({ line, suggestedProductIds }) => ({
      productIds: line.product_id === null ? suggestedProductIds : [line.product_id],
      qty: convertToStockUnits(line).qty,
    }));
  const matches = matchSupplierOrders(
    rows,
    receipt,
    candidateLines,
    orderQuestions.map(({ order }) => order),
  );
  const chosenId = values.supplierOrderAnswer ?? NO_ORDER;
  const chosenOrders = findSupplierOrders(rows, chosenId);
  // A yes must outlast edits of the lines, or the document would add stock unasked.
  if (chosenOrders.length > 0 && !matches.some(({ id }) => id === chosenId))
    matches.push({ id: chosenId, orders: chosenOrders, isPrinted: false, sharedLineCount: 0 });
  if (matches.length === 0) return undefined;
  const answer =
    [NO_ORDER, ...matches.map(({ id }) => id)].find((id) => id === values.supplierOrderAnswer) ?? null;
  const replacedQuestions = orderQuestions.filter(({ order }) =>
    matches.some(({ id }) => id === getSupplierOrderId(order)),
  );
  const chosenQuestion = replacedQuestions.find(({ order }) => getSupplierOrderId(order) === answer);
  const canHaveGoods =
    values.documentKind === 'invoice' &&
    chosenQuestion !== undefined &&
    isAwaitingDelivery(chosenQuestion.order) &&
    countSupplierOrders(rows, receipt, getSupplierOrderId(chosenQuestion.order)) === 1;
  const hasGoods = canHaveGoods && values.hasGoods;
  // An invoice that brings one order's goods may bring another's too, so that order keeps its own question.
  const answeredQuestions = hasGoods ? [chosenQuestion] : replacedQuestions;
  const impliedAnswers = answeredQuestions.map((question): OrderAnswer => ({
    order_id: question.order.id,
    // The last portion is `outstanding` whenever the goods can be that.
    answer: (question === chosenQuestion ? question.portions.at(-1) : undefined) ?? 'separate',
    seen_received_qty: question.receivedQuantity,
  }));
  return { matches, answer, canHaveGoods, hasGoods, impliedAnswers };
}
