import type { JobVisit } from '../rows/jobs';

/** Returns one visit for each date, in a fixed order, so that equal schedules have equal JSON. */
export function mergeVisits(visits: readonly JobVisit[]): JobVisit[] {
  const memberIdsByDate = new Map<string, string[]>();
  for (const { date, member_ids } of visits) {
    if (date === null && member_ids.length === 0) continue;
    memberIdsByDate.set(date ?? '', [...(memberIdsByDate.get(date ?? '') ?? []), ...member_ids]);
  }
  return Array.from(memberIdsByDate.keys())
    .sort()
    .map((date) => ({
      date: date || null,
      member_ids: Array.from(new Set(memberIdsByDate.get(date))).sort(),
    }));
}

export function isSameSchedule(left: readonly JobVisit[], right: readonly JobVisit[]): boolean {
  return JSON.stringify(mergeVisits(left)) === JSON.stringify(mergeVisits(right));
}
