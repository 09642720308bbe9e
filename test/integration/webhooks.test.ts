import { createHmac } from 'node:crypto';
import { sendWebhook } from '@fti/server/features/integrations/send-webhook';
import { describe, expect, test as baseTest } from 'vitest';
import { buildIssue } from '../support/commands';
import { startWebhookReceiver } from '../support/integrations';
import { createTestOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

/** Every address in this file is a receiver of its own, on loopback. */
const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ config: { allowsPrivateWebhooks: true } });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  async receiver({}, provide) {
    const receiver = await startWebhookReceiver();
    await provide(receiver);
    receiver.stop();
  },
  async organization({ server, receiver }, provide) {
    const organization = await createTestOrganization(server);
    await organization.admin.request('POST', '/api/webhook', { url: receiver.url });
    await provide(organization);
    await organization.admin.request('POST', '/api/webhook/remove');
  },
});

async function readState({ admin }) {
  return (await admin.request('GET', '/api/webhook')).json();
}

async function issueToJob(organization, job_number = 'WO-7') {
  return organization.technician.applyCommand({
    ...buildIssue(await organization.createBin(), 3),
    job_number,
  });
}

function expectDeliveries(organization) {
  return expect.poll(async () => (await readState(organization)).deliveries);
}

/** Makes the waiting retries due, after `attemptCount` attempts. */
async function hastenRetries(server, { id }, attemptCount) {
  await server.query(
    'update webhook_deliveries set next_attempt_at = now(), attempt_count = $2 where org_id = $1',
    [id, attemptCount],
  );
  await server.query('select enqueue_webhook_job()');
}

test('an issue sends its job', async ({ organization, receiver }) => {
  await issueToJob(organization);
  await expectDeliveries(organization).toMatchObject([
    { is_delivered: true, next_attempt_at: null, outcome: 'Answered 204' },
  ]);
  expect(JSON.parse(receiver.requests[0].body)).toMatchObject({
    type: 'job.parts_changed',
    data: { number: 'WO-7', cost: 6, parts: [{ qty: 3 }] },
  });
});

test('the signature is the HMAC of the id, the timestamp and the body', async ({
  organization,
  receiver,
}) => {
  await organization.admin.request('POST', '/api/webhook/test');
  await expect.poll(() => receiver.requests).toHaveLength(1);
  const [{ headers, body }] = receiver.requests;
  const key = Buffer.from((await readState(organization)).webhook.secret.replace(/^whsec_/, ''), 'base64');
  const digest = createHmac('sha256', key)
    .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`)
    .digest('base64');
  expect(headers['webhook-signature']).toBe(`v1,${digest}`);
});

test('a correction sends the job again', async ({ organization, receiver }) => {
  const issue_id = await issueToJob(organization);
  await expect.poll(() => receiver.requests).toHaveLength(1);
  const [{ id }] = await organization.findRows('movements', { issue_id });
  await organization.technician.applyCommand({
    kind: 'correct_issue',
    issue_id,
    lines: [{ movement_id: id, qty: 1 }],
  });
  await expect
    .poll(() => receiver.requests.map(({ body }) => JSON.parse(body).data.parts[0].qty))
    .toEqual([3, 1]);
});

test('nothing is sent for a repeated push, a new schedule or an issue without a job', async ({
  organization,
}) => {
  const command = { ...buildIssue(await organization.createBin(), 1), job_number: 'WO-7' };
  const client_id = await organization.technician.applyCommand(command);
  await organization.technician.pushCommand({ ...command, client_id });
  await organization.manager.applyCommand({
    kind: 'save_job',
    job_number: 'WO-7',
    property_id: null,
    visits: [],
  });
  await issueToJob(organization, null);
  expect((await readState(organization)).deliveries).toHaveLength(1);
});

test('another organization’s jobs are not sent', async ({ server, organization }) => {
  await issueToJob(await createTestOrganization(server));
  expect((await readState(organization)).deliveries).toEqual([]);
});

describe('a failed delivery', () => {
  test('is retried by itself under the same id', async ({ organization, receiver }) => {
    receiver.statusCode = 500;
    await issueToJob(organization);
    await expectDeliveries(organization).toMatchObject([{ outcome: 'Answered 500' }]);
    receiver.statusCode = 200;
    await expectDeliveries(organization).toMatchObject([{ is_delivered: true, attempt_count: 2 }]);
    expect(new Set(receiver.requests.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
  });

  test('is given up after the tenth attempt', async ({ server, organization, receiver }) => {
    receiver.statusCode = 500;
    await issueToJob(organization);
    await expectDeliveries(organization).toMatchObject([{ outcome: 'Answered 500' }]);
    await hastenRetries(server, organization, 9);
    await expectDeliveries(organization).toMatchObject([
      { attempt_count: 10, next_attempt_at: null, is_delivered: false },
    ]);
  });

  test('is not retried if it was a test', async ({ organization, receiver }) => {
    receiver.stop();
    await organization.admin.request('POST', '/api/webhook/test');
    await expectDeliveries(organization).toMatchObject([
      { outcome: 'The connection was refused', next_attempt_at: null },
    ]);
  });
});

test('a redirect is not followed', async ({ organization, receiver }) => {
  Object.assign(receiver, { statusCode: 307, headers: { location: '/elsewhere' } });
  await organization.admin.request('POST', '/api/webhook/test');
  await expectDeliveries(organization).toMatchObject([
    { is_delivered: false, outcome: expect.stringMatching(/redirect/) },
  ]);
  expect(receiver.requests.map(({ url }) => url)).toEqual(['/hook']);
});

test('410 turns the webhook off until it is saved again', async ({ organization, receiver }) => {
  receiver.statusCode = 410;
  await issueToJob(organization);
  await expect.poll(async () => (await readState(organization)).webhook.disabled_reason).toBe('gone');
  await issueToJob(organization, 'WO-8');
  receiver.statusCode = 200;
  await organization.admin.request('POST', '/api/webhook', { url: receiver.url });
  await expectDeliveries(organization).toMatchObject([{ job_number: 'WO-7', is_delivered: true }]);
});

test('pushes and scores go on while the address does not answer', async ({ organization, receiver }) => {
  receiver.statusCode = null;
  await issueToJob(organization);
  await expect.poll(() => receiver.requests).toHaveLength(1);
  for (const jobNumber of ['A', 'B', 'C', 'D', 'E']) await issueToJob(organization, jobNumber);
  await organization.technician.applyCommand({
    ...buildIssue(await organization.createBin(), 1),
    property_id: null,
  });
  await expect
    .poll(async () => (await organization.getRow('locations', organization.vanId)).penalty_b)
    .toBeGreaterThan(0);
  expect((await readState(organization)).deliveries.map(({ outcome }) => outcome)).toEqual(
    Array(6).fill(null),
  );
});

test.for(['127.0.0.1', 'localhost'])('by default, nothing connects to %s', async (host, { receiver }) => {
  const webhook = { url: `https://${host}:${receiver.port}/`, secret: 'whsec_c2VjcmV0' };
  const result = await sendWebhook(webhook, { id: '1', sentAt: new Date(), body: '{}' }, false);
  expect([result.outcome, receiver.connectionCount]).toEqual(['The address is on a private network', 0]);
});
