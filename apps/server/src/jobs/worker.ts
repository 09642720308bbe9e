import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Services } from '../services';
import { deleteExpiredRowsJob } from './delete-expired-rows';
import type { Job } from './job';

const JOB_CONCURRENCY = 4;

const JOBS: Job[] = [deleteExpiredRowsJob];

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
