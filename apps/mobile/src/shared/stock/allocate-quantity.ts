import { findPostingTarget } from '@fti/domain/ledger/balances';
import { calculateTakeableQuantity } from '@fti/domain/ledger/count-questions';
import { subtractQuantities, sumQuantities } from '@fti/domain/primitives/quantity';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';

/** The part of a line's quantity that one bin supplies. */
export interface BinAllocation {
  bin: Bin;
  qty: number;
}

interface AllocationRequest {
  /** The product's bins in one location, in shelf order. */
  bins: Bin[];
  /** The one of `bins` that the user chose. It is emptied first. */
  chosenBin: Bin | undefined;
  qty: number;
  /** The time of the rejected command that the line resends, if any. */
  backdatedTo: Timestamp | null;
}

/** Returns the most that a form may take from `bin`. A resend may also take what the books held at `backdatedTo`. */
export function calculateMaxTake(rows: RowReader, bin: Bin, backdatedTo: Timestamp | null): number {
  const takeableQuantity = calculateTakeableQuantity(rows, bin);
  if (backdatedTo === null) return takeableQuantity;
  const { availableQuantity } = findPostingTarget(rows, bin.id, { time: backdatedTo, countLineId: null });
  return Math.max(takeableQuantity, availableQuantity);
}

/** Empties `bins` in order until `qty` is reached. Returns undefined when they do not suffice. */
function fillFromBins(
  bins: Bin[],
  qty: number,
  getCapacity: (bin: Bin) => number,
): BinAllocation[] | undefined {
  if (sumQuantities(bins.map(getCapacity)) < qty) return undefined;
  const allocations: BinAllocation[] = [];
  let remainingQuantity = qty;
  for (const bin of bins) {
    const binQuantity = Math.min(remainingQuantity, getCapacity(bin));
    if (binQuantity > 0) allocations.push({ bin, qty: binQuantity });
    remainingQuantity = subtractQuantities(remainingQuantity, binQuantity);
  }
  return allocations;
}

/**
 * Returns the bins that supply `qty`, or undefined when the location is short. One bin is preferred to several, and
 * stock on hand to stock that a count has already found missing.
 */
export function allocateQuantity(
  rows: RowReader,
  { bins, chosenBin, qty, backdatedTo }: AllocationRequest,
): BinAllocation[] | undefined {
  const getOnHand = (bin: Bin): number => bin.quantity;
  const getTakeable = (bin: Bin): number => calculateMaxTake(rows, bin, backdatedTo);
  if (chosenBin && getTakeable(chosenBin) >= qty) return [{ bin: chosenBin, qty }];

  function allocateBy(getCapacity: (bin: Bin) => number): BinAllocation[] | undefined {
    const firstBin = chosenBin ?? bins.find((bin) => getCapacity(bin) >= qty);
    const otherBins = bins.filter((bin) => bin !== firstBin);
    return fillFromBins(firstBin ? [firstBin, ...otherBins] : bins, qty, getCapacity);
  }

  return allocateBy(getOnHand) ?? allocateBy(getTakeable);
}
