import { groupByKey } from '../primitives/group-by-key';
import { compareText } from '../primitives/text';
import type { TrendPoint } from '../rows/locations';
import { TREND_DAYS } from '../score/trend';

/** Returns the mean of the scores, rounded half up like a score. `scored` must not be empty. */
export function calculateAverageScore(scored: readonly { score: number }[]): number {
  return Math.round(scored.reduce((total, { score }) => total + score, 0) / scored.length);
}

/** Averages each day over the trends that have it, oldest first. */
export function calculateAverageTrend(trends: readonly TrendPoint[][]): TrendPoint[] {
  return groupByKey(trends.flat(), (point) => point.date)
    .map((points) => ({ date: points[0].date, score: calculateAverageScore(points) }))
    .sort((left, right) => compareText(left.date, right.date))
    .slice(-TREND_DAYS);
}
