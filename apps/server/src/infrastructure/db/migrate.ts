import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../runtime/startup-error';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_305_118_642;
const CONNECTION_TIMEOUT_MS = 5000;
const INSUFFICIENT_PRIVILEGE = '42501';

/** Opens one connection, or throws a `StartupError` that says how to fix `DATABASE_URL`. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:5432/DATABASE.',
      { cause: error },
    );
  }
}

/** Brings the worker's schema and the application's up to date. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string, directory = MIGRATIONS_DIRECTORY): Promise<void> {
  const client = await connectClient(databaseUrl);
  const ignoreLog = (): void => undefined;
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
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
