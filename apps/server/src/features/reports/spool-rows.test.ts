import { expect, test } from 'vitest';
import { spoolRows } from './spool-rows';

test("the producer's error reaches the consumer", async () => {
  const rows = spoolRows(() => Promise.reject(new Error('Connection lost')));
  await expect(rows.next()).rejects.toThrow('Connection lost');
});

test('a consumer that stops ends the producer', async () => {
  let hasProducerEnded = false;
  const rows = spoolRows(async (writePage) => {
    try {
      for (;;) await writePage([1]);
    } finally {
      hasProducerEnded = true;
    }
  });
  await rows.next();
  await rows.return();
  expect(hasProducerEnded).toBe(true);
});
