import { Rejection } from '../decision/rejection';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

export function getLedgerBin(rows: RowReader, binId: string): Bin {
  const bin = rows.getRow('bins', binId);
  if (!bin) throw new Rejection('not_found', 'That bin was not found');
  return bin;
}

/** Follows the `replaced_by` links that existed at `time`. */
export function getBinAt(rows: RowReader, binId: string, time: Timestamp): Bin {
  const bin = getLedgerBin(rows, binId);
  const wasReplaced = bin.replaced_at !== null && bin.replaced_at <= time;
  return bin.replaced_by !== null && wasReplaced ? getBinAt(rows, bin.replaced_by, time) : bin;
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
