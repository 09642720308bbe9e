import { addDuration, type Timestamp } from '../primitives/time';

/** The pairs of digits that look alike in faded print, each in ascending order. */
const SIMILAR_DIGITS = new Set(['06', '08', '09', '14', '17', '27', '38', '39', '56', '58', '68', '89']);
const MAX_RECEIPT_AGE_DAYS = 365;

/** Whether a receipt that was sent at `uploadedAt` can bear `date`. The day of slack covers any time zone. */
export function isPlausibleDate(date: string, uploadedAt: Timestamp): boolean {
  return (
    date <= addDuration(uploadedAt, { days: 1 }) &&
    date >= addDuration(uploadedAt, { days: -MAX_RECEIPT_AGE_DAYS })
  );
}

/** Whether two YYYY-MM-DD dates differ only in one similar digit, or in the order of day and month. */
export function isMisreadDate(left: string, right: string): boolean {
  const [year, month, day] = left.split('-');
  const [digitPair, otherPair] = Array.from(left, (digit, index) =>
    digit === right[index] ? [] : [digit, right[index]].sort().join(''),
  ).flat();
  return (
    right === `${year}-${day}-${month}` || (otherPair === undefined && SIMILAR_DIGITS.has(digitPair ?? ''))
  );
}
