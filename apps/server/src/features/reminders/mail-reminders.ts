import { toSingleLine } from '@fti/domain/accounts/members';
import { addDuration } from '@fti/domain/primitives/time';
import { isReminderDue } from '@fti/domain/receipts/reminder';
import type { Receipt } from '@fti/domain/rows/receipts';
import { getReceiptDeadline, RECEIPT_DEADLINE_HOURS } from '@fti/domain/score/window';
import { DateTime } from 'luxon';
import type { Job } from '../../infrastructure/jobs/job';
import type { Mail } from '../../infrastructure/mail/mailer';
import { deliverMailOnce } from '../../infrastructure/services/deliver-mail-once';
import type { Services } from '../../infrastructure/services/services';

interface WaitingReceipt extends Pick<Receipt, 'id' | 'vendor_text' | 'uploaded_at' | 'accepted_at'> {
  org_id: string;
  email: string;
  location_name: string;
  time_zone: string;
}

// A technician who is no longer assigned to the location can neither see nor accept its receipt.
const WAITING_RECEIPTS_QUERY = `
  select receipts.org_id, receipts.id, vendor_text, uploaded_at, accepted_at, email, locations.name as location_name, time_zone
  from receipts
    join organizations on organizations.id = receipts.org_id
    join locations on (locations.org_id, locations.id) = (receipts.org_id, location_id)
    join members on (members.org_id, members.id) = (receipts.org_id, receipts.member_id)
    join users on users.id = user_id
    left join reminder_preferences preference on (preference.org_id, preference.member_id) = (members.org_id, members.id)
  where accepted_at is null and uploaded_at >= $1 and coalesce(is_mail_enabled, true)
    and active and (role = 'manager' or members.id = any (assigned_member_ids))
    and not exists (select from mailed_reminders where org_id = receipts.org_id and receipt_id = receipts.id)`;

function buildReminderMail(receipt: WaitingReceipt, publicUrl: string): Mail {
  const deadline = DateTime.fromISO(getReceiptDeadline(receipt.uploaded_at), {
    zone: receipt.time_zone,
    locale: 'en',
  }).toFormat("cccc 'at' h:mm a");
  const vendor = receipt.vendor_text ? ` from ${toSingleLine(receipt.vendor_text)}` : '';
  return {
    to: receipt.email,
    subject: `Accept your receipt by ${deadline}`,
    text: [
      `Your receipt${vendor} has not been accepted yet. After ${deadline}, it lowers the compliance score of ${toSingleLine(receipt.location_name)}.`,
      `Open Receipts in the app, or go to ${new URL(`/receipts/${receipt.id}`, publicUrl).href}`,
      'You can turn these reminders off in Settings.',
    ].join('\n\n'),
  };
}

function mailReminder(services: Services, receipt: WaitingReceipt): Promise<void> {
  const mail = buildReminderMail(receipt, services.config.publicUrl);
  return deliverMailOnce(services, receipt.org_id, mail, (connection) =>
    connection.query('insert into mailed_reminders values ($1, $2) on conflict do nothing returning 1', [
      receipt.org_id,
      receipt.id,
    ]),
  );
}

/** Mails each due reminder once. Returns the failures, which the next run tries again. */
export async function mailDueReminders(services: Services): Promise<unknown[]> {
  const now = services.clock.now().toISOString();
  const receipts = await services.database.runAsOwner((connection) =>
    connection.query<WaitingReceipt>(WAITING_RECEIPTS_QUERY, [
      addDuration(now, { hours: -RECEIPT_DEADLINE_HOURS }),
    ]),
  );
  const errors: unknown[] = [];
  for (const receipt of receipts) {
    if (isReminderDue(receipt, now))
      await mailReminder(services, receipt).catch((error: unknown) => errors.push(error));
  }
  return errors;
}

export const mailRemindersJob: Job = {
  name: 'mail_receipt_reminders',
  schedule: '15 * * * *',
  isLongRunning: true,
  async run(services, _payload, { logger }) {
    for (const error of await mailDueReminders(services))
      logger.warn(`A receipt reminder was not sent: ${String(error)}`);
  },
};
