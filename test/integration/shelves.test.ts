import { randomUUID } from 'node:crypto';
import { findProductBins } from '@fti/domain/ledger/bins';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { buildTransfer } from '../support/movement-commands';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

/** Each `buildFirst` names no shelf, and each `buildNext` depends on the bin that the device predicted for it. */
const SCENARIOS = [
  {
    kind: 'accept_receipt',
    async buildFirst(organization, product_id) {
      const lines = [{ description: 'ELBOW', qty: 4, unit_cost: 1 }];
      return buildAcceptReceipt(await createReadReceipt(organization, { lines }), {}, [{ product_id }]);
    },
    buildNext: (bin) => buildIssue(bin, 4),
  },
  {
    kind: 'transfer',
    async buildFirst(organization, product_id) {
      const bin = await organization.createBin({ location_id: organization.warehouseId, product_id });
      return { to_location_id: organization.vanId, lines: [{ bin_id: bin.id, qty: 4 }] };
    },
    buildNext: (bin) => buildIssue(bin, 4),
  },
  {
    kind: 'add_proposal_line',
    buildFirst: ({ vanId }, product_id) => ({ location_id: vanId, product_id, qty: 4 }),
    buildNext: (bin) => ({ kind: 'edit_proposal_line', bin_id: bin.id, qty: 2 }),
  },
  {
    kind: 'create_external_order',
    buildFirst: ({ vanId }, product_id) => ({
      order_id: randomUUID(),
      location_id: vanId,
      lines: [{ product_id, qty: 4 }],
    }),
    buildNext(bin, snapshot) {
      const [{ id, order_id }] = snapshot.findRows('order_lines', { bin_id: bin.id });
      return { kind: 'receive_order', order_id, lines: [{ order_line_id: id, qty: 4 }] };
    },
  },
  {
    kind: 'set_bins',
    buildFirst: ({ vanId }, product_id) => ({ location_id: vanId, lines: [{ product_id, opening_qty: 4 }] }),
    buildNext: (bin) => buildIssue(bin, 4),
  },
];

describe.for([
  { binState: 'new', knownCodes: [] },
  { binState: 'existing', knownCodes: ['B'] },
])('a product gets another shelf while a device uses its $binState bin offline', ({ knownCodes }) => {
  test.for(SCENARIOS)(
    'the command after $kind applies',
    async ({ kind, buildFirst, buildNext }, { organization }) => {
      const product_id = await organization.createProduct();
      for (const code of knownCodes) await organization.createBin({ product_id, code, quantity: 0 });
      const firstCommand = { kind, ...(await buildFirst(organization, product_id)) };
      const device = await createSyncedDevice(organization.manager);
      await device.queueCommand(firstCommand);
      const [predictedBin] = findProductBins(device.snapshot, organization.vanId, product_id);
      await device.queueCommand(buildNext(predictedBin, device.snapshot));
      await organization.createBin({ product_id, code: 'A', quantity: 0 });

      await device.synchronize();

      expect(
        await organization.findRows('command_results', { member_id: organization.manager.id }),
      ).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    },
  );
});

test("a device's drop-off goes to the product's existing bin, which the device does not hold", async ({
  organization,
}) => {
  const { warehouseId, technician } = organization;
  const bin = await organization.createBin();
  const warehouseBin = await organization.createBin({ location_id: warehouseId, product_id: bin.product_id });
  const device = await createSyncedDevice(technician);
  await device.queueCommand({
    kind: 'transfer',
    to_location_id: warehouseId,
    lines: [{ bin_id: bin.id, qty: 4 }],
  });

  await device.synchronize();

  expect(await organization.getQuantity(warehouseBin)).toBe(9);
});

test.for([
  ['add_bin', ({ location_id, product_id }) => ({ location_id, product_id, code: 'a1' })],
  ['set_bins', ({ location_id, product_id }) => ({ location_id, lines: [{ product_id, code: 'a1' }] })],
  ['move_bin', ({ id }) => ({ bin_id: id, code: 'a1' })],
  [
    'transfer',
    ({ id, location_id }) => ({
      to_location_id: location_id,
      to_code: 'a1',
      lines: [{ bin_id: id, qty: 1 }],
    }),
  ],
])('%s reads shelf "a1" as the existing "A1"', async ([kind, buildPayload], { organization }) => {
  const { product_id } = await organization.createBin({ code: 'A1' });
  const bin = await organization.createBin({ product_id, code: 'B' });

  await organization.manager.applyCommand({ kind, ...buildPayload(bin) });

  expect((await organization.findRows('bins')).map(({ code }) => code).sort()).toEqual(['A1', 'B']);
});

test('a shelf that is chosen after its bin has moved away is used again', async ({ organization, clock }) => {
  const { manager, vanId, warehouseId } = organization;
  const bin = await organization.createBin({ code: 'A1' });
  const source = await organization.createBin({ location_id: warehouseId, product_id: bin.product_id });
  await manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'C3' });
  clock.advanceTime({ minutes: 1 });

  await manager.applyCommand(buildTransfer(source, 1, vanId, { to_code: 'A1' }));

  expect(await organization.findRows('bins', { code: 'A1', archived: false })).toMatchObject([
    { quantity: 1 },
  ]);
});
