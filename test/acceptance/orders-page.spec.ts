import { expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { buildApproval, buildDelivery, createSentOrder, findOrder } from '../support/orders';
import { buildPurchaseOrder, createApprovedLines, createSupplier } from '../support/purchasing';
import { buildRequest } from '../support/requests';
import {
  downloadFile,
  enterQuantity,
  getButton,
  getField,
  getText,
  signIn,
  signInAndOpen,
} from './support/actions';
import { test } from './support/fixtures';

/** Approves 4 elbows for Van 1 and 6 for Van 2, from one supplier. */
async function approveTwoVans(organization) {
  const product_id = await organization.createProduct();
  const supplierId = await createSupplier(organization, [{ product_id }]);
  const lines = [
    ...(await createApprovedLines(organization, [{ product_id, qty: 4 }])),
    ...(await createApprovedLines(organization, [{ product_id, qty: 6 }], organization.otherVanId)),
  ];
  return { product_id, supplierId, lines };
}

test('one purchase order for two vans is received whole, offline, and is then found under Done', async ({
  deskPage: page,
  organization,
}) => {
  const { supplierId, lines } = await approveTwoVans(organization);
  const command = buildPurchaseOrder(supplierId, lines);
  const { purchase_order_id } = command;
  await organization.manager.pushCommands([command, { kind: 'mark_purchase_order_sent', purchase_order_id }]);
  await signInAndOpen(page, organization.manager, '/orders?stage=delivery');
  await getButton(page, /^Northside Pipe · 2 locations.* Sent/).click();
  await getButton(page, 'Receive the whole order').click();
  await expect(page.getByRole('heading', { name: 'For Van 2' })).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'All arrived').click();
  await getButton(page, 'Receive 2 parts').click();
  await page.context().setOffline(false);

  await expect(getText(page, 'Everything has arrived')).toBeVisible();
  expect(await Promise.all(lines.map(({ bin_id }) => organization.getQuantity({ id: bin_id })))).toEqual([
    4, 6,
  ]);
  await getField(page, 'Number, supplier, van or part').fill('elbow');
  await expect(getButton(page, /^Northside Pipe.* Closed/)).toHaveCount(1);
});

test("Email to suppliers on one van's order sends only that order", async ({ page, organization }) => {
  const { lines } = await approveTwoVans(organization);
  await signInAndOpen(page, organization.manager, `/orders/${lines[0].order_id}`);

  await getButton(page, 'Email to suppliers').click();
  await getButton(page, 'Email 1 purchase order').click();
  await getButton(page, 'Send now').click();

  await expect
    .poll(() => organization.findRows('purchase_order_lines'))
    .toMatchObject([{ location_name: 'Van 1', qty: 4 }]);
});

test('an order that is marked as sent by hand can be rounded up to packs', async ({ page, organization }) => {
  const product_id = await organization.createProduct();
  await createSupplier(organization, [{ product_id, pack_size: 10 }]);
  const [{ id, order_id }] = await createApprovedLines(organization, [{ product_id, qty: 3 }]);
  await signInAndOpen(page, organization.manager, `/orders/${order_id}`);

  await getButton(page, 'Mark as sent').click();
  await page.getByRole('checkbox', { name: /^Round up.*adds \$14\.00/ }).click();
  await getButton(page, 'Yes, it was sent').click();

  await expect.poll(() => organization.getRow('order_lines', id)).toMatchObject({ qty_ordered: 10 });
});

test('an external order of 80 is corrected to 8, and then cancelled', async ({ page, organization }) => {
  const [{ order_id }] = await createSentOrder(organization, [await organization.createBin()], 80);
  await signInAndOpen(page, organization.manager, `/orders/${order_id}`);

  await getButton(page, /PEX elbow/).click();
  await enterQuantity(page, '8');
  await getButton(page, 'Order 8 each').click();
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(getText(page, 'Cancelled by')).toBeVisible();
  await expect
    .poll(() => findOrder(organization, { id: order_id }))
    .toMatchObject({
      status: 'rejected',
      lines: [{ qty_ordered: 8 }],
    });
});

