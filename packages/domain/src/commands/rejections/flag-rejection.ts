import type { CommandResult } from '../../rows/command-results';
import { refreshDuplicateMatch } from '../receipts/duplicate-check';
import type { Command } from '../registry';
import { canAmend, getAmendedClientId } from './amendments';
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

  const targetResult = findOpenRejection(getAmendedClientId(command));
  const target = targetResult && parseStoredCommand(targetResult);
  const isAmendment = targetResult !== undefined && target !== undefined && canAmend(target, command);
  rows.putRow('command_results', {
    ...result,
    amends_client_id: isAmendment ? targetResult.id : null,
    original_occurred_at: replacedWork?.occurredAt ?? null,
    reduced_at: replacedWork?.reducedAt ?? null,
  });
  if (isAmendment && getRejectedWork(rows, targetResult).isCancelled)
    resolveRejection(context, targetResult, 'discarded');
  if (command.kind === 'accept_receipt' && result.code === 'duplicate_receipt')
    refreshDuplicateMatch(rows, command);
}
