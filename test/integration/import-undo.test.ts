import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { listProblems } from '../support/import-files';
import {
  BINS,
  buildBinsFile,
  CATALOG,
  finishImport,
  listStock,
  previewImport,
  previewUndo,
  requestConfirmation,
  requestUndo,
  runImport,
  undoImport,
} from '../support/imports';

const PROPERTIES = { kind: 'properties' };
const TWO_BINS = buildBinsFile('Van 1,A,T1,Tee,2,400,5,20', 'Van 1,B,C1,Cap,3,10,,');

/** Returns the import, and the bin of its first row. */
async function importTwoBins(organization) {
  const importState = await runImport(organization.manager, TWO_BINS, BINS);
  const [bin] = await organization.findRows('bins', { code: 'A' });
  return { importState, bin };
}

test('the preview of an undo says what it would do, and does nothing', async ({ organization }) => {
  const { importState } = await importTwoBins(organization);
  const { preview } = await previewUndo(organization.manager, importState);
  expect(preview).toMatchObject({ reversed_count: 4, opening_stock_value: -830, problems: [] });
  expect(preview.reversed_rows[0]).toEqual({
    row: 2,
    title: 'Tee',
    detail: 'Van 1 · A · Opening stock 400 → 0 each · Bin archived',
  });
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 400', 'Van 1 B C1: 10']);
});

test('an undo takes back the stock, and archives the bins and parts', async ({ server, organization }) => {
  await undoImport(organization.manager, (await importTwoBins(organization)).importState);
  expect(await listStock(organization)).toEqual([]);
  expect(await organization.findRows('products', { archived: false })).toEqual([]);
  expect(await verifyLedger(server.database)).toEqual([]);
});

test('the list of imports says who imported and who undid', async ({
  clock,
  organization: { manager, admin },
}) => {
  const importedAt = clock.now().toISOString();
  const importState = await runImport(manager, TWO_BINS, BINS);
  clock.advanceTime({ minutes: 5 });
  await undoImport(admin, importState);
  expect((await admin.request('GET', '/api/imports')).json()).toMatchObject([
    { member_id: manager.id, updated_at: importedAt, undo: { status: 'finished', member_id: admin.id } },
  ]);
});

test('a file that went into the wrong location is undone and imported into the right one', async ({
  organization,
}) => {
  await undoImport(organization.manager, (await importTwoBins(organization)).importState);
  await runImport(organization.manager, TWO_BINS, { ...BINS, sources: { location: { value: 'Warehouse' } } });
  expect(await listStock(organization)).toEqual(['Warehouse A T1: 400', 'Warehouse B C1: 10']);
});

test.for([
  ['quantity and cost', 'Van 1,T1,Tee,each,40,3', { quantity: 40, unit: 'each', unit_cost: 3 }],
  ['unit', 'Van 1,T1,Tee,bag,4,200', { quantity: 4, unit: 'bag', unit_cost: 200 }],
])('an undone file is imported again with another %s', async ([, line, expectedValues], { organization }) => {
  const header = 'Location,SKU,Name,Unit,Quantity,Cost\n';
  await undoImport(
    organization.manager,
    await runImport(organization.manager, `${header}Van 1,T1,Tee,each,400,2`, BINS),
  );
  await runImport(organization.manager, header + line, BINS);
  const [product] = await organization.findRows('products', { sku: 'T1', archived: false });
  const [bin] = await organization.findRows('bins', { archived: false });
  expect({ ...product, ...bin }).toMatchObject(expectedValues);
});

test('an import that brought undone parts back is undone in turn', async ({ organization }) => {
  await undoImport(organization.manager, (await importTwoBins(organization)).importState);
  await undoImport(organization.manager, (await importTwoBins(organization)).importState);
  expect(await organization.findRows('products', { archived: false })).toEqual([]);
});

test('an undo restores levels, a corrected quantity and a moved shelf', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', quantity: 5, min_level: 2, max_level: 8 });
  const importState = await runImport(organization.manager, buildBinsFile('Van 1,B,T1,,,50,20,'), {
    ...BINS,
    shelf_rule: 'moved',
  });
  await undoImport(organization.manager, importState);
  expect(await organization.findRows('bins', { archived: false })).toMatchObject([
    { code: 'A', quantity: 5, min_level: 2, max_level: 8 },
  ]);
});

test('two imports are undone from the last to the first', async ({ organization }) => {
  const { importState } = await importTwoBins(organization);
  const laterImport = await runImport(organization.manager, buildBinsFile('Van 1,C,T1,,,40,1,'), {
    ...BINS,
    shelf_rule: 'moved',
  });
  await undoImport(organization.manager, laterImport);
  await undoImport(organization.manager, importState);
  expect(await listStock(organization)).toEqual([]);
});

