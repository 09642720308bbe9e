import { randomUUID } from 'node:crypto';
import { listRecentProperties } from '@fti/mobile/data/queries/properties';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { undoIssue } from '@fti/mobile/data/undo-issue';
import { expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { applyMovement, buildCorrection, createIssuedBin } from '../support/movement-commands';
import { createSyncedDevice } from '../support/test-device';

/** Counts the bin an hour from now, and returns the fields of a command that was already in that count. */
async function countBin(organization, clock, bin, counted) {
  clock.advanceTime({ hours: 1 });
  await organization.technician.applyCommand(buildCount(bin, counted, clock.now().toISOString()));
  return { already_counted_line_ids: [(await organization.getRow('bins', bin.id)).last_count_line_id] };
}

test('lowering a quantity appends a linked movement at the original cost', async ({
  organization,
  clock,
}) => {
  const { bin, movement } = await createIssuedBin(organization);
  await organization.manager.applyCommand({
    kind: 'update_product',
    product_id: bin.product_id,
    unit_cost: 9,
  });
  clock.advanceTime({ hours: 1 });

  const correction = await applyMovement(organization, bin, buildCorrection(movement, 1));

  expect(correction).toMatchObject({
    type: 'issue',
    qty_delta: 2,
    unit_cost: 2,
    issue_id: movement.issue_id,
    reverses_movement_id: movement.id,
  });
  expect(await organization.getQuantity(bin)).toBe(4);
});

test('the same correction from two phones puts the stock back once', async ({ organization }) => {
  const { bin, movement } = await createIssuedBin(organization);

  await organization.technician.applyCommand(buildCorrection(movement, 2));
  await organization.manager.applyCommand(buildCorrection(movement, 2));

  expect(await organization.getQuantity(bin)).toBe(3);
});

test.for([
  [2, 'Only 1 still issued'],
  [-1, 'The quantity cannot be below 0'],
  [0.005, 'The quantity can have at most 2 decimals'],
])('a line lowered to 1 cannot be set to %s', async ([qty, reason], { organization }) => {
  const { movement } = await createIssuedBin(organization);
  await organization.technician.applyCommand(buildCorrection(movement, 1));

  expect(await organization.technician.pushCommand(buildCorrection(movement, qty))).toMatchObject({ reason });
});

test('a line listed twice is refused', async ({ organization }) => {
  const command = buildCorrection((await createIssuedBin(organization)).movement, 0);

  const result = await organization.technician.pushCommand({
    ...command,
    lines: [...command.lines, ...command.lines],
  });

  expect(result.reason).toBe('A part is listed twice');
});

test("another issue's line is refused", async ({ organization }) => {
  const { issue_id } = (await createIssuedBin(organization)).movement;
  const { movement } = await createIssuedBin(organization);

  const result = await organization.technician.pushCommand(buildCorrection(movement, 0, { issue_id }));

  expect(result.reason).toBe('That part is not on this issue');
});

test('a property supplied days later is not a late reduction', async ({ organization, clock }) => {
  const { issue_id } = (await createIssuedBin(organization)).movement;
  const property_id = organization.propertyId;
  clock.advanceTime({ days: 3 });

  await organization.technician.applyCommand({ kind: 'correct_issue', issue_id, property_id });

  expect(await organization.getRow('issues', issue_id)).toMatchObject({
    property_id,
    late_reduction_at: null,
  });
});

test.for([
  ['exactly 24 hours later is free', { hours: 24 }, false],
  ['1 ms after 24 hours is late from its arrival', { hours: 24, milliseconds: 1 }, true],
])('a reduction made %s, whenever it syncs', async ([, delay, isLate], { organization, clock }) => {
  const { movement } = await createIssuedBin(organization);
  clock.advanceTime(delay);
  const occurred_at = clock.now().toISOString();
  clock.advanceTime({ days: 2 });

  await organization.technician.applyCommand(buildCorrection(movement, 1, { occurred_at }));

  const issue = await organization.getRow('issues', movement.issue_id);
  expect(issue.late_reduction_at).toBe(isLate ? clock.now().toISOString() : null);
});

test('a reduction that a count already found explains its variance', async ({ organization, clock }) => {
  const { bin, movement } = await createIssuedBin(organization);
  const countFields = await countBin(organization, clock, bin, 4);
  clock.advanceTime({ hours: 1 });

  await organization.technician.applyCommand(buildCorrection(movement, 1, countFields));

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 4, last_count_variance: 0 });
});

