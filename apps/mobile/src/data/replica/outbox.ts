import { prepareDescription, type Command } from '@fti/domain/commands/registry';
import { hasBinLines } from '@fti/domain/commands/rejections/amendments';
import { prepareSourceLines } from '@fti/domain/commands/stock/source-lines';
import { Rejection } from '@fti/domain/decision/rejection';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { LocalStore } from '../storage/local-store';
import type { StagedWrite } from '../storage/write-queue';
import { correctTimestamps, type ClockCorrection } from './clock-correction';
import type { OutboxEntry, OutboxUpdates } from './outbox-entries';

function serializePayload(command: Command): string {
  return JSON.stringify({
    ...command,
    occurred_at: undefined,
    not_before: undefined,
    not_counted: undefined,
    description: undefined,
  });
}

/** The commands that this device has recorded, until a week after the server has settled them. */
export class Outbox {
  private entries = new Map<string, OutboxEntry>();

  async load(store: LocalStore): Promise<void> {
    this.entries = await store.readDocuments('outbox');
  }

  /** Version 1.0.0 queued commands without the names that word their rejection once `rows` have left the device. */
  describeOldCommands(rows: RowReader): void {
    for (const [clientId, entry] of this.entries) {
      if (entry.state !== 'queued' || entry.command.description !== undefined) continue;
      const command = { ...entry.command, description: prepareDescription(entry.command, rows) };
      if (hasBinLines(command)) Object.assign(command, prepareSourceLines(command, rows));
      this.entries.set(clientId, { ...entry, command });
    }
  }

  hasCommand(clientId: string): boolean {
    return this.entries.has(clientId);
  }

  /** Oldest first. */
  listEntries(): OutboxEntry[] {
    return Array.from(this.entries.values()).sort((left, right) => left.sequence - right.sequence);
  }

  /** Returns the entries that no push has had answered, oldest first. */
  listQueuedEntries(): OutboxEntry[] {
    return this.listEntries().filter((entry) => entry.state === 'queued');
  }

  listPendingCommands(): Command[] {
    return this.listEntries().flatMap((entry) => (entry.state === 'settled' ? [] : [entry.command]));
  }

  /** A double tap repeats a command. The same id with another payload must not pass as saved, so it throws. */
  omitRepeatedCommands(commands: Command[]): Command[] {
    return commands.filter((command) => {
      const queuedCommand = this.entries.get(command.client_id)?.command;
      if (queuedCommand && serializePayload(queuedCommand) !== serializePayload(command)) {
        throw new Rejection('conflict', 'This form was already saved. Go back and start a new one.');
      }
      return queuedCommand === undefined;
    });
  }

  stageCorrection(correction: ClockCorrection): StagedWrite {
    const updates: OutboxUpdates = new Map();
    for (const [clientId, entry] of this.entries) {
      const command = entry.state === 'queued' ? correctTimestamps(entry.command, correction) : entry.command;
      if (command !== entry.command) updates.set(clientId, { ...entry, command });
    }
    return this.stageUpdates(updates);
  }

  stageUpdates(updates: OutboxUpdates): StagedWrite {
    return {
      documents: Array.from(updates, ([id, value]) => ({ table: 'outbox', id, value })),
      updateMemory: () => {
        for (const [clientId, entry] of updates) {
          if (entry) this.entries.set(clientId, entry);
          else this.entries.delete(clientId);
        }
      },
    };
  }
}
