import { randomUUID } from 'node:crypto';
import { POLL_ROW_LIMIT, PULL_PAGE_SIZE } from '@fti/server/features/sync/changed-rows';
import { expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';

const listIds = (rows) => rows.map((row) => row.id);

async function insertProperties(transaction, rowCount) {
  await transaction.query(
    `insert into properties (org_id, id, version, label, address_text, archived)
     select $1, gen_random_uuid(), $2, 'Unit ' || number, '', false from generate_series(1, $3) number`,
    [transaction.orgId, transaction.writeVersion, rowCount],
  );
}

test('a technician pulls only assigned locations', async ({ organization }) => {
  const bin = await organization.createBin();
  await organization.createBin({ location_id: organization.otherVanId });

  const { changes } = await organization.technician.pullPage();

  expect(listIds(changes.locations)).toEqual([organization.vanId]);
  expect(changes.bins).toMatchObject([{ id: bin.id, quantity: 5 }]);
  expect(changes.movements).toMatchObject([{ bin_id: bin.id }]);
});

test('a drop-off location arrives as its name and shelves only', async ({ organization }) => {
  await organization.createBin({ location_id: organization.warehouseId, code: 'W7' });

  const { changes } = await organization.technician.pullPage();

  expect(changes.drop_offs).toMatchObject([
    { id: organization.warehouseId, name: 'Warehouse', shelf_codes: ['W7'] },
  ]);
  expect(changes.bins).toEqual([]);
});

test('taking from a drop-off location is rejected without revealing its quantity', async ({
  organization,
}) => {
  const bin = await organization.createBin({ location_id: organization.warehouseId, quantity: 5 });

  const result = await organization.technician.pushCommand(buildIssue(bin, 6));

  expect(result.reason).toBe('That bin is not in a location assigned to you');
});

test('a pull returns only what changed after its cursor', async ({ organization }) => {
  const [bin] = [await organization.createBin(), await organization.createBin()];
  const { cursor } = await organization.technician.pullPage();
  const clientId = await organization.technician.applyCommand(buildIssue(bin, 1));

  const { changes } = await organization.technician.pullPage(cursor);

  expect(changes).toMatchObject({
    products: [],
    bins: [{ id: bin.id }],
    command_results: [{ id: clientId }],
  });
});

test('pages cover every row once when one version is larger than a page', async ({
  server,
  organization,
}) => {
  const { technician } = organization;
  await server.database.write(await technician.getCaller(), (transaction) =>
    insertProperties(transaction, PULL_PAGE_SIZE),
  );

  const firstPage = await technician.pullPage();
  const secondPage = await technician.pullPage(firstPage.cursor);

  const pulledIds = listIds([...firstPage.changes.properties, ...secondPage.changes.properties]);
  expect([firstPage.has_more, secondPage.has_more]).toEqual([true, false]);
  expect(pulledIds.sort()).toEqual(listIds(await organization.findRows('properties')).sort());
});

test('a write held open across a pull arrives in the next pull', async ({ server, organization }) => {
  const { technician } = organization;
  const { cursor } = await server.database.write(await technician.getCaller(), async (transaction) => {
    await insertProperties(transaction, 1);
    return technician.pullPage();
  });

  expect((await technician.pullPage(cursor)).changes.properties).toMatchObject([{ label: 'Unit 1' }]);
});

test('a cursor from a discarded history forces a full download', async ({ server, organization }) => {
  const { cursor } = await organization.technician.pullPage();
  await organization.createProperty('Unit 9');
  await server.query('update version_nonces set nonce = $1 where org_id = $2', [
    randomUUID(),
    organization.id,
  ]);

  expect((await organization.technician.pullPage(cursor)).reset).toBe(true);
});

test('a malformed cursor forces a full download', async ({ organization }) => {
  expect((await organization.technician.pullPage('not-a-cursor')).reset).toBe(true);
});

test('a full download omits movements older than 30 days', async ({ organization, clock }) => {
  const bin = await organization.createBin();
  clock.advanceTime({ days: 31 });
  await organization.technician.applyCommand(buildIssue(bin, 1));

  expect((await organization.technician.pullPage()).changes.movements).toMatchObject([{ type: 'issue' }]);
});

test('a manager does not download the movements of unassigned locations', async ({ organization }) => {
  await organization.technician.applyCommand(buildIssue(await organization.createBin(), 1));

  expect((await organization.manager.pullPage()).changes).toMatchObject({
    bins: [{ quantity: 4 }],
    movements: [],
  });
});

test('history pages return every movement once, newest first', async ({ organization, clock }) => {
  const bin = await organization.createBin({ quantity: 0 });
  const deltas = Array.from({ length: 70 }, (_, index) => index + 1);
  clock.advanceTime({ minutes: 1 });
  await organization.technician.pushCommands(deltas.map((delta) => buildAdjust(bin, delta)));
  const readPage = async (query = '') =>
    (await organization.manager.request('GET', `/api/movements?bin_id=${bin.id}${query}`)).json();

  const firstPage = await readPage();
  const secondPage = await readPage(`&before=${firstPage.next_before}`);

  expect([...firstPage.movements, ...secondPage.movements].map((movement) => movement.qty_delta)).toEqual(
    deltas.toReversed(),
  );
  expect(secondPage.next_before).toBeNull();
});

test('an incremental pull includes every row when a table has more than a poll reads', async ({
  server,
  organization,
}) => {
  const { technician, admin } = organization;
  const { cursor } = await technician.pullPage();
  await server.database.write(await admin.getCaller(), (transaction) =>
    insertProperties(transaction, POLL_ROW_LIMIT + 1),
  );

  const { changes } = await technician.pullPage(cursor);

  expect(changes.properties).toHaveLength(POLL_ROW_LIMIT + 1);
});

test('a poll and a full download give a row the same values', async ({ organization }) => {
  const { technician } = organization;
  const { cursor } = await technician.pullPage();
  await organization.createBin({ name: '½" "tee" \\', quantity: 2.25, unit_cost: 0.00445 });

  const [poll, download] = [await technician.pullPage(cursor), await technician.pullPage()];

  for (const table of ['products', 'bins', 'movements', 'orders', 'order_lines'])
    expect(poll.changes[table]).toEqual([download.changes[table][0]]);
});
