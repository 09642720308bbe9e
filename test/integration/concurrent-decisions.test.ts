import { randomUUID } from 'node:crypto';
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
