import { connect } from 'node:net';
import { createSmtpMailer, isTlsRequired } from '@fti/server/infrastructure/mail/smtp-mailer';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createCertificate } from '../support/certificate';
import { createRefusingHandler, LoopbackSmtpServer } from '../support/loopback-smtp-server';

const REMOTE_HOST = 'mail.example.test';
const CERTIFICATE = createCertificate(REMOTE_HOST);
const LOGIN = 'stock:secret';
const MAIL = { to: 'nia.okoro@example.com', subject: 'Join', text: 'Hello' };
const WITHOUT_TLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

/** Replaces nodemailer's DNS lookup and socket, so that any host in `SMTP_URL` leads to loopback. */
function connectToLoopback({ port }, callback) {
  const connection = connect(port, '127.0.0.1', () => callback(null, { connection }));
}

/** Starts a server that demands STARTTLS and a login. Its `logins` has each attempt. */
async function startSmtpServer(options = {}) {
  const smtp = new LoopbackSmtpServer({
    ...CERTIFICATE,
    disabledCommands: [],
    onAuth({ username, password }, { secure }, callback) {
      smtp.logins.push({ isEncrypted: secure });
      callback(null, { user: `${username}:${password}` === LOGIN && username });
    },
    ...options,
  });
  smtp.logins = [];
  await smtp.start();
  onTestFinished(() => smtp.stop());
  return smtp;
}

function sendMail({ port }, origin = `smtp://${LOGIN}@${REMOTE_HOST}`, query = '') {
  const SMTP_URL = `${origin}:${port}${query}`;
  return createSmtpMailer(
    { SMTP_URL, MAIL_FROM: 'parts@example.com' },
    { getSocket: connectToLoopback, tls: { ca: CERTIFICATE.cert } },
  ).sendMail(MAIL);
}

describe('TLS', () => {
  test.for([
    ['smtp', {}],
    ['smtps', { secure: true }],
  ])('%s:// logs in over TLS', async ([scheme, options]) => {
    const smtp = await startSmtpServer(options);
    await sendMail(smtp, `${scheme}://${LOGIN}@${REMOTE_HOST}`);
    expect(smtp).toMatchObject({ logins: [{ isEncrypted: true }], sentMails: [{ to: MAIL.to }] });
  });

  test.for([
    ['localhost', false],
    ['127.0.0.2', false],
    ['[::1]', false],
    ['192.0.2.1', true],
    ['127.0.0.1.example.test', true],
  ])('isTlsRequired for a login at %s is %s', ([host, expected]) => {
    expect(isTlsRequired(`smtp://${LOGIN}@${host}:587`)).toBe(expected);
  });

  test.for(['', '?ignoreTLS=true&requireTLS=false'])(
    'without STARTTLS, smtp://%s sends neither the password nor the mail',
    async (query) => {
      const smtp = await startSmtpServer(WITHOUT_TLS);
      await expect(sendMail(smtp, `smtp://${LOGIN}@${REMOTE_HOST}`, query)).rejects.toMatchObject({
        problem: 'tls',
        failure: 'unreachable',
        message: expect.stringContaining('SMTP_URL'),
      });
      expect(smtp).toMatchObject({ logins: [], sentMails: [] });
    },
  );

  test('a server with an untrusted certificate gets no password', async () => {
    const smtp = await startSmtpServer(createCertificate(REMOTE_HOST));
    await expect(sendMail(smtp)).rejects.toMatchObject({ problem: 'tls', failure: 'unreachable' });
    expect(smtp.logins).toEqual([]);
  });

  test('a login on loopback needs no TLS', async () => {
    const smtp = await startSmtpServer(WITHOUT_TLS);
    await sendMail(smtp, `smtp://${LOGIN}@127.0.0.1`);
    expect(smtp.sentMails).toHaveLength(1);
  });

  test('a relay without a login needs no TLS', async () => {
    const smtp = await startSmtpServer({ ...WITHOUT_TLS, authOptional: true });
    await sendMail(smtp, `smtp://${REMOTE_HOST}`);
    expect(smtp.sentMails).toHaveLength(1);
  });
});

describe('classification', () => {
  test.for([
    ['onAuth', 535, '5.7.8 Bad credentials', 'login', 'unreachable'],
    ['onMailFrom', 530, 'Authentication required', 'login', 'unreachable'],
    ['onMailFrom', 553, 'Sender is not yours', 'sender', 'unreachable'],
    ['onMailFrom', 550, 'Daily quota exceeded', 'sender', 'unreachable'],
    ['onRcptTo', 530, 'Authentication required', 'login', 'unreachable'],
    ['onRcptTo', 554, '5.7.1 Relay access denied', 'sender', 'unreachable'],
    ['onRcptTo', 550, '5.1.8 Unknown sender domain', 'sender', 'unreachable'],
    ['onRcptTo', 451, 'Try again later', 'connection', 'unreachable'],
    ['onRcptTo', 550, '5.1.1 Unknown user', 'recipient', 'refused'],
  ])('%s replying %i %s is a %s problem', async ([handlerName, responseCode, text, problem, failure]) => {
    const smtp = await startSmtpServer({ [handlerName]: createRefusingHandler(responseCode, text) });
    await expect(sendMail(smtp)).rejects.toMatchObject({ problem, failure });
  });

  test.for([
    ['5.4.5 Daily quota exceeded', 'sender', 'unreachable'],
    ['5.7.1 Looks like spam', 'content', 'refused'],
  ])('550 %s after the content is a %s problem', async ([text, problem, failure]) => {
    const refuse = createRefusingHandler(550, text);
    const smtp = await startSmtpServer({
      onData: (stream, ...parameters) => stream.resume().on('end', () => refuse(stream, ...parameters)),
    });
    await expect(sendMail(smtp)).rejects.toMatchObject({ problem, failure });
  });

  test.for(['onConnect', 'onAuth', 'onRcptTo'])(
    'a connection that closes at %s is retried',
    async (handlerName) => {
      let socket;
      const smtp = await startSmtpServer({ [handlerName]: () => socket.destroy() });
      smtp.server.server.on('connection', (connectedSocket) => (socket = connectedSocket));
      await expect(sendMail(smtp)).rejects.toMatchObject({ problem: 'connection', failure: 'unreachable' });
    },
  );

  test('a connection that closes after the content is unconfirmed', async () => {
    let socket;
    const smtp = await startSmtpServer({
      onData: (stream) => stream.resume().on('end', () => socket.destroy()),
    });
    smtp.server.server.on('connection', (connectedSocket) => (socket = connectedSocket));
    await expect(sendMail(smtp)).rejects.toMatchObject({ failure: 'unconfirmed' });
  });
});
