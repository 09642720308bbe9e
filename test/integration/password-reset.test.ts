import { expect, vi } from 'vitest';
import {
  acceptInvitation,
  confirmPasswordReset,
  generateEmail,
  inviteMember,
  NEW_PASSWORD,
  postJson,
  postSignIn,
  requestPasswordReset,
} from '../support/accounts';
import { test } from '../support/fixtures';
import { createTestUser } from '../support/test-organization';

test('a reset replaces the password and signs the member in', async ({ server, organization }) => {
  const { id, email } = organization.technician;

  const response = await confirmPasswordReset(server, await requestPasswordReset(server, email));

  expect(response.json().member.id).toBe(id);
  expect((await postSignIn(server, email)).statusCode).toBe(401);
  expect((await postSignIn(server, email, NEW_PASSWORD)).statusCode).toBe(200);
});

test("a reset ends the member's other sign-ins, and nobody else's", async ({ server, organization }) => {
  const { technician, admin } = organization;
  const { sign_in_token } = (await postSignIn(server, technician.email)).json();
  await technician.getToken();

  await confirmPasswordReset(server, await requestPasswordReset(server, technician.email));

  expect((await postJson(server, '/session/refresh', { sign_in_token })).statusCode).toBe(401);
  expect((await technician.request('GET', '/sync/pull')).statusCode).toBe(401);
  expect((await admin.request('GET', '/sync/pull')).statusCode).toBe(200);
});

test('of several uses of a code at once, one works', async ({ server, organization }) => {
  const mail = await requestPasswordReset(server, organization.technician.email);

  const responses = await Promise.all(Array.from({ length: 4 }, () => confirmPasswordReset(server, mail)));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400, 400]);
});

test('a second mail revokes the code of the first', async ({ server, organization }) => {
  const { email } = organization.technician;
  const firstMail = await requestPasswordReset(server, email);
  const secondMail = await requestPasswordReset(server, email);
  await expect
    .poll(() => server.query('select from password_resets where email = $1 and sent_at is null', [email]))
    .toEqual([]);

  expect((await confirmPasswordReset(server, firstMail)).statusCode).toBe(400);
  expect((await confirmPasswordReset(server, secondMail)).statusCode).toBe(200);
});

test('a later request whose mail fails does not revoke the code', async ({
  server,
  organization,
  onTestFinished,
}) => {
  const { email } = organization.technician;
  const mail = await requestPasswordReset(server, email);
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
  onTestFinished(() => sendMail.mockRestore());

  await postJson(server, '/api/password-resets', { email });
  await expect
    .poll(() => server.query('select from password_resets where email = $1 and has_mail_failed', [email]))
    .toHaveLength(1);

  expect((await confirmPasswordReset(server, mail)).statusCode).toBe(200);
});

test.for([
  [59, 200],
  [60, 400],
])(
  'after %i minutes a code gets status %i',
  async ([minutes, expectedStatus], { server, organization, clock }) => {
    const mail = await requestPasswordReset(server, organization.technician.email);

    clock.advanceTime({ minutes });

    expect((await confirmPasswordReset(server, mail)).statusCode).toBe(expectedStatus);
  },
);

test('an unknown email gets the same reply and no mail', async ({ server, organization }) => {
  const email = generateEmail();

  const known = await postJson(server, '/api/password-resets', { email: organization.technician.email });
  const unknown = await postJson(server, '/api/password-resets', { email });

  expect([unknown.statusCode, unknown.body]).toEqual([known.statusCode, known.body]);
  await expect.poll(() => server.query('select from password_resets where email = $1', [email])).toEqual([]);
  expect(server.mailer.sentMails.filter((mail) => mail.to === email)).toEqual([]);
});

test('a user with no organization gets no token from a reset', async ({ server }) => {
  const mail = await requestPasswordReset(server, (await createTestUser(server)).email);

  expect((await confirmPasswordReset(server, mail)).json().code).toBe('no_organization');
});

test('a reset code does not accept an invitation', async ({ server, organization }) => {
  const { email } = await createTestUser(server);
  await inviteMember(organization.admin, { email });

  const response = await acceptInvitation(server, await requestPasswordReset(server, email));

  expect(response.json().code).toBe('invalid_code');
});

test('a password matches in either Unicode normalization form', async ({ server, organization }) => {
  const { email } = organization.technician;
  const password = 'tubería de cobre';
  await confirmPasswordReset(server, await requestPasswordReset(server, email), password.normalize('NFD'));

  expect((await postSignIn(server, email, password.normalize('NFC'))).statusCode).toBe(200);
});
