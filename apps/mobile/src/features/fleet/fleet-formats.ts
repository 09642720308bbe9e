import type { Timestamp } from '@fti/domain/primitives/time';
import { Duration } from 'luxon';

/** Stands for a figure that has not been read from the server. */
export const UNKNOWN_FIGURE = '–';

/** For example "<1h ago", "5h ago" or "12d ago". */
export function formatAge(time: Timestamp, now: Timestamp): string {
  const { days, hours } = Duration.fromMillis(Date.parse(now) - Date.parse(time)).shiftTo('days', 'hours');
  if (days >= 1) return `${days}d ago`;
  return hours >= 1 ? `${Math.floor(hours)}h ago` : '<1h ago';
}
