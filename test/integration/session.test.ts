import { expect } from 'vitest';
import { postJson } from '../support/accounts';
import { test } from '../support/fixtures';
import { TEST_PASSWORD } from '../support/test-member';
import { createTestUser } from '../support/test-organization';

const signIn = (server, email, fields) =>
  postJson(server, '/session', { email, password: TEST_PASSWORD, ...fields });
const pullWithToken = (server, token) =>
  server.app.inject({ url: '/sync/pull', headers: { authorization: `Bearer ${token}` } });

async function signInOnPhone(server, member) {
  return (await signIn(server, member.email, { token_delivery: 'body' })).json();
}

test('the JWT carries the user, organization, role and admin flag', async ({ server, organization }) => {
  const { token, member } = await signInOnPhone(server, organization.admin);

  expect(server.app.jwt.decode(token)).toMatchObject({
    sub: member.user_id,
    org_id: organization.id,
    role: 'manager',
    is_admin: true,
  });
});

test('an email address ignores case and outer spaces', async ({ server, organization }) => {
  expect((await signIn(server, ` ${organization.technician.email.toUpperCase()} `)).statusCode).toBe(200);
});

test('a wrong password and an unknown account get the same reply', async ({ server, organization }) => {
  const wrongPassword = await signIn(server, organization.technician.email, { password: 'wrong' });
  const unknownAccount = await signIn(server, 'nobody@example.com');

  expect(wrongPassword.statusCode).toBe(401);
  expect([unknownAccount.statusCode, unknownAccount.body]).toEqual([401, wrongPassword.body]);
});

test('a user with no organization gets no token', async ({ server }) => {
  const response = await signIn(server, (await createTestUser(server)).email);

  expect(response.json()).toEqual({
    code: 'no_organization',
    message: 'Your account is not linked to an organization',
  });
});

test('a browser gets its sign-in token only as an HttpOnly cookie', async ({ server, organization }) => {
  const response = await signIn(server, organization.technician.email);

  expect(response.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(response.body).not.toContain(response.cookies[0].value);
});

test('the JWT expires after 15 minutes', async ({ server, organization, clock }) => {
  const { token } = await signInOnPhone(server, organization.technician);

  clock.advanceTime({ minutes: 14, seconds: 59 });
  expect((await pullWithToken(server, token)).statusCode).toBe(200);
  clock.advanceTime({ seconds: 1 });
  expect((await pullWithToken(server, token)).statusCode).toBe(401);
});

test('the sign-in token lasts 14 days from the last contact', async ({ server, organization, clock }) => {
  const { sign_in_token } = await signInOnPhone(server, organization.technician);
  const statusCodes = [];

  for (const days of [13, 13, 14]) {
    clock.advanceTime({ days });
    statusCodes.push((await postJson(server, '/session/refresh', { sign_in_token })).statusCode);
  }

  expect(statusCodes).toEqual([200, 200, 401]);
});

test('revoking the sign-in token ends its JWT at once', async ({ server, organization }) => {
  const { token, sign_in_token } = await signInOnPhone(server, organization.technician);

  await postJson(server, '/session/revoke', { sign_in_token });

  expect((await pullWithToken(server, token)).statusCode).toBe(401);
});

test('deactivation ends a JWT at once', async ({ server, organization }) => {
  const { token, member } = await signInOnPhone(server, organization.technician);

  await server.query('update members set active = false where id = $1', [member.id]);

  expect((await pullWithToken(server, token)).statusCode).toBe(401);
});
