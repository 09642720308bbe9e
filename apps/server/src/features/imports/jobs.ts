import { isDatabaseOutage } from '../../infrastructure/db/errors';
import { createJobCaller } from '../../infrastructure/db/transaction';
import type { Job } from '../../infrastructure/jobs/job';
import { QueueFullError } from '../../infrastructure/runtime/bounded-queue';
import type { ImportKey } from './files';
import { deleteExpiredImports, requeueStalledImports } from './maintenance';
import { applyNextPage, failImport, RUN_IMPORT_JOB_NAME } from './run-import';

const runImportJob: Job = {
  name: RUN_IMPORT_JOB_NAME,
  isLongRunning: true,
  async run(services, payload, { logger }) {
    const key = payload as ImportKey;
    await applyNextPage(services, key).catch(async (error: Error) => {
      if (isDatabaseOutage(error) || error instanceof QueueFullError) throw error;
      logger.error(`Import ${key.id} failed: ${error.stack}`);
      await services.database.write(createJobCaller(key.org_id), (transaction) =>
        failImport(transaction, key.id, 'Something went wrong on the server.'),
      );
    });
  },
};

export const IMPORT_JOBS: Job[] = [
  runImportJob,
  { name: 'requeue_stalled_imports', schedule: '* * * * *', run: requeueStalledImports },
  { name: 'delete_expired_imports', schedule: '40 * * * *', run: deleteExpiredImports },
];
