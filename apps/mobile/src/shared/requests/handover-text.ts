import { createLookup } from '@fti/domain/primitives/lookup';
import type { HandoverAnswer, Settlement } from '@fti/domain/rows/handovers';
import type { RowReader } from '@fti/domain/rows/row-store';
import { UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { describePartQuantity } from './request-text';

/** For example "2 × Run capacitor and 3 more". */
export function describeParts(
  rows: RowReader,
  parts: readonly { product_id: string; qty: number }[],
): string {
  const [firstPart] = parts;
  if (!firstPart) return 'No parts';
  const description = describePartQuantity(rows, firstPart.product_id, firstPart.qty);
  return parts.length === 1 ? description : `${description} and ${parts.length - 1} more`;
}

export function describeMissingLines(rows: RowReader, { missing_lines }: HandoverAnswer): string {
  return describeParts(
    rows,
    missing_lines.map(({ product_id, qty_missing }) => ({ product_id, qty: qty_missing })),
  );
}

const getSettlementBadge = createLookup<Settlement, BadgeProps>(
  {
    never_left: { label: 'Settled: never left', tone: 'success' },
    lost: { label: 'Settled: lost on the way', tone: 'success' },
    arrived: { label: 'Settled: it did arrive' },
  },
  UNKNOWN_STATUS_BADGE,
);

export function getAnswerBadge(answer: HandoverAnswer | undefined): BadgeProps {
  if (!answer) return { label: 'Not checked', tone: 'accent' };
  if (answer.settlement) return getSettlementBadge(answer.settlement);
  return answer.missing_lines.length > 0
    ? { label: 'Reported missing', tone: 'warning' }
    : { label: 'Got it' };
}
