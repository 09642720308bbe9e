import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildApproval, buildDelivery } from '../support/orders';
import { readPdfPages } from '../support/pdf';
import {
  buildPurchaseOrder,
  createApprovedLines,
  createProposal,
  createPurchaseOrder,
  createSupplier,
  getOrderOfLine,
  readPageTexts,
  requestMail,
} from '../support/purchasing';
import { createTestOrganization } from '../support/test-organization';

async function downloadFile({ manager }, id, format) {
  return (await manager.request('GET', `/api/purchase-orders/${id}/file?format=${format}`)).rawPayload;
}

async function downloadCsvRows(organization, id) {
  return Papa.parse(String(await downloadFile(organization, id, 'csv')), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function createProposalsForBothVans(organization) {
  const lines = [{ product_id: await organization.createProduct(), qty: 8 }];
  return [
    await createProposal(organization, lines),
    await createProposal(organization, lines, organization.otherVanId),
  ];
}

describe('approving many proposals', () => {
  test('orders the rounded quantity where one is given', async ({ organization }) => {
    const orders = (await createProposalsForBothVans(organization)).map(buildApproval);
    orders[0].lines[0].approved_qty = 10;

    await organization.manager.applyCommand({ kind: 'approve_orders', orders });

    expect(await organization.findRows('orders', { status: 'approved' })).toHaveLength(2);
    expect(await organization.findRows('order_lines', { order_id: orders[0].order_id })).toMatchObject([
      { qty_ordered: 10 },
    ]);
    expect(await organization.findRows('order_lines', { order_id: orders[1].order_id })).toMatchObject([
      { qty_ordered: 8 },
    ]);
  });

  test('approves none, and names the van, when one changed after it was seen', async ({ organization }) => {
    const orders = (await createProposalsForBothVans(organization)).map(buildApproval);
    await organization.otherTechnician.applyCommand({
      kind: 'edit_proposal_line',
      bin_id: orders[1].lines[0].bin_id,
      qty: 80,
    });

    const { reason } = await organization.manager.pushCommand({ kind: 'approve_orders', orders });

    expect(reason).toMatch(/^Van 2: This proposal has changed/);
    expect(await organization.findRows('orders', { status: 'approved' })).toEqual([]);
  });
});

describe('a purchase order', () => {
  test("sends only its supplier's part of a van's order", async ({ organization }) => {
    const productIds = [await organization.createProduct(), await organization.createProduct()];
    const supplierId = await createSupplier(organization, [{ product_id: productIds[0] }]);
    const [suppliedLine, otherLine] = await createApprovedLines(
      organization,
      productIds.map((product_id) => ({ product_id, qty: 2 })),
    );
    const command = buildPurchaseOrder(supplierId, [suppliedLine]);

    await organization.manager.applyCommand(command);
    await requestMail(organization.manager, command.purchase_order_id);

    await expect
      .poll(() => getOrderOfLine(organization, suppliedLine))
      .toMatchObject({
        status: 'sent',
        reference: expect.stringMatching(/^Northside Pipe · PO-2703-\w{5}$/),
      });
    expect(await getOrderOfLine(organization, otherLine)).toMatchObject({
      status: 'approved',
      purchase_order_id: null,
    });
  });

  test('40 pieces are ordered as 4 ten-packs, and receiving adds 40', async ({ organization }) => {
    const { id, line } = await createPurchaseOrder(organization);
    await organization.manager.applyCommand({ kind: 'mark_purchase_order_sent', purchase_order_id: id });

    await organization.technician.applyCommand(buildDelivery(line, 40));

    expect(await downloadCsvRows(organization, id)).toMatchObject([
      { Packs: '4', 'Units per pack': '10', 'Total units': '40', Amount: '80' },
    ]);
    expect((await readPageTexts(await downloadFile(organization, id, 'pdf')))[0]).toContain('4 packs of 10');
    expect(await organization.getQuantity({ id: line.bin_id })).toBe(40);
  });

  test('its lines cannot also be ordered, picked, marked sent or rejected', async ({ organization }) => {
    const { supplier_id, line } = await createPurchaseOrder(organization);
    const results = await organization.admin.pushCommands([
      buildPurchaseOrder(supplier_id, [line]),
      { kind: 'pick_from_warehouse', warehouse_id: organization.warehouseId, order_line_ids: [line.id] },
      { kind: 'mark_order_sent', order_id: line.order_id },
      { kind: 'reject_order', order_id: line.order_id },
    ]);
    expect(new Set(results.map(({ reason }) => reason))).toEqual(
      new Set(['This order is already on a purchase order']),
    );
  });

  test('refuses a line that is not approved', async ({ organization }) => {
    const product_id = await organization.createProduct();
    const supplierId = await createSupplier(organization, [{ product_id }]);
    const { lines } = await createProposal(organization, [{ product_id, qty: 1 }]);
    expect((await organization.manager.pushCommand(buildPurchaseOrder(supplierId, lines))).reason).toBe(
      'This order has not been approved yet',
    );
  });

  test("refuses another supplier's part", async ({ organization }) => {
    const lines = await createApprovedLines(organization, [
      { product_id: await organization.createProduct(), qty: 1 },
    ]);
    const { reason } = await organization.manager.pushCommand(
      buildPurchaseOrder(await createSupplier(organization), lines),
    );
    expect(reason).toBe('1/2 in. PEX elbow is not bought from Northside Pipe');
  });

  test('once withdrawn, its lines are ordered again under a new number', async ({ organization }) => {
    const { id, supplier_id, line } = await createPurchaseOrder(organization);
    await organization.manager.applyCommand({ kind: 'cancel_purchase_order', purchase_order_id: id });
    await organization.manager.applyCommand(buildPurchaseOrder(supplier_id, [line]));
    expect(new Set((await organization.findRows('purchase_orders')).map(({ number }) => number)).size).toBe(
      2,
    );
  });

  test('downloads unchanged after its part is edited', async ({ organization }) => {
    const { id, line } = await createPurchaseOrder(organization);
    const expectedRows = await downloadCsvRows(organization, id);
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id: line.product_id,
      name: 'Renamed',
      unit_cost: 9,
    });
    expect(await downloadCsvRows(organization, id)).toEqual(expectedRows);
  });

  test('names stay text in its CSV and PDF', async ({ organization }) => {
    const name = '=SUM(A1) ⅜" <b>Łuk</b> \\(';
    const { id } = await createPurchaseOrder(organization, { productFields: { name } });
    expect(await downloadCsvRows(organization, id)).toMatchObject([
      { Description: `'${name}`, 'Our SKU': '0017' },
    ]);
    expect((await readPageTexts(await downloadFile(organization, id, 'pdf')))[0]).toContain(name);
  });

  test('a withdrawn one says so', async ({ organization }) => {
    const { id, number } = await createPurchaseOrder(organization);
    await organization.manager.applyCommand({ kind: 'cancel_purchase_order', purchase_order_id: id });

    const [pageText] = await readPageTexts(await downloadFile(organization, id, 'pdf'));

    expect(pageText).toContain('Withdrawn on Mar 1, 2027. Do not fill this order.');
    expect(await downloadCsvRows(organization, id)).toMatchObject([
      { 'Purchase order': `${number} WITHDRAWN` },
    ]);
  });

  test('a long one keeps every line inside numbered pages, split by van', async ({ organization }) => {
    const parts = [];
    for (let index = 0; index < 12; index++) {
      parts.push({
        product_id: await organization.createProduct({ name: 'W'.repeat(200), sku: `LONG-${index}` }),
        qty: 1,
      });
    }
    const lines = [
      ...(await createApprovedLines(organization, parts)),
      ...(await createApprovedLines(organization, parts, organization.otherVanId)),
    ];
    const command = buildPurchaseOrder(await createSupplier(organization, parts), lines);
    await organization.manager.applyCommand(command);

    const pdf = await downloadFile(organization, command.purchase_order_id, 'pdf');

    const pages = await readPdfPages(pdf);
    const text = (await readPageTexts(pdf)).join(' ');
    expect(text.match(/Our SKU LONG-/g)).toHaveLength(24);
    expect(text).toMatch(
      new RegExp(
        `For Van 1.*For Van 1 \\(continued\\).*For Van 2.*\\$48.00.*Page ${pages.length} of ${pages.length}`,
      ),
    );
    expect(
      pages.flatMap(({ width, height, textRuns }) =>
        textRuns.filter((run) => run.x + run.width > width || run.y > height),
      ),
    ).toEqual([]);
  });
});

