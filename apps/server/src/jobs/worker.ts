import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import { ACCOUNT_JOBS } from '../accounts/jobs';
import { IMPORT_JOBS } from '../imports/jobs';
import { verifyLedgerJob } from '../ledger/verify-ledger';
import { ORDER_JOBS } from '../orders/jobs';
import { PURCHASING_JOBS } from '../purchasing/jobs';
import { RECEIPT_JOBS } from '../receipts/jobs';
import { mailRemindersJob } from '../reminders/mail-reminders';
import { SCORE_JOBS } from '../score/jobs';
import type { Services } from '../services';
import { deleteExpiredAccountRowsJob, deleteExpiredNoncesJob } from './delete-expired-rows';
import type { Job } from './job';
import { startSupervisor, type Supervisor } from './supervisor';

const JOB_CONCURRENCY = 4;
const LONG_RUNNING_JOB_CONCURRENCY = 2;

const JOBS: Job[] = [
  ...ACCOUNT_JOBS,
  ...IMPORT_JOBS,
  ...ORDER_JOBS,
  ...PURCHASING_JOBS,
  ...RECEIPT_JOBS,
  ...SCORE_JOBS,
  deleteExpiredAccountRowsJob,
  deleteExpiredNoncesJob,
  mailRemindersJob,
  verifyLedgerJob,
];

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

export function startWorker(services: Services, log: FastifyBaseLogger): Supervisor {
  const shortJobs = JOBS.filter((job) => !job.isLongRunning);
  const longRunningJobs = JOBS.filter((job) => job.isLongRunning);
  const runnerOptions = [
    buildRunnerOptions(services, log, shortJobs, JOB_CONCURRENCY),
    buildRunnerOptions(services, log, longRunningJobs, LONG_RUNNING_JOB_CONCURRENCY),
  ];
  return startSupervisor(services.config.databaseUrl, runnerOptions, log);
}
