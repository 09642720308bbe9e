import { buildRowFilter } from '@fti/domain/wire/report-row-filter';
import { calculateShareTotal } from '@fti/domain/wire/reports';
import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { test } from '../support/fixtures';
import { readFleetActivity } from '../support/fleet';
import { applyMovement, buildCorrection, buildReversal, buildTransfer } from '../support/movement-commands';
import {
  ALL_DAYS,
  readInvestigation,
  readMovementTotals,
  readReportPreview,
  readReportRows,
} from '../support/reports';

async function listDeltas(organization, filter) {
  const movements = await readInvestigation(organization, {
    ...filter,
    sort: 'quantity',
    direction: 'ascending',
  });
  return movements.map(({ qty_delta }) => qty_delta);
}

/** Returns the quantities of the movements that each row of a report opens. */
async function listRowDeltas(organization, name, fields) {
  const query = { ...ALL_DAYS, ...fields };
  const rows = await readReportRows(organization, name, query);
  return Promise.all(rows.map((row) => listDeltas(organization, buildRowFilter(name, query, row))));
}

test('"No job number" opens only the issues without one', async ({ organization }) => {
  const bin = await organization.createBin();
  await organization.technician.pushCommands([
    buildIssue(bin, 1, { job_number: 'none' }),
    buildIssue(bin, 2),
  ]);
  expect(await listRowDeltas(organization, 'usage', { group_by: 'job' })).toEqual([[-1], [-2]]);
});

test.for(['reason', 'person'])(
  "losses by %s open a loss with a manager's reversal of it",
  async (group_by, { organization }) => {
    const bin = await organization.createBin();
    const loss = await applyMovement(organization, bin, buildAdjust(bin, -3, { reason: 'lost' }));
    await organization.manager.applyCommand(buildReversal(loss, 1));
    expect(await listRowDeltas(organization, 'losses', { group_by })).toEqual([[-3, 1]]);
  },
);

test("losses by person open a shortage with a colleague's late explanation of it", async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin();
  const occurred_at = takeTimestamp(clock);
  await organization.technician.applyCommand(buildCount(bin, 2, takeTimestamp(clock)));
  await organization.manager.applyCommand(buildIssue(bin, 1, { occurred_at }));
  expect(await listRowDeltas(organization, 'losses', { group_by: 'person' })).toEqual([[-3, 1]]);
});

test('a credit of $2 leaves a row of $4 at a share of 100%', async ({ organization, clock }) => {
  const bin = await organization.createBin();
  const issued = await applyMovement(organization, bin, buildIssue(bin, 1));
  clock.advanceTime({ days: 2 });
  await organization.technician.pushCommands([
    buildCorrection(issued, 0),
    buildIssue(bin, 2, { property_id: organization.propertyId }),
  ]);
  const from = clock.now().toISOString().slice(0, 10);
  const preview = await readReportPreview(organization, 'usage', { from, group_by: 'property' });
  expect([preview.totals.value, calculateShareTotal(preview, 'value')]).toEqual([2, 4]);
});

describe('with $120 lost, $40 found, and a reversed loss of $400 from 35 days ago', () => {
  async function readLosses(organization, clock) {
    const bin = await organization.createBin({ quantity: 20, unit_cost: 40 });
    const oldLoss = await applyMovement(organization, bin, buildAdjust(bin, -10));
    clock.advanceTime({ days: 35 });
    await organization.technician.pushCommands([buildAdjust(bin, -3), buildAdjust(bin, 1)]);
    await organization.manager.applyCommand(buildReversal(oldLoss, 10));
    return (await readFleetActivity(organization)).losses;
  }

  test('Home has lost $120 in 30 days', async ({ organization, clock }) => {
    expect((await readLosses(organization, clock)).total).toBe(120);
  });

  test('that figure opens only the recent loss', async ({ organization, clock }) => {
    const { period } = await readLosses(organization, clock);
    expect(await listDeltas(organization, { ...period, type: 'losses' })).toEqual([-3]);
  });
});

describe('a finding on Home', () => {
  async function listFindingDeltas(organization, finding) {
    const { location_id, value } = (await readFleetActivity(organization)).findings.find(
      ({ kind }) => kind === finding,
    );
    const totals = await readMovementTotals(organization, { finding, location_id });
    expect(Math.abs(totals.value)).toBe(value);
    return listDeltas(organization, { finding, location_id });
  }

  test('opens its issues with no property, and no expired, undone or assigned one', async ({
    organization,
    clock,
  }) => {
    const { technician, propertyId } = organization;
    const bin = await organization.createBin({ quantity: 50 });
    await technician.applyCommand(buildIssue(bin, 9));
    clock.advanceTime({ days: 31 });
    const undone = await applyMovement(organization, bin, buildIssue(bin, 8));
    await technician.pushCommands([
      buildCorrection(undone, 0),
      buildIssue(bin, 7, { property_id: propertyId }),
      buildIssue(bin, 2),
      buildIssue(bin, 1),
    ]);
    expect(await listFindingDeltas(organization, 'issues_without_property')).toEqual([-2, -1]);
  });

  test('opens its large adjustments with their reversals', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 500 });
    const loss = await applyMovement(organization, bin, buildAdjust(bin, -200));
    await organization.manager.pushCommands([
      buildReversal(loss, 10),
      buildAdjust(bin, -100),
      buildAdjust(bin, -1),
    ]);
    expect(await listFindingDeltas(organization, 'large_adjustments')).toEqual([-200, -100, 10]);
  });

  test('opens its large drop-offs where they arrived', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 500 });
    await organization.technician.pushCommands(
      [200, 100, 1].map((qty) => buildTransfer(bin, qty, organization.warehouseId)),
    );
    expect(await listFindingDeltas(organization, 'large_drop_offs')).toEqual([100, 200]);
  });
});

describe('an issue of 30 before 60 issues of 1', () => {
  async function issueParts(organization, clock) {
    const bin = await organization.createBin({ quantity: 100 });
    await organization.technician.applyCommand(buildIssue(bin, 30));
    clock.advanceTime({ minutes: 1 });
    await organization.technician.pushCommands(Array.from({ length: 60 }, () => buildIssue(bin, 1)));
    return bin;
  }

  test('is first by value, and the pages hold each movement once', async ({ organization, clock }) => {
    const bin = await issueParts(organization, clock);
    const movements = await readInvestigation(organization, {
      bin_id: bin.id,
      sort: 'value',
      direction: 'ascending',
    });
    expect(movements[0]).toMatchObject({ qty_delta: -30, balance: 70 });
    expect([movements.length, new Set(movements.map(({ id }) => id)).size]).toEqual([62, 62]);
  });

  test('is in the total', async ({ organization, clock }) => {
    await issueParts(organization, clock);
    expect(await readMovementTotals(organization, { type: 'issue' })).toEqual({
      movement_count: 61,
      quantity: null,
      in_value: 0,
      out_value: 180,
      value: -180,
    });
  });
});

test.for([
  ['part', [3, 1, 2]],
  ['location', [2, 3, 1]],
])('movements sort by %s name', async ([sort, expectedDeltas], { organization }) => {
  await organization.createBin({
    location_id: await organization.createLocation('Van 10'),
    name: 'cap',
    quantity: 1,
  });
  await organization.createBin({ name: 'Tee', quantity: 2 });
  await organization.createBin({ location_id: organization.otherVanId, name: 'Bend', quantity: 3 });
  const movements = await readInvestigation(organization, { sort, direction: 'ascending' });
  expect(movements.map(({ qty_delta }) => qty_delta)).toEqual(expectedDeltas);
});
