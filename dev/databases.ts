import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { connectClient } from '@fti/server/infrastructure/db/connect-client';
import { StartupError } from '@fti/server/infrastructure/runtime/startup-error';
import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Returns `DATABASE_URL`, or a database on the local server under the current user's name. */
export function getDatabaseUrl(): string {
  // Debian and Ubuntu accept a local user without a password only over the Unix socket.
  const socketParameter = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/field_inventory${socketParameter}`
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceStatement(
  databaseUrl: string,
  buildSql: (quotedName: string) => string,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(
      buildSql(pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))),
    );
  } finally {
    await client.end();
  }
}

export function createDatabase(
  databaseUrl: string,
  { name: templateName = 'template0', isLarge = false } = {},
): Promise<void> {
  // Logging the copy of a large template keeps the disk busy long after the statement returns.
  const strategy = isLarge ? 'file_copy' : 'wal_log';
  return runMaintenanceStatement(
    databaseUrl,
    (name) =>
      `create database ${name} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)} strategy ${strategy}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, (name) => `drop database if exists ${name}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNKNOWN_DATABASE) throw error;
    await createDatabase(databaseUrl).catch((creationError: unknown) => {
      throw new StartupError(
        `Cannot create the database in DATABASE_URL (${(creationError as Error).message}). Create it, or give its user CREATEDB.`,
      );
    });
  }
}
