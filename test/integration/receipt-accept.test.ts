import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildCount } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildAcceptReceipt, createReadReceipt, uploadPhoto } from '../support/receipts';

const BARCODE = '036000291452';
const ELBOW_LINE = { description: '1/2in PEX elbow', qty: 4, unit_cost: 1.25 };
const STRAINER_LINE = { description: 'SINK STRAINER', code: BARCODE, qty: 2, unit_cost: 11.5 };

/** `receipt` has a line that matches `bin`, which holds 5 at a cost of 2, and a line that matches nothing. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin()),
  receipt: async ({ organization, bin }, provide) =>
    provide(
      await createReadReceipt(
        organization,
        { lines: [ELBOW_LINE, STRAINER_LINE] },
        { location_id: bin.location_id },
      ),
    ),
  technician: ({ organization }, provide) => provide(organization.technician),
});

const findNewProducts = (organization) => organization.findRows('products', { off_catalog: true });
const findReceiptMovements = (organization, filter) =>
  organization.findRows('movements', { type: 'receipt_scan', ...filter });

describe('accepting', () => {
  test('adds a matched line to its bin', async ({ organization, technician, bin, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt));

    expect(await organization.getQuantity(bin)).toBe(9);
  });

  test('records the price paid and leaves the catalog cost alone', async ({
    organization,
    technician,
    bin,
    receipt,
  }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt));

    expect(await findReceiptMovements(organization, { bin_id: bin.id })).toMatchObject([
      { unit_cost: 1.25, receipt_id: receipt.id },
    ]);
    expect((await organization.getRow('products', bin.product_id)).unit_cost).toBe(2);
  });

  test('twice with one client_id posts once', async ({ organization, technician, bin, receipt }) => {
    const command = buildAcceptReceipt(receipt, { client_id: randomUUID() });
    await technician.applyCommand(command);

    expect((await technician.pushCommand(command)).status).toBe('duplicate');
    expect(await organization.getQuantity(bin)).toBe(9);
  });

  test('by two people at once posts once', async ({ organization, technician, bin, receipt }) => {
    const members = [technician, organization.manager];

    const results = await Promise.all(
      members.map((member) => member.pushCommand(buildAcceptReceipt(receipt))),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['applied', 'rejected']);
    expect(await organization.getQuantity(bin)).toBe(9);
  });

  test('converts the quantity and cost of a pack', async ({ organization, technician, bin, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt, {}, [{ pack_quantity: 10 }]));

    expect(await findReceiptMovements(organization, { bin_id: bin.id })).toMatchObject([
      { qty_delta: 40, unit_cost: 0.125 },
    ]);
  });

  test('creates nothing for a line that is left out', async ({ organization, technician, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt, {}, [{}, { accepted: false }]));

    expect(await findNewProducts(organization)).toEqual([]);
    expect(await findReceiptMovements(organization)).toHaveLength(1);
  });

  test('puts every line on the chosen shelf', async ({ organization, technician, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt, { shelf_code: 'DOOR' }));

    expect((await organization.findRows('bins', { code: 'DOOR' })).map((bin) => bin.quantity).sort()).toEqual(
      [2, 4],
    );
  });

  test('explains a count that already found the parts', async ({
    organization,
    technician,
    bin,
    receipt,
    clock,
  }) => {
    clock.advanceTime({ hours: 1 });
    await technician.applyCommand(buildCount(bin, 9, clock.now().toISOString()));
    clock.advanceTime({ hours: 1 });
    const already_counted_line_ids = [(await organization.getRow('bins', bin.id)).last_count_line_id];

    await technician.applyCommand(buildAcceptReceipt(receipt, { already_counted_line_ids }));

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 9, last_count_variance: 0 });
  });

  test('offline is dated when it happened, not when it synced', async ({
    organization,
    technician,
    receipt,
    clock,
  }) => {
    clock.advanceTime({ hours: 1 });
    const occurred_at = clock.now().toISOString();
    clock.advanceTime({ days: 3 });

    await technician.applyCommand(buildAcceptReceipt(receipt, { occurred_at }));

    expect((await organization.getRow('receipts', receipt.id)).accepted_at).toBe(occurred_at);
  });

  test('is never dated before the upload', async ({ organization, technician, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt, { occurred_at: '2026-01-01T00:00:00.000Z' }));

    expect((await organization.getRow('receipts', receipt.id)).accepted_at).toBe(receipt.uploaded_at);
  });

  test('with no lines keeps the reason', async ({ organization, technician, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt, { lines: [], reason: 'Sent twice' }));

    expect(await organization.getRow('receipts', receipt.id)).toMatchObject({
      status: 'accepted',
      no_lines_reason: 'Sent twice',
    });
  });
});

describe('accepting is rejected', () => {
  test('with no lines and no reason', async ({ technician, receipt }) => {
    expect((await technician.pushCommand(buildAcceptReceipt(receipt, { lines: [] }))).reason).toBe(
      'Say why this receipt adds no parts',
    );
  });

  test.for([
    [{ qty: -1 }, 'A return cannot add stock'],
    [{ qty: 1.005 }, 'The quantity can have at most 2 decimals'],
    [{ qty: 0.25, pack_quantity: 0.25 }, 'The quantity can have at most 2 decimals'],
    [{ pack_quantity: 0 }, 'The quantity must be greater than 0'],
    [{ unit_cost: -1 }, 'The cost cannot be below 0'],
    [{ description: ' ' }, 'Enter a description for the part'],
  ])(
    'as a whole for a line with %o',
    async ([lineChange, expectedReason], { organization, technician, receipt }) => {
      const result = await technician.pushCommand(buildAcceptReceipt(receipt, {}, [{}, lineChange]));

      expect(result.reason).toBe(expectedReason);
      expect(await findReceiptMovements(organization)).toEqual([]);
    },
  );

  test("for another van's technician", async ({ organization, receipt }) => {
    expect((await organization.otherTechnician.pushCommand(buildAcceptReceipt(receipt))).code).toBe(
      'location_unavailable',
    );
  });

  test('for a technician at a drop-off location', async ({ organization, technician }) => {
    const { upload } = await uploadPhoto(organization.manager, { location_id: organization.warehouseId });

    const result = await technician.pushCommand({
      kind: 'accept_receipt',
      receipt_id: upload.receipt_id,
      lines: [ELBOW_LINE],
    });

    expect(result.code).toBe('location_unavailable');
  });
});

describe('an unmatched line', () => {
  test('becomes an off-catalog product with its barcode and cost', async ({
    organization,
    technician,
    receipt,
  }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt));

    expect(await findNewProducts(organization)).toMatchObject([
      { name: 'SINK STRAINER', barcode: BARCODE, unit_cost: 11.5 },
    ]);
  });

  test("keeps a pack's barcode with its quantity", async ({ organization, technician, receipt }) => {
    await technician.applyCommand(buildAcceptReceipt(receipt, {}, [{}, { pack_quantity: 10 }]));

    expect(await findNewProducts(organization)).toMatchObject([
      { barcode: null, extra_barcodes: [{ barcode: BARCODE, pack_quantity: 10 }] },
    ]);
  });

  test.for([BARCODE, '731204', null])(
    'with code %s on two open receipts creates one product',
    async (code, { organization, technician }) => {
      const reading = { lines: [{ ...STRAINER_LINE, code }] };
      const receipts = [
        await createReadReceipt(organization, reading),
        await createReadReceipt(organization, reading),
      ];

      for (const receipt of receipts) await technician.applyCommand(buildAcceptReceipt(receipt));

      expect(await findNewProducts(organization)).toHaveLength(1);
    },
  );

  test("that the reviewer matched is matched on the vendor's next receipt", async ({
    organization,
    technician,
    bin,
  }) => {
    const reading = { lines: [{ description: 'SB UC248LFA', qty: 1, unit_cost: 20 }] };
    const match = { product_id: bin.product_id, pack_quantity: 10 };
    const receipt = await createReadReceipt(organization, reading);
    await technician.applyCommand(
      buildAcceptReceipt(receipt, {}, [{ ...match, description: 'Edited wording' }]),
    );

    expect((await createReadReceipt(organization, reading)).lines).toMatchObject([
      { ...match, match_source: 'history' },
    ]);
  });
});

describe('"Used on this job"', () => {
  test('issues the lines to the property as one issue', async ({
    organization,
    technician,
    bin,
    receipt,
  }) => {
    const property_id = organization.propertyId;

    await technician.applyCommand(buildAcceptReceipt(receipt, { property_id }));

    expect(await organization.findRows('issues')).toMatchObject([{ property_id }]);
    expect(await organization.findRows('movements', { type: 'issue', property_id })).toHaveLength(2);
    expect(await organization.getQuantity(bin)).toBe(5);
  });

  test('leaves an unchecked line in stock', async ({ organization, technician, bin, receipt }) => {
    await technician.applyCommand(
      buildAcceptReceipt(receipt, { property_id: organization.propertyId }, [{ issued: false }]),
    );

    expect(await organization.getQuantity(bin)).toBe(9);
  });
});
