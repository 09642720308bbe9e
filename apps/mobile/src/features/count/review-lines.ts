import { combineMergedEntries } from '@fti/domain/commands/counts/combine-merged-entries';
import { evaluateCount } from '@fti/domain/ledger/evaluate-count';
import { getBinAt } from '@fti/domain/ledger/ledger-order';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
import type { CycleCount } from '@fti/domain/rows/counts';
import { isAssignedLocation } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { toCountEntries, type DraftEntries, type DraftEntry } from './count-values';
import { compareVariances, describeBin, type VarianceLine } from './variances';

/** Predicts what Confirm will post. */
export function listReviewLines(
  snapshot: Snapshot,
  entries: DraftEntries,
  submittedCount: CycleCount | undefined,
): VarianceLine[] {
  // A device lacks the movements of a location that is not assigned to it, so there the server's figures win.
  const lacksMovements = submittedCount && !isAssignedLocation(snapshot, submittedCount.location_id);
  const serverEntries = new Map(
    (lacksMovements ? submittedCount.lines : []).map((line) => [line.bin_id, line]),
  );
  const countEntries = toCountEntries(snapshot, entries).filter(({ bin_id }) =>
    snapshot.getRow('bins', bin_id),
  );
  return combineMergedEntries(snapshot, countEntries)
    .map((entry): VarianceLine => {
      const { bookQuantity, unitCost, needsRecount } = evaluateCount(snapshot, entry);
      const serverEntry = serverEntries.get(entry.bin_id);
      const expected = serverEntry?.counted === entry.counted ? serverEntry.system : bookQuantity;
      return {
        ...describeBin(snapshot, entry.bin_id),
        counted: entry.counted,
        expected,
        variance: subtractQuantities(entry.counted, expected),
        unitCost,
        needsRecount,
      };
    })
    .sort(compareVariances);
}

/** Sets a reviewed line's entry, and removes the entries of merged bins that were summed into that line. */
export function reviseEntry(
  snapshot: Snapshot,
  entries: DraftEntries,
  binId: string,
  entry: DraftEntry,
): DraftEntries {
  const otherEntries = Object.entries(entries).filter(
    ([id, { counted_at }]) => !snapshot.getRow('bins', id) || getBinAt(snapshot, id, counted_at).id !== binId,
  );
  return { ...Object.fromEntries(otherEntries), [binId]: entry };
}
