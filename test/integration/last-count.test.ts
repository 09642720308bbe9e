import { describe, expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { takeTimestamp, test } from '../support/counts';

describe("a location's last count", () => {
  async function readLastCountTime(organization) {
    return (await organization.getRow('locations', organization.vanId)).last_counted_at;
  }

  test('is not set by a count that leaves out a bin with stock', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    await organization.createBin();

    await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock)));

    expect(await readLastCountTime(organization)).toBeNull();
  });

  test('is the oldest of the partial counts that together cover it', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const otherBin = await organization.createBin();
    const firstTime = takeTimestamp(clock);
    await technician.applyCommand(buildCount(bin, 12, firstTime));

    await technician.applyCommand(buildCount(otherBin, 5, takeTimestamp(clock)));

    expect(await readLastCountTime(organization)).toBe(firstTime);
  });

  test('does not wait for an empty bin', async ({ organization, technician, bin, clock }) => {
    await organization.createBin({ quantity: 0 });
    const countedAt = takeTimestamp(clock);

    await technician.applyCommand(buildCount(bin, 12, countedAt));

    expect(await readLastCountTime(organization)).toBe(countedAt);
  });

  test('does not wait for stock that arrived between the count and its sync', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const countedAt = takeTimestamp(clock);
    await organization.createBin();

    await technician.applyCommand(buildCount(bin, 12, countedAt));

    expect(await readLastCountTime(organization)).toBe(countedAt);
  });
});

test('a count after a partial count cannot be opening stock', async ({
  organization,
  technician,
  bin,
  clock,
}) => {
  const otherBin = await organization.createBin();
  await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock)));

  const result = await organization.manager.pushCommand(
    buildCount(otherBin, 1, takeTimestamp(clock), { is_opening_stock: true }),
  );

  expect(result).toMatchObject({ status: 'rejected', code: 'conflict' });
});

describe("a moved bin's last count", () => {
  function moveBin(organization, bin) {
    return organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });
  }

  test('follows it to the new shelf', async ({ organization, technician, bin, clock }) => {
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));

    await moveBin(organization, bin);

    const [line] = await organization.findRows('count_lines');
    expect(await organization.findRows('bins', { code: 'B' })).toMatchObject([
      { last_counted_at: line.counted_at, last_count_line_id: line.id, last_count_variance: -2 },
    ]);
  });

  test('follows it when the count syncs after the move', async ({ organization, technician, bin, clock }) => {
    const countedAt = takeTimestamp(clock);
    await moveBin(organization, bin);

    await technician.applyCommand(buildCount(bin, 10, countedAt));

    expect(await organization.findRows('bins', { code: 'B' })).toMatchObject([
      { last_counted_at: countedAt, last_count_variance: -2 },
    ]);
  });

  test('loses its variance when a late issue explains it', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const occurred_at = takeTimestamp(clock);
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
    await moveBin(organization, bin);

    await technician.applyCommand(buildIssue(bin, 2, { occurred_at }));

    expect(await organization.findRows('bins', { code: 'B' })).toMatchObject([
      { quantity: 10, last_count_variance: 0 },
    ]);
  });

  test('does not overwrite a later count of the bin that it joins', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'B' });
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
    await technician.applyCommand(buildCount(otherBin, 6, takeTimestamp(clock)));

    await moveBin(organization, bin);

    expect(await organization.getRow('bins', otherBin.id)).toMatchObject({
      quantity: 16,
      last_count_variance: 1,
    });
  });
});
