import type { CommandContext } from '../decision/context';
import { requireConvertedQuantity } from '../decision/conversion-guard';
import { findAccessibleLocation } from '../decision/guards';
import { Rejection } from '../decision/rejection';
import { formatQuantity } from '../primitives/quantity';
import { toTimestamp, type Timestamp } from '../primitives/time';
import type { CountReference } from '../rows/counts';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { Bin, Movement } from '../rows/stock';
import { convertUnitCost } from '../rows/unit-conversion';
import { appendMovement, type LedgerEntry } from './append-movement';
import { findPostingTarget } from './balances';
import { getBinAt, getBinIdAt, getCurrentBin, getLedgerBin } from './bin-links';
import { affectsUnpostedCount, reconcileCounts } from './reconcile-counts';

const BEFORE_ANY_COUNT = toTimestamp(0);

export interface MovementInput extends Omit<LedgerEntry, 'occurred_at' | 'count_line_id'> {
  bin_id: string;
  /** The product in whose unit `qty_delta` and `unit_cost` are given. Defaults to that of `bin_id`. */
  product_id?: string;
  /** Defaults to the command's time. A count in `context.alreadyCounted` can make it earlier. */
  occurred_at?: Timestamp;
  /** A count before this time cannot have found the movement. */
  notBefore?: Timestamp;
  /** The same command takes this stock out again, so it cannot cover the shortfall of an unposted count. */
  isIssuedImmediately?: boolean;
}

export function describeShortage(availableQuantity: number): string {
  return `Only ${formatQuantity(availableQuantity)} on hand`;
}

/** Returns the command's answer for a bin, unless it names a count of other stock or one that the actor cannot see. */
function findAnsweredCount(
  context: CommandContext,
  binId: string,
): Pick<CountReference, 'bin_id' | 'counted_at'> | undefined {
  const { rows, resend, occurredAt } = context;
  const count = context.alreadyCounted.get(getBinIdAt(rows, binId, resend?.enteredAt ?? occurredAt));
  if (!count) return undefined;
  const bin = getCurrentBin(rows, binId);
  const countedBin = getCurrentRow(rows, 'bins', count.bin_id);
  const isSameStock = countedBin?.location_id === bin.location_id && countedBin.product_id === bin.product_id;
  return isSameStock && findAccessibleLocation(context, bin.location_id) ? count : undefined;
}

/** Returns when a movement happened, and the bin that held the stock then. A movement precedes a count of its time. */
export function locateMovement(
  context: CommandContext,
  {
    bin_id,
    occurred_at = context.occurredAt,
    notBefore = '',
  }: Pick<MovementInput, 'bin_id' | 'occurred_at' | 'notBefore'>,
): { bin: Bin; time: Timestamp } {
  const { rows } = context;
  const count = findAnsweredCount(context, bin_id);
  const isAlreadyCounted = count && count.counted_at >= notBefore && count.counted_at <= occurred_at;
  return isAlreadyCounted
    ? { bin: getBinAt(rows, count.bin_id, count.counted_at), time: count.counted_at }
    : { bin: getBinAt(rows, bin_id, occurred_at), time: occurred_at };
}

/** A device that has not pulled a change of unit gives the old one. */
function convertToBinUnit(rows: RowReader, input: MovementInput, bin: Bin): MovementInput {
  const { product_id = getLedgerBin(rows, input.bin_id).product_id, unit_cost } = input;
  if (product_id === bin.product_id) return input;
  return {
    ...input,
    qty_delta: requireConvertedQuantity(rows, input.qty_delta, product_id, bin.product_id),
    unit_cost: unit_cost && convertUnitCost(rows, unit_cost, product_id, bin.product_id),
  };
}

/**
 * Dates a movement, checks that the stock suffices, and appends it to the ledger. The caller checks permissions.
 * The movement is in the bin that held the stock at its time, which may be replaced by now, and in that bin's unit.
 */
export function postMovement(context: CommandContext, input: MovementInput): Movement {
  const { rows } = context;
  const { bin, time } = locateMovement(context, input);
  const uncounted_until =
    context.notCounted && (context.notCounted.get(getCurrentBin(rows, input.bin_id).id) ?? BEFORE_ANY_COUNT);
  const entry = { uncounted_until, ...convertToBinUnit(rows, input, bin), occurred_at: time };
  const target = findPostingTarget(rows, bin.id, { time, countLineId: null });
  if (entry.qty_delta < 0 && -entry.qty_delta > target.availableQuantity && !context.ignoresShortages) {
    throw new Rejection('insufficient_stock', describeShortage(Math.max(target.availableQuantity, 0)));
  }
  const movement = appendMovement(context, bin.id, entry);
  if (!input.isIssuedImmediately && affectsUnpostedCount(rows, bin.id, target))
    reconcileCounts(context, bin.id, movement.id);
  return movement;
}
