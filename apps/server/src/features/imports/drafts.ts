import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { ALREADY_UNDONE_MESSAGE, validateUndoable, type ImportOptions } from '@fti/domain/wire/imports';
import type { Caller, Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import type { Services } from '../../infrastructure/services/services';
import { deleteDirectory, getImportDirectory, getPlanDirectory, getUploadPath } from './files';
import {
  createImportNotFoundError,
  requireImport,
  requireUpload,
  type ImportRow,
  type UploadRow,
} from './import-rows';
import type { PlanSource, PreviewResult } from './preview/messages';
import { runPreview } from './preview/run-preview';
import { enqueueImport } from './run-import';

/** A further upload deletes the member's oldest draft, which bounds the disk space that drafts take. */
export const MAX_DRAFTS_PER_MEMBER = 5;

type DraftFields = Pick<ImportRow, 'id' | 'file_name' | 'undone_import_id' | 'previous_undo_id'>;

/** The preview process has another working directory, so its paths are absolute. */
function getDataDirectory({ config }: Services): string {
  return resolve(config.dataDirectory);
}

function writePlan(
  services: Services,
  caller: Caller,
  planKey: Pick<ImportRow, 'id' | 'plan_id'>,
  source: PlanSource,
): Promise<PreviewResult> {
  return runPreview({
    databaseUrl: services.config.databaseUrl,
    caller,
    now: services.clock.now().toISOString(),
    planDirectory: getPlanDirectory(getDataDirectory(services), planKey),
    source,
  });
}

/** Plans `source` and stores it as a draft. Uploads and undos are limited apart, so neither deletes the other. */
async function insertDraft(
  services: Services,
  caller: Caller,
  { id, file_name, undone_import_id, previous_undo_id }: DraftFields,
  source: PlanSource,
): Promise<ImportRow> {
  const plan_id = randomUUID();
  const { preview, stepCount } = await writePlan(services, caller, { id, plan_id }, source);
  const isUpload = undone_import_id === null;
  const { row, deletedDrafts } = await services.database.write(caller, async (transaction) => {
    const { orgId, actor, now } = transaction;
    const deletedDrafts = await transaction.query<{ id: string }>(
      `delete from imports where id in (
         select id from imports where status = 'draft' and (undone_import_id is null) = $2 order by updated_at desc offset $1
       ) returning id`,
      [MAX_DRAFTS_PER_MEMBER - 1, isUpload],
    );
    await transaction.query(
      `insert into imports (org_id, id, member_id, file_name, plan_id, preview, step_count, updated_at,
         undone_import_id, previous_undo_id, is_undoable)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
      [
        orgId,
        id,
        actor.memberId,
        file_name,
        plan_id,
        preview,
        stepCount,
        now,
        undone_import_id,
        previous_undo_id,
        isUpload,
      ],
    );
    return { row: await requireImport(transaction, id), deletedDrafts };
  });
  for (const draft of deletedDrafts)
    await deleteDirectory(getImportDirectory(getDataDirectory(services), draft.id));
  return row;
}

/** Stores an uploaded file with its first preview. */
export async function createDraft(
  services: Services,
  caller: Caller,
  file: { name: string; bytes: Buffer },
  options: ImportOptions,
): Promise<ImportRow> {
  const id = randomUUID();
  const importDirectory = getImportDirectory(getDataDirectory(services), id);
  const uploadPath = getUploadPath(getDataDirectory(services), id);
  try {
    await mkdir(importDirectory, { recursive: true });
    await writeFile(uploadPath, file.bytes);
    return await insertDraft(
      services,
      caller,
      { id, file_name: file.name, undone_import_id: null, previous_undo_id: null },
      { uploadPath, options },
    );
  } catch (error) {
    await deleteDirectory(importDirectory);
    throw error;
  }
}

async function requireUndoable(transaction: Transaction, importId: string): Promise<UploadRow> {
  const row = await requireUpload(transaction, importId);
  const message = validateUndoable(row);
  if (message) throw new HttpError(409, 'conflict', message);
  return row;
}

/** Stores the preview of undoing an import, or what its last undo left, as a draft of its own. */
export async function createUndoDraft(
  services: Services,
  caller: Caller,
  importId: string,
): Promise<ImportRow> {
  const { file_name, undo } = await services.database.read(caller, (transaction) =>
    requireUndoable(transaction, importId),
  );
  return insertDraft(
    services,
    caller,
    { id: randomUUID(), file_name, undone_import_id: importId, previous_undo_id: undo?.id ?? null },
    { journalImportId: undo?.status === 'finished' ? undo.id : importId },
  );
}

async function requireDraft(transaction: Transaction, importId: string): Promise<UploadRow> {
  const row = await requireUpload(transaction, importId);
  if (row.status !== 'draft') throw new HttpError(409, 'conflict', 'This import has already been confirmed');
  return row;
}

/** Replaces a draft's plan with one for `options`. */
export async function updateDraft(
  services: Services,
  caller: Caller,
  id: string,
  options: ImportOptions,
): Promise<ImportRow> {
  const { database, config } = services;
  await database.read(caller, async (transaction) => {
    if (options.create_locations && !transaction.actor.isAdmin)
      throw new HttpError(403, 'forbidden', 'Only an admin can create locations');
    await requireDraft(transaction, id);
  });
  const uploadPath = getUploadPath(getDataDirectory(services), id);
  if (!existsSync(uploadPath)) throw createImportNotFoundError();
  const plan_id = randomUUID();
  const { preview, stepCount } = await writePlan(services, caller, { id, plan_id }, { uploadPath, options });
  const { previousRow, row } = await database.write(caller, async (transaction) => {
    const previousRow = await requireDraft(transaction, id);
    await transaction.query(
      'update imports set plan_id = $2, preview = $3, step_count = $4, updated_at = $5, is_undoable = true where id = $1',
      [id, plan_id, preview, stepCount, transaction.now],
    );
    return { previousRow, row: await requireImport(transaction, id) };
  });
  await deleteDirectory(getPlanDirectory(config.dataDirectory, previousRow));
  return row;
}

async function startPlan(transaction: Transaction, id: string, planId: string): Promise<ImportRow> {
  const row = await requireImport(transaction, id);
  if (row.plan_id !== planId)
    throw new HttpError(409, 'conflict', 'The preview has changed. Check it again.');
  if (row.status !== 'draft') return row;
  if (row.preview.blocked_reason) throw new HttpError(409, 'conflict', row.preview.blocked_reason);
  if (row.undone_import_id !== null) {
    const { undo } = await requireUndoable(transaction, row.undone_import_id);
    if (undo && undo.id !== row.previous_undo_id)
      throw new HttpError(409, 'conflict', ALREADY_UNDONE_MESSAGE);
  }
  const [runningImport] = await transaction.query<DraftFields>(
    `select file_name, undone_import_id from imports where status = 'running'`,
  );
  if (runningImport) {
    const action = runningImport.undone_import_id ? 'undone' : 'imported';
    throw new HttpError(
      409,
      'conflict',
      `${runningImport.file_name} is still being ${action}. Wait for it to finish.`,
    );
  }
  // The app reads a running import twice a second, and no longer needs its questions.
  await transaction.query(
    `update imports set status = 'running', updated_at = $2, preview = $3 where id = $1`,
    [id, transaction.now, { ...row.preview, row_questions: undefined }],
  );
  await enqueueImport(transaction, id);
  return requireImport(transaction, id);
}

/** Starts the plan that the manager saw. A repeated request returns the import as it stands. */
export async function confirmDraft(
  services: Services,
  caller: Caller,
  id: string,
  planId: string,
): Promise<ImportRow> {
  const row = await services.database.read(caller, (transaction) => requireImport(transaction, id));
  // A plan of version 1.0.0 can double stock. It is replaced, so the manager is asked to check the new preview.
  if (row.status === 'draft' && row.undone_import_id === null && !row.is_undoable)
    await updateDraft(services, caller, id, row.preview.options);
  return services.database.write(caller, (transaction) => startPlan(transaction, id, planId));
}
