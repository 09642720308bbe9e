import type { Organization } from '@fti/domain/rows/organization';
import { findDueDate } from '../../infrastructure/jobs/due-date';
import type { Job } from '../../infrastructure/jobs/job';
import type { Services } from '../../infrastructure/services/services';
import { proposeDailyRestock } from './daily-restock';

/** In the organization's time zone, so proposals are ready before the working day. */
const DAILY_RESTOCK_HOUR = 5;

const proposeDailyRestockJob: Job = {
  name: 'propose_daily_restock',
  run: ({ database }, payload) => proposeDailyRestock(database, (payload as { org_id: string }).org_id),
};

/**
 * Enqueues the proposal of each organization that is due and has not had it today, and returns their ids. The
 * same statement records the date, so concurrent calls enqueue it once.
 */
export function enqueueDueRestocks({ database, clock }: Services): Promise<string[]> {
  return database.runAsOwner(async (connection) => {
    const organizations = await connection.query<Organization>('select * from organizations');
    const dueRuns = await connection.query<{ org_id: string }>(
      `with due_runs as (
         insert into daily_restock_runs (org_id, local_date)
         select * from unnest($1::uuid[], $2::date[]) due (org_id, local_date) where local_date is not null
         on conflict (org_id) do update set local_date = excluded.local_date
           where daily_restock_runs.local_date < excluded.local_date
         returning org_id)
       select org_id, enqueue_job($3, json_build_object('org_id', org_id)) from due_runs`,
      [
        organizations.map((organization) => organization.id),
        organizations.map((organization) => findDueDate(organization, DAILY_RESTOCK_HOUR, clock.now())),
        proposeDailyRestockJob.name,
      ],
    );
    return dueRuns.map((run) => run.org_id);
  });
}

const enqueueDueRestocksJob: Job = {
  name: 'enqueue_due_restocks',
  schedule: '5 * * * *',
  async run(services) {
    await enqueueDueRestocks(services);
  },
};

export const ORDER_JOBS: Job[] = [enqueueDueRestocksJob, proposeDailyRestockJob];
