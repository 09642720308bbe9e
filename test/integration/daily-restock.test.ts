import { randomUUID } from 'node:crypto';
import { calculateRestockQuantity } from '@fti/domain/orders/restock';
import { proposeDailyRestock } from '@fti/server/features/orders/daily-restock';
import { enqueueDueRestocks } from '@fti/server/features/orders/jobs';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listActiveLines, LOW_BIN, proposeRestock } from '../support/orders';
import { createEmptyOrganization } from '../support/test-organization';

/** Runs the hourly scheduler for `hourCount` hours, and returns the times at which it enqueued `orgId`. */
async function listEnqueueTimes(server, orgId, hourCount) {
  const times = [];
  for (let hour = 0; hour < hourCount; hour++) {
    server.clock.advanceTime({ hours: 1 });
    if ((await enqueueDueRestocks(server.services)).includes(orgId))
      times.push(server.clock.now().toISOString());
  }
  return times;
}

test('the worker proposes for an organization that is due', async ({ server, organization }) => {
  await organization.createBin(LOW_BIN);

  await listEnqueueTimes(server, organization.id, 25);

  await expect.poll(() => listActiveLines(organization)).toMatchObject([{ qty_ordered: 8 }]);
});

test.for([
  // Chicago's clocks go forward on March 14.
  ['America/Chicago', ['2027-03-13T11:05:00.000Z', '2027-03-14T10:05:00.000Z']],
  ['Pacific/Auckland', ['2027-03-13T16:05:00.000Z', '2027-03-14T16:05:00.000Z']],
])(
  'the proposal is enqueued once each morning in %s',
  async ([time_zone, expectedTimes], { server, clock }) => {
    clock.setTime(new Date('2027-03-13T00:05:00.000Z'));
    const organization = await createEmptyOrganization(server, { time_zone });

    expect(await listEnqueueTimes(server, organization.id, 48)).toEqual(expectedTimes);
  },
);

test('daily and manual runs at once give one line', async ({ server, organization }) => {
  await organization.createBin(LOW_BIN);
  await organization.technician.getToken();

  await Promise.all([
    proposeDailyRestock(server.database, organization.id),
    proposeRestock(organization),
    proposeDailyRestock(server.database, organization.id),
  ]);

  expect(await listActiveLines(organization)).toMatchObject([{ qty_ordered: 8 }]);
});

test('a low bin whose line was removed is proposed again', async ({ server, organization }) => {
  const bin = await organization.createBin(LOW_BIN);
  await proposeRestock(organization);
  await organization.technician.applyCommand({ kind: 'remove_proposal_line', bin_id: bin.id });

  await proposeDailyRestock(server.database, organization.id);

  expect(await listActiveLines(organization)).toMatchObject([{ qty_ordered: 8 }]);
});

test('a location whose low bins span several chunks gets one proposal', async ({ server, organization }) => {
  const productIds = await Promise.all(Array.from({ length: 6 }, () => organization.createProduct()));
  const lines = productIds.flatMap((product_id) =>
    Array.from({ length: 100 }, () => ({ product_id, code: randomUUID(), min_level: 1 })),
  );
  await organization.manager.applyCommand({ kind: 'set_bins', location_id: organization.vanId, lines });

  await proposeDailyRestock(server.database, organization.id);

  expect(await organization.findRows('orders')).toHaveLength(1);
  expect(await listActiveLines(organization)).toHaveLength(600);
});

test('the daily run proposes exactly the bins that the restock rule does', async ({
  server,
  organization,
}) => {
  const product_id = await organization.createProduct();
  const levels = [
    [0, null],
    [0, 0],
    [0, 4],
    [2, null],
    [2, 2],
    [2, 5],
    [2.5, 2.75],
  ];
  const lines = levels.flatMap(([min_level, max_level], index) =>
    [0, 1.99, 2, 2.01, 2.5, 4].map((opening_qty) => ({
      product_id,
      code: `${index}/${opening_qty}`,
      min_level,
      max_level,
      opening_qty,
    })),
  );
  await organization.manager.applyCommand({ kind: 'set_bins', location_id: organization.vanId, lines });
  const expectedBins = (await organization.findRows('bins')).filter(
    (bin) => calculateRestockQuantity(bin) > 0,
  );

  await proposeDailyRestock(server.database, organization.id);

  expect(new Set((await listActiveLines(organization)).map((line) => line.bin_id))).toEqual(
    new Set(expectedBins.map((bin) => bin.id)),
  );
});
