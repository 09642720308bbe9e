import { expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { applyMovement, buildReversal, createIssuedBin } from '../support/movement-commands';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { readInvestigation, readInvestigationPage } from '../support/reports';
import { createTestOrganization } from '../support/test-organization';

/** Returns the `qty_delta` of each movement that matches `filter`, smallest first. */
async function findDeltas(organization, filter) {
  return (await readInvestigation(organization, filter))
    .map(({ qty_delta }) => qty_delta)
    .sort((left, right) => left - right);
}

async function readBalances(organization, filter) {
  return (await readInvestigation(organization, filter)).map(({ balance }) => balance);
}

test('a technician is refused, even for their own van', async ({ organization }) => {
  const response = await organization.technician.request(
    'GET',
    `/api/investigation?location_id=${organization.vanId}`,
  );
  expect(response.statusCode).toBe(403);
});

test("another organization's bin has no movements", async ({ server, organization }) => {
  const bin = await organization.createBin();
  expect(await findDeltas(await createTestOrganization(server), { bin_id: bin.id })).toEqual([]);
});

test('location, person, type and reason each narrow the list', async ({ organization }) => {
  const { technician, manager, vanId, otherVanId } = organization;
  const bin = await organization.createBin({ quantity: 20 });
  await organization.createBin({ location_id: otherVanId, quantity: 30 });
  await technician.pushCommands([buildIssue(bin, 1), buildAdjust(bin, -2, { reason: 'lost' })]);
  await manager.applyCommand(buildAdjust(bin, -3));

  expect(await findDeltas(organization, {})).toEqual([-3, -2, -1, 20, 30]);
  expect(await findDeltas(organization, { location_id: vanId })).toEqual([-3, -2, -1, 20]);
  expect(await findDeltas(organization, { member_id: technician.id })).toEqual([-2, -1]);
  expect(await findDeltas(organization, { type: 'adjustments' })).toEqual([-3, -2]);
  expect(await findDeltas(organization, { reason: 'lost' })).toEqual([-2]);
  expect(await findDeltas(organization, { type: 'adjust', member_id: manager.id })).toEqual([-3]);
});

test('a part includes the history of a duplicate that was merged into it', async ({ organization }) => {
  const { bin: duplicateBin } = await createIssuedBin(organization);
  await createIssuedBin(organization);
  const product_id = await organization.createProduct();
  await organization.manager.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: duplicateBin.product_id,
    product_id,
  });
  expect(await findDeltas(organization, { product_id, type: 'issue' })).toEqual([-3]);
});

test('an issue is found under its corrected property and job number only', async ({ organization }) => {
  const { movement } = await createIssuedBin(organization, {
    property_id: organization.propertyId,
    job_number: 'A1',
  });
  const property_id = await organization.createProperty('Unit 9');
  await organization.technician.applyCommand({
    kind: 'correct_issue',
    issue_id: movement.issue_id,
    property_id,
    job_number: 'B2',
  });

  expect(await findDeltas(organization, { property_id, job_number: 'b2' })).toEqual([-3]);
  expect(await findDeltas(organization, { property_id: organization.propertyId })).toEqual([]);
  expect(await findDeltas(organization, { job_number: 'A1' })).toEqual([]);
});

test('the property "none" finds only issues that lack one', async ({ organization }) => {
  const { bin } = await createIssuedBin(organization);
  await organization.technician.applyCommand(buildIssue(bin, 1, { property_id: organization.propertyId }));
  expect(await findDeltas(organization, { property_id: 'none' })).toEqual([-3]);
});

test('a vendor is found under any of its spellings', async ({ organization }) => {
  for (const [vendor_text, qty] of [
    ['THE SUPPLY DEPOT #4', 1],
    ['Ace', 2],
  ]) {
    const receipt = await createReadReceipt(organization, {
      vendor_text,
      lines: [{ description: 'Tape', qty, unit_cost: 1 }],
    });
    await organization.technician.applyCommand(buildAcceptReceipt(receipt));
  }
  expect(await findDeltas(organization, { vendor: 'Supply Depot' })).toEqual([1]);
});

test('paging through movements of one instant returns each once', async ({ organization }) => {
  const productIds = [await organization.createProduct(), await organization.createProduct()];
  const lines = Array.from({ length: 121 }, (_value, index) => ({
    product_id: productIds[index % 2],
    code: `A${index}`,
    opening_qty: 1,
  }));
  await organization.manager.applyCommand({ kind: 'set_bins', location_id: organization.vanId, lines });
  const ids = (await readInvestigation(organization)).map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([121, 121]);
});

test('a running balance continues across pages', async ({ organization, clock }) => {
  const bin = await organization.createBin({ quantity: 120 });
  clock.advanceTime({ minutes: 5 });
  await organization.technician.pushCommands(new Array(120).fill(buildIssue(bin, 1)));
  expect(await readBalances(organization, { bin_id: bin.id })).toEqual(
    Array.from({ length: 121 }, (_value, index) => index),
  );
});

test('a balance includes the movements that the filter hides', async ({ organization }) => {
  const { bin } = await createIssuedBin(organization);
  await organization.technician.applyCommand(buildAdjust(bin, 10));
  await organization.technician.applyCommand(buildIssue(bin, 1));
  const filter = { location_id: bin.location_id, product_id: bin.product_id, type: 'issue' };
  expect(await readBalances(organization, filter)).toEqual([11, 2]);
});

test('a late issue stands before the count that included it', async ({ organization, clock }) => {
  const bin = await organization.createBin({ quantity: 12 });
  clock.advanceTime({ minutes: 5 });
  await organization.technician.applyCommand(buildCount(bin, 10, clock.now().toISOString()));
  await organization.technician.applyCommand(buildIssue(bin, 2));
  const movements = await readInvestigation(organization, { bin_id: bin.id });
  expect(movements.map(({ type, balance }) => `${type} ${balance}`)).toEqual([
    'count_adjust 10',
    'count_adjust 8',
    'issue 10',
    'receive 12',
  ]);
});

test('a page includes the reversals that its filter hides', async ({ organization }) => {
  const bin = await organization.createBin();
  const adjustment = await applyMovement(organization, bin, buildAdjust(bin, -2));
  await organization.manager.applyCommand(buildReversal(adjustment, 1));
  const page = await readInvestigationPage(organization, { member_id: organization.technician.id });
  expect(page.reversals).toMatchObject([{ reverses_movement_id: adjustment.id }]);
});
