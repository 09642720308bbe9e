import { expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';

async function readUsage({ manager, vanId }, locationId = vanId) {
  return (await manager.request('GET', `/api/locations/${locationId}/usage`)).json();
}

test('usage is summed by week, without losses or issues older than 13 weeks', async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin({ quantity: 100 });
  await organization.technician.applyCommand(buildIssue(bin, 50));
  clock.advanceTime({ weeks: 10 });
  await organization.technician.applyCommand(buildIssue(bin, 4));
  clock.advanceTime({ days: 30 });
  await organization.technician.pushCommands([buildIssue(bin, 1), buildIssue(bin, 2), buildAdjust(bin, -9)]);

  expect(await readUsage(organization)).toEqual({
    week_count: 5,
    products: [{ product_id: bin.product_id, weekly_quantities: [3, 4] }],
  });
});

test('a correction lowers the usage', async ({ organization }) => {
  const issue_id = await organization.technician.applyCommand(buildIssue(await organization.createBin(), 4));
  const [movement] = await organization.findRows('movements', { issue_id });

  await organization.technician.applyCommand({
    kind: 'correct_issue',
    issue_id,
    lines: [{ movement_id: movement.id, qty: 1 }],
  });

  expect((await readUsage(organization)).products).toMatchObject([{ weekly_quantities: [1] }]);
});

test("a merged part's usage counts toward the part that stays", async ({ organization }) => {
  const [bin, duplicateBin] = [await organization.createBin(), await organization.createBin()];
  await organization.technician.pushCommands([buildIssue(bin, 1), buildIssue(duplicateBin, 2)]);

  await organization.manager.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: duplicateBin.product_id,
    product_id: bin.product_id,
  });

  expect((await readUsage(organization)).products).toContainEqual({
    product_id: bin.product_id,
    weekly_quantities: [3],
  });
});

test("a warehouse's usage includes what it supplied to vans", async ({ organization }) => {
  const { manager, warehouseId, vanId } = organization;
  const bin = await organization.createBin({ location_id: warehouseId });

  await manager.applyCommand({
    kind: 'transfer',
    to_location_id: vanId,
    lines: [{ bin_id: bin.id, qty: 3 }],
  });

  expect((await readUsage(organization, warehouseId)).products).toMatchObject([{ weekly_quantities: [3] }]);
});
