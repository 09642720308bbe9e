import { listReceiptQuestions } from '@fti/domain/commands/orders/receipt-check';
import { listOrderQuestions } from '@fti/domain/commands/receipts/order-check';
import { describe, expect } from 'vitest';
import { buildCount } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder, findOrder } from '../support/orders';
import { buildAcceptReceipt, createReadReceipt, sumMovementValues } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const ASK_AGAIN_REASON =
  'An order with these parts was received meanwhile. Say whether this receipt is for it.';

/** `bin` is empty, and `line` orders 60 for it at $2. `invoice` is an open receipt for 60 at $1.50. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
  line: async ({ organization, bin }, provide) =>
    provide((await createSentOrder(organization, [bin], 60))[0]),
  invoice: async ({ organization, bin }, provide) =>
    provide(await createInvoice(organization, 60, bin.location_id)),
  technician: ({ organization }, provide) => provide(organization.technician),
  manager: ({ organization }, provide) => provide(organization.manager),
});

function createInvoice(organization, qty, location_id = organization.vanId) {
  return createReadReceipt(
    organization,
    { lines: [{ description: '1/2in PEX elbow', qty, unit_cost: 1.5 }] },
    { location_id },
  );
}

function buildAnsweredReceipt(receipt, { order_id }, answer, seen_received_qty = 0) {
  return buildAcceptReceipt(receipt, { order_answers: [{ order_id, answer, seen_received_qty }] });
}

function buildAnsweredDelivery(line, qty, receipt, is_same_purchase, lineFields) {
  return {
    ...buildDelivery(line, qty, lineFields),
    receipt_answers: [{ receipt_id: receipt.id, is_same_purchase }],
  };
}

async function listPortions({ technician }, receipt) {
  const { snapshot } = await createSyncedDevice(technician);
  const now = technician.server.clock.now().toISOString();
  return listOrderQuestions(snapshot, receipt, buildAcceptReceipt(receipt), now).map(
    ({ portions }) => portions,
  );
}

async function listAskedReceiptIds({ manager }, delivery) {
  const { snapshot } = await createSyncedDevice(manager);
  return listReceiptQuestions(snapshot, delivery, manager.server.clock.now().toISOString()).map(
    ({ receipt }) => receipt.id,
  );
}

const getOrder = (organization, line) => findOrder(organization, { id: line.order_id });

describe('the review', () => {
  test.for([
    [60, 0, ['outstanding']],
    [60, 20, ['delivered']],
    [60, 60, ['delivered']],
    [30, 30, ['delivered', 'outstanding']],
  ])(
    'of an invoice for %d, with %d received, offers %j',
    async ([invoicedQuantity, receivedQuantity, expectedPortions], { organization, manager, line }) => {
      if (receivedQuantity > 0) await manager.applyCommand(buildDelivery(line, receivedQuantity));

      expect(await listPortions(organization, await createInvoice(organization, invoicedQuantity))).toEqual([
        expectedPortions,
      ]);
    },
  );

  test.for([
    [60, 1],
    [2, 0],
  ])(
    'of a receipt for %d, two weeks after the delivery, asks %d questions',
    async ([qty, expectedCount], { organization, manager, line, clock }) => {
      await manager.applyCommand(buildDelivery(line, 60));
      clock.advanceTime({ days: 14 });

      expect(await listPortions(organization, await createInvoice(organization, qty))).toHaveLength(
        expectedCount,
      );
    },
  );

  test('asks nothing about opening stock', async ({ organization }) => {
    await organization.createBin({ quantity: 60 });

    expect(await listPortions(organization, await createInvoice(organization, 60))).toEqual([]);
  });

  test('asks nothing about an order that has its invoice', async ({
    organization,
    technician,
    line,
    invoice,
  }) => {
    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'outstanding'));

    expect(await listPortions(organization, await createInvoice(organization, 10))).toEqual([]);
  });
});

describe('an invoice', () => {
  test.for([
    [60, 'closed', 60],
    [40, 'partially_received', 40],
    [70, 'closed', 60],
  ])(
    'for %d leaves its open order %s',
    async ([qty, status, qty_received], { organization, technician, bin, line }) => {
      await technician.applyCommand(
        buildAnsweredReceipt(await createInvoice(organization, qty), line, 'outstanding'),
      );

      expect(await organization.getQuantity(bin)).toBe(qty);
      expect(await getOrder(organization, line)).toMatchObject({ status, lines: [{ qty_received }] });
    },
  );

  test.for([60, 20])(
    'adds only what a delivery of %d has not',
    async (qty, { organization, technician, manager, bin, line, invoice }) => {
      await manager.applyCommand(buildDelivery(line, qty));

      await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'delivered', qty));

      expect(await organization.getQuantity(bin)).toBe(60);
      expect((await getOrder(organization, line)).status).toBe('closed');
    },
  );

  test('fills each shelf that the part was ordered for', async ({
    organization,
    technician,
    bin,
    invoice,
  }) => {
    const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'B', quantity: 0 });
    const [line] = await createSentOrder(organization, [bin, otherBin], 30);

    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'outstanding'));

    expect([await organization.getQuantity(bin), await organization.getQuantity(otherBin)]).toEqual([30, 30]);
  });

  test('for delivered goods charges the job the price paid', async ({
    organization,
    technician,
    manager,
    bin,
    line,
    invoice,
  }) => {
    await manager.applyCommand(buildDelivery(line, 60));

    await technician.applyCommand({
      ...buildAnsweredReceipt(invoice, line, 'delivered', 60),
      property_id: organization.propertyId,
    });

    expect(await sumMovementValues(organization, 'issue')).toBe(-90);
    expect(await organization.getQuantity(bin)).toBe(0);
  });

  test('for delivered goods leaves a count in between as it was', async ({
    organization,
    technician,
    bin,
    line,
    invoice,
    clock,
  }) => {
    await technician.applyCommand(buildDelivery(line, 60));
    clock.advanceTime({ hours: 1 });
    await technician.applyCommand(buildCount(bin, 58, clock.now().toISOString()));
    clock.advanceTime({ hours: 1 });

    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'delivered', 60));

    expect(await organization.getRow('bins', bin.id)).toMatchObject({
      quantity: 58,
      last_count_variance: -2,
    });
  });

  test('that is reversed reopens its order', async ({ organization, technician, manager, line, invoice }) => {
    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'outstanding'));
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });

    await manager.applyCommand(buildReversal(purchase, 10));

    expect(await getOrder(organization, line)).toMatchObject({
      status: 'partially_received',
      lines: [{ qty_received: 50 }],
    });
  });

  test("cannot settle another location's order", async ({ organization, manager, bin, invoice }) => {
    const otherBin = await organization.createBin({
      product_id: bin.product_id,
      location_id: organization.otherVanId,
    });
    const [otherLine] = await createSentOrder(organization, [otherBin], 60);

    await manager.applyCommand(buildAnsweredReceipt(invoice, otherLine, 'outstanding'));

    expect((await getOrder(organization, otherLine)).status).toBe('sent');
  });
});

describe('Receive', () => {
  test('asks about a receipt for the same parts', async ({ organization, technician, line, invoice }) => {
    await technician.applyCommand(buildAcceptReceipt(invoice));

    expect(await listAskedReceiptIds(organization, buildDelivery(line, 60))).toEqual([invoice.id]);
  });

  test('does not repeat a question that the review answered', async ({
    organization,
    technician,
    line,
    invoice,
  }) => {
    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'separate'));

    expect(await listAskedReceiptIds(organization, buildDelivery(line, 60))).toEqual([]);
  });

  test.for([
    [60, 1],
    [8, 0],
  ])(
    'of a later order for %d asks %d questions',
    async ([qty, expectedCount], { organization, technician, bin, invoice, clock }) => {
      await technician.applyCommand(buildAcceptReceipt(invoice));
      clock.advanceTime({ days: 1 });
      const [line] = await createSentOrder(organization, [bin], qty);

      expect(await listAskedReceiptIds(organization, buildDelivery(line, qty))).toHaveLength(expectedCount);
    },
  );

  test.for([
    [60, true, 60],
    [40, true, 60],
    [60, false, 120],
  ])(
    'after a receipt for %d, answered %s, leaves %d',
    async ([qty, isSamePurchase, expectedQuantity], { organization, technician, bin, line }) => {
      const receipt = await createInvoice(organization, qty);
      await technician.applyCommand(buildAcceptReceipt(receipt));

      await technician.applyCommand(buildAnsweredDelivery(line, 60, receipt, isSamePurchase));

      expect(await organization.getQuantity(bin)).toBe(expectedQuantity);
      expect((await getOrder(organization, line)).status).toBe('closed');
    },
  );

  test('records no surplus that the receipt has added', async ({ organization, technician, bin, line }) => {
    const receipt = await createInvoice(organization, 70);
    await technician.applyCommand(buildAcceptReceipt(receipt));

    await technician.applyCommand(buildAnsweredDelivery(line, 60, receipt, true, { surplus_qty: 10 }));

    expect(await organization.getQuantity(bin)).toBe(70);
  });
});

describe('on two devices that have not seen each other', () => {
  test('a delivery after the invoice is rejected with a name', async ({
    organization,
    technician,
    manager,
    bin,
    line,
    invoice,
  }) => {
    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'outstanding'));

    const result = await manager.pushCommand(buildDelivery(line, 60, { seen_received_qty: 0 }));

    expect(result.reason).toBe('Tess Technician already received 60 × 1/2 in. PEX elbow on this order');
    expect(await organization.getQuantity(bin)).toBe(60);
  });

  test('an invoice after the whole delivery adds nothing', async ({
    organization,
    technician,
    manager,
    bin,
    line,
    invoice,
  }) => {
    await manager.applyCommand(buildDelivery(line, 60));

    await technician.applyCommand(buildAnsweredReceipt(invoice, line, 'outstanding'));

    expect(await organization.getQuantity(bin)).toBe(60);
  });

  test('an invoice for half after a delivery of half is asked again', async ({
    organization,
    technician,
    manager,
    line,
  }) => {
    await manager.applyCommand(buildDelivery(line, 30));

    const result = await technician.pushCommand(
      buildAnsweredReceipt(await createInvoice(organization, 30), line, 'outstanding'),
    );

    expect(result.reason).toBe(ASK_AGAIN_REASON);
  });

  test('an invoice that never saw the received order is asked', async ({
    technician,
    manager,
    line,
    invoice,
  }) => {
    await manager.applyCommand(buildDelivery(line, 60));

    expect((await technician.pushCommand(buildAcceptReceipt(invoice, { order_answers: [] }))).reason).toBe(
      ASK_AGAIN_REASON,
    );
  });

  test('a delivery that never saw the invoice is asked', async ({ technician, manager, line, invoice }) => {
    await technician.applyCommand(buildAcceptReceipt(invoice, { order_answers: [] }));

    const result = await manager.pushCommand({ ...buildDelivery(line, 60), receipt_answers: [] });

    expect(result.reason).toBe(
      'These parts are also on the receipt from Supply Depot. Say whether it is the same purchase.',
    );
  });

  test.for(['invoice', 'delivery'])(
    'an app that cannot ask, %s first, leaves a flag that corrects the stock',
    async (first, { organization, technician, manager, bin, line, invoice }) => {
      const commands = [buildAcceptReceipt(invoice), buildDelivery(line, 60)];
      for (const command of first === 'invoice' ? commands : commands.toReversed())
        await technician.applyCommand(command);

      await manager.applyCommand({
        kind: 'resolve_receipt_flag',
        receipt_id: invoice.id,
        other_id: line.order_id,
        is_same_purchase: true,
      });

      expect(await organization.getQuantity(bin)).toBe(60);
      expect((await getOrder(organization, line)).status).toBe('closed');
    },
  );
});

describe('a delivery of 60 with 2 more recorded as found', () => {
  async function acceptInvoice({ organization, technician, line }, qty) {
    await technician.applyCommand(buildDelivery(line, 60, { surplus_qty: 2 }));
    await technician.applyCommand(
      buildAnsweredReceipt(await createInvoice(organization, qty), line, 'delivered', 60),
    );
  }

  test('and its invoice for 62 add 62, all of it bought', async ({ organization, technician, line, bin }) => {
    await acceptInvoice({ organization, technician, line }, 62);

    expect(await organization.getQuantity(bin)).toBe(62);
    expect(await sumMovementValues(organization, 'receipt_scan')).toBe(93);
    expect(await sumMovementValues(organization, 'adjust')).toBe(0);
  });

  test('and its invoice for 60 leave the 2 as found', async ({ organization, technician, line, bin }) => {
    await acceptInvoice({ organization, technician, line }, 60);

    expect([await organization.getQuantity(bin), await sumMovementValues(organization, 'adjust')]).toEqual([
      62, 4,
    ]);
  });
});
