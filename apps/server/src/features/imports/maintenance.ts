import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { addDuration } from '@fti/domain/primitives/time';
import { IMPORT_LIMITS } from '@fti/domain/wire/imports';
import type { Services } from '../../infrastructure/services/services';
import { deleteDirectory, deleteUploadAndSteps, getImportDirectory, getImportsDirectory } from './files';
import { RUN_IMPORT_JOB_NAME } from './run-import';

const STALL_TIMEOUT_SECONDS = 30;
const UPLOAD_RETENTION_HOURS = 24;

/** Queues each import that has made no progress. graphile-worker keeps a killed worker's job locked for 4 hours. */
export async function requeueStalledImports({ database, clock }: Services): Promise<void> {
  const cutoffTime = addDuration(clock.now().toISOString(), { seconds: -STALL_TIMEOUT_SECONDS });
  await database.runAsOwner((connection) =>
    connection.query(
      `select graphile_worker.add_job($1, json_build_object('org_id', org_id, 'id', id), job_key => 'stalled_import:' || id)
       from imports where status = 'running' and updated_at < $2`,
      [RUN_IMPORT_JOB_NAME, cutoffTime],
    ),
  );
}

/** Deletes drafts and uploads after a day, confirmed imports after `historyDays`, and the files that no import owns. */
export async function deleteExpiredImports({ database, clock, config }: Services): Promise<void> {
  const now = clock.now().toISOString();
  const uploadCutoffTime = addDuration(now, { hours: -UPLOAD_RETENTION_HOURS });
  const keptImports = await database.runAsOwner(async (connection) => {
    await connection.query(
      `delete from imports
       where updated_at < case status when 'draft' then $1::timestamptz else $2 end
         and id not in (select coalesce(undone_import_id, id) from imports where status = 'running')`,
      [uploadCutoffTime, addDuration(now, { days: -IMPORT_LIMITS.historyDays })],
    );
    return connection.query<{ id: string; needs_upload: boolean }>(
      `select id, status = 'running' or updated_at >= $1 as needs_upload from imports`,
      [uploadCutoffTime],
    );
  });
  const importsDirectory = getImportsDirectory(config.dataDirectory);
  if (!existsSync(importsDirectory)) return;
  const keptImportsById = new Map(keptImports.map((keptImport) => [keptImport.id, keptImport]));
  for (const importId of await readdir(importsDirectory)) {
    const directory = getImportDirectory(config.dataDirectory, importId);
    const keptImport = keptImportsById.get(importId);
    if (keptImport) {
      if (!keptImport.needs_upload) await deleteUploadAndSteps(directory);
      continue;
    }
    // A new upload has no row until its first preview is ready. File times follow the system's clock.
    const ageHours = (Date.now() - (await stat(directory)).mtimeMs) / 3_600_000;
    if (ageHours > 1) await deleteDirectory(directory);
  }
}
