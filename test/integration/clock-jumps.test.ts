import { describe, expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/counts';
import { createSyncedDevice } from '../support/test-device';

const HOUR_MS = 3_600_000;

/** `phone` is synced, and its wall clock is wrong by its `clockErrorMs`. Its uptime stops for `sleepMs`. */
const test = baseTest.extend({
  async phone({ technician, clock, bin: _bin }, provide) {
    const phone = { clockErrorMs: 0, sleepMs: 0 };
    phone.device = await createSyncedDevice(technician, {
      clock: { now: () => new Date(clock.now().getTime() + phone.clockErrorMs) },
      getUptimeMs: () => clock.now().getTime() - phone.sleepMs,
    });
    clock.advanceTime({ hours: 4 });
    await provide(phone);
  },
  /** A colleague counts `bin`. */
  countBin: ({ organization, clock, bin }, provide) =>
    provide(async (counted) => {
      clock.advanceTime({ minutes: 10 });
      await organization.manager.applyCommand(buildCount(bin, counted, clock.now().toISOString()));
      clock.advanceTime({ minutes: 10 });
    }),
});

describe.for([3, -3])('an offline clock that jumps by %i hours', (hours) => {
  test.for([
    'jump issue count',
    'jump count issue',
    'issue jump count',
    'count issue jump',
    'issue restart jump count',
    'count issue jump restart',
    'jump issue restart count',
    'sleep count issue jump sleep',
    'jump issue sleep count',
  ])(
    'books a shelf of 10 as 10 after: %s',
    async (sequence, { organization, clock, phone, bin, countBin }) => {
      let shelfQuantity = 12;
      const steps = {
        jump: () => (phone.clockErrorMs = hours * HOUR_MS),
        count: () => countBin(shelfQuantity),
        restart: () => phone.device.restart(),
        issue() {
          shelfQuantity -= 2;
          return phone.device.queueCommand(buildIssue(bin, 2));
        },
        sleep() {
          phone.sleepMs += HOUR_MS;
          clock.advanceTime({ hours: 1 });
        },
      };
      for (const name of sequence.split(' ')) await steps[name]();

      await phone.device.synchronize();

      expect(await organization.getQuantity(bin)).toBe(10);
    },
  );

  test("corrects the time of a count's entry that is still a draft", async ({ clock, phone }) => {
    const { replica } = phone.device.client;
    const expectedTime = clock.now().toISOString();
    phone.clockErrorMs = hours * HOUR_MS;
    await replica.drafts.saveDraft('form', {
      clientId: 'id',
      values: { counted_at: replica.clock.getTimestamp() },
    });
    clock.advanceTime({ minutes: 10 });

    await phone.device.synchronize();

    expect(replica.drafts.getDraft('form').values.counted_at).toBe(expectedTime);
  });
});
