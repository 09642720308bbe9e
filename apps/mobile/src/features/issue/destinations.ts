import { findOpenJob, type OwnJob } from '@/data/queries/jobs';
import { listRecentProperties } from '@/data/queries/properties';
import type { Snapshot } from '@/data/replica/snapshot';
import type { IssueValues } from './issue-values';

const RECENT_PROPERTY_COUNT = 5;

/** Where an issue's parts go. */
export type Destination = Pick<IssueValues, 'property' | 'jobNumber'>;

export function getDestinationKey({ property, jobNumber }: Destination): string {
  return `${property}:${jobNumber}`;
}

function removeRepeats(destinations: Destination[]): Destination[] {
  return Array.from(new Map(destinations.map((each) => [getDestinationKey(each), each])).values());
}

/** Returns today's jobs, then the recent properties. One that was visited for a job a few days ago keeps that job. */
export function listOfferedDestinations(snapshot: Snapshot, jobs: OwnJob[]): Destination[] {
  const todaysDestinations = jobs.flatMap(({ timing, number, property }) =>
    timing === 'today' && property ? { property: property.id, jobNumber: number } : [],
  );
  const recentDestinations = listRecentProperties(snapshot)
    .slice(0, RECENT_PROPERTY_COUNT)
    .map(({ id }) => {
      const job = findOpenJob(jobs, id);
      return { property: id, jobNumber: job && job.timing !== 'upcoming' ? job.number : '' };
    });
  return removeRepeats([...todaysDestinations, ...recentDestinations]);
}

/**
 * Returns the choices to show, with `pickedValue` first and `value` among them. A job number that no offer has was
 * typed or picked on purpose, so every choice then keeps it and changes only the property.
 */
export function listDestinations(
  offers: Destination[],
  pickedValue: Destination,
  value: Destination,
): Destination[] {
  const { jobNumber } = value;
  const keepsJob = jobNumber !== '' && !offers.some((offer) => offer.jobNumber === jobNumber);
  const destinations = [pickedValue, ...offers, value].filter(({ property }) => property !== null);
  return removeRepeats(
    keepsJob ? destinations.map(({ property }) => ({ property, jobNumber })) : destinations,
  );
}
