import type { Timestamp } from '../primitives/time';

export interface JobVisit {
  /** YYYY-MM-DD in the organization's time zone. Null when it is not scheduled. */
  date: string | null;
  member_ids: string[];
}

/** A job of the company's dispatch system. Its parts are those of the issues with its `number`. Devices do not pull it. */
export interface Job {
  /** Equals `deriveJobId(number)`. */
  id: string;
  /** As `normalizeJobNumber` returns it. */
  number: string;
  /** Each issue has a property of its own, which may differ. */
  property_id: string | null;
  /** The issue that `property_id` was taken from. Null when the dispatch system gave it. */
  property_issue_id: string | null;
  /** That issue was undone or has left the job, so the next one gives the property. */
  is_property_stale: boolean;
  /** By date. Empty for a job that was only typed on an issue. */
  visits: JobVisit[];
  created_at: Timestamp;
  /** When the server last got a change of its parts. */
  parts_changed_at: Timestamp | null;
  /** The `client_id` of the command that made that change. */
  parts_change_id: string | null;
}

/** What one member's device holds of a job that was recently assigned to them. */
export interface JobAssignment {
  id: string;
  member_id: string;
  job_number: string;
  property_id: string | null;
  /** When false, `property_id` is null and `dates` is empty. */
  is_assigned: boolean;
  /** The dates of the member's visits, ascending. */
  dates: string[];
  /** The start of the last of `dates` in UTC, or without any, when the assignment last changed. */
  active_at: Timestamp;
}

export interface JobTables {
  jobs: Job;
  job_assignments: JobAssignment;
}

export const JOB_SYNC_RULES = {
  job_assignments: { retentionColumn: 'active_at', ownRowsOnly: true },
} as const;
