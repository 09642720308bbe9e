import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireProperty, requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getOrBuildJob, normalizeJobNumber } from '../../jobs/job';
import { mergeVisits } from '../../jobs/visits';
import { deriveId } from '../../primitives/ids';
import { addDuration } from '../../primitives/time';
import type { Job, JobAssignment, JobVisit } from '../../rows/jobs';
import { RETENTION_DAYS } from '../../rows/tables';

export interface SaveJobPayload {
  job_number: string;
  property_id: string | null;
  /** They replace the job's earlier visits. */
  visits: JobVisit[];
  /** Keeps visits without a date off the devices. An import sets it, because an export can list the jobs of years. */
  requires_date?: boolean;
}

function listMemberIds({ visits }: Job): string[] {
  return visits.flatMap((visit) => visit.member_ids);
}

function buildAssignment({ receivedAt }: CommandContext, job: Job, memberId: string): JobAssignment {
  const visits = job.visits.filter((visit) => visit.member_ids.includes(memberId));
  const dates = Array.from(new Set(visits.flatMap(({ date }) => date ?? []))).sort();
  const lastDate = dates.at(-1);
  return {
    id: deriveId('job-assignment', job.id, memberId),
    member_id: memberId,
    job_number: job.number,
    property_id: visits.length > 0 ? job.property_id : null,
    is_assigned: visits.length > 0,
    dates,
    active_at: lastDate ? `${lastDate}T00:00:00.000Z` : receivedAt,
  };
}

/** Passes `job` on to the devices of `memberIds`, who are or were its technicians. */
function putAssignments(context: CommandContext, job: Job, memberIds: string[]): void {
  const { rows, receivedAt } = context;
  const retentionStart = addDuration(receivedAt, { days: -RETENTION_DAYS });
  for (const memberId of new Set(memberIds)) {
    if (!rows.getRow('members', memberId)) throw new Rejection('not_found', 'That technician was not found');
    const assignment = buildAssignment(context, job, memberId);
    // A pull sends every changed row, so an import of past years would reach the devices too.
    const isRecent = assignment.is_assigned && assignment.active_at > retentionStart;
    if (isRecent || rows.getRow('job_assignments', assignment.id)) rows.putRow('job_assignments', assignment);
  }
}

/** Creates or updates a job as the dispatch system has it. Its issues keep their own properties. */
export const saveJob: CommandDefinition<SaveJobPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ job_number, property_id, visits, requires_date }, context) {
    const number = requireText(normalizeJobNumber(job_number) ?? '', 'Enter a job number');
    const previousJob = getOrBuildJob(context, number);
    const job = context.rows.putRow('jobs', {
      ...previousJob,
      property_id: property_id && requireProperty(context, property_id).id,
      property_issue_id: null,
      is_property_stale: false,
      visits: mergeVisits(visits),
    });
    const assignedVisits = job.visits.filter(({ date }) => date !== null || !requires_date);
    putAssignments(context, { ...job, visits: assignedVisits }, [
      ...listMemberIds(previousJob),
      ...listMemberIds(job),
    ]);
  },

  describe: ({ job_number }) => `Save job ${job_number}`,
};
