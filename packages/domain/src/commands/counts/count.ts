import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireAccess, requireLocation } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { removeCountVariance } from '../../ledger/count-variances';
import { postCountLine } from '../../ledger/post-count-line';
import { deriveId } from '../../primitives/ids';
import type { CycleCount } from '../../rows/counts';
import { combineMergedEntries } from './combine-merged-entries';
import { calculateFullCountTime, hasCountedBin } from './count-coverage';
import {
  buildCycleCount,
  describeEntries,
  toOpenCountReference,
  type CountEntriesPayload,
} from './count-entries';
import { NOT_FIRST_COUNT_MESSAGE } from './mark-opening-count';
import { isPartialEntry } from './partial-entries';

export interface CountPayload extends CountEntriesPayload {
  /** The `client_id` of the `submit_count` that this confirms. */
  cycle_count_id?: string;
  /** For a manager, on a location's first count: receives the differences instead of adjusting. */
  is_opening_stock?: boolean;
}

/** Returns the fields that `confirmed` takes from the submission that it confirms. */
function getSubmissionFields(submitted: CycleCount, confirmed: CycleCount): Partial<CycleCount> {
  if (submitted.member_id !== confirmed.member_id) {
    throw new Rejection('forbidden', 'Only the person who counted can confirm a count');
  }
  if (submitted.location_id !== confirmed.location_id) {
    throw new Rejection('invalid', 'That count is of another location');
  }
  if (submitted.confirmed_at !== null) throw new Rejection('conflict', 'That count is already confirmed');
  const confirmedKeys = new Set(confirmed.lines.map((line) => `${line.bin_id}:${line.counted}`));
  return {
    started_at: submitted.started_at,
    submitted_at: submitted.submitted_at,
    revised_lines: submitted.lines.filter((line) => !confirmedKeys.has(`${line.bin_id}:${line.counted}`)),
  };
}

/** Confirms a count and posts its variances. Without `cycle_count_id` it is also the submission. */
export const count: CommandDefinition<CountPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const { rows } = context;
    const { cycle_count_id = context.clientId, is_opening_stock = false } = command;
    const submitted = rows.getRow('cycle_counts', cycle_count_id);
    const cycleCount = buildCycleCount(context, cycle_count_id, command);
    // Ids are assigned first, so that a merge does not shift those that the device predicted.
    const identifiedEntries = cycleCount.lines.map((entry, index) => ({
      ...entry,
      id: deriveId(context.clientId, 'count-line', index),
    }));
    const entries = combineMergedEntries(rows, identifiedEntries);
    const location = requireLocation(context, command.location_id);
    if (is_opening_stock) {
      requireAccess(context, 'manager');
      if (hasCountedBin(rows, location.id)) throw new Rejection('conflict', NOT_FIRST_COUNT_MESSAGE);
    }

    rows.putRow('cycle_counts', {
      ...cycleCount,
      ...(submitted && getSubmissionFields(submitted, cycleCount)),
      confirmed_at: context.occurredAt,
      is_opening_stock,
    });
    mapLines(submitted?.lines ?? [], (entry) => removeCountVariance(rows, toOpenCountReference(rows, entry)));
    const countedBinIds = new Set(command.lines.map((entry) => entry.bin_id));
    mapLines(entries, (entry) => {
      const is_partial = isPartialEntry(context, entry, countedBinIds);
      postCountLine(context, { ...entry, cycle_count_id, is_partial });
    });
    const last_counted_at = calculateFullCountTime(rows, location, cycleCount.started_at);
    if (last_counted_at !== location.last_counted_at)
      rows.putRow('locations', { ...location, last_counted_at });
  },

  describe: (command, rows) => `Count ${describeEntries(command, rows)}`,
};
