import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sendRequest, UnreachableError } from './http';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Requests a reply whose characters arrive one at a time, each after its delay. */
async function requestSlowReply(text, delaysMs) {
  const fetchSlowly = async (_url, { signal }) => {
    let index = 0;
    const body = new ReadableStream({
      start: (controller) => signal.addEventListener('abort', () => controller.error(signal.reason)),
      async pull(controller) {
        await new Promise((resolve) => setTimeout(resolve, delaysMs[index]));
        controller.enqueue(new TextEncoder().encode(text[index++]));
        if (index === text.length) controller.close();
      },
    });
    return new Response(body);
  };
  const outcome = sendRequest(fetchSlowly, 'http://localhost', { timeoutMs: 1000 }).catch((error) => error);
  await vi.runAllTimersAsync();
  return outcome;
}

test('a reply that keeps arriving outlasts the timeout', async () => {
  expect(await requestSlowReply('[1]', [900, 900, 900])).toEqual([1]);
});

test('a reply that stalls for the timeout fails', async () => {
  expect(await requestSlowReply('[1]', [10, 1100, 10])).toBeInstanceOf(UnreachableError);
});
