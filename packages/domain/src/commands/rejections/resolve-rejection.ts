import type { CommandResult, Resolution } from '../../rows/command-results';
import { Rejection, type CommandContext } from '../definition';

/** Marks a rejected command as resolved. It can be resolved once, so its work cannot be posted twice. */
export function resolveRejection(
  context: CommandContext,
  result: CommandResult,
  resolution: Resolution,
): void {
  if (result.resolved_at !== null) throw new Rejection('conflict', 'That change has already been dealt with');
  context.rows.putRow('command_results', { ...result, resolution, resolved_at: context.receivedAt });
}

/** Resolves the actor's own rejection. A missing result is ignored: a restored backup may predate it. */
export function resolveOwnRejection(context: CommandContext, clientId: string, resolution: Resolution): void {
  const result = context.rows.getRow('command_results', clientId);
  if (!result) return;
  if (result.member_id !== context.actor.memberId) {
    throw new Rejection('forbidden', 'Only the person who made that change can resend or discard it');
  }
  resolveRejection(context, result, resolution);
}
