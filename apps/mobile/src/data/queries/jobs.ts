import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText } from '@fti/domain/primitives/text';
import { addDuration, compareTimestamps, type Timestamp } from '@fti/domain/primitives/time';
import { getDayStart, toLocalDate, type LocalDate } from '@fti/domain/reports/period';
import type { Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { JobAssignment } from '@fti/domain/rows/jobs';
import type { Issue } from '@fti/domain/rows/stock';
import { DateTime } from 'luxon';
import type { Snapshot } from '../replica/snapshot';

/** For this long after a visit, another issue at its property is offered the same job. */
const SECOND_TRIP_DAYS = 7;

/** A job that is assigned to the member, or whose number is on one of their recent issues. */
export interface OwnJob {
  number: string;
  property: Property | undefined;
  /** `recent` is within `SECOND_TRIP_DAYS`. */
  timing: 'today' | 'recent' | 'upcoming' | 'past';
  /** The latest visit or issue so far, or else the first visit to come. */
  visitedAt: Timestamp;
}

interface Visit {
  number: string;
  propertyId: string | null;
  time: Timestamp;
}

const TIMING_ORDER: OwnJob['timing'][] = ['today', 'recent', 'upcoming', 'past'];

export function listOwnAssignments(snapshot: Snapshot): JobAssignment[] {
  return snapshot.findRows('job_assignments', { member_id: snapshot.actor.memberId, is_assigned: true });
}

/** Returns the member's issues that still stand, newest first. */
export function listOwnIssues(snapshot: Snapshot): Issue[] {
  return snapshot
    .findRows('issues', { member_id: snapshot.actor.memberId })
    .filter((issue) => !issue.undone_at)
    .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at));
}

/** Assignments come first, so that dispatch's property wins. One without a date counts from when it was assigned. */
function listVisits(snapshot: Snapshot, timeZone: string): Visit[] {
  const dayStarts = new Map<LocalDate, Timestamp>();
  // A conversion between time zones is slow, and many jobs share a date.
  function getCachedDayStart(date: LocalDate): Timestamp {
    const dayStart = dayStarts.get(date) ?? getDayStart(date, timeZone);
    dayStarts.set(date, dayStart);
    return dayStart;
  }
  const assignedVisits = listOwnAssignments(snapshot).flatMap(
    ({ job_number, property_id, dates, active_at }) =>
      (dates.length > 0 ? dates.map(getCachedDayStart) : [active_at]).map((time) => ({
        number: job_number,
        propertyId: property_id,
        time,
      })),
  );
  const issuedVisits = listOwnIssues(snapshot).flatMap(({ job_number, property_id, occurred_at }) =>
    job_number === null ? [] : { number: job_number, propertyId: property_id, time: occurred_at },
  );
  return [...assignedVisits, ...issuedVisits];
}

function compareJobs(left: OwnJob, right: OwnJob): number {
  if (left.timing !== right.timing)
    return TIMING_ORDER.indexOf(left.timing) - TIMING_ORDER.indexOf(right.timing);
  // Today's jobs keep their order while parts are issued to them.
  const direction = { today: 0, recent: -1, upcoming: 1, past: -1 }[left.timing];
  return (
    direction * compareTimestamps(left.visitedAt, right.visitedAt) || compareText(left.number, right.number)
  );
}

/** Returns today's jobs in the organization's `timeZone`, then the recent, upcoming and past ones. */
export function listOwnJobs(snapshot: Snapshot, now: Timestamp, timeZone: string): OwnJob[] {
  const allVisits = listVisits(snapshot, timeZone);
  if (allVisits.length === 0) return [];
  const todayStart = getDayStart(toLocalDate(DateTime.fromISO(now, { zone: timeZone })), timeZone);
  const recentStart = addDuration(todayStart, { days: -SECOND_TRIP_DAYS });

  function getTiming(visitedAt: Timestamp): OwnJob['timing'] {
    if (visitedAt > now) return 'upcoming';
    if (visitedAt >= todayStart) return 'today';
    return visitedAt >= recentStart ? 'recent' : 'past';
  }

  return groupByKey(allVisits, ({ number }) => number)
    .map((visits): OwnJob => {
      const times = visits.map(({ time }) => time).sort();
      const visitedAt = times.filter((time) => time <= now).at(-1) ?? times[0] ?? now;
      const propertyId = visits.find((visit) => visit.propertyId !== null)?.propertyId;
      return {
        number: visits[0].number,
        property: getCurrentRow(snapshot, 'properties', propertyId ?? ''),
        timing: getTiming(visitedAt),
        visitedAt,
      };
    })
    .sort(compareJobs);
}

/** Returns the job that a visit to `propertyId` most likely belongs to. `jobs` are in the order of `listOwnJobs`. */
export function findOpenJob(jobs: OwnJob[], propertyId: string | null): OwnJob | undefined {
  return jobs.find(({ timing, property }) => timing !== 'past' && property?.id === propertyId);
}
