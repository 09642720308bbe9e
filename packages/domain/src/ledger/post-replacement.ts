import type { CommandContext } from '../decision/context';
import type { Bin } from '../rows/stock';
import { updateLastCount } from './last-count';
import { getLedgerBin } from './ledger-order';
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
    needs_recount: false,
    replaced_by: replacementId,
    replaced_at: context.occurredAt,
  });
  updateLastCount(rows, replacementId, bin);
  if (bin.needs_recount) reconcileCounts(context, replacementId, bin.id);
}