test.for([
  [
    'issued from',
    (bin) => buildIssue(bin, 1),
    'Van 1 A T1: 399',
    'Van 1, A: Its stock was used, counted or changed since, so it stays at 399',
  ],
  [
    'counted',
    (bin, now) => buildCount(bin, 400, now),
    'Van 1 A T1: 400',
    'Van 1, A: Its stock was used, counted or changed since, so it stays at 400',
  ],
  [
    'moved',
    (bin) => ({ kind: 'move_bin', bin_id: bin.id, code: 'Z' }),
    'Van 1 Z T1: 400',
    'Van 1, Z: It was moved here from A since',
  ],
  [
    'given a level',
    (bin) => ({ kind: 'set_bin_levels', lines: [{ bin_id: bin.id, min_level: 6 }] }),
    'Van 1 A T1: 0',
    'Van 1, A: Its levels were changed since, so they stay',
  ],
])(
  'a bin that was %s since is left with its part, and listed',
  async ([, buildCommand, expectedStock, expectedProblem], { clock, organization }) => {
    const { importState, bin } = await importTwoBins(organization);
    await organization.manager.applyCommand(buildCommand(bin, clock.now().toISOString()));
    const { preview, rejection_count } = await undoImport(organization.manager, importState);
    expect(await listStock(organization)).toEqual([expectedStock]);
    expect(listProblems(preview)).toEqual([
      `2: ${expectedProblem}`,
      '2: The part is in use, so it stays in the catalog',
    ]);
    expect(rejection_count).toBe(0);
  },
);

test('a bin that is used after the preview of an undo is left, and reported', async ({ organization }) => {
  const { importState, bin } = await importTwoBins(organization);
  const draft = await previewUndo(organization.manager, importState);
  await organization.technician.applyCommand(buildIssue(bin, 1));
  const { rejections } = await finishImport(organization.manager, draft);
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 399']);
  expect(rejections[0].detail).toContain('stays at 399');
});

test('the stock of a part that was merged since is left', async ({ organization }) => {
  const { product_id } = await organization.createBin({ sku: 'OLD', code: 'C', quantity: 5 });
  const { importState, bin } = await importTwoBins(organization);
  await organization.manager.applyCommand({
    kind: 'merge_products',
    product_id,
    duplicate_product_id: bin.product_id,
  });
  await undoImport(organization.manager, importState);
  expect(await listStock(organization)).toEqual(['Van 1 A OLD: 400', 'Van 1 C OLD: 5']);
});

test('a part that another van has stocked since stays in the catalog', async ({ organization }) => {
  const { importState, bin } = await importTwoBins(organization);
  await organization.createBin({
    location_id: organization.otherVanId,
    product_id: bin.product_id,
    quantity: 0,
  });
  await undoImport(organization.manager, importState);
  expect(await listStock(organization)).toEqual(['Van 2 A T1: 0']);
});

test('a count that was queued before the undo brings its bin back with what was counted', async ({
  clock,
  organization,
}) => {
  const { importState, bin } = await importTwoBins(organization);
  clock.advanceTime({ minutes: 1 });
  const countedAt = clock.now().toISOString();
  clock.advanceTime({ minutes: 1 });
  await undoImport(organization.manager, importState);
  await organization.technician.applyCommand({ ...buildCount(bin, 40, countedAt), occurred_at: countedAt });
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 40']);
});

test('an undo takes its bins off the restock proposal', async ({ organization }) => {
  const importState = await runImport(organization.manager, buildBinsFile('Van 1,A,T1,Tee,2,1,5,20'), BINS);
  await organization.manager.applyCommand({ kind: 'propose_restock', location_id: organization.vanId });
  await undoImport(organization.manager, importState);
  expect((await organization.findRows('order_lines')).filter((line) => line.closed_at === null)).toEqual([]);
});

test('an undo takes its shelves off the list that technicians drop off to', async ({ organization }) => {
  await organization.createBin({ location_id: organization.warehouseId, code: 'A' });
  await undoImport(
    organization.manager,
    await runImport(organization.manager, TWO_BINS.replaceAll('Van 1', 'Warehouse'), BINS),
  );
  expect((await organization.getRow('drop_offs', organization.warehouseId)).shelf_codes).toEqual(['A']);
});

