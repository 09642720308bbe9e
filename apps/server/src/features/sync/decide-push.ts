import { decideCommand } from '@fti/domain/commands/registry';
import { flagRejection, takeOverFlag } from '@fti/domain/commands/rejections/flag-rejection';
import type { Actor } from '@fti/domain/decision/context';
import type { Rejection } from '@fti/domain/decision/rejection';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { CommandResult } from '@fti/domain/rows/command-results';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import type { RowReader, RowStore } from '@fti/domain/rows/row-store';
import type { PushRequest, PushResult } from '@fti/domain/wire/sync';
import { correctCommandTime } from './clock-correction';
import type { ParsedCommand } from './parse-command';

export interface ParsedPush extends Omit<PushRequest, 'commands'> {
  commands: ParsedCommand[];
}

interface PushContext {
  push: ParsedPush;
  rows: RowOverlay;
  actor: Actor;
  receivedAt: Timestamp;
}

/** Devices pull rejected commands, and Android cannot read a stored row over 2 MB. Escaping can double the size. */
const MAX_STORED_COMMAND_BYTES = 900_000;

/** Returns null for input that is too large to store, or nested too deeply to serialize. */
function serializeCommand(parsed: ParsedCommand): string | null {
  try {
    const json = JSON.stringify(parsed.command ?? parsed.input);
    return Buffer.byteLength(json) <= MAX_STORED_COMMAND_BYTES ? json : null;
  } catch {
    return null;
  }
}

function buildAppliedResult(
  { actor, receivedAt }: PushContext,
  clientId: string,
  occurredAt: Timestamp,
): CommandResult {
  return {
    id: clientId,
    member_id: actor.memberId,
    status: 'applied',
    code: null,
    reason: null,
    command_json: null,
    is_well_formed: true,
    amends_client_id: null,
    occurred_at: occurredAt,
    original_occurred_at: null,
    reduced_at: null,
    received_at: receivedAt,
    resolution: null,
    resolved_at: receivedAt,
  };
}

function buildRejectionFields(
  { push, receivedAt }: PushContext,
  parsed: ParsedCommand,
  rejection: Rejection,
): Partial<CommandResult> {
  return {
    status: 'rejected',
    code: rejection.code,
    reason: rejection.message,
    command_json: serializeCommand(parsed),
    is_well_formed: parsed.command !== undefined,
    resolution: push.interactive ? 'reported' : null,
    resolved_at: push.interactive ? receivedAt : null,
  };
}

function decideNewCommand(
  context: PushContext,
  parsed: ParsedCommand,
  clientId: string,
  occurredAt: Timestamp,
): CommandResult {
  const { push, rows, actor, receivedAt } = context;
  const result = buildAppliedResult(context, clientId, occurredAt);
  const decision = parsed.command
    ? decideCommand(parsed.command, rows, {
        actor,
        occurredAt,
        receivedAt,
        isPrediction: false,
        isInteractive: context.push.interactive,
      })
    : { rejection: parsed.rejection };
  if (decision.rejection) {
    const rejectedResult = { ...result, ...buildRejectionFields(context, parsed, decision.rejection) };
    if (parsed.command && !push.interactive) flagRejection(context, rejectedResult, parsed.command);
    else if (parsed.envelope)
      rows.putRow('command_results', takeOverFlag(context, rejectedResult, parsed.envelope));
    else rows.putRow('command_results', rejectedResult);
    return rejectedResult;
  }
  rows.changes.putAllRows(decision.changes);
  return rows.putRow('command_results', result);
}

function toPushResult({ id, status, code, reason }: CommandResult, isRepeat: boolean): PushResult {
  if (status === 'applied') return { client_id: id, status: isRepeat ? 'duplicate' : 'applied' };
  return { client_id: id, status, code: code ?? undefined, reason: reason ?? undefined };
}

/** Decides the commands of a push in order. Each sees the changes of those before it. */
export function decidePush(
  push: ParsedPush,
  storedRows: RowReader,
  actor: Actor,
  receivedAt: Timestamp,
): { result: PushResult[]; changes: RowStore } {
  const rows = new RowOverlay(storedRows);
  const context: PushContext = { push, rows, actor, receivedAt };
  let previousResult = push.previous_client_id
    ? rows.getRow('command_results', push.previous_client_id)
    : undefined;

  const results = push.commands.map((parsed, index): PushResult => {
    const { clientId, command } = parsed;
    if (clientId === null) {
      return {
        client_id: null,
        status: 'rejected',
        code: 'invalid',
        reason: 'client_id must be a lower-case UUID',
      };
    }
    const knownResult = rows.getRow('command_results', clientId);
    if (knownResult) {
      // Rewriting the result gives it a new version, so the sender's next pull settles the command.
      previousResult = rows.putRow('command_results', knownResult);
      return toPushResult(knownResult, true);
    }
    const envelope = command ?? parsed.envelope;
    const occurredAt = envelope
      ? correctCommandTime(envelope, {
          sentAt: push.sent_at,
          receivedAt,
          // A malformed command is dated on arrival, which says nothing about the commands after it.
          previousOccurredAt: previousResult?.is_well_formed ? previousResult.occurred_at : undefined,
          remainingCount: push.commands.length - index - 1,
        })
      : receivedAt;
    const result = decideNewCommand(context, parsed, clientId, occurredAt);
    if (command) previousResult = result;
    return toPushResult(result, false);
  });
  return { result: results, changes: rows.changes };
}
