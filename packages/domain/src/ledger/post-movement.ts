import type { CommandContext } from '../decision/context';
import { Rejection } from '../decision/rejection';
import { formatQuantity } from '../primitives/quantity';
import type { Timestamp } from '../primitives/time';
import type { Movement } from '../rows/stock';
import { findAlreadyCountedLine } from './already-counted';
import { appendMovement, type LedgerEntry } from './append-movement';
import { buildLedgerKey, findPostingTarget, getBinAt } from './ledger-order';
import { reconcileCounts } from './reconcile-counts';

export interface MovementInput extends Omit<LedgerEntry, 'occurred_at' | 'count_line_id'> {
  bin_id: string;
  /** Defaults to the command's time. */
  occurred_at?: Timestamp;
  /** The command's `already_counted_line_ids`. A line of this bin dates the movement just before that count. */
  already_counted_line_ids?: string[];
  /** The same command takes this stock out again, so it cannot cover the shortfall of an unposted count. */
  isIssuedImmediately?: boolean;
}

export function describeShortage(availableQuantity: number): string {
  return `Only ${formatQuantity(availableQuantity)} on hand`;
}

/**
 * Dates a movement, checks that the stock suffices, and appends it to the ledger. The caller checks permissions.
 * The movement's `bin_id` is the bin that held the stock at `occurred_at`, which may be replaced by now.
 */
export function postMovement(context: CommandContext, input: MovementInput): Movement {
  const { rows } = context;
  const countedLine = findAlreadyCountedLine(rows, input.bin_id, input.already_counted_line_ids);
  const occurredAt = countedLine?.counted_at ?? input.occurred_at ?? context.occurredAt;
  const bin = getBinAt(rows, countedLine?.bin_id ?? input.bin_id, occurredAt);
  const target = findPostingTarget(rows, bin.id, buildLedgerKey(occurredAt, null));
  if (input.qty_delta < 0 && -input.qty_delta > target.availableQuantity) {
    throw new Rejection('insufficient_stock', describeShortage(Math.max(target.availableQuantity, 0)));
  }
  const movement = appendMovement(context, bin.id, { ...input, occurred_at: occurredAt });
  const addsStock = input.qty_delta > 0 && !input.isIssuedImmediately;
  if (addsStock && target.mayHaveUnpostedCount) reconcileCounts(context, bin.id, movement.id);
  return movement;
}
