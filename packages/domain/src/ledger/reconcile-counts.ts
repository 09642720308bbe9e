import type { CommandContext } from '../decision/context';
import type { CountLine } from '../rows/counts';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { cancelVariance, postVariance } from './count-variance';
import { evaluateCount } from './evaluate-count';
import {
  compareCountLines,
  findPostingTarget,
  getCountKey,
  getLedgerBin,
  wasCountedAfter,
} from './ledger-order';

/** Returns the count lines of `bin` and of every bin that it replaced. */
function listCountLines(rows: RowReader, bin: Bin): CountLine[] {
  const replacedBins = rows.findRows('bins', { location_id: bin.location_id, replaced_by: bin.id });
  return [
    ...rows.findRows('count_lines', { bin_id: bin.id }),
    ...replacedBins.flatMap((replacedBin) => listCountLines(rows, replacedBin)),
  ];
}

function reconcileLine(context: CommandContext, line: CountLine, key: string): void {
  if (line.needs_recount) {
    const { variance, needsRecount } = evaluateCount(context.rows, line, line.id);
    if (!needsRecount) postVariance(context, { ...line, variance }, key);
    return;
  }
  const { availableQuantity } = findPostingTarget(context.rows, line.bin_id, getCountKey(line));
  if (availableQuantity < 0 && !line.is_opening_stock) cancelVariance(context, line, key);
}

/**
 * Decides again which of a bin's counts are posted, so that this does not depend on arrival order. A count is
 * posted unless it leaves the books negative at the next posted count or, without one, now. `causeId` is the
 * row that changed the books, and is unique within the command.
 */
export function reconcileCounts(context: CommandContext, binId: string, causeId: string): void {
  const { rows } = context;
  const currentBinId = getCurrentRow(rows, 'bins', binId)?.id ?? binId;
  // Latest first, because each line's outcome depends on which later lines are posted.
  const lines = listCountLines(rows, getLedgerBin(rows, currentBinId)).sort(compareCountLines).reverse();
  for (const line of lines) reconcileLine(context, line, `reconcile:${causeId}:${line.id}`);

  const bin = getLedgerBin(rows, currentBinId);
  const needs_recount = listCountLines(rows, bin).some(
    (line) => line.needs_recount && !wasCountedAfter(bin, getCountKey(line)),
  );
  if (needs_recount !== bin.needs_recount) rows.putRow('bins', { ...bin, needs_recount });
}
