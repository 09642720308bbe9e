import { expect } from '@playwright/test';
import { buildIssue } from '../support/commands';
import { buildAttachment, createInvoice, createTwoVanPurchaseOrder } from '../support/documents';
import { buildDelivery, createSentOrder } from '../support/orders';
import { buildAcceptReceipt, createImage, createPdf, sumMovementValues } from '../support/receipts';
import { buildReturn } from '../support/returns';
import { downloadFile, getButton, getField, getText, signIn, signInAndOpen } from './support/actions';
import { test as baseTest } from './support/fixtures';

/** `bin` is empty, and `line` orders 60 elbows for it at $2 as "PO 77". */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
  line: async ({ organization, bin }, provide) =>
    provide((await createSentOrder(organization, [bin], 60))[0]),
});

const getRadio = (page, name) => page.getByRole('radio', { name });
const answerYes = (page) => getRadio(page, 'Yes, it is for that order').click();

async function dropFiles(page, files) {
  const dataTransfer = await page.evaluateHandle(
    (entries) => {
      const transfer = new DataTransfer();
      for (const { name, type, bytes } of entries)
        transfer.items.add(new File([new Uint8Array(bytes)], name, { type }));
      return transfer;
    },
    files.map(({ buffer, ...file }) => ({ ...file, bytes: Array.from(buffer) })),
  );
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
}

