import { DateTime, Duration, Settings, type DurationLike } from 'luxon';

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

const SHORT_TIME_FORMAT: Intl.DateTimeFormatOptions = {
  month: 'short',
  day: 'numeric',
  ...DateTime.TIME_SIMPLE,
};

/**
 * Sets the zone in which the app shows every date and time. Without `timeZone` that is the device's. The server has
 * many organizations, so it never calls this.
 */
export function setDisplayTimeZone(timeZone: string | undefined): void {
  Settings.defaultZone = timeZone ?? 'system';
}

/** Formats in the display time zone. A time of day names that zone if the device's clock differs from it. */
export function formatTimestamp(
  timestamp: Timestamp,
  format: Intl.DateTimeFormatOptions = DateTime.DATETIME_MED,
): string {
  const time = DateTime.fromISO(timestamp);
  const namesZone = format.hour !== undefined && time.offset !== time.setZone('system').offset;
  return time.toLocaleString(namesZone ? { ...format, timeZoneName: 'short' } : format);
}

/** For example "Jan 8, 2027". */
export function formatDate(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, DateTime.DATE_MED);
}

/** For example "Jan 8, 3:05 PM". */
export function formatDateTime(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, SHORT_TIME_FORMAT);
}

export function formatZonedDateTime(timestamp: Timestamp, timeZone: string): string {
  return DateTime.fromISO(timestamp, { zone: timeZone }).toLocaleString(SHORT_TIME_FORMAT);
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
