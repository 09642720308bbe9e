import { LIMITS } from '@fti/domain/primitives/limits';
import { UNDELIVERED_KIND, type PushRequest, type PushResponse } from '@fti/domain/wire/sync';
import type { ApiClient } from '../api/api-client';
import { isServerFailure } from '../api/http';
import type { OutboxEntry } from '../replica/outbox-entries';
import type { Replica } from '../replica/replica';

/** About 10 seconds of a weak connection. A larger command goes alone. */
const BATCH_CHARACTER_LIMIT = 64 * 1024;
/** A command is flagged once it has failed alone in this many syncs. */
export const MAX_PUSH_FAILURES = 3;

function takeBatch(queuedEntries: OutboxEntry[], maxCount: number): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of queuedEntries.slice(0, maxCount)) {
    characterCount += JSON.stringify(entry.command).length;
    if (batch.length > 0 && characterCount > BATCH_CHARACTER_LIMIT) break;
    batch.push(entry);
  }
  return batch;
}

/** Sends the outbox in order. A command on which the server keeps failing is flagged, so that the rest get through. */
export class OutboxPusher {
  private failingCommand = { clientId: '', failureCount: 0 };

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
  ) {}

  /** Sends every queued command, oldest first. A batch that fails is halved until the failing command is alone. */
  async pushQueuedCommands(): Promise<void> {
    let maxCount: number = LIMITS.commandsPerPush;
    for (;;) {
      const batch = takeBatch(this.replica.outbox.listQueuedEntries(), maxCount);
      const [firstEntry] = batch;
      if (!firstEntry) return;
      try {
        await this.sendPush(
          firstEntry,
          batch.map((entry) => entry.command),
        );
      } catch (error) {
        if (!isServerFailure(error)) throw error;
        maxCount = batch.length > 1 ? Math.ceil(batch.length / 2) : LIMITS.commandsPerPush;
        if (batch.length === 1) await this.handleFailure(firstEntry, error);
      }
    }
  }

  /**
   * The server stores the report as the command's rejection, unless it has applied the command after all. If the report
   * fails too, the command was not the cause, and it stays queued.
   */
  private async handleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    const { client_id, occurred_at, not_before, replaces_client_id, withheld_bin_ids } = entry.command;
    const previousCount = this.failingCommand.clientId === client_id ? this.failingCommand.failureCount : 0;
    // After a failed report the count starts again, or the end of an outage could flag a sound command.
    this.failingCommand = { clientId: client_id, failureCount: (previousCount + 1) % MAX_PUSH_FAILURES };
    if (previousCount + 1 < MAX_PUSH_FAILURES) throw error;
    const report = {
      kind: UNDELIVERED_KIND,
      client_id,
      occurred_at,
      not_before,
      replaces_client_id,
      withheld_bin_ids,
    };
    await this.sendPush(entry, [report]);
  }

  private async sendPush(firstEntry: OutboxEntry, commands: { client_id: string }[]): Promise<void> {
    const request: PushRequest = {
      sent_at: this.replica.clock.getTimestamp(),
      previous_client_id: firstEntry.previousClientId,
      commands,
    };
    const { results } = await this.api.request<PushResponse>('/sync/push', { json: request });
    if (results.length !== commands.length) {
      throw new Error(`Expected ${commands.length} push results, received ${results.length}`);
    }
    await this.replica.markSent(new Set(commands.map((command) => command.client_id)));
  }
}
