import type { CommandContext } from '../../decision/context';
import { getBinAt, getBinIdAt, listMergedBins } from '../../ledger/bin-links';
import { addDuration } from '../../primitives/time';
import type { CountEntry } from '../../rows/counts';

/**
 * Whether `entry` may be of only a part of its bin's stock: the device had not pulled a merge, and left one of the two
 * bins blank. Quantities are not consulted, because they depend on the order in which commands arrive.
 */
export function isPartialEntry(
  { rows, pulledAt }: CommandContext,
  entry: CountEntry,
  countedBinIds: ReadonlySet<string>,
): boolean {
  const bins = listMergedBins(rows, getBinAt(rows, entry.bin_id, entry.counted_at));
  const countedBins = bins.filter((bin) => countedBinIds.has(bin.id));
  return bins.some(({ id, was_merged, replaced_by, replaced_at }) => {
    if (!was_merged || replaced_at === null || replaced_at > entry.counted_at) return false;
    const timeBefore = addDuration(replaced_at, { milliseconds: -1 });
    const idsBefore = countedBins.map((bin) => getBinIdAt(rows, bin.id, timeBefore));
    const isMissed = idsBefore.includes(id) || (pulledAt !== undefined && replaced_at > pulledAt);
    return isMissed && !(idsBefore.includes(id) && idsBefore.includes(replaced_by ?? ''));
  });
}
