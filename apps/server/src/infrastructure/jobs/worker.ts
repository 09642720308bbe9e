import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Services } from '../services/services';
import type { Job } from './job';
import { startSupervisor, type Supervisor } from './supervisor';

const JOB_CONCURRENCY = 4;
const LONG_RUNNING_JOB_CONCURRENCY = 2;

function buildRunnerOptions(
  services: Services,
  log: FastifyBaseLogger,
  jobs: Job[],
  concurrency: number,
): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(services, payload, helpers),
  ]);
  return {
    concurrency,
    maxPoolSize: concurrency + 1,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') log.error(message);
      else if (level === 'warning') log.warn(message);
      else log.debug(message);
    }),
  };
}

export function startWorker(services: Services, log: FastifyBaseLogger, jobs: Job[]): Supervisor {
  const shortJobs = jobs.filter((job) => !job.isLongRunning);
  const longRunningJobs = jobs.filter((job) => job.isLongRunning);
  const runnerOptions = [
    buildRunnerOptions(services, log, shortJobs, JOB_CONCURRENCY),
    buildRunnerOptions(services, log, longRunningJobs, LONG_RUNNING_JOB_CONCURRENCY),
  ];
  return startSupervisor(services.database.connector, runnerOptions, log);
}
