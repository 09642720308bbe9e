import { randomUUID } from 'node:crypto';
import { POLL_ROW_LIMIT } from '@fti/server/features/sync/changed-rows';
import { describe, expect } from 'vitest';
import { createProducts } from '../support/catalog';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice, TestDevice } from '../support/test-device';

/** More than one small page. */
const PRODUCT_COUNT = 600;

/** Runs one exchange, which leaves the catalog's pages for later. */
const pullOnce = (device) => device.client.sync.synchronize();
const getPercent = (device) => device.client.replica.catalogPercent.getValue();
const countProducts = (device) => device.snapshot.listRows('products').length;

/** `device` has pulled once. It lists its `requestedUrls`, and awaits its `beforeRequest` and `afterRequest`. */
const test = baseTest.extend({
  productIds: async ({ organization }, provide) => provide(await createProducts(organization, PRODUCT_COUNT)),
  bin: async ({ organization, productIds: _productIds }, provide) => provide(await organization.createBin()),
  device: async ({ server, organization, bin: _bin }, provide) => {
    const device = new TestDevice(server.url, {
      clock: server.clock,
      fetch: async (url, init) => {
        device.requestedUrls.push(url);
        await device.beforeRequest?.(url);
        const response = await fetch(url, init);
        await device.afterRequest?.(url);
        return response;
      },
    });
    device.requestedUrls = [];
    await device.signIn(organization.technician);
    await pullOnce(device);
    await provide(device);
  },
});

describe('before the catalog has arrived', () => {
  test("the phone holds the van's parts and no others", ({ device, bin }) => {
    expect(device.snapshot.listRows('products').map(({ id }) => id)).toEqual([bin.product_id]);
    expect(getPercent(device)).toBe(0);
  });

  test('the background sync completes it', async ({ device }) => {
    await device.client.flushChanges();

    expect([countProducts(device), getPercent(device)]).toEqual([PRODUCT_COUNT + 1, undefined]);
  });

  test('an issue is sent and settled', async ({ organization, device, bin }) => {
    await device.queueCommand(buildIssue(bin, 2));
    await pullOnce(device);

    expect([device.getQuantity(bin), await organization.getQuantity(bin)]).toEqual([3, 3]);
    expect(device.snapshot.pendingCommands).toEqual([]);
  });

  test('a property created on the phone stays once it is settled', async ({ device }) => {
    const property_id = randomUUID();
    await device.queueCommand({ kind: 'create_property', property_id, label: 'Lopez', address_text: '' });
    await pullOnce(device);

    expect(device.snapshot.getRow('properties', property_id)).toMatchObject({
      label: 'Lopez',
      version: expect.any(Number),
    });
  });

  test('a bin that is added to the van comes with its part', async ({ organization, device, productIds }) => {
    await organization.createBin({ product_id: productIds[7] });
    await pullOnce(device);

    expect(device.snapshot.getRow('products', productIds[7])).toMatchObject({ name: 'Fitting 7' });
  });
});

test('the catalog follows, and is then complete', async ({ device }) => {
  await device.synchronize();

  expect([countProducts(device), getPercent(device)]).toEqual([PRODUCT_COUNT + 1, undefined]);
});

test('the pages that have arrived outlast a restart', async ({ device }) => {
  device.beforeRequest = (url) => url.includes('limit=5000') && Promise.reject(new TypeError('No signal'));
  await device.client.sync.downloadCatalog();

  await device.restart();

  expect([countProducts(device), getPercent(device)]).toEqual([500, 83]);
});

test('a page that arrives late does not undo a newer change of a part', async ({
  organization,
  device,
  productIds,
}) => {
  const [product_id] = productIds.toSorted();
  device.afterRequest = async (url) => {
    if (!url.includes('/sync/catalog')) return;
    device.afterRequest = undefined;
    await organization.manager.applyCommand({ kind: 'update_product', product_id, name: 'Renamed' });
    await organization.createBin({ product_id });
    await pullOnce(device);
  };
  device.beforeRequest = (url) => url.includes('limit=5000') && Promise.reject(new TypeError('No signal'));

  await device.client.sync.downloadCatalog();

  expect(device.snapshot.getRow('products', product_id).name).toBe('Renamed');
});

