import { expect } from '@playwright/test';
import { getButton, getField, getText, openDestination, signIn, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

async function openManageScreen(page, manager, name) {
  await signIn(page, manager);
  await openDestination(page, 'Manage');
  await getButton(page, name).click();
}

test('a manager adds a part, then a bin with levels and opening stock', async ({ page, organization }) => {
  await openManageScreen(page, organization.manager, 'Parts');

  await getButton(page, 'New part').click();
  await getField(page, 'Name').fill('Wax ring');
  await getField(page, 'Unit cost (USD)').fill('4.20');
  await getButton(page, 'Save part').click();
  await getButton(page, 'New bin').click();
  await getField(page, 'Minimum').fill('2');
  await getField(page, 'Opening stock').fill('6');
  await getButton(page, 'Add bin to Van 1').click();

  await expect(getButton(page, /Van 1 min 2.* 6 each$/)).toBeVisible();
  await expect.poll(() => organization.findRows('bins')).toMatchObject([{ quantity: 6, min_level: 2 }]);
});

test('a nickname that a manager adds offline shows on the part and finds it', async ({
  page,
  context,
  organization,
}) => {
  const { product_id } = await organization.createBin({ name: 'Toilet flapper' });
  await signInAndOpen(page, organization.manager, `/products/${product_id}`);
  await getButton(page, 'Edit part').click();
  await expect(getField(page, 'Name')).toHaveValue('Toilet flapper');
  await context.setOffline(true);

  await getField(page, 'Nicknames (optional)').fill('big red,, Big Red , chatterbox');
  await getButton(page, 'Save part').click();
  await expect(getText(page, 'big red, chatterbox')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => organization.findRows('products'))
    .toMatchObject([{ nicknames: ['big red', 'chatterbox'] }]);
  await page.goto('/search');
  await getField(page, 'Name, SKU or barcode').fill('chatterbox');

  await expect(getButton(page, /Toilet flapper/)).toBeVisible();
});

for (const { path, field } of [
  { path: '/bins/new', field: 'Opening stock' },
  { path: '/orders/new', field: /optional/ },
]) {
  test(`a restored draft of ${path} can be discarded`, async ({ page, organization }) => {
    await signInAndOpen(page, organization.manager, path);
    await getField(page, field).fill('6');
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/');
    await page.goto(path);
    await expect(getField(page, field)).toHaveValue('6');

    await getButton(page, 'Discard changes').click();

    await expect(getField(page, field)).toHaveValue('');
  });
}

test('a manager moves a bin to another shelf offline', async ({ page, context, organization }) => {
  await organization.createBin({ quantity: 5 });
  await openManageScreen(page, organization.manager, 'Bins');
  await context.setOffline(true);

  await getButton(page, /PEX elbow/).click();
  await getField(page, 'Shelf').fill('C2');
  await getField(page, 'Minimum').fill('4');
  await getButton(page, 'Save and move to C2').click();
  await expect(getButton(page, /^C2 .*PEX elbow.*min 4 Pending$/)).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => organization.findRows('bins', { archived: false }))
    .toMatchObject([{ code: 'C2', quantity: 5, min_level: 4 }]);
});

test('a bin that is moved to "c2" joins the existing shelf C2', async ({ page, organization }) => {
  const bin = await organization.createBin();
  await organization.createBin({ code: 'C2', name: 'Wax ring' });
  await signInAndOpen(page, organization.manager, `/bins/${bin.id}/edit`);

  await getField(page, 'Shelf').fill('c2');
  await getButton(page, 'Save and move to C2').click();

  await expect.poll(() => organization.findRows('bins', { code: 'C2' })).toHaveLength(2);
});

test('a manager merges a duplicate part', async ({ page, organization }) => {
  const bin = await organization.createBin({ name: 'Wax ring', sku: 'WAX-1', quantity: 5 });
  await organization.createBin({ name: 'Wax ring', sku: 'OC-77', quantity: 2 });
  await openManageScreen(page, organization.manager, 'Parts');

  await getButton(page, /OC-77/).click();
  await getButton(page, 'Merge into another part').click();
  await getButton(page.getByRole('dialog'), /WAX-1/).click();
  await getButton(page, 'Merge parts').click();

  await expect(getText(page, 'Merged into Wax ring')).toBeVisible();
  expect(await organization.getQuantity(bin)).toBe(7);
});

test('a manager archives a property and finds it under Archived', async ({ page, organization }) => {
  await openManageScreen(page, organization.manager, 'Properties');

  await getButton(page, /Unit 4B/).click();
  await getButton(page, 'Edit property').click();
  await getButton(page, 'Archive property').click();
  await getButton(page.getByRole('dialog'), 'Archive property').click();
  await expect(getText(page, 'No properties here')).toBeVisible();
  await page.getByRole('radio', { name: 'Archived' }).click();

  await expect(getButton(page, /Unit 4B/)).toBeVisible();
});

test.describe('in a locale with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('editing a name keeps the cost', async ({ page, organization }) => {
    await organization.createProduct({ unit_cost: 1234.567 });
    await openManageScreen(page, organization.manager, 'Parts');

    await getButton(page, /PEX elbow/).click();
    await getField(page, 'Name').fill('Boiler');
    await getButton(page, 'Save part').click();

    await expect
      .poll(() => organization.findRows('products'))
      .toMatchObject([{ name: 'Boiler', unit_cost: 1234.567 }]);
  });
});

test('the sidebar marks Manage on a screen under it', async ({ deskPage, organization }) => {
  await signIn(deskPage, organization.manager);
  await openDestination(deskPage, 'Manage');

  await getButton(deskPage, 'Parts').click();

  await expect(deskPage).toHaveURL(/\/products/);
  await expect(deskPage.locator('[aria-current=page]')).toHaveText('Manage');
});
