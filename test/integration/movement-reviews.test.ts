import { expect } from 'vitest';
import { buildAdjust, buildCount } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { applyMovement, createIssuedBin } from '../support/movement-commands';
import { createTestOrganization } from '../support/test-organization';

const test = baseTest.extend({
  adjustment: async ({ organization }, provide) => {
    const bin = await organization.createBin();
    await provide(await applyMovement(organization, bin, buildAdjust(bin, -2)));
  },
});

function buildReview(movement, note = 'Crushed by the ladder') {
  return { kind: 'review_movement', movement_id: movement.id, note };
}

async function readReviews(member, movement) {
  return (await member.request('GET', `/api/movements/${movement.id}`)).json().movement_reviews;
}

test('a review records its note, its manager and its time', async ({
  organization: { manager },
  adjustment,
  clock,
}) => {
  await manager.applyCommand(buildReview(adjustment));
  expect(await readReviews(manager, adjustment)).toMatchObject([
    {
      id: adjustment.id,
      note: 'Crushed by the ladder',
      member_id: manager.id,
      reviewed_at: clock.now().toISOString(),
    },
  ]);
});

test('a count adjustment can be reviewed', async ({ organization, clock }) => {
  const bin = await organization.createBin();
  const movement = await applyMovement(organization, bin, buildCount(bin, 3, clock.now().toISOString()));
  expect(await organization.manager.pushCommand(buildReview(movement))).toMatchObject({ status: 'applied' });
});

test('an issue cannot be reviewed', async ({ organization }) => {
  const { movement } = await createIssuedBin(organization);
  const { reason } = await organization.manager.pushCommand(buildReview(movement));
  expect(reason).toBe('Only an adjustment can be marked reviewed');
});

test('a review needs a note', async ({ organization, adjustment }) => {
  const { reason } = await organization.manager.pushCommand(buildReview(adjustment, '  '));
  expect(reason).toBe('Say what you found');
});

test('a second review is rejected', async ({ organization, adjustment }) => {
  await organization.manager.applyCommand(buildReview(adjustment));
  const { reason } = await organization.admin.pushCommand(buildReview(adjustment, 'Stolen'));
  expect(reason).toBe('That adjustment has already been reviewed');
});

test('a technician cannot review', async ({ organization, adjustment }) => {
  const { reason } = await organization.technician.pushCommand(buildReview(adjustment));
  expect(reason).toBe('Only a manager can do this');
});

test('a technician cannot read the review of their own adjustment', async ({ organization, adjustment }) => {
  await organization.manager.applyCommand(buildReview(adjustment));
  expect(await readReviews(organization.technician, adjustment)).toEqual([]);
});

test("a manager cannot review another organization's adjustment", async ({ server, adjustment }) => {
  const { manager } = await createTestOrganization(server);
  expect((await manager.pushCommand(buildReview(adjustment))).reason).toBe('That movement was not found');
});
