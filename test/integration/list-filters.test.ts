import { randomUUID } from 'node:crypto';
import { WordFilter } from '@fti/domain/search/word-filter';
import { describe, expect } from 'vitest';
import { listBinViews } from '../../apps/mobile/src/data/queries/bins';
import { listDuplicates } from '../../apps/mobile/src/data/queries/duplicates';
import { listProperties } from '../../apps/mobile/src/data/queries/properties';
import {
  getBinSearchFields,
  getPropertySearchFields,
} from '../../apps/mobile/src/data/queries/search-fields';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  /** A bin whose part has absorbed OLD-77 by way of a second merge. */
  mergedBin: async ({ organization }, provide) => {
    const bin = await organization.createBin({ sku: 'PEX-EL-10' });
    const firstId = await organization.createProduct({ name: 'Bend', sku: 'OLD-77', barcode: 'BOX-777' });
    const secondId = await organization.createProduct({ name: 'Corner', sku: 'MID-1' });
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: firstId,
      product_id: secondId,
    });
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: secondId,
      product_id: bin.product_id,
    });
    await provide(bin);
  },
});

describe('filters', () => {
  test.for(['old-77', 'box-777'])(
    "a merged part's code %s finds its bin",
    async (query, { organization, mergedBin }) => {
      await organization.createBin({ name: 'Wax ring', sku: 'WAX' });
      const { snapshot } = await createSyncedDevice(organization.technician);
      const views = listBinViews(snapshot, { location_id: organization.vanId });

      const matches = new WordFilter(views, (view) => getBinSearchFields(view, snapshot)).filterItems(query);

      expect(matches).toMatchObject([{ bin: { id: mergedBin.id } }]);
    },
  );

  test("a merged property's label finds the one that stayed", async ({ organization }) => {
    await organization.manager.applyCommand({
      kind: 'merge_properties',
      duplicate_property_id: await organization.createProperty('Lopez house', ''),
      property_id: organization.propertyId,
    });
    const { snapshot } = await createSyncedDevice(organization.technician);

    const filter = new WordFilter(listProperties(snapshot), (property) =>
      getPropertySearchFields(property, snapshot),
    );

    expect(filter.filterItems('lopez')).toMatchObject([{ id: organization.propertyId }]);
  });
});

describe('duplicate warnings', () => {
  test("a merged part's SKU names the part that stayed", async ({ organization, mergedBin }) => {
    const { snapshot } = await createSyncedDevice(organization.manager);

    expect(listDuplicates(snapshot, { table: 'products', sku: 'old-77', barcode: '' })).toMatchObject([
      { id: mergedBin.product_id, field: 'SKU', isArchived: false },
    ]);
  });

  test('an edit is not warned of a name that it leaves unchanged', async ({ organization }) => {
    await organization.createProduct({ name: 'Wax ring' });
    const id = await organization.createProduct({ name: 'Wax ring' });
    const { snapshot } = await createSyncedDevice(organization.manager);

    expect(listDuplicates(snapshot, { table: 'products', id, name: 'Wax ring', barcode: '' })).toEqual([]);
  });

  test('a property that has not synced yet is warned of', async ({ organization }) => {
    const device = await createSyncedDevice(organization.technician);
    const fields = { label: 'Lopez house', address_text: '9 Birch Road' };

    await device.queueCommand({ kind: 'create_property', property_id: randomUUID(), ...fields });

    expect(listDuplicates(device.snapshot, { table: 'properties', ...fields })).toMatchObject([
      { title: 'Lopez house' },
    ]);
  });
});
