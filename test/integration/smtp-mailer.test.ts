import { inspect } from 'node:util';
import { createSmtpMailer } from '@fti/server/infrastructure/mail/smtp-mailer';
import { expect, test as baseTest } from 'vitest';
import { LoopbackSmtpServer } from '../support/loopback-smtp-server';

const MAIL = { to: 'nia.okoro@example.com', subject: 'Join', text: 'http://127.0.0.1/#7K2QD-M9XWA' };

const test = baseTest.extend({
  async smtp({}, provide) {
    const smtp = new LoopbackSmtpServer();
    await smtp.start();
    await provide(smtp);
    await smtp.stop();
  },
});

function captureSendError({ port }) {
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'parts@example.com' });
  return mailer.sendMail(MAIL).then(
    () => expect.unreachable('sendMail resolved'),
    (error) => error,
  );
}

function refuseRecipients(smtp) {
  smtp.server.onRcptTo = ({ address }, _session, callback) =>
    callback(new Error(`5.1.1 <${address}> is unknown`));
}

test('an error omits the address that the reply quotes', async ({ smtp }) => {
  refuseRecipients(smtp);
  expect(inspect(await captureSendError(smtp))).not.toContain('nia.okoro');
});

test('an error omits the link that the reply quotes', async ({ smtp }) => {
  smtp.isRefusing = true;
  expect(inspect(await captureSendError(smtp))).not.toContain('7K2QD');
});

test('a refusal names the command and the status codes', async ({ smtp }) => {
  refuseRecipients(smtp);
  expect((await captureSendError(smtp)).message).toBe('SMTP RCPT TO failed with EENVELOPE, status 550 5.1.1');
});

test('a connection error keeps its message', async ({ smtp }) => {
  await smtp.stop();
  expect((await captureSendError(smtp)).message).toContain('ECONNREFUSED');
});
