import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { ImportOptions } from '@fti/domain/wire/imports';
import type { Caller, Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import type { Services } from '../../infrastructure/services/services';
import { deleteDirectory, getImportDirectory, getPlanDirectory, getUploadPath } from './files';
import { createImportNotFoundError, requireImport, type ImportRow } from './import-rows';
import type { PreviewResult } from './preview/messages';
import { runPreview } from './preview/run-preview';
import { enqueueImport } from './run-import';

/** A further upload deletes the member's oldest draft, which bounds the disk space that drafts take. */
export const MAX_DRAFTS_PER_MEMBER = 5;

function planUpload(
  { config }: Services,
  caller: Caller,
  planKey: Pick<ImportRow, 'id' | 'plan_id'>,
  options: ImportOptions,
): Promise<PreviewResult> {
  // The preview process has another working directory.
  const dataDirectory = resolve(config.dataDirectory);
  return runPreview({
    databaseUrl: config.databaseUrl,
    caller,
    uploadPath: getUploadPath(dataDirectory, planKey.id),
    planDirectory: getPlanDirectory(dataDirectory, planKey),
    options,
  });
}

/** Stores an uploaded file with its first preview. */
export async function createDraft(
  services: Services,
  caller: Caller,
  file: { name: string; bytes: Buffer },
  options: ImportOptions,
): Promise<ImportRow> {
  const { dataDirectory } = services.config;
  const id = randomUUID();
  const plan_id = randomUUID();
  try {
    await mkdir(getImportDirectory(dataDirectory, id), { recursive: true });
    await writeFile(getUploadPath(dataDirectory, id), file.bytes);
    const { preview, stepCount } = await planUpload(services, caller, { id, plan_id }, options);
    const { row, deletedDrafts } = await services.database.write(caller, async (transaction) => {
      const deletedDrafts = await transaction.query<{ id: string }>(
        `delete from imports
         where id in (select id from imports where status = 'draft' order by updated_at desc offset $1) returning id`,
        [MAX_DRAFTS_PER_MEMBER - 1],
      );
      await transaction.query(
        `insert into imports (org_id, id, member_id, file_name, plan_id, preview, step_count, updated_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8)`,
        [
          transaction.orgId,
          id,
          transaction.actor.memberId,
          file.name,
          plan_id,
          preview,
          stepCount,
          transaction.now,
        ],
      );
      return { row: await requireImport(transaction, id), deletedDrafts };
    });
    for (const draft of deletedDrafts) await deleteDirectory(getImportDirectory(dataDirectory, draft.id));
    return row;
  } catch (error) {
    await deleteDirectory(getImportDirectory(dataDirectory, id));
    throw error;
  }
}

async function requireDraft(transaction: Transaction, importId: string): Promise<ImportRow> {
  const row = await requireImport(transaction, importId);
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
  if (!existsSync(getUploadPath(config.dataDirectory, id))) throw createImportNotFoundError();
  const plan_id = randomUUID();
  const { preview, stepCount } = await planUpload(services, caller, { id, plan_id }, options);
  const { previousRow, row } = await database.write(caller, async (transaction) => {
    const previousRow = await requireDraft(transaction, id);
    await transaction.query(
      'update imports set plan_id = $2, preview = $3, step_count = $4, updated_at = $5 where id = $1',
      [id, plan_id, preview, stepCount, transaction.now],
    );
    return { previousRow, row: await requireImport(transaction, id) };
  });
  await deleteDirectory(getPlanDirectory(config.dataDirectory, previousRow));
  return row;
}

/** Starts the plan that the manager saw. A repeated request returns the import as it stands. */
export async function confirmDraft(transaction: Transaction, id: string, planId: string): Promise<ImportRow> {
  const row = await requireImport(transaction, id);
  if (row.plan_id !== planId)
    throw new HttpError(409, 'conflict', 'The preview has changed. Check it again.');
  if (row.status !== 'draft') return row;
  if (row.preview.blocked_reason) throw new HttpError(409, 'conflict', row.preview.blocked_reason);
  const [runningImport] = await transaction.query<Pick<ImportRow, 'file_name'>>(
    `select file_name from imports where status = 'running'`,
  );
  if (runningImport)
    throw new HttpError(
      409,
      'conflict',
      `${runningImport.file_name} is still being imported. Wait for it to finish.`,
    );
  await transaction.query(`update imports set status = 'running', updated_at = $2 where id = $1`, [
    id,
    transaction.now,
  ]);
  await enqueueImport(transaction, id);
  return requireImport(transaction, id);
}
