import { combineMergedEntries } from '@fti/domain/commands/counts/combine-merged-entries';
import { toOpenCountReference } from '@fti/domain/commands/counts/count-entries';
import { getBinAt, getCurrentBin } from '@fti/domain/ledger/bin-links';
import { isSameCount } from '@fti/domain/ledger/count-variances';
import { evaluateCount } from '@fti/domain/ledger/evaluate-count';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
import { getLaterTimestamp, type Timestamp } from '@fti/domain/primitives/time';
import type { CountEntry, CycleCount } from '@fti/domain/rows/counts';
import { isAssignedLocation } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { toCountEntries, type DraftEntries, type DraftEntry } from './count-values';
import { compareVariances, describeBin, type VarianceLine } from './variances';

/** Returns the server's book quantity for an `entry` that was submitted, with the movements dated before it since. */
function findSubmittedBookQuantity(
  snapshot: Snapshot,
  submittedEntries: Map<string, CountEntry>,
  entry: CountEntry,
): number | undefined {
  const submitted = submittedEntries.get(entry.bin_id);
  if (submitted?.counted !== entry.counted && submitted?.counted_at !== entry.counted_at) return undefined;
  const reference = toOpenCountReference(snapshot, submitted);
  const count = getCurrentBin(snapshot, entry.bin_id).count_variances.find((other) =>
    isSameCount(other, reference),
  );
  return count ? subtractQuantities(count.counted, count.variance) : submitted.system;
}

/** Predicts what Confirm will post. */
export function listReviewLines(
  snapshot: Snapshot,
  entries: DraftEntries,
  submittedCount: CycleCount | undefined,
): VarianceLine[] {
  // A device lacks the movements of a location that is not assigned to it, so there the server's figures win.
  const lacksMovements = submittedCount && !isAssignedLocation(snapshot, submittedCount.location_id);
  const submittedEntries = new Map(submittedCount?.lines.map((line) => [line.bin_id, line]));
  const countEntries = toCountEntries(snapshot, entries).filter(({ bin_id }) =>
    snapshot.getRow('bins', bin_id),
  );
  return combineMergedEntries(snapshot, countEntries)
    .map((entry): VarianceLine => {
      const { bin, counted, bookQuantity, unitCost, needsRecount } = evaluateCount(snapshot, entry);
      const expected =
        (lacksMovements ? findSubmittedBookQuantity(snapshot, submittedEntries, entry) : undefined) ??
        bookQuantity;
      return {
        ...describeBin(snapshot, bin.id),
        counted,
        expected,
        variance: subtractQuantities(counted, expected),
        openEntry: { memberId: snapshot.actor.memberId, countedAt: entry.counted_at },
        unitCost,
        needsRecount,
      };
    })
    .sort(compareVariances);
}

/**
 * Sets a reviewed line's entry, and removes the entries of merged bins that were summed into that line. Without
 * `recountedAt` the entry keeps its time, so the movements since then still apply on top of `counted`.
 */
export function reviseEntry(
  snapshot: Snapshot,
  entries: DraftEntries,
  { binId, counted, recountedAt }: { binId: string; counted: number; recountedAt?: Timestamp },
): DraftEntries {
  const isOfBin = ([id, { counted_at }]: [string, DraftEntry]): boolean =>
    snapshot.getRow('bins', id) !== undefined && getBinAt(snapshot, id, counted_at).id === binId;
  const entryTimes = Object.entries(entries)
    .filter(isOfBin)
    .map(([, entry]) => entry.counted_at);
  const otherEntries = Object.entries(entries).filter((entry) => !isOfBin(entry));
  return {
    ...Object.fromEntries(otherEntries),
    [binId]: { counted, counted_at: recountedAt ?? entryTimes.reduce(getLaterTimestamp) },
  };
}
