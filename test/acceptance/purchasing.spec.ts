import { expect } from '@playwright/test';
import { LOW_BIN, proposeRestock } from '../support/orders';
import {
  createApprovedLines,
  createProposal,
  createPurchaseOrder,
  createSupplier,
  getOrderOfLine,
} from '../support/purchasing';
import { downloadFile, getButton, getField, getText, signIn, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';
import { approveAndSendEveryOrder, chooseNewSupplier } from './support/purchasing-actions';

test('two vans are approved at once and share one purchase order', async ({ deskPage, organization }) => {
  const lines = [{ product_id: await organization.createProduct(), qty: 4 }];
  await createProposal(organization, lines);
  await createProposal(organization, lines, organization.otherVanId);
  await signIn(deskPage, organization.manager);

  await approveAndSendEveryOrder(deskPage);

  expect(await organization.findRows('purchase_orders')).toMatchObject([
    { status: 'sent', location_count: 2, total: 16 },
  ]);
  expect(await organization.findRows('orders', { status: 'sent' })).toHaveLength(2);
});

test('rounding up to packs applies to the chosen proposals only', async ({ deskPage, organization }) => {
  const { product_id } = await organization.createBin(LOW_BIN);
  await createSupplier(organization, [{ product_id, pack_size: 10 }]);
  await proposeRestock(organization);
  const otherProposal = await createProposal(organization, [{ product_id, qty: 3 }], organization.otherVanId);
  await signInAndOpen(deskPage, organization.manager, '/orders');

  await deskPage.getByRole('checkbox', { name: /^Van 2/ }).click();
  await deskPage.getByRole('checkbox', { name: /^Round up.*adds \$4\.00/ }).click();
  await getButton(deskPage, 'Approve 1 proposal · $20.00').click();

  await expect(deskPage.getByRole('table', { name: 'Approved parts' })).toContainText('1 pack of 10');
  expect(await organization.findRows('order_lines', { order_id: otherProposal.id })).toMatchObject([
    { qty_ordered: 3 },
  ]);
});

test('a mail outage is shown, and the order goes out once afterwards', async ({
  page,
  organization,
  server,
}) => {
  const product_id = await organization.createProduct();
  const supplierId = await createSupplier(organization, [{ product_id }]);
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 4 }]);
  await signInAndOpen(page, organization.manager, '/orders?stage=send');

  server.mailer.sendMail = () => Promise.reject(new Error('Connection refused'));
  try {
    await getButton(page, 'Email 1 purchase order').click();
    await getButton(page, 'Send now').dblclick();
    await expect(getText(page, 'Not sent yet: the mail server has a problem')).toBeVisible();
    expect(await getOrderOfLine(organization, line)).toMatchObject({ status: 'approved' });
  } finally {
    delete server.mailer.sendMail;
  }

  await page.getByRole('radio', { name: /^On the way/ }).click();
  await expect(getButton(page, /^Northside Pipe · Van 1 PO-.* Sent/)).toBeVisible({ timeout: 20_000 });
  expect(server.mailer.sentMails.filter(({ to }) => to.startsWith(supplierId))).toHaveLength(1);
});

test('a purchase order is downloaded again from the list', async ({ deskPage, organization }) => {
  const { number } = await createPurchaseOrder(organization);
  await signInAndOpen(deskPage, organization.manager, '/orders?stage=send');

  await getButton(deskPage, new RegExp(number)).click();
  await expect(getText(deskPage, 'N-4471 · 4 packs of 10 · $80.00')).toBeVisible();
  const file = await downloadFile(getButton(deskPage, 'PDF'));

  expect(file.name).toBe(`${number.toLowerCase()}.pdf`);
});

test("an order's title keeps its purchase order number on one line of a phone", async ({
  page,
  organization,
}) => {
  const { number, line } = await createPurchaseOrder(organization);
  const order = await getOrderOfLine(organization, line);
  await signInAndOpen(page, organization.manager, `/orders/${order.id}`);

  const lineCount = await page
    .getByRole('heading', { name: /^Northside Pipe/ })
    .evaluate(({ firstChild: textNode }, numberLength) => {
      const range = document.createRange();
      range.setStart(textNode, textNode.length - numberLength);
      range.setEnd(textNode, textNode.length);
      return range.getClientRects().length;
    }, number.length);

  expect(lineCount).toBe(1);
});

test('the filtered parts get a supplier and a pack size together', async ({ deskPage, organization }) => {
  for (const name of ['PEX elbow', 'PEX tee', 'Wax ring']) await organization.createProduct({ name });
  await signInAndOpen(deskPage, organization.manager, '/suppliers');

  await getField(deskPage, 'Filter parts').fill('pex');
  await deskPage.getByRole('checkbox', { name: 'Select all 2 parts' }).click();
  await getButton(deskPage, 'Set the supplier of 2 parts').click();
  await chooseNewSupplier(deskPage);
  await getField(deskPage, 'Units in a pack (optional)').fill('25');
  await getButton(deskPage, 'Save 2 parts').click();

  await expect(getButton(deskPage, 'Northside Pipe 2 parts')).toBeVisible();
  await expect.poll(() => organization.findRows('product_suppliers', { pack_size: 25 })).toHaveLength(2);
});

test("a supplier's part numbers are pasted from a spreadsheet", async ({ page, organization }) => {
  await organization.createProduct({ sku: '0017' });
  await createSupplier(organization);
  await signInAndOpen(page, organization.manager, '/suppliers');

  await getButton(page, /^Northside Pipe/).click();
  await getButton(page, 'Paste a list').click();
  await getField(page, 'Rows').fill('0017\tN-1\t10\nUNKNOWN\tN-2\t5');
  await expect(getText(page, 'Row 2: No part has the SKU "UNKNOWN"')).toBeVisible();
  await getButton(page, 'Save 1 part').click();

  await expect(getText(page, '0017 · their no. N-1 · pack of 10')).toBeVisible();
});

test('the warehouse hands over what it has, and the shortfall goes to the supplier in whole packs', async ({
  page,
  organization,
}) => {
  const { product_id } = await organization.createBin({ location_id: organization.warehouseId, quantity: 5 });
  await createSupplier(organization, [{ product_id, pack_size: 10 }]);
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 8 }]);
  await signInAndOpen(page, organization.manager, '/orders?stage=send');

  await getButton(page, 'Pick 1 line from Warehouse').click();
  await getButton(page.getByRole('dialog'), 'Pick 1 line from Warehouse').click();
  await getButton(page, /^Pick list 1 handover/).click();
  await getButton(page, /^Van 1.*1 short/).click();
  await getButton(page, 'Hand 1 part to Van 1').click();
  await getButton(page, 'Order shortfalls from suppliers').click();

  await expect(page.getByRole('checkbox', { name: /^Northside Pipe.*\$6\.00/ })).toBeVisible();
  await page.getByRole('checkbox', { name: /^Round up.*adds \$14\.00/ }).click();
  await getButton(page, 'Email 1 purchase order').click();
  await getButton(page, 'Send now').click();
  await expect
    .poll(() => organization.findRows('purchase_order_lines'))
    .toMatchObject([{ qty: 10, pack_size: 10 }]);
  expect(await organization.getQuantity({ id: line.bin_id })).toBe(5);
});
