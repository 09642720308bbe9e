import { FREE_REDUCTION_HOURS } from '@fti/domain/commands/corrections/correct-issue';
import { formatMoney } from '@fti/domain/primitives/money';
import type { ScoreExplanation } from '@fti/domain/score/explanation';
import {
  PENALTY_CAPS,
  POINTS_PER_ISSUE,
  POINTS_PER_RECEIPT,
  type PenaltyKey,
} from '@fti/domain/score/penalties';
import { RECEIPT_DEADLINE_HOURS } from '@fti/domain/score/window';

/** States how a penalty is calculated, with this location's figures. */
export function describePenaltyRule(
  explanation: ScoreExplanation,
  penaltyKey: PenaltyKey,
  currency: string,
): string {
  const adjustedValue = formatMoney(explanation.adjusted_value, currency);
  const stockValue = formatMoney(explanation.stock_value, currency);
  const rules: Record<PenaltyKey, string> = {
    penalty_a: `${adjustedValue} was adjusted by hand or by a count, against ${stockValue} of stock. Each 1% costs 1 point`,
    penalty_b: `An issue with no property, or lowered after more than ${FREE_REDUCTION_HOURS} hours, costs ${POINTS_PER_ISSUE} points`,
    penalty_c: `A receipt not accepted within ${RECEIPT_DEADLINE_HOURS} hours of its upload costs ${POINTS_PER_RECEIPT} points`,
  };
  const cap = PENALTY_CAPS[penaltyKey];
  const capNote = explanation[penaltyKey] === cap ? ' That limit is reached.' : '';
  return `${rules[penaltyKey]}, up to ${cap} in all.${capNote}`;
}
