import { describeCommand, parseRejectedCommand, type Command } from '@fti/domain/commands/registry';
import type { CommandResult } from '@fti/domain/rows/command-results';
import { compareTimestamps } from '@fti/domain/time';
import type { Snapshot } from '../replica/snapshot';

export interface RejectedChange {
  result: CommandResult;
  /** Undefined when the command was malformed. */
  command: Command | undefined;
  description: string;
}

/** Returns the flagged rejections that the member can see, resolved ones included, newest first. */
export function listRejectedChanges(snapshot: Snapshot): RejectedChange[] {
  return snapshot
    .findRows('command_results', { status: 'rejected' })
    .filter((result) => result.resolution !== 'reported')
    .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at))
    .map((result) => {
      const command = parseRejectedCommand(result);
      return {
        result,
        command,
        description: command ? describeCommand(command, snapshot) : 'An unreadable change',
      };
    });
}

/** Returns the member's own rejections that they have yet to resend or discard. */
export function listOwnOpenRejections(snapshot: Snapshot): RejectedChange[] {
  return listRejectedChanges(snapshot).filter(
    ({ result }) => result.member_id === snapshot.actor.memberId && result.resolved_at === null,
  );
}
