import { randomUUID } from 'node:crypto';
import { COMMAND_KINDS } from '@fti/domain/commands/registry';
import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { MAX_RUNNING_WRITES, MAX_WAITING_WRITES } from '@fti/server/infrastructure/db/database';
import { readConfig } from '@fti/server/infrastructure/runtime/config';
import { describe, expect, onTestFinished } from 'vitest';
import appConfig from '../../apps/mobile/app.json';
import { test } from '../support/fixtures';
import { createEmptyOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres:///inventory',
  JWT_SECRET: randomUUID(),
  PUBLIC_URL: 'https://stock.example.com',
  DATA_DIR: 'data',
};

test.for([
  ['DATABASE_URL', undefined],
  ['JWT_SECRET', undefined],
  ['JWT_SECRET', 'short'],
  ['JWT_SECRET', 'secret'.repeat(8)],
  ['PUBLIC_URL', 'stock.example.com'],
  ['ANDROID_INSTALL_URL', 'http://stock.example.com/app.apk'],
  ['IOS_INSTALL_URL', 'the App Store'],
  ['PORT', 'eighty'],
])('%s set to %s is refused by name', ([name, value]) => {
  expect(() => readConfig({ ...VALID_SETTINGS, [name]: value })).toThrow(`Invalid settings: "${name}"`);
});

test('the health check reaches the database, and gives the version that the app has', async ({ server }) => {
  expect((await server.app.inject('/health')).json()).toEqual({
    status: 'ok',
    version: appConfig.expo.version,
  });
});

describe('the OpenAPI document', () => {
  async function getPushOperation(server) {
    return (await server.app.inject('/openapi.json')).json().paths['/sync/push'].post;
  }

  const listCommandSchemas = (operation) =>
    operation.requestBody.content['application/json'].schema.properties.commands.items.anyOf;

  test('describes every command', async ({ server }) => {
    const kinds = listCommandSchemas(await getPushOperation(server)).flatMap(
      (schema) => schema.properties.kind.enum,
    );

    expect(kinds.sort()).toEqual(COMMAND_KINDS.toSorted());
  });

  test('tells required fields from optional ones', async ({ server }) => {
    const issueSchema = listCommandSchemas(await getPushOperation(server)).find(
      (schema) => schema.properties.kind.enum[0] === 'issue',
    );

    expect(issueSchema.required.sort()).toEqual(['client_id', 'kind', 'lines', 'occurred_at']);
  });

  test('marks the routes that need a token', async ({ server }) => {
    expect((await getPushOperation(server)).security).toEqual([{ bearerToken: [] }]);
  });
});

describe('the ledger check', () => {
  async function findProblems(server, organization) {
    return (await verifyLedger(server.database)).filter((problem) => problem.includes(organization.id));
  }

  async function createMovedBin(organization) {
    const bin = await organization.createBin({ quantity: 5 });
    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });
  }

  test('passes a sound ledger', async ({ server, organization }) => {
    await createMovedBin(organization);

    expect(await findProblems(server, organization)).toEqual([]);
  });

  test('finds a bin that differs from its movements', async ({ server, organization }) => {
    const bin = await organization.createBin({ quantity: 5 });

    await server.query('update bins set quantity = 6 where id = $1', [bin.id]);

    expect(await findProblems(server, organization)).toEqual([
      expect.stringContaining('holds 6.00, but its movements sum to 5.00'),
    ]);
  });

  test('finds a transfer with a missing leg', async ({ server, organization }) => {
    await createMovedBin(organization);

    await server.query("update movements set type = 'adjust' where org_id = $1 and type = 'transfer_in'", [
      organization.id,
    ]);

    expect(await findProblems(server, organization)).toEqual([
      expect.stringContaining('sums to -5.00 instead of 0'),
    ]);
  });
});

test("a sign-in past its rate limit is refused, and a colleague's is not", async () => {
  const server = await startTestServer({ config: { requestsPerMinute: 2 } });
  onTestFinished(() => server.stop());
  const { technician, manager } = await createEmptyOrganization(server);
  const statusCodes = [];

  for (const member of [technician, technician, technician, manager])
    statusCodes.push((await member.request('GET', '/sync/pull')).statusCode);

  expect(statusCodes).toEqual([200, 200, 429, 200]);
});

test('a full write queue refuses its own organization and does not block another', async ({
  server,
  organization,
}) => {
  const otherOrganization = await createEmptyOrganization(server);
  const caller = await organization.admin.getCaller();
  const pushNothing = (member) =>
    member.request('POST', '/sync/push', { sent_at: server.clock.now(), commands: [] });
  let waitingWrites;

  const responses = await server.database.write(caller, () => {
    waitingWrites = Promise.allSettled(
      Array.from({ length: MAX_RUNNING_WRITES - 1 + MAX_WAITING_WRITES }, () =>
        server.database.write(caller, async () => {}),
      ),
    );
    return Promise.all([organization.admin, otherOrganization.admin].map(pushNothing));
  });
  await waitingWrites;

  expect(responses.map((response) => response.statusCode)).toEqual([429, 200]);
});
