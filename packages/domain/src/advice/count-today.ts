import { DateTime, Duration } from 'luxon';
import { compareText } from '../primitives/text';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

const DAILY_BIN_COUNT = 5;
const MIN_DAYS_BETWEEN_COUNTS = 5;
/** A bin that was never counted ranks as if it had been counted this long ago. */
const MAX_DAYS_SINCE_COUNT = 90;
const DAY_MS = Duration.fromObject({ days: 1 }).toMillis();

function getAgeInDays(time: Timestamp | null, nowMs: number): number {
  return time === null ? Infinity : (nowMs - Date.parse(time)) / DAY_MS;
}

function getMovementWeight(daysSinceMovement: number): number {
  if (daysSinceMovement <= 7) return 3;
  return daysSinceMovement <= 30 ? 2 : 1;
}

function calculatePriority(rows: RowReader, bin: Bin, nowMs: number): number {
  const unitCost = rows.getRow('products', bin.product_id)?.unit_cost ?? 0;
  const daysSinceCount = Math.min(getAgeInDays(bin.last_counted_at, nowMs), MAX_DAYS_SINCE_COUNT);
  return (
    Math.max(bin.quantity, bin.min_level) *
    unitCost *
    daysSinceCount *
    getMovementWeight(getAgeInDays(bin.last_movement_at, nowMs))
  );
}

/**
 * Returns the bins most worth counting, ranked by value × recent movement × days since the last count. Each
 * bin that was already counted today, in `timeZone`, shortens the list by one.
 */
export function listBinsToCount(rows: RowReader, locationId: string, now: Date, timeZone: string): Bin[] {
  const nowMs = now.getTime();
  const startOfDay = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day').toJSDate().toISOString();
  const bins = rows.findRows('bins', { location_id: locationId }).filter((bin) => !bin.archived);
  const countedTodayCount = bins.filter(
    (bin) => bin.last_counted_at !== null && bin.last_counted_at >= startOfDay,
  ).length;
  return bins
    .filter(
      (bin) =>
        bin.last_movement_at !== null && getAgeInDays(bin.last_counted_at, nowMs) >= MIN_DAYS_BETWEEN_COUNTS,
    )
    .map((bin) => ({ bin, priority: calculatePriority(rows, bin, nowMs) }))
    .sort((left, right) => right.priority - left.priority || compareText(left.bin.id, right.bin.id))
    .slice(0, Math.max(DAILY_BIN_COUNT - countedTodayCount, 0))
    .map(({ bin }) => bin);
}
