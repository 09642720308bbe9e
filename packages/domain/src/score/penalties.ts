import type { Location } from '../rows/locations';

export const PENALTY_KEYS = ['penalty_a', 'penalty_b', 'penalty_c'] as const;
export type PenaltyKey = (typeof PENALTY_KEYS)[number];

export type Penalties = Pick<Location, PenaltyKey>;
export type Score = Pick<Location, 'score' | PenaltyKey>;

export const MAX_SCORE = 100;
export const POINTS_PER_ISSUE = 3;
export const POINTS_PER_RECEIPT = 10;
export const PENALTY_CAPS: Penalties = { penalty_a: 40, penalty_b: 30, penalty_c: 30 };

export const PENALTY_LABELS: Record<PenaltyKey, string> = {
  penalty_a: 'Adjustments',
  penalty_b: 'Issues',
  penalty_c: 'Receipts',
};

/** Returns undefined when no points are lost. A tie goes to the first key. */
export function findLargestPenalty(penalties: Penalties): PenaltyKey | undefined {
  const largestKey = PENALTY_KEYS.reduce((left, right) =>
    penalties[right] > penalties[left] ? right : left,
  );
  return penalties[largestKey] > 0 ? largestKey : undefined;
}

const oneDigitFormatter = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 1 });
const oneDecimalFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Formats lost points, for example "−4.3". Less than a tenth keeps one digit, so it does not read as 0. */
export function formatPenalty(points: number): string {
  if (points === 0) return '0';
  return `−${(points < 0.1 ? oneDigitFormatter : oneDecimalFormatter).format(points)}`;
}
