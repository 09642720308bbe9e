import { findJob } from '@fti/domain/jobs/job';
import type { Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Job } from '@fti/domain/rows/jobs';
import type { JobParts } from '@fti/domain/wire/billing';
import { decideWithRows } from '../../infrastructure/db/row-loader';
import type { Transaction } from '../../infrastructure/db/transaction';
import { readMemberEmails } from '../accounts/members';
import { readJobParts } from '../billing/read-job-parts';

/** A job as `/api/v1` and the webhook give it. docs/api.md promises these fields. */
export interface ApiJob extends JobParts {
  /** Null, like `address`, for a job without a property. */
  customer: string | null;
  address: string | null;
  /** The last visit's. */
  scheduled_date: string | null;
  technician_emails: string[];
}

export async function readJobAndProperty(
  transaction: Transaction,
  jobNumber: string,
): Promise<{ job: Job | undefined; property: Property | undefined }> {
  const { decision } = await decideWithRows(transaction, (rows) => {
    const job = findJob(rows, jobNumber);
    return {
      job,
      property: job?.property_id ? getCurrentRow(rows, 'properties', job.property_id) : undefined,
    };
  });
  return decision;
}

export async function readApiJob(transaction: Transaction, jobNumber: string): Promise<ApiJob | undefined> {
  const { job, property } = await readJobAndProperty(transaction, jobNumber);
  if (!job) return undefined;
  const emailsById = await readMemberEmails(transaction);
  const memberIds = new Set(job.visits.flatMap((visit) => visit.member_ids));
  const { number, ...jobParts } = await readJobParts(transaction, jobNumber);
  return {
    number,
    customer: property?.label ?? null,
    address: property?.address_text ?? null,
    scheduled_date: job.visits.at(-1)?.date ?? null,
    technician_emails: Array.from(memberIds).flatMap((id) => emailsById[id] ?? []),
    ...jobParts,
  };
}
