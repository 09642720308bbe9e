import { deriveId } from '@fti/domain/primitives/ids';
import { addDuration } from '@fti/domain/primitives/time';
import { expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { applyMovement, buildReversal, buildTransfer } from '../support/movement-commands';
import { readExplanation, waitForScore } from '../support/scores';

test('a count of 10 against 12 makes A 20', async ({ server, clock, organization }) => {
  const bin = await organization.createBin({ quantity: 12 });

  await organization.technician.applyCommand(buildCount(bin, 10, clock.now().toISOString()));

  expect(await waitForScore(server, organization)).toMatchObject({ score: 80, penalty_a: 20 });
});

test('a loss and an equal find do not cancel', async ({ server, organization }) => {
  const bin = await organization.createBin({ quantity: 100 });

  await organization.technician.pushCommands([buildAdjust(bin, -5), buildAdjust(bin, 5)]);

  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 10 });
});

test('a late issue that explains a variance takes it out of A', async ({ server, clock, organization }) => {
  const bin = await organization.createBin({ quantity: 12 });
  const issuedAt = clock.now().toISOString();
  clock.advanceTime({ minutes: 1 });
  await organization.manager.applyCommand(buildCount(bin, 10, clock.now().toISOString()));
  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 20 });

  await organization.technician.applyCommand(buildIssue(bin, 2, { occurred_at: issuedAt }));

  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 0 });
});

test('a line that needs a recount costs nothing', async ({ clock, organization }) => {
  const bin = await organization.createBin({ quantity: 12 });
  const countedAt = clock.now().toISOString();
  clock.advanceTime({ minutes: 1 });
  await organization.technician.applyCommand(buildIssue(bin, 11));

  await organization.manager.applyCommand(buildCount(bin, 5, countedAt));

  expect(await organization.findRows('count_lines')).toMatchObject([{ needs_recount: true }]);
  expect(await readExplanation(organization)).toMatchObject({ penalty_a: 0, adjustments: [] });
});

test('losing all the stock makes A 40', async ({ organization }) => {
  await organization.technician.applyCommand(buildAdjust(await organization.createBin({ quantity: 1 }), -1));

  expect(await readExplanation(organization)).toMatchObject({ stock_value: 0, penalty_a: 40 });
});

test('losing an unpriced part costs nothing', async ({ organization }) => {
  await organization.technician.applyCommand(buildAdjust(await organization.createBin({ unit_cost: 0 }), -1));

  expect(await readExplanation(organization)).toMatchObject({ stock_value: 0, penalty_a: 0 });
});

test("an adjustment does not change another van's score", async ({ server, organization }) => {
  await organization.createBin({ location_id: organization.otherVanId });

  await organization.technician.applyCommand(buildAdjust(await organization.createBin(), -1));

  expect(await waitForScore(server, organization, organization.otherVanId)).toMatchObject({ score: 100 });
});

test.for([
  { age: { days: 30, milliseconds: -1 }, expected: 20 },
  { age: { days: 30 }, expected: 0 },
])(
  'after $age an adjustment and a variance make A $expected',
  async ({ age, expected }, { clock, organization }) => {
    const bin = await organization.createBin({ quantity: 12 });
    await organization.technician.pushCommands([
      buildAdjust(bin, -1),
      buildCount(bin, 10, clock.now().toISOString()),
    ]);

    clock.advanceTime(age);

    expect(await readExplanation(organization)).toMatchObject({ penalty_a: expected });
  },
);

test('a backdated adjustment counts for 30 days from its arrival', async ({ clock, organization }) => {
  const bin = await organization.createBin({ quantity: 11 });
  const occurred_at = clock.now().toISOString();
  clock.advanceTime({ days: 45 });

  const clientId = await organization.technician.applyCommand(buildAdjust(bin, -1, { occurred_at }));

  expect(await readExplanation(organization)).toMatchObject({
    penalty_a: 10,
    adjustments: [
      { id: deriveId(clientId, 0), occurred_at, expires_at: addDuration(occurred_at, { days: 75 }) },
    ],
  });
});

test.for([
  { reversedQty: 20, expected: 25 },
  { reversedQty: 40, expected: 0 },
])(
  'reversing $reversedQty of a loss of 40 from 100 makes A $expected',
  async ({ reversedQty, expected }, { server, organization }) => {
    const bin = await organization.createBin({ quantity: 100 });
    const movement = await applyMovement(organization, bin, buildAdjust(bin, -40));

    await organization.manager.applyCommand(buildReversal(movement, reversedQty));

    expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: expected });
  },
);

test('reversing an expired adjustment costs nothing', async ({ clock, organization }) => {
  const bin = await organization.createBin();
  const movement = await applyMovement(organization, bin, buildAdjust(bin, -1));
  clock.advanceTime({ days: 31 });

  await organization.manager.applyCommand(buildReversal(movement, 1));

  expect(await readExplanation(organization)).toMatchObject({ penalty_a: 0 });
});

test('doubling a cost halves A, because the adjustment keeps its cost', async ({ server, organization }) => {
  const bin = await organization.createBin({ quantity: 11, unit_cost: 2 });
  await organization.technician.applyCommand(buildAdjust(bin, -1));
  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 10 });

  await organization.manager.applyCommand({
    kind: 'update_product',
    product_id: bin.product_id,
    unit_cost: 4,
  });

  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 5 });
});

test("a technician's drop-off recalculates the warehouse", async ({ server, organization }) => {
  const { warehouseId } = organization;
  const warehouseBin = await organization.createBin({ location_id: warehouseId, quantity: 6 });
  await organization.manager.applyCommand(buildAdjust(warehouseBin, -1));
  expect(await waitForScore(server, organization, warehouseId)).toMatchObject({ penalty_a: 20 });

  await organization.technician.applyCommand(buildTransfer(await organization.createBin(), 5, warehouseId));

  expect(await waitForScore(server, organization, warehouseId)).toMatchObject({ penalty_a: 10 });
});
