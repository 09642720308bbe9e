import { Rejection } from '../decision/rejection';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

export function getLedgerBin(rows: RowReader, binId: string): Bin {
  const bin = rows.getRow('bins', binId);
  if (!bin) throw new Rejection('not_found', 'That bin was not found');
  return bin;
}

/** Follows the `replaced_by` links that existed at `time`. An unknown `binId` is returned as it is. */
export function getBinIdAt(rows: RowReader, binId: string, time: Timestamp): string {
  const { replaced_by, replaced_at } = rows.getRow('bins', binId) ?? {};
  return replaced_by && replaced_at && replaced_at <= time ? getBinIdAt(rows, replaced_by, time) : binId;
}

/** Returns the bin that held the stock of `binId` at `time`. */
export function getBinAt(rows: RowReader, binId: string, time: Timestamp): Bin {
  return getLedgerBin(rows, getBinIdAt(rows, binId, time));
}

/** Follows every `replaced_by` link. */
export function getCurrentBin(rows: RowReader, binId: string): Bin {
  const bin = getLedgerBin(rows, binId);
  return bin.replaced_by === null ? bin : getCurrentBin(rows, bin.replaced_by);
}

/** Returns `bin` and every bin that was moved or merged into it. */
export function listMergedBins(rows: RowReader, bin: Bin): Bin[] {
  const replacedBins = rows.findRows('bins', { replaced_by: bin.id });
  return [bin, ...replacedBins.flatMap((replacedBin) => listMergedBins(rows, replacedBin))];
}
