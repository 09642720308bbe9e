import type { CommandDefinition } from '../../decision/definition';
import { putCountVariance } from '../../ledger/count-variances';
import { evaluateCount } from '../../ledger/evaluate-count';
import { combineMergedEntries } from './combine-merged-entries';
import {
  buildCycleCount,
  describeEntries,
  toOpenCountReference,
  type CountEntriesPayload,
} from './count-entries';

/** Records a blind count before its variances are shown. It moves no stock. The count's id is the `client_id`. */
export const submitCount: CommandDefinition<CountEntriesPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    // The row exists when a manager has applied the rejected confirmation before the rejected submission.
    const isRecorded = context.rows.getRow('cycle_counts', context.clientId) !== undefined;
    const cycleCount = buildCycleCount(context, context.clientId, command);
    if (isRecorded) return;
    context.rows.putRow('cycle_counts', cycleCount);
    for (const entry of combineMergedEntries(context.rows, cycleCount.lines)) {
      const { counted, variance } = evaluateCount(context.rows, entry);
      putCountVariance(context.rows, { ...toOpenCountReference(context.rows, entry), counted, variance });
    }
  },

  describe: (command, rows) => `Submit a count of ${describeEntries(command, rows)}`,
};
