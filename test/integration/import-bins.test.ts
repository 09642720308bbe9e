import { expect } from 'vitest';
import { buildAdjust } from '../support/commands';
import { test } from '../support/fixtures';
import { listProblems, listWarnings } from '../support/import-files';
import { BINS, buildBinsFile, CATALOG, finishImport, previewImport, runImport } from '../support/imports';

test('a row creates its part and a bin with levels and stock', async ({ organization }) => {
  await runImport(organization.manager, buildBinsFile('van  1,A1,T1,Tee,2,7.5,3,10'), BINS);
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
  await runImport(
    organization.manager,
    buildBinsFile('Van 1,A1,T1,Tee,2,7,,', 'Van 1,A2,C1,Cap,2,4,,'),
    BINS,
  );
  expect(await organization.findRows('movements')).toMatchObject([{ type: 'receive' }, { type: 'receive' }]);
  expect(await organization.findRows('orders')).toMatchObject([{ status: 'closed', is_opening_stock: true }]);
});

test('a bin with history gets new levels and keeps its quantity', async ({ organization }) => {
  const bin = await organization.createBin({ sku: 'T1', code: 'A1', quantity: 6 });
  await organization.technician.applyCommand(buildAdjust(bin, -1));
  const { preview } = await runImport(organization.manager, buildBinsFile('Van 1,a1,T1,,,40,3,10'), BINS);
  expect(await organization.findRows('bins')).toMatchObject([{ quantity: 5, min_level: 3, max_level: 10 }]);
  expect(listProblems(preview)).toEqual([
    '2: This bin has stock history, so it stays at 5. Count it to change that.',
  ]);
});

test('the old shelf of a moved bin is not stocked again', async ({ organization }) => {
  const bin = await organization.createBin({ sku: 'T1', code: 'A1', quantity: 5 });
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B2' });
  const { preview } = await previewImport(organization.manager, buildBinsFile('Van 1,A1,T1,,,5,,'), BINS);
  expect(preview.blocked_reason).toBe('Say whether the parts moved');
});

test('an existing part is not edited, and the preview says so', async ({ organization }) => {
  await organization.createProduct({ sku: 'T1', name: 'Brass tee', unit_cost: 2 });
  const { preview } = await runImport(organization.manager, buildBinsFile('Van 1,A1,T1,Tee,9,1,,'), BINS);
  expect(await organization.findRows('products')).toMatchObject([{ name: 'Brass tee', unit_cost: 2 }]);
  expect(listWarnings(preview)).toEqual(['Some parts have other details in your catalog']);
});

test('a maximum that was cleared beside its minimum is removed', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', min_level: 2, max_level: 8 });
  await runImport(organization.manager, buildBinsFile('Van 1,A,T1,,,5,2,'), BINS);
  expect(await organization.findRows('bins')).toMatchObject([{ min_level: 2, max_level: null }]);
});

test.for([
  [',8', ['2: Minimum is blank, so it stays at 2. Enter 0 to remove it.']],
  ['2,lots', ['2: Maximum “lots” is not a number, so it is left out']],
  [
    ',',
    [
      '2: Minimum is blank, so it stays at 2. Enter 0 to remove it.',
      '2: Maximum is blank, so it stays at 8. Give a minimum with it to remove it.',
    ],
  ],
])('the levels %j change nothing, and are listed', async ([levels, expectedProblems], { organization }) => {
  await organization.createBin({ sku: 'T1', min_level: 2, max_level: 8 });
  const content = buildBinsFile(`Van 1,A,T1,,,5,${levels}`, 'Van 1,A,C1,Cap,1,1,1,3');
  const { preview } = await previewImport(organization.manager, content, BINS);
  expect([preview.row_counts.changed, listProblems(preview)]).toEqual([0, expectedProblems]);
});

const ONE_EDITED_COST = buildBinsFile('Van 1,A,T1,,2,5,,', 'Van 2,A,T1,,2.5,5,,', 'Warehouse,A,T1,,2,5,,');

test("a cost that was edited on one of a part's rows is listed", async ({ organization }) => {
  await organization.createProduct({ sku: 'T1', unit_cost: 2 });
  const { preview } = await previewImport(organization.manager, ONE_EDITED_COST, BINS);
  expect(listProblems(preview)).toEqual([
    '3: Not saved unless you import the file as Catalog: Cost $2.00 → $2.50',
  ]);
});

test("a cost that was edited on one of a part's rows is saved by a catalog import", async ({
  organization,
}) => {
  await organization.createProduct({ sku: 'T1', unit_cost: 2 });
  await runImport(organization.manager, ONE_EDITED_COST, { ...CATALOG, cost_rule: 'changed' });
  expect(await organization.findRows('products')).toMatchObject([{ unit_cost: 2.5 }]);
});

test.for([
  ['a maximum below the minimum', 'Van 1,A2,C1,Cap,2,1,5,3', 'The maximum cannot be below the minimum'],
  ['a repeated bin', 'Van 1,A1,T1,Tee,2,9,,', 'Row 2 has this part on the same shelf. That row is used.'],
  ['an unknown location', 'Van 9,A1,C1,Cap,2,1,,', 'There is no location named “Van 9”'],
  ['no location', ',A1,C1,Cap,2,1,,', 'Has no location'],
])('a row with %s is skipped, and creates no part', async ([, line, cause], { organization }) => {
  const { preview } = await previewImport(
    organization.admin,
    buildBinsFile('Van 1,A1,T1,Tee,2,1,,', line),
    BINS,
  );
  expect(listProblems(preview)).toEqual([`3: ${cause}`]);
  expect(preview.new_product_count).toBe(1);
});

test('an admin who agrees creates the location, with nobody assigned', async ({ organization }) => {
  await runImport(organization.admin, buildBinsFile('North Depot,A1,T1,Tee,2,1,,'), {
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
  const { id } = await previewImport(manager, buildBinsFile('Van 9,A1,T1,Tee,2,1,,'), BINS);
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
    buildBinsFile('Van 1,A,T1,Tee,2,40,,', 'Van 1,A,C1,Cap,2,7,,'),
    BINS,
  );
  await organization.createBin({ product_id, quantity: 5 });
  const { rejections } = await finishImport(organization.manager, draft);
  expect(rejections).toMatchObject([
    { row: 2, detail: expect.stringContaining('already has stock history') },
  ]);
  expect((await organization.findRows('bins')).map((bin) => bin.quantity)).toEqual([5, 7]);
});
