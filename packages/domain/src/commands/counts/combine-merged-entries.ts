import { getBinAt, getLedgerBin } from '../../ledger/bin-links';
import { evaluateCount } from '../../ledger/evaluate-count';
import { groupByKey, type Group } from '../../primitives/group-by-key';
import { sumQuantities } from '../../primitives/quantity';
import { getLaterTimestamp } from '../../primitives/time';
import type { CountEntry } from '../../rows/counts';
import type { RowReader } from '../../rows/row-store';
import { isMergedProduct } from '../../rows/unit-conversion';

function sumEntries<Entry extends CountEntry>(rows: RowReader, entries: Group<Entry>): Entry {
  const [firstEntry] = entries;
  if (entries.length === 1) return firstEntry;
  return {
    ...firstEntry,
    bin_id: getBinAt(rows, firstEntry.bin_id, firstEntry.counted_at).id,
    counted: sumQuantities(entries.map((entry) => evaluateCount(rows, entry).counted)),
    counted_at: entries.map((entry) => entry.counted_at).reduce(getLaterTimestamp),
  };
}

/** Only a device that has pulled a change of unit can name the new bin, so that entry is of the whole stock. */
function isRecountedInNewUnit(rows: RowReader, entry: CountEntry, countedBinIds: Set<string>): boolean {
  const bin = getLedgerBin(rows, entry.bin_id);
  const replacement = getBinAt(rows, bin.id, entry.counted_at);
  return (
    replacement.product_id !== bin.product_id &&
    countedBinIds.has(replacement.id) &&
    !isMergedProduct(rows, bin.product_id)
  );
}

/**
 * A device that has not pulled a merge counts the merged bins separately. Each such entry is only a part of
 * the one bin that exists, so they are summed; otherwise the later entry would supersede the earlier.
 */
export function combineMergedEntries<Entry extends CountEntry>(rows: RowReader, entries: Entry[]): Entry[] {
  const countedBinIds = new Set(entries.map((entry) => entry.bin_id));
  const standingEntries = entries.filter((entry) => !isRecountedInNewUnit(rows, entry, countedBinIds));
  return groupByKey(standingEntries, (entry) => getBinAt(rows, entry.bin_id, entry.counted_at).id).map(
    (binEntries) => sumEntries(rows, binEntries),
  );
}
