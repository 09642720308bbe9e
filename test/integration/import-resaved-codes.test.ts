import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listProblems } from '../support/import-files';
import { BINS, buildBinsFile, CATALOG, listStock, previewImport, runImport } from '../support/imports';

test('a resaved SKU matches its part although another row has it in full', async ({ organization }) => {
  await organization.createBin({ sku: '0075', name: 'Gate valve', quantity: 4 });
  const content = buildBinsFile('Van 1,A,75,Gate valve,,4,,', 'Van 2,A,0075,Gate valve,,1,,');
  await runImport(organization.manager, content, BINS);
  expect(await listStock(organization)).toEqual(['Van 1 A 0075: 4', 'Van 2 A 0075: 1']);
});

test('two new SKUs that differ in their zeros are two parts', async ({ organization }) => {
  const { preview } = await previewImport(organization.manager, 'SKU,Name\n0075,Tee\n75,Tee', CATALOG);
  expect(preview.new_product_count).toBe(2);
});

test.for([
  ['SKU', '75', { sku: '0075' }],
  ['SKU', 'Aug-32', { sku: '8-32' }],
  ['Barcode', '123', { barcode: '00123' }],
])('in a file without names, %s %s matches %j', async ([header, code, fields], { organization }) => {
  await organization.createBin(fields);
  await runImport(organization.manager, `Location,${header},Minimum\nVan 1,${code},3`, BINS);
  expect(await organization.findRows('bins')).toMatchObject([{ quantity: 5, min_level: 3 }]);
});

test('in a file without names, a SKU that could be two parts is skipped', async ({ organization }) => {
  await organization.createProduct({ sku: '0017', name: 'Tee' });
  await organization.createProduct({ sku: '17', name: 'Cap' });
  const { preview } = await previewImport(organization.manager, 'SKU,Cost\n17,9', CATALOG);
  expect(listProblems(preview)).toEqual(['2: Could be SKU 0017 or 17. Give the name of the part too.']);
});

test.for([
  ['1:2', '1:02'],
  ['3 A', '3:00 AM'],
  ['(5)', '-5'],
  ['1 1/2', '1.5'],
  ['12000', '12,000'],
  ['8-32', '11902'],
  ['223456789012', '223457000000'],
  ['1234567890123456', '1234567890123450'],
])('SKU %s, resaved as %s, does not become a second part', async ([sku, resavedSku], { organization }) => {
  await organization.createProduct({ sku, name: 'Tee' });
  const { preview } = await previewImport(organization.manager, `SKU\tName\n${resavedSku}\tTee`, CATALOG);
  expect(preview.problems).toMatchObject([
    { detail: expect.stringContaining(`SKU ${resavedSku} may be ${sku}`), is_skipped: true },
  ]);
});

test.for([
  ['0017', '1018'],
  ['100-200', '100-300'],
  ['100.25', '100.35'],
  ['223456789012', '223456789020'],
])('beside SKU %s, %s is a new part of the same name', async ([sku, newSku], { organization }) => {
  await organization.createProduct({ sku, name: 'Tee' });
  const { preview } = await previewImport(organization.manager, `SKU,Name\n${newSku},Tee`, CATALOG);
  expect(preview.new_product_count).toBe(1);
});

test.for([
  ['Barcode', '12345678901234567', '12345678901234500'],
  ['Supplier part number', '123456789012', '1.23457E+11'],
  ['Supplier part number', '123456789012', '123457000000'],
])('%s %s is not replaced with %s', async ([header, code, resavedCode], { organization: { manager } }) => {
  await runImport(manager, `SKU,Name,${header}\nT1,Tee,${code}`, CATALOG);
  const { preview } = await previewImport(manager, `SKU,Name,${header}\nT1,Tee,${resavedCode}`, CATALOG);
  expect(preview.blocked_reason).toBe('Nothing to change');
});

test('an export from before a merge does not correct the stock of the part that was kept', async ({
  organization,
}) => {
  const duplicateBin = await organization.createBin({ sku: 'T1', quantity: 0 });
  const { product_id } = await organization.createBin({ sku: 'T2', quantity: 5 });
  const { body } = await organization.manager.request('GET', '/api/exports/bins?format=csv');
  await organization.manager.applyCommand({
    kind: 'merge_products',
    product_id,
    duplicate_product_id: duplicateBin.product_id,
  });
  const { preview } = await previewImport(organization.manager, body, BINS);
  expect(preview.row_counts).toEqual({ created: 0, changed: 0, unchanged: 1, skipped: 1 });
});
