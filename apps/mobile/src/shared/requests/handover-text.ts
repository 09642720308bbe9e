import { createLookup } from '@fti/domain/primitives/lookup';
import type { HandoverAnswer, Settlement } from '@fti/domain/rows/handovers';
import { UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';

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
