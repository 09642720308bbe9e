import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import type { CommandResult, Resolution } from '../../rows/command-results';

function createAlreadyResolvedRejection(): Rejection {
  return new Rejection('already_resolved', 'That change has already been dealt with');
}

/** Marks a rejected command as resolved. It can be resolved once, so its work cannot be posted twice. */
export function resolveRejection(
  context: CommandContext,
  result: CommandResult,
  resolution: Resolution,
): void {
  if (result.resolved_at !== null) throw createAlreadyResolvedRejection();
  context.rows.putRow('command_results', { ...result, resolution, resolved_at: context.receivedAt });
}

/** Resolves the actor's own rejection. A missing result is ignored: a restored backup may predate it. */
export function resolveOwnRejection(context: CommandContext, clientId: string, resolution: Resolution): void {
  const result = context.rows.getRow('command_results', clientId);
  if (!result) return;
  if (result.member_id !== context.actor.memberId) {
    throw new Rejection('forbidden', 'Only the person who made that change can resend or discard it');
  }
  // A refused repeat is flagged like any rejection, so resending it would post the same work after all.
  if (resolution === 'replaced' && result.code === 'already_resolved') throw createAlreadyResolvedRejection();
  resolveRejection(context, result, resolution);
}
