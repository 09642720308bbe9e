import type { CommandContext } from '../decision/context';
import type { Bin } from '../rows/stock';
import { getLedgerBin } from './bin-links';
import { updateCountVariances } from './count-variances';
import { updateLastCount } from './last-count';
import { postTransfer } from './post-transfer';
import { reconcileCounts } from './reconcile-counts';

/** Gives the stock and counts of `bin` to its replacement, and marks it replaced as of `context.occurredAt`. */
export function postReplacement(
  context: CommandContext,
  bin: Bin,
  replacementId: string,
  reason: string,
): void {
  const { rows } = context;
  const hasUnpostedCount = bin.needs_recount || getLedgerBin(rows, replacementId).needs_recount;
  // The counts are reconciled once the bins are linked, not by the transfer between them.
  for (const id of [bin.id, replacementId])
    rows.putRow('bins', { ...getLedgerBin(rows, id), needs_recount: false });
  if (bin.quantity > 0) {
    postTransfer(context, {
      key: bin.id,
      from_bin_id: bin.id,
      to_bin_id: replacementId,
      qty: bin.quantity,
      reason,
    });
  }
  rows.putRow('bins', {
    ...getLedgerBin(rows, bin.id),
    archived: true,
    count_variances: [],
    replaced_by: replacementId,
    replaced_at: context.occurredAt,
  });
  updateLastCount(rows, replacementId, bin);
  updateCountVariances(rows, replacementId, (counts) => [...counts, ...bin.count_variances]);
  if (hasUnpostedCount) reconcileCounts(context, replacementId, bin.id);
}
