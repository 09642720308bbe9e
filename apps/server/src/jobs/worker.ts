import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { ACCOUNT_JOBS } from '../accounts/jobs';
import { ORDER_JOBS } from '../orders/jobs';
import { RECEIPT_JOBS } from '../receipts/jobs';
import { SCORE_JOBS } from '../score/jobs';
import type { Services } from '../services';
import { deleteExpiredRowsJob } from './delete-expired-rows';
import type { Job } from './job';

const JOB_CONCURRENCY = 4;

const JOBS: Job[] = [...ACCOUNT_JOBS, ...ORDER_JOBS, ...RECEIPT_JOBS, ...SCORE_JOBS, deleteExpiredRowsJob];

export function startWorker(services: Services, log: FastifyBaseLogger): Promise<Runner> {
  const tasks = JOBS.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(services, payload, helpers),
  ]);
  return run({
    connectionString: services.config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') log.error(message);
      else if (level === 'warning') log.warn(message);
      else log.debug(message);
    }),
  });
}
