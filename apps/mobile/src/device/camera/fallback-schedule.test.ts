import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scheduleFallbackDecodes } from './fallback-schedule';

const HOUR_MS = 3_600_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startSchedule(implementation = async () => []) {
  const controller = new AbortController();
  const decode = vi.fn(implementation);
  const onRead = vi.fn();
  return { controller, decode, onRead, restart: scheduleFallbackDecodes(decode, onRead, controller.signal) };
}

function decodeSlowly() {
  return new Promise((resolve) => setTimeout(resolve, 5000, ['ELBOW']));
}

test.for([
  ['read nothing', async () => []],
  ['fail', () => Promise.reject(new Error('The camera is interrupted'))],
])('decodes that %s stop after six', async ([, implementation]) => {
  const { decode } = startSchedule(implementation);

  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(decode).toHaveBeenCalledTimes(6);
});

test('a live read allows six more', async () => {
  const { decode, restart } = startSchedule();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  restart();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(decode).toHaveBeenCalledTimes(12);
});

test('none runs while the live preview reads', async () => {
  const { decode, restart } = startSchedule();

  for (let count = 0; count < 10; count++) {
    await vi.advanceTimersByTimeAsync(1000);
    restart();
  }

  expect(decode).not.toHaveBeenCalled();
});

test('a live read during a decode starts no second one', async () => {
  const { decode, restart } = startSchedule(decodeSlowly);
  await vi.advanceTimersByTimeAsync(2000);

  restart();
  await vi.advanceTimersByTimeAsync(4000);

  expect(decode).toHaveBeenCalledTimes(1);
});

test('a decode that ends after the abort reports nothing', async () => {
  const { controller, onRead } = startSchedule(decodeSlowly);
  await vi.advanceTimersByTimeAsync(2000);

  controller.abort();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(onRead).not.toHaveBeenCalled();
});
