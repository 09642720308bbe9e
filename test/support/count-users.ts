import { randomUUID } from 'node:crypto';
import { buildCount } from './commands';
import { test as baseTest } from './counts';
import { createSyncedDevice } from './test-device';

/** `bin` holds 12. Each step of `phone` and `desk` takes a minute, and syncs before and after. */
export const test = baseTest.extend({
  phone: async ({ technician, clock, bin: _bin }, provide) => provide(await createUser(technician, clock)),
  desk: async ({ organization, clock }, provide) => provide(await createUser(organization.manager, clock)),
});

async function createUser(member, clock) {
  const device = await createSyncedDevice(member);
  const { replica } = device.client;

  async function submitCommand(command, answerQuestion) {
    await device.synchronize();
    clock.advanceTime({ seconds: 30 });
    const questions = await device.submitCommand(command, answerQuestion);
    clock.advanceTime({ seconds: 30 });
    await device.synchronize();
    return questions;
  }

  /** Returns the functions that submit and confirm the count. */
  async function enterCount(bin, counted) {
    clock.advanceTime({ minutes: 1 });
    const counted_at = replica.clock.getTimestamp();
    const draftKey = `count.${bin.location_id}`;
    await replica.drafts.saveDraft(draftKey, {
      clientId: randomUUID(),
      values: { entries: { [bin.id]: { counted, counted_at } } },
    });
    const command = buildCount(bin, counted, counted_at, { cycle_count_id: randomUUID() });
    return {
      submitCount: () =>
        submitCommand({ ...command, kind: 'submit_count', client_id: command.cycle_count_id }),
      async confirmCount() {
        await replica.drafts.saveDraft(draftKey, undefined);
        await submitCommand(command);
      },
    };
  }

  const countBin = async (bin, counted) => (await enterCount(bin, counted)).confirmCount();
  return { device, submitCommand, enterCount, countBin };
}

/** Returns the bin's quantity, and the variances of the organization's counts in time order. */
export async function readBooks(organization, bin) {
  const lines = (await organization.findRows('count_lines')).toSorted((left, right) =>
    left.counted_at.localeCompare(right.counted_at),
  );
  return { quantity: await organization.getQuantity(bin), variances: lines.map((line) => line.variance) };
}
