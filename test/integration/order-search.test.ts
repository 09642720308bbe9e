import { createOrderSearch } from '@fti/domain/orders/order-search';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildDelivery, createSentOrder } from '../support/orders';
import { createProposal, createPurchaseOrder, createSupplier } from '../support/purchasing';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** Each query, and the references of the orders from `createClosedOrders` that it finds. */
const QUERIES = [
  ['4471', ['Cañada Supply 4471']],
  ['canada', ['Cañada Supply 4471']],
  ['van 1', ['Cañada Supply 4471']],
  ['van 10', ['Depot 900']],
  ['1/2" pex elbows', ['Cañada Supply 4471']],
  ['wr-17', ['Depot 900']],
  ['van 1 elbow', ['Cañada Supply 4471']],
  ['1/2 elbow van 1', ['Cañada Supply 4471']],
  ['van 10 elbow', []],
  ['van 2', []],
  ['depot wax ring', ['Depot 900']],
  ['wr-17 depot van 10', ['Depot 900']],
  ['canada wax ring', []],
  ['pex ring', []],
  ["%'; --", []],
];

async function createClosedOrders(organization) {
  const location_id = await organization.createLocation('Van 10');
  const elbowBin = await organization.createBin();
  const ringBin = await organization.createBin({ location_id, name: '1 in. wax ring', sku: 'WR-17' });
  for (const [bin, reference] of [
    [elbowBin, 'Cañada Supply 4471'],
    [ringBin, 'Depot 900'],
  ]) {
    const [line] = await createSentOrder(organization, [bin], 1, reference);
    await organization.manager.applyCommand(buildDelivery(line, 1));
  }
  return { elbowBin };
}

async function searchPastOrders(member, query) {
  return (await member.request('GET', `/api/past-orders?q=${encodeURIComponent(query)}`)).json();
}

async function listPastReferences(member, query) {
  return (await searchPastOrders(member, query)).orders.map(({ order }) => order.reference);
}

async function searchDevice(member, query) {
  const { snapshot } = await createSyncedDevice(member);
  const orders = snapshot.listRows('orders').filter((order) => !order.is_opening_stock);
  return createOrderSearch(snapshot, orders)(query);
}

test.for(QUERIES)(
  '%s finds the same orders on the device and, a year later, online',
  async ([query, references], { organization, clock }) => {
    await createClosedOrders(organization);
    expect((await searchDevice(organization.manager, query)).map((order) => order.reference)).toEqual(
      references,
    );

    clock.advanceTime({ days: 365 });

    expect(await listPastReferences(organization.manager, query)).toEqual(references);
  },
);

test('the name of the part that stays finds the orders of one merged into it', async ({ organization }) => {
  const { elbowBin } = await createClosedOrders(organization);
  const product_id = await organization.createProduct({ name: 'Crimp ninety' });
  await organization.manager.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: elbowBin.product_id,
    product_id,
  });

  expect(await listPastReferences(organization.manager, 'crimp')).toEqual(['Cañada Supply 4471']);
});

test('a search finds a part that was first ordered since the last search', async ({ organization }) => {
  const product_id = await organization.createProduct({ name: 'Gas cock' });
  await createClosedOrders(organization);
  await listPastReferences(organization.manager, 'gas');

  const [line] = await createSentOrder(organization, [await organization.createBin({ product_id })], 1);
  await organization.manager.applyCommand(buildDelivery(line, 1));

  expect(await listPastReferences(organization.manager, 'gas')).toEqual(['PO 77']);
});

test('a search finds a part that was renamed since the last search', async ({ organization }) => {
  const { product_id } = (await createClosedOrders(organization)).elbowBin;
  await listPastReferences(organization.manager, 'crimp');

  await organization.manager.applyCommand({ kind: 'update_product', product_id, name: 'Crimp ninety' });

  expect(await listPastReferences(organization.manager, 'crimp')).toEqual(['Cañada Supply 4471']);
});

test("a location's name does not hide a part that starts with it", async ({ organization }) => {
  const [line] = await createSentOrder(
    organization,
    [await organization.createBin({ name: 'Warehouse broom' })],
    1,
  );

  expect(await searchDevice(organization.manager, 'warehouse broom')).toMatchObject([{ id: line.order_id }]);
});

test("a technician's search finds no order of another van", async ({ organization }) => {
  await createClosedOrders(organization);

  expect(await listPastReferences(organization.technician, 'wax ring')).toEqual([]);
});

test('a proposal is found by the supplier of its parts', async ({ organization }) => {
  const product_id = await organization.createProduct();
  await createSupplier(organization, [{ product_id }]);
  const { id } = await createProposal(organization, [{ product_id, qty: 4 }]);

  expect(await searchDevice(organization.manager, 'northside')).toMatchObject([{ id }]);
});

test('a withdrawn purchase order is found by the end of its number', async ({ organization }) => {
  const { id, number } = await createPurchaseOrder(organization);
  await organization.manager.applyCommand({ kind: 'cancel_purchase_order', purchase_order_id: id });

  expect((await searchPastOrders(organization.manager, number.slice(-5))).purchase_orders).toMatchObject([
    { id },
  ]);
});

describe.for([
  { state: 'open', receivedQuantity: 39, expectedCount: 1 },
  { state: 'fully received', receivedQuantity: 40, expectedCount: 0 },
])('31 days after it was sent, a purchase order that is $state', ({ receivedQuantity, expectedCount }) => {
  test.for(['before', 'after'])(
    `has ${expectedCount} rows on a device that first synced %s those days`,
    async (syncTime, { organization, clock }) => {
      const { manager } = organization;
      const { id, line } = await createPurchaseOrder(organization);
      await manager.applyCommand({ kind: 'mark_purchase_order_sent', purchase_order_id: id });
      await manager.applyCommand(buildDelivery(line, receivedQuantity));
      let device = syncTime === 'before' ? await createSyncedDevice(manager) : undefined;

      // A session lasts 14 days from the last contact.
      for (const days of [10, 10, 11]) {
        clock.advanceTime({ days });
        await device?.synchronize();
      }
      device ??= await createSyncedDevice(manager);

      expect(device.snapshot.listRows('purchase_orders')).toHaveLength(expectedCount);
    },
  );
});

describe('a purchase order of 40 shows', () => {
  async function createSentPurchaseOrder(organization) {
    const { id, line } = await createPurchaseOrder(organization);
    await organization.manager.applyCommand({ kind: 'mark_purchase_order_sent', purchase_order_id: id });
    const readDeliveries = async () =>
      Object.values(
        (await organization.manager.request('GET', `/api/purchase-orders/${id}`)).json().deliveries,
      );
    return { line, readDeliveries };
  }

  test('what was received and written off', async ({ organization }) => {
    const { line, readDeliveries } = await createSentPurchaseOrder(organization);

    await organization.technician.applyCommand(
      buildDelivery(line, 30, { write_off_reason: 'short shipped' }),
    );

    expect(await readDeliveries()).toEqual([{ qty_received: 30, qty_written_off: 10 }]);
  });

  test('deliveries from before and after a change of unit in the printed unit', async ({ organization }) => {
    const { line, readDeliveries } = await createSentPurchaseOrder(organization);
    await organization.technician.applyCommand(buildDelivery(line, 10));
    await organization.manager.applyCommand(buildUnitChange(line));

    await organization.technician.applyCommand(buildDelivery(line, 30, { seen_received_qty: 10 }));

    expect(await readDeliveries()).toContainEqual({ qty_received: 40, qty_written_off: 0 });
  });
});
