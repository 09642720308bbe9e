import type { CommandContext } from '../../decision/context';
import { findAccessibleLocation, requireBin } from '../../decision/guards';
import { findPostingTarget } from '../../ledger/balances';
import { listMergedBins } from '../../ledger/bin-links';
import { findProductBins, getOrCreateBin } from '../../ledger/bins';
import { locateMovement } from '../../ledger/post-movement';
import type { Timestamp } from '../../primitives/time';
import type { Bin } from '../../rows/stock';
import { convertExactly } from '../../rows/unit-conversion';

/** A bin as a command names it. Commands from version 1.0.0 have only `bin_id`. */
export interface BinReference {
  bin_id: string;
  /** The bin's location as the device knew it. */
  location_id?: string;
  /** The bin's product as the device knew it. */
  product_id?: string;
}

/** Where and when a command's change to a bin is posted. */
export interface BinTarget {
  bin: Bin;
  /** The product in whose unit the command gives its quantity. */
  product_id: string;
  occurred_at: Timestamp;
}

/**
 * A device can name a bin that it only predicted, and whose creating command was rejected or chose another shelf.
 * The product's fullest bin in that location is used instead.
 */
function requireReferencedBin(
  context: CommandContext,
  { bin_id, location_id, product_id }: BinReference,
): Omit<BinTarget, 'occurred_at'> {
  const { rows } = context;
  const isPredictedBin =
    location_id !== undefined &&
    product_id !== undefined &&
    rows.getRow('bins', bin_id)?.location_id !== location_id &&
    findAccessibleLocation(context, location_id) !== undefined;
  if (!isPredictedBin) {
    const bin = requireBin(context, bin_id);
    return { bin, product_id: bin.product_id };
  }
  const [fullestBin] = findProductBins(rows, location_id, product_id).sort(
    (left, right) => right.quantity - left.quantity,
  );
  return { bin: fullestBin ?? getOrCreateBin(context, { location_id, product_id }), product_id };
}

/** For a resend, returns the rejected command's bin, which may have been counted and then moved or merged into `bin`. */
export function getOriginalBin({ rows, resend }: CommandContext, bin: Bin): Bin {
  return (resend && listMergedBins(rows, bin).find(({ id }) => resend.binIds.has(id))) ?? bin;
}

function calculateAvailableQuantity(context: CommandContext, binId: string, productId: string): number {
  const { bin, time } = locateMovement(context, { bin_id: binId });
  const { availableQuantity } = findPostingTarget(context.rows, bin.id, { time, countLineId: null });
  return convertExactly(context.rows, availableQuantity, bin.product_id, productId);
}

/** Checks that the actor can access the bin of `reference`, and returns where and when to post `qtyDelta`. */
export function requireBinTarget(
  context: CommandContext,
  reference: BinReference,
  qtyDelta: number,
): BinTarget {
  const { resend, occurredAt } = context;
  const { bin, product_id } = requireReferencedBin(context, reference);
  if (!resend) return { bin, product_id, occurred_at: occurredAt };

  const originalBin = getOriginalBin(context, bin);
  if (-qtyDelta <= calculateAvailableQuantity(context, originalBin.id, product_id)) {
    return { bin: originalBin, product_id, occurred_at: occurredAt };
  }
  // Stock that reached the books only after a later count can leave them only after that count.
  return { bin, product_id, occurred_at: resend.enteredAt };
}