describe('the routes', () => {
  test('list purchase orders newest first, from a cursor', async ({ organization, clock }) => {
    const older = await createPurchaseOrder(organization);
    clock.advanceTime({ minutes: 1 });
    const newer = await createPurchaseOrder(organization, { productFields: { sku: 'B' } });
    const listIds = async (query) =>
      (await organization.manager.request('GET', `/api/purchase-orders${query}`))
        .json()
        .purchase_orders.map(({ id }) => id);

    expect(await listIds('')).toEqual([newer.id, older.id]);
    expect(await listIds(`?before=${newer.id}`)).toEqual([older.id]);
  });

  test("refuse technicians and another organization's manager", async ({ organization, server }) => {
    const path = `/api/purchase-orders/${(await createPurchaseOrder(organization)).id}`;
    const requests = [
      ['GET', path],
      ['GET', `${path}/file?format=pdf`],
      ['POST', `${path}/mail`, {}],
      ['GET', `/api/locations/${organization.warehouseId}/pick-list`],
    ];
    const listStatusCodes = (member) =>
      Promise.all(requests.map(async (request) => (await member.request(...request)).statusCode));

    expect(await listStatusCodes(organization.technician)).toEqual([403, 403, 403, 404]);
    expect(await listStatusCodes((await createTestOrganization(server)).manager)).toEqual([
      404, 404, 404, 404,
    ]);
  });
});

test('the CSV keeps a name in a script that the PDF cannot print', async ({ organization }) => {
  const { id } = await createPurchaseOrder(organization, { productFields: { name: '球阀 バルブ 밸브' } });
  expect(await downloadCsvRows(organization, id)).toMatchObject([{ Description: '球阀 バルブ 밸브' }]);
});
