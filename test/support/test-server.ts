import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@fti/domain/primitives/time';
import { readConfig } from '@fti/server/infrastructure/runtime/config';
import { startServer } from '@fti/server/server';
import { createDatabase, dropDatabase, getDatabaseUrl, replaceDatabaseName } from '../../dev/databases';
import { FixedReceiptReader, RecordingMailer } from './stand-ins';

export async function createTestDatabase(template) {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `inventory_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl, template);
  return databaseUrl;
}

/**
 * Starts the real server and worker on a free loopback port, with a database and a data directory of their
 * own. `options` overrides the `ServerOptions`, and `config` single settings. The database starts as a copy of
 * `template`, by default the one that `global-setup.ts` has migrated.
 */
export async function startTestServer({
  config: configOverrides,
  template = { name: process.env.TEST_TEMPLATE_NAME },
  ...options
} = {}) {
  const config = {
    ...readConfig({
      DATABASE_URL: await createTestDatabase(template),
      DATA_DIR: await mkdtemp(join(tmpdir(), 'inventory-test-')),
      JWT_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: 'http://127.0.0.1',
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    }),
    ...configOverrides,
  };
  const server = await startServer({
    clock: systemClock,
    mailer: new RecordingMailer(),
    receiptReader: new FixedReceiptReader(),
    ...options,
    config,
  });
  let disconnection;
  const disconnect = () => (disconnection ??= server.stop());
  return {
    ...server,
    ...server.services,
    /** Queries as the database owner, who sees every organization. */
    query: (sql, values) =>
      server.services.database.runAsOwner((connection) => connection.query(sql, values)),
    /** Stops the server, but keeps its database and data directory until `stop`. */
    disconnect,
    async stop() {
      await disconnect();
      await dropDatabase(config.databaseUrl);
      await rm(config.dataDirectory, { recursive: true, force: true });
    },
  };
}
