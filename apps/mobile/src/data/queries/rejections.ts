import { describeCommand, parseRejectedCommand, type Command } from '@fti/domain/commands/registry';
import { compareTimestamps } from '@fti/domain/primitives/time';
import type { CommandResult } from '@fti/domain/rows/command-results';
import type { Snapshot } from '../replica/snapshot';

export interface RejectedChange {
  result: CommandResult;
  /** Undefined when the command was malformed. */
  command: Command | undefined;
  description: string;
}

function findFlaggedResults(snapshot: Snapshot): CommandResult[] {
  return snapshot
    .findRows('command_results', { status: 'rejected' })
    .filter((result) => result.resolution !== 'reported');
}

/** Newest first. */
function toRejectedChanges(snapshot: Snapshot, results: CommandResult[]): RejectedChange[] {
  return results
    .map((result) => {
      const command = parseRejectedCommand(result);
      const description = command ? describeCommand(command, snapshot) : 'An unreadable change';
      return { result, command, description };
    })
    .sort((left, right) => compareTimestamps(right.result.occurred_at, left.result.occurred_at));
}

/** Returns the flagged rejections that the member can see, resolved ones included, newest first. */
export function listRejectedChanges(snapshot: Snapshot): RejectedChange[] {
  return toRejectedChanges(snapshot, findFlaggedResults(snapshot));
}

/** Returns the member's own rejections that they have yet to resend or discard. */
export function listOwnOpenRejections(snapshot: Snapshot): RejectedChange[] {
  const results = findFlaggedResults(snapshot).filter(
    (result) => result.member_id === snapshot.actor.memberId && result.resolved_at === null,
  );
  return toRejectedChanges(snapshot, results);
}
