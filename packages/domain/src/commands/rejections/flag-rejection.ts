import type { CommandResult } from '../../rows/command-results';
import type { CommandEnvelope } from '../command-context';
import { refreshDuplicateMatch } from '../receipts/duplicate-check';
import type { Command } from '../registry';
import { canAmend, getAmendedClientId } from './amendments';
import { getRejectedWork, parseStoredCommand } from './rejected-work';
import { resolveAsReplaced, resolveRejection, type ResolutionContext } from './resolve-rejection';

function findOpenRejection(
  { rows }: ResolutionContext,
  { member_id }: CommandResult,
  clientId: string | undefined,
): CommandResult | undefined {
  const other = clientId === undefined ? undefined : rows.getRow('command_results', clientId);
  return other?.member_id === member_id && other.resolved_at === null ? other : undefined;
}

/** Resolves the rejection that the rejected `command` replaces, if any. Returns `result` with the times of that work. */
export function takeOverFlag(
  context: ResolutionContext,
  result: CommandResult,
  command: CommandEnvelope,
): CommandResult {
  const replacedResult = findOpenRejection(context, result, command.replaces_client_id);
  const replacedWork = replacedResult && resolveAsReplaced(context, replacedResult, command);
  return {
    ...result,
    original_occurred_at: replacedWork?.occurredAt ?? null,
    reduced_at: replacedWork?.reducedAt ?? null,
  };
}

/**
 * Stores `result`, the open rejection of `command`, so that one piece of work has one flag. A replacement takes over
 * the flag of what it replaces, an amendment joins its target, and work that its author undid needs none.
 */
export function flagRejection(context: ResolutionContext, result: CommandResult, command: Command): void {
  const { rows } = context;
  const flaggedResult = takeOverFlag(context, result, command);
  const targetResult = findOpenRejection(context, result, getAmendedClientId(command));
  const target = targetResult && parseStoredCommand(targetResult);
  const isAmendment = targetResult !== undefined && target !== undefined && canAmend(target, command);
  rows.putRow('command_results', {
    ...flaggedResult,
    amends_client_id: isAmendment ? targetResult.id : null,
  });
  if (isAmendment && getRejectedWork(rows, targetResult).isCancelled)
    resolveRejection(context, targetResult, 'discarded');
  if (command.kind === 'accept_receipt' && result.code === 'duplicate_receipt')
    refreshDuplicateMatch(rows, command);
}
