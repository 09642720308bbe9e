import { MailError, type Mail } from '../mail/mailer';
import type { Services } from './services';

const RECORD_PROBLEM_SQL = `
  insert into mail_problems values ($1, $2, $3, $3)
  on conflict (org_id) do update set problem = $2, last_failed_at = $3`;

/** Sends `mail` as `Mailer.sendMail` does, and records the outcome for the admins of `orgId`. */
export async function deliverMail(
  { mailer, database, clock }: Services,
  orgId: string | null,
  mail: Mail,
): Promise<void> {
  async function recordOutcome(sql: string, values: unknown[]): Promise<void> {
    if (orgId === null) return;
    // A database error must not replace the mail's outcome, or a delivered mail would be sent again.
    await database
      .runAsOwner((connection) => connection.query(sql, [orgId, ...values]))
      .catch(() => undefined);
  }

  try {
    await mailer.sendMail(mail);
  } catch (error) {
    const problem = error instanceof MailError ? error.problem : 'connection';
    await recordOutcome(RECORD_PROBLEM_SQL, [problem, clock.now().toISOString()]);
    throw error;
  }
  await recordOutcome('delete from mail_problems where org_id = $1', []);
}
