import { listAttentionItems } from '@fti/domain/fleet/attention';
import { expect, onTestFinished, vi } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { test } from '../support/fixtures';
import { readAttentionItems, readAttentionSources } from '../support/fleet';
import { buildApproval, buildDelivery, createSentOrder, LOW_BIN, proposeRestock } from '../support/orders';
import { createApprovedLines, createProposal, createPurchaseOrder, requestMail } from '../support/purchasing';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const READING = { total: 5.4, lines: [{ description: 'Pipe tape', qty: 4, unit_cost: 1.25 }] };

async function plantSeveralItems(organization) {
  const bin = await organization.createBin({ ...LOW_BIN, quantity: 7, unit_cost: 30 });
  await organization.technician.pushCommands([buildAdjust(bin, -4), buildIssue(bin, 1)]);
  await proposeRestock(organization);
}

test('items from the device and the server form one list, largest money first', async ({ organization }) => {
  await plantSeveralItems(organization);

  expect(listAttentionItems(await readAttentionSources(organization))).toMatchObject([
    { kind: 'proposals', value: 240 },
    { kind: 'large_adjustments', value: 120 },
    { kind: 'uncounted_van', value: 60 },
    { kind: 'issues_without_property', value: 30 },
    { kind: 'unsynced_van', value: 0, locationId: organization.otherVanId },
  ]);
});

test('without the server, the items that the device holds are still listed', async ({ organization }) => {
  await plantSeveralItems(organization);

  const items = listAttentionItems({ ...(await readAttentionSources(organization)), activity: undefined });

  expect(items.map((item) => item.kind)).toEqual(['proposals', 'uncounted_van']);
});

test("the fleet's proposals are one item until they are approved", async ({ organization }) => {
  const lines = [{ product_id: await organization.createProduct(), qty: 4 }];
  const proposals = [
    await createProposal(organization, lines),
    await createProposal(organization, lines, organization.otherVanId),
  ];
  expect(await readAttentionItems(organization, 'proposals')).toMatchObject([
    { recordCount: 2, value: 16, locationId: undefined },
  ]);

  await organization.manager.pushCommands(proposals.map(buildApproval));

  expect(await readAttentionItems(organization, 'proposals')).toEqual([]);
});

test('an approved order is listed until it is sent', async ({ organization }) => {
  const [{ order_id }] = await createApprovedLines(organization, [
    { product_id: await organization.createProduct(), qty: 4 },
  ]);
  expect(await readAttentionItems(organization, 'unplaced_orders')).toMatchObject([{ value: 8 }]);

  await organization.manager.applyCommand({ kind: 'mark_order_sent', order_id });

  expect(await readAttentionItems(organization, 'unplaced_orders')).toEqual([]);
});

test('a late order is listed at its undelivered value until it arrives', async ({ organization, clock }) => {
  const [line] = await createSentOrder(organization, [await organization.createBin()], 10);
  await organization.technician.applyCommand(buildDelivery(line, 7));
  expect(await readAttentionItems(organization, 'late_orders')).toEqual([]);
  clock.advanceTime({ days: 8 });
  expect(await readAttentionItems(organization, 'late_orders')).toMatchObject([
    { recordId: line.order_id, value: 6 },
  ]);

  await organization.technician.applyCommand(buildDelivery(line, 3));

  expect(await readAttentionItems(organization, 'late_orders')).toEqual([]);
});

test('a purchase order whose mail failed is listed until it is marked sent', async ({
  organization,
  server,
}) => {
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
  onTestFinished(() => sendMail.mockRestore());
  const { id } = await createPurchaseOrder(organization);
  await requestMail(organization.manager, id);
  await expect
    .poll(async () => (await organization.getRow('purchase_orders', id)).mail_failure)
    .not.toBeNull();
  expect(await readAttentionItems(organization, 'stuck_purchase_order')).toMatchObject([
    { recordId: id, value: 80 },
  ]);

  // The command is refused while a retry is talking to the mail server.
  await expect
    .poll(() => organization.manager.pushCommand({ kind: 'mark_purchase_order_sent', purchase_order_id: id }))
    .toMatchObject({ status: 'applied' });

  expect(await readAttentionItems(organization, 'stuck_purchase_order')).toEqual([]);
});

test.for([
  { kind: 'due_receipts', hours: 24 },
  { kind: 'overdue_receipts', hours: 49 },
])(
  'a receipt is in $kind from $hours h until it is accepted',
  async ({ kind, hours }, { organization, clock }) => {
    const receipt = await createReadReceipt(organization, READING);
    clock.advanceTime({ hours: hours - 1 });
    expect(await readAttentionItems(organization, kind)).toEqual([]);
    clock.advanceTime({ hours: 1 });
    expect(await readAttentionItems(organization, kind)).toMatchObject([
      { recordId: receipt.id, value: 5.4 },
    ]);

    await organization.technician.applyCommand(buildAcceptReceipt(receipt));

    expect(await readAttentionItems(organization, kind)).toEqual([]);
  },
);

test('a rejected change is listed until it is resolved', async ({ organization }) => {
  const { client_id } = await organization.technician.pushCommand(
    buildIssue(await organization.createBin(), 6),
  );
  expect(await readAttentionItems(organization, 'rejected_changes')).toMatchObject([
    { recordId: client_id, value: 12 },
  ]);

  await organization.technician.applyCommand({ kind: 'discard_rejection', rejected_client_id: client_id });

  expect(await readAttentionItems(organization, 'rejected_changes')).toEqual([]);
});

