import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished } from 'vitest';
import { ChildProcess, findFreePort, runProgram } from '../support/child-process';
import { createTestOrganization } from '../support/test-organization';
import { SERVER_USER } from './support/cluster';
import { test } from './support/fixtures';

/** Returns what a server prints before it exits with 1. */
async function readRefusal(deployment, DATABASE_URL) {
  const server = deployment.spawnServer({ DATABASE_URL });
  expect(await server.exitStatus).toBe(1);
  return server.output;
}

async function countSuccessfulPulls(deployment, DATABASE_URL) {
  await deployment.startServer({ DATABASE_URL });
  const { technician } = await createTestOrganization(deployment);
  const responses = await Promise.all(
    Array.from({ length: 40 }, () => technician.request('GET', '/sync/pull')),
  );
  return responses.filter(({ statusCode }) => statusCode === 200).length;
}

describe('an owner who may not use the request role', () => {
  const GRANT_PATTERN = /grant inventory_request to "inventory" with admin option;/;

  test('is told the grant before the first migration, and works with it', async ({ deployment }) => {
    const { cluster } = deployment;
    // From PostgreSQL 16 on, CREATEROLE does not help, so this is what a second deployment meets.
    cluster.runAsSuperuser('create role inventory_request; alter role inventory nocreaterole');

    const [grantSql] = GRANT_PATTERN.exec(await readRefusal(deployment, cluster.databaseUrl));
    cluster.runAsSuperuser(`${grantSql} alter role inventory createrole`);

    expect(await countSuccessfulPulls(deployment, cluster.databaseUrl)).toBe(40);
  });

  test('is told the grant for a database that is already migrated', async ({ deployment, server }) => {
    await server.sendSignal('SIGTERM');
    deployment.cluster.runAsSuperuser('set role inventory; revoke inventory_request from inventory');

    expect(await readRefusal(deployment, deployment.cluster.databaseUrl)).toMatch(GRANT_PATTERN);
  });
});

test('a database that was restored without its privileges is refused', async ({ deployment, server }) => {
  await server.sendSignal('SIGTERM');
  await deployment.query('revoke all on all tables in schema public from inventory_request');

  expect(await readRefusal(deployment, deployment.cluster.databaseUrl)).toContain('without --no-acl');
});

describe('behind PgBouncer', () => {
  /** Returns the pooler's URL. */
  async function startPgBouncer({ directory, port, databaseUrl }, poolMode) {
    const poolerPort = await findFreePort();
    await writeFile(join(directory, 'users.txt'), `"inventory" "${new URL(databaseUrl).password}"`);
    await writeFile(
      join(directory, 'pgbouncer.ini'),
      `[databases]
       inventory = host=127.0.0.1 port=${port}
       [pgbouncer]
       listen_addr = 127.0.0.1
       listen_port = ${poolerPort}
       unix_socket_dir =
       auth_type = scram-sha-256
       auth_file = users.txt
       pool_mode = ${poolMode}`,
    );
    const env = { PATH: `${process.env.PATH}:/usr/sbin` };
    const pooler = new ChildProcess('pgbouncer', ['pgbouncer.ini'], { ...SERVER_USER, cwd: directory, env });
    onTestFinished(() => pooler.kill());
    await pooler.waitForOutput('process up');
    return databaseUrl.replace(`:${port}/`, `:${poolerPort}/`);
  }

  test('session mode works', async ({ deployment }) => {
    expect(await countSuccessfulPulls(deployment, await startPgBouncer(deployment.cluster, 'session'))).toBe(
      40,
    );
  });

  test('transaction mode is refused by name', async ({ deployment }) => {
    const output = await readRefusal(deployment, await startPgBouncer(deployment.cluster, 'transaction'));

    expect(output).toContain("Set PgBouncer's pool_mode to session");
  });
});

describe('with a private TLS certificate', () => {
  /** Returns the URL of the restarted cluster, by the name in its certificate. */
  async function enableTls(cluster) {
    const args = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost';
    await runProgram('openssl', `${args} -keyout data/server.key -out data/server.crt`.split(' '), {
      ...SERVER_USER,
      cwd: cluster.directory,
    });
    cluster.runAsSuperuser('alter system set ssl = on');
    await cluster.crash();
    await cluster.start();
    return cluster.databaseUrl.replace('127.0.0.1', 'localhost');
  }

  test('sslmode=require names the certificate as the cause', async ({ deployment }) => {
    const output = await readRefusal(deployment, `${await enableTls(deployment.cluster)}?sslmode=require`);

    expect(output).toContain('sslmode=verify-full&sslrootcert=FILE');
  });

  test('the advised URL works for the server and for pg_dump', async ({ deployment }) => {
    const { cluster, environment } = deployment;
    const url = `${await enableTls(cluster)}?sslmode=verify-full&sslrootcert=${join(cluster.directory, 'data/server.crt')}`;

    expect(await countSuccessfulPulls(deployment, url)).toBe(40);
    await runProgram('pg_dump', ['--file', join(deployment.directory, 'inventory.sql'), url], {
      env: environment,
    });
  });
});
