import type { CountPayload } from '@fti/domain/commands/counts/count';
import { evaluateCount } from '@fti/domain/ledger/evaluate-count';
import type { CountEntry } from '@fti/domain/rows/counts';
import type { Bin } from '@fti/domain/rows/stock';
import type { Snapshot } from '@/data/replica/snapshot';

export type DraftEntry = Pick<CountEntry, 'counted' | 'counted_at'>;

/** By bin id. A bin without an entry is not counted, which differs from a count of 0. */
export type DraftEntries = Record<string, DraftEntry>;

/** Identifies a bin, which may not exist until Submit creates it. It has no quantity, so the count stays blind. */
export type BinReference = Pick<Bin, 'id' | 'code' | 'product_id'>;

export interface CountValues {
  step: 'scope' | 'entry' | 'review';
  /** Null selects every shelf. */
  shelfCodes: string[] | null;
  /** Bins that are in the count whatever their shelf. */
  extraBins: BinReference[];
  entries: DraftEntries;
  isOpeningStock: boolean;
}

export function toBinReference({ id, code, product_id }: Bin): BinReference {
  return { id, code, product_id };
}

/** Returns a blank count, or the entries of a `rejected` one with the times at which they were counted. */
export function createCountValues(snapshot: Snapshot, rejected: CountPayload | undefined): CountValues {
  if (!rejected)
    return { step: 'scope', shelfCodes: null, extraBins: [], entries: {}, isOpeningStock: false };
  const lines = rejected.lines.flatMap(({ bin_id, counted, counted_at }) => {
    const bin = snapshot.getRow('bins', bin_id);
    return bin?.location_id === rejected.location_id ? { bin, entry: { counted, counted_at } } : [];
  });
  return {
    step: 'entry',
    shelfCodes: [],
    extraBins: lines.map(({ bin }) => toBinReference(bin)),
    entries: Object.fromEntries(lines.map(({ bin, entry }) => [bin.id, entry])),
    isOpeningStock: rejected.is_opening_stock ?? false,
  };
}

/** An undefined `entry` makes the bin blank. */
export function replaceEntry(
  entries: DraftEntries,
  binId: string,
  entry: DraftEntry | undefined,
): DraftEntries {
  if (entry) return { ...entries, [binId]: entry };
  return Object.fromEntries(Object.entries(entries).filter(([id]) => id !== binId));
}

export function toCountEntries(snapshot: Snapshot, entries: DraftEntries): CountEntry[] {
  return Object.entries(entries).map(([bin_id, entry]) => {
    const line = { bin_id, ...entry };
    return {
      ...line,
      system: snapshot.getRow('bins', bin_id) ? evaluateCount(snapshot, line).bookQuantity : 0,
    };
  });
}
