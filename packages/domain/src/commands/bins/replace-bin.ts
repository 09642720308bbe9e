import { findProductBins, insertBin } from '../../ledger/bins';
import { postTransfer } from '../../ledger/post-transfer';
import type { Bin } from '../../rows/stock';
import { addDuration, getLaterTimestamp, type Timestamp } from '../../time';
import type { CommandContext } from '../definition';
import { requireBin } from '../guards';
import { moveOpenOrderLines } from '../orders/move-open-order-lines';

/** The whole balance moves, so the move is dated after every entry that contributed to it. */
function getReplacementTime(occurredAt: Timestamp, bins: Bin[]): Timestamp {
  return bins
    .flatMap((bin) => [bin.last_movement_at, bin.last_counted_at])
    .reduce<Timestamp>(
      (latest, time) => getLaterTimestamp(latest, time && addDuration(time, { milliseconds: 1 })),
      occurredAt,
    );
}

function combineLevels(bins: Bin[]): Pick<Bin, 'min_level' | 'max_level'> {
  const min_level = Math.max(...bins.map((bin) => bin.min_level));
  const maximums = bins.flatMap((bin) => bin.max_level ?? []);
  return { min_level, max_level: maximums.length === 0 ? null : Math.max(min_level, ...maximums) };
}

/** Moves a bin's stock, levels and open order lines to another shelf or product in the same location. */
export function replaceBin(
  context: CommandContext,
  bin: Bin,
  address: Pick<Bin, 'product_id' | 'code'>,
  reason: string,
): void {
  const { rows } = context;
  const existingBin = findProductBins(rows, bin.location_id, address.product_id).find(
    ({ code }) => code === address.code,
  );
  const isExistingBinActive = existingBin !== undefined && !existingBin.archived;
  const replacement = rows.putRow('bins', {
    ...(existingBin ?? insertBin(context, { location_id: bin.location_id, ...address })),
    ...combineLevels(isExistingBinActive ? [bin, existingBin] : [bin]),
    archived: bin.archived && !isExistingBinActive,
  });
  const replacedAt = getReplacementTime(context.occurredAt, [bin, replacement]);
  if (bin.quantity > 0) {
    postTransfer(
      { ...context, occurredAt: replacedAt },
      { key: bin.id, from_bin_id: bin.id, to_bin_id: replacement.id, qty: bin.quantity, reason },
    );
  }
  moveOpenOrderLines(context, bin, replacement);
  rows.putRow('bins', {
    ...requireBin(context, bin.id),
    archived: true,
    replaced_by: replacement.id,
    replaced_at: replacedAt,
  });
}
