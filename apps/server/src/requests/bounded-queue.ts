import pLimit from 'p-limit';
import { createBusyError } from '../http/http-error';

interface QueueLimits {
  maxRunning: number;
  maxWaiting: number;
}

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs a task in its turn, or throws a 429 error when `maxWaiting` tasks are waiting. */
export function createBoundedQueue({ maxRunning, maxWaiting }: QueueLimits): EnqueueTask {
  const enqueueTask = pLimit(maxRunning);
  return async (task) => {
    if (enqueueTask.pendingCount >= maxWaiting) throw createBusyError();
    return enqueueTask(task);
  };
}
