import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listProblems } from '../support/import-files';
import { CATALOG, previewImport, runImport } from '../support/imports';

const PROPERTIES = { kind: 'properties' };
const PARTS = 'SKU,Name,Barcode,Unit,Cost\n0042,Tee,012345678905,each,1.35\nW-1,Wire,,ft,0.004450';

test('a preview writes nothing', async ({ organization }) => {
  await previewImport(organization.manager, PARTS, CATALOG);
  expect(await organization.findRows('products')).toEqual([]);
});

test('a confirmed import creates the parts in the name of its manager', async ({ organization }) => {
  await runImport(organization.manager, PARTS, CATALOG);
  expect(await organization.findRows('products', { sku: '0042' })).toMatchObject([
    {
      name: 'Tee',
      barcode: '012345678905',
      unit_cost: 1.35,
      off_catalog: false,
      created_by: organization.manager.id,
    },
  ]);
});

test.for([
  ['parts', PARTS, CATALOG],
  ['parts with no SKU', 'Name,Cost\nTee,1\nCap,2', CATALOG],
  ['bins', 'Van,Bin,Name,Qty,Min\nVan 1,,Tee,5,1\nVan 1,A1,Tee,7,2', { kind: 'bins' }],
  ['properties', 'Label,Address\nUnit 1,5 Oak Lane\nUnit 1,9 Elm Road', PROPERTIES],
])('importing the same %s again changes nothing', async ([, content, options], { organization }) => {
  await runImport(organization.manager, content, options);
  expect((await previewImport(organization.manager, content, options)).preview).toMatchObject({
    row_counts: { created: 0, changed: 0, unchanged: 2, skipped: 0 },
    blocked_reason: 'Nothing to change',
  });
});

test('a price list changes the cost, keeps its history, and leaves the bin alone', async ({
  organization,
}) => {
  const bin = await organization.createBin({ sku: 'T1', unit_cost: 2 });
  await runImport(organization.manager, 'Part No;Net cost;Qty\nt1;2,35;99', CATALOG);
  expect(await organization.findRows('cost_changes')).toMatchObject([
    { previous_unit_cost: 2, unit_cost: 2.35 },
  ]);
  expect(await organization.findRows('bins')).toEqual([bin]);
});

test('blank cells and a cost of 0 erase nothing', async ({ organization }) => {
  await organization.createProduct({ sku: 'T1', barcode: 'X1', unit: 'ft' });
  const { preview } = await previewImport(
    organization.manager,
    'SKU,Name,Barcode,Unit,Cost\nT1,,,,0',
    CATALOG,
  );
  expect(preview.row_counts.unchanged).toBe(1);
});

test('a SKU that lost its leading zeros matches the part of the same name', async ({ organization }) => {
  await organization.createProduct({ sku: '0017', name: 'Tee' });
  await runImport(organization.manager, 'SKU,Name,Cost\n17,Tee,3', CATALOG);
  expect(await organization.findRows('products')).toMatchObject([{ sku: '0017', unit_cost: 3 }]);
});

test('a name that several parts share is skipped', async ({ organization }) => {
  await organization.createProduct({ name: 'Tee' });
  await organization.createProduct({ name: 'Tee' });
  const { preview } = await previewImport(organization.manager, 'Name,Cost\nTee,3', CATALOG);
  expect(listProblems(preview)).toEqual(['2: Matches 2 parts. Give its exact SKU.']);
});

test('the row of a merged part does not overwrite the part that it was merged into', async ({
  organization,
}) => {
  const product_id = await organization.createProduct({ sku: 'NEW' });
  const duplicate_product_id = await organization.createProduct({ sku: 'OLD' });
  await organization.manager.applyCommand({ kind: 'merge_products', product_id, duplicate_product_id });
  const { preview } = await previewImport(organization.manager, 'SKU,Cost\nOLD,3', CATALOG);
  expect(listProblems(preview)).toEqual(['2: This part was merged into NEW']);
});

test('an address in several columns is joined', async ({ organization }) => {
  await runImport(
    organization.manager,
    'Customer,Street,City,State,ZIP\nLee,5 Oak Lane,Salem,MA,01970',
    PROPERTIES,
  );
  expect(await organization.findRows('properties', { label: 'Lee' })).toMatchObject([
    { address_text: '5 Oak Lane, Salem, MA 01970' },
  ]);
});

test('a corrected address updates the property', async ({ organization }) => {
  await runImport(organization.manager, 'Label,Address\nUnit 4B,210 Alder Street', PROPERTIES);
  expect(await organization.findRows('properties')).toMatchObject([
    { id: organization.propertyId, address_text: '210 Alder Street' },
  ]);
});

test('the same label in another building is another property', async ({ organization }) => {
  await runImport(organization.manager, 'Label,Address\nUnit 4B,88 Birch Way', PROPERTIES);
  const properties = await organization.findRows('properties');
  expect(properties.map((property) => property.address_text)).toEqual(['210 Alder Court', '88 Birch Way']);
});
