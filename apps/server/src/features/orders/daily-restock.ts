import { randomUUID } from 'node:crypto';
import { decideCommand } from '@fti/domain/commands/registry';
import { SYSTEM_ACTOR } from '@fti/domain/decision/context';
import type { Database } from '../../infrastructure/db/database';
import {
  createJobCaller,
  type Transaction,
  type WriteTransaction,
} from '../../infrastructure/db/transaction';
import { updateRows } from '../../infrastructure/db/update-rows';

/** Bounds how long one transaction holds the organization's write lock. */
const BINS_PER_CHUNK = 500;

interface Chunk {
  payloads: { location_id: string; bin_ids: string[] }[];
}

/** Preselects the bins that may need a line, so that no others are loaded. `propose_restock` checks each again. */
function listCandidateChunks(transaction: Transaction): Promise<Chunk[]> {
  return transaction.query<Chunk>(`
    with candidates as (
      select location_id, id from bins
      where not archived and quantity <= min_level and quantity < coalesce(max_level, 2 * min_level)
      except
      select location_id, bin_id from order_lines
      where closed_at is null and qty_received + qty_written_off < qty_ordered
    ), numbered_candidates as (
      select *, (row_number() over (order by location_id, id) - 1) / ${BINS_PER_CHUNK} as chunk_index from candidates
    ), payloads as (
      select chunk_index, json_build_object('location_id', location_id, 'bin_ids', json_agg(id)) as payload
      from numbered_candidates group by chunk_index, location_id
    )
    select json_agg(payload) as payloads from payloads group by chunk_index order by chunk_index`);
}

async function proposeChunk(transaction: WriteTransaction, { payloads }: Chunk): Promise<void> {
  const { now } = transaction;
  const envelope = { kind: 'propose_restock', client_id: randomUUID(), occurred_at: now } as const;
  const options = { actor: SYSTEM_ACTOR, occurredAt: now, receivedAt: now, isPrediction: false };
  await updateRows(transaction, (rows) => {
    for (const payload of payloads) {
      const decision = decideCommand({ ...envelope, ...payload }, rows, options);
      // The command rejects an archived location, which must not stop the others.
      if (!decision.rejection) rows.changes.putAllRows(decision.changes);
    }
  });
}

/** Proposes a restock for every location of the organization. Running it again adds no duplicate. */
export async function proposeDailyRestock(database: Database, orgId: string): Promise<void> {
  const caller = createJobCaller(orgId);
  for (const chunk of await database.read(caller, listCandidateChunks)) {
    await database.write(caller, (transaction) => proposeChunk(transaction, chunk));
  }
}
