import type { CommandContext } from '../decision/context';
import { deriveJobId } from '../primitives/ids';
import { trimToNull } from '../primitives/text';
import type { Job } from '../rows/jobs';
import type { RowReader } from '../rows/row-store';
import type { Issue } from '../rows/stock';

/** Upper-cases `text`, so that "wo-12" and "WO-12" are one job. Returns null when it is blank. */
export function normalizeJobNumber(text: string | null | undefined): string | null {
  return trimToNull(text)?.toUpperCase() ?? null;
}

export function findJob(rows: RowReader, jobNumber: string): Job | undefined {
  return rows.getRow('jobs', deriveJobId(jobNumber));
}

/** Returns the stored job, or a new one that is not stored yet. */
export function getOrBuildJob({ rows, receivedAt }: CommandContext, jobNumber: string): Job {
  return (
    findJob(rows, jobNumber) ?? {
      id: deriveJobId(jobNumber),
      number: jobNumber,
      property_id: null,
      visits: [],
      created_at: receivedAt,
      parts_changed_at: null,
      parts_change_id: null,
    }
  );
}

/** Notes that the command changes the parts of an issue's job. A new number becomes a job at the issue's property. */
export function recordJobChange(
  context: CommandContext,
  { job_number, property_id }: Pick<Issue, 'job_number' | 'property_id'>,
): void {
  if (job_number === null) return;
  const job = getOrBuildJob(context, job_number);
  context.rows.putRow('jobs', {
    ...job,
    property_id: job.property_id ?? property_id,
    parts_changed_at: context.receivedAt,
    parts_change_id: context.clientId,
  });
}
