import type { CommandContext } from '../decision/context';
import { deriveJobId } from '../primitives/ids';
import { trimToNull } from '../primitives/text';
import { compareTimestamps } from '../primitives/time';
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
      property_issue_id: null,
      is_property_stale: false,
      visits: [],
      created_at: receivedAt,
      parts_changed_at: null,
      parts_change_id: null,
    }
  );
}

function takeProperty(job: Job, { id, property_id }: Pick<Issue, 'id' | 'property_id'>): Job {
  return { ...job, property_id, property_issue_id: id, is_property_stale: false };
}

/** Notes that the command changes the parts of an issue's job. A new number becomes a job at the issue's property. */
export function recordJobChange(
  context: CommandContext,
  issue: Pick<Issue, 'id' | 'job_number' | 'property_id'>,
): void {
  if (issue.job_number === null) return;
  const job = getOrBuildJob(context, issue.job_number);
  const takesProperty = (job.property_id === null || job.is_property_stale) && issue.property_id !== null;
  context.rows.putRow('jobs', {
    ...(takesProperty ? takeProperty(job, issue) : job),
    parts_changed_at: context.receivedAt,
    parts_change_id: context.clientId,
  });
}

/**
 * If job `jobNumber` has its property from `issue`, follows that issue's correction. When the issue was undone or has left
 * the job, takes the property of the job's first other issue that the actor can read, if there is one.
 */
export function updateJobProperty({ rows }: CommandContext, jobNumber: string | null, issue: Issue): void {
  const job = jobNumber === null ? undefined : findJob(rows, jobNumber);
  if (job?.property_issue_id !== issue.id) return;
  const isSource = ({ job_number, property_id, undone_at }: Issue): boolean =>
    job_number === job.number && property_id !== null && undone_at === null;
  const [source] = isSource(issue)
    ? [issue]
    : rows
        .findRows('issues', { job_number: job.number })
        .filter(isSource)
        .sort((left, right) => compareTimestamps(left.occurred_at, right.occurred_at));
  rows.putRow('jobs', source ? takeProperty(job, source) : { ...job, is_property_stale: true });
}
