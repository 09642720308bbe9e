import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listProblems, listWarnings } from '../support/import-files';
import { finishImport, previewImport, runImport } from '../support/imports';

const BINS = { kind: 'bins' };

function buildFile(...lines) {
  return ['Location,Shelf,SKU,Name,Cost,Quantity,Min,Max', ...lines].join('\n');
}

test('a row creates its part and a bin with levels and stock', async ({ organization }) => {
  await runImport(organization.manager, buildFile('van  1,A1,T1,Tee,2,7.5,3,10'), BINS);
  const [product] = await organization.findRows('products', { sku: 'T1' });
  expect(await organization.findRows('bins')).toMatchObject([
    {
      location_id: organization.vanId,
      product_id: product.id,
      code: 'A1',
      quantity: 7.5,
      min_level: 3,
      max_level: 10,
    },
  ]);
});

test('opening stock is received on one closed order, not adjusted', async ({ organization }) => {
  await runImport(organization.manager, buildFile('Van 1,A1,T1,Tee,2,7,,', 'Van 1,A2,C1,Cap,2,4,,'), BINS);
  expect(await organization.findRows('movements')).toMatchObject([{ type: 'receive' }, { type: 'receive' }]);
  expect(await organization.findRows('orders')).toMatchObject([{ status: 'closed', is_opening_stock: true }]);
});

test('a bin with history gets new levels and keeps its quantity', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', code: 'A1', quantity: 5 });
  const { preview } = await runImport(organization.manager, buildFile('Van 1,a1,T1,,,40,3,10'), BINS);
  expect(await organization.findRows('bins')).toMatchObject([{ quantity: 5, min_level: 3, max_level: 10 }]);
  expect(listProblems(preview)).toEqual([
    '2: This bin has stock history, so it stays at 5. Count it to change that.',
  ]);
});

test('the old shelf of a moved bin is not stocked again', async ({ organization }) => {
  const bin = await organization.createBin({ sku: 'T1', code: 'A1', quantity: 5 });
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B2' });
  const { preview } = await previewImport(organization.manager, buildFile('Van 1,A1,T1,,,5,,'), BINS);
  expect(preview.blocked_reason).toBe('Nothing to change');
});

test('an existing part is not edited, and the preview says so', async ({ organization }) => {
  await organization.createProduct({ sku: 'T1', name: 'Brass tee', unit_cost: 2 });
  const { preview } = await runImport(organization.manager, buildFile('Van 1,A1,T1,Tee,9,1,,'), BINS);
  expect(await organization.findRows('products')).toMatchObject([{ name: 'Brass tee', unit_cost: 2 }]);
  expect(listWarnings(preview)).toEqual(['Some parts have another name, unit or cost in your catalog']);
});

test.for([
  ['a maximum below the minimum', 'Van 1,A2,C1,Cap,2,1,5,3', 'The maximum cannot be below the minimum'],
  ['a repeated bin', 'Van 1,A1,T1,Tee,2,9,,', 'Row 2 has this part on the same shelf. That row is used.'],
  ['an unknown location', 'Van 9,A1,C1,Cap,2,1,,', 'There is no location named “Van 9”'],
  ['no location', ',A1,C1,Cap,2,1,,', 'Has no location'],
])('a row with %s is skipped, and creates no part', async ([, line, cause], { organization }) => {
  const { preview } = await previewImport(organization.admin, buildFile('Van 1,A1,T1,Tee,2,1,,', line), BINS);
  expect(listProblems(preview)).toEqual([`3: ${cause}`]);
  expect(preview.new_product_count).toBe(1);
});

test('an admin who agrees creates the location, with nobody assigned', async ({ organization }) => {
  await runImport(organization.admin, buildFile('North Depot,A1,T1,Tee,2,1,,'), {
    ...BINS,
    create_locations: true,
  });
  expect(await organization.findRows('locations', { name: 'North Depot' })).toMatchObject([
    { kind: 'warehouse', assigned_member_ids: [] },
  ]);
});

test('a manager who is not an admin cannot agree to create locations', async ({
  organization: { manager },
}) => {
  const { id } = await previewImport(manager, buildFile('Van 9,A1,T1,Tee,2,1,,'), BINS);
  const response = await manager.request('POST', `/api/imports/${id}/preview`, {
    ...BINS,
    create_locations: true,
  });
  expect(response.statusCode).toBe(403);
});

test('a bin that is stocked after the preview is reported, and the other rows are imported', async ({
  organization,
}) => {
  const product_id = await organization.createProduct({ sku: 'T1', name: 'Tee' });
  const draft = await previewImport(
    organization.manager,
    buildFile('Van 1,A,T1,Tee,2,40,,', 'Van 1,A,C1,Cap,2,7,,'),
    BINS,
  );
  await organization.createBin({ product_id, quantity: 5 });
  const { rejections } = await finishImport(organization.manager, draft);
  expect(rejections).toMatchObject([
    { row: 2, detail: expect.stringContaining('already has stock history') },
  ]);
  expect((await organization.findRows('bins')).map((bin) => bin.quantity)).toEqual([5, 7]);
});
