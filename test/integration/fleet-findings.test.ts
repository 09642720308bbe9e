import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { takeTimestamp, test as baseTest } from '../support/counts';
import { readAttentionItems } from '../support/fleet';
import { applyMovement, buildCorrection, buildReversal, buildTransfer } from '../support/movement-commands';

/** Two of this bin's parts are exactly a large movement. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ quantity: 12, unit_cost: 50 })),
});

function buildReview({ id }) {
  return { kind: 'review_movement', movement_id: id, note: 'Left on site' };
}

describe('issues with no property', () => {
  const readItems = (organization) => readAttentionItems(organization, 'issues_without_property');

  test('are grouped by van, and name the largest', async ({ organization, technician, bin }) => {
    await technician.applyCommand(buildIssue(bin, 1));
    const largestId = await technician.applyCommand(buildIssue(bin, 3));
    await technician.applyCommand(buildIssue(bin, 5, { property_id: organization.propertyId }));

    expect(await readItems(organization)).toMatchObject([
      { locationId: organization.vanId, recordCount: 2, value: 200, recordId: largestId },
    ]);
  });

  test('are listed until the property is added', async ({ organization, technician, bin }) => {
    const issue_id = await technician.applyCommand(buildIssue(bin, 1));
    expect(await readItems(organization)).toHaveLength(1);

    await technician.applyCommand({
      kind: 'correct_issue',
      issue_id,
      property_id: organization.propertyId,
      lines: [],
    });

    expect(await readItems(organization)).toEqual([]);
  });

  test('exclude an undone issue', async ({ organization, technician, bin }) => {
    const movement = await applyMovement(organization, bin, buildIssue(bin, 1));

    await technician.applyCommand(buildCorrection(movement, 0));

    expect(await readItems(organization)).toEqual([]);
  });
});

describe('large adjustments', () => {
  const readItems = (organization) => readAttentionItems(organization, 'large_adjustments');

  test('start at a value of 100, lost or found', async ({ organization, technician, bin }) => {
    await technician.pushCommands([-2, 2, -1.99].map((delta) => buildAdjust(bin, delta)));

    expect(await readItems(organization)).toMatchObject([{ recordCount: 2, value: 200 }]);
  });

  test('are listed until reviewed', async ({ organization, bin }) => {
    const movement = await applyMovement(organization, bin, buildAdjust(bin, -3));
    expect(await readItems(organization)).toMatchObject([{ recordId: movement.id, value: 150 }]);

    await organization.manager.applyCommand(buildReview(movement));

    expect(await readItems(organization)).toEqual([]);
  });

  test('are net of reversals', async ({ organization, bin }) => {
    const movement = await applyMovement(organization, bin, buildAdjust(bin, -3));

    await organization.manager.applyCommand(buildReversal(movement, 2));

    expect(await readItems(organization)).toEqual([]);
  });

  test("include a count's variance until it is reviewed", async ({ organization, bin, clock }) => {
    const movement = await applyMovement(organization, bin, buildCount(bin, 8, takeTimestamp(clock)));
    expect(await readItems(organization)).toMatchObject([{ recordId: movement.id, value: 200 }]);

    await organization.manager.applyCommand(buildReview(movement));

    expect(await readItems(organization)).toEqual([]);
  });

  test('exclude a variance that a late issue explains', async ({ organization, technician, bin, clock }) => {
    const issuedAt = takeTimestamp(clock);
    await organization.manager.applyCommand(buildCount(bin, 8, takeTimestamp(clock)));

    await technician.applyCommand(buildIssue(bin, 4, { occurred_at: issuedAt }));

    expect(await readItems(organization)).toEqual([]);
  });
});

describe('large drop-offs', () => {
  const readItems = (organization) => readAttentionItems(organization, 'large_drop_offs');

  async function dropOff(organization, bin, qty, member = organization.technician) {
    const client_id = await member.applyCommand(buildTransfer(bin, qty, organization.warehouseId));
    return (await organization.findRows('movements', { client_id, type: 'transfer_in' }))[0];
  }

  test('are listed under their van until the destination is counted', async ({
    organization,
    bin,
    clock,
  }) => {
    const movement = await dropOff(organization, bin, 3);
    expect(await readItems(organization)).toMatchObject([
      { locationId: organization.vanId, recordId: movement.id, value: 150 },
    ]);

    const warehouseBin = await organization.getRow('bins', movement.bin_id);
    await organization.manager.applyCommand(buildCount(warehouseBin, 3, takeTimestamp(clock)));

    expect(await readItems(organization)).toEqual([]);
  });

  test('are net of reversals', async ({ organization, bin }) => {
    await organization.manager.applyCommand(buildReversal(await dropOff(organization, bin, 3), 2));

    expect(await readItems(organization)).toEqual([]);
  });

  test("exclude a manager's transfer", async ({ organization, bin }) => {
    await dropOff(organization, bin, 3, organization.manager);

    expect(await readItems(organization)).toEqual([]);
  });
});

describe('abandoned counts', () => {
  const readItems = (organization) => readAttentionItems(organization, 'abandoned_counts');

  test('exclude a count that is still being reviewed', async ({ organization, technician, bin, clock }) => {
    await technician.applyCommand(buildCount(bin, 9, takeTimestamp(clock), { kind: 'submit_count' }));

    clock.advanceTime({ minutes: 30 });

    expect(await readItems(organization)).toEqual([]);
  });

  test('are listed until their bins are counted again', async ({ organization, technician, bin, clock }) => {
    const countId = await technician.applyCommand(
      buildCount(bin, 9, takeTimestamp(clock), { kind: 'submit_count' }),
    );
    clock.advanceTime({ minutes: 31 });
    expect(await readItems(organization)).toMatchObject([{ recordId: countId, value: 150 }]);

    await technician.applyCommand(buildCount(bin, 12, takeTimestamp(clock)));

    expect(await readItems(organization)).toEqual([]);
  });
});
