import { expect, test } from 'vitest';
import { createBoundedQueue, QueueFullError, type EnqueueTask } from './bounded-queue';

function enqueueThreeTasks(enqueueTask: EnqueueTask) {
  return Promise.allSettled([1, 2, 3].map((number) => enqueueTask(async () => number)));
}

test('a task past the waiting limit is refused', async () => {
  const results = await enqueueThreeTasks(createBoundedQueue({ maxRunning: 1, maxWaiting: 1 }));
  expect(results).toMatchObject([{ value: 1 }, { value: 2 }, { reason: expect.any(QueueFullError) }]);
});

test('a queue that has drained accepts tasks again', async () => {
  const enqueueTask = createBoundedQueue({ maxRunning: 1, maxWaiting: 1 });
  await enqueueThreeTasks(enqueueTask);
  expect(await enqueueTask(async () => 4)).toBe(4);
});
