import { deriveId } from '@fti/domain/ids';
import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { readExplanation, waitForScore } from '../support/scores';

/** Issues 3 of a new part, and returns the issue's id. */
async function createIssue(organization, fields = {}) {
  return organization.technician.applyCommand(buildIssue(await organization.createBin(), 3, fields));
}

function reduceIssue({ technician }, issue_id, qty) {
  return technician.applyCommand({
    kind: 'correct_issue',
    issue_id,
    lines: [{ movement_id: deriveId(issue_id, 0), qty }],
  });
}

test('an issue of two parts with no property counts once', async ({ server, organization }) => {
  const bins = [await organization.createBin(), await organization.createBin({ name: 'Tee' })];
  const lines = bins.map((bin) => ({ bin_id: bin.id, qty: 1 }));

  await organization.technician.applyCommand({ kind: 'issue', property_id: null, lines });

  expect(await waitForScore(server, organization)).toMatchObject({ score: 97, penalty_b: 3 });
});

test('supplying the property days later clears the issue', async ({ server, clock, organization }) => {
  const issue_id = await createIssue(organization);
  expect(await waitForScore(server, organization)).toMatchObject({ penalty_b: 3 });
  clock.advanceTime({ days: 3 });

  await organization.technician.applyCommand({
    kind: 'correct_issue',
    issue_id,
    property_id: organization.propertyId,
    lines: [],
  });

  expect(await waitForScore(server, organization)).toMatchObject({ penalty_b: 0 });
});

test('an issue that is undone at once needs no property', async ({ organization }) => {
  await reduceIssue(organization, await createIssue(organization), 0);

  expect(await readExplanation(organization)).toMatchObject({ penalty_b: 0 });
});

test.for([
  { delay: { hours: 24 }, qty: 2, expected: 0 },
  { delay: { hours: 24, milliseconds: 1 }, qty: 2, expected: 3 },
  { delay: { hours: 25 }, qty: 0, expected: 3 },
])(
  'a reduction to $qty after $delay makes B $expected',
  async ({ delay, qty, expected }, { server, clock, organization }) => {
    const issueId = await createIssue(organization, { property_id: organization.propertyId });
    clock.advanceTime(delay);

    await reduceIssue(organization, issueId, qty);

    expect(await waitForScore(server, organization)).toMatchObject({ penalty_b: expected });
  },
);

test('an issue with no property and a late reduction counts once', async ({ clock, organization }) => {
  const issueId = await createIssue(organization);
  clock.advanceTime({ days: 2 });

  await reduceIssue(organization, issueId, 2);

  expect(await readExplanation(organization)).toMatchObject({
    penalty_b: 3,
    issues: [{ id: issueId, is_missing_property: true, is_reduced_late: true }],
  });
});

test.for([
  { age: { days: 30, milliseconds: -1 }, expected: 3 },
  { age: { days: 30 }, expected: 0 },
])(
  "after $age an old issue's reduction makes B $expected",
  async ({ age, expected }, { clock, organization }) => {
    const issueId = await createIssue(organization);
    clock.advanceTime({ days: 40 });
    await reduceIssue(organization, issueId, 2);

    clock.advanceTime(age);

    expect(await readExplanation(organization)).toMatchObject({ penalty_b: expected });
  },
);

test('a backdated issue with no property counts', async ({ clock, organization }) => {
  const occurred_at = clock.now().toISOString();
  clock.advanceTime({ days: 45 });

  await createIssue(organization, { occurred_at });

  expect(await readExplanation(organization)).toMatchObject({ penalty_b: 3, issues: [{ occurred_at }] });
});
