import { expect } from 'vitest';
import { inviteMember } from '../support/accounts';
import { test } from './support/fixtures';
import { startLoad } from './support/load';

async function getHealthStatus(server) {
  return (await fetch(`${server.url}/health`)).status;
}

test('a PostgreSQL crash under load loses and doubles nothing', async ({ deployment, organization }) => {
  const load = await startLoad(organization);

  await deployment.cluster.crash();
  // Offline devices cannot hide a lost commit by resending it.
  load.setOnline(false);
  await deployment.cluster.start();

  expect(deployment.cluster.process.output).toContain('automatic recovery in progress');
  expect(await load.listStoredIds()).toEqual(expect.arrayContaining([...load.acknowledgedIds]));
  load.setOnline(true);
  await load.waitForAcknowledgements(30);
  await load.expectEachIssueOnce(deployment.database);
});

test('a process outlives a PostgreSQL crash during a job, and finishes the job', async ({
  deployment,
  server,
  organization,
}) => {
  deployment.mailer.pauseReplies();
  await inviteMember(organization.admin);

  await deployment.cluster.crash();
  deployment.mailer.resumeReplies();
  await server.waitForOutput('(send_invitation');
  expect(await getHealthStatus(server)).toBe(503);
  await deployment.cluster.start();

  await expect
    .poll(() => deployment.query('select from invitations where sent_at is not null'))
    .toHaveLength(1);
  expect(await getHealthStatus(server)).toBe(200);
});
