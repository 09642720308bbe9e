import { randomUUID } from 'node:crypto';
import { undoTransfer } from '@fti/mobile/data/undo-transfer';
import { expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { takeTimestamp, test as baseTest } from '../support/counts';
import { applyMovement, buildTransfer } from '../support/movement-commands';
import { createSyncedDevice } from '../support/test-device';

/** `bin` holds 12. `trailerBin` holds 3 of the same part, in the technician's second location. */
const test = baseTest.extend({
  async trailerBin({ organization, technician, bin, clock }, provide) {
    const location_id = await organization.createLocation('Trailer', [technician]);
    const trailerBin = await organization.createBin({ location_id, product_id: bin.product_id, quantity: 3 });
    clock.advanceTime({ minutes: 1 });
    await provide(trailerBin);
  },
});

/** Queues a transfer of 4, answering yes to any count question, then its undo. */
async function transferAndUndo(device, bin, destinationBin) {
  const client_id = randomUUID();
  await device.submitCommand(buildTransfer(bin, 4, destinationBin.location_id, { client_id }));
  await undoTransfer(device.client, client_id);
}

function buildUndo(movement) {
  return { kind: 'undo_transfer', transfer_id: movement.client_id, movement_ids: [movement.id] };
}

test('a technician undoes a transfer offline', async ({ organization, technician, bin, trailerBin }) => {
  const device = await createSyncedDevice(technician);

  await transferAndUndo(device, bin, trailerBin);
  expect([device.getQuantity(bin), device.getQuantity(trailerBin)]).toEqual([12, 3]);
  await device.synchronize();

  expect([await organization.getQuantity(bin), await organization.getQuantity(trailerBin)]).toEqual([12, 3]);
});

test('undoing a transfer dated before a count restores the variance, not the stock', async ({
  organization,
  technician,
  bin,
  trailerBin,
  clock,
}) => {
  await technician.applyCommand(buildCount(bin, 8, takeTimestamp(clock)));
  await technician.applyCommand(buildCount(trailerBin, 3, takeTimestamp(clock)));
  const device = await createSyncedDevice(technician);

  await transferAndUndo(device, bin, trailerBin);
  expect([device.getQuantity(bin), device.getQuantity(trailerBin)]).toEqual([8, 3]);
  await device.synchronize();

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 8, last_count_variance: -4 });
  expect(await organization.getRow('bins', trailerBin.id)).toMatchObject({
    quantity: 3,
    last_count_variance: 0,
  });
});

test('undoing a transfer dated before an open count restores that variance too', async ({
  organization,
  technician,
  bin,
  trailerBin,
  clock,
}) => {
  const count = buildCount(bin, 8, takeTimestamp(clock));
  const cycle_count_id = await technician.applyCommand({ ...count, kind: 'submit_count' });
  const device = await createSyncedDevice(technician);
  await transferAndUndo(device, bin, trailerBin);
  await device.synchronize();

  await technician.applyCommand({ ...count, cycle_count_id });

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 8, last_count_variance: -4 });
});

test('a transfer is undone only once', async ({ organization, technician, bin, trailerBin }) => {
  const undo = buildUndo(
    await applyMovement(organization, bin, buildTransfer(bin, 1, trailerBin.location_id)),
  );

  const results = await technician.pushCommands([undo, undo]);

  expect(results).toMatchObject([{ status: 'applied' }, { reason: 'All of this has been reversed' }]);
});

test('parts that the destination has used cannot be moved back', async ({
  organization,
  technician,
  bin,
  trailerBin,
}) => {
  const movement = await applyMovement(organization, bin, buildTransfer(bin, 4, trailerBin.location_id));
  await technician.applyCommand(buildIssue(trailerBin, 5));

  expect((await technician.pushCommand(buildUndo(movement))).reason).toBe('Only 2 on hand');
});

test('a drop-off cannot be undone', async ({ organization, technician, bin }) => {
  const movement = await applyMovement(organization, bin, buildTransfer(bin, 4, organization.warehouseId));

  expect((await technician.pushCommand(buildUndo(movement))).code).toBe('location_unavailable');
});

test("a technician cannot undo somebody else's transfer", async ({
  organization,
  technician,
  bin,
  trailerBin,
}) => {
  const transfer = buildTransfer(bin, 4, trailerBin.location_id);
  const movement = await applyMovement(organization, bin, transfer, organization.manager);

  expect((await technician.pushCommand(buildUndo(movement))).code).toBe('forbidden');
});
