import { expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { takeTimestamp, test as baseTest } from '../support/counts';
import { buildTransfer } from '../support/movement-commands';
import { queueResend } from '../support/rejections';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  /** The result of an issue of 13 from the `bin` of 12, ten minutes ago. */
  async rejected({ organization, technician, bin, clock }, provide) {
    takeTimestamp(clock);
    const { client_id } = await technician.pushCommand(buildIssue(bin, 13));
    takeTimestamp(clock);
    await provide(await organization.getRow('command_results', client_id));
  },
});

function buildResend(rejected, bin, qty) {
  return buildIssue(bin, qty, { replaces_client_id: rejected.id });
}

test('the device and the server date a resend from the rejected command', async ({
  organization,
  technician,
  bin,
  rejected,
}) => {
  const device = await createSyncedDevice(technician);

  const issueId = await queueResend(device, buildIssue(bin, 2));
  expect(device.snapshot.getRow('issues', issueId).occurred_at).toBe(rejected.occurred_at);
  await device.synchronize();

  expect((await organization.getRow('issues', issueId)).occurred_at).toBe(rejected.occurred_at);
});

test('a second resend keeps the first time', async ({ organization, technician, bin, rejected }) => {
  const { client_id } = await technician.pushCommand(buildResend(rejected, bin, 14));

  const issueId = await technician.applyCommand(buildIssue(bin, 2, { replaces_client_id: client_id }));

  expect((await organization.getRow('issues', issueId)).occurred_at).toBe(rejected.occurred_at);
});

test('a resend that a manager applies keeps the first time', async ({
  organization,
  technician,
  bin,
  rejected,
}) => {
  await unassignVan(organization);
  const { client_id } = await technician.pushCommand(buildResend(rejected, bin, 2));

  await organization.manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: client_id });

  expect((await organization.getRow('issues', client_id)).occurred_at).toBe(rejected.occurred_at);
});

test("a resend does not move the phone's next command back", async ({
  organization,
  technician,
  bin,
  clock,
  rejected,
}) => {
  const misdatedIssue = buildIssue(bin, 1, { occurred_at: rejected.occurred_at });

  const [, { client_id }] = await technician.pushCommands([buildResend(rejected, bin, 2), misdatedIssue]);

  expect((await organization.getRow('issues', client_id)).occurred_at).toBe(clock.now().toISOString());
});

test('a resend explains a count that found its parts missing', async ({
  organization,
  technician,
  bin,
  clock,
  rejected,
}) => {
  await technician.applyCommand(buildCount(bin, 2, takeTimestamp(clock)));

  await technician.applyCommand(buildResend(rejected, bin, 10));

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 2, last_count_variance: 0 });
});

test('a resend explains that count after the bin has moved', async ({
  organization,
  technician,
  bin,
  clock,
  rejected,
}) => {
  await technician.applyCommand(buildCount(bin, 8, takeTimestamp(clock)));
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });
  const [newBin] = await organization.findRows('bins', { code: 'B' });
  takeTimestamp(clock);

  await technician.applyCommand(buildResend(rejected, newBin, 4));

  expect(await organization.getRow('bins', newBin.id)).toMatchObject({ quantity: 8, last_count_variance: 0 });
});

test('a resend in a new unit explains a count in the old one', async ({
  organization,
  technician,
  bin,
  clock,
  rejected,
}) => {
  await technician.applyCommand(buildCount(bin, 8, takeTimestamp(clock)));
  const conversion = { qty: 1, replacement_qty: 100 };
  await organization.manager.applyCommand({
    kind: 'change_unit',
    product_id: bin.product_id,
    unit: 'ft',
    conversion,
  });
  const [newBin] = await organization.findRows('bins', { archived: false });
  takeTimestamp(clock);

  await technician.applyCommand(buildResend(rejected, newBin, 400));

  expect(await organization.getRow('bins', newBin.id)).toMatchObject({
    quantity: 800,
    last_count_variance: 0,
  });
});

test('a resent transfer explains a count of its destination after that bin has moved', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const location_id = await organization.createLocation('Trailer', [technician]);
  const trailerBin = await organization.createBin({ location_id, product_id: bin.product_id, quantity: 3 });
  takeTimestamp(clock);
  const device = await createSyncedDevice(technician);
  await device.queueCommand(buildTransfer(bin, 12, location_id));
  await organization.manager.applyCommand(buildIssue(bin, 1));
  await device.synchronize();
  takeTimestamp(clock);
  await technician.applyCommand(buildCount(trailerBin, 7, takeTimestamp(clock)));
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: trailerBin.id, code: 'B' });
  takeTimestamp(clock);
  await device.synchronize();

  await queueResend(device, buildTransfer(bin, 4, location_id));
  await device.synchronize();

  expect(await organization.findRows('bins', { code: 'B' })).toMatchObject([
    { quantity: 7, last_count_variance: 0 },
  ]);
});

test('a line whose stock was recorded only after a count is taken after it, and the others before', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const emptyBin = await organization.createBin({ name: 'Stop', quantity: 0 });
  const issue = buildIssue(bin, 2, {
    lines: [
      { bin_id: bin.id, qty: 2 },
      { bin_id: emptyBin.id, qty: 1 },
    ],
  });
  takeTimestamp(clock);
  await technician.pushCommand(issue);
  takeTimestamp(clock);
  await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
  await technician.applyCommand(buildCount(emptyBin, 0, takeTimestamp(clock)));
  await technician.applyCommand(buildAdjust(emptyBin, 1));
  const device = await createSyncedDevice(technician);

  await queueResend(device);
  expect([device.getQuantity(bin), device.getQuantity(emptyBin)]).toEqual([10, 0]);
  await device.synchronize();

  expect([await organization.getQuantity(bin), await organization.getQuantity(emptyBin)]).toEqual([10, 0]);
});

test('a resent transfer can move stock that was recorded only after a count', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const transfer = buildTransfer(bin, 13, organization.warehouseId);
  const { client_id } = await technician.pushCommand(transfer);
  takeTimestamp(clock);
  await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock)));
  await technician.applyCommand(buildAdjust(bin, 1));

  await technician.applyCommand({ ...transfer, replaces_client_id: client_id });

  expect(await organization.getQuantity(bin)).toBe(0);
});

test('an entry of a resent count keeps the time at which it was recounted', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const { client_id } = await technician.pushCommand(buildCount(bin, -1, takeTimestamp(clock)));
  takeTimestamp(clock);
  const recountedAt = takeTimestamp(clock);

  await technician.applyCommand(buildCount(bin, 9, recountedAt, { replaces_client_id: client_id }));

  expect((await organization.getRow('bins', bin.id)).last_counted_at).toBe(recountedAt);
});
