import { expect } from '@playwright/test';
import { buildDelivery, createSentOrder } from '../support/orders';
import { buildAcceptReceipt, createPhoto, createReadReceipt, sumMovementValues } from '../support/receipts';
import { getButton, getText, signIn, signInAndOpen } from './support/actions';
import { test as baseTest } from './support/fixtures';

const INVOICE = { lines: [{ description: '1/2in PEX elbow', qty: 6, unit_cost: 1.5 }] };

/** `bin` is empty, and `invoice` is an open receipt for 6 of its part. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
  invoice: async ({ organization, bin }, provide) =>
    provide(await createReadReceipt(organization, INVOICE, { location_id: bin.location_id })),
});

const getRadio = (page, name) => page.getByRole('radio', { name });

test('a photo that another van sent adds nothing, and that van is not named', async ({
  page,
  organization,
  bin,
}) => {
  const photo = await createPhoto();
  const { otherTechnician: member, otherVanId: location_id } = organization;
  await member.applyCommand(
    buildAcceptReceipt(await createReadReceipt(organization, INVOICE, { photo, member, location_id })),
  );
  const copy = await createReadReceipt(organization, INVOICE, { photo });
  await signInAndOpen(page, organization.technician, `/receipts/${copy.id}`);
  await expect(getText(page, /^Someone else sent it on/)).toBeVisible();
  await expect(getButton(page, 'Say if it is the same receipt')).toBeDisabled();

  await getRadio(page, 'Same receipt, add nothing').click();
  await getButton(page, 'Accept with no parts').click();

  await expect
    .poll(() => organization.getRow('receipts', copy.id))
    .toMatchObject({ no_lines_reason: 'Sent twice' });
  expect(await organization.getQuantity(bin)).toBe(0);
});

test('a manager reverses a flagged look-alike from Home', async ({ page, organization, bin, invoice }) => {
  for (const receipt of [invoice, await createReadReceipt(organization, INVOICE)]) {
    await organization.technician.applyCommand(buildAcceptReceipt(receipt));
  }
  await signIn(page, organization.manager);

  await getRadio(page, /^Attention/).click();
  await getText(page, 'Purchase may be recorded twice').click();
  await getButton(page, 'Same purchase, count it once').click();
  await getButton(page, 'Reverse the duplicate').click();

  await expect(getText(page, '6 reversed')).toBeVisible();
  expect(await organization.getQuantity(bin)).toBe(6);
});

test('accepting an invoice settles its order', async ({ page, organization, bin, invoice }) => {
  const [line] = await createSentOrder(organization, [bin], 6);
  await signInAndOpen(page, organization.technician, `/receipts/${invoice.id}`);
  await expect(getButton(page, 'Say if it is for the order')).toBeDisabled();

  await getRadio(page, 'Yes, it is for that order').click();
  await getButton(page, 'Accept 1 line for the order').click();

  await expect.poll(() => organization.getRow('orders', line.order_id)).toMatchObject({ status: 'closed' });
  expect(await organization.getQuantity(bin)).toBe(6);
});

test('Receive asks about an accepted invoice', async ({ page, organization, bin, invoice }) => {
  const [line] = await createSentOrder(organization, [bin], 6);
  await organization.manager.applyCommand(buildAcceptReceipt(invoice));
  await signIn(page, organization.technician);

  for (const name of ['Receive', 'Receive PO 77', 'All arrived', 'Receive 6'])
    await getButton(page, name).click();
  await getButton(page, 'Yes, count them once').click();

  await expect.poll(() => organization.getRow('orders', line.order_id)).toMatchObject({ status: 'closed' });
  expect(await organization.getQuantity(bin)).toBe(6);
});

test('a delivery that a colleague also recorded is resent as its write-off alone', async ({
  page,
  organization,
  bin,
}) => {
  const [line] = await createSentOrder(organization, [bin], 6);
  await organization.manager.applyCommand(buildDelivery(line, 4));
  const delivery = buildDelivery(line, 4, { write_off_reason: 'short shipped', seen_received_qty: 0 });
  const { client_id } = await organization.technician.pushCommand(delivery);
  await signInAndOpen(page, organization.technician, `/receive?replaces=${client_id}`);
  await expect(getText(page, 'Max Manager received 4 meanwhile')).toBeVisible();
  await expect(getButton(page, /as found/)).toBeHidden();

  await getButton(page, 'Same parts, count them once').click();
  await getButton(page, 'Write off 2').click();

  await expect
    .poll(() => organization.getRow('order_lines', line.id))
    .toMatchObject({ qty_received: 4, qty_written_off: 2 });
});

test('a second acceptance says that its job was not charged, and charges it', async ({
  page,
  organization,
  invoice,
}) => {
  await organization.manager.applyCommand(buildAcceptReceipt(invoice));
  const { client_id } = await organization.technician.pushCommand(
    buildAcceptReceipt(invoice, { property_id: organization.propertyId }),
  );
  await signInAndOpen(page, organization.technician, `/receipts?replaces=${client_id}`);
  await expect(getText(page, /so Unit 4B was not charged/)).toBeVisible();

  await getButton(page, 'Charge $9.00 to Unit 4B').click();

  await expect
    .poll(() => organization.getRow('command_results', client_id))
    .toMatchObject({ resolution: 'replaced' });
  expect(await sumMovementValues(organization, 'issue')).toBe(-9);
});

test('reversing a purchase for a job credits the job, although its bin is empty', async ({
  page,
  organization,
  invoice,
}) => {
  await organization.technician.applyCommand(
    buildAcceptReceipt(invoice, { property_id: organization.propertyId }),
  );
  const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
  await signInAndOpen(page, organization.manager, `/movements/${purchase.id}/reverse`);
  await expect(getText(page, 'Unit 4B is credited $9.00')).toBeVisible();

  await getRadio(page, 'Mistake').click();
  await getButton(page, 'Reverse 6').click();

  await expect.poll(() => sumMovementValues(organization, 'issue')).toBe(0);
});

test('a copy that adds nothing charges its job from the original', async ({
  page,
  organization,
  invoice,
}) => {
  await organization.manager.applyCommand(buildAcceptReceipt(invoice));
  const copy = await createReadReceipt(organization, INVOICE, { property_id: organization.propertyId });
  await signInAndOpen(page, organization.technician, `/receipts/${copy.id}`);

  await getRadio(page, 'Same receipt, add nothing').click();
  await getButton(page, 'Charge $9.00 to Unit 4B').click();

  await expect(getText(page, 'The other receipt charged Unit 4B')).toBeVisible();
  await expect.poll(() => sumMovementValues(organization, 'issue')).toBe(-9);
});
