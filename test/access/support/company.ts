import { test as baseTest } from 'vitest';
import { ManualClock } from '../../../dev/stand-ins/manual-clock';
import { startTestServer } from '../../support/test-server';
import { createSignedInOrganization } from './signed-in-organization';

/** A sign-in or a rejected command changes these tables too. */
const BOOKKEEPING_TABLES = ['command_results', 'sessions', 'version_counters', 'version_nonces'];
const IDENTIFIER_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|Secret \w+/g;

/** The server has no worker, so nothing but a request changes its data. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const clock = new ManualClock(new Date('2027-03-01T15:00:00.000Z'));
      const server = await startTestServer({ clock, config: { processRole: 'api' } });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
});

/** Creates an organization whose names start with "Secret", with a `bin` in the van of its `technician`. */
export async function createCompany(server) {
  const company = { ...(await createSignedInOrganization(server, { name: 'Secret Plumbing' })), server };
  company.vanId = await company.createLocation('Secret van', [company.technician]);
  company.bin = await company.createBin({ name: 'Secret elbow', quantity: 5, min_level: 6, max_level: 10 });
  return company;
}

/** Returns the company's rows from every table that has an `org_id`, bookkeeping aside. */
export async function readAllRows({ server, id }) {
  const tables = await server.query(
    `select relname from pg_class join pg_attribute on attrelid = pg_class.oid
     where attname = 'org_id' and relkind = 'r' and relname <> all ($1) order by relname`,
    [BOOKKEEPING_TABLES],
  );
  const selects = tables.map(
    ({ relname }) => `select to_jsonb(t) - 'last_used_at' as row from ${relname} t where org_id = $1`,
  );
  return (await server.query(`${selects.join(' union all ')} order by 1`, [id])).map(({ row }) => row);
}

/** Returns the distinct ids and secret names in `value`. A test member's email address holds an id too. */
export function listIdentifiers(value) {
  return [...new Set(JSON.stringify(value).match(IDENTIFIER_PATTERN))];
}
