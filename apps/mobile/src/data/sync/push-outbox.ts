import { LIMITS } from '@fti/domain/primitives/limits';
import type { PushRequest, PushResponse } from '@fti/domain/wire/sync';
import type { ApiClient } from '../api/api-client';
import type { OutboxEntry } from '../replica/outbox-entries';
import type { Replica } from '../replica/replica';

/** Small enough to get through a weak connection before the timeout. A larger command goes alone. */
const BATCH_CHARACTER_LIMIT = 256 * 1024;

function takeBatch(queuedEntries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of queuedEntries.slice(0, LIMITS.commandsPerPush)) {
    characterCount += JSON.stringify(entry.command).length;
    if (batch.length > 0 && characterCount > BATCH_CHARACTER_LIMIT) break;
    batch.push(entry);
  }
  return batch;
}

/** Sends every queued command, oldest first. Returns whether there were any. */
export async function pushOutbox(api: ApiClient, replica: Replica): Promise<boolean> {
  for (let batchCount = 0; ; batchCount++) {
    const batch = takeBatch(replica.outbox.listEntries().filter((entry) => entry.state === 'queued'));
    const [firstEntry] = batch;
    if (!firstEntry) return batchCount > 0;
    const request: PushRequest = {
      sent_at: replica.clock.getTimestamp(),
      previous_client_id: firstEntry.previousClientId,
      commands: batch.map((entry) => entry.command),
    };
    const { results } = await api.request<PushResponse>('/sync/push', { json: request });
    if (results.length !== batch.length) {
      throw new Error(`Expected ${batch.length} push results, received ${results.length}`);
    }
    await replica.markSent(batch);
  }
}
