import { COMMAND_KINDS, describeCommand, type Command } from '@fti/domain/commands/registry';
import {
  getRejectedWork,
  isPartOfTarget,
  type RejectedWork,
} from '@fti/domain/commands/rejections/rejected-work';
import { compareTimestamps } from '@fti/domain/primitives/time';
import type { CommandResult } from '@fti/domain/rows/command-results';
import type { Snapshot } from '../replica/snapshot';

/** A rejected command together with its amendments. */
export interface RejectedChange extends Pick<RejectedWork, 'isCancelled' | 'occurredAt'> {
  result: CommandResult;
  /** Their net effect, dated `occurredAt`. Undefined when it is cancelled, malformed or of an unknown kind. */
  command: Command | undefined;
  description: string;
}

function findFlaggedResults(snapshot: Snapshot): CommandResult[] {
  return snapshot
    .findRows('command_results', { status: 'rejected' })
    .filter((result) => result.resolution !== 'reported' && !isPartOfTarget(snapshot, result));
}

function describeWork(
  snapshot: Snapshot,
  result: CommandResult,
  { command, isCancelled }: RejectedWork,
): string {
  if (!command) return isCancelled ? 'A change that was undone' : 'An unreadable change';
  // A device can send any description, so only its author is shown it.
  const isOwnResult = result.member_id === snapshot.actor.memberId;
  return (isOwnResult && command.description) || describeCommand(command, snapshot);
}

export function toRejectedChange(snapshot: Snapshot, result: CommandResult): RejectedChange {
  const work = getRejectedWork(snapshot, result, snapshot.pendingCommands);
  const { command, isCancelled, occurredAt } = work;
  return {
    result,
    command:
      command && COMMAND_KINDS.includes(command.kind) ? { ...command, occurred_at: occurredAt } : undefined,
    description: describeWork(snapshot, result, work),
    isCancelled,
    occurredAt,
  };
}

/** Newest first. */
function toRejectedChanges(snapshot: Snapshot, results: CommandResult[]): RejectedChange[] {
  return results
    .map((result) => toRejectedChange(snapshot, result))
    .filter(({ result, isCancelled }) => !isCancelled || result.resolved_at === null)
    .sort((left, right) => compareTimestamps(right.occurredAt, left.occurredAt));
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

/** Returns anyone's rejections for lack of stock that have yet to be resent or discarded. */
export function listOpenShortages(snapshot: Snapshot): RejectedChange[] {
  const results = findFlaggedResults(snapshot).filter(
    (result) => result.code === 'insufficient_stock' && result.resolved_at === null,
  );
  return toRejectedChanges(snapshot, results);
}
