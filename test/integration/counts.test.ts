import { randomUUID } from 'node:crypto';
import { listRecountBins } from '@fti/mobile/data/queries/counts';
import { COUNT_PAGE_SIZE } from '@fti/server/features/counts/read-counts';
import { describe, expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { listCountAdjustments, takeTimestamp, test } from '../support/counts';
import { waitForScore } from '../support/scores';
import { createSyncedDevice } from '../support/test-device';

function buildSubmission(bin, counted, countedAt) {
  return buildCount(bin, counted, countedAt, { kind: 'submit_count' });
}

async function readAsManager(organization, url) {
  return (await organization.manager.request('GET', url)).json();
}

describe.for(['submit_count', 'count'])('%s', (kind) => {
  test.for([
    [-1, 'The quantity cannot be below 0'],
    [1.234, 'The quantity can have at most 2 decimals'],
  ])('rejects the quantity %d', async ([counted, reason], { technician, bin, clock }) => {
    expect(
      await technician.pushCommand(buildCount(bin, counted, takeTimestamp(clock), { kind })),
    ).toMatchObject({ reason });
  });

  test('rejects a count with no lines', async ({ technician, bin }) => {
    expect(await technician.pushCommand({ kind, location_id: bin.location_id, lines: [] })).toMatchObject({
      reason: 'Count at least one bin',
    });
  });

  test('rejects a technician who is not assigned to the location', async ({ organization, bin, clock }) => {
    const result = await organization.otherTechnician.pushCommand(
      buildCount(bin, 1, takeTimestamp(clock), { kind }),
    );
    expect(result).toMatchObject({ code: 'location_unavailable' });
  });

  test('rejects a drop-off bin listed under an assigned location', async ({
    organization,
    technician,
    clock,
  }) => {
    const dropOffBin = await organization.createBin({ location_id: organization.warehouseId });
    const command = buildCount(dropOffBin, 1, takeTimestamp(clock), {
      kind,
      location_id: organization.vanId,
    });
    expect(await technician.pushCommand(command)).toMatchObject({ code: 'location_unavailable' });
  });
});

describe('submitting, then confirming', () => {
  test('Submit records the count and moves no stock', async ({ organization, technician, bin, clock }) => {
    await technician.applyCommand(buildSubmission(bin, 10, takeTimestamp(clock)));

    expect(await organization.findRows('cycle_counts')).toMatchObject([
      { confirmed_at: null, lines: [{ bin_id: bin.id, counted: 10, system: 12 }] },
    ]);
    expect(await organization.getQuantity(bin)).toBe(12);
  });

  test('Confirm keeps an entry that was changed after the variances were shown', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const cycle_count_id = await technician.applyCommand(buildSubmission(bin, 8, takeTimestamp(clock)));

    await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock), { cycle_count_id }));

    expect(await organization.findRows('cycle_counts')).toMatchObject([
      { confirmed_at: clock.now().toISOString(), lines: [{ counted: 12 }], revised_lines: [{ counted: 8 }] },
    ]);
  });

  test('a count is confirmed only once', async ({ technician, bin, clock }) => {
    const cycle_count_id = await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));

    expect(
      await technician.pushCommand(buildCount(bin, 9, takeTimestamp(clock), { cycle_count_id })),
    ).toMatchObject({ code: 'conflict' });
  });

  test('only its author confirms a count', async ({ organization, technician, bin, clock }) => {
    const cycle_count_id = await organization.manager.applyCommand(
      buildSubmission(bin, 8, takeTimestamp(clock)),
    );

    expect(
      await technician.pushCommand(buildCount(bin, 12, takeTimestamp(clock), { cycle_count_id })),
    ).toMatchObject({ code: 'forbidden' });
  });

  test('a submission that is applied after its confirmation does not reopen the count', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const [cycle_count_id, countedAt] = [randomUUID(), takeTimestamp(clock)];
    await technician.applyCommand(buildCount(bin, 10, countedAt, { cycle_count_id }));

    await technician.applyCommand({ ...buildSubmission(bin, 10, countedAt), client_id: cycle_count_id });

    expect(await organization.findRows('cycle_counts')).toMatchObject([
      { confirmed_at: clock.now().toISOString() },
    ]);
  });
});

test('a later count clears the recount request on the device', async ({ technician, bin, clock }) => {
  const countedAt = takeTimestamp(clock);
  await technician.applyCommand(buildIssue(bin, 5));
  await technician.applyCommand(buildCount(bin, 4, countedAt));
  const device = await createSyncedDevice(technician);
  expect(listRecountBins(device.snapshot, bin.location_id)).toMatchObject([{ id: bin.id }]);

  await device.queueCommand(buildCount(bin, 6, takeTimestamp(clock)));

  expect(listRecountBins(device.snapshot, bin.location_id)).toEqual([]);
});

