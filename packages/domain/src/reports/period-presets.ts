import { DateTime, type DateTimeUnit } from 'luxon';
import type { Timestamp } from '../primitives/time';
import { toLocalDate, type Period } from './period';

export type PeriodPresets = Record<
  'Today' | 'Last 7 days' | 'This month' | 'Last month' | 'This year' | 'Last year',
  Period
>;

/** Returns the common periods as of `now` in `timeZone`, by label. None ends after today. */
export function buildPeriodPresets(now: Timestamp, timeZone: string): PeriodPresets {
  const today = DateTime.fromISO(now, { zone: timeZone });
  const buildPeriod = (firstDay: DateTime, lastDay: DateTime = today): Period => ({
    from: toLocalDate(firstDay),
    to: toLocalDate(lastDay),
  });
  const buildPreviousPeriod = (unit: DateTimeUnit): Period => {
    const lastDay = today.startOf(unit).minus({ days: 1 });
    return buildPeriod(lastDay.startOf(unit), lastDay);
  };
  return {
    Today: buildPeriod(today),
    'Last 7 days': buildPeriod(today.minus({ days: 6 })),
    'This month': buildPeriod(today.startOf('month')),
    'Last month': buildPreviousPeriod('month'),
    'This year': buildPeriod(today.startOf('year')),
    'Last year': buildPreviousPeriod('year'),
  };
}
