import type { MailedCode } from '@fti/domain/accounts/code-link';
import { addDuration } from '@fti/domain/primitives/time';
import { INVITATION_LIFETIME } from '@fti/domain/wire/members';
import { PASSWORD_RESET_LIFETIME } from '@fti/domain/wire/session';
import type { DurationLike } from 'luxon';
import type { Connection } from '../../infrastructure/db/connection';
import type { Job } from '../../infrastructure/jobs/job';
import type { Mail } from '../../infrastructure/mail/mailer';
import { deliverMail } from '../../infrastructure/services/deliver-mail';
import type { Services } from '../../infrastructure/services/services';
import { buildInvitationMail, buildPasswordResetMail } from './code-mails';
import { generateCode, hashCode, type CodeTable } from './codes';

/** The worker's backoff levels off at about 6 hours, so a mail is retried for about 10 days. */
const MAX_MAIL_ATTEMPTS = 50;

interface MailPayload {
  mail_id: string;
}

interface CodeDelivery extends MailPayload {
  table: CodeTable;
  /** Null for a user who is active in no organization. */
  org_id: string | null;
  email: string;
  lifetime: DurationLike;
  buildMail: (mailedCode: MailedCode) => Mail;
  /** Runs in the transaction that sets `sent_at`, just before it. */
  onSent?: (connection: Connection) => Promise<void>;
}

/**
 * Generates the code at the moment of sending, so it is in no job payload and an SMTP outage uses none of its
 * lifetime. A failure revokes the code, because a mail server's log or bounce can quote it.
 */
async function deliverCode(services: Services, delivery: CodeDelivery): Promise<void> {
  const { table, org_id, mail_id, email, lifetime, buildMail, onSent } = delivery;
  const updateRow = (assignments: string, values: unknown[]): Promise<object[]> =>
    services.database.runAsOwner((connection) =>
      connection.query(`update ${table} set ${assignments} where mail_id = $1`, [mail_id, ...values]),
    );
  const mailedCode = { email, code: generateCode() };
  const now = services.clock.now().toISOString();
  await updateRow('code_hash = $2, expires_at = $3', [
    await hashCode(mailedCode),
    addDuration(now, lifetime),
  ]);
  try {
    await deliverMail(services, org_id, buildMail(mailedCode));
  } catch (error) {
    await updateRow('code_hash = null, has_mail_failed = true', []);
    throw error;
  }
  await services.database.runAsOwner(async (connection) => {
    await onSent?.(connection);
    await connection.query(`update ${table} set sent_at = $2 where mail_id = $1`, [mail_id, now]);
  });
}

/** Call it only after a newer code was mailed, so that a stranger's request cannot leave the user without one. */
async function revokeMailedResets(connection: Connection, email: string): Promise<void> {
  // The lock orders concurrent deliveries, so the later one sees the `sent_at` of the earlier one.
  await connection.query('select from users where email = $1 for no key update', [email]);
  await connection.query('delete from password_resets where email = $1 and sent_at is not null', [email]);
}

export const sendInvitationJob: Job = {
  name: 'send_invitation',
  async run(services, payload) {
    const { mail_id } = payload as MailPayload;
    const [invitation] = await services.database.runAsOwner((connection) =>
      connection.query<{
        org_id: string;
        email: string;
        display_name: string;
        organization_name: string;
      }>(
        `select org_id, email, display_name, organizations.name as organization_name
       from invitations join organizations using (org_id) where mail_id = $1 and sent_at is null`,
        [mail_id],
      ),
    );
    if (!invitation) return;
    await deliverCode(services, {
      table: 'invitations',
      org_id: invitation.org_id,
      mail_id,
      email: invitation.email,
      lifetime: INVITATION_LIFETIME,
      buildMail: (mailedCode) => buildInvitationMail(services.config, mailedCode, invitation),
    });
  },
};

export const sendPasswordResetJob: Job = {
  name: 'send_password_reset',
  async run(services, payload) {
    const { mail_id } = payload as MailPayload;
    const [reset] = await services.database.runAsOwner((connection) =>
      connection.query<{ email: string; org_id: string | null }>(
        `select email, (select org_id from members where user_id = users.id and active)
       from password_resets join users using (email) where mail_id = $1 and sent_at is null`,
        [mail_id],
      ),
    );
    if (!reset) {
      await services.database.runAsOwner((connection) =>
        connection.query('delete from password_resets where mail_id = $1 and sent_at is null', [mail_id]),
      );
      return;
    }
    await deliverCode(services, {
      table: 'password_resets',
      org_id: reset.org_id,
      mail_id,
      email: reset.email,
      lifetime: PASSWORD_RESET_LIFETIME,
      buildMail: (mailedCode) => buildPasswordResetMail(services.config, mailedCode),
      onSent: (connection) => revokeMailedResets(connection, reset.email),
    });
  },
};

export async function enqueueCodeMail(connection: Connection, job: Job, mailId: string): Promise<void> {
  const payload: MailPayload = { mail_id: mailId };
  await connection.query('select enqueue_job($1, $2, $3)', [job.name, payload, MAX_MAIL_ATTEMPTS]);
}

export const ACCOUNT_JOBS: Job[] = [sendInvitationJob, sendPasswordResetJob];
