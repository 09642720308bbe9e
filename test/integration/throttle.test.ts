import { deleteExpiredAccountRowsJob } from '@fti/server/features/retention/jobs';
import { startServer } from '@fti/server/server';
import { expect, onTestFinished } from 'vitest';
import {
  acceptInvitation,
  confirmPasswordReset,
  generateEmail,
  inviteMember,
  NEW_PASSWORD,
  postInvitation,
  postJson,
  postSignIn,
  requestPasswordReset,
} from '../support/accounts';
import { test } from '../support/fixtures';
import { TEST_PASSWORD } from '../support/test-member';

// The IP addresses are from the documentation ranges, and appear only in injected requests.

/** Sends the requests at once, and returns how many got each status code. */
async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  for (const { statusCode } of await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  ))
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}

function guessPassword(server, email, clientIp) {
  return postSignIn(server, email, 'wrong password', clientIp);
}

async function getSignInStatus(server, { email }, clientIp) {
  return (await postSignIn(server, email, TEST_PASSWORD, clientIp)).statusCode;
}

test.beforeEach(({ clock }) => clock.advanceTime({ minutes: 15 }));

test('only 10 of many concurrent guesses are answered, whether or not the account exists', async ({
  server,
  organization,
}) => {
  for (const email of [organization.technician.email, generateEmail()])
    expect(await countStatuses(14, () => guessPassword(server, email))).toEqual({ 401: 10, 429: 4 });
});

test('after 10 wrong passwords the right one is refused for 15 minutes', async ({
  server,
  organization,
  clock,
}) => {
  await countStatuses(10, () => guessPassword(server, organization.technician.email));

  clock.advanceTime({ minutes: 14 });
  expect(await getSignInStatus(server, organization.technician)).toBe(429);
  clock.advanceTime({ minutes: 1 });
  expect(await getSignInStatus(server, organization.technician)).toBe(200);
});

test('right passwords are not counted', async ({ server, organization }) => {
  expect(await countStatuses(35, () => postSignIn(server, organization.technician.email))).toEqual({
    200: 35,
  });
});

test('guesses from one IP address do not lock the account at another', async ({ server, organization }) => {
  await countStatuses(35, () => guessPassword(server, organization.technician.email, '192.0.2.1'));

  expect(await getSignInStatus(server, organization.technician, '192.0.2.2')).toBe(200);
});

test("one member's wrong passwords do not lock a colleague at the same IP address", async ({
  server,
  organization,
}) => {
  await countStatuses(12, () => guessPassword(server, organization.technician.email, '192.0.2.3'));

  expect(await getSignInStatus(server, organization.otherTechnician, '192.0.2.3')).toBe(200);
});

test('guesses from many IP addresses lock an account except where it has signed in', async ({
  server,
  organization,
}) => {
  const { technician } = organization;
  await getSignInStatus(server, technician, '192.0.2.4');

  await countStatuses(30, (index) => guessPassword(server, technician.email, `198.51.100.${index}`));

  expect(await getSignInStatus(server, technician, '192.0.2.5')).toBe(429);
  expect(await getSignInStatus(server, technician, '192.0.2.4')).toBe(200);
});

test('an IP address over its limit admits only the right password of an account known there', async ({
  server,
  organization,
}) => {
  const { technician, manager } = organization;
  const depotIp = '192.0.2.6';
  await getSignInStatus(server, technician, depotIp);

  await countStatuses(100, () => guessPassword(server, generateEmail(), depotIp));

  expect(await getSignInStatus(server, technician, depotIp)).toBe(200);
  expect(await getSignInStatus(server, manager, depotIp)).toBe(429);
  for (const email of [technician.email, generateEmail()])
    expect((await guessPassword(server, email, depotIp)).statusCode).toBe(429);
});

test('an IPv6 /64 network counts as one address', async ({ server }) => {
  const email = generateEmail();

  expect(await countStatuses(11, (index) => guessPassword(server, email, `2001:db8::${index}`))).toEqual({
    401: 10,
    429: 1,
  });
});

test('X-Forwarded-For is ignored unless a trusted proxy sent it', async ({ server }) => {
  const request = {
    method: 'POST',
    url: '/session',
    remoteAddress: '192.0.2.7',
    body: { email: generateEmail(), password: 'wrong' },
  };

  const counts = await countStatuses(11, (index) =>
    server.app.inject({ ...request, headers: { 'x-forwarded-for': `203.0.113.${index}` } }),
  );

  expect(counts).toEqual({ 401: 10, 429: 1 });
});

test('two servers on one database share the limit', async ({ server }) => {
  const secondServer = await startServer(server.services);
  onTestFinished(() => secondServer.stop());
  const email = generateEmail();

  const counts = await countStatuses(14, (index) =>
    guessPassword(index % 2 === 0 ? server : secondServer, email),
  );

  expect(counts).toEqual({ 401: 10, 429: 4 });
});

test('after 10 wrong codes the right one is refused', async ({ server, organization }) => {
  const mail = await inviteMember(organization.admin);

  await countStatuses(10, () => acceptInvitation(server, { ...mail, code: '00000-00000' }));

  expect((await acceptInvitation(server, mail)).json().message).toBe(
    'Too many attempts. Try again in 15 minutes.',
  );
});

test('a password reset unlocks the account', async ({ server, organization }) => {
  const { email } = organization.technician;
  await countStatuses(10, () => guessPassword(server, email));

  await confirmPasswordReset(server, await requestPasswordReset(server, email));

  expect((await postSignIn(server, email, NEW_PASSWORD)).statusCode).toBe(200);
});

test('reset requests are limited, whether or not the account exists', async ({ server, organization }) => {
  for (const email of [organization.technician.email, generateEmail()])
    expect(await countStatuses(5, () => postJson(server, '/api/password-resets', { email }))).toEqual({
      200: 3,
      429: 2,
    });
});

test('invitations to one email are limited', async ({ organization }) => {
  const email = generateEmail();

  expect(await countStatuses(6, () => postInvitation(organization.admin, { email }))).toEqual({
    200: 5,
    429: 1,
  });
});

test('the cleanup job deletes only expired attempts', async ({ server, clock }) => {
  await guessPassword(server, generateEmail(), '192.0.2.8');
  clock.advanceTime({ minutes: 15 });
  await guessPassword(server, generateEmail(), '192.0.2.9');

  await deleteExpiredAccountRowsJob.run(server.services);

  expect(await server.query('select source from counted_attempts')).toEqual([{ source: '192.0.2.9' }]);
});
