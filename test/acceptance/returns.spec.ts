import { expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { buildCount, buildIssue } from '../support/commands';
import { createSupplier } from '../support/purchasing';
import { createReadReceipt } from '../support/receipts';
import { buildReturn } from '../support/returns';
import { waitForScore } from '../support/scores';
import { getButton, getField, getText, openDestination, signIn, signInAndOpen } from './support/actions';
import { test as baseTest } from './support/fixtures';
import { getTableRows } from './support/tables';

/** `bin` holds 2 heaters at $780, which are bought from Ferguson. */
const test = baseTest.extend({
  async bin({ organization }, provide) {
    const bin = await organization.createBin({ name: 'Water heater', unit_cost: 780, quantity: 2 });
    await createSupplier(organization, [{ product_id: bin.product_id }], { name: 'Ferguson' });
    await provide(bin);
  },
});

test('a heater goes back from Adjust, offline, and its credit closes it', async ({
  page,
  deskPage,
  context,
  server,
  organization,
  bin,
}) => {
  await organization.technician.applyCommand(buildCount(bin, 1, new Date().toISOString()));

  await test.step('the technician returns what a count had found missing', async () => {
    await signInAndOpen(page, organization.technician, `/bins/${bin.id}`);
    await context.setOffline(true);
    await getButton(page, 'Adjust').click();
    await getButton(page, /^Return to supplier/).click();
    await getField(page, 'Return number (optional)').fill('RMA-7');
    await getButton(page, 'Return 1 to Ferguson').click();
    await getButton(page, 'Yes, it was').click();
    await expect(page.getByRole('status')).toContainText('Returned 1 to Ferguson');
    await context.setOffline(false);
    await expect.poll(() => organization.findRows('supplier_returns')).toHaveLength(1);
    expect(await organization.getQuantity(bin)).toBe(1);
    expect(await waitForScore(server, organization)).toMatchObject({ score: 100 });
  });

  await test.step('the manager mistypes the credit, and corrects it', async () => {
    await signIn(deskPage, organization.manager);
    await openDestination(deskPage, 'Manage');
    await getButton(deskPage, 'Credits owed').click();
    await getButton(deskPage, /^1 × Water heater.*RMA-7/).click();
    await getButton(deskPage, 'Record credit').click();
    await getField(deskPage, 'Amount credited').fill('78');
    await getButton(deskPage, 'Record $78.00').click();
    await getButton(deskPage, /^\$78\.00/).click();
    await getField(deskPage, 'Amount credited').fill('780');
    await getButton(deskPage, 'Correct to $780.00').click();
    await expect(getText(deskPage, 'No credits are owed')).toBeVisible();
  });

  await test.step('Spend leads from the supplier to the return', async () => {
    await openDestination(deskPage, 'Reports');
    await deskPage.getByRole('radio', { name: 'Spend' }).click();
    await getTableRows(deskPage)
      .filter({ hasText: /^Ferguson.*−\$780\.00/ })
      .click();
    await getTableRows(deskPage).filter({ hasText: 'Return RMA-7' }).click();
    await expect(deskPage.getByRole('heading', { name: 'Return to Ferguson' })).toBeVisible();
  });
});

test('a failed part goes back under warranty, and Undo withdraws it', async ({ page, organization, bin }) => {
  await signInAndOpen(page, organization.technician, `/products/${bin.product_id}`);
  await getButton(page, 'Return').click();
  await page.getByRole('radio', { name: 'Warranty' }).click();
  await getButton(page, 'Return 1 to Ferguson').click();

  await getButton(page, 'Undo').click();

  await expect
    .poll(() => organization.findRows('supplier_returns'))
    .toMatchObject([{ source: 'warranty', lines: [{ qty_reversed: 1 }] }]);
  expect(await organization.getQuantity(bin)).toBe(2);
});

test('a refund receipt is accepted as one, and its tax is no misreading', async ({ page, organization }) => {
  const lines = [{ description: 'WAX RING', qty: -10, unit_cost: 2 }];
  const receipt = await createReadReceipt(organization, { total: -21.65, lines });
  await signInAndOpen(page, organization.technician, `/receipts/${receipt.id}`);
  await expect(getText(page, /Unless that is tax/)).toBeVisible();

  await page.getByRole('radio', { name: 'A refund' }).click();
  await getButton(page, 'Accept with no parts').click();

  await expect.poll(() => organization.getRow('receipts', receipt.id)).toMatchObject({ status: 'accepted' });
});

test('a rejected return is changed and resent', async ({ page, organization, bin }) => {
  await organization.manager.applyCommand(buildIssue(bin, 1));
  const rejection = await organization.technician.pushCommand(buildReturn(bin, 2, { supplier_name: 'Ace' }));
  await signInAndOpen(page, organization.technician, `/return?replaces=${rejection.client_id}`);

  await getButton(page, 'One less').click();
  await getButton(page, 'Return 1 to Ace').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(0);
  expect(await organization.getRow('command_results', rejection.client_id)).toMatchObject({
    resolution: 'replaced',
  });
});

test('an overdue return goes from the attention list into the score', async ({
  deskPage: page,
  organization,
  bin,
}) => {
  const occurred_at = DateTime.now().minus({ days: 31 }).toISO();
  await organization.technician.applyCommand(buildReturn(bin, 1, { occurred_at }));
  await signIn(page, organization.manager);

  await getButton(page, /^1 return not credited/).click();
  await getButton(page, 'Record $780.00 as a loss').click();
  await getButton(page.getByRole('dialog'), 'Record $780.00 as a loss').click();
  await expect(getButton(page, 'Reopen return')).toBeVisible();

  await page.goto(`/locations/${organization.vanId}/score`);
  await expect(page.getByText('Return not credited: −1, worth $780.00')).toBeVisible();
});
