import { expect, test } from 'vitest';
import { calculateAverageTrend } from './average-trend';

test('a location counts only on the days that it has a score', () => {
  const newTrend = [{ date: '2027-03-02', score: 100 }];
  const oldTrend = [
    { date: '2027-03-01', score: 60 },
    { date: '2027-03-02', score: 71 },
  ];

  expect(calculateAverageTrend([newTrend, oldTrend])).toEqual([
    { date: '2027-03-01', score: 60 },
    { date: '2027-03-02', score: 86 },
  ]);
});
