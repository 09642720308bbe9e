import type { CommandResult } from '../../rows/command-results';
import type { Command } from '../registry';
import { getAmendmentTarget } from './amendments';
import { getRejectedWork, parseStoredCommand } from './rejected-work';
import { resolveAsReplaced, resolveRejection, type ResolutionContext } from './resolve-rejection';

/**
 * Stores `result`, the open rejection of `command`, so that one piece of work has one flag. A replacement takes over
 * the flag of what it replaces, an amendment joins its target, and work that its author undid needs none.
 */
export function flagRejection(context: ResolutionContext, result: CommandResult, command: Command): void {
  const { rows } = context;

  function findOpenRejection(clientId: string | undefined): CommandResult | undefined {
    const other = clientId === undefined ? undefined : rows.getRow('command_results', clientId);
    return other?.member_id === result.member_id && other.resolved_at === null ? other : undefined;
  }

  const replacedResult = findOpenRejection(command.replaces_client_id);
  const replacedWork = replacedResult && resolveAsReplaced(context, replacedResult, command);

  const target = getAmendmentTarget(command);
  const targetResult = findOpenRejection(target?.client_id);
  // An issue may also belong to an accepted receipt, with which a correction cannot be combined.
  const isAmendment = targetResult !== undefined && parseStoredCommand(targetResult)?.kind === target?.kind;
  rows.putRow('command_results', {
    ...result,
    amends_client_id: isAmendment ? targetResult.id : null,
    original_occurred_at: replacedWork?.occurredAt ?? null,
    reduced_at: replacedWork?.reducedAt ?? null,
  });
  if (isAmendment && getRejectedWork(rows, targetResult).isCancelled)
    resolveRejection(context, targetResult, 'discarded');
}
