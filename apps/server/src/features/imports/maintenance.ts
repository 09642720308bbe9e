import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { addDuration } from '@fti/domain/primitives/time';
import type { Services } from '../../infrastructure/services/services';
import { deleteDirectory, getImportDirectory, getImportsDirectory } from './files';
import { RUN_IMPORT_JOB_NAME } from './run-import';

const STALL_TIMEOUT_SECONDS = 30;
const RETENTION_HOURS = 24;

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

/** Deletes the imports that were last touched a day ago, and the files that no import owns. */
export async function deleteExpiredImports({ database, clock, config }: Services): Promise<void> {
  const cutoffTime = addDuration(clock.now().toISOString(), { hours: -RETENTION_HOURS });
  const keptImports = await database.runAsOwner(async (connection) => {
    await connection.query(`delete from imports where status <> 'running' and updated_at < $1`, [cutoffTime]);
    return connection.query<{ id: string }>('select id from imports');
  });
  const importsDirectory = getImportsDirectory(config.dataDirectory);
  if (!existsSync(importsDirectory)) return;
  const keptIds = new Set(keptImports.map(({ id }) => id));
  for (const importId of await readdir(importsDirectory)) {
    if (keptIds.has(importId)) continue;
    const directory = getImportDirectory(config.dataDirectory, importId);
    // A new upload has no row until its first preview is ready. File times follow the system's clock.
    const ageHours = (Date.now() - (await stat(directory)).mtimeMs) / 3_600_000;
    if (ageHours > 1) await deleteDirectory(directory);
  }
}
