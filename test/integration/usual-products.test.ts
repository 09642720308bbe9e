import { listLikelyProducts, listUsualProducts } from '@fti/mobile/data/queries/usual-products';
import { undoIssue } from '@fti/mobile/data/undo-issue';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

async function listNames(listProducts, member, locationId) {
  const { snapshot } = await createSyncedDevice(member);
  return listProducts(snapshot, locationId).map(({ name }) => name);
}

describe('usual products', () => {
  const listUsualNames = ({ technician, vanId }) => listNames(listUsualProducts, technician, vanId);

  test('are ordered by how often they were issued, not by quantity', async ({ organization }) => {
    const pipeBin = await organization.createBin({ name: 'Pipe', quantity: 50 });
    const ringBin = await organization.createBin({ name: 'Wax ring' });
    for (const issue of [buildIssue(pipeBin, 40), buildIssue(ringBin, 1), buildIssue(ringBin, 1)])
      await organization.technician.applyCommand(issue);

    expect(await listUsualNames(organization)).toEqual(['Wax ring', 'Pipe']);
  });

  test("leave out another member's issues", async ({ organization }) => {
    await organization.manager.applyCommand(buildIssue(await organization.createBin(), 1));

    expect(await listUsualNames(organization)).toEqual([]);
  });

  test('leave out what the member issued from another location', async ({ organization }) => {
    const { manager, vanId, otherVanId } = organization;
    const { product_id } = await organization.createBin();
    await manager.applyCommand(
      buildIssue(await organization.createBin({ product_id, location_id: otherVanId }), 1),
    );

    expect(await listNames(listUsualProducts, manager, vanId)).toEqual([]);
  });

  test.for(['archive_product', 'archive_bin'])(
    'leave out a part after %s',
    async (kind, { organization }) => {
      const bin = await organization.createBin({ quantity: 1 });
      await organization.technician.applyCommand(buildIssue(bin, 1));
      const target = kind === 'archive_bin' ? { bin_id: bin.id } : { product_id: bin.product_id };

      await organization.manager.applyCommand({ kind, ...target, archived: true });

      expect(await listUsualNames(organization)).toEqual([]);
    },
  );

  test('name the part that a merge kept', async ({ organization }) => {
    const duplicateBin = await organization.createBin({ name: 'Wax rng' });
    const product_id = await organization.createProduct({ name: 'Wax ring' });
    await organization.technician.applyCommand(buildIssue(duplicateBin, 1));

    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: duplicateBin.product_id,
      product_id,
    });

    expect(await listUsualNames(organization)).toEqual(['Wax ring']);
  });

  test('leave out an issue that was undone', async ({ organization }) => {
    await organization.technician.applyCommand(buildIssue(await organization.createBin(), 1));
    const [issue] = await organization.findRows('issues');
    const device = await createSyncedDevice(organization.technician);

    await undoIssue(device.client, issue.id);

    expect(listUsualProducts(device.snapshot, organization.vanId)).toEqual([]);
  });
});

describe('likely products', () => {
  const listLikelyNames = ({ technician, vanId }) => listNames(listLikelyProducts, technician, vanId);

  test('start with what others issued from the van, and then the highest minimums', async ({
    organization,
  }) => {
    await organization.createBin({ name: 'Union', min_level: 1 });
    await organization.createBin({ name: 'Elbow', min_level: 10 });
    await organization.manager.applyCommand(
      buildIssue(await organization.createBin({ name: 'Wax ring' }), 1),
    );

    expect(await listLikelyNames(organization)).toEqual(['Wax ring', 'Elbow', 'Union']);
  });

  test('leave out what the van does not have in stock', async ({ organization }) => {
    await organization.createBin({ name: 'Union', location_id: organization.otherVanId });
    await organization.manager.applyCommand(buildIssue(await organization.createBin({ quantity: 1 }), 1));

    expect(await listLikelyNames(organization)).toEqual([]);
  });
});
