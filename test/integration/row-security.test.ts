import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { createTestOrganization } from '../support/test-organization';

// The tables come from PostgreSQL's catalog, so a new table is tested without a change to this file. Each probe
// runs in a transaction that drops the table's constraints, inserts a minimal row and is rolled back.

const INSUFFICIENT_PRIVILEGE = '42501';
const NO_ACCESS = { canRead: false, canUpdate: false, canDelete: false, canInsert: false };

function listTables(server) {
  return server.query(`
    select relname as name, relrowsecurity as has_row_security,
           exists (select from pg_policy where polrelid = pg_class.oid) as has_policy,
           has_table_privilege('inventory_request', oid, 'select, insert, update, delete') as is_granted,
           array(select attname::text from pg_attribute where attrelid = pg_class.oid and attnum > 0 and not attisdropped) as columns
    from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') order by relname`);
}

async function listGrantedTables(server) {
  return (await listTables(server)).filter((table) => table.is_granted);
}

function getLocationColumn(table) {
  return table.name === 'locations' ? 'id' : table.columns.find((column) => column === 'location_id');
}

async function dropConstraints(connection, table) {
  const constraints = await connection.query(
    "select conname from pg_constraint where conrelid = $1::regclass and contype <> 'n'",
    [table.name],
  );
  for (const { conname } of constraints)
    await connection.query(`alter table ${table.name} drop constraint if exists ${conname} cascade`);
  await connection.query(
    `alter table ${table.name} disable trigger user, ${table.columns.map((column) => `alter ${column} drop not null`)}`,
  );
}

async function affectsRow(connection, sql, values) {
  await connection.query('savepoint attempt');
  try {
    return (await connection.query(sql, values)).length > 0;
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    return false;
  } finally {
    await connection.query('rollback to attempt');
  }
}

/** Returns what `member` can do, under the request role, with a row of `orgId` and `locationId`. */
async function probeAccess(server, member, table, { orgId, locationId }) {
  const { org_id, sid } = await member.getCaller();
  const locationColumn = getLocationColumn(table);
  const row = {
    org_id: orgId,
    member_id: member.id,
    ...(locationColumn && { [locationColumn]: locationId }),
  };
  const insertSql = `insert into ${table.name} select * from json_populate_record(null::${table.name}, $1) returning 1`;
  return server.database.runAsOwner(async (connection) => {
    await connection.query('savepoint probe');
    // Every scoped transaction reads this table first, so no background job can deadlock with the probe.
    await connection.query('lock table version_counters');
    await connection.query('select begin_request($1, $2, false, false)', [org_id, sid]);
    await connection.query('set local role none');
    await dropConstraints(connection, table);
    await connection.query(`delete from ${table.name}`);
    await connection.query(insertSql, [row]);
    await connection.query('set local role inventory_request');
    const access = {
      canRead: await affectsRow(connection, `select from ${table.name}`),
      canUpdate: await affectsRow(connection, `update ${table.name} set org_id = $1 returning 1`, [org_id]),
      canDelete: await affectsRow(connection, `delete from ${table.name} returning 1`),
      canInsert: await affectsRow(connection, insertSql, [row]),
    };
    await connection.query('rollback to probe');
    return access;
  });
}

test('every table has row-level security and a policy', async ({ server }) => {
  const unsecuredTables = (await listTables(server)).filter(
    (table) => !table.has_row_security || !table.has_policy,
  );

  expect(unsecuredTables).toEqual([]);
});

test("every view runs with its caller's rights", async ({ server }) => {
  const views = await server.query(`
    select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('v', 'm')
      and not coalesce('security_invoker=true' = any (reloptions), false)`);

  expect(views).toEqual([]);
});

test("the probe can read the caller's own rows in every table", async ({ server, organization }) => {
  for (const table of await listGrantedTables(server)) {
    const access = await probeAccess(server, organization.admin, table, {
      orgId: organization.id,
      locationId: organization.vanId,
    });

    expect(access.canRead, table.name).toBe(true);
  }
});

test("another organization's rows can be neither read nor written", async ({ server, organization }) => {
  const otherOrganization = await createTestOrganization(server);

  for (const table of await listGrantedTables(server)) {
    for (const member of [organization.admin, organization.technician]) {
      const access = await probeAccess(server, member, table, {
        orgId: otherOrganization.id,
        locationId: organization.vanId,
      });

      expect(access, table.name).toEqual(NO_ACCESS);
    }
  }
});

test("an unassigned location's rows can be neither read nor written", async ({ server, organization }) => {
  for (const table of (await listGrantedTables(server)).filter(getLocationColumn)) {
    for (const locationId of [organization.otherVanId, organization.warehouseId]) {
      const access = await probeAccess(server, organization.technician, table, {
        orgId: organization.id,
        locationId,
      });

      expect(access, table.name).toEqual(NO_ACCESS);
    }
  }
});

test.for(['update movements set qty_delta = 1', 'delete from movements'])(
  'an admin cannot run "%s"',
  async (sql, { server, organization }) => {
    const attempt = server.database.write(await organization.admin.getCaller(), (transaction) =>
      transaction.query(sql),
    );

    await expect(attempt).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
  },
);

test('a session is not valid in another organization', async ({ server, organization }) => {
  const otherOrganization = await createTestOrganization(server);

  for (const org_id of [otherOrganization.id, randomUUID()]) {
    const caller = { ...(await organization.admin.getCaller()), org_id };

    await expect(server.database.read(caller, async () => 'started')).rejects.toThrow('is not valid');
  }
});
