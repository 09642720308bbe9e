import { encodeShelfLabel } from '@fti/domain/codes/shelf-label';
import { expect } from '@playwright/test';
import { createSupplier } from '../support/purchasing';
import { addPartBySearch, getButton, getField, getText, signIn, signInAndOpen } from './support/actions';
import { countBin, startCount } from './support/count-actions';
import { test } from './support/fixtures';
import { triggerScanner } from './support/keyboard-scanner';

const BARCODE = '482070001000';
const PRINTED_BARCODE = '4 82070 00100 0';

async function searchInIssue(page, organization, query) {
  await signInAndOpen(page, organization.technician, '/issue');
  await getButton(page.getByRole('main'), 'Search').click();
  await getField(page, 'Name, SKU or barcode').fill(query);
}

test.describe('a typed barcode', () => {
  test('becomes the barcode of a new product', async ({ page, organization }) => {
    await signInAndOpen(page, organization.technician, '/search');
    await getField(page, 'Name, SKU or barcode').fill(PRINTED_BARCODE);
    await expect(getText(page, 'No part has this barcode')).toBeVisible();

    await getButton(page, 'Create off-catalog product').click();

    await expect(getField(page, 'Name')).toHaveValue('');
    await expect(getField(page, 'Barcode (optional)')).toHaveValue(BARCODE);
  });

  test('is linked to a part, which joins the issue', async ({ page, organization }) => {
    const { product_id } = await organization.createBin();
    await searchInIssue(page, organization, PRINTED_BARCODE);

    await getButton(page, 'Link to an existing part').click();

    await getButton(page.getByRole('dialog').last(), /PEX elbow/).click();

    await getButton(page, 'Link barcode').click();

    await expect(getButton(page.getByRole('main'), 'Quantity 1')).toBeVisible();
    await expect.poll(() => organization.getRow('products', product_id)).toMatchObject({ barcode: BARCODE });
  });

  test('of a box adds the whole box', async ({ page, organization }) => {
    const { product_id } = await organization.createBin({ quantity: 50 });
    await organization.manager.applyCommand({
      kind: 'link_barcode',
      product_id,
      barcode: 'BOX-777',
      pack_quantity: 10,
    });
    await searchInIssue(page, organization, 'box-777');

    await getButton(page, /pack of 10/).click();

    await expect(getButton(page, 'Quantity 10')).toBeVisible();
  });
});

test.describe('a shelf label', () => {
  test('of the warehouse sets where a transfer goes', async ({ page, organization }) => {
    const { warehouseId } = organization;
    await organization.createBin();
    await signInAndOpen(page, organization.technician, '/transfer');
    await addPartBySearch(page, 'PEX elbow');

    await triggerScanner(page, encodeShelfLabel(warehouseId, 'W7'));
    await expect(getButton(page, 'Shelf W7')).toBeVisible();

    await getButton(page, 'Transfer 1 to Warehouse').click();

    await expect
      .poll(() => organization.findRows('bins', { location_id: warehouseId }))
      .toMatchObject([{ code: 'W7', quantity: 1 }]);
  });

  test("of a colleague's van leaves the form open, and does not name the van", async ({
    page,
    organization,
  }) => {
    await signInAndOpen(page, organization.technician, '/transfer');
    await expect(getButton(page, 'Scan')).toBeVisible();

    await triggerScanner(page, encodeShelfLabel(organization.otherVanId, 'B2'));

    await expect(getText(page, 'Shelf B2 is not in one of your locations')).toBeVisible();

    await expect(page).toHaveURL('/transfer');
  });

  test('takes a count to that shelf without showing its quantities', async ({ page, organization }) => {
    await organization.createBin({ code: 'A1' });
    await organization.createBin({ code: 'B2', name: 'Wax ring', quantity: 7319 });
    await signIn(page, organization.technician);
    await startCount(page);
    await expect(getButton(page, 'Scan')).toBeVisible();

    await triggerScanner(page, encodeShelfLabel(organization.vanId, 'B2'));
    await countBin(page, '4');

    await expect(getButton(page, /Wax ring/)).toHaveAccessibleName(/\b4\b/);
    await expect(page.locator('body')).not.toContainText('7319');
  });
});

