import { DateTime } from 'luxon';
import type { Timestamp } from '../primitives/time';
import { toLocalDate } from '../reports/period';
import type { Location, TrendPoint } from '../rows/locations';
import { PENALTY_KEYS, type Score } from './penalties';

export const TREND_DAYS = 30;

const MS_PER_DAY = 86_400_000;

/** Both dates are YYYY-MM-DD, which parses as UTC, so every day has the same length. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the newest score of the trend minus its oldest. */
export function calculateTrendChange(trend: readonly TrendPoint[]): number {
  return (trend.at(-1)?.score ?? 0) - (trend[0]?.score ?? 0);
}

/**
 * Returns `location` with `score` as its current score and as today's trend value, or undefined when it
 * already has both.
 */
export function applyScore(
  location: Location,
  score: Score,
  now: Timestamp,
  timeZone: string,
): Location | undefined {
  const today = toLocalDate(DateTime.fromISO(now, { zone: timeZone }));
  const isUnchanged =
    location.score_trend.at(-1)?.date === today &&
    location.score === score.score &&
    PENALTY_KEYS.every((key) => location[key] === score[key]);
  if (isUnchanged) return undefined;
  const earlierPoints = location.score_trend.filter(
    ({ date }) => date < today && countDaysBetween(date, today) < TREND_DAYS,
  );
  return {
    ...location,
    score: score.score,
    penalty_a: score.penalty_a,
    penalty_b: score.penalty_b,
    penalty_c: score.penalty_c,
    score_updated_at: now,
    score_trend: [...earlierPoints, { date: today, score: score.score }],
  };
}
