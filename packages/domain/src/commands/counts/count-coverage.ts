import { calculateBookQuantity } from '../../ledger/balances';
import { MAX_LINE_ID } from '../../ledger/position';
import { compareTimestamps, getLaterTimestamp, type Timestamp } from '../../primitives/time';
import type { Location } from '../../rows/locations';
import type { RowReader } from '../../rows/row-store';

/** Whether any count of the location has been confirmed, however few bins it had. */
export function hasCountedBin(rows: RowReader, locationId: string): boolean {
  return rows
    .findRows('bins', { location_id: locationId })
    .some((bin) => bin.last_counted_at !== null || bin.needs_recount);
}

/**
 * Returns the location's `last_counted_at` after a count that started at `startedAt`: the oldest last count among
 * the bins that held stock then. Partial counts thereby add up, and none passes for a count of the location.
 */
export function calculateFullCountTime(
  rows: RowReader,
  location: Location,
  startedAt: Timestamp,
): Timestamp | null {
  const omittedBinTimes = rows
    .findRows('bins', { location_id: location.id })
    .filter((bin) => bin.last_counted_at === null || bin.last_counted_at < startedAt)
    .filter((bin) => calculateBookQuantity(rows, bin, { time: startedAt, countLineId: MAX_LINE_ID }) > 0)
    .map((bin) => bin.last_counted_at);
  if (!omittedBinTimes.every((time) => time !== null)) return location.last_counted_at;
  const [oldestTime = startedAt] = omittedBinTimes.sort(compareTimestamps);
  return getLaterTimestamp(oldestTime, location.last_counted_at);
}