test.describe('a duplicate', () => {
  test('property is not saved by Enter, and the existing one can be used', async ({ page, organization }) => {
    await organization.createBin();
    await signInAndOpen(page, organization.technician, '/issue');
    await addPartBySearch(page, 'PEX elbow');
    await getButton(page, 'Find or add a property').click();
    await getButton(page, 'New property').click();
    await getField(page, 'Label').fill('#4b');
    await getField(page, 'Address').fill('210 alder ct');

    await getField(page, 'Address').press('Enter');

    await getButton(page, 'Use that one').click();

    await expect(getButton(page, 'Issue 1 to Unit 4B')).toBeVisible();
  });

  test('SKU in another case opens the part that has it', async ({ page, organization }) => {
    const productId = await organization.createProduct({ sku: 'PEX-EL-10' });
    await signInAndOpen(page, organization.manager, '/products/new');

    await getField(page, 'SKU').fill('pex-el-10');

    await getButton(page, 'Open that one').click();

    await expect(page).toHaveURL(`/products/${productId}`);
  });

  test('supplier can be saved anyway', async ({ page, organization }) => {
    await createSupplier(organization, [], { name: 'Northside Pipe' });
    await signInAndOpen(page, organization.manager, '/suppliers');
    await getButton(page, 'New supplier').click();
    await getField(page, 'Name').fill('northside pipe inc');
    await getField(page, 'Email for orders').fill('branch@supplier.example');

    await getButton(page, 'Save anyway').click();

    await expect.poll(() => organization.findRows('suppliers')).toHaveLength(2);
  });

  test('barcode names its owner, and the technician who links it can unlink it', async ({
    page,
    organization,
  }) => {
    await organization.createProduct({ name: 'Wax ring', sku: 'WAX', barcode: BARCODE });
    await signInAndOpen(page, organization.technician, `/products/${await organization.createProduct()}`);
    await getButton(page, 'Add a barcode').click();
    await getField(page, 'Barcode').fill(PRINTED_BARCODE);
    await expect(getText(page, 'Wax ring · WAX')).toBeVisible();

    await getButton(page, 'Link anyway').click();

    await getButton(page, `Unlink ${BARCODE}`).click();
    await getButton(page, 'Unlink barcode').click();

    await expect(getButton(page, 'Add a barcode')).toBeVisible();
    await expect(getText(page, BARCODE)).toBeHidden();
  });

  test('property is merged with both addresses shown', async ({ page, organization }) => {
    const duplicateId = await organization.createProperty('Unit 4B', '9 Birch Road');

    await signInAndOpen(
      page,
      organization.manager,
      `/properties/${duplicateId}/edit?merge_into=${organization.propertyId}`,
    );

    await expect(page.getByRole('dialog')).toContainText(
      'Unit 4B (9 Birch Road) will show under Unit 4B (210 Alder Court)',
    );
  });
});

test("a van's bins are filtered by size and shorthand", async ({ page, organization }) => {
  await organization.createBin({ name: '1/2 in. PEX elbow' });
  await organization.createBin({ name: '1-1/2 in. PEX elbow' });
  await signInAndOpen(page, organization.technician, `/locations/${organization.vanId}`);

  await getField(page, 'Filter by part or shelf').fill('1/2" pex ell');

  await expect(getText(page, '1-1/2 in. PEX elbow')).toBeHidden();
  await expect(getText(page, '1/2 in. PEX elbow')).toBeVisible();
});

test('a new query scrolls the same list back to its best match', async ({ page, organization }) => {
  for (let number = 10; number < 35; number++) await organization.createProduct({ name: `Gasket ${number}` });
  await signInAndOpen(page, organization.technician, '/search');
  await getField(page, 'Name, SKU or barcode').fill('gask');
  const firstRow = getButton(page, /^Gasket/).first();
  await expect(getButton(page, 'Create off-catalog product')).toBeAttached();
  const list = await firstRow.evaluateHandle((row) => {
    let element = row;
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element;
  });
  await expect
    .poll(() => list.evaluate((element) => ((element.scrollTop = 400), element.scrollTop)))
    .toBe(400);

  await getField(page, 'Name, SKU or barcode').fill('gaske');

  await expect
    .poll(() => list.evaluate(({ isConnected, scrollTop }) => ({ isConnected, scrollTop })))
    .toEqual({ isConnected: true, scrollTop: 0 });
});
