import type { JournalEntry } from '@fti/domain/imports/journal';
import { UndoPlan } from '@fti/domain/imports/undo/undo-plan';
import { deriveId } from '@fti/domain/primitives/ids';
import { decideWithRows } from '../../../infrastructure/db/row-loader';
import type { Transaction } from '../../../infrastructure/db/transaction';
import { splitIntoChunks } from '../chunks';

const JOURNAL_ROWS_PER_PAGE = 50;

/** Yields the journal of an import from its end, a page at a time. */
async function* readJournalBackwards(
  transaction: Transaction,
  importId: string,
): AsyncIterable<JournalEntry[]> {
  let endIndex: number | undefined;
  for (;;) {
    const journalRows: { start_index: number; entries: JournalEntry[] }[] = await transaction.query(
      `select start_index, entries from import_journals
       where import_id = $1 and ($2::integer is null or start_index < $2) order by start_index desc limit $3`,
      [importId, endIndex, JOURNAL_ROWS_PER_PAGE],
    );
    endIndex = journalRows.at(-1)?.start_index;
    if (endIndex === undefined) return;
    yield journalRows.flatMap(({ entries }) => entries.reverse());
  }
}

/** Decides the undoing of an import on the snapshot of `transaction`, and stores nothing. */
export async function planUndo(
  transaction: Transaction,
  importId: string,
  currency: string,
): Promise<UndoPlan> {
  const { actor, now } = transaction;
  const plan = new UndoPlan(currency);
  let chunkCount = 0;
  for await (const entries of readJournalBackwards(transaction, importId)) {
    for (const steps of splitIntoChunks(entries.map((entry) => ({ entry, listed_problems: [] })))) {
      const options = { chunkId: deriveId(importId, 'undo', chunkCount++), actor, now };
      const { decision } = await decideWithRows(transaction, (rows) =>
        plan.decideChunk(steps, rows, options),
      );
      plan.addDecision(decision);
    }
  }
  return plan;
}
