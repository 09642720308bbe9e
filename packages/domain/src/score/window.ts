import { addDuration, type Timestamp } from '../primitives/time';

export const SCORE_WINDOW_DAYS = 30;
export const RECEIPT_DEADLINE_HOURS = 48;

/** Exclusive: a record that the server received exactly at this time no longer counts. */
export function getWindowStart(now: Timestamp): Timestamp {
  return addDuration(now, { days: -SCORE_WINDOW_DAYS });
}

/** Returns when a record that the server received at `receivedAt` leaves the score. */
export function getExpiryTime(receivedAt: Timestamp): Timestamp {
  return addDuration(receivedAt, { days: SCORE_WINDOW_DAYS });
}

/** Inclusive: a receipt that is accepted exactly at this time is not late. */
export function getReceiptDeadline(uploadedAt: Timestamp): Timestamp {
  return addDuration(uploadedAt, { hours: RECEIPT_DEADLINE_HOURS });
}
