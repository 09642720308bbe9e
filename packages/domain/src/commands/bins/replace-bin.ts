import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import { Rejection } from '../../decision/rejection';
import { getLedgerBin } from '../../ledger/bin-links';
import { findProductBins, insertBin } from '../../ledger/bins';
import { postReplacement } from '../../ledger/post-replacement';
import { addDuration, getLaterTimestamp, type Timestamp } from '../../primitives/time';
import { describeLocation } from '../../rows/descriptions';
import type { BinLevels } from '../../rows/product-changes';
import type { Bin } from '../../rows/stock';
import { convertLevels } from '../../rows/unit-conversion';
import { moveOpenOrderLines } from '../orders/move-open-order-lines';
import { recordLevelChange } from './record-product-change';
import { validateLevels } from './set-bins';

/** The whole balance moves, so the move is dated after every entry that contributed to it. */
function getReplacementTime(occurredAt: Timestamp, bins: Bin[]): Timestamp {
  return bins
    .flatMap((bin) => [bin.last_movement_at, bin.last_counted_at])
    .reduce<Timestamp>(
      (latest, time) => getLaterTimestamp(latest, time && addDuration(time, { milliseconds: 1 })),
      occurredAt,
    );
}

function combineLevels(bins: Bin[]): BinLevels {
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
  const convertedBin = convertLevels(rows, bin, bin.product_id, address.product_id);
  const levels = combineLevels(isExistingBinActive ? [convertedBin, existingBin] : [convertedBin]);
  const subject = `Shelf ${bin.code} in ${describeLocation(rows, bin.location_id)}`;
  requireConvertedQuantity(rows, bin.quantity, bin.product_id, address.product_id, subject);
  if (validateLevels(levels)) throw new Rejection('invalid', `${subject}: the levels would be too large.`);
  if (isExistingBinActive) recordLevelChange(context, existingBin, levels);
  const replacement = rows.putRow('bins', {
    ...(existingBin ?? insertBin(context, { location_id: bin.location_id, ...address })),
    ...levels,
    archived: bin.archived && !isExistingBinActive,
    archived_with_product: (existingBin ?? bin).archived_with_product,
  });
  const replacedAt = getReplacementTime(context.occurredAt, [bin, replacement]);
  postReplacement({ ...context, occurredAt: replacedAt }, bin, replacement.id, reason);
  if (isExistingBinActive) rows.putRow('bins', { ...getLedgerBin(rows, bin.id), was_merged: true });
  moveOpenOrderLines(context, bin, replacement);
}
