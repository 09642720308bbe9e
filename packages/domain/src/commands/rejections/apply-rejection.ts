import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireAccess } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { CommandResult } from '../../rows/command-results';
import { createCommandContext } from '../command-context';
import { decideBackdated } from './decide-backdated';
import { buildRejectedWork, listAmendmentResults } from './rejected-work';
import { markResolved } from './resolve-rejection';

/** A discarded rejection qualifies too: its author could do nothing else with it. */
export function canManagerApply(result: CommandResult): boolean {
  return result.code === 'location_unavailable' && (result.resolution ?? 'discarded') === 'discarded';
}

type Definitions = Record<string, Pick<CommandDefinition<unknown>, 'access' | 'decide'>>;

const NOT_APPLICABLE_MESSAGE = 'That change can no longer be applied';

/** The stored command runs under its author's name, role and time; only the assignment is waived. */
function applyStoredCommand(definitions: Definitions, context: CommandContext, result: CommandResult): void {
  const work = buildRejectedWork(result, []);
  const { command } = work;
  const definition = command && definitions[command.kind];
  if (!definition) throw new Rejection('conflict', NOT_APPLICABLE_MESSAGE);
  markResolved(context, result, 'applied_by_manager');
  const authorContext = createCommandContext(command, context.rows, {
    ...context,
    actor: { memberId: result.member_id, role: 'technician', isAdmin: false, isAssignmentWaived: true },
    occurredAt: result.occurred_at,
  });
  requireAccess(authorContext, definition.access);
  decideBackdated(definition, command, authorContext, work);
}

/**
 * Builds the command with which a manager applies work that was rejected because its location had been
 * reassigned, together with its amendments.
 */
export function defineApplyRejection(
  definitions: Definitions,
): CommandDefinition<{ rejected_client_id: string }> {
  return {
    access: 'manager',
    needsConnection: true,

    decide(command, context) {
      const result = context.rows.getRow('command_results', command.rejected_client_id);
      if (!result || !canManagerApply(result)) throw new Rejection('conflict', NOT_APPLICABLE_MESSAGE);
      const amendmentResults = listAmendmentResults(context.rows, result).filter(canManagerApply);
      for (const each of [result, ...amendmentResults]) applyStoredCommand(definitions, context, each);
    },

    describe: () => 'Apply a rejected change',
  };
}
