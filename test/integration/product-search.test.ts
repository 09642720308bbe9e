import { ProductIndexer } from '@fti/mobile/data/product-indexer';
import { calculateSearchPriorities, listSuggestedProducts } from '@fti/mobile/data/queries/products';
import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  async device({ organization }, provide) {
    await organization.createProduct({ name: 'Tee' });
    await organization.createBin({ name: 'Brass tee' });
    const usedBin = await organization.createBin({ name: 'Wrought copper tee' });
    await organization.technician.applyCommand(buildIssue(usedBin, 1));
    await provide(await createSyncedDevice(organization.technician));
  },
  async indexer({ device }, provide) {
    const indexer = new ProductIndexer(device.client.replica.snapshot);
    const stopIndexing = indexer.startIndexing();
    await provide(indexer);
    stopIndexing();
  },
});

test('among equal matches, used parts precede stocked parts and then the rest', ({
  organization,
  device,
  indexer,
}) => {
  const priorities = calculateSearchPriorities(device.snapshot, organization.vanId);

  const matches = indexer.index.searchProducts(device.snapshot, 'tee', { limit: 10, priorities });

  expect(matches.map(({ product }) => product.name)).toEqual(['Wrought copper tee', 'Brass tee', 'Tee']);
});

test('before any typing, the usual parts come first', ({ organization, device }) => {
  expect(listSuggestedProducts(device.snapshot, organization.vanId)).toMatchObject([
    { heading: 'Your usual parts', product: { name: 'Wrought copper tee' } },
    { heading: 'Stocked in Van 1', product: { name: 'Brass tee' } },
    { heading: 'From the catalog', product: { name: 'Tee' } },
  ]);
});

test('the index catches up with a pull by itself', async ({ organization, device, indexer }) => {
  await expect.poll(indexer.isCurrent.getValue).toBe(true);
  const states = [];
  indexer.isCurrent.subscribe(() => states.push(indexer.isCurrent.getValue()));

  await organization.createProduct({ name: 'Union' });
  await device.synchronize();

  await expect.poll(() => states).toEqual([false, true]);
});
