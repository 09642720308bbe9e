import type { CommandDefinition } from '../../decision/definition';
import { buildCycleCount, describeEntries, type CountEntriesPayload } from './count-entries';

/** Records a blind count before its variances are shown. It moves no stock. The count's id is the `client_id`. */
export const submitCount: CommandDefinition<CountEntriesPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    // The row exists when a manager has applied the rejected confirmation before the rejected submission.
    const isRecorded = context.rows.getRow('cycle_counts', context.clientId) !== undefined;
    const cycleCount = buildCycleCount(context, context.clientId, command);
    if (!isRecorded) context.rows.putRow('cycle_counts', cycleCount);
  },

  describe: (command, rows) => `Submit a count of ${describeEntries(command, rows)}`,
};
