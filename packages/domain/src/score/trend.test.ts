import { expect, test } from 'vitest';
import type { Timestamp } from '../primitives/time';
import type { Location, TrendPoint } from '../rows/locations';
import { applyScore } from './trend';

const PREVIOUS_SCORE = { score: 100, penalty_a: 0, penalty_b: 0, penalty_c: 0 };
const LOWER_SCORE = { ...PREVIOUS_SCORE, score: 97, penalty_b: 3 };

function updateTrend(dates: string[], now: Timestamp, score = LOWER_SCORE): TrendPoint[] | undefined {
  const location = {
    ...PREVIOUS_SCORE,
    score_trend: dates.map((date) => ({ date, score: 100 })),
  } as Location;
  return applyScore(location, score, now, 'America/Chicago')?.score_trend;
}

test("a day's last score replaces its earlier one", () => {
  expect(updateTrend(['2027-03-01'], '2027-03-01T20:00:00.000Z')).toEqual([
    { date: '2027-03-01', score: 97 },
  ]);
});

test("23:30 on a month's last day in the organization's zone stays in that month", () => {
  expect(updateTrend([], '2027-04-01T04:30:00.000Z')).toEqual([{ date: '2027-03-31', score: 97 }]);
});

test('a new day gets a point when the score is unchanged', () => {
  expect(updateTrend(['2027-03-01'], '2027-03-02T06:00:00.000Z', PREVIOUS_SCORE)).toEqual([
    { date: '2027-03-01', score: 100 },
    { date: '2027-03-02', score: 100 },
  ]);
});

test('the trend keeps today and the 29 days before it, across a daylight saving change', () => {
  const trend = updateTrend(['2027-03-01', '2027-03-02'], '2027-03-31T12:00:00.000Z');

  expect(trend?.map((point) => point.date)).toEqual(['2027-03-02', '2027-03-31']);
});
