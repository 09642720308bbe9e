import { postCountLine } from '../../ledger/post-count-line';
import { formatCount } from '../../text';
import type { CountEntry } from '../../rows/counts';
import { compareTimestamps, getLaterTimestamp } from '../../time';
import { Rejection, type CommandDefinition } from '../definition';
import { describeLocation } from '../descriptions';
import { correctDeviceTime, mapLines, requireBin, requireLocation, requireQuantity } from '../guards';

export interface CountPayload {
  location_id: string;
  lines: CountEntry[];
}

export const count: CommandDefinition<CountPayload> = {
  decide(command, context) {
    const location = requireLocation(context, command.location_id);
    const lines = mapLines(command.lines, (line) => {
      requireQuantity(line.counted, 'nonNegative');
      if (requireBin(context, line.bin_id).location_id !== location.id) {
        throw new Rejection('invalid', `A counted bin is not in ${location.name}`);
      }
      return { ...line, counted_at: correctDeviceTime(context, line.counted_at) };
    });
    const [startedAt] = lines.map((line) => line.counted_at).sort(compareTimestamps);
    if (startedAt === undefined) throw new Rejection('invalid', 'Count at least one bin');

    const cycleCount = context.rows.putRow('cycle_counts', {
      id: context.clientId,
      location_id: location.id,
      member_id: context.actor.memberId,
      started_at: startedAt,
      submitted_at: context.occurredAt,
      confirmed_at: context.occurredAt,
      received_at: context.receivedAt,
      lines,
    });
    context.rows.putRow('locations', {
      ...location,
      last_counted_at: getLaterTimestamp(context.occurredAt, location.last_counted_at),
    });
    mapLines(lines, (line, index) =>
      postCountLine(context, { ...line, cycle_count_id: cycleCount.id }, index),
    );
  },

  describe: (command, rows) =>
    `Count ${formatCount(command.lines.length, 'bin')} in ${describeLocation(rows, command.location_id)}`,
};
