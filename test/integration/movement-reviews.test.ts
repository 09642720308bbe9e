import { describe, expect } from 'vitest';
import { updateMember } from '../support/accounts';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { readFleetActivity } from '../support/fleet';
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

describe("a manager's own loss of $780", () => {
  const OTHER_MANAGER_MESSAGE = 'Another manager must review this';

  async function createOwnLoss(organization) {
    const bin = await organization.createBin({ unit_cost: 390 });
    return applyMovement(organization, bin, buildAdjust(bin, -2), organization.admin);
  }

  test('stays on the attention list when they try to review it', async ({ organization }) => {
    const { reason } = await organization.admin.pushCommand(buildReview(await createOwnLoss(organization)));

    expect(reason).toBe(OTHER_MANAGER_MESSAGE);
    expect((await readFleetActivity(organization)).findings).toMatchObject([
      { kind: 'large_adjustments', value: 780 },
    ]);
  });

  test('leaves the attention list when another manager reviews it', async ({ organization }) => {
    await organization.manager.applyCommand(buildReview(await createOwnLoss(organization)));

    expect((await readFleetActivity(organization)).findings).toEqual([]);
  });

  test.for([{ active: false }, { role: 'technician' }])(
    'is theirs to review once the other manager becomes %j',
    async (changes, { organization }) => {
      const review = buildReview(await createOwnLoss(organization));
      await updateMember(organization.admin, organization.manager, changes);

      expect(await organization.admin.pushCommand(review)).toMatchObject({ status: 'applied' });
    },
  );

  test("in a count cannot be reviewed through the offset of a technician's late issue", async ({
    organization,
    clock,
  }) => {
    const { admin, technician } = organization;
    const bin = await organization.createBin({ unit_cost: 390 });
    clock.advanceTime({ minutes: 1 });
    const occurred_at = clock.now().toISOString();
    clock.advanceTime({ minutes: 1 });
    await admin.applyCommand(buildCount(bin, 2, clock.now().toISOString()));
    await technician.applyCommand(buildIssue(bin, 1, { occurred_at }));
    const movements = await organization.findRows('movements', { type: 'count_adjust' });

    const results = await admin.pushCommands(movements.map((movement) => buildReview(movement)));

    expect(results.map(({ reason }) => reason)).toEqual([OTHER_MANAGER_MESSAGE, OTHER_MANAGER_MESSAGE]);
  });
});
