import type { CommandDefinition } from '../../decision/definition';
import { requireAccess } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { CommandResult } from '../../rows/command-results';
import { createCommandContext, type CommandEnvelope } from '../command-context';
import { resolveRejection } from './resolve-rejection';

export function canManagerApply(result: CommandResult): boolean {
  return result.code === 'location_unavailable' && (result.resolution ?? 'discarded') === 'discarded';
}

/**
 * Builds the command with which a manager applies work that was rejected because its location had been
 * reassigned. The stored command runs under its author's name, role and time; only the assignment is waived.
 */
export function defineApplyRejection(
  definitions: Record<string, Pick<CommandDefinition<unknown>, 'access' | 'decide'>>,
): CommandDefinition<{ rejected_client_id: string }> {
  return {
    access: 'manager',
    needsConnection: true,

    decide(command, context) {
      const result = context.rows.getRow('command_results', command.rejected_client_id);
      if (!result?.command_json || !canManagerApply(result)) {
        throw new Rejection('conflict', 'That change can no longer be applied');
      }
      const storedCommand = JSON.parse(result.command_json) as CommandEnvelope & { kind: string };
      const definition = definitions[storedCommand.kind];
      if (!definition) throw new Rejection('conflict', 'That change can no longer be applied');
      // A discarded rejection is reopened: its author could do nothing else with it.
      resolveRejection(context, { ...result, resolved_at: null }, 'applied_by_manager');
      const authorContext = createCommandContext(storedCommand, context.rows, {
        ...context,
        actor: { memberId: result.member_id, role: 'technician', isAdmin: false, isAssignmentWaived: true },
        occurredAt: result.occurred_at,
      });
      requireAccess(authorContext, definition.access);
      definition.decide(storedCommand, authorContext);
    },

    describe: () => 'Apply a rejected change',
  };
}
