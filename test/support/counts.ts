import { test as baseTest } from './fixtures';

/** Adds the `technician` of Van 1, and a `bin` there that holds 12 at a unit cost of 2. */
export const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 12 })),
  technician: ({ organization }, provide) => provide(organization.technician),
});

/** Advances `clock` by ten minutes, and returns the time before it did. */
export function takeTimestamp(clock) {
  const timestamp = clock.now().toISOString();
  clock.advanceTime({ minutes: 10 });
  return timestamp;
}

/** Returns the deltas of the organization's `count_adjust` movements, in the order of their pushes. */
export async function listCountAdjustments(organization) {
  return (await organization.findRows('movements', { type: 'count_adjust' })).map(
    ({ qty_delta }) => qty_delta,
  );
}
