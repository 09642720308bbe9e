import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { listCountAdjustments, takeTimestamp, test } from '../support/counts';
import { waitForScore } from '../support/scores';
import { createSyncedDevice } from '../support/test-device';

test('system 12, count 10, issue 3, then confirm gives -2 and a bin of 7', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const countedAt = takeTimestamp(clock);
  await technician.applyCommand(buildIssue(bin, 3));

  await technician.applyCommand(buildCount(bin, 10, countedAt));

  expect(await listCountAdjustments(organization)).toEqual([-2]);
  expect(await organization.getQuantity(bin)).toBe(7);
});

test('two phones that each count 10 give one -2', async ({ organization, technician, bin, clock }) => {
  const devices = [await createSyncedDevice(technician), await createSyncedDevice(organization.manager)];
  for (const device of devices) await device.queueCommand(buildCount(bin, 10, takeTimestamp(clock)));

  for (const device of devices) await device.synchronize();

  expect(await listCountAdjustments(organization)).toEqual([-2]);
  expect(devices.map((device) => device.getQuantity(bin))).toEqual([10, 10]);
});

describe('a movement made before a count and synced after it', () => {
  test('adds a linked opposite, so the bin keeps its count and penalty A falls back', async ({
    server,
    organization,
    technician,
    bin,
    clock,
  }) => {
    const occurred_at = takeTimestamp(clock);
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
    expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 20 });

    await technician.applyCommand(buildIssue(bin, 2, { occurred_at }));

    const [line] = await organization.findRows('count_lines');
    const [issue] = await organization.findRows('movements', { type: 'issue' });
    expect(await organization.findRows('movements', { offsets_movement_id: issue.id })).toMatchObject([
      { type: 'count_adjust', qty_delta: 2, count_line_id: line.id },
    ]);
    expect(await organization.getQuantity(bin)).toBe(10);
    expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 0 });
  });

  test('may take what the books held before the count', async ({ technician, bin, clock }) => {
    const occurred_at = takeTimestamp(clock);
    await technician.applyCommand(buildCount(bin, 0, takeTimestamp(clock)));

    expect(await technician.pushCommand(buildIssue(bin, 12, { occurred_at }))).toMatchObject({
      status: 'applied',
    });
  });

  test('is rejected when it takes more than the books held before the count', async ({
    technician,
    bin,
    clock,
  }) => {
    const occurred_at = takeTimestamp(clock);
    await technician.applyCommand(buildCount(bin, 50, takeTimestamp(clock)));

    expect(await technician.pushCommand(buildIssue(bin, 13, { occurred_at }))).toMatchObject({
      reason: 'Only 12 on hand',
    });
  });
});

test('an earlier count that arrives late gives the later count the opposite', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const earlierTime = takeTimestamp(clock);
  const laterId = await technician.applyCommand(buildCount(bin, 9, takeTimestamp(clock)));

  const earlierId = await technician.applyCommand(buildCount(bin, 10, earlierTime));

  expect(await organization.findRows('count_lines', { cycle_count_id: earlierId })).toMatchObject([
    { variance: -2 },
  ]);
  expect(await organization.findRows('count_lines', { cycle_count_id: laterId })).toMatchObject([
    { first_variance: -3, variance: -1 },
  ]);
  expect(await organization.getQuantity(bin)).toBe(9);
});

test('the server ignores the system quantity that a device sends', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  await technician.applyCommand(buildCount({ ...bin, quantity: 10 }, 10, takeTimestamp(clock)));

  expect(await listCountAdjustments(organization)).toEqual([-2]);
  expect(await organization.findRows('cycle_counts')).toMatchObject([
    { lines: [{ counted: 10, system: 12 }] },
  ]);
});

test('a line that would leave the bin negative posts nothing and asks for a recount', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const countedAt = takeTimestamp(clock);
  await technician.applyCommand(buildIssue(bin, 5));

  await technician.applyCommand(buildCount(bin, 4, countedAt));

  expect(await organization.findRows('count_lines')).toMatchObject([{ counted: 4, needs_recount: true }]);
  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 7, last_counted_at: null });
});

test('a blank bin that moved during the count neither blocks it nor changes', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const blankBin = await organization.createBin({ quantity: 5, name: 'Wax ring' });
  const countedAt = takeTimestamp(clock);
  await technician.applyCommand(buildIssue(blankBin, 1));

  await technician.applyCommand(buildCount(bin, 0, countedAt));

  expect([await organization.getQuantity(bin), await organization.getQuantity(blankBin)]).toEqual([0, 4]);
});

test('an adjustment that was already in the count explains its variance and moves no stock', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
  const [line] = await organization.findRows('count_lines');

  await technician.applyCommand(buildAdjust(bin, -2, { already_counted_line_ids: [line.id] }));

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 10, last_count_variance: 0 });
});

test('the lines of a phone whose clock is a day slow are corrected with their command', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const toPhoneTime = (time) => new Date(Date.parse(time) - 24 * 3600_000).toISOString();
  const countedAt = takeTimestamp(clock);
  const sent_at = toPhoneTime(clock.now().toISOString());

  await technician.pushCommand(buildCount(bin, 10, toPhoneTime(countedAt), { occurred_at: sent_at }), {
    sent_at,
  });

  expect(await organization.findRows('count_lines')).toMatchObject([{ counted_at: countedAt, variance: -2 }]);
});

test('a count is valued at the cost of its time, whatever changed later', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const countedAt = takeTimestamp(clock);
  await organization.manager.pushCommands(
    [3, 0.1, 7.25, 9].map((unit_cost) => ({ kind: 'update_product', product_id: bin.product_id, unit_cost })),
  );

  await technician.applyCommand(buildCount(bin, 10, countedAt));

  expect(await organization.getRow('products', bin.product_id)).toMatchObject({ unit_cost: 9 });
  expect(await organization.findRows('movements', { type: 'count_adjust' })).toMatchObject([
    { unit_cost: 2 },
  ]);
});

describe('a replaced bin', () => {
  test('an issue and a count from before a move, both synced after it, leave no variance', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const [occurred_at, countedAt] = [takeTimestamp(clock), takeTimestamp(clock)];
    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });

    await technician.applyCommand(buildIssue(bin, 2, { occurred_at }));
    await technician.applyCommand(buildCount(bin, 10, countedAt));

    expect(await listCountAdjustments(organization)).toEqual([]);
    expect(await organization.findRows('bins', { archived: false })).toMatchObject([
      { code: 'B', quantity: 10 },
    ]);
  });

  test('entries for two bins that had been merged are summed', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const duplicateBin = await organization.createBin({ quantity: 5, name: 'PEX elbow' });
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: duplicateBin.product_id,
      product_id: bin.product_id,
    });
    clock.advanceTime({ minutes: 1 });
    const lines = [
      ...buildCount(bin, 12, takeTimestamp(clock)).lines,
      ...buildCount(duplicateBin, 4, takeTimestamp(clock)).lines,
    ];

    await technician.applyCommand({ kind: 'count', location_id: bin.location_id, lines });

    expect(await listCountAdjustments(organization)).toEqual([-1]);
    expect(await organization.getQuantity(bin)).toBe(16);
  });

  test('an adjustment of the replacement can explain a count of the replaced bin', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });
    const [line] = await organization.findRows('count_lines');
    const [replacement] = await organization.findRows('bins', { code: 'B' });

    await technician.applyCommand(buildAdjust(replacement, -2, { already_counted_line_ids: [line.id] }));

    expect(await organization.getRow('count_lines', line.id)).toMatchObject({ variance: 0 });
    expect(await organization.getQuantity(replacement)).toBe(10);
  });
});
