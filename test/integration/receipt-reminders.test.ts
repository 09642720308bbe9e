import { mailDueReminders } from '@fti/server/features/reminders/mail-reminders';
import { MailError } from '@fti/server/infrastructure/mail/mailer';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';

const READING = { vendor_text: 'Supply Depot', lines: [{ description: 'Wax ring', qty: 1, unit_cost: 4 }] };

const test = baseTest.extend({
  receipt: [
    async ({ organization }, provide) => provide(await createReadReceipt(organization, READING)),
    { auto: true },
  ],
});

/** Advances the clock by `hours`, runs the job, and returns every mail that the technician has had. */
async function runRemindersAfter(hours, server, { technician }) {
  server.clock.advanceTime({ hours });
  await mailDueReminders(server.services);
  return server.mailer.sentMails.filter((mail) => mail.to === technician.email);
}

test('one reminder is mailed when a day is left', async ({ server, organization }) => {
  const mailCounts = [];

  for (const hours of [23, 1, 1])
    mailCounts.push((await runRemindersAfter(hours, server, organization)).length);

  expect(mailCounts).toEqual([0, 1, 1]);
});

test('the reminder names the vendor and links to the receipt', async ({ server, organization, receipt }) => {
  const [mail] = await runRemindersAfter(24, server, organization);

  expect(mail.text).toMatch(new RegExp(`from Supply Depot.*/receipts/${receipt.id}`, 's'));
});

test('a reminder that failed is mailed by the next run', async ({ server, organization }) => {
  server.clock.advanceTime({ hours: 24 });
  await mailDueReminders({
    ...server.services,
    mailer: { sendMail: () => Promise.reject(new Error('Connection refused')) },
  });

  expect(await runRemindersAfter(1, server, organization)).toHaveLength(1);
});

test('a reminder that may have been delivered is not mailed again', async ({ server, organization }) => {
  server.clock.advanceTime({ hours: 24 });
  await mailDueReminders({
    ...server.services,
    mailer: { sendMail: () => Promise.reject(new MailError('unconfirmed', 'connection', 'Timeout')) },
  });

  expect(await runRemindersAfter(1, server, organization)).toEqual([]);
});

test('an accepted receipt gets no reminder', async ({ server, organization, receipt }) => {
  await organization.technician.applyCommand(buildAcceptReceipt(receipt));

  expect(await runRemindersAfter(24, server, organization)).toEqual([]);
});

test('a member who turned the mail off gets none', async ({ server, organization }) => {
  await organization.technician.request('POST', '/api/reminder-preference', { is_mail_enabled: false });

  expect(await runRemindersAfter(24, server, organization)).toEqual([]);
});

test('a technician whose van was reassigned gets none', async ({ server, organization }) => {
  await organization.admin.applyCommand({
    kind: 'update_location',
    location_id: organization.vanId,
    assigned_member_ids: [],
  });

  expect(await runRemindersAfter(24, server, organization)).toEqual([]);
});