test('dating a late reduction before an early count does not make it free', async ({
  organization,
  clock,
}) => {
  const { bin, movement } = await createIssuedBin(organization);
  const countFields = await countBin(organization, clock, bin, 4);
  clock.advanceTime({ days: 2 });

  await organization.technician.applyCommand(buildCorrection(movement, 1, countFields));

  expect((await organization.getRow('issues', movement.issue_id)).late_reduction_at).not.toBeNull();
});

test('a reduction is never dated before its issue', async ({ organization, clock }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const countFields = await countBin(organization, clock, bin, 7);
  clock.advanceTime({ hours: 1 });
  const movement = await applyMovement(organization, bin, buildIssue(bin, 2));

  await organization.technician.applyCommand(buildCorrection(movement, 0, countFields));

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 7, last_count_variance: 2 });
});

test.for(['otherVanId', 'warehouseId'])(
  'a technician cannot correct or read an issue in %s',
  async (locationKey, { organization }) => {
    const { technician, manager } = organization;
    const bin = await organization.createBin({ location_id: organization[locationKey] });
    const movement = await applyMovement(organization, bin, buildIssue(bin, 2), manager);

    expect(await technician.pushCommand(buildCorrection(movement, 0))).toMatchObject({
      code: 'location_unavailable',
    });
    expect((await technician.request('GET', `/api/issues/${movement.issue_id}`)).json()).toMatchObject({
      issues: [],
      movements: [],
    });
  },
);

test('an issue undone offline syncs as an issue and its correction', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const device = await createSyncedDevice(organization.technician);
  const client_id = randomUUID();
  await device.queueCommand(buildIssue(bin, 2, { client_id }));

  await undoIssue(device.client, client_id);
  await device.synchronize();

  expect(await organization.getQuantity(bin)).toBe(5);
  expect((await organization.getRow('issues', client_id)).undone_at).not.toBeNull();
});

test("an undone issue's property is not offered as recent", async ({ organization }) => {
  const { movement } = await createIssuedBin(organization, { property_id: organization.propertyId });
  const device = await createSyncedDevice(organization.technician);

  await undoIssue(device.client, movement.issue_id);

  expect(listRecentProperties(device.snapshot)).toEqual([]);
});

test('undoing an issue that the server rejected leaves nothing to resolve', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const { client_id } = await organization.technician.pushCommand(buildIssue(bin, 6));
  const device = await createSyncedDevice(organization.technician);

  await undoIssue(device.client, client_id);
  await device.synchronize();

  expect(listOwnOpenRejections(device.snapshot)).toEqual([]);
});

test('a correction of a merged part puts the stock back on the part that remains', async ({
  organization,
}) => {
  const { bin, movement } = await createIssuedBin(organization);
  const remainingBin = await organization.createBin({ name: 'PEX elbow, 1/2', quantity: 10 });
  await organization.manager.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: bin.product_id,
    product_id: remainingBin.product_id,
  });

  await organization.technician.applyCommand(buildCorrection(movement, 0));

  expect(await organization.getQuantity(remainingBin)).toBe(15);
});

test('a manager applies an issue from a reassigned van together with its undo', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const device = await createSyncedDevice(organization.technician);
  const issueId = randomUUID();
  await device.queueCommand(buildIssue(bin, 2, { client_id: issueId }));
  await undoIssue(device.client, issueId);
  const [applyIssue, applyUndo] = device.snapshot.pendingCommands.map(({ client_id }) => ({
    kind: 'apply_rejection',
    rejected_client_id: client_id,
  }));
  await organization.admin.applyCommand({
    kind: 'update_location',
    location_id: bin.location_id,
    assigned_member_ids: [],
  });
  await device.synchronize();

  const results = await organization.manager.pushCommands([applyUndo, applyIssue]);

  expect(results).toMatchObject([{ reason: 'Apply the issue before its correction' }, { status: 'applied' }]);
  expect((await organization.getRow('issues', issueId)).undone_at).not.toBeNull();
});
