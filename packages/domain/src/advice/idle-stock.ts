import { addDuration, type Timestamp } from '../primitives/time';
import type { Bin } from '../rows/stock';

export const IDLE_AFTER_DAYS = 90;

export function filterIdleBins(bins: readonly Bin[], now: Timestamp): Bin[] {
  const idleSince = addDuration(now, { days: -IDLE_AFTER_DAYS });
  return bins.filter(
    (bin) => bin.quantity > 0 && bin.last_movement_at !== null && bin.last_movement_at <= idleSince,
  );
}
