import type { CommandContext } from '../../decision/context';
import {
  mapLines,
  requireBin,
  requireDistinctLines,
  requireLocation,
  requireQuantity,
  requireValid,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { correctCountTime } from '../../ledger/already-counted';
import { getBinAt } from '../../ledger/bin-links';
import { evaluateCount } from '../../ledger/evaluate-count';
import { LIMITS } from '../../primitives/limits';
import { formatCount } from '../../primitives/text';
import { compareTimestamps } from '../../primitives/time';
import type { CountEntry, CountReference, CycleCount, RecordedEntry } from '../../rows/counts';
import { describeLocation } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import { convertQuantity, convertUnitCost } from '../../rows/unit-conversion';

export interface CountEntriesPayload {
  location_id: string;
  /** The counted bins only. A bin that was left blank has no entry. */
  lines: CountEntry[];
}

export function validateEntryCount(entryCount: number): string | undefined {
  if (entryCount === 0) return 'Count at least one bin';
  return entryCount > LIMITS.linesPerCommand
    ? `One count holds at most ${formatCount(LIMITS.linesPerCommand, 'bin')}`
    : undefined;
}

/** For example "3 bins in Van 1". */
export function describeEntries(command: CountEntriesPayload, rows: RowReader): string {
  return `${formatCount(command.lines.length, 'bin')} in ${describeLocation(rows, command.location_id)}`;
}

/** Validates `command` and returns it as an unconfirmed count, with corrected times and book quantities. */
export function buildCycleCount(
  context: CommandContext,
  id: string,
  command: CountEntriesPayload,
): CycleCount {
  const location = requireLocation(context, command.location_id);
  requireValid(validateEntryCount(command.lines.length));
  requireDistinctLines(command.lines, 'bin_id', 'A count can list each bin only once');
  const lines = mapLines(command.lines, ({ bin_id, counted, counted_at }): RecordedEntry => {
    requireQuantity(counted, 'nonNegative');
    // An unknown bin was predicted from a command that was rejected. The count can be resent without it.
    if (context.rows.getRow('bins', bin_id)?.location_id !== location.id) {
      throw new Rejection('location_unavailable', `A counted bin is not in ${location.name}`);
    }
    const entry = { bin_id, counted, counted_at: correctCountTime(context, { bin_id, counted_at }) };
    const { bin, bookQuantity, unitCost } = evaluateCount(context.rows, entry);
    // An entry stays in the unit in which it was counted.
    const { product_id } = requireBin(context, bin_id);
    return {
      ...entry,
      system: convertQuantity(context.rows, bookQuantity, bin.product_id, product_id),
      unit_cost: convertUnitCost(context.rows, unitCost, bin.product_id, product_id),
    };
  });
  const [startedAt = context.occurredAt] = lines.map((line) => line.counted_at).sort(compareTimestamps);
  return {
    id,
    location_id: location.id,
    member_id: context.actor.memberId,
    started_at: startedAt,
    submitted_at: context.occurredAt,
    confirmed_at: null,
    received_at: context.receivedAt,
    lines,
    revised_lines: [],
    is_opening_stock: false,
  };
}

export function toOpenCountReference(rows: RowReader, { bin_id, counted_at }: CountEntry): CountReference {
  return { count_line_id: null, bin_id: getBinAt(rows, bin_id, counted_at).id, counted_at };
}
