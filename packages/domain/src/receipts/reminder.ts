import { addDuration, type Timestamp } from '../primitives/time';
import type { Receipt } from '../rows/receipts';
import { getReceiptDeadline } from '../score/window';

const REMINDER_LEAD_HOURS = 24;

export const REMINDER_PREFERENCE_PATH = '/api/reminder-preference';

/** A member's choices about mail. */
export interface ReminderPreference {
  /** For a receipt's reminder. */
  is_mail_enabled: boolean;
  /** Only managers get it. A server of version 1.0.0 does not send this field. */
  is_morning_mail_enabled?: boolean;
}

export function isOverdue(receipt: Pick<Receipt, 'uploaded_at' | 'accepted_at'>, now: Timestamp): boolean {
  return receipt.accepted_at === null && now > getReceiptDeadline(receipt.uploaded_at);
}

export function getReminderTime(uploadedAt: Timestamp): Timestamp {
  return addDuration(getReceiptDeadline(uploadedAt), { hours: -REMINDER_LEAD_HOURS });
}

/** Whether the receipt is in the last day in which accepting it costs no points. */
export function isReminderDue(
  receipt: Pick<Receipt, 'uploaded_at' | 'accepted_at'>,
  now: Timestamp,
): boolean {
  if (receipt.accepted_at !== null) return false;
  return now >= getReminderTime(receipt.uploaded_at) && now <= getReceiptDeadline(receipt.uploaded_at);
}
