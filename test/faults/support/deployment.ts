import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { systemClock } from '@fti/domain/primitives/time';
import { openDatabase } from '@fti/server/infrastructure/db/database';
import { inject } from 'vitest';
import { ChildProcess, findFreePort } from '../../support/child-process';
import { sendRequest } from '../../support/http-request';
import { BINARY_DIRECTORY, createCluster } from './cluster';
import { PausableSmtpServer } from './pausable-smtp-server';

export const BUILD_DIRECTORY = inject('buildDirectory');
const SERVER_COMMAND = [process.execPath, 'main.js'];

/**
 * Production server processes with a cluster, an SMTP server and a data directory of their own. It has the
 * members of a test server that `createTestOrganization` and `TestMember` use.
 */
class Deployment {
  clock = systemClock;
  processes = [];
  app = { inject: (request) => sendRequest(this.url, request) };

  constructor({ cluster, mailer, directory, port }) {
    Object.assign(this, { cluster, mailer, directory, url: `http://127.0.0.1:${port}` });
    this.environment = {
      HOME: process.env.HOME,
      PATH: BINARY_DIRECTORY + delimiter + process.env.PATH,
      npm_config_update_notifier: 'false',
      DATABASE_URL: cluster.databaseUrl,
      DATA_DIR: join(directory, 'data'),
      JWT_SECRET: randomBytes(32).toString('hex'),
      MAIL_FROM: 'stock@example.com',
      PORT: String(port),
      PUBLIC_URL: this.url,
      SMTP_URL: `smtp://127.0.0.1:${mailer.port}`,
    };
  }

  spawnServer(settings = {}, [command, ...args] = SERVER_COMMAND) {
    const env = { ...this.environment, ...settings };
    const server = new ChildProcess(command, args, { cwd: BUILD_DIRECTORY, env });
    this.processes.push(server);
    return Object.assign(server, { url: `http://127.0.0.1:${env.PORT}` });
  }

  /** Returns the process once it listens. */
  async startServer(settings, command) {
    const server = this.spawnServer(settings, command);
    await server.waitForOutput('Server listening');
    this.databasePromise ??= openDatabase(this.environment.DATABASE_URL, this.clock);
    this.database = await this.databasePromise;
    return server;
  }

  /** Starts a process of `processRole` on a port of its own. */
  async startExtraServer(processRole) {
    return this.startServer({ PROCESS_ROLE: processRole, PORT: String(await findFreePort()) });
  }

  query(sql, values) {
    return this.database.runAsOwner((connection) => connection.query(sql, values));
  }

  async destroyServers() {
    await Promise.all(this.processes.map((server) => server.kill()));
    await this.cluster.destroy();
    await this.database?.close();
    this.database = this.databasePromise = undefined;
    await rm(this.environment.DATA_DIR, { recursive: true, force: true });
  }

  /** Loses the processes, the cluster and the photos, then points the settings at an empty cluster. */
  async replaceHost() {
    await this.destroyServers();
    this.cluster = await createCluster();
    this.environment.DATABASE_URL = this.cluster.databaseUrl;
  }

  async destroy() {
    await this.destroyServers();
    this.mailer.resumeReplies();
    await this.mailer.stop();
    await rm(this.directory, { recursive: true });
  }
}

/** Returns a deployment with an empty database, and no server process yet. */
export async function createDeployment() {
  const mailer = new PausableSmtpServer();
  await mailer.start();
  return new Deployment({
    mailer,
    cluster: await createCluster(),
    directory: await mkdtemp(join(tmpdir(), 'inventory-deployment-')),
    port: await findFreePort(),
  });
}
