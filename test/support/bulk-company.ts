import { readFile } from 'node:fs/promises';
import { connectClient } from '@fti/server/infrastructure/db/connect-client';
import { createJobCaller } from '@fti/server/infrastructure/db/transaction';
import { TestMember } from './test-member';
import { createEmptyOrganization } from './test-organization';

const HISTORY_SECONDS = 365 * 86_400;
const BULK_TABLES = [
  'movements',
  'issues',
  'order_lines',
  'receipt_lines',
  'count_lines',
  'bins',
  'jobs',
  'bills',
  'charges',
];

/** Building an index or validating a foreign key once is much faster than maintaining it for each row. */
async function runWithoutIndexes(client, loadRows) {
  const { rows: definitions } = await client.query(
    `select format('drop index %s', indexrelid::regclass) as drop_sql, pg_get_indexdef(indexrelid) as create_sql
     from pg_index where indrelid = any ($1::regclass[]) and not indisunique and not indisexclusion
     union all
     select format('alter table %s drop constraint %I', conrelid::regclass, conname),
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
     from pg_constraint where conrelid = any ($1::regclass[]) and contype = 'f'`,
    [BULK_TABLES],
  );
  for (const { drop_sql } of definitions) await client.query(drop_sql);
  await loadRows();
  await client.query(`analyze ${BULK_TABLES.join()}`);
  for (const { create_sql } of definitions) await client.query(create_sql);
}

/** Takes every lock before the first DDL statement, so a background job waits instead of deadlocking. */
async function lockAllTables(client) {
  const { rows } = await client.query("select tablename from pg_tables where schemaname = 'public'");
  await client.query(`lock version_counters, ${rows.map(({ tablename }) => tablename).join()}`);
}

function createParameterTable(client, adminId, now, size) {
  return client.query(
    `create temp table company on commit drop as
     select org_id, members.id as admin_id, password_hash, version_counters.version + 1 as first_version,
       $2::timestamptz as started_at, $3::integer as duration_seconds, $4::integer as van_count,
       $5::integer as bins_per_van, $6::integer as part_count, $7::integer as property_count, $8::integer as step_count
     from members join users on users.id = user_id join version_counters using (org_id)
     where members.id = $1`,
    [
      adminId,
      new Date(now.getTime() - HISTORY_SECONDS * 1000),
      HISTORY_SECONDS,
      size.vanCount,
      size.binsPerVan,
      size.partCount,
      size.propertyCount,
      Math.ceil(size.movementCount / (size.vanCount * size.binsPerVan)),
    ],
  );
}

export async function listVans(server, orgId) {
  const rows = await server.query(
    `select locations.id as location_id, members.id, email
     from locations join members on members.id = assigned_member_ids[1] join users on users.id = user_id
     where locations.org_id = $1 order by length(name), name`,
    [orgId],
  );
  return rows.map((row) => ({ id: row.location_id, technician: new TestMember(server, row) }));
}

/**
 * Creates an organization whose year of history ends at the server's current time, by bulk SQL. Its bins, issues, orders,
 * receipts, counts and bills agree with its ledger; receipts have no photo. Returns what `createEmptyOrganization` does,
 * plus `vans`, each with its `id` and `technician`. The worker calculates the scores afterwards.
 *
 * `size` has `vanCount`, `binsPerVan`, `partCount`, `propertyCount` and `movementCount`, which is rounded up to a
 * whole number of movements per bin.
 */
export async function createBulkCompany(server, size) {
  if (size.vanCount % 2 !== 0) throw new Error(`vanCount must be even, but is ${size.vanCount}`);
  if (size.partCount < size.binsPerVan)
    throw new Error(`partCount ${size.partCount} is less than binsPerVan ${size.binsPerVan}`);
  const organization = await createEmptyOrganization(server, { name: 'Large Plumbing' });
  const loadSql = await readFile(new URL('bulk-company.sql', import.meta.url), 'utf8');
  const client = await connectClient(server.config.databaseUrl);
  try {
    await client.query("set jit = off; set work_mem = '512MB'; set maintenance_work_mem = '512MB'");
    await client.query('begin');
    await lockAllTables(client);
    await createParameterTable(client, organization.admin.id, server.clock.now(), size);
    await runWithoutIndexes(client, () => client.query(loadSql));
    await client.query('commit');
    await client.query('vacuum analyze');
  } finally {
    await client.end();
  }
  // An empty write stores the nonce of the raised version, which pull cursors need.
  await server.database.write(createJobCaller(organization.id), async () => undefined);
  return Object.assign(organization, { vans: await listVans(server, organization.id) });
}
