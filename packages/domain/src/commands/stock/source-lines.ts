import type { CommandContext } from '../../decision/context';
import { mapLines, NO_LINES_MESSAGE, requireBin, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { Bin } from '../../rows/stock';

/** A command line that takes `qty` out of a bin. */
export interface BinLine {
  bin_id: string;
  qty: number;
}

/** Checks that `binLines` take positive quantities from one location that the actor can access. */
export function requireSourceLines(
  context: CommandContext,
  binLines: readonly BinLine[],
  commandNoun: 'issue' | 'transfer',
): { locationId: string; lines: { bin: Bin; qty: number }[] } {
  const lines = mapLines(binLines, ({ bin_id, qty }) => {
    requireQuantity(qty, 'positive');
    return { bin: requireBin(context, bin_id), qty };
  });
  const locationId = lines[0]?.bin.location_id;
  if (locationId === undefined) throw new Rejection('invalid', NO_LINES_MESSAGE);
  if (lines.some(({ bin }) => bin.location_id !== locationId)) {
    throw new Rejection('invalid', `All parts of one ${commandNoun} must come from the same location`);
  }
  return { locationId, lines };
}
