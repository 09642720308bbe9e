import Big from 'big.js';
import { MAX_SCORE, PENALTY_CAPS, POINTS_PER_ISSUE, POINTS_PER_RECEIPT, type Score } from './penalties';

interface ScoreTotals {
  /** The sum of the absolute values of adjustments and count variances. */
  adjustedValue: Big;
  stockValue: Big;
  issueCount: number;
  receiptCount: number;
}

function calculateAdjustmentPenalty(adjustedValue: Big, stockValue: Big): Big {
  const cap = new Big(PENALTY_CAPS.penalty_a);
  if (adjustedValue.eq(0)) return new Big(0);
  if (stockValue.eq(0)) return cap;
  const percentage = adjustedValue.times(100).div(stockValue);
  return percentage.gt(cap) ? cap : percentage;
}

/** 100 − A − B − C. Only the total is rounded. The caps sum to 100, so it cannot be negative. */
export function calculateScore({ adjustedValue, stockValue, issueCount, receiptCount }: ScoreTotals): Score {
  const penaltyA = calculateAdjustmentPenalty(adjustedValue, stockValue);
  const penaltyB = Math.min(PENALTY_CAPS.penalty_b, POINTS_PER_ISSUE * issueCount);
  const penaltyC = Math.min(PENALTY_CAPS.penalty_c, POINTS_PER_RECEIPT * receiptCount);
  const total = new Big(MAX_SCORE).minus(penaltyA).minus(penaltyB).minus(penaltyC);
  return {
    score: total.round(0, Big.roundHalfUp).toNumber(),
    penalty_a: penaltyA.toNumber(),
    penalty_b: penaltyB,
    penalty_c: penaltyC,
  };
}
