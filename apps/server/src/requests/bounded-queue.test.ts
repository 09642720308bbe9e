import { expect, test } from 'vitest';
import { createBoundedQueue } from './bounded-queue';

function enqueueThreeTasks(enqueueTask: ReturnType<typeof createBoundedQueue>) {
  return Promise.allSettled([1, 2, 3].map((number) => enqueueTask(async () => number)));
}

test('a task past the waiting limit is refused with status 429', async () => {
  const results = await enqueueThreeTasks(createBoundedQueue({ maxRunning: 1, maxWaiting: 1 }));
  expect(results).toMatchObject([{ value: 1 }, { value: 2 }, { reason: { statusCode: 429 } }]);
});

test('a queue that has drained accepts tasks again', async () => {
  const enqueueTask = createBoundedQueue({ maxRunning: 1, maxWaiting: 1 });
  await enqueueThreeTasks(enqueueTask);
  expect(await enqueueTask(async () => 4)).toBe(4);
});