test('a stocked van is listed until it is counted, and again 30 days later', async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin();
  const expectedItems = [{ locationId: organization.vanId, value: 10 }];
  expect(await readAttentionItems(organization, 'uncounted_van')).toMatchObject(expectedItems);

  await organization.technician.applyCommand(buildCount(bin, 5, takeTimestamp(clock)));
  expect(await readAttentionItems(organization, 'uncounted_van')).toEqual([]);

  clock.advanceTime({ days: 30 });
  expect(await readAttentionItems(organization, 'uncounted_van')).toMatchObject(expectedItems);
});

test('a van is listed after 3 days without a sync, until it syncs', async ({ organization, clock }) => {
  const device = await createSyncedDevice(organization.technician);
  await createSyncedDevice(organization.otherTechnician);
  clock.advanceTime({ days: 3 });
  expect(await readAttentionItems(organization, 'unsynced_van')).toEqual([]);
  clock.advanceTime({ minutes: 1 });
  expect(await readAttentionItems(organization, 'unsynced_van')).toHaveLength(2);

  await device.synchronize();

  expect(await readAttentionItems(organization, 'unsynced_van')).toMatchObject([
    { locationId: organization.otherVanId },
  ]);
});

test('an unpriced part is listed until it has a cost', async ({ organization }) => {
  const product_id = await organization.createProduct({ unit_cost: 0 });
  expect(await readAttentionItems(organization, 'unpriced_parts')).toMatchObject([{ recordCount: 1 }]);

  await organization.manager.applyCommand({ kind: 'update_product', product_id, unit_cost: 3 });

  expect(await readAttentionItems(organization, 'unpriced_parts')).toEqual([]);
});

test.for([
  { shared: 'barcode', fields: { name: 'Elbow', barcode: '0036000291452' } },
  { shared: 'name', fields: { name: '1/2in pex  ELBOW' } },
])('a part with the same $shared is listed until it is merged', async ({ fields }, { organization }) => {
  const duplicate_product_id = await organization.createProduct({ ...fields, off_catalog: true });
  const product_id = await organization.createProduct({ name: '1/2 in. PEX elbow', barcode: '036000291452' });
  expect(await readAttentionItems(organization, 'duplicate_part')).toMatchObject([
    { recordId: duplicate_product_id, mergeIntoId: product_id },
  ]);

  await organization.manager.applyCommand({ kind: 'merge_products', duplicate_product_id, product_id });

  expect(await readAttentionItems(organization, 'duplicate_part')).toEqual([]);
});

test('a rename that makes a duplicate is listed after an earlier read', async ({ organization }) => {
  await organization.createProduct({ name: 'Wax ring' });
  const product_id = await organization.createProduct({ name: 'Wax seal', off_catalog: true });
  expect(await readAttentionItems(organization, 'duplicate_part')).toEqual([]);

  await organization.manager.applyCommand({ kind: 'update_product', product_id, name: 'WAX RING' });

  expect(await readAttentionItems(organization, 'duplicate_part')).toMatchObject([{ recordId: product_id }]);
});

test('parts whose sizes differ only in punctuation are not duplicates', async ({ organization }) => {
  for (const name of ['7.5 MFD capacitor', '75 MFD capacitor', '1-1/16 in. socket', '11/16 in. socket'])
    await organization.createProduct({ name });

  expect(await readAttentionItems(organization, 'duplicate_part')).toEqual([]);
});

test('two properties at one address are listed whatever their labels', async ({ organization }) => {
  await organization.createProperty('Ruiz house', '8 Elm St');
  await organization.createProperty('Ana Ruiz', '8 Elm Street, Dayton');

  expect(await readAttentionItems(organization, 'duplicate_property')).toHaveLength(1);
});

test('a property with the same label and address is listed until it is merged', async ({ organization }) => {
  await organization.createProperty('Unit 4B', '9 Birch Road');
  const duplicate_property_id = await organization.createProperty('unit #4b', '210 alder court.');
  expect(await readAttentionItems(organization, 'duplicate_property')).toHaveLength(1);

  await organization.manager.applyCommand({
    kind: 'merge_properties',
    duplicate_property_id,
    property_id: organization.propertyId,
  });

  expect(await readAttentionItems(organization, 'duplicate_property')).toEqual([]);
});

async function createDistinctProducts(organization) {
  const product_id = await organization.createProduct({ name: 'Wax ring' });
  const distinct_from_id = await organization.createProduct({ name: 'Wax ring' });
  await organization.manager.applyCommand({ kind: 'update_product', product_id, distinct_from_id });
}

test('two parts that are marked distinct are not listed', async ({ organization }) => {
  await createDistinctProducts(organization);

  expect(await readAttentionItems(organization, 'duplicate_part')).toEqual([]);
});

test('a third part with the name of two distinct ones is listed', async ({ organization }) => {
  await createDistinctProducts(organization);

  const recordId = await organization.createProduct({ name: 'WAX RING', off_catalog: true });

  expect(await readAttentionItems(organization, 'duplicate_part')).toMatchObject([{ recordId }]);
});

test('two properties that are marked distinct are not listed', async ({ organization }) => {
  await organization.manager.applyCommand({
    kind: 'update_property',
    property_id: await organization.createProperty('unit #4b', '210 alder court.'),
    distinct_from_id: organization.propertyId,
  });

  expect(await readAttentionItems(organization, 'duplicate_property')).toEqual([]);
});
