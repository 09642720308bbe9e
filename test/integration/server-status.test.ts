import { mailDueReminders } from '@fti/server/features/reminders/mail-reminders';
import { JOB_KINDS } from '@fti/server/features/status/read-status';
import { MailError } from '@fti/server/infrastructure/mail/mailer';
import { deliverMail } from '@fti/server/infrastructure/services/deliver-mail';
import { JOBS } from '@fti/server/jobs';
import { afterEach, describe, expect, onTestFinished, vi } from 'vitest';
import { postInvitation, postJson } from '../support/accounts';
import { test } from '../support/fixtures';
import { createPurchaseOrder, requestMail } from '../support/purchasing';
import { createReadReceipt, uploadPhoto } from '../support/receipts';
import { createTestOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

const MAIL = { to: 'nia.okoro@example.com', subject: 'Join', text: 'Hello' };
const LOGIN_ERROR = new MailError('unreachable', 'login', 'SMTP AUTH failed');
const HEALTHY_STATUS = { mail: null, stuck_jobs: null, photos: { awaited_count: 0, lost_count: 0 } };

async function getStatus({ admin }) {
  return (await admin.request('GET', '/api/server-status')).json();
}

afterEach(() => vi.restoreAllMocks());

describe('mail', () => {
  const MAIL_SENDERS = {
    invitation: ({ admin }) => postInvitation(admin),
    'password reset': ({ technician }, server) =>
      postJson(server, '/api/password-resets', { email: technician.email }),
    'purchase order': async (organization) =>
      requestMail(organization.manager, (await createPurchaseOrder(organization)).id),
    async reminder(organization, server) {
      await createReadReceipt(organization, { lines: [] });
      server.clock.advanceTime({ hours: 24 });
      await mailDueReminders(server.services);
    },
  };

  function failDelivery({ services }, { id }) {
    const mailer = { sendMail: () => Promise.reject(LOGIN_ERROR) };
    return expect(deliverMail({ ...services, mailer }, id, MAIL)).rejects.toBe(LOGIN_ERROR);
  }

  test.for(Object.keys(MAIL_SENDERS))('a failing %s is reported', async (kind, { server, organization }) => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(LOGIN_ERROR);
    await MAIL_SENDERS[kind](organization, server);
    await expect.poll(() => getStatus(organization)).toMatchObject({ mail: { problem: 'login' } });
  });

  test('a problem is dated from its first failure', async ({ server, organization, clock }) => {
    const firstFailureTime = clock.now().toISOString();
    await failDelivery(server, organization);
    clock.advanceTime({ hours: 1 });
    await failDelivery(server, organization);
    expect((await getStatus(organization)).mail.failing_since).toBe(firstFailureTime);
  });

  test('a delivered mail clears the problem', async ({ server, organization }) => {
    await failDelivery(server, organization);
    await deliverMail(server.services, organization.id, MAIL);
    expect(await getStatus(organization)).toEqual(HEALTHY_STATUS);
  });

  test('a problem lapses after a day without a failure', async ({ server, organization, clock }) => {
    await failDelivery(server, organization);
    clock.advanceTime({ hours: 25 });
    expect(await getStatus(organization)).toEqual(HEALTHY_STATUS);
  });

  test("another organization's problem is not reported", async ({ server, organization }) => {
    await failDelivery(server, await createTestOrganization(server));
    expect(await getStatus(organization)).toEqual(HEALTHY_STATUS);
  });

  test('a delivered mail stays delivered when its outcome cannot be recorded', async ({
    server,
    organization,
  }) => {
    const database = { runAsOwner: () => Promise.reject(new Error('Connection lost')) };
    await expect(
      deliverMail({ ...server.services, database }, organization.id, MAIL),
    ).resolves.toBeUndefined();
  });
});

describe('jobs', () => {
  /** Returns an organization with a receipt and an invitation, on a server that runs no worker. */
  async function queueJobsWithoutWorker() {
    const server = await startTestServer({ config: { processRole: 'api' } });
    onTestFinished(() => server.stop());
    const organization = await createTestOrganization(server);
    await uploadPhoto(organization.technician, { location_id: organization.vanId });
    await postInvitation(organization.admin);
    return { server, organization };
  }

  function rescheduleJobs(server, { minutesAgo = 0, attempts = 0 }) {
    return server.query(
      `select from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs), run_at => now() - make_interval(mins => $1), attempts => $2)`,
      [minutesAgo, attempts],
    );
  }

  test.for([
    ['due for 9 minutes', { minutesAgo: 9 }, undefined],
    ['due for 11 minutes', { minutesAgo: 11 }, ['mail', 'receipts', 'scores']],
    ['failed 5 times', { attempts: 5 }, ['receipts', 'scores']],
  ])('of jobs %s, only the stuck ones are reported', async ([, schedule, expectedKinds]) => {
    const { server, organization } = await queueJobsWithoutWorker();
    await rescheduleJobs(server, schedule);
    expect((await getStatus(organization)).stuck_jobs?.kinds).toEqual(expectedKinds);
  });

  test("another organization's stuck jobs are not reported", async () => {
    const { server } = await queueJobsWithoutWorker();
    await rescheduleJobs(server, { minutesAgo: 11 });
    expect(await getStatus(await createTestOrganization(server))).toEqual(HEALTHY_STATUS);
  });

  test('every watched task name is that of a job', () => {
    expect(JOBS.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(JOB_KINDS)));
  });
});
