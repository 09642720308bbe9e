import { expect } from 'vitest';
import { buildAdjust, buildCount } from '../support/commands';
import { test } from '../support/fixtures';
import { BINS, buildBinsFile, finishImport, listStock, previewImport, runImport } from '../support/imports';

function buildCorrection({ location_id, product_id, code, quantity }, opening_qty) {
  return {
    kind: 'set_bins',
    location_id,
    lines: [{ product_id, code, opening_qty, replaced_opening_qty: quantity }],
  };
}

test.for([
  [400, 40, -720],
  [40, 400, 720],
  [40, 0, -80],
])(
  'a corrected file turns an opening stock of %d into %d',
  async ([wrongQuantity, quantity, expectedValue], { organization }) => {
    await runImport(organization.manager, buildBinsFile(`Van 1,A,T1,Tee,2,${wrongQuantity},,`), BINS);
    const { preview } = await runImport(
      organization.manager,
      buildBinsFile(`Van 1,A,T1,Tee,2,${quantity},,`),
      BINS,
    );
    expect(preview.opening_stock_value).toBe(expectedValue);
    expect(await listStock(organization)).toEqual([`Van 1 A T1: ${quantity}`]);
  },
);

test('a correction reverses the receipt at its cost, and adjusts nothing', async ({
  clock,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 400, unit_cost: 2 });
  clock.advanceTime({ minutes: 1 });
  await organization.manager.applyCommand({
    kind: 'update_product',
    product_id: bin.product_id,
    unit_cost: 3,
  });
  await organization.manager.applyCommand(buildCorrection(bin, 40));
  const [receipt, ...laterMovements] = await organization.findRows('movements');
  expect(laterMovements).toMatchObject([
    { type: 'receive', qty_delta: -360, unit_cost: 2, reverses_movement_id: receipt.id },
  ]);
});

test('a count that was queued before a correction finds no variance', async ({ clock, organization }) => {
  const bin = await organization.createBin({ quantity: 4 });
  clock.advanceTime({ minutes: 1 });
  const countedAt = clock.now().toISOString();
  clock.advanceTime({ minutes: 1 });
  await organization.manager.applyCommand(buildCorrection(bin, 40));
  await organization.technician.applyCommand({ ...buildCount(bin, 40, countedAt), occurred_at: countedAt });
  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 40, last_count_variance: 0 });
});

test('opening stock that was only moved can be corrected again and again', async ({ organization }) => {
  const bin = await organization.createBin({ sku: 'T1', quantity: 4 });
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });
  await organization.manager.applyCommand(buildCorrection({ ...bin, code: 'B' }, 400));
  await organization.manager.applyCommand(buildCorrection({ ...bin, code: 'B', quantity: 400 }, 3));
  expect(await listStock(organization)).toEqual(['Van 1 B T1: 3']);
});

test('the old file corrects nothing after two of its shelves were combined', async ({ organization }) => {
  const content = buildBinsFile('Van 1,A,T1,Tee,2,5,,', 'Van 1,B,T1,Tee,2,7,,');
  await runImport(organization.manager, content, BINS);
  const [bin] = await organization.findRows('bins', { code: 'A' });
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });
  expect((await previewImport(organization.manager, content, BINS)).preview.row_counts.changed).toBe(0);
});

test.for([
  ['adjusted', (bin) => [buildAdjust(bin, -1), buildAdjust(bin, 1)]],
  ['counted', (bin, now) => [buildCount(bin, 5, now)]],
])('opening stock that was %s cannot be corrected', async ([, buildCommands], { clock, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await organization.technician.pushCommands(buildCommands(bin, clock.now().toISOString()));
  expect(await organization.manager.pushCommand(buildCorrection(bin, 50))).toMatchObject({
    reason: expect.stringContaining('already has stock history'),
  });
});

test('two previews of one correction apply it once', async ({ organization }) => {
  await organization.createBin({ sku: 'T1', quantity: 4 });
  const content = buildBinsFile('Van 1,A,T1,,,40,,');
  const managerDraft = await previewImport(organization.manager, content, BINS);
  await runImport(organization.admin, content, BINS);
  await finishImport(organization.manager, managerDraft);
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 40']);
});
