import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../runtime/startup-error';
import { connectClient } from './connect-client';
import { requireGrantableRole, requireOwnSession, requireRequestAccess } from './preflight';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_305_118_642;
const INSUFFICIENT_PRIVILEGE = '42501';

/** Brings the worker's schema and the application's up to date. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string, directory = MIGRATIONS_DIRECTORY): Promise<void> {
  const client = await connectClient(databaseUrl);
  const ignoreLog = (): void => undefined;
  try {
    await requireOwnSession(client, databaseUrl);
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await requireGrantableRole(client);
    await runWorkerMigrations({ connectionString: databaseUrl, logger: new Logger(() => ignoreLog) });
    await runMigrations({
      dbClient: client,
      dir: directory,
      direction: 'up',
      migrationsSchema: 'migrations',
      migrationsTable: 'applied',
      createMigrationsSchema: true,
      singleTransaction: true,
      noLock: true,
      log: ignoreLog,
    });
    await requireRequestAccess(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    const remedy =
      error.code === INSUFFICIENT_PRIVILEGE
        ? 'The user in DATABASE_URL must own the database and have CREATEROLE.'
        : 'DATABASE_URL must name a database of its own on PostgreSQL 15 or later.';
    throw new StartupError(`Cannot migrate the database (${error.message}). ${remedy}`, { cause: error });
  } finally {
    await client.end();
  }
}
