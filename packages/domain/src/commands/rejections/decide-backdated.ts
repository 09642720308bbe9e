import { parseOptionalShelfCode } from '../../codes/shelf-code';
import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { correctDeviceTime } from '../../ledger/already-counted';
import { deriveBinId } from '../../primitives/ids';
import { getEarlierTimestamp, getLaterTimestamp, type Timestamp } from '../../primitives/time';
import { isLateReduction } from '../corrections/correct-issue';
import type { Command } from '../registry';
import { backdateDuplicates } from './backdate-duplicates';
import type { RejectedWork } from './rejected-work';
import { repeatPutBacks } from './repeat-put-backs';

/** A resent count may hold recounted entries, and no entry can be later than its command. */
function calculateBackdatedTime(command: Command, context: CommandContext, work: RejectedWork): Timestamp {
  const entries = command.kind === 'count' || command.kind === 'submit_count' ? command.lines : [];
  return entries.reduce(
    (time, { counted_at }) => getLaterTimestamp(time, correctDeviceTime(context, counted_at)),
    getEarlierTimestamp(work.occurredAt, context.occurredAt),
  );
}

function listNamedBinIds(command: Command | undefined): string[] {
  if (command?.kind === 'adjust') return [command.bin_id];
  if (command?.kind === 'issue' || command?.kind === 'return_to_supplier')
    return command.lines.map(({ bin_id }) => bin_id);
  if (command?.kind !== 'transfer') return [];
  return command.lines.flatMap(({ bin_id, product_id, usual_shelf_code }) => {
    const code = parseOptionalShelfCode(command.to_code) ?? usual_shelf_code;
    return code && product_id ? [bin_id, deriveBinId(command.to_location_id, code, product_id)] : bin_id;
  });
}

/**
 * Decides `command` at the time of the rejected `work` that it records. The command's own result keeps the time at
 * which it was entered, so neither the clock correction nor the order of its device's commands changes.
 */
export function decideBackdated(
  definition: Pick<CommandDefinition<object>, 'decide'>,
  command: Command,
  context: CommandContext,
  work: RejectedWork,
): void {
  backdateDuplicates(context, work, command);
  const workContext = {
    ...context,
    occurredAt: calculateBackdatedTime(command, context, work),
    resend: { enteredAt: context.occurredAt, binIds: new Set(listNamedBinIds(work.command)) },
  };
  definition.decide(command, workContext);
  repeatPutBacks(workContext, command.replaces_client_id);
  const issue = context.rows.changes.getRow('issues', context.clientId);
  if (issue && work.reducedAt !== null && isLateReduction(issue, work.reducedAt)) {
    context.rows.putRow('issues', { ...issue, late_reduction_at: context.receivedAt });
  }
}
