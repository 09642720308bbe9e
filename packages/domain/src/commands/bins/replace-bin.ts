import type { CommandContext } from '../../decision/context';
import { findProductBins, insertBin } from '../../ledger/bins';
import { postReplacement } from '../../ledger/post-replacement';
import { addDuration, getLaterTimestamp, type Timestamp } from '../../primitives/time';
import type { Bin } from '../../rows/stock';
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

/** Moves a bin's stock, last count, levels and open order lines to another shelf or product in its location. */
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
  postReplacement({ ...context, occurredAt: replacedAt }, bin, replacement.id, reason);
  moveOpenOrderLines(context, bin, replacement);
}