test('a dropped PDF is checked against its order, disputed, and found again', async ({
  server,
  deskPage: page,
  organization,
  bin,
  line,
}) => {
  await organization.technician.applyCommand(buildDelivery(line, 50));
  server.receiptReader.reading = {
    document_kind: 'invoice',
    vendor_text: 'Northside Pipe',
    invoice_number: 'S1042',
    purchase_date: '2027-01-08',
    po_number: '77',
    lines: [{ description: '1/2in PEX elbow', qty: 60, unit_cost: 2.25 }],
  };
  const pdf = await createPdf(2);
  await signInAndOpen(page, organization.manager, '/receipts');

  await dropFiles(page, [{ name: 'S1042.pdf', type: 'application/pdf', buffer: pdf }]);
  await getButton(page, 'Send 1 document').click();
  await answerYes(page);
  await expect(getText(page, 'Invoice S1042 · Dated Jan 8, 2027')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toBeAttached();
  await expect(page.getByRole('group', { name: '1/2 in. PEX elbow' })).toContainText(
    /Ordered60.*Received50Billed60/,
  );
  await getButton(page, 'Attach to the order').click();
  await getButton(page, 'Dispute').click();
  await getField(page, 'Note').fill('Quoted $2');
  await getButton(page, 'Mark disputed').click();
  await expect(getText(page, 'Quoted $2')).toBeVisible();
  expect((await downloadFile(getButton(page, 'Download the PDF'))).content).toEqual(pdf);

  await page.goto(`/orders/${line.order_id}`);
  await expect(getButton(page, /Invoice S1042.*Disputed/)).toBeVisible();
  await page.goto('/receipts?status=invoices');
  await getButton(page, /Invoice S1042.*\$35\.00/).click();
  await getButton(page, 'Accept invoice').click();

  await expect.poll(() => sumMovementValues(organization, 'receipt_scan')).toBe(112.5);
  expect(await organization.getQuantity(bin)).toBe(50);
});

test('dropped files become documents, and a locked PDF says why it did not', async ({
  deskPage: page,
  organization,
}) => {
  const photo = { type: 'image/jpeg', buffer: await createImage().jpeg().toBuffer() };
  await signInAndOpen(page, organization.manager, '/receipts');

  await dropFiles(page, [
    { name: 'page-1.jpg', ...photo },
    { name: 'page-2.jpg', ...photo },
    { name: 'locked.pdf', type: 'application/pdf', buffer: await createPdf(1, { userPassword: 'secret' }) },
    { name: 'notes.txt', type: 'text/plain', buffer: Buffer.from('Call the branch') },
  ]);
  await expect(getText(page, "It can't be opened as a PDF or a photo")).toBeVisible();
  await getButton(page, 'Send 2 documents').click();

  await expect(getButton(page, /locked\.pdf.*locked with a password/)).toBeVisible();
  await expect
    .poll(() => organization.findRows('receipts'))
    .toMatchObject([{ page_count: 2, location_id: organization.warehouseId }]);
});

test('a PDF that the server cannot open can only be discarded', async ({ deskPage: page, organization }) => {
  await signInAndOpen(page, organization.manager, '/receipts');

  await dropFiles(page, [
    { name: 'cut.pdf', type: 'application/pdf', buffer: (await createPdf()).subarray(0, 99) },
  ]);
  await getButton(page, 'Send 1 document').click();

  await expect(getButton(page, 'Discard PDF')).toBeVisible();
  await expect(getText(page, 'cut.pdf was not uploaded')).toBeVisible();
  await expect(getButton(page, /^Send again/)).toBeHidden();
});

test('two pages survive a reload and are sent as one receipt', async ({ page, organization }) => {
  await signInAndOpen(page, organization.technician, '/scan-receipt');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Add a page').click();
  await getButton(page, 'Take photo').click();
  await page.getByRole('checkbox', { name: 'Used on this job' }).click();
  await getButton(page.getByRole('dialog'), /Unit 4B/).click();

  await page.reload();
  await getButton(page, 'Send 2 pages').click();

  await expect.poll(() => organization.findRows('receipts')).toMatchObject([{ page_count: 2 }]);
});

test("offline, a packing slip for two vans fills in the technician's own share", async ({
  page,
  context,
  organization,
}) => {
  const { number, lines } = await createTwoVanPurchaseOrder(organization);
  const slip = await createInvoice(organization, 60, 0, { document_kind: 'packing_slip', po_number: number });
  await signInAndOpen(page, organization.technician, `/receipts/${slip.id}`);
  await context.setOffline(true);

  await answerYes(page);
  await getButton(page, 'Attach and receive').click();
  await expect(getText(page, 'Filled in from the packing slip')).toBeVisible();
  await getButton(page, 'Receive 40').click();
  await context.setOffline(false);

  await expect.poll(() => organization.getRow('bins', lines[0].bin_id)).toMatchObject({ quantity: 40 });
  expect(await organization.getRow('receipts', slip.id)).toMatchObject({ status: 'accepted' });
});

test('an invoice that came with the parts receives its order', async ({ page, organization, bin, line }) => {
  const invoice = await createInvoice(organization, 60, 2);
  await signInAndOpen(page, organization.technician, `/receipts/${invoice.id}`);

  await answerYes(page);
  await page.getByRole('checkbox', { name: /The parts came with it/ }).click();
  await getButton(page, 'Accept 1 line for the order').click();

  await expect.poll(() => organization.getRow('orders', line.order_id)).toMatchObject({ status: 'closed' });
  expect(await organization.getQuantity(bin)).toBe(60);
});

test('an invoice that came with the parts of two orders receives both', async ({
  page,
  organization,
  bin,
  line: _line,
}) => {
  await createSentOrder(organization, [bin], 40, 'PO 78');
  const invoice = await createInvoice(organization, 100, 2, { po_number: null });
  await signInAndOpen(page, organization.technician, `/receipts/${invoice.id}`);

  await getRadio(page, /^Yes, PO 77/).click();
  await page.getByRole('checkbox', { name: /The parts came with it/ }).click();
  await answerYes(page);
  await getButton(page, 'Accept 1 line for the order').click();

  await expect.poll(() => organization.findRows('order_lines', { qty_received: 0 })).toEqual([]);
  expect(await organization.getQuantity(bin)).toBe(100);
});

test('a no leaves an invoice a receipt, which can go to its printed job', async ({
  page,
  organization,
  line,
}) => {
  const { technician, propertyId: property_id } = organization;
  const otherBin = await organization.createBin({ name: 'Wax ring' });
  await technician.applyCommand(buildIssue(otherBin, 1, { property_id, job_number: '4471' }));
  const invoice = await createInvoice(organization, 3, 2, { po_number: 'JOB 4471' });
  await signInAndOpen(page, technician, `/receipts/${invoice.id}`);

  await getRadio(page, 'No, a separate purchase').click();
  await getButton(page, 'Used on job 4471').click();
  await getButton(page, 'Accept 1 line, used at Unit 4B').click();

  await expect.poll(() => organization.findRows('issues', { job_number: '4471' })).toHaveLength(2);
  expect(await organization.getRow('orders', line.order_id)).toMatchObject({ status: 'sent' });
});

test('a second invoice under another number is flagged, and not taken for a copy', async ({
  page,
  organization,
  line,
}) => {
  await organization.technician.applyCommand(buildDelivery(line, 60));
  const firstInvoice = await createInvoice(organization, 60, 2, { invoice_number: 'A1' });
  await organization.technician.applyCommand(buildAttachment(firstInvoice));
  const invoice = await createInvoice(organization, 60, 2, { invoice_number: 'A2' });
  await signInAndOpen(page, organization.manager, `/receipts/${invoice.id}`);

  await answerYes(page);

  await expect(getText(page, '60 billed twice')).toBeVisible();
  await expect(getButton(page, 'Open the earlier one: Invoice A1')).toBeVisible();
});

test('a manager corrects a misread price of an attached invoice', async ({ page, organization, line }) => {
  await organization.technician.applyCommand(buildDelivery(line, 60));
  const invoice = await createInvoice(organization, 60, 20);
  await organization.technician.applyCommand(buildAttachment(invoice));
  await signInAndOpen(page, organization.manager, `/receipts/${invoice.id}`);
  await expect(getText(page, '$1,080.00 overcharged')).toBeVisible();

  await getButton(page, 'Correct its lines or order').click();
  await getButton(page, 'Edit line').click();
  await getField(page, 'Unit cost as printed (USD)').fill('2');
  await getButton(page, 'Save line').click();
  await getButton(page, 'Save correction').click();

  await expect(getButton(page, 'Accept invoice')).toBeVisible();
  await expect(getText(page, 'It agrees with the order')).toBeVisible();
});

test('a credit memo closes its return', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await organization.technician.applyCommand(buildReturn(bin, 3));
  const memo = await createInvoice(organization, -3, 2, { document_kind: 'credit_memo', po_number: null });
  await signInAndOpen(page, organization.manager, `/receipts/${memo.id}`);

  await getButton(page, 'Save credit memo').click();
  await expect(page.getByRole('heading', { name: 'Credit memo', exact: true })).toBeVisible();
  await getButton(page, 'Close this return').click();
  await getButton(page, 'Close with $6.00').click();

  await expect(getText(page, 'Closed its return with $6.00')).toBeVisible();
  expect(await organization.getQuantity(bin)).toBe(2);
});

test('a manager updates costs from Home, one and then the rest', async ({ page, organization }) => {
  const names = ['Wax ring', 'Ball valve', 'Pipe strap'];
  for (const name of names) await organization.createProduct({ name });
  const lines = names.map((description) => ({ description, qty: 1, unit_cost: 3 }));
  const receipt = await createInvoice(organization, 0, 0, { document_kind: 'receipt', lines });
  await organization.technician.applyCommand(buildAcceptReceipt(receipt));
  await signIn(page, organization.manager);
  await getRadio(page, /^Attention/).click();
  await getText(page, '3 cost differences').click();

  await getButton(page.getByRole('group', { name: 'Wax ring' }), 'Update cost').click();
  await page.getByRole('checkbox', { name: 'All 2 parts' }).click();
  await getButton(page, 'Update 2 costs').click();

  await expect(getText(page, 'No cost differences')).toBeVisible();
  await expect.poll(() => organization.findRows('products', { unit_cost: 3 })).toHaveLength(3);
});
