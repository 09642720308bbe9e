import { expect } from '@playwright/test';
import iconv from 'iconv-lite';
import { BINS, buildBinsFile, CATALOG, listStock, runImport, undoImport } from '../support/imports';
import { getButton, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';
import { chooseFile, confirmImport } from './support/import-actions';

test('a manager says that a part has moved to another shelf', async ({ page, organization }) => {
  await organization.createBin({ sku: 'T1', code: 'A1', quantity: 5 });
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'bins', content: buildBinsFile('Van 1,B2,T1,,,5,,') });
  await page.getByRole('radio', { name: /^Moved/ }).click();
  await confirmImport(page);
  expect(await listStock(organization)).toEqual(['Van 1 B2 T1: 5']);
});

test('a manager gives the factor of a unit and chooses between two costs', async ({
  deskPage: page,
  organization,
}) => {
  await organization.createBin({ sku: 'TB-1', unit: 'ft', unit_cost: 0.5 });
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'catalog', content: 'SKU,Unit,Cost\nTB-1,coil,60\nTB-1,coil,70' });
  await page.getByRole('radio', { name: /^\$70/ }).click();
  await getText(page, 'SKU TB-1 is also in row 3 with other values. That row is used.').waitFor();
  await getButton(page, 'How many ft in one coil?').click();
  await page.getByRole('textbox', { name: 'How many ft in one coil?' }).fill('100');
  await getButton(page, 'Use 1 coil = 100 ft').click();
  await confirmImport(page);
  expect(await organization.findRows('products')).toMatchObject([{ unit: 'ft', unit_cost: 0.7 }]);
});

test('a manager chooses the character set of a file', async ({ deskPage: page, organization }) => {
  await signInAndOpen(page, organization.manager, '/import');
  await chooseFile(page, { kind: 'catalog', content: iconv.encode('Name\nZłączka', 'windows-1250') });
  await getButton(page, /^Character set/).click();
  await getButton(page.getByRole('dialog'), /^Central European \(Windows\)/).click();
  await confirmImport(page);
  expect(await organization.findRows('products')).toMatchObject([{ name: 'Złączka' }]);
});

test('a manager undoes what an earlier undo had to leave', async ({ page, organization }) => {
  const { manager } = organization;
  const catalogImport = await runImport(manager, 'SKU,Name\nT1,Tee\nC1,Cap', CATALOG);
  const binsImport = await runImport(manager, buildBinsFile('Van 1,A1,T1,,,4,,'), BINS);
  await undoImport(manager, catalogImport);
  await undoImport(manager, binsImport);
  await signInAndOpen(page, manager, '/import');
  await getButton(page, /Partly undone/).click();
  await getButton(page, 'Undo the rest').click();
  await getButton(page, 'Undo 1 change').click();
  await getText(page, 'Import undone').waitFor();
  expect(await organization.findRows('products', { archived: false })).toEqual([]);
});

test("a manager undoes a colleague's import from the list of past imports", async ({
  page,
  organization,
}) => {
  await runImport(organization.admin, buildBinsFile('Van 1,A1,T1,Tee,2,400,,'), BINS);
  await signInAndOpen(page, organization.manager, '/import');
  await getButton(page, /list\.csv.*Ada Admin/).click();
  await getButton(page, 'Undo import').click();
  await getButton(page, 'Undo 2 changes').click();
  await getText(page, 'Import undone').waitFor();
  expect(await listStock(organization)).toEqual([]);
});
