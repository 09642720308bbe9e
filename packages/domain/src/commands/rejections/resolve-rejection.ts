import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import { deriveId } from '../../primitives/ids';
import type { CommandResult, Resolution } from '../../rows/command-results';
import type { CommandEnvelope } from '../command-context';
import { hasBinLines } from './amendments';
import { getRejectedWork, listAmendmentResults, type RejectedWork } from './rejected-work';

export type ResolutionContext = Pick<CommandContext, 'rows' | 'receivedAt'>;

/** Returns the actor's own result. It can be missing, because a restored backup may predate it. */
export function requireOwnResult(
  { rows, actor }: CommandContext,
  clientId: string,
): CommandResult | undefined {
  const result = rows.getRow('command_results', clientId);
  if (result && result.member_id !== actor.memberId) {
    throw new Rejection('forbidden', 'Only the person who made that change can resend or discard it');
  }
  return result;
}

export function markResolved(
  { rows, receivedAt }: ResolutionContext,
  result: CommandResult,
  resolution: Resolution,
): void {
  rows.putRow('command_results', { ...result, resolution, resolved_at: receivedAt });
}

/** Resolves a rejected command together with its amendments. */
export function resolveRejection(
  context: ResolutionContext,
  result: CommandResult,
  resolution: Resolution,
): void {
  for (const each of [result, ...listAmendmentResults(context.rows, result)])
    markResolved(context, each, resolution);
}

/** Flags the lines of `work` that take from `binIds` as a rejection of their own. */
function flagWithheldLines(
  { rows }: ResolutionContext,
  result: CommandResult,
  { command, reducedAt }: RejectedWork,
  binIds: ReadonlySet<string>,
): void {
  const lines = hasBinLines(command) ? command.lines.filter(({ bin_id }) => binIds.has(bin_id)) : [];
  if (lines.length === 0) return;
  const id = deriveId(result.id, 'withheld');
  const command_json = JSON.stringify({ ...command, client_id: id, lines, description: undefined });
  rows.putRow('command_results', { ...result, id, command_json, reduced_at: reducedAt });
}

/** Resolves the open rejection `result` as replaced by `replacement`, and returns its work. */
export function resolveAsReplaced(
  context: ResolutionContext,
  result: CommandResult,
  replacement: CommandEnvelope,
): RejectedWork {
  const work = getRejectedWork(context.rows, result);
  resolveRejection(context, result, 'replaced');
  flagWithheldLines(context, result, work, new Set(replacement.withheld_bin_ids));
  return work;
}

/** Returns the work that `command` replaces, if any. A rejection is replaced once, so no work is posted twice. */
export function claimReplacedWork(
  context: CommandContext,
  command: CommandEnvelope,
): RejectedWork | undefined {
  const result = command.replaces_client_id && requireOwnResult(context, command.replaces_client_id);
  if (!result) return undefined;
  // A refused repeat is flagged like any rejection, so resending it would post the same work after all.
  if (result.resolved_at !== null || result.code === 'already_resolved') {
    throw new Rejection('already_resolved', 'That change has already been dealt with');
  }
  return resolveAsReplaced(context, result, command);
}
