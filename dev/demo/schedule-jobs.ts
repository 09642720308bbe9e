import type { SaveJobPayload } from '@fti/domain/commands/jobs/save-job';
import { decideCommand } from '@fti/domain/commands/registry';
import { SYSTEM_ACTOR } from '@fti/domain/decision/context';
import { findJob } from '@fti/domain/jobs/job';
import { deriveId } from '@fti/domain/primitives/ids';
import { toLocalDate, type LocalDate } from '@fti/domain/reports/period';
import type { Database } from '@fti/server/infrastructure/db/database';
import { createJobCaller } from '@fti/server/infrastructure/db/transaction';
import { updateRows } from '@fti/server/infrastructure/db/update-rows';
import { DateTime } from 'luxon';
import { SeededRandom } from '../seeded-random';
import { DEMO_ORGANIZATION, DEMO_PROPERTIES, DEMO_VANS } from './company';

const JOBS_PER_VAN = 3;
const SCHEDULED_DAYS = 7;
/** Numbers count up from this day, above those of the demo's history. */
const FIRST_DAY = DateTime.fromISO('2025-01-01', { zone: 'utc' });
const FIRST_JOB_NUMBER = 5000;

/** Returns the same jobs for the same `date`. The first is at the property of the README's walkthrough. */
function buildJobs(date: LocalDate): SaveJobPayload[] {
  const dayIndex = DateTime.fromISO(date, { zone: 'utc' }).diff(FIRST_DAY, 'days').days;
  const firstNumber = FIRST_JOB_NUMBER + dayIndex * DEMO_VANS.length * JOBS_PER_VAN;
  const random = new SeededRandom(`jobs:${date}`);
  return DEMO_VANS.flatMap((van, vanIndex) => {
    const properties = random.pickItems(DEMO_PROPERTIES.slice(1), JOBS_PER_VAN);
    if (vanIndex === 0) properties.splice(0, 1, ...DEMO_PROPERTIES.slice(0, 1));
    return properties.map(({ property_id }, jobIndex) => ({
      job_number: `WO-${firstNumber + vanIndex * JOBS_PER_VAN + jobIndex}`,
      property_id,
      visits: [{ date, member_ids: [van.member.id] }],
    }));
  });
}

/** Stands in for a dispatch system: it adds the missing jobs of today and the next days. */
export async function scheduleDemoJobs(database: Database): Promise<void> {
  await database.write(createJobCaller(DEMO_ORGANIZATION.id), (transaction) =>
    updateRows(transaction, (rows) => {
      const { now } = transaction;
      const zone = rows.getRow('organizations', DEMO_ORGANIZATION.id)?.time_zone;
      const today = DateTime.fromISO(now, { zone });
      const dates = Array.from({ length: SCHEDULED_DAYS }, (_, days) => toLocalDate(today.plus({ days })));
      const options = { actor: SYSTEM_ACTOR, occurredAt: now, receivedAt: now, isPrediction: false };
      for (const job of dates.flatMap(buildJobs).filter(({ job_number }) => !findJob(rows, job_number))) {
        const envelope = {
          kind: 'save_job',
          client_id: deriveId('demo-job', job.job_number),
          occurred_at: now,
        } as const;
        const decision = decideCommand({ ...envelope, ...job }, rows, options);
        if (!decision.rejection) rows.changes.putAllRows(decision.changes);
      }
    }),
  );
}
