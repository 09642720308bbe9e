import type { JobHelpers } from 'graphile-worker';
import type { Services } from '../services/services';

export interface Job {
  /** The task identifier that `enqueue_job` takes. */
  name: string;
  /** A crontab time pattern in UTC, for a recurring job. */
  schedule?: string;
  /** A job that takes seconds runs in a worker pool of its own, so a backlog of it delays no other job. */
  isLongRunning?: boolean;
  /** Jobs run at least once, so this must be idempotent. A thrown error retries it with backoff. */
  run(services: Services, payload: unknown, helpers: JobHelpers): Promise<void>;
}