describe('opening stock', () => {
  const OPENING = { is_opening_stock: true };

  test('posts as a receive on a closed external order, and costs no points', async ({
    server,
    organization,
    clock,
  }) => {
    const emptyBin = await organization.createBin({ quantity: 0 });

    await organization.manager.applyCommand(buildCount(emptyBin, 10, takeTimestamp(clock), OPENING));

    expect(await organization.findRows('movements')).toMatchObject([{ type: 'receive', qty_delta: 10 }]);
    expect(await organization.findRows('orders')).toMatchObject([{ source: 'external', status: 'closed' }]);
    expect(await organization.getQuantity(emptyBin)).toBe(10);
    expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 0 });
  });

  test('leaves no variance when it finds less than the books held', async ({ organization, bin, clock }) => {
    await organization.manager.applyCommand(buildCount(bin, 10, takeTimestamp(clock), OPENING));

    expect(await organization.findRows('count_lines')).toMatchObject([{ first_variance: -2, variance: 0 }]);
    expect(await organization.getQuantity(bin)).toBe(10);
  });

  test('gains no variance from a late movement', async ({ organization, technician, bin, clock }) => {
    const occurred_at = takeTimestamp(clock);
    await organization.manager.applyCommand(buildCount(bin, 20, takeTimestamp(clock), OPENING));

    await technician.applyCommand(buildIssue(bin, 2, { occurred_at }));

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 20, last_count_variance: 0 });
    expect(await listCountAdjustments(organization)).toEqual([]);
  });

  test('is refused to a technician', async ({ technician, bin, clock }) => {
    expect(await technician.pushCommand(buildCount(bin, 20, takeTimestamp(clock), OPENING))).toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused on a second count', async ({ organization, technician, bin, clock }) => {
    await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock)));

    expect(
      await organization.manager.pushCommand(buildCount(bin, 20, takeTimestamp(clock), OPENING)),
    ).toMatchObject({ code: 'conflict' });
  });

  test.for([20, 10])(
    "marking a technician's first count of %d clears its points and keeps the stock",
    async (counted, { server, organization, technician, bin, clock }) => {
      const cycle_count_id = await technician.applyCommand(buildCount(bin, counted, takeTimestamp(clock)));
      await technician.applyCommand(buildIssue(bin, 1));
      expect((await waitForScore(server, organization)).penalty_a).toBeGreaterThan(0);

      await organization.manager.applyCommand({ kind: 'mark_opening_count', cycle_count_id });

      expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 0 });
      expect(await organization.getQuantity(bin)).toBe(counted - 1);
    },
  );

  test('marking is refused to a technician', async ({ technician, bin, clock }) => {
    const cycle_count_id = await technician.applyCommand(buildCount(bin, 20, takeTimestamp(clock)));

    expect(await technician.pushCommand({ kind: 'mark_opening_count', cycle_count_id })).toMatchObject({
      code: 'forbidden',
    });
  });

  test('marking is refused on a second count', async ({ organization, technician, bin, clock }) => {
    await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock)));
    const cycle_count_id = await technician.applyCommand(buildCount(bin, 20, takeTimestamp(clock)));

    expect(
      await organization.manager.pushCommand({ kind: 'mark_opening_count', cycle_count_id }),
    ).toMatchObject({ code: 'conflict' });
  });
});

describe('the count history', () => {
  test('totals the variances of confirmed and unconfirmed counts, newest first', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
    await technician.applyCommand(buildSubmission(bin, 13, takeTimestamp(clock)));

    expect((await readAsManager(organization, '/api/counts')).counts).toMatchObject([
      { confirmed_at: null, line_count: 1, variance_count: 1, variance_value: 6 },
      { confirmed_at: expect.any(String), line_count: 1, variance_count: 1, variance_value: 4 },
    ]);
  });

  test('filters by location', async ({ organization, technician, bin, clock }) => {
    await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));

    expect(
      (await readAsManager(organization, `/api/counts?location_id=${organization.otherVanId}`)).counts,
    ).toEqual([]);
  });

  test('pages through counts that share a time', async ({ organization, technician, bin, clock }) => {
    const submission = buildSubmission(bin, 10, takeTimestamp(clock));
    await technician.pushCommands(Array(COUNT_PAGE_SIZE + 1).fill(submission));

    const firstPage = await readAsManager(organization, '/api/counts');
    const lastPage = await readAsManager(organization, `/api/counts?before=${firstPage.next_before}`);

    expect(new Set([...firstPage.counts, ...lastPage.counts].map(({ id }) => id)).size).toBe(
      COUNT_PAGE_SIZE + 1,
    );
    expect(lastPage.next_before).toBeNull();
  });

  test('shows a first variance and the movement that explained it', async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const occurred_at = takeTimestamp(clock);
    const countId = await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));
    await technician.applyCommand(buildIssue(bin, 2, { occurred_at }));

    const { lines, explanations } = await readAsManager(organization, `/api/counts/${countId}`);

    expect(lines).toMatchObject([{ first_variance: -2, variance: 0 }]);
    expect(explanations).toMatchObject([{ type: 'issue', qty_delta: -2, explained_line_id: lines[0].id }]);
  });

  test('is not listed for a technician', async ({ technician }) => {
    expect((await technician.request('GET', '/api/counts')).statusCode).toBe(403);
  });

  test("shows a technician their van's count, without the manager's action", async ({
    technician,
    bin,
    clock,
  }) => {
    const countId = await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));

    const response = await technician.request('GET', `/api/counts/${countId}`);

    expect(response.json()).toMatchObject({ lines: [{ variance: -2 }], can_mark_opening_stock: false });
  });

  test("answers a technician 404 for another van's count", async ({
    organization,
    technician,
    bin,
    clock,
  }) => {
    const countId = await technician.applyCommand(buildCount(bin, 10, takeTimestamp(clock)));

    const response = await organization.otherTechnician.request('GET', `/api/counts/${countId}`);

    expect(response.statusCode).toBe(404);
  });

  test('answers 404 for an unknown count', async ({ organization }) => {
    expect((await organization.manager.request('GET', `/api/counts/${randomUUID()}`)).statusCode).toBe(404);
  });
});
