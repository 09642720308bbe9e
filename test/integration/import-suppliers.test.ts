import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listProblems, listWarnings } from '../support/import-files';
import { BINS, CATALOG, previewImport, runImport } from '../support/imports';
import { createPurchaseOrder } from '../support/purchasing';

function buildFile(...lines) {
  return ['SKU,Name,Cost,Vendor,Vendor Part #,Pack Qty', ...lines].join('\n');
}

test('a supplier is created once, with the number and pack of each of its parts', async ({
  organization,
}) => {
  await runImport(
    organization.manager,
    buildFile('T1,Tee,1,Harbor Supply,HS-9,25', 'C1,Cap,1,harbor supply,,'),
    CATALOG,
  );
  const [supplier, ...otherSuppliers] = await organization.findRows('suppliers');
  const rows = await organization.findRows('product_suppliers', { supplier_id: supplier.id });
  expect(otherSuppliers).toEqual([]);
  expect(rows.map((row) => [row.part_number, row.pack_size]).sort()).toEqual([
    [null, null],
    ['HS-9', 25],
  ]);
});

test('the preview says that a new supplier has no email address', async ({ organization }) => {
  const { preview } = await previewImport(
    organization.manager,
    buildFile('T1,Tee,1,Harbor Supply,,'),
    CATALOG,
  );
  expect(listWarnings(preview)).toEqual(['1 new supplier has no email address']);
});

test('a supplier without an email address gets no purchase order', async ({ organization }) => {
  await expect(createPurchaseOrder(organization, { supplierFields: { email: undefined } })).rejects.toThrow(
    'Northside Pipe has no email address',
  );
});

test('another supplier does not inherit the number and pack', async ({ organization }) => {
  await runImport(organization.manager, buildFile('T1,Tee,1,Harbor Supply,HS-9,25'), CATALOG);
  const { preview } = await previewImport(organization.manager, 'SKU,Supplier\nT1,Ridge Pipe', CATALOG);
  expect(preview.changed_rows[0].detail).toBe(
    'T1 · Supplier Harbor Supply → Ridge Pipe · Their number HS-9 → none · Pack 25 → none',
  );
});

test('a pack size alone keeps the supplier and its number', async ({ organization }) => {
  await runImport(organization.manager, buildFile('T1,Tee,1,Harbor Supply,HS-9,25'), CATALOG);
  await runImport(organization.manager, 'SKU,Pack size\nT1,50', CATALOG);
  expect(await organization.findRows('product_suppliers')).toMatchObject([
    { supplier_id: expect.any(String), part_number: 'HS-9', pack_size: 50 },
  ]);
});

test.for([
  ['cleared', '', 'Pack size is blank, so the part keeps the one it has'],
  ['fractional', '2.5', 'Pack size “2.5” is not a usable whole number, so it is left out'],
])('a %s pack size is listed', async ([, text, expectedProblem], { organization }) => {
  await runImport(organization.manager, buildFile('T1,Tee,1,Harbor Supply,HS-9,25'), CATALOG);
  const { preview } = await previewImport(
    organization.manager,
    buildFile(`T1,Tee,1,Harbor Supply,HS-9,${text}`),
    CATALOG,
  );
  expect(listProblems(preview)).toEqual([`2: ${expectedProblem}`]);
});

test('a bins import gives a new part its supplier', async ({ organization }) => {
  await runImport(organization.manager, 'Location,Name,Supplier,Pack size\nVan 1,Tee,Harbor Supply,25', BINS);
  expect(await organization.findRows('product_suppliers')).toMatchObject([
    { supplier_id: expect.any(String), pack_size: 25 },
  ]);
});

test('a part is exported with the supplier that it inherits from a merged duplicate', async ({
  organization,
}) => {
  await runImport(organization.manager, buildFile('T1,Tee,1,Harbor Supply,HS-9,25'), CATALOG);
  const [duplicate] = await organization.findRows('products');
  const product_id = await organization.createProduct({ sku: 'T2', name: 'Tee', unit_cost: 1 });
  await organization.manager.applyCommand({
    kind: 'merge_products',
    product_id,
    duplicate_product_id: duplicate.id,
  });
  const { body } = await organization.manager.request('GET', '/api/exports/catalog?format=csv');
  expect(body.split('\r\n')[1]).toBe('T2,Tee,,each,1,No,Harbor Supply,,HS-9,25,');
});
