import { expect } from '@playwright/test';
import { buildIssue } from '../support/commands';
import {
  addPartBySearch,
  enterQuantity,
  getButton,
  getField,
  getText,
  openDestination,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

async function startTransfer(page, quantity) {
  await getButton(page, 'Transfer').click();
  await addPartBySearch(page, 'PEX elbow');
  await enterQuantity(page, String(quantity));
}

test('acceptance 9: a technician with only a van transfers 4 to the warehouse, once on a double tap', async ({
  page,
  organization,
}) => {
  const vanBin = await organization.createBin({ quantity: 10 });
  const warehouseBin = await organization.createBin({
    location_id: organization.warehouseId,
    product_id: vanBin.product_id,
    quantity: 20,
  });
  await signIn(page, organization.technician);
  await startTransfer(page, 4);

  await getButton(page, 'Transfer 4 to Warehouse').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByRole('status')).toContainText('Transferred 4 to Warehouse');
  await expect(getButton(page, /^\d+ pending$/)).toBeHidden();

  expect(await organization.getQuantity(vanBin)).toBe(6);
  expect(await organization.getQuantity(warehouseBin)).toBe(24);
  const [{ transfer_group }] = await organization.findRows('movements', { type: 'transfer_out' });
  expect(await organization.findRows('movements', { transfer_group })).toHaveLength(2);
});

test('an offline transfer to a new shelf shows its detail and syncs later', async ({
  page,
  context,
  organization,
}) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await startTransfer(page, 2);

  await getButton(page, 'Usual shelf').click();
  await getField(page, 'Find or name a shelf').fill('Returns');
  await getButton(page, 'New shelf RETURNS').click();
  await getButton(page, 'Transfer 2 to Warehouse').click();
  await getButton(page, /Transferred to Warehouse/).click();
  await expect(getText(page, 'Not yet')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => organization.findRows('bins', { code: 'RETURNS' }))
    .toMatchObject([{ quantity: 2 }]);
});

test('a rejected transfer can be changed and resent', async ({ page, context, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await startTransfer(page, 4);
  await getButton(page, 'Transfer 4 to Warehouse').click();
  await organization.manager.applyCommand(buildIssue(bin, 2));
  await context.setOffline(false);

  await openDestination(page, 'Settings');
  await getButton(page, 'Change and resend').click();
  await getButton(page, 'One less').click();
  await getButton(page, 'Transfer 3 to Warehouse').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(0);
});

test('a technician who asks to transfer into their only van learns who can', async ({
  page,
  organization,
}) => {
  await organization.createBin({ quantity: 0 });
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');

  await getButton(page, 'Transfer in').click();

  await expect(getText(page, 'Max Manager')).toBeVisible();
});
