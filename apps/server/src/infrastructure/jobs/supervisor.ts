import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Connector } from '../db/connector';

const UNLOCK_INTERVAL_MS = 5000;
const RESTART_DELAY_MS = 2000;

/**
 * graphile-worker keeps a dead pool's jobs locked for 4 hours. A live pool holds an advisory lock on its id,
 * so one whose lock is free is dead. The minimum age gives a new pool the time to take its lock.
 */
const UNLOCK_ORPHANED_JOBS_SQL = `
  select graphile_worker.force_unlock_workers(array(
    select distinct locked_by from graphile_worker.jobs
    where locked_at < now() - interval '3 seconds'
      and locked_by <> all ($1)
      and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))))`;

export interface Supervisor {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

async function lockPoolIds(client: pg.Client, poolIds: string[]): Promise<void> {
  // Frees the locks of a host that lost power, whose socket is never closed.
  await client.query(`set idle_session_timeout = '1min'`);
  await client.query('select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) id', [
    poolIds,
  ]);
}

async function stopRunner(runner: Runner): Promise<void> {
  // `stop` rejects when the runner has stopped itself.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

/** Runs jobs until `signal` aborts or a runner stops itself. Throws when the database connection is lost. */
async function runJobs(
  connector: Connector,
  runnerOptions: RunnerOptions[],
  signal: AbortSignal,
): Promise<void> {
  const client = await connector.connectClient();
  const pools: pg.Pool[] = [];
  const runners: Runner[] = [];
  const poolIds: string[] = [];
  let hasRunnerStopped = false;
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
  events.on('stop', () => (hasRunnerStopped = true));
  try {
    for (const { maxPoolSize, ...options } of runnerOptions) {
      // A runner waits its turn for a connection, however long its jobs hold them.
      const pgPool = connector.createPool({ max: maxPoolSize, connectionTimeoutMillis: 0 });
      pools.push(pgPool);
      runners.push(
        await run({
          ...options,
          pgPool,
          events,
          noHandleSignals: true,
          // Unbatched, a failure to record a job's outcome is an unhandled rejection, which ends the process.
          // Batched, it stops only the runner.
          preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        }),
      );
    }
    await lockPoolIds(client, poolIds);
    while (!signal.aborted && !hasRunnerStopped) {
      await client.query(UNLOCK_ORPHANED_JOBS_SQL, [poolIds]);
      await sleepUnlessAborted(UNLOCK_INTERVAL_MS, signal);
    }
  } finally {
    await Promise.all(runners.map(stopRunner));
    await Promise.all([client, ...pools].map((each) => each.end()));
  }
}

function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return sleep(durationMs, undefined, { signal }).catch(() => undefined);
}

/** Keeps one runner going for each of `runnerOptions`, through database outages, and reruns dead workers' jobs. */
export function startSupervisor(
  connector: Connector,
  runnerOptions: RunnerOptions[],
  log: FastifyBaseLogger,
): Supervisor {
  const controller = new AbortController();

  async function superviseRunners(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await runJobs(connector, runnerOptions, signal).catch((error: unknown) =>
        log.error({ err: error }, 'The worker failed, and will restart'),
      );
      await sleepUnlessAborted(RESTART_DELAY_MS, signal);
    }
  }

  const completion = superviseRunners(controller.signal);
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
