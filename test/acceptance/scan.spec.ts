import { expect } from '@playwright/test';
import { getButton, getField, getText, openDestination, signIn } from './support/actions';
import { test } from './support/fixtures';

const BARCODE = '482070001000';

test('an unknown barcode offers to create an off-catalog product', async ({ page, camera, organization }) => {
  await camera.showBarcode('WAX-77', 'code128');
  await signIn(page, organization.technician);
  await openDestination(page, 'Search');

  await getButton(page, 'Scan').click();
  await getButton(page.getByRole('dialog'), 'Create off-catalog product').click();
  await getField(page, 'Name').fill('Jumbo wax ring');
  await getField(page, 'Unit cost (USD)').fill('1,35');
  await getButton(page, 'Save product').click();

  await expect(getText(page, 'Off-catalog')).toBeVisible();
  await expect
    .poll(() => organization.findRows('products'))
    .toMatchObject([{ name: 'Jumbo wax ring', barcode: 'WAX-77', unit_cost: 1.35, off_catalog: true }]);
});

test('a search result shows the quantity in each bin across locations', async ({ page, organization }) => {
  const { product_id } = await organization.createBin({ quantity: 5, sku: 'PEX-EL-10' });
  await organization.createBin({
    location_id: organization.warehouseId,
    product_id,
    code: 'W7',
    quantity: 40,
  });
  await signIn(page, organization.manager);
  await openDestination(page, 'Search');

  await getField(page, 'Name, SKU or barcode').fill('pex-el');

  await expect(getButton(page, /Van 1 A: 5 Warehouse W7: 40/)).toBeVisible();
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('acceptance 10: the settings prompt appears, and typing a barcode works', async ({
    page,
    organization,
  }) => {
    await organization.createBin({ barcode: BARCODE });
    await signIn(page, organization.technician);
    await openDestination(page, 'Search');

    await getButton(page, 'Scan').click();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await getField(page, 'Barcode').fill(BARCODE);
    await getButton(page, 'Find').click();

    await expect(page.getByRole('heading', { name: '1/2 in. PEX elbow' })).toBeVisible();
  });
});
