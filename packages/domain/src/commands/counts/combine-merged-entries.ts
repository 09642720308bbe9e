import { getBinAt } from '../../ledger/ledger-order';
import { groupByKey, type Group } from '../../primitives/group-by-key';
import { sumQuantities } from '../../primitives/quantity';
import { compareTimestamps, getLaterTimestamp } from '../../primitives/time';
import type { CountEntry } from '../../rows/counts';
import type { RowReader } from '../../rows/row-store';

function sumLatestEntries<Entry extends CountEntry>(entries: Group<Entry>): Entry[] {
  const sortedEntries = entries
    .slice()
    .sort((left, right) => compareTimestamps(left.counted_at, right.counted_at));
  const latestEntries = Array.from(new Map(sortedEntries.map((entry) => [entry.bin_id, entry])).values());
  if (latestEntries.length === 1) return entries;
  const counted = sumQuantities(latestEntries.map((entry) => entry.counted));
  const counted_at = latestEntries.map((entry) => entry.counted_at).reduce(getLaterTimestamp);
  return [{ ...entries[0], counted, counted_at }];
}

/**
 * A device that has not pulled a merge counts the merged bins separately. Each such entry is only a part of
 * the one bin that exists, so they are summed; otherwise the later entry would supersede the earlier.
 */
export function combineMergedEntries<Entry extends CountEntry>(rows: RowReader, entries: Entry[]): Entry[] {
  return groupByKey(entries, (entry) => getBinAt(rows, entry.bin_id, entry.counted_at).id).flatMap(
    sumLatestEntries,
  );
}
