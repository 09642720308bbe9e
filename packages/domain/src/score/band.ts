export const SCORE_BANDS = ['red', 'amber', 'green'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

export const BAND_MINIMUMS = { amber: 70, green: 90 } as const;

export function getScoreBand(score: number): ScoreBand {
  if (score < BAND_MINIMUMS.amber) return 'red';
  return score < BAND_MINIMUMS.green ? 'amber' : 'green';
}
