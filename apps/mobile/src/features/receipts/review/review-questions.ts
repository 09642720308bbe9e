import type { AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { findDuplicateQuestion, type DuplicateAnswer } from '@fti/domain/commands/receipts/duplicate-check';
import {
  isOutdatedAnswer,
  listOrderQuestions,
  listPurchases,
  type OrderAnswer,
} from '@fti/domain/commands/receipts/order-check';
import { validateReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import type { Timestamp } from '@fti/domain/primitives/time';
import { normalizeWording } from '@fti/domain/receipts/line-identity';
import type { OrderQuestion } from '@fti/domain/receipts/match-orders';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import type { DuplicateMatch, Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import { validateReview, type ReviewValues } from './review-values';
import { findSupplierOrderQuestion, NO_ORDER, type SupplierOrderQuestion } from './supplier-order-question';

const OPEN_ORDER_QUESTION_MESSAGE = 'Say if it is for the order';

/** What the review asks, each with its answer unless that is missing or outdated. */
export interface ReviewQuestions {
  duplicate: (DuplicateMatch & { answer: DuplicateAnswer | null }) | undefined;
  /** Only a supplier's document is asked this. It replaces the questions of `orders` about the same orders. */
  supplierOrder: SupplierOrderQuestion | undefined;
  orders: (OrderQuestion & { answer: OrderAnswer | undefined })[];
}

/** An invoice that repeats an attached one under another number must reach its order, where it is flagged. */
function isSecondInvoice(
  rows: RowReader,
  receipt: Receipt,
  values: ReviewValues,
  match: DuplicateMatch,
): boolean {
  const original = rows.getRow('receipts', match.receipt_id);
  if (match.is_same_photo || values.documentKind !== 'invoice' || values.supplierOrderAnswer === NO_ORDER)
    return false;
  if (!original?.invoice_status || !original.invoice_number || !receipt.invoice_number) return false;
  return normalizeWording(original.invoice_number) !== normalizeWording(receipt.invoice_number);
}

export function listReviewQuestions(
  rows: RowReader,
  receipt: Receipt,
  values: ReviewValues,
  now: Timestamp,
): ReviewQuestions {
  const reviewedReceipt = { ...receipt, vendor_text: values.vendorText };
  const lines = values.lines
    .map(({ line }) => line)
    .filter((line) => validateReviewedLine(line) === undefined);
  const duplicateQuestion = findDuplicateQuestion(rows, reviewedReceipt, lines);
  const isAsked = duplicateQuestion && !isSecondInvoice(rows, receipt, values, duplicateQuestion);
  const duplicate = isAsked ? { ...duplicateQuestion, answer: values.duplicateAnswer } : undefined;
  if (duplicate?.answer === 'same') return { duplicate, supplierOrder: undefined, orders: [] };
  const purchases = listPurchases(rows, values.vendorText, lines);
  const listQuestions = (order_answers: OrderAnswer[]): OrderQuestion[] =>
    listOrderQuestions(rows, reviewedReceipt, { lines, order_answers }, now);
  const supplierOrder =
    values.documentKind === 'receipt'
      ? undefined
      : findSupplierOrderQuestion(rows, reviewedReceipt, values, listQuestions([]));
  const impliedAnswers = supplierOrder?.impliedAnswers ?? [];
  if (supplierOrder && supplierOrder.answer !== NO_ORDER && !supplierOrder.hasGoods)
    return { duplicate, supplierOrder, orders: [] };
  const isImplied = (orderId: string): boolean => impliedAnswers.some(({ order_id }) => order_id === orderId);
  const ownAnswers = values.orderAnswers.filter(
    (answer) => !isImplied(answer.order_id) && !isOutdatedAnswer(rows, purchases, answer),
  );
  const orders = listQuestions([...impliedAnswers, ...ownAnswers])
    .filter(({ order }) => !isImplied(order.id))
    .map((question) => ({
      ...question,
      answer: ownAnswers.find(({ order_id }) => order_id === question.order.id),
    }));
  return { duplicate, supplierOrder, orders };
}

/** Returns why the review cannot be submitted yet, or undefined. */
export function validateAnsweredReview(
  rows: RowReader,
  values: ReviewValues,
  { duplicate, supplierOrder, orders }: ReviewQuestions,
  addsStock: boolean,
): string | undefined {
  if (duplicate?.answer === null) return `Say if it is the same ${getDocumentName(values.documentKind)}`;
  if (duplicate?.answer === 'same') return undefined;
  if (supplierOrder?.answer === null) return OPEN_ORDER_QUESTION_MESSAGE;
  const hasOpenQuestion = orders.some(({ answer }) => answer === undefined);
  return (
    validateReview(rows, values, addsStock) ?? (hasOpenQuestion ? OPEN_ORDER_QUESTION_MESSAGE : undefined)
  );
}

export function toAnswerFields({
  duplicate,
  supplierOrder,
  orders,
}: ReviewQuestions): Pick<AcceptReceiptPayload, 'duplicate_answer' | 'order_answers'> {
  return {
    duplicate_answer: duplicate?.answer ?? undefined,
    order_answers: [
      ...(supplierOrder?.impliedAnswers ?? []),
      ...orders.flatMap(({ answer }) => answer ?? []),
    ],
  };
}
