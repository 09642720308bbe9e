import type { CommandContext } from '../decision/context';
import { compareTimestamps, getLaterTimestamp, toTimestamp, type Timestamp } from '../primitives/time';
import type { CountReference } from '../rows/counts';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import { getBinIdAt } from './bin-links';
import { isSameCount, toCountVariance } from './count-variances';

/** A yes to "Was this already in the count?". */
export interface CountAnswer extends CountReference {
  /** The bin whose movements the count has found. It defaults to `bin_id`, and may be on another shelf. */
  movement_bin_id?: string;
}

/** A no to that question. `bin_id` is the bin of the command's movements. */
export type DeclinedCount = Pick<CountReference, 'bin_id' | 'counted_at'>;

/** The fields with which any command says whether counts have already found its effect. */
export interface AlreadyCountedFields {
  already_counted?: CountAnswer[];
  /** The same for posted counts, by line id alone. */
  already_counted_line_ids?: string[];
  /** For each bin, the latest count that has not found it. With this field, any later count is asked about afterwards. */
  not_counted?: DeclinedCount[];
}

/** Applies the command's clock correction to a device time in its payload, capped at `occurredAt`. */
export function correctDeviceTime(
  { clockOffsetMs, occurredAt }: Pick<CommandContext, 'clockOffsetMs' | 'occurredAt'>,
  deviceTime: Timestamp,
): Timestamp {
  return toTimestamp(Math.min(Date.parse(deviceTime) + clockOffsetMs, Date.parse(occurredAt)));
}

/**
 * Corrects the device time of a count's entry. A movement that the entry has found shares its time, and can arrive in
 * another push. Once that movement is stored, the time stays, because a shift of 1 ms would reorder the two.
 */
export function correctCountTime(
  context: Pick<CommandContext, 'rows' | 'clockOffsetMs' | 'occurredAt'>,
  { bin_id, counted_at }: Pick<CountReference, 'bin_id' | 'counted_at'>,
): Timestamp {
  const { rows, occurredAt } = context;
  const correctedTime = correctDeviceTime(context, counted_at);
  if (correctedTime === counted_at || counted_at > occurredAt) return correctedTime;
  const foundMovements = rows.findRows(
    'movements',
    { bin_id: getBinIdAt(rows, bin_id, counted_at) },
    { column: 'occurred_at', from: counted_at, to: counted_at },
  );
  return foundMovements.length > 0 ? counted_at : correctedTime;
}

/** Returns the stored count for `count`, whose time is corrected. A count that is still a draft has none. */
function findStoredCount(
  rows: RowReader,
  count: CountReference,
): Pick<CountReference, 'bin_id' | 'counted_at'> | undefined {
  const line = count.count_line_id === null ? undefined : rows.getRow('count_lines', count.count_line_id);
  return (
    line ??
    getCurrentRow(rows, 'bins', count.bin_id)?.count_variances.find((other) => isSameCount(other, count))
  );
}

/** Returns the `alreadyCounted` of the context of `command`. */
export function resolveAlreadyCounted(
  { already_counted = [], already_counted_line_ids = [] }: AlreadyCountedFields,
  context: Omit<CommandContext, 'alreadyCounted'>,
): CommandContext['alreadyCounted'] {
  if (already_counted.length + already_counted_line_ids.length === 0) return new Map();
  const { rows, occurredAt } = context;
  const lines = already_counted_line_ids.flatMap((id) => rows.getRow('count_lines', id) ?? []);
  const answers: CountAnswer[] = [...already_counted, ...lines.map(toCountVariance)];
  const entries = answers.map((answer) => {
    const { bin_id, movement_bin_id = bin_id } = answer;
    const count = findStoredCount(rows, answer) ?? {
      bin_id,
      counted_at: correctCountTime(context, answer),
    };
    return [getBinIdAt(rows, movement_bin_id, occurredAt), count] as const;
  });
  // Latest first, so that each bin keeps its earliest.
  return new Map(entries.sort(([, left], [, right]) => compareTimestamps(right.counted_at, left.counted_at)));
}

/** Returns the `notCounted` of the context of `command`. Each time covers a stored count and a draft's corrected one. */
export function resolveNotCounted(
  { not_counted }: AlreadyCountedFields,
  context: Omit<CommandContext, 'alreadyCounted'>,
): CommandContext['notCounted'] {
  const entries = not_counted?.map(({ bin_id, counted_at }) => {
    const binId = getCurrentRow(context.rows, 'bins', bin_id)?.id ?? bin_id;
    return [binId, getLaterTimestamp(counted_at, correctDeviceTime(context, counted_at))] as const;
  });
  return entries && new Map(entries);
}
