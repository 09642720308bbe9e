import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { buildAdjust } from '../support/commands';
import { test } from '../support/fixtures';
import { listProblems } from '../support/import-files';
import {
  BINS,
  buildBinsFile,
  CATALOG,
  finishImport,
  listStock,
  previewImport,
  runImport,
} from '../support/imports';

const ORIGINAL_FILE = buildBinsFile(
  'Van 1,03,0075,Gate valve,8.50,4,1,',
  'Van 1,04,8-32,Set screw,0.25,60,10,',
  'Van 1,2-5,BELT-40,Fan belt,6.00,5,2,',
  'Van 1,K1,MOTOR-5,Blower motor,210.00,1,0,',
);
/** A spreadsheet has saved it, after one minimum and one shelf were edited. */
const RESAVED_FILE = buildBinsFile(
  'Van 1,3,75,Gate valve,8.5,4,2,',
  'Van 1,4,Aug-32,Set screw,0.25,60,10,',
  'Van 1,5-Feb,BELT-40,Fan belt,6,5,2,',
  'Van 1,K2,MOTOR-5,Blower motor,210,1,0,',
);
const ORIGINAL_STOCK = [
  'Van 1 03 0075: 4',
  'Van 1 04 8-32: 60',
  'Van 1 2-5 BELT-40: 5',
  'Van 1 K1 MOTOR-5: 1',
];

test('a resaved file changes the edited level, and asks only about the edited shelf', async ({
  organization,
}) => {
  await runImport(organization.manager, ORIGINAL_FILE, BINS);
  const draft = await previewImport(organization.manager, RESAVED_FILE, BINS);
  await finishImport(organization.manager, draft);
  expect(draft.preview).toMatchObject({
    row_counts: { created: 0, changed: 1, unchanged: 2, skipped: 1 },
    changed_rows: [{ detail: 'Van 1 · 03 · Min 1 → 2' }],
    row_questions: { shelves: { questions: [{ row: 5, code: 'K2', moved_from_code: 'K1', answer: null }] } },
  });
  expect(await listStock(organization)).toEqual(ORIGINAL_STOCK);
});

test.for([
  ['moved', ['Van 1 K2 MOTOR-5: 1']],
  ['second_shelf', ['Van 1 K1 MOTOR-5: 1', 'Van 1 K2 MOTOR-5: 1']],
  ['skip', ['Van 1 K1 MOTOR-5: 1']],
])('the answer "%s" leaves %j', async ([answer, expectedStock], { organization }) => {
  await runImport(organization.manager, ORIGINAL_FILE, BINS);
  await runImport(organization.manager, RESAVED_FILE, { ...BINS, shelf_answers: { 5: answer } });
  expect(await listStock(organization)).toEqual([...ORIGINAL_STOCK.slice(0, 3), ...expectedStock]);
});

test('the original file matches what its resaved copy created', async ({ organization }) => {
  await runImport(organization.manager, buildBinsFile('Van 1,3,75,Gate valve,8.5,4,,'), BINS);
  const { preview } = await previewImport(
    organization.manager,
    buildBinsFile('Van 1,03,0075,Gate valve,8.50,4,,'),
    BINS,
  );
  expect(preview.blocked_reason).toBe('Nothing to change');
});

test('the answer for a row overrides the answer for all', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', quantity: 5 });
  await organization.createBin({ sku: 'C1', quantity: 2 });
  await runImport(organization.manager, buildBinsFile('Van 1,B,T1,,,5,,', 'Van 1,B,C1,,,3,,'), {
    ...BINS,
    shelf_rule: 'moved',
    shelf_answers: { 3: 'second_shelf' },
  });
  expect(await listStock(organization)).toEqual(['Van 1 A C1: 2', 'Van 1 B C1: 3', 'Van 1 B T1: 5']);
});

test('an empty bin that moved keeps its minimum, takes the stock, and is not proposed', async ({
  organization,
}) => {
  await organization.createBin({ sku: 'T1', code: 'A1', quantity: 0, min_level: 10 });
  await runImport(organization.manager, buildBinsFile('Van 1,A2,T1,,,30,,'), {
    ...BINS,
    shelf_rule: 'moved',
  });
  await organization.manager.pushCommand({ kind: 'propose_restock', location_id: organization.vanId });
  expect(await organization.findRows('bins', { archived: false })).toMatchObject([
    { code: 'A2', quantity: 30, min_level: 10 },
  ]);
  expect(await organization.findRows('orders', { status: 'proposed' })).toEqual([]);
});

test('a file with nothing but an open shelf question cannot be confirmed', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', code: 'A1', quantity: 0, min_level: 10 });
  const { preview } = await previewImport(
    organization.manager,
    'Location,Shelf,SKU,Quantity\nVan 1,A2,T1,30',
    BINS,
  );
  expect(preview.blocked_reason).toBe('Say whether the parts moved');
});

test('an empty bin gets no opening stock unasked while another shelf holds the part', async ({
  organization,
}) => {
  const { product_id } = await organization.createBin({ sku: 'T1', code: 'A1', quantity: 30 });
  await organization.createBin({ product_id, code: 'A2', quantity: 0 });
  const { preview } = await previewImport(organization.manager, buildBinsFile('Van 1,A2,T1,,,30,,'), BINS);
  expect(listProblems(preview)).toEqual([
    '2: Van 1 already holds this part on A1. Say whether A2 is a second shelf.',
  ]);
});

