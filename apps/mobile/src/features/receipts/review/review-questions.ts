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
import type { OrderQuestion } from '@fti/domain/receipts/match-orders';
import type { DuplicateMatch, Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import { validateReview, type ReviewValues } from './review-values';

/** What the review asks, each with its answer unless that is missing or outdated. */
export interface ReviewQuestions {
  duplicate: (DuplicateMatch & { answer: DuplicateAnswer | null }) | undefined;
  orders: (OrderQuestion & { answer: OrderAnswer | undefined })[];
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
  const duplicate = duplicateQuestion && { ...duplicateQuestion, answer: values.duplicateAnswer };
  if (duplicate?.answer === 'same') return { duplicate, orders: [] };
  const purchases = listPurchases(rows, values.vendorText, lines);
  const order_answers = values.orderAnswers.filter((answer) => !isOutdatedAnswer(rows, purchases, answer));
  const orders = listOrderQuestions(rows, reviewedReceipt, { lines, order_answers }, now).map((question) => ({
    ...question,
    answer: order_answers.find(({ order_id }) => order_id === question.order.id),
  }));
  return { duplicate, orders };
}

/** Returns why the review cannot be submitted yet, or undefined. */
export function validateAnsweredReview(
  rows: RowReader,
  values: ReviewValues,
  { duplicate, orders }: ReviewQuestions,
): string | undefined {
  if (duplicate?.answer === null) return 'Say if it is the same receipt';
  if (duplicate?.answer === 'same') return undefined;
  const hasOpenQuestion = orders.some(({ answer }) => answer === undefined);
  return validateReview(rows, values) ?? (hasOpenQuestion ? 'Say if it is for the order' : undefined);
}

export function toAnswerFields({
  duplicate,
  orders,
}: ReviewQuestions): Pick<AcceptReceiptPayload, 'duplicate_answer' | 'order_answers'> {
  return {
    duplicate_answer: duplicate?.answer ?? undefined,
    order_answers: orders.flatMap(({ answer }) => answer ?? []),
  };
}
