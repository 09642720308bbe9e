import type { Actor } from '@fti/domain/decision/context';
import { IMPORT_LIMITS } from '@fti/domain/wire/imports';
import {
  createJobCaller,
  type Transaction,
  type WriteTransaction,
} from '../../infrastructure/db/transaction';
import type { Services } from '../../infrastructure/services/services';
import { applySteps, type Chunk } from './apply-steps';
import { splitIntoChunks } from './chunks';
import { getPlanDirectory, readPlanPage, type ImportKey } from './files';
import { findImport, type ImportRow } from './import-rows';

export const RUN_IMPORT_JOB_NAME = 'run_import';

interface ImportProgress extends Pick<ImportRow, 'step_count' | 'rejections'> {
  /** Null when the member who started the import is no longer an active manager. */
  actor: Actor | null;
}

export async function enqueueImport(transaction: Transaction, id: string): Promise<void> {
  const key: ImportKey = { org_id: transaction.orgId, id };
  await transaction.query('select enqueue_job($1, $2)', [RUN_IMPORT_JOB_NAME, JSON.stringify(key)]);
}

export async function failImport(transaction: Transaction, id: string, message: string): Promise<void> {
  await transaction.query(
    `update imports set status = 'failed', failure_message = $2, updated_at = $3 where id = $1 and status = 'running'`,
    [id, message, transaction.now],
  );
}

/** Returns false, and writes no step, if the import has stopped or another job has applied this chunk. */
async function applyChunk(
  transaction: WriteTransaction,
  chunk: Chunk,
  { isLastOfJob }: { isLastOfJob: boolean },
): Promise<boolean> {
  const { importId, startIndex, steps } = chunk;
  const { now } = transaction;
  const [progress] = await transaction.queryPrepared<ImportProgress>(
    `select step_count, rejections, (
       select json_build_object('memberId', id, 'role', role, 'isAdmin', is_admin)
       from members where id = member_id and active and role = 'manager'
     ) as actor
     from imports where id = $1 and status = 'running' and applied_step_count = $2`,
    [importId, startIndex],
  );
  if (!progress) return false;
  const { actor } = progress;
  if (!actor) {
    await failImport(transaction, importId, 'The person who started it is no longer a manager.');
    return false;
  }

  const rejections = await applySteps(transaction, chunk, actor);
  const appliedStepCount = startIndex + steps.length;
  const status = appliedStepCount === progress.step_count ? 'finished' : 'running';
  const listedRejections = [...progress.rejections, ...rejections].slice(0, IMPORT_LIMITS.listedRows);
  await transaction.queryPrepared(
    `update imports
     set status = $2, applied_step_count = $3, rejections = $4, rejection_count = rejection_count + $5, updated_at = $6
     where id = $1`,
    [importId, status, appliedStepCount, JSON.stringify(listedRejections), rejections.length, now],
  );
  if (status === 'running' && isLastOfJob) await enqueueImport(transaction, importId);
  return true;
}

/**
 * Applies one page of the plan, and enqueues a job for the next. Short jobs let the server stop promptly, and
 * let receipts be read between them.
 */
export async function applyNextPage({ database, config }: Services, key: ImportKey): Promise<void> {
  const caller = createJobCaller(key.org_id);
  const row = await database.read(caller, (transaction) => findImport(transaction, key.id));
  if (row?.status !== 'running') return;
  const steps = await readPlanPage(
    getPlanDirectory(config.dataDirectory, row),
    'steps',
    row.applied_step_count,
  );
  const stepLists = splitIntoChunks(steps);
  let startIndex = row.applied_step_count;
  for (const stepList of stepLists) {
    const chunk = { importId: row.id, startIndex, steps: stepList };
    const isLastOfJob = stepList === stepLists.at(-1);
    if (!(await database.write(caller, (transaction) => applyChunk(transaction, chunk, { isLastOfJob }))))
      return;
    startIndex += stepList.length;
  }
}
