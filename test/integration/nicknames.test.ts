import { randomUUID } from 'node:crypto';
import { ProductIndex } from '@fti/domain/search/product-index';
import { WordFilter } from '@fti/domain/search/word-filter';
import { listBinViews } from '@fti/mobile/data/queries/bins';
import { getBinSearchFields } from '@fti/mobile/data/queries/search-fields';
import { matchToCatalog } from '@fti/server/features/receipts/match-to-catalog';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  /** A bin whose part has the nickname "big red". */
  async bin({ organization }, provide) {
    const bin = await organization.createBin({ name: 'Toilet flapper' });
    await organization.createBin({ name: 'Wax ring' });
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id: bin.product_id,
      nicknames: ['big red'],
    });
    await provide(bin);
  },
});

async function searchProductIds(organization, query) {
  const { snapshot } = await createSyncedDevice(organization.technician);
  return new ProductIndex().searchProducts(snapshot, query, { limit: 10 }).map(({ product }) => product.id);
}

async function matchDescription(server, organization, description) {
  const reading = { vendor_text: null, lines: [{ description, code: null, qty: 1, unit_cost: 1 }] };
  const { lines } = await matchToCatalog(server.services.database, organization.id, reading);
  return lines[0].product_id;
}

test("a technician's search finds a part by its nickname", async ({ organization, bin }) => {
  expect(await searchProductIds(organization, 'big red')).toEqual([bin.product_id]);
});

test('a filter finds a bin by the nickname of its part', async ({ organization, bin }) => {
  const { snapshot } = await createSyncedDevice(organization.technician);
  const views = listBinViews(snapshot, { location_id: organization.vanId });

  const matches = new WordFilter(views, (view) => getBinSearchFields(view, snapshot)).filterItems('big red');

  expect(matches).toMatchObject([{ bin: { id: bin.id } }]);
});

test("a merged part's nickname finds only the part that stayed", async ({ organization, bin }) => {
  const keptId = await organization.createProduct({ name: 'Flapper, 3 in.' });

  await organization.manager.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: bin.product_id,
    product_id: keptId,
  });

  expect(await searchProductIds(organization, 'big red')).toEqual([keptId]);
});

test('a receipt line is matched by a nickname', async ({ server, organization, bin }) => {
  expect(await matchDescription(server, organization, 'BIG RED')).toBe(bin.product_id);
});

test('a removed nickname no longer matches a receipt line', async ({ server, organization, bin }) => {
  await matchDescription(server, organization, 'BIG RED');

  await organization.manager.applyCommand({
    kind: 'update_product',
    product_id: bin.product_id,
    nicknames: [],
  });

  expect(await matchDescription(server, organization, 'BIG RED')).toBeNull();
});

test('a new part can have nicknames', async ({ organization }) => {
  const productId = await organization.createProduct({ name: 'Float switch', nicknames: ['ceiling saver'] });

  expect(await searchProductIds(organization, 'ceiling saver')).toEqual([productId]);
});

test('a technician cannot give a new part nicknames', async ({ organization }) => {
  const result = await organization.technician.pushCommand({
    kind: 'create_product',
    product_id: randomUUID(),
    name: 'Float switch',
    unit_cost: 16,
    off_catalog: true,
    nicknames: ['ceiling saver'],
  });

  expect(result.status).toBe('rejected');
});
