import { mailManagers } from '@fti/server/features/reminders/mail-managers';
import { DateTime } from 'luxon';
import { expect } from 'vitest';
import { issueToJob } from '../support/billing';
import { test as documentTest } from '../support/document-fixtures';
import { createAttachedInvoice } from '../support/documents';
import { test } from '../support/fixtures';
import { buildDelivery } from '../support/orders';
import { buildReturn } from '../support/returns';

/** Moves the clock to the next time that it is `hour` in the test organizations' zone. */
function advanceToHour({ clock }, hour) {
  const now = DateTime.fromJSDate(clock.now(), { zone: 'America/Chicago' });
  const time = now.set({ hour, minute: 35 });
  clock.advanceTime((time > now ? time : time.plus({ days: 1 })).diff(now));
}

/** Runs the job at `hour`, and returns every mail that `member` has had. */
async function runAtHour(server, hour, member) {
  advanceToHour(server, hour);
  await mailManagers(server.services);
  return server.mailer.sentMails.filter((mail) => mail.to === member.email);
}

documentTest(
  'the subject sums what is unbilled, overcharged and owed',
  async ({ server, organization, technician, line }) => {
    const heater = await organization.createBin({ name: 'Heater', unit_cost: 780 });
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id: heater.product_id,
      sell_price: 1250,
    });
    await issueToJob(organization, heater, 2);
    await technician.applyCommand(buildReturn(heater, 1));
    await technician.applyCommand(buildDelivery(line, 60));
    await createAttachedInvoice(organization, 60, 2.25);

    const [mail] = await runAtHour(server, 6, organization.manager);

    expect(mail.subject).toBe('$2,500 installed and not billed. $15 overcharged. $780 of credits owed');
  },
);

test('an item of the attention list links to where it is fixed', async ({ server, organization }) => {
  await organization.createBin();

  const [mail] = await runAtHour(server, 6, organization.manager);

  expect(mail.text).toContain(
    `- Van 1 needs a count · No full count on record · $10\n  http://127.0.0.1/count?location=${organization.vanId}`,
  );
});

test("the rest of a long list links to Home's attention list", async ({ server, organization }) => {
  const product_id = await organization.createProduct();
  for (const number of [3, 4, 5, 6, 7, 8, 9, 10]) {
    const location_id = await organization.createLocation(`Van ${number}`);
    await organization.createBin({ location_id, product_id });
  }

  const [mail] = await runAtHour(server, 6, organization.manager);

  expect(mail.text).toContain('http://127.0.0.1/?view=attention');
});

test('a name stays text in the HTML', async ({ server, organization }) => {
  await organization.createBin({ location_id: await organization.createLocation('<b>Van & "3"') });

  const [mail] = await runAtHour(server, 6, organization.manager);

  expect(mail.html).toContain('&#60;b&#62;Van &#38; &#34;3&#34; needs a count');
});

test('it is sent once each morning', async ({ server, organization }) => {
  await organization.createBin();
  const mailCounts = [];

  for (const hour of [5, 6, 7, 13, 6])
    mailCounts.push((await runAtHour(server, hour, organization.manager)).length);

  expect(mailCounts).toEqual([0, 1, 1, 1, 2]);
});

test('a technician gets none', async ({ server, organization }) => {
  await organization.createBin();

  expect(await runAtHour(server, 6, organization.technician)).toEqual([]);
});

test('a manager can turn it off for themselves', async ({ server, organization }) => {
  const { manager, admin } = organization;
  await organization.createBin();
  await manager.request('POST', '/api/reminder-preference', { is_morning_mail_enabled: false });
  await manager.request('POST', '/api/reminder-preference', { is_mail_enabled: true });

  expect(await runAtHour(server, 6, manager)).toEqual([]);
  expect(server.mailer.sentMails.filter((mail) => mail.to === admin.email)).toHaveLength(1);
});

test('none is sent when there is nothing to say', async ({ server, organization }) => {
  for (const member of [organization.technician, organization.otherTechnician]) await member.pullPage();

  expect(await runAtHour(server, 6, organization.manager)).toEqual([]);
});

test('one that failed is sent an hour later', async ({ server, organization }) => {
  await organization.createBin();
  advanceToHour(server, 6);
  await mailManagers({
    ...server.services,
    mailer: { sendMail: () => Promise.reject(new Error('Connection refused')) },
  });

  expect(await runAtHour(server, 7, organization.manager)).toHaveLength(1);
});
