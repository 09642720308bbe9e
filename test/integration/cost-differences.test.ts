import { listCostDifferences } from '@fti/domain/receipts/cost-differences';
import { expect } from 'vitest';
import { buildInvoiceDecision, createAttachedInvoice, createInvoice } from '../support/documents';
import { test as baseTest } from '../support/document-fixtures';
import { readAttentionItems } from '../support/fleet';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery } from '../support/orders';
import { buildAcceptReceipt } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange, readCurrentRow } from '../support/units';

/** The catalog cost is $2. `buyElbows` accepts a store receipt for 4 at a price, and returns its line. */
const test = baseTest.extend({
  buyElbows: ({ organization, technician, clock, bin: _bin }, provide) =>
    provide(async (price) => {
      clock.advanceTime({ minutes: 1 });
      const receipt = await createInvoice(organization, 4, price, { document_kind: 'receipt' });
      await technician.applyCommand(buildAcceptReceipt(receipt));
      clock.advanceTime({ minutes: 1 });
      return receipt.lines[0];
    }),
});

async function listPrices({ manager }) {
  const { snapshot } = await createSyncedDevice(manager);
  return listCostDifferences(snapshot, snapshot.listRows('receipt_lines')).map(({ unitCost }) => unitCost);
}

function buildResolution({ id }, resolution) {
  return { kind: 'resolve_cost_differences', receipt_line_ids: [id], resolution };
}

test.for([
  [[2.5], [2.5]],
  [[2.5, 1.5], [1.5]],
  [[2.5, 2], []],
  [[0], []],
])('purchases at %j list %j', async ([prices, expectedPrices], { organization, buyElbows }) => {
  for (const price of prices) await buyElbows(price);

  expect(await listPrices(organization)).toEqual(expectedPrices);
});

test('the attention list has what was paid beyond the catalog', async ({ organization, buyElbows }) => {
  await buyElbows(2.5);

  expect(await readAttentionItems(organization, 'cost_differences')).toMatchObject([{ value: 2 }]);
});

test('"Update cost" records a cost change', async ({ organization, manager, buyElbows }) => {
  await manager.applyCommand(buildResolution(await buyElbows(2.5), 'update'));

  expect(await organization.findRows('cost_changes')).toMatchObject([
    { previous_unit_cost: 2, unit_cost: 2.5 },
  ]);
  expect(await listPrices(organization)).toEqual([]);
});

test('"Update cost" follows a change of unit', async ({ organization, manager, bin, buyElbows }) => {
  const line = await buyElbows(2.5);
  await manager.applyCommand(buildUnitChange(bin));

  await manager.applyCommand(buildResolution(line, 'update'));

  expect(await readCurrentRow(organization, 'products', bin.product_id)).toMatchObject({ unit_cost: 0.025 });
});

test.for([
  [2.5, []],
  [3, [3]],
])(
  'after $2.50 is dismissed, a purchase at $%d lists %j',
  async ([price, expectedPrices], { organization, manager, buyElbows }) => {
    await manager.applyCommand(buildResolution(await buyElbows(2.5), 'dismiss'));

    await buyElbows(price);

    expect(await listPrices(organization)).toEqual(expectedPrices);
  },
);

test('a cost that a manager has set since is left alone', async ({
  organization,
  manager,
  bin,
  buyElbows,
}) => {
  await buyElbows(2.5);

  await manager.applyCommand({ kind: 'update_product', product_id: bin.product_id, unit_cost: 2.2 });

  expect(await listPrices(organization)).toEqual([]);
});

test('a reversed purchase is not listed', async ({ organization, manager, buyElbows }) => {
  await buyElbows(2.5);

  await manager.applyCommand(buildReversal((await organization.findRows('movements'))[0], 4));

  expect(await listPrices(organization)).toEqual([]);
});

test.for([
  ['disputed', []],
  ['accepted', [2.25]],
])('a %s invoice lists %j', async ([status, expectedPrices], { organization, technician, manager, line }) => {
  await technician.applyCommand(buildDelivery(line, 60));

  await manager.applyCommand(
    buildInvoiceDecision(await createAttachedInvoice(organization, 60, 2.25), status),
  );

  expect(await listPrices(organization)).toEqual(expectedPrices);
});
