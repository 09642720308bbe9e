import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { StartupError } from '../runtime/startup-error';
import { connectClient } from './connect-client';

// Each check turns a setup in which the server would start, and requests would then fail, into a `StartupError`.

const READ_MARKER_SQL = "select current_setting('inventory.session_marker', true) as marker";

/** Refuses a pooler that hands one PostgreSQL session to several clients in turn. */
export async function requireOwnSession(client: pg.Client, databaseUrl: string): Promise<void> {
  const marker = randomUUID();
  const hasMarker = async (each: pg.Client): Promise<boolean> =>
    (await each.query<{ marker: string | null }>(READ_MARKER_SQL)).rows[0]?.marker === marker;
  const otherClient = await connectClient(databaseUrl);
  try {
    await client.query("select set_config('inventory.session_marker', $1, false)", [marker]);
    // Behind such a pooler, this transaction takes the marked session, or else makes `client` get another one.
    await otherClient.query('begin');
    if (!(await hasMarker(otherClient)) && (await hasMarker(client))) return;
  } finally {
    await otherClient.end();
  }
  throw new StartupError(
    "DATABASE_URL names a connection pooler in transaction mode, which breaks prepared statements, LISTEN and advisory locks. Set PgBouncer's pool_mode to session, or connect to PostgreSQL directly.",
  );
}

function createGrantError(client: pg.Client): StartupError {
  return new StartupError(
    'The user in DATABASE_URL cannot use the role inventory_request, which all deployments on a PostgreSQL server share. ' +
      `As a superuser, or as the owner of the first deployment, run: grant inventory_request to ${pg.escapeIdentifier(client.user ?? '')} with admin option;`,
  );
}

/** The first migration grants the role to the owner. From PostgreSQL 16 on, CREATEROLE does not allow that. */
export async function requireGrantableRole(client: pg.Client): Promise<void> {
  const { rows } = await client.query(`
    select from pg_roles request_role, pg_roles owner
    where request_role.rolname = 'inventory_request' and owner.rolname = current_user
      and to_regclass('organizations') is null
      and not pg_has_role(request_role.oid, 'member with admin option')
      and not (owner.rolcreaterole and current_setting('server_version_num')::integer < 160000)`);
  if (rows.length > 0) throw createGrantError(client);
}

/** Reads a table as a request does. A restored database can lack the role or its privileges. */
export async function requireRequestAccess(client: pg.Client): Promise<void> {
  const isRefused = (sql: string): Promise<boolean> =>
    client.query(sql).then(
      () => false,
      (error: unknown) => (error instanceof pg.DatabaseError ? true : Promise.reject(error as Error)),
    );
  if (await isRefused('set role inventory_request')) throw createGrantError(client);
  if (await isRefused('select from organizations; reset role')) {
    throw new StartupError(
      'The role inventory_request may not read the tables. Restore the backup again as docs/operating.md says, without --no-acl.',
    );
  }
}