test("a clerk prints the warehouse's pick list from Home and hands it over", async ({
  deskPage: page,
  organization,
}) => {
  const { admin, manager, warehouseId, otherTechnician: clerk } = organization;
  const { product_id, lines } = await approveTwoVans(organization);
  await organization.createBin({ location_id: warehouseId, product_id, quantity: 3 });
  await admin.applyCommand({ kind: 'update_location', location_id: warehouseId, add_member_ids: [clerk.id] });
  await manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: warehouseId,
    order_line_ids: [lines[0].id],
  });
  await signIn(page, clerk);

  await getButton(page, /^Pick list 1 handover/).click();
  expect((await downloadFile(getButton(page, 'Print the pick list'))).name).toBe('pick-list.pdf');
  await getButton(page, /^Van 1.*1 short/).click();
  await getButton(page, 'Hand 1 part to Van 1').click();

  await expect(page.getByRole('status')).toContainText('Handed 1 part to Van 1');
  await expect(getButton(page, 'Order shortfalls from suppliers')).toHaveCount(0);
  expect(await organization.getQuantity({ id: lines[0].bin_id })).toBe(3);
});

test("a van's two orders are one handover, with one row for a part that is on both", async ({
  deskPage: page,
  organization,
}) => {
  const { manager, technician, warehouseId, vanId } = organization;
  const warehouseBin = await organization.createBin({ location_id: warehouseId, quantity: 20 });
  const pickLine = ({ id }) =>
    manager.applyCommand({ kind: 'pick_from_warehouse', warehouse_id: warehouseId, order_line_ids: [id] });
  const [restockLine] = await createApprovedLines(organization, [
    { product_id: warehouseBin.product_id, qty: 4 },
  ]);
  await pickLine(restockLine);
  await technician.applyCommand(buildRequest({ ...warehouseBin, location_id: vanId }, 7));
  const proposal = await findOrder(organization, { status: 'proposed' });
  await manager.applyCommand(buildApproval(proposal));
  await pickLine(proposal.lines[0]);
  await signInAndOpen(page, manager, '/orders/pick-list');

  await getButton(page, /^Van 1 1 part/).click();
  await getButton(page, 'One less').click();
  await getButton(page, 'Hand 1 part to Van 1').click();

  await expect.poll(() => organization.getQuantity({ id: restockLine.bin_id })).toBe(6);
  expect(await organization.getRow('orders', restockLine.order_id)).toMatchObject({ status: 'closed' });
  expect(await findOrder(organization, { id: proposal.id })).toMatchObject({
    lines: [{ qty_ordered: 3, qty_received: 2 }],
  });
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("an order's times are in the company's time zone", async ({ page, organization }) => {
    const [{ order_id }] = await createSentOrder(organization, [await organization.createBin()], 8);
    const { sent_at } = await organization.getRow('orders', order_id);

    await signInAndOpen(page, organization.manager, `/orders/${order_id}`);

    const sentTime = DateTime.fromISO(sent_at, { zone: 'America/Chicago', locale: 'en-US' });
    await expect(getText(page, sentTime.toFormat('LLL d, h:mm a ZZZZ')).first()).toBeVisible();
  });
});

test("a van's finished part of a purchase order is found while the rest is on the way", async ({
  page,
  organization,
}) => {
  const { supplierId, lines } = await approveTwoVans(organization);
  const command = buildPurchaseOrder(supplierId, lines);
  const { purchase_order_id } = command;
  await organization.manager.pushCommands([
    command,
    { kind: 'mark_purchase_order_sent', purchase_order_id },
    buildDelivery(lines[0], 4),
  ]);
  await signInAndOpen(page, organization.manager, '/orders?stage=delivery');
  await expect(getButton(page, /Partially received 1 of 2 locations done/)).toBeVisible();

  await getField(page, 'Number, supplier, van or part').fill('van 1');
  await page.getByRole('radio', { name: 'Done 1+' }).click();

  await expect(getButton(page, /^Van 1 · Northside Pipe.* Closed/)).toBeVisible();
});

test("the address of version 1.0.0's Reorder page opens Orders", async ({ deskPage, organization }) => {
  await signInAndOpen(deskPage, organization.manager, '/reorder');

  await expect(deskPage.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
});
