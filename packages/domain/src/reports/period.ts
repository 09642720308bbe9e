import { DateTime } from 'luxon';
import { toTimestamp, type Timestamp } from '../primitives/time';

/** A calendar day in the organization's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

/** Both days are included. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export const REVERSED_PERIOD_MESSAGE = 'The first day cannot be after the last day';

export function isLocalDate(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && parseLocalDate(text).isValid;
}

/** Returns the message for the user, or undefined when `period` is valid. */
export function validatePeriod({ from, to }: Period): string | undefined {
  if (!isLocalDate(from)) return from === to ? 'Enter the day' : 'Enter the first day';
  if (!isLocalDate(to)) return 'Enter the last day';
  return from > to ? REVERSED_PERIOD_MESSAGE : undefined;
}

/** Parses in UTC, so calendar arithmetic and formatting do not depend on the device's time zone. */
function parseLocalDate(date: LocalDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

export function toLocalDate(dateTime: DateTime): LocalDate {
  const date = dateTime.toISODate();
  if (date === null) throw new Error(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  return date;
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStart(date: LocalDate, timeZone: string): Timestamp {
  return toTimestamp(DateTime.fromISO(date, { zone: timeZone }).toMillis());
}

/** Returns the first instant after `date` in `timeZone`. */
export function getDayEnd(date: LocalDate, timeZone: string): Timestamp {
  return getDayStart(toLocalDate(parseLocalDate(date).plus({ days: 1 })), timeZone);
}

/** For example "Jan 8, 2027". */
export function formatLocalDate(date: LocalDate): string {
  return parseLocalDate(date).toLocaleString(DateTime.DATE_MED);
}

/** For example "January 2027" or "Jan 4 – Jan 8, 2027". */
export function formatPeriod({ from, to }: Period): string {
  const firstDay = parseLocalDate(from);
  if (from === to) return formatLocalDate(to);
  if (firstDay.day === 1 && to === toLocalDate(firstDay.endOf('month'))) {
    return firstDay.toLocaleString({ month: 'long', year: 'numeric' });
  }
  const firstDayText = firstDay.hasSame(parseLocalDate(to), 'year')
    ? firstDay.toLocaleString({ month: 'short', day: 'numeric' })
    : formatLocalDate(from);
  return `${firstDayText} – ${formatLocalDate(to)}`;
}