test('a phone that gets cached pages still gets a later change', async ({
  organization,
  device,
  productIds,
}) => {
  await device.synchronize();
  await organization.manager.applyCommand({
    kind: 'update_product',
    product_id: productIds[0],
    name: 'Renamed',
  });

  const otherDevice = await createSyncedDevice(organization.otherTechnician);

  expect(otherDevice.snapshot.getRow('products', productIds[0]).name).toBe('Renamed');
});

test('a reassignment keeps the catalog and drops the old van', async ({ organization, device }) => {
  await device.synchronize();
  await organization.admin.applyCommand({
    kind: 'update_location',
    location_id: organization.vanId,
    assigned_member_ids: [],
  });
  device.requestedUrls = [];

  await device.synchronize();

  expect(device.requestedUrls).toEqual([expect.stringContaining('/sync/pull')]);
  expect([countProducts(device), device.snapshot.listRows('bins')]).toEqual([PRODUCT_COUNT + 1, []]);
});

test("a large change of the catalog does not hold up the van's changes", async ({
  organization,
  device,
  bin,
}) => {
  await device.synchronize();
  await createProducts(organization, POLL_ROW_LIMIT);
  await organization.manager.applyCommand(buildIssue(bin, 1));

  await pullOnce(device);

  expect([device.getQuantity(bin), getPercent(device)]).toEqual([4, 0]);
});

describe('after a restore that lost a part', () => {
  async function restoreWithoutProduct({ server, organization, device }, productId) {
    await device.synchronize();
    await server.query('delete from products where id = $1', [productId]);
    const nonce = randomUUID();
    for (const table of ['version_counters', 'version_nonces'])
      await server.query(`update ${table} set nonce = $2 where org_id = $1`, [organization.id, nonce]);
    await pullOnce(device);
  }

  test('the old catalog stays in use meanwhile', async ({ server, organization, device, productIds }) => {
    await restoreWithoutProduct({ server, organization, device }, productIds[0]);

    expect([countProducts(device), getPercent(device)]).toEqual([PRODUCT_COUNT + 1, 0]);
  });

  test('the lost part goes once the catalog is complete', async ({
    server,
    organization,
    device,
    productIds,
  }) => {
    await restoreWithoutProduct({ server, organization, device }, productIds[0]);

    await device.synchronize();
    await device.restart();

    expect([countProducts(device), device.snapshot.getRow('products', productIds[0])]).toEqual([
      PRODUCT_COUNT,
      undefined,
    ]);
  });
});

describe('while a pull is on its way', () => {
  /** Holds the reply to the next pull. Returns the function that delivers it and waits for the sync. */
  async function holdPull(device) {
    await device.synchronize();
    let deliverReply;
    const isHeld = new Promise((resolve) => {
      device.afterRequest = () => {
        device.afterRequest = undefined;
        resolve();
        return new Promise((deliver) => (deliverReply = deliver));
      };
    });
    const sync = pullOnce(device);
    await isHeld;
    return () => (deliverReply(), sync);
  }

  test('a new issue goes out', async ({ organization, device, bin }) => {
    const finishPull = await holdPull(device);

    await device.queueCommand(buildIssue(bin, 2));
    const sync = pullOnce(device);

    await expect.poll(() => organization.getQuantity(bin)).toBe(3);
    await Promise.all([finishPull(), sync]);
  });

  test('that issue is sent once, although the pull lacks its result', async ({ device, bin }) => {
    const finishPull = await holdPull(device);
    await device.queueCommand(buildIssue(bin, 2));
    const sync = pullOnce(device);
    await expect.poll(() => device.client.replica.outbox.listQueuedEntries()).toEqual([]);

    await Promise.all([finishPull(), sync]);

    expect(device.requestedUrls.filter((url) => url.endsWith('/sync/push'))).toHaveLength(1);
    expect(device.getQuantity(bin)).toBe(3);
  });
});
