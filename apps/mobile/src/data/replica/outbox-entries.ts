import type { Command } from '@fti/domain/commands/registry';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { CommandResult } from '@fti/domain/rows/command-results';
import type { Download } from './download';

/** Settled commands and uploaded photos are kept this long, to be resent to a server restored from a backup. */
export const SETTLED_RETENTION_DAYS = 7;

export interface OutboxEntry {
  command: Command;
  sequence: number;
  /**
   * `sent`: a push was answered, which only stops resending. `settled`: a pull delivered the command's result
   * together with the rows that it changed. Until then the command's effect is predicted.
   */
  state: 'queued' | 'sent' | 'settled';
  settledAt?: Timestamp;
  /** The command queued before this one, which may since have left the outbox. The server dates this one after it. */
  previousClientId?: string;
  /** Recorded after the server's reply, so `sequence` does not say when the server applied it. */
  isInteractive?: boolean;
  /** The server has flagged the command without getting it, so this is its only copy. */
  isUndelivered?: boolean;
}

/** The new value of each changed entry, by client id. Undefined deletes the entry. */
export type OutboxUpdates = Map<string, OutboxEntry | undefined>;

/** Returns the command that a new one must be dated after. `entries` are oldest first. */
export function findPreviousClientId(entries: OutboxEntry[]): string | undefined {
  return entries.filter((entry) => !entry.isInteractive).at(-1)?.command.client_id;
}

/** Returns a server time that precedes the results of `entries`, which are oldest first. */
export function findOutboxStartTime(entries: OutboxEntry[]): Timestamp | undefined {
  return entries.find((entry) => entry.command.not_before)?.command.not_before;
}

/** Returns the entries that put `commands` after `entries`, which are oldest first. */
export function buildNewEntries(
  entries: OutboxEntry[],
  commands: Command[],
  state: OutboxEntry['state'],
): OutboxUpdates {
  const nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
  return new Map(
    commands.map((command, index) => [
      command.client_id,
      {
        command,
        sequence: nextSequence + index,
        state,
        previousClientId: commands[index - 1]?.client_id ?? findPreviousClientId(entries),
        isInteractive: state !== 'queued',
        settledAt: state === 'settled' ? command.occurred_at : undefined,
      },
    ]),
  );
}

function settleEntry(
  entry: OutboxEntry,
  result: CommandResult,
  serverTime: Timestamp,
): OutboxEntry | undefined {
  // A replaced or discarded command must never be resent.
  if (result.resolution !== null) return undefined;
  return entry.state === 'settled'
    ? entry
    : {
        ...entry,
        state: 'settled',
        settledAt: serverTime,
        isUndelivered: result.code === 'undelivered' || undefined,
      };
}

/** Settles the entries whose results `download` holds, deletes expired ones and requeues lost ones. */
export function reconcileOutbox(entries: Iterable<OutboxEntry>, download: Download): OutboxUpdates {
  const expiryTime = addDuration(download.serverTime, { days: -SETTLED_RETENTION_DAYS });
  const updates: OutboxUpdates = new Map();
  for (const entry of entries) {
    const clientId = entry.command.client_id;
    const result = download.rows.getRow('command_results', clientId);
    // The server acknowledged the command earlier but has no result now, so it was restored from a backup.
    const isLostByServer =
      (entry.state === 'sent' && download.sentClientIds.has(clientId)) ||
      (entry.state === 'settled' && download.isFull);
    let updatedEntry: OutboxEntry | undefined = entry;
    if (result) updatedEntry = settleEntry(entry, result, download.serverTime);
    else if (entry.settledAt && entry.settledAt < expiryTime && !entry.isUndelivered)
      updatedEntry = undefined;
    else if (isLostByServer) updatedEntry = { ...entry, state: 'queued', settledAt: undefined };
    if (updatedEntry !== entry) updates.set(clientId, updatedEntry);
  }
  return updates;
}

/** Puts each undelivered command of `entries` into its result in `download`, so that it can be shown and resent. */
export function fillUndeliveredResults(entries: OutboxEntry[], { rows }: Download): void {
  for (const { command } of entries) {
    const result = rows.getRow('command_results', command.client_id);
    if (result?.code === 'undelivered')
      rows.putRow('command_results', {
        ...result,
        is_well_formed: true,
        command_json: JSON.stringify(command),
      });
  }
}
