import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fti/domain/primitives/limits';
import { expect } from 'vitest';
import { buildCount } from '../support/commands';
import { test } from '../support/fixtures';
import { applyMovement, buildTransfer } from '../support/movement-commands';
import { createSyncedDevice } from '../support/test-device';

const WAREHOUSE_QUANTITY = 7310.25;

async function createBins(organization, vanQuantity = 5) {
  const vanBin = await organization.createBin({ quantity: vanQuantity });
  const warehouseBin = await organization.createBin({
    location_id: organization.warehouseId,
    product_id: vanBin.product_id,
    code: 'W1',
    quantity: WAREHOUSE_QUANTITY,
  });
  const buildDropOff = (qty, fields) => buildTransfer(vanBin, qty, organization.warehouseId, fields);
  return { vanBin, warehouseBin, buildDropOff };
}

test('a transfer of several parts posts linked pairs in one group', async ({ organization }) => {
  const bins = [await organization.createBin(), await organization.createBin({ name: 'Wax ring' })];
  const lines = bins.map((bin) => ({ bin_id: bin.id, qty: 1.25 }));

  const transfer_group = await organization.technician.applyCommand({
    kind: 'transfer',
    to_location_id: organization.warehouseId,
    lines,
  });

  const legs = await organization.findRows('movements', { transfer_group });
  expect(legs).toHaveLength(4);
  for (const leg of legs) {
    expect(legs.find(({ id }) => id === leg.paired_movement_id)).toMatchObject({
      product_id: leg.product_id,
      location_id: leg.paired_location_id,
      qty_delta: -leg.qty_delta,
    });
  }
});

test('a part goes to its existing bin when no shelf is named', async ({ organization }) => {
  const { warehouseBin, buildDropOff } = await createBins(organization);

  await organization.technician.applyCommand(buildDropOff(4));

  expect(await organization.getQuantity(warehouseBin)).toBe(WAREHOUSE_QUANTITY + 4);
});

test('a named shelf gets a new bin', async ({ organization }) => {
  const { buildDropOff } = await createBins(organization);

  await organization.technician.applyCommand(buildDropOff(4, { to_code: ' Returns ' }));

  expect(await organization.findRows('bins', { code: 'RETURNS' })).toMatchObject([
    { location_id: organization.warehouseId, quantity: 4 },
  ]);
});

test.for([
  ['is short', { qty: 6 }, 'Only 5 on hand'],
  ['has a third decimal', { qty: 1.005 }, 'The quantity can have at most 2 decimals'],
  ['is negative', { qty: -1 }, 'The quantity must be greater than 0'],
  ['names an unknown bin', { bin_id: randomUUID() }, 'That bin is not in a location assigned to you'],
])('a transfer moves nothing when one line %s', async ([, lineFields, reason], { organization }) => {
  const command = (await createBins(organization)).buildDropOff(4);
  command.lines.push({
    bin_id: (await organization.createBin({ name: 'Wax ring' })).id,
    qty: 1,
    ...lineFields,
  });
  const binsBefore = await organization.findRows('bins');

  expect(await organization.technician.pushCommand(command)).toMatchObject({ status: 'rejected', reason });
  expect(await organization.findRows('bins')).toEqual(binsBefore);
});

test('a transfer to the same bin is refused', async ({ organization }) => {
  const bin = await organization.createBin();

  const result = await organization.technician.pushCommand(buildTransfer(bin, 1, organization.vanId));

  expect(result.reason).toBe('1/2 in. PEX elbow is already on shelf A');
});

test('a technician cannot transfer to a van that is not open for drop-offs', async ({ organization }) => {
  const bin = await organization.createBin();

  const result = await organization.technician.pushCommand(buildTransfer(bin, 1, organization.otherVanId));

  expect(result.code).toBe('location_unavailable');
});

test('taking from a drop-off is refused in the same words whatever it holds', async ({ organization }) => {
  const { warehouseBin } = await createBins(organization);

  const results = await organization.technician.pushCommands(
    [1, WAREHOUSE_QUANTITY + 1].map((qty) => buildTransfer(warehouseBin, qty, organization.vanId)),
  );

  expect(results.map(({ reason }) => reason)).toEqual(
    Array(2).fill('That bin is not in a location assigned to you'),
  );
});

test("a drop-off that would overflow a bin is refused without reading the bin's quantity", async ({
  organization,
}) => {
  const { buildDropOff } = await createBins(organization, LIMITS.quantity);

  const [overflowing, fitting] = await organization.technician.pushCommands([
    buildDropOff(LIMITS.quantity),
    buildDropOff(99_000_000),
  ]);

  expect(fitting).toMatchObject({ status: 'rejected', reason: overflowing.reason });
});

test("no pull or history read shows a technician the drop-off's bin or leg", async ({ organization }) => {
  const { technician, warehouseId } = organization;
  const { vanBin, warehouseBin, buildDropOff } = await createBins(organization);
  const outbound = await applyMovement(organization, vanBin, buildDropOff(4));

  for (const url of [
    '/sync/pull?since=',
    `/api/movements/${outbound.id}`,
    `/api/movements/${outbound.paired_movement_id}`,
    `/api/movements?location_id=${warehouseId}`,
  ]) {
    const { statusCode, body } = await technician.request('GET', url);
    expect(statusCode).toBe(200);
    expect(body).not.toContain(warehouseBin.id);
    expect(body).not.toContain(String(WAREHOUSE_QUANTITY + 4));
  }
});

test('a drop-off that the warehouse has already counted is not added twice', async ({
  organization,
  clock,
}) => {
  const { warehouseBin, buildDropOff } = await createBins(organization);
  const occurred_at = clock.now().toISOString();
  clock.advanceTime({ hours: 1 });
  await organization.manager.applyCommand(
    buildCount(warehouseBin, WAREHOUSE_QUANTITY + 4, clock.now().toISOString()),
  );

  await organization.technician.applyCommand(buildDropOff(4, { occurred_at }));

  expect(await organization.getRow('bins', warehouseBin.id)).toMatchObject({
    quantity: WAREHOUSE_QUANTITY + 4,
    last_count_variance: 0,
  });
});

test('a double tap, a lost reply and a retry give one transfer', async ({ organization }) => {
  const { vanBin, buildDropOff } = await createBins(organization);
  let pushCount = 0;
  const device = await createSyncedDevice(organization.technician, {
    async fetch(url, options) {
      const response = await fetch(url, options);
      if (url.endsWith('/sync/push') && ++pushCount === 1) throw new TypeError('Network request failed');
      return response;
    },
  });
  const command = buildDropOff(2, { client_id: randomUUID() });

  await Promise.all([device.queueCommand(command), device.queueCommand(command)]);
  await device.synchronize();
  await device.synchronize();

  expect(await organization.findRows('movements', { type: 'transfer_in' })).toHaveLength(1);
  expect(device.snapshot.pendingCommands).toEqual([]);
  expect(device.getQuantity(vanBin)).toBe(3);
});
