import pLimit from 'p-limit';

interface QueueLimits {
  maxRunning: number;
  maxWaiting: number;
}

export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** A request that fails with this error is answered with status 429. */
export class QueueFullError extends Error {}

/** Returns a function that runs a task in its turn, or throws `QueueFullError` when `maxWaiting` tasks are waiting. */
export function createBoundedQueue({ maxRunning, maxWaiting }: QueueLimits): EnqueueTask {
  const enqueueTask = pLimit(maxRunning);
  return async (task) => {
    if (enqueueTask.pendingCount >= maxWaiting) throw new QueueFullError(`${maxWaiting} tasks are waiting`);
    return enqueueTask(task);
  };
}
