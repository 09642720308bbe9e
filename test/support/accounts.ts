import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { TEST_PASSWORD } from './test-member';

export const NEW_PASSWORD = 'copper elbow at dusk';
const ADMIN_ENTRY_POINT = fileURLToPath(new URL('../../apps/server/admin.ts', import.meta.url));
const MAIL_TIMEOUT_MS = 30_000;
const MAIL_POLL_INTERVAL_MS = 20;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Runs the operator's command line in a process of its own. */
export function runAdminCommand(databaseUrl, subcommand, options = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ADMIN_ENTRY_POINT, subcommand, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Waits for a mail to `email`, removes it from `sentMails`, and returns it with its `code` and `linkPath`. */
export async function takeMail({ sentMails }, email) {
  const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  const findMailIndex = () => sentMails.findIndex((mail) => mail.to === email);
  while (findMailIndex() < 0) await sleep(MAIL_POLL_INTERVAL_MS, undefined, { signal });
  const [mail] = sentMails.splice(findMailIndex(), 1);
  const link = new URL(mail.text.match(/^http\S+/m)[0]);
  return { ...mail, email, code: mail.text.match(/Code: (\S+)/)[1], linkPath: link.pathname + link.hash };
}

/** Posts without a JWT. `clientIp` arrives as it would through a proxy on loopback. */
export function postJson(server, url, body, clientIp) {
  return server.app.inject({
    method: 'POST',
    url,
    body,
    headers: clientIp && { 'x-forwarded-for': clientIp },
  });
}

export function postSignIn(server, email, password = TEST_PASSWORD, clientIp) {
  return postJson(server, '/session', { email, password, token_delivery: 'body' }, clientIp);
}

export function postInvitation(admin, fields) {
  const defaults = {
    email: generateEmail(),
    display_name: 'Nia Newhire',
    role: 'technician',
    is_admin: false,
    location_ids: [],
  };
  return admin.request('POST', '/api/invitations', { ...defaults, ...fields });
}

/** Invites a member and returns their mail. */
export async function inviteMember(admin, { email = generateEmail(), ...fields } = {}) {
  const response = await postInvitation(admin, { email, ...fields });
  if (response.statusCode !== 200)
    throw new Error(`The invitation returned ${response.statusCode}: ${response.body}`);
  return takeMail(admin.server.mailer, email);
}

export function acceptInvitation(server, { email, code }, password = NEW_PASSWORD) {
  return postJson(server, '/api/invitations/accept', { email, code, password });
}

export async function listInvitations(admin) {
  return (await admin.request('GET', '/api/members')).json().invitations;
}

export function updateMember(admin, member, update) {
  return admin.request('POST', `/api/members/${member.id}`, update);
}

/** Requests a password reset and returns its mail. */
export async function requestPasswordReset(server, email) {
  await postJson(server, '/api/password-resets', { email });
  return takeMail(server.mailer, email);
}

export function confirmPasswordReset(server, { email, code }, password = NEW_PASSWORD) {
  return postJson(server, '/api/password-resets/confirm', { email, code, password });
}
