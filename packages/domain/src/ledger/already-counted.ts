import type { CommandContext } from '../decision/context';
import { compareTimestamps, toTimestamp, type Timestamp } from '../primitives/time';
import type { CountReference } from '../rows/counts';
import { getCurrentRow } from '../rows/current-row';
import { isSameCount } from './count-variances';

/** The fields with which any command says that counts have already found its effect. */
export interface AlreadyCountedFields {
  /** The counts for which the user answered yes to "Was this already in the count?". */
  already_counted?: CountReference[];
  /** The same for posted counts, by line id alone. */
  already_counted_line_ids?: string[];
}

/** Applies the command's clock correction to a device time in its payload, capped at `occurredAt`. */
export function correctDeviceTime(
  { clockOffsetMs, occurredAt }: Pick<CommandContext, 'clockOffsetMs' | 'occurredAt'>,
  deviceTime: Timestamp,
): Timestamp {
  return toTimestamp(Math.min(Date.parse(deviceTime) + clockOffsetMs, Date.parse(occurredAt)));
}

/** Returns the `alreadyCounted` of the context of `command`. */
export function resolveAlreadyCounted(
  { already_counted = [], already_counted_line_ids = [] }: AlreadyCountedFields,
  context: Omit<CommandContext, 'alreadyCounted'>,
): CommandContext['alreadyCounted'] {
  const { rows } = context;
  const counts = already_counted.map((count) => {
    const line = count.count_line_id === null ? undefined : rows.getRow('count_lines', count.count_line_id);
    const submittedEntry = getCurrentRow(rows, 'bins', count.bin_id)?.count_variances.find((other) =>
      isSameCount(other, count),
    );
    return line ?? submittedEntry ?? { ...count, counted_at: correctDeviceTime(context, count.counted_at) };
  });
  const lines = already_counted_line_ids.flatMap((id) => rows.getRow('count_lines', id) ?? []);
  // Latest first, so that each bin keeps its earliest.
  const sortedCounts = [...counts, ...lines].sort((left, right) =>
    compareTimestamps(right.counted_at, left.counted_at),
  );
  return new Map(
    sortedCounts.map((count) => [getCurrentRow(rows, 'bins', count.bin_id)?.id ?? count.bin_id, count]),
  );
}
