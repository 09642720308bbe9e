import { expect } from 'vitest';
import { inviteMember } from '../support/accounts';
import { buildIssue } from '../support/commands';
import { createTestOrganization } from '../support/test-organization';
import { interruptPush, test } from './support/fixtures';

/** Well under the 72 seconds for which an idle keep-alive connection stays open. */
const EXIT_TIMEOUT_MS = 20_000;

function isHealthy(server) {
  return fetch(`${server.url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function expectCleanExit(server) {
  await expect.poll(() => server.isRunning(), { timeout: EXIT_TIMEOUT_MS }).toBe(false);
  expect(await server.exitStatus, server.output).toBe(0);
}

test('SIGTERM to `npm start` finishes the request and the job in progress, then exits with 0', async ({
  deployment,
}) => {
  const server = await deployment.startServer({}, ['npm', 'start']);
  const organization = await createTestOrganization(deployment);
  const bin = await organization.createBin();
  deployment.mailer.pauseReplies();
  await inviteMember(organization.admin);
  let pushResult;

  await interruptPush(
    deployment,
    () => {
      pushResult = organization.admin.pushCommand(buildIssue(bin, 2));
    },
    async () => {
      server.sendSignal('SIGTERM');
      await expect.poll(() => isHealthy(server)).toBe(false);
    },
  );
  deployment.mailer.resumeReplies();

  expect((await pushResult).status).toBe('applied');
  await expectCleanExit(server);
  expect(await deployment.query('select from invitations where sent_at is not null')).toHaveLength(1);
  expect(await deployment.query('select from graphile_worker.jobs where locked_at is not null')).toEqual([]);
});

test('SIGTERM stops a process whose database is down', async ({
  deployment,
  server,
  organization: _organization,
}) => {
  await deployment.cluster.crash();

  server.sendSignal('SIGTERM');

  await expectCleanExit(server);
});
