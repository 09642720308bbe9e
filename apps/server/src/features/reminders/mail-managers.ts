import type { Organization } from '@fti/domain/rows/organization';
import type { Connection } from '../../infrastructure/db/connection';
import { createJobCaller } from '../../infrastructure/db/transaction';
import { findDueDate } from '../../infrastructure/jobs/due-date';
import type { Job } from '../../infrastructure/jobs/job';
import { deliverMailOnce } from '../../infrastructure/services/deliver-mail-once';
import type { Services } from '../../infrastructure/services/services';
import { buildMorningMail } from './morning-mail';
import { readMorningSummary } from './read-morning-summary';

/** In the organization's time zone. It starts after the daily restock, and a failed mail is retried until the end. */
const MORNING_HOURS = { start: 6, end: 12 };

const WAITING_MANAGERS_SQL = `
  select members.id, email from members join users on users.id = user_id
    left join reminder_preferences preference on (preference.org_id, preference.member_id) = (members.org_id, members.id)
    left join morning_mails mail on (mail.org_id, mail.member_id) = (members.org_id, members.id)
  where members.org_id = $1 and role = 'manager' and active and coalesce(is_morning_mail_enabled, true)
    and (local_date is null or local_date < $2)`;

const CLAIM_DATE_SQL = `
  insert into morning_mails values ($1, $2, $3)
  on conflict (org_id, member_id) do update set local_date = $3 where morning_mails.local_date < $3 returning 1`;

/** Returns the failures of single mails. */
async function mailOrganization(
  services: Services,
  organization: Organization,
  date: string,
): Promise<unknown[]> {
  const { database, config } = services;
  const managers = await database.runAsOwner((connection) =>
    connection.query<{ id: string; email: string }>(WAITING_MANAGERS_SQL, [organization.id, date]),
  );
  if (managers.length === 0) return [];
  const summary = await database.read(createJobCaller(organization.id), (transaction) =>
    readMorningSummary(transaction, organization.time_zone),
  );
  const mail = buildMorningMail(summary, organization, config.publicUrl);
  const errors: unknown[] = [];
  for (const { id, email } of managers) {
    const claimDate = (connection: Connection): Promise<object[]> =>
      connection.query(CLAIM_DATE_SQL, [organization.id, id, date]);
    if (!mail) await database.runAsOwner(claimDate);
    else
      await deliverMailOnce(services, organization.id, { ...mail, to: email }, claimDate).catch(
        (error: unknown) => errors.push(error),
      );
  }
  return errors;
}

/** Mails each manager whose morning it is, once a day. Returns the failures, which the next run tries again. */
export async function mailManagers(services: Services): Promise<unknown[]> {
  const now = services.clock.now();
  const organizations = await services.database.runAsOwner((connection) =>
    connection.query<Organization>('select * from organizations'),
  );
  const errors: unknown[] = [];
  for (const organization of organizations) {
    const date = findDueDate(organization, MORNING_HOURS.start, now);
    if (date === null || findDueDate(organization, MORNING_HOURS.end, now) !== null) continue;
    errors.push(...(await mailOrganization(services, organization, date).catch((error: unknown) => [error])));
  }
  return errors;
}

export const mailManagersJob: Job = {
  name: 'mail_managers',
  schedule: '35 * * * *',
  isLongRunning: true,
  async run(services, _payload, { logger }) {
    for (const error of await mailManagers(services))
      logger.warn(`A morning mail was not sent: ${String(error)}`);
  },
};
