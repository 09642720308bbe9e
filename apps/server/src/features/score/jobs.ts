import { setTimeout } from 'node:timers/promises';
import type { Job } from '../../infrastructure/jobs/job';
import { recalculatePendingScores, requestAllScores } from './pending-scores';

/** The pushes of this interval share one calculation. */
const COALESCING_DELAY_MS = 250;

/** Enqueued by the triggers that fill `pending_scores`. */
const recalculatePendingScoresJob: Job = {
  name: 'recalculate_pending_scores',
  async run({ database }, payload, { job }) {
    // A `run_at` in the future would instead wait for the worker's next poll, up to 2 s later.
    const queuedMs = Math.max(Date.now() - job.created_at.getTime(), 0);
    if (queuedMs < COALESCING_DELAY_MS) await setTimeout(COALESCING_DELAY_MS - queuedMs);
    await recalculatePendingScores(database, (payload as { org_id: string }).org_id);
  },
};

/** Time alone changes a score: records expire, receipts become late, and the trend gains a day. */
export const requestHourlyScoresJob = {
  name: 'request_hourly_scores',
  schedule: '0 * * * *',
  async run({ database }): Promise<void> {
    const organizations = await database.runAsOwner((connection) =>
      connection.query<{ id: string }>('select id from organizations'),
    );
    for (const { id } of organizations) await requestAllScores(database, id);
  },
} satisfies Job;

export const SCORE_JOBS: Job[] = [recalculatePendingScoresJob, requestHourlyScoresJob];
