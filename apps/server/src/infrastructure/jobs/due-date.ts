import type { Organization } from '@fti/domain/rows/organization';
import { DateTime } from 'luxon';

/**
 * Returns the organization's date at `now` if its daily run at the local `hour` is due, and otherwise null. Its first
 * run is the next one after its creation.
 */
export function findDueDate({ time_zone, created_at }: Organization, hour: number, now: Date): string | null {
  const dueTime = DateTime.fromJSDate(now, { zone: time_zone }).set({ hour }).startOf('hour');
  const isDue = Date.parse(created_at) <= dueTime.toMillis() && dueTime.toMillis() <= now.getTime();
  return isDue ? dueTime.toISODate() : null;
}
