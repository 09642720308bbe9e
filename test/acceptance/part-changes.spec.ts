import { expect } from '@playwright/test';
import { buildIssue } from '../support/commands';
import { getButton, getField, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

test('a manager changes roll to ft, and the bin keeps its history in rolls', async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ name: 'PEX pipe', unit: 'roll', unit_cost: 40, quantity: 3 });
  await organization.technician.applyCommand(buildIssue(bin, 1));
  await signInAndOpen(page, organization.manager, `/products/${bin.product_id}`);

  await getButton(page, 'Edit part').click();
  await getField(page, 'Unit').fill('ft');
  await getButton(page, 'Save part').click();
  await getField(page, 'Quantity in ft').fill('100');
  await expect(page.getByRole('dialog')).toContainText(/2 roll → 200 ft.*\$40.00 → \$0.40.*\$80.00/);
  await getButton(page, 'Convert to ft').click();
  await getButton(page, /Van 1.* 200 ft$/).click();

  await expect(getButton(page, /Issued.*−1 roll/)).toBeVisible();
});

test('a new cost shows its effect first, and then who saved it', async ({ page, organization }) => {
  const bin = await organization.createBin({ unit_cost: 780, quantity: 4 });
  await signInAndOpen(page, organization.manager, `/products/${bin.product_id}`);

  await getButton(page, 'Edit part').click();
  await getField(page, 'Unit cost (USD)').fill('7.80');
  await getButton(page, 'Save part').click();
  await expect(getText(page, 'Stock value falls by $3,088.80')).toBeVisible();
  await getButton(page, 'Change cost').click();
  await getButton(page, /^Changes/).click();

  await expect(page.getByRole('dialog')).toContainText(/Cost \$780.00 → \$7.80.*−\$3,088.80\sMax Manager/);
});

test('a merge of bags into each asks how they compare', async ({ page, organization }) => {
  const bin = await organization.createBin({ name: 'Wire nut', unit_cost: 0.1, quantity: 30 });
  const bagBin = await organization.createBin({ name: 'Wire nuts', unit: 'bag', unit_cost: 12, quantity: 2 });
  await signInAndOpen(
    page,
    organization.manager,
    `/products/${bagBin.product_id}/edit?merge_into=${bin.product_id}`,
  );

  await getField(page, 'Quantity in each').fill('100');
  await expect(page.getByRole('dialog')).toContainText(/2 bag \+ 30 each → 230 each.*falls by \$4.00/);
  await getButton(page, 'Merge parts').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(230);
});

test('the open form of a part that is merged meanwhile cannot be saved', async ({ page, organization }) => {
  const product_id = await organization.createProduct({ name: 'Wax ring', sku: 'WAX-1' });
  const duplicate_product_id = await organization.createProduct();
  await signInAndOpen(page, organization.manager, `/products/${duplicate_product_id}/edit`);
  await getField(page, 'Name').fill('Toilet ring');

  await page.context().setOffline(true);
  await organization.admin.applyCommand({ kind: 'merge_products', duplicate_product_id, product_id });
  await page.context().setOffline(false);

  await expect(getText(page, 'This part has been merged into Wax ring (WAX-1)')).toBeVisible();
  await expect(getButton(page, 'Save part')).toBeHidden();
});
