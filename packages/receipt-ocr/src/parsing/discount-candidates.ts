import type { Amount } from './amounts';
import { PENALTY, type Candidate, type ItemCandidate } from './candidate';
import { isNotice } from './row-labels';
import type { Columns } from './sections';
import type { Row } from './tokens';

/** A store prints all its discounts one way, so reading many of them the other way must stay affordable. */
const ALTERNATIVE_PENALTY = PENALTY.plausible / 2;

/** A discount is either still to be subtracted, or already part of the item's price. */
export function listDiscountCandidates(
  row: Row,
  amount: Amount,
  item: ItemCandidate | undefined,
  columns: Columns,
): Candidate[] {
  const isPerUnit = /EACH|\bEA\b/i.test(row.text);
  const cents = -Math.round(Math.abs(amount.cents) * (isPerUnit ? (item?.pricing?.quantity ?? 1) : 1));
  const subtracted = { kind: 'discount', row, cents } as const;
  const included = { kind: 'ignored', row, cents: 0 } as const;
  const isInAmountColumn = amount.token.right >= columns.minAmountRight;
  const looksSubtracted = amount.cents < 0 && isInAmountColumn && !isPerUnit && !isNotice(amount.labelTokens);
  const [plain, alternative] = looksSubtracted ? [subtracted, included] : [included, subtracted];
  return [
    { ...plain, penalty: PENALTY.none },
    { ...alternative, penalty: ALTERNATIVE_PENALTY },
  ];
}
