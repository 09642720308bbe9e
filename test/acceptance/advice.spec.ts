import { expect } from '@playwright/test';
import { buildCount, buildIssue } from '../support/commands';
import { createSentOrder } from '../support/orders';
import { createReadReceipt } from '../support/receipts';
import { getButton, getText, openDestination, signIn, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

const getDaysAgo = (days) => new Date(Date.now() - days * 86_400_000);

test("today's count finds a surplus, and its likely cause leads to the delivery that explains it", async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 2 });
  await createSentOrder(organization, [bin], 6);
  await signIn(page, organization.technician);
  await getButton(page, '1 bin to count today').click();
  await getButton(page, "Start today's 1 bin").click();
  await getButton(page, '8').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Submit 1 bin').click();

  await getButton(page, 'Confirm, then receive it').click();
  await getButton(page, 'All arrived').click();
  await getButton(page, 'Receive 6').click();
  await getButton(page, 'Yes, it was').click();

  await expect
    .poll(() => organization.findRows('count_lines'))
    .toMatchObject([{ first_variance: 6, variance: 0 }]);
  expect(await organization.getQuantity(bin)).toBe(8);
});

test('a manager explains opposite gaps on two vans with one transfer', async ({ deskPage, organization }) => {
  const bin = await organization.createBin({ quantity: 10 });
  const otherBin = await organization.createBin({
    location_id: organization.otherVanId,
    product_id: bin.product_id,
    quantity: 4,
  });
  await organization.otherTechnician.applyCommand(buildCount(otherBin, 7, new Date()));
  const countId = await organization.technician.applyCommand(buildCount(bin, 7, new Date()));
  await signInAndOpen(deskPage, organization.manager, `/counts/${countId}`);

  await getButton(deskPage, '1 variance has a likely cause').click();
  await expect(getText(deskPage, /^Van 2 was counted 3 over/)).toBeVisible();
  await getButton(deskPage, 'Record the transfer').click();
  await getButton(
    deskPage.getByRole('dialog', { name: 'Record the transfer?' }),
    'Record the transfer',
  ).click();

  await expect
    .poll(() => organization.findRows('count_lines'))
    .toMatchObject([{ variance: 0 }, { variance: 0 }]);
});

test('a manager sees why levels are suggested, and applies them', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 50, min_level: 2 });
  await organization.technician.pushCommands([
    buildIssue(bin, 4, { occurred_at: getDaysAgo(30) }),
    buildIssue(bin, 6),
  ]);
  await signIn(page, organization.manager);
  await openDestination(page, 'Manage');
  await getButton(page, 'Stock advice').click();

  await expect(getText(page, /Used 10 in 5 weeks, and 6 in the busiest/)).toBeVisible();
  await getButton(page, 'Apply to 1 bin').click();

  await expect.poll(() => organization.getRow('bins', bin.id)).toMatchObject({ min_level: 6, max_level: 10 });
});

test('Home reminds a technician of a receipt that will soon cost points', async ({
  page,
  server,
  organization,
}) => {
  const receipt = await createReadReceipt(organization, server.receiptReader.reading);
  await server.query('update receipts set uploaded_at = $1 where id = $2', [getDaysAgo(1.5), receipt.id]);
  await signIn(page, organization.technician);

  await expect(getText(page, '1 receipt will soon cost points')).toBeVisible();
  await getButton(page, 'Review').click();

  await expect(page).toHaveURL(`/receipts/${receipt.id}`);
});

test('the reminder mail can be turned off', async ({ page, organization }) => {
  await signIn(page, organization.technician);
  await openDestination(page, 'Settings');

  await page.getByRole('checkbox', { name: 'Email me', checked: true }).click();

  await expect(page.getByRole('checkbox', { name: 'Email me' })).not.toBeChecked();
  expect((await organization.technician.request('GET', '/api/reminder-preference')).json()).toEqual({
    is_mail_enabled: false,
    is_morning_mail_enabled: true,
  });
});

test('a manager can turn the morning mail off', async ({ page, organization }) => {
  await signIn(page, organization.manager);
  await openDestination(page, 'Settings');

  await page.getByRole('checkbox', { name: 'each morning', checked: true }).click();

  await expect(page.getByRole('checkbox', { name: 'each morning' })).not.toBeChecked();
  expect((await organization.manager.request('GET', '/api/reminder-preference')).json()).toEqual({
    is_mail_enabled: true,
    is_morning_mail_enabled: false,
  });
});