test('a shelf that the file also lists is not moved by the answer for all', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', quantity: 5 });
  const content = buildBinsFile('Van 1,B,T1,,,3,,', 'Van 1,A,T1,,,5,,');
  const { preview } = await previewImport(organization.manager, content, { ...BINS, shelf_rule: 'moved' });
  expect(preview.row_questions.shelves.questions).toMatchObject([{ moved_from_code: null, answer: null }]);
});

test('two moved shelves of one part are paired by their quantities', async ({ organization }) => {
  const { product_id } = await organization.createBin({ sku: 'T1', code: 'A', quantity: 5, min_level: 1 });
  await organization.createBin({ product_id, code: 'B', quantity: 9, min_level: 2 });
  await runImport(organization.manager, buildBinsFile('Van 1,C,T1,,,9,,', 'Van 1,D,T1,,,5,,'), {
    ...BINS,
    shelf_rule: 'moved',
  });
  expect(await organization.findRows('bins', { code: 'C' })).toMatchObject([{ quantity: 9, min_level: 2 }]);
});

test('a used bin moves with the stock that it has', async ({ organization }) => {
  const bin = await organization.createBin({ sku: 'T1', quantity: 5 });
  await organization.technician.applyCommand(buildAdjust(bin, -1));
  await runImport(organization.manager, buildBinsFile('Van 1,B,T1,,,5,,'), { ...BINS, shelf_rule: 'moved' });
  expect(await listStock(organization)).toEqual(['Van 1 B T1: 4']);
});

test('a shelf that the part gets after the preview stops the row', async ({ organization }) => {
  const product_id = await organization.createProduct({ sku: 'T1' });
  const draft = await previewImport(organization.manager, buildBinsFile('Van 1,B,T1,,,5,,'), BINS);
  await organization.createBin({ product_id, quantity: 5 });
  const { rejections } = await finishImport(organization.manager, draft);
  expect(rejections).toMatchObject([{ detail: 'Van 1 now holds this part on A' }]);
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 5']);
});

test('a quantity with no shelf corrects none of several shelves', async ({ organization }) => {
  const { product_id } = await organization.createBin({ sku: 'T1', code: 'A', quantity: 5 });
  await organization.createBin({ product_id, code: 'B', quantity: 9 });
  const { preview } = await previewImport(organization.manager, buildBinsFile('Van 1,,T1,,,15,,'), BINS);
  expect(listProblems(preview)).toEqual([
    '2: This part is on several shelves here, so its quantity is left out. Name the shelf.',
  ]);
});

test.for([
  [
    'another SKU for a part that the van holds',
    'Van 1,A,GV-1,Gate valve,8,4,,',
    'already holds a part of this name',
  ],
  ['a shortened SKU and an edited name', 'Van 1,A,75,Brass gate valve,8,4,,', 'SKU 75 may be 0075'],
  ['a SKU that became a date', 'Van 1,A,12-Mar,Washer,1,4,,', 'SKU “12-Mar” was turned into a date'],
  ['a shelf that became a date', 'Van 1,4-Jul,W1,Washer,1,4,,', 'Shelf “4-Jul” was turned into a date'],
])('a row with %s is skipped', async ([, line, cause], { organization }) => {
  await organization.createBin({ sku: '0075', name: 'Gate valve', quantity: 4 });
  const { preview } = await previewImport(organization.manager, buildBinsFile(line), BINS);
  expect(preview.problems).toMatchObject([{ detail: expect.stringContaining(cause), is_skipped: true }]);
});

test('a new row in a resaved file goes on the shelf as the van spells it', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', code: '2-5' });
  await runImport(organization.manager, buildBinsFile('Van 1,5-Feb,W1,Washer,1,4,,'), BINS);
  expect(await listStock(organization)).toContain('Van 1 2-5 W1: 4');
});

test('the apostrophes of a CSV export are ignored in a workbook that was saved from it', async ({
  organization,
}) => {
  await organization.createBin({ sku: '-5', name: '+GF+ union', quantity: 4 });
  const workbook = writeExcelFile([
    ['Location', 'SKU', 'Name', 'Quantity'],
    ['Van 1', "'-5", "'+GF+ union", 4],
  ]);
  const { preview } = await previewImport(organization.manager, await workbook.toBuffer(), BINS);
  expect(preview).toMatchObject({ blocked_reason: 'Nothing to change', problems: [] });
});

test('two SKUs that a spreadsheet made the same are told apart by name', async ({ organization }) => {
  await organization.createProduct({ sku: '0017', name: 'Tee', unit_cost: 1 });
  await organization.createProduct({ sku: '17', name: 'Cap', unit_cost: 9 });
  const { preview } = await previewImport(organization.manager, 'SKU,Name,Cost\n17,Tee,1\n17,Cap,9', CATALOG);
  expect(preview.row_counts).toEqual({ created: 0, changed: 0, unchanged: 2, skipped: 0 });
});
