import { sendInvitationJob, sendPasswordResetJob } from '@fti/server/features/accounts/jobs';
import {
  generateEmail,
  NEW_PASSWORD,
  postInvitation,
  postJson,
  postSignIn,
  takeMail,
} from '../../support/accounts';
import { TEST_PASSWORD } from '../../support/test-member';
import { ALL_CALLERS } from '../support/callers';

async function buildTokenRequest({ server, technician }) {
  return { body: { sign_in_token: (await postSignIn(server, technician.email)).json().sign_in_token } };
}

async function buildCodeRequest(server, mailJob, table, email) {
  const [payload] = await server.query(`select mail_id from ${table} where email = $1`, [email]);
  await mailJob.run(server.services, payload);
  const { code } = await takeMail(server.mailer, email);
  return { body: { email, code, password: NEW_PASSWORD } };
}

// These routes ignore the JWT. Those that need a credential take it in the body.
export const routes = {
  'GET /health': { allowed: ALL_CALLERS, build: () => ({}) },
  'GET /openapi.json': { allowed: ALL_CALLERS, build: () => ({}) },
  'GET /api/phone-setup': { allowed: ALL_CALLERS, build: () => ({}) },
  'POST /session': {
    allowed: ALL_CALLERS,
    build: ({ technician }) => ({ body: { email: technician.email, password: TEST_PASSWORD } }),
  },
  'POST /session/refresh': { allowed: ALL_CALLERS, build: buildTokenRequest },
  'POST /session/revoke': { allowed: ALL_CALLERS, build: buildTokenRequest },
  'POST /api/password-resets': {
    allowed: ALL_CALLERS,
    build: ({ technician }) => ({ body: { email: technician.email } }),
  },
  'POST /api/password-resets/confirm': {
    allowed: ALL_CALLERS,
    async build({ server, technician: { email } }) {
      await postJson(server, '/api/password-resets', { email });
      return buildCodeRequest(server, sendPasswordResetJob, 'password_resets', email);
    },
  },
  'POST /api/invitations/accept': {
    allowed: ALL_CALLERS,
    async build({ server, admin }) {
      const email = generateEmail();
      await postInvitation(admin, { email });
      return buildCodeRequest(server, sendInvitationJob, 'invitations', email);
    },
  },
};