test('an undo restores the fields of a part, except one that was edited since', async ({ organization }) => {
  const product_id = await organization.createProduct({ sku: 'T1', name: 'Tee', unit_cost: 2 });
  const importState = await runImport(organization.manager, 'SKU,Name,Cost,UPC\nT1,TEE BRS,20,X1', CATALOG);
  await organization.manager.applyCommand({ kind: 'update_product', product_id, name: 'Brass tee' });
  const { preview } = await undoImport(organization.manager, importState);
  expect(await organization.getRow('products', product_id)).toMatchObject({
    name: 'Brass tee',
    unit_cost: 2,
    barcode: null,
  });
  expect(listProblems(preview)).toEqual(['2: Name was changed since, so it stays']);
});

test('a unit that stock has been counted in since is left with its cost', async ({ organization }) => {
  const product_id = await organization.createProduct({ sku: 'W1', unit: 'ft', unit_cost: 0.5 });
  const importState = await runImport(organization.manager, 'SKU,Unit,Cost\nW1,roll,50', CATALOG);
  await organization.createBin({ product_id, quantity: 2 });
  const { preview } = await previewUndo(organization.manager, importState);
  expect(preview).toMatchObject({ blocked_reason: 'Nothing can be undone', problem_count: 1 });
});

test.for([
  [
    'locations',
    buildBinsFile('Van 9,A,T1,Tee,2,4,,'),
    { ...BINS, create_locations: true },
    { name: 'Van 9' },
  ],
  ['suppliers', 'Name,Supplier\nTee,Harbor Supply', CATALOG, {}],
  ['properties', 'Label,Address\nLee,5 Oak Lane', PROPERTIES, { label: 'Lee' }],
])(
  'an undo archives the %s that the import created, and the same file brings them back',
  async ([table, content, options, filter], { organization }) => {
    await undoImport(organization.admin, await runImport(organization.admin, content, options));
    expect(await organization.findRows(table, filter)).toMatchObject([{ archived: true }]);
    await runImport(organization.admin, content, options);
    expect(await organization.findRows(table, filter)).toMatchObject([{ archived: false }]);
  },
);

test('a unit is restored once the import that stocked the part in it is undone', async ({ organization }) => {
  const product_id = await organization.createProduct({ sku: 'W1', unit: 'ft', unit_cost: 0.5 });
  const importState = await runImport(organization.manager, 'SKU,Unit,Cost\nW1,roll,50', CATALOG);
  await undoImport(
    organization.manager,
    await runImport(organization.manager, buildBinsFile('Van 1,A,W1,,,2,,'), BINS),
  );
  await undoImport(organization.manager, importState);
  expect(await organization.getRow('products', product_id)).toMatchObject({ unit: 'ft', unit_cost: 0.5 });
});

test('a property that parts were issued to since is left', async ({ organization }) => {
  const importState = await runImport(organization.manager, 'Label,Address\nLee,5 Oak Lane', PROPERTIES);
  const [property] = await organization.findRows('properties', { label: 'Lee' });
  await organization.technician.applyCommand(
    buildIssue(await organization.createBin(), 1, { property_id: property.id }),
  );
  expect(listProblems((await previewUndo(organization.manager, importState)).preview)).toEqual([
    '2: The property was used or edited since, so it stays',
  ]);
});

test('an undo restores a corrected address', async ({ organization }) => {
  await undoImport(
    organization.manager,
    await runImport(organization.manager, 'Label,Address\nUnit 4B,210 Alder Street', PROPERTIES),
  );
  expect(await organization.findRows('properties')).toMatchObject([{ address_text: '210 Alder Court' }]);
});

test('an import does not bring back a part that a manager archived', async ({ organization }) => {
  const content = 'SKU,Name\nT1,Tee';
  await undoImport(organization.manager, await runImport(organization.manager, content, CATALOG));
  await runImport(organization.manager, content, CATALOG);
  const [product] = await organization.findRows('products');
  await organization.manager.applyCommand({
    kind: 'archive_product',
    product_id: product.id,
    archived: true,
  });
  expect(listProblems((await previewImport(organization.manager, content, CATALOG)).preview)).toEqual([
    '2: This part is archived. Restore it first.',
  ]);
});

test("a second manager's undo does not take back the file's next import", async ({ organization }) => {
  const { importState } = await importTwoBins(organization);
  const adminDraft = await previewUndo(organization.admin, importState);
  await undoImport(organization.manager, importState);
  await importTwoBins(organization);
  expect((await requestConfirmation(organization.admin, adminDraft)).json().message).toBe(
    'This import has already been undone',
  );
});

test('a draft cannot be undone', async ({ organization: { manager } }) => {
  const response = await requestUndo(manager, await previewImport(manager, TWO_BINS, BINS));
  expect(response.json().message).toBe('This import has not finished');
});
