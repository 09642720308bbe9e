import { DateTime, Duration, type DurationLike } from 'luxon';

/** A UTC instant as `Date.prototype.toISOString` formats it, so string order equals time order. */
export type Timestamp = string;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

/** A day is 24 hours, whatever the time zone. */
export function addDuration(timestamp: Timestamp, duration: DurationLike): Timestamp {
  return toTimestamp(Date.parse(timestamp) + Duration.fromDurationLike(duration).toMillis());
}

export function getLaterTimestamp(timestamp: Timestamp, other: Timestamp | null): Timestamp {
  return other !== null && other > timestamp ? other : timestamp;
}

/** Sort comparator, earliest first. */
export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Formats in the device's time zone and locale, for example "Jan 8, 2027". */
export function formatDate(timestamp: Timestamp): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.DATE_MED);
}

/** Formats in the device's time zone and locale, for example "Jan 8, 3:05 PM". */
export function formatDateTime(timestamp: Timestamp): string {
  return formatZonedDateTime(timestamp, 'default');
}

export function formatZonedDateTime(timestamp: Timestamp, timeZone: string): string {
  return DateTime.fromISO(timestamp, { zone: timeZone }).toLocaleString({
    month: 'short',
    day: 'numeric',
    ...DateTime.TIME_SIMPLE,
  });
}

/** For example "<1h ago", "5h ago" or "12d ago". */
export function formatAge(time: Timestamp, now: Timestamp): string {
  const { days, hours } = Duration.fromMillis(Date.parse(now) - Date.parse(time)).shiftTo('days', 'hours');
  if (days >= 1) return `${days}d ago`;
  return hours >= 1 ? `${Math.floor(hours)}h ago` : '<1h ago';
}

export function getEarlierTimestamp(left: Timestamp, right: Timestamp): Timestamp {
  return left < right ? left : right;
}
