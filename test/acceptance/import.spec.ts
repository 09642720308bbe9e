import { expect } from '@playwright/test';
import { downloadFile, getButton, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';
import { chooseFile, confirmImport, importFile } from './support/import-actions';

test('an admin imports bins and agrees to create their location', async ({
  deskPage: page,
  organization,
}) => {
  await signInAndOpen(page, organization.admin, '/import');
  const content = 'Truck,Bin,Part #,Description,Cost,Qty\nVan 7,A1,0042,Ball valve,$11.40,6';
  await importFile(page, { kind: 'bins', content, createsLocations: true });
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Van 7')).toBeVisible();
  expect(await organization.findRows('bins')).toMatchObject([{ code: 'A1', quantity: 6 }]);
});

test('a manager on a phone sets one location for the file and answers how to read a number', async ({
  page,
  organization,
}) => {
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'bins', content: 'Name;Quantity\nWire nut;1.500' });
  await getButton(page, 'Set Location').click();
  await getButton(page.getByRole('dialog'), 'Van 1').click();
  await getButton(page, 'Say how to read the numbers').waitFor();
  await page.getByRole('radio', { name: /^1500/ }).click();
  await confirmImport(page);
  expect(await organization.findRows('bins')).toMatchObject([
    { location_id: organization.vanId, quantity: 1500 },
  ]);
});

test('a manager replaces a guessed column', async ({ deskPage: page, organization }) => {
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'catalog', content: 'SKU,Name,Cost,Contract\nV1,Ball valve,11.40,9.75' });
  await getButton(page, /^Unit cost/).click();
  await getButton(page.getByRole('dialog'), /Contract/).click();
  await getText(page, 'V1 · $9.75 · each').waitFor();
  await confirmImport(page);
  expect(await organization.findRows('products')).toMatchObject([{ unit_cost: 9.75 }]);
});

test('the preview names the row and cause of a problem', async ({ page, organization }) => {
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'catalog', content: 'SKU,Name,UPC\nV1,Ball valve,7.12345E+11' });
  await getText(page, 'Row 2').waitFor();
  await expect(
    getText(page, 'Barcode “7.12345E+11” lost digits in a spreadsheet, so it is left out'),
  ).toBeVisible();
});

test('a long preview shows its rows a page at a time', async ({ page, organization }) => {
  const rows = Array.from({ length: 40 }, (_, index) => `V${index + 1},Valve ${index + 1}`);
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'catalog', content: ['SKU,Name', ...rows].join('\n') });
  await expect(getText(page, 'Valve 30')).toBeVisible();
  await expect(getText(page, 'Valve 40')).toBeHidden();

  await getButton(page, 'Show more (10 left)').click();

  await expect(getText(page, 'Valve 40')).toBeVisible();
});

test('a PDF renamed .csv is refused in plain words', async ({ page, organization }) => {
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'catalog', content: '%PDF-1.7\n' });
  await expect(page.getByRole('alert')).toContainText('This is a PDF, not a spreadsheet');
});

test('a downloaded export imports again with nothing to change', async ({ page, organization }) => {
  await organization.createBin({ sku: '0017', min_level: 2 });
  await signInAndOpen(page, organization.manager, '/export');
  const file = await downloadFile(getButton(page.getByRole('group', { name: 'Export bins' }), 'Excel'));
  await page.goto('/import');
  await chooseFile(page, { kind: 'bins', ...file });
  await getText(page, 'Already up to date').waitFor();
  await expect(getButton(page, 'Nothing to change')).toBeDisabled();
});
