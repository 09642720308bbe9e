import { compareTimestamps, type Timestamp } from '../../primitives/time';
import type { CommandResult } from '../../rows/command-results';
import type { RowReader } from '../../rows/row-store';
import type { Command } from '../registry';
import { combineAmendments, getAmendedClientId } from './amendments';

/** What a rejected command and its amendments would have recorded. */
export interface RejectedWork {
  /** Their net effect. Undefined when the command was malformed or is cancelled. */
  command: Command | undefined;
  /** Whether the amendments undo all of the command. */
  isCancelled: boolean;
  /** When the work happened, however often it has been resent. */
  occurredAt: Timestamp;
  /** When a correction last lowered one of its quantities. */
  reducedAt: Timestamp | null;
}

/** Its kind may be one that only a newer release knows. */
export function parseStoredCommand({ is_well_formed, command_json }: CommandResult): Command | undefined {
  return is_well_formed && command_json !== null ? (JSON.parse(command_json) as Command) : undefined;
}

/** Whether `result` is shown and resolved as part of its target. Version 1.0.0 could resolve the two separately. */
export function isPartOfTarget(rows: RowReader, { amends_client_id, resolution }: CommandResult): boolean {
  return (
    amends_client_id !== null && rows.getRow('command_results', amends_client_id)?.resolution === resolution
  );
}

/** Returns the rejected amendments that are part of `target`, oldest first. */
export function listAmendmentResults(rows: RowReader, target: CommandResult): CommandResult[] {
  return rows
    .findRows('command_results', { amends_client_id: target.id })
    .filter((result) => isPartOfTarget(rows, result))
    .sort((left, right) => compareTimestamps(left.occurred_at, right.occurred_at));
}

/** Returns the work of `result` together with `amendments`, which are oldest first. */
export function buildRejectedWork(result: CommandResult, amendments: Command[]): RejectedWork {
  const storedCommand = parseStoredCommand(result);
  const command = storedCommand && combineAmendments(storedCommand, amendments);
  const reductions = amendments.filter((each) => each.kind === 'correct_issue' && each.lines.length > 0);
  return {
    command,
    isCancelled: storedCommand !== undefined && command === undefined,
    occurredAt: result.original_occurred_at ?? result.occurred_at,
    reducedAt: reductions.at(-1)?.occurred_at ?? result.reduced_at,
  };
}

/** A device passes its `pendingCommands`, because an amendment may still be among them. */
export function getRejectedWork(
  rows: RowReader,
  result: CommandResult,
  pendingCommands: Command[] = [],
): RejectedWork {
  const rejectedAmendments = listAmendmentResults(rows, result).flatMap((amendmentResult) => {
    const command = parseStoredCommand(amendmentResult);
    return command ? { ...command, occurred_at: amendmentResult.occurred_at } : [];
  });
  const pendingAmendments = pendingCommands.filter((each) => getAmendedClientId(each) === result.id);
  return buildRejectedWork(result, [...rejectedAmendments, ...pendingAmendments]);
}
