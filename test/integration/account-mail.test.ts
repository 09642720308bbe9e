import { createSmtpMailer } from '@fti/server/infrastructure/mail/smtp-mailer';
import { expect, onTestFinished, test as baseTest } from 'vitest';
import {
  acceptInvitation,
  confirmPasswordReset,
  generateEmail,
  listInvitations,
  postInvitation,
  postJson,
  takeMail,
} from '../support/accounts';
import { LoopbackSmtpServer } from '../support/loopback-smtp-server';
import { createEmptyOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

const test = baseTest.extend({
  async smtp({}, provide) {
    const smtp = new LoopbackSmtpServer();
    await smtp.start();
    onTestFinished(() => smtp.stop());
    await provide(smtp);
  },
  async server({ smtp }, provide) {
    const mailer = createSmtpMailer({
      SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
      MAIL_FROM: 'inventory@example.com',
    });
    const server = await startTestServer({ mailer });
    onTestFinished(() => server.stop());
    await provide(server);
  },
  admin: async ({ server }, provide) => provide((await createEmptyOrganization(server)).admin),
  email: ({}, provide) => provide(generateEmail()),
});

async function countFailedJobs(server) {
  return (await server.query('select from graphile_worker.jobs where last_error is not null')).length;
}

test('an invitation survives an SMTP outage, which its admin can see', async ({
  smtp,
  server,
  admin,
  email,
}) => {
  await smtp.stop();
  await postInvitation(admin, { email });
  await expect.poll(() => listInvitations(admin)).toMatchObject([{ status: 'delayed' }]);

  await smtp.start();

  expect((await acceptInvitation(server, await takeMail(smtp, email))).statusCode).toBe(200);
});

test('a password reset survives an SMTP outage', async ({ smtp, server, admin }) => {
  await smtp.stop();
  await postJson(server, '/api/password-resets', { email: admin.email });
  await expect.poll(() => countFailedJobs(server)).toBe(1);

  await smtp.start();

  expect((await confirmPasswordReset(server, await takeMail(smtp, admin.email))).statusCode).toBe(200);
});

test('a code that an SMTP error quotes is not usable', async ({ smtp, server, admin, email }) => {
  smtp.isRefusing = true;
  await postInvitation(admin, { email });
  const refusedMail = await takeMail(smtp, email);
  await expect.poll(() => countFailedJobs(server)).toBe(1);

  expect((await acceptInvitation(server, refusedMail)).json().code).toBe('invalid_code');
});

test('a mailed code is nowhere in the database', async ({ smtp, server, admin, email }) => {
  await postInvitation(admin, { email });
  const { code } = await takeMail(smtp, email);

  const [{ dump }] = await server.query(
    "select schema_to_xml('public', false, false, '')::text || schema_to_xml('graphile_worker', false, false, '') as dump",
  );

  expect(dump).toContain(email);
  expect(dump).not.toMatch(new RegExp(code.replace('-', '-?')));
});

test('the link holds the code only in its fragment, which no server receives', async ({ smtp, admin }) => {
  await postInvitation(admin, { email: 'nia+van@example.com' });

  const { code, linkPath } = await takeMail(smtp, 'nia+van@example.com');

  expect(linkPath).toBe(`/accept-invitation#nia%2Bvan%40example.com:${code}`);
});

test('names add no header, recipient or line', async ({ smtp, server, email }) => {
  const name = 'Acme\r\nBcc: spy@example.com';
  const { admin } = await createEmptyOrganization(server, { name });

  await postInvitation(admin, { email, display_name: name });
  const { headers, text } = await takeMail(smtp, email);

  expect(headers).toContain('Subject: Join Acme Bcc: spy@example.com on Field Technician Inventory');
  expect(`${headers}\n${text}`).not.toMatch(/^Bcc:/m);
});
