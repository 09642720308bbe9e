import type { BillingTarget } from '@fti/domain/rows/billing';

/** Returns the address of a manager's page for a job, or for a property's issues without a job number. */
export function buildJobHref({ job_number, property_id }: BillingTarget): string {
  return job_number === null
    ? `/billing?property=${property_id}`
    : `/billing?job=${encodeURIComponent(job_number)}`;
}
