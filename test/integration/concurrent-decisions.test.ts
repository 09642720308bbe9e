import { randomUUID } from 'node:crypto';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { runWithOwnerRole } from '@fti/server/infrastructure/db/owner-role';
import { createJobCaller } from '@fti/server/infrastructure/db/transaction';
import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { waitForScore } from '../support/scores';

async function countLockWaiters(server) {
  const rows = await server.query(
    'select from pg_locks join pg_stat_activity using (pid) where not granted and datname = current_database()',
  );
  return rows.length;
}

/**
 * Holds the write lock until both requests wait for it, so that a push among them decides before either has
 * written. `startFirst` then writes first. Returns the result of `startSecond`.
 */
async function runConcurrently(server, organization, startFirst, startSecond) {
  await waitForScore(server, organization);
  const resultPromises = [];
  await server.database.runAsOwner(async (connection) => {
    await connection.query('select from version_counters where org_id = $1 for update', [organization.id]);
    for (const startRequest of [startFirst, startSecond]) {
      resultPromises.push(startRequest());
      await expect.poll(() => countLockWaiters(server)).toBe(resultPromises.length);
    }
  });
  return (await Promise.all(resultPromises))[1];
}

test('an issue sees the stock that a concurrent issue took', async ({ server, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const pushIssue = () => organization.technician.pushCommand(buildIssue(bin, 3));

  const result = await runConcurrently(server, organization, pushIssue, pushIssue);

  expect(result.reason).toBe('Only 2 on hand');
});

test('a search for rows sees the row that a concurrent push added', async ({ server, organization }) => {
  const pushProduct = () =>
    organization.admin.pushCommand({
      kind: 'create_product',
      product_id: randomUUID(),
      sku: 'ELB-1',
      name: 'Elbow',
      unit_cost: 2,
      off_catalog: false,
    });

  const result = await runConcurrently(server, organization, pushProduct, pushProduct);

  expect(result.reason).toBe('SKU ELB-1 already belongs to Elbow');
});

test('an issue sees that its van was assigned concurrently', async ({ server, organization }) => {
  const { admin, otherTechnician, vanId } = organization;
  const bin = await organization.createBin();

  const result = await runConcurrently(
    server,
    organization,
    () =>
      admin.applyCommand({
        kind: 'update_location',
        location_id: vanId,
        assigned_member_ids: [otherTechnician.id],
      }),
    () => otherTechnician.pushCommand(buildIssue(bin, 1)),
  );

  expect(result.status).toBe('applied');
});

test('a push is refused when its member is deactivated concurrently', async ({ server, organization }) => {
  const { admin, technician } = organization;
  const bin = await organization.createBin({ quantity: 5 });
  await technician.getToken();

  const resultPromise = runConcurrently(
    server,
    organization,
    () => admin.request('POST', `/api/members/${technician.id}`, { active: false }),
    () => technician.pushCommand(buildIssue(bin, 1)),
  );

  await expect(resultPromise).rejects.toThrow('Push returned 401');
  expect(await organization.getQuantity(bin)).toBe(5);
});

test('concurrent issues from different bins are each decided once', async ({ server, organization }) => {
  const bins = [await organization.createBin(), await organization.createBin()];
  const [pushFirst, pushSecond] = bins.map(
    (bin) => () => organization.technician.applyCommand(buildIssue(bin, 1)),
  );

  await runConcurrently(server, organization, pushFirst, pushSecond);

  // A conflict would have used up a version between the two.
  const [firstIssue, secondIssue] = await organization.findRows('issues');
  expect(secondIssue.version).toBe(firstIssue.version + 1);
});

test('a concurrent write counts as a conflict when its record has been deleted', async ({
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  const caller = await organization.admin.getCaller();
  const emptyBinWithoutRecord = () =>
    server.database.write(caller, async (transaction) => {
      await transaction.query('update bins set quantity = 0');
      await runWithOwnerRole(transaction, () =>
        transaction.query('delete from version_nonces where org_id = $1', [organization.id]),
      );
    });

  const result = await runConcurrently(server, organization, emptyBinWithoutRecord, () =>
    organization.technician.pushCommand(buildIssue(bin, 3)),
  );

  expect(result.reason).toBe('Only 0 on hand');
});

test('a stale decision is repeated although the database would refuse its rows', async ({
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  const caller = await organization.admin.getCaller();
  // `min_level` overflows its column unless the bin is empty.
  const scaleMinLevel = (storedRows) => {
    const rows = new RowOverlay(storedRows);
    const storedBin = rows.getRow('bins', bin.id);
    rows.putRow('bins', { ...storedBin, min_level: storedBin.quantity * 1e9 });
    return { result: storedBin.quantity, changes: rows.changes };
  };

  const decidedQuantity = await runConcurrently(
    server,
    organization,
    () => organization.technician.applyCommand(buildIssue(bin, 5)),
    () => server.database.decideAndWrite(caller, scaleMinLevel),
  );

  expect(decidedQuantity).toBe(0);
});

test('a trigger sees the rows of a write that committed while its statement waited', async ({
  server,
  organization,
}) => {
  const { admin, warehouseId } = organization;
  const bins = [
    await organization.createBin({ location_id: warehouseId, code: 'A', quantity: 0 }),
    await organization.createBin({ location_id: warehouseId, code: 'B', quantity: 0 }),
  ];
  const [archiveFirst, archiveSecond] = bins.map(
    (bin) => () => admin.applyCommand({ kind: 'archive_bin', bin_id: bin.id, archived: true }),
  );

  await runConcurrently(server, organization, archiveFirst, archiveSecond);

  expect((await organization.getRow('drop_offs', warehouseId)).shelf_codes).toEqual([]);
});

test('a write is not dated before the write that it waited for', async ({ server, organization, clock }) => {
  const caller = await organization.admin.getCaller();

  const writeTime = await runConcurrently(
    server,
    organization,
    () => server.database.write(caller, async () => clock.advanceTime({ seconds: 1 })),
    () => server.database.write(caller, async (transaction) => transaction.now),
  );

  expect(writeTime).toBe(clock.now().toISOString());
});

function storeScore(server, { id, vanId }, score) {
  const updateLocation = (transaction) =>
    transaction.query('update locations set score = $1, version = $2 where id = $3', [
      score,
      transaction.writeVersion,
      vanId,
    ]);
  return server.database.write(createJobCaller(id), updateLocation, 'locations');
}

test('a change to a location keeps the score that was stored concurrently', async ({
  server,
  organization,
}) => {
  const { admin, vanId } = organization;

  await runConcurrently(
    server,
    organization,
    () => storeScore(server, organization, 42),
    () => admin.applyCommand({ kind: 'update_location', location_id: vanId, name: 'Truck 1' }),
  );

  expect(await organization.getRow('locations', vanId)).toMatchObject({ name: 'Truck 1', score: 42 });
});

test('a score that is stored concurrently does not repeat an issue', async ({ server, organization }) => {
  const bin = await organization.createBin();

  await runConcurrently(
    server,
    organization,
    () => storeScore(server, organization, 42),
    () => organization.technician.applyCommand(buildIssue(bin, 1)),
  );

  // A conflict records a version without keys.
  expect(
    await server.query("select from version_nonces where org_id = $1 and written_keys = '{}'", [
      organization.id,
    ]),
  ).toEqual([]);
});
