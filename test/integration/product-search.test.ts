import { randomUUID } from 'node:crypto';
import { retryPendingErasures } from '@fti/mobile/data/member-store';
import { MIN_UNSAVED_ROW_COUNT, ProductIndexer } from '@fti/mobile/data/product-indexer';
import { calculateSearchPriorities, listSuggestedProducts } from '@fti/mobile/data/queries/products';
import { describe, expect } from 'vitest';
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
    const indexer = new ProductIndexer(device.client.replica, device.client.searchIndexStore);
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

describe('the stored index', () => {
  const readStorage = (device) => Array.from(device.savedDatabases.values()).join();

  /** Resolves to the number of rows that had to be indexed. */
  async function runIndexer({ client }) {
    const indexer = new ProductIndexer(client.replica, client.searchIndexStore);
    const stopIndexing = indexer.startIndexing();
    await expect.poll(indexer.isCurrent.getValue).toBe(true);
    stopIndexing();
    return indexer.index.indexedRowCount;
  }

  test.beforeEach(async ({ organization, device }) => {
    await organization.manager.pushCommands(
      Array.from({ length: MIN_UNSAVED_ROW_COUNT }, (_value, number) => ({
        kind: 'create_product',
        product_id: randomUUID(),
        name: `Gasket ${number}`,
        unit_cost: 1,
        off_catalog: false,
      })),
    );
    await device.synchronize();
    await runIndexer(device);
    await device.restart();
  });

  test('leaves only the rows that changed since to be indexed', async ({ organization, device }) => {
    await organization.createProduct({ name: 'Union' });
    await device.synchronize();

    expect(await runIndexer(device)).toBe(1);
  });

  test('is built again by another version of the app', async ({ device }) => {
    device.platform.appVersion = '99.0.0';

    expect(await runIndexer(device)).toBe(device.snapshot.listRows('products').length);
  });

  test('is built again when it cannot be parsed', async ({ device }) => {
    for (const [name, text] of device.savedDatabases)
      device.savedDatabases.set(name, text.replace('titleTexts', String.raw`\"`));

    expect(await runIndexer(device)).toBe(device.snapshot.listRows('products').length);
  });

  test('is erased at sign-out', async ({ device }) => {
    await device.client.signOut();

    expect(readStorage(device)).not.toMatch(/gasket/i);
  });

  test('is erased later if the storage failed at sign-out', async ({ device }) => {
    device.isStorageFull = true;
    await device.client.signOut();
    device.isStorageFull = false;

    await retryPendingErasures(device.platform);

    expect(readStorage(device)).not.toMatch(/gasket/i);
  });
});
