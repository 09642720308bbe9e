import { COUNT_REVIEW_DURATION } from '@fti/domain/fleet/thresholds';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { CycleCount } from '@fti/domain/rows/counts';
import type { Tone } from '@/ui/tokens';

export interface CountStatus {
  label: string;
  tone: Tone;
}

export function getCountStatus(
  count: Pick<CycleCount, 'started_at' | 'submitted_at' | 'confirmed_at' | 'is_opening_stock'>,
  now: Timestamp,
): CountStatus {
  if (count.is_opening_stock) return { label: 'Opening stock', tone: 'accent' };
  if (count.confirmed_at !== null) return { label: 'Confirmed', tone: 'neutral' };
  return addDuration(count.submitted_at ?? count.started_at, COUNT_REVIEW_DURATION) < now
    ? { label: 'Abandoned', tone: 'danger' }
    : { label: 'Not confirmed', tone: 'warning' };
}
