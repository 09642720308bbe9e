import type { Actor } from '@fti/domain/decision/context';
import type { ChunkOptions } from '@fti/domain/imports/chunk-options';
import { decideSteps } from '@fti/domain/imports/decide-steps';
import type { PlanStep } from '@fti/domain/imports/plan';
import { decideUndoSteps, type UndoStep } from '@fti/domain/imports/undo/decide-undo-steps';
import { deriveId } from '@fti/domain/primitives/ids';
import type { ImportProblem } from '@fti/domain/wire/imports';
import { decideWithRows } from '../../infrastructure/db/row-loader';
import { writeRows } from '../../infrastructure/db/row-writer';
import type { WriteTransaction } from '../../infrastructure/db/transaction';

const RESTORABLE_TABLES = ['products', 'properties', 'locations', 'suppliers'] as const;

/** The steps of a chunk are all those of an import, or all those of an undo. */
export interface Chunk {
  importId: string;
  startIndex: number;
  steps: (PlanStep | UndoStep)[];
}

async function applyImportSteps(
  transaction: WriteTransaction,
  { importId, startIndex }: Chunk,
  steps: PlanStep[],
  options: ChunkOptions,
): Promise<ImportProblem[]> {
  const { decision } = await decideWithRows(transaction, (rows) => decideSteps(steps, rows, options));
  const { changes, journal } = decision;
  const activeRows = RESTORABLE_TABLES.flatMap((table) => changes.listRows(table)).filter(
    (row) => !row.archived,
  );
  await Promise.all([
    writeRows(transaction, changes),
    transaction.queryPrepared(
      `with restored_rows as (delete from undone_rows where id = any ($4))
       insert into import_journals values (current_org_id(), $1, $2, $3)`,
      [importId, startIndex, JSON.stringify(journal), activeRows.map((row) => row.id)],
    ),
  ]);
  return decision.rejections;
}

/** The journal of an undo holds the entries that it had to leave, for a later undo. */
async function applyUndoSteps(
  transaction: WriteTransaction,
  { importId, startIndex }: Chunk,
  steps: UndoStep[],
  options: ChunkOptions,
): Promise<ImportProblem[]> {
  const { decision } = await decideWithRows(transaction, (rows) => decideUndoSteps(steps, rows, options));
  const { changes, outcomes } = decision;
  const leftEntries = outcomes
    .filter(({ reversal }) => reversal.problems.length > 0)
    .map(({ entry }) => entry);
  const archivedRows = RESTORABLE_TABLES.flatMap((table) => changes.listRows(table)).filter(
    (row) => row.archived,
  );
  await writeRows(transaction, changes);
  if (archivedRows.length > 0) {
    await transaction.queryPrepared(
      'insert into undone_rows select current_org_id(), unnest($1::uuid[]) on conflict do nothing',
      [archivedRows.map((row) => row.id)],
    );
  }
  if (leftEntries.length > 0) {
    // A journal is in the order of the import, and an undo runs backwards.
    await transaction.queryPrepared('insert into import_journals values (current_org_id(), $1, $2, $3)', [
      importId,
      -startIndex,
      JSON.stringify(leftEntries.reverse()),
    ]);
  }
  return decision.rejections;
}

/** Decides and writes the steps of `chunk` as `actor`. Returns what was rejected. */
export function applySteps(
  transaction: WriteTransaction,
  chunk: Chunk,
  actor: Actor,
): Promise<ImportProblem[]> {
  const options = { chunkId: deriveId(chunk.importId, chunk.startIndex), actor, now: transaction.now };
  const undoSteps = chunk.steps.filter((step) => 'entry' in step);
  const importSteps = chunk.steps.filter((step) => 'row' in step);
  return undoSteps.length > 0
    ? applyUndoSteps(transaction, chunk, undoSteps, options)
    : applyImportSteps(transaction, chunk, importSteps, options);
}
