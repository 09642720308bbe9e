import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildCorrection, createIssuedBin } from '../support/movement-commands';
import { readExplanation, waitForScore } from '../support/scores';

test('an issue of two parts with no property counts once', async ({ server, organization }) => {
  const bins = [await organization.createBin(), await organization.createBin({ name: 'Tee' })];
  const lines = bins.map((bin) => ({ bin_id: bin.id, qty: 1 }));

  await organization.technician.applyCommand({ kind: 'issue', property_id: null, lines });

  expect(await waitForScore(server, organization)).toMatchObject({ score: 97, penalty_b: 3 });
});

test('supplying the property days later clears the issue', async ({ server, clock, organization }) => {
  const { movement } = await createIssuedBin(organization);
  expect(await waitForScore(server, organization)).toMatchObject({ penalty_b: 3 });
  clock.advanceTime({ days: 3 });

  await organization.technician.applyCommand({
    kind: 'correct_issue',
    issue_id: movement.issue_id,
    property_id: organization.propertyId,
    lines: [],
  });

  expect(await waitForScore(server, organization)).toMatchObject({ penalty_b: 0 });
});

test('an issue that is undone at once needs no property', async ({ organization }) => {
  const { movement } = await createIssuedBin(organization);

  await organization.technician.applyCommand(buildCorrection(movement, 0));

  expect(await readExplanation(organization)).toMatchObject({ penalty_b: 0 });
});

test.for([
  { delay: { hours: 24 }, qty: 2, expected: 0 },
  { delay: { hours: 24, milliseconds: 1 }, qty: 2, expected: 3 },
  { delay: { hours: 25 }, qty: 0, expected: 3 },
])(
  'a reduction to $qty after $delay makes B $expected',
  async ({ delay, qty, expected }, { server, clock, organization }) => {
    const { movement } = await createIssuedBin(organization, { property_id: organization.propertyId });
    clock.advanceTime(delay);

    await organization.technician.applyCommand(buildCorrection(movement, qty));

    expect(await waitForScore(server, organization)).toMatchObject({ penalty_b: expected });
  },
);

test('an issue with no property and a late reduction counts once', async ({ clock, organization }) => {
  const { movement } = await createIssuedBin(organization);
  clock.advanceTime({ days: 2 });

  await organization.technician.applyCommand(buildCorrection(movement, 2));

  expect(await readExplanation(organization)).toMatchObject({
    penalty_b: 3,
    issues: [{ id: movement.issue_id, is_missing_property: true, is_reduced_late: true }],
  });
});

test.for([
  { age: { days: 30, milliseconds: -1 }, expected: 3 },
  { age: { days: 30 }, expected: 0 },
])(
  "after $age an old issue's reduction makes B $expected",
  async ({ age, expected }, { clock, organization }) => {
    const { movement } = await createIssuedBin(organization);
    clock.advanceTime({ days: 40 });
    await organization.technician.applyCommand(buildCorrection(movement, 2));

    clock.advanceTime(age);

    expect(await readExplanation(organization)).toMatchObject({ penalty_b: expected });
  },
);

test('a backdated issue with no property counts', async ({ clock, organization }) => {
  const occurred_at = clock.now().toISOString();
  clock.advanceTime({ days: 45 });

  await createIssuedBin(organization, { occurred_at });

  expect(await readExplanation(organization)).toMatchObject({ penalty_b: 3, issues: [{ occurred_at }] });
});
