import { expect } from 'vitest';
import { generateEmail, postInvitation } from '../support/accounts';
import { createTestOrganization } from '../support/test-organization';
import { test } from './support/fixtures';
import { startLoad } from './support/load';

/** Returns a `fetch` that sends each request to the next of `servers`, as a load balancer does. */
function createRoundRobinFetch(servers) {
  let requestCount = 0;
  return (url, options) =>
    fetch(url.replace(servers[0].url, servers[requestCount++ % servers.length].url), options);
}

test('two API and two worker processes started together on an empty database do each piece of work once', async ({
  deployment,
}) => {
  const [firstApi, secondApi] = await Promise.all([
    deployment.startServer({ PROCESS_ROLE: 'api' }),
    deployment.startExtraServer('api'),
    deployment.startExtraServer('worker'),
    deployment.startExtraServer('worker'),
  ]);
  const organization = await createTestOrganization(deployment);
  const emails = Array.from({ length: 10 }, generateEmail);

  const load = await startLoad(organization, createRoundRobinFetch([firstApi, secondApi]));
  await Promise.all(emails.map((email) => postInvitation(organization.admin, { email })));

  await load.expectEachIssueOnce(deployment.database);
  await expect.poll(() => deployment.query('select from invitations where sent_at is null')).toEqual([]);
  expect(deployment.mailer.sentMails.map((mail) => mail.to).toSorted()).toEqual(emails.toSorted());
  expect(deployment.processes.map((server) => server.isRunning())).toEqual([true, true, true, true]);
});
