import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import {
  acceptInvitation,
  confirmPasswordReset,
  NEW_PASSWORD,
  postJson,
  postSignIn,
  requestPasswordReset,
  runAdminCommand,
  takeMail,
} from '../support/accounts';
import { BUILD_DIRECTORY } from './support/deployment';
import { test } from './support/fixtures';

const BAD_SETTINGS = [
  ['DATABASE_URL', undefined],
  ['JWT_SECRET', 'changeme'.repeat(4)],
  ['PUBLIC_URL', 'http://stock.example.com'],
  ['SMTP_URL', undefined],
  ['MAIL_FROM', 'the office'],
  ['DATA_DIR', import.meta.filename],
  ['TRUSTED_PROXIES', 'the proxy'],
];

test('a missing or weak setting stops the server with one line that names it', async ({ deployment }) => {
  for (const [name, value] of BAD_SETTINGS) {
    const server = deployment.spawnServer({ [name]: value });

    await expect.poll(() => server.isRunning(), { message: name }).toBe(false);
    expect(await server.exitStatus).toBe(1);
    expect(server.output.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  }
});

test('a new installation serves the web app and has no accounts or demo data', async ({
  deployment,
  server,
}) => {
  expect(await (await fetch(server.url)).text()).toContain('<html');
  expect(await deployment.query('select from users union all select from organizations')).toEqual([]);
});

test('the web build names no demo account', () => {
  const webDirectory = join(BUILD_DIRECTORY, 'web');
  const scripts = readdirSync(webDirectory, { recursive: true }).filter((path) => path.endsWith('.js'));
  const namesDemoAccount = (path) =>
    /(tech|manager)@example\.com/.test(readFileSync(join(webDirectory, path), 'utf8'));

  expect(scripts).not.toEqual([]);
  expect(scripts.filter(namesDemoAccount)).toEqual([]);
});

test('the most verbose log is JSON lines without a password, token, code or secret', async ({
  deployment,
}) => {
  const email = 'dana@example.com';
  const resetPassword = 'brass union at noon';
  const { DATABASE_URL, JWT_SECRET } = deployment.environment;
  await runAdminCommand(DATABASE_URL, 'create-organization', {
    name: 'Ridgeline Plumbing',
    'time-zone': 'America/Denver',
    currency: 'USD',
    'admin-name': 'Dana Whitfield',
    'admin-email': email,
  });
  const server = await deployment.startServer({ LOG_LEVEL: 'debug' });

  const invitation = await takeMail(deployment.mailer, email);
  await acceptInvitation(deployment, invitation);
  const reset = await requestPasswordReset(deployment, email);
  await confirmPasswordReset(deployment, reset, resetPassword);
  await postSignIn(deployment, email, NEW_PASSWORD);
  const { token, sign_in_token } = (await postSignIn(deployment, email, resetPassword)).json();
  await deployment.cluster.crash();
  await postSignIn(deployment, email, resetPassword);
  await postJson(deployment, '/session/refresh', { sign_in_token });
  await fetch(`${server.url}/sync/pull`, { headers: { authorization: `Bearer ${token}` } });
  await server.waitForOutput('/sync/pull');
  await server.kill();

  const codes = [invitation.code, reset.code].flatMap((code) => [code, code.replaceAll('-', '')]);
  const passwords = [NEW_PASSWORD, resetPassword, new URL(DATABASE_URL).password];
  const secrets = [...codes, ...passwords, token, sign_in_token, JWT_SECRET];
  expect(secrets).not.toContain(undefined);
  expect(secrets.filter((secret) => server.output.includes(secret))).toEqual([]);
  for (const line of server.stdout.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('level');
});
