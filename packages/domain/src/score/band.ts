export type ScoreBand = 'red' | 'amber' | 'green';

export function getScoreBand(score: number): ScoreBand {
  if (score < 70) return 'red';
  return score < 90 ? 'amber' : 'green';
}
