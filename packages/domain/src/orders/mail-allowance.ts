import { addDuration, type Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';

export const MAX_MAILS_PER_DAY = 200;

/** Returns the message for the user when `mailCount` more purchase order mails exceed the limit, or else undefined. */
export function validateMailAllowance(
  rows: RowReader,
  mailCount: number,
  now: Timestamp,
): string | undefined {
  const recentMails = rows.findRows(
    'purchase_orders',
    {},
    { column: 'mail_attempted_at', from: addDuration(now, { days: -1 }) },
  );
  return recentMails.length + mailCount > MAX_MAILS_PER_DAY
    ? `At most ${MAX_MAILS_PER_DAY} purchase orders can be emailed a day`
    : undefined;
}
