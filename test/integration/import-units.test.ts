import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listProblems } from '../support/import-files';
import { BINS, CATALOG, previewImport, runImport } from '../support/imports';

const TUBING = { sku: 'TB-1', name: 'Tubing', unit: 'ft', unit_cost: 0.5 };
const COIL_PRICE_FILE = 'SKU,UOM,Cost\nTB-1,Coil,60';

test('a cost in another unit is listed, with a question for the factor', async ({ organization }) => {
  await organization.createBin({ ...TUBING, quantity: 80 });
  const { preview } = await previewImport(organization.manager, COIL_PRICE_FILE, CATALOG);
  expect(preview).toMatchObject({
    blocked_reason: 'Say how to convert the units',
    row_questions: { units: { questions: [{ row: 2, file_unit: 'Coil', unit: 'ft', answer: null }] } },
    problems: [{ row: 2, is_skipped: true }],
  });
});

test('the factor converts the cost, and the part keeps its unit', async ({ organization }) => {
  await organization.createBin({ ...TUBING, quantity: 80 });
  await runImport(organization.manager, COIL_PRICE_FILE, { ...CATALOG, unit_answers: { 2: 100 } });
  expect(await organization.findRows('products')).toMatchObject([{ unit: 'ft', unit_cost: 0.6 }]);
});

test('another spelling of the unit asks nothing', async ({ organization }) => {
  await organization.createBin(TUBING);
  await runImport(organization.manager, 'SKU,UOM,Cost\nTB-1,FEET,0.55', CATALOG);
  expect(await organization.findRows('products')).toMatchObject([{ unit: 'ft', unit_cost: 0.55 }]);
});

test('a part with no history takes the unit together with its cost', async ({ organization }) => {
  await organization.createProduct(TUBING);
  await runImport(organization.manager, COIL_PRICE_FILE, CATALOG);
  expect(await organization.findRows('products')).toMatchObject([{ unit: 'Coil', unit_cost: 60 }]);
});

test('one factor converts the quantities and levels of all the rows of a part', async ({ organization }) => {
  await organization.createProduct(TUBING);
  const content = 'Location,SKU,Unit,Quantity,Min\nVan 1,TB-1,coil,2,0.5\nVan 2,TB-1,Coils,1,1';
  await runImport(organization.manager, content, { ...BINS, unit_answers: { 2: 100 } });
  const bins = await organization.findRows('bins');
  expect(bins.map((bin) => [bin.quantity, bin.min_level]).sort()).toEqual([
    [100, 100],
    [200, 50],
  ]);
});

test('a conversion that needs a third decimal skips its row', async ({ organization }) => {
  await organization.createProduct(TUBING);
  const content = 'Location,SKU,Unit,Quantity\nVan 1,TB-1,m,1';
  const { preview } = await previewImport(organization.manager, content, {
    ...BINS,
    unit_answers: { 2: 3.281 },
  });
  expect(listProblems(preview)).toEqual([
    '2: It cannot be converted to ft. The quantity can have at most 2 decimals.',
  ]);
});

test('a file from before a change of unit asks for the factor', async ({ organization }) => {
  const { product_id } = await organization.createBin({ ...TUBING, unit: 'Coil', quantity: 2 });
  await organization.manager.applyCommand({
    kind: 'change_unit',
    product_id,
    unit: 'ft',
    conversion: { qty: 1, replacement_qty: 100 },
  });
  const { preview } = await previewImport(organization.manager, COIL_PRICE_FILE, CATALOG);
  expect(preview.row_questions.units.open_count).toBe(1);
});

test.for(['Price UOM', 'Purchase unit'])(
  'a cost in another "%s" asks for the factor',
  async (header, { organization }) => {
    await organization.createBin(TUBING);
    const { preview } = await previewImport(
      organization.manager,
      `SKU,${header},Cost\nTB-1,Coil,60`,
      CATALOG,
    );
    expect(preview.blocked_reason).toBe('Say how to convert the units');
  },
);
