import { deriveNewProductId } from '@fti/domain/receipts/line-identity';
import { describe, expect } from 'vitest';
import { buildCount } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildReversal } from '../support/movement-commands';
import { buildAcceptReceipt, createReadReceipt, sumMovementValues } from '../support/receipts';

/** `bin` holds 5 valves at $7.45. `receipt` buys 3 at $9.97, and `acceptForJob` uses them at Unit 4B. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'Ball valve', unit_cost: 7.45 })),
  receipt: async ({ organization, bin }, provide) =>
    provide(
      await createReadReceipt(
        organization,
        { lines: [{ description: 'BALL VALVE', qty: 3, unit_cost: 9.97 }] },
        { location_id: bin.location_id },
      ),
    ),
  acceptForJob: ({ organization, receipt }, provide) =>
    provide(buildAcceptReceipt(receipt, { property_id: organization.propertyId })),
  technician: ({ organization }, provide) => provide(organization.technician),
});

async function reversePurchase(organization, qty, reason = 'mistake') {
  const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
  await organization.manager.applyCommand({ ...buildReversal(purchase, qty), reason });
}

describe('"Used on this job"', () => {
  test('charges the price paid', async ({ organization, technician, acceptForJob }) => {
    await technician.applyCommand(acceptForJob);

    expect(await sumMovementValues(organization, 'issue')).toBe(-29.91);
  });

  test.for([
    [3, 0],
    [1, -19.94],
  ])(
    "reversed by %d credits the job and leaves the van's stock",
    async ([qty, expectedValue], { organization, technician, bin, acceptForJob }) => {
      await technician.applyCommand(acceptForJob);

      await reversePurchase(organization, qty);

      expect(await sumMovementValues(organization, 'issue')).toBe(expectedValue);
      expect(await organization.getQuantity(bin)).toBe(5);
    },
  );

  test('keeps the charge when a part that was put back is returned', async ({
    organization,
    technician,
    bin,
    acceptForJob,
  }) => {
    const issue_id = await technician.applyCommand(acceptForJob);
    const [movement] = await organization.findRows('movements', { issue_id });
    await technician.applyCommand({
      kind: 'correct_issue',
      issue_id,
      lines: [{ movement_id: movement.id, qty: 2 }],
    });

    await reversePurchase(organization, 1, 'returned to supplier');

    expect(await sumMovementValues(organization, 'issue')).toBe(-19.94);
    expect(await organization.getQuantity(bin)).toBe(5);
  });

  test('reversed days later is undone, and is no late reduction', async ({
    organization,
    technician,
    acceptForJob,
    clock,
  }) => {
    await technician.applyCommand(acceptForJob);
    clock.advanceTime({ days: 3 });

    await reversePurchase(organization, 3);

    expect(await organization.findRows('issues')).toMatchObject([
      { late_reduction_at: null, undone_at: expect.any(String) },
    ]);
  });

  test.for(['mistake', 'returned to supplier'])(
    'reversed as "%s" leaves a count in between as it was',
    async (reason, { organization, technician, bin, acceptForJob, clock }) => {
      await technician.applyCommand(acceptForJob);
      clock.advanceTime({ hours: 1 });
      await technician.applyCommand(buildCount(bin, 1, clock.now().toISOString()));
      clock.advanceTime({ hours: 1 });

      await reversePurchase(organization, 3, reason);

      expect(await organization.getRow('bins', bin.id)).toMatchObject({
        quantity: 1,
        last_count_variance: -4,
      });
    },
  );
});

describe('a second acceptance, for a job,', () => {
  function buildCharge({ propertyId }, receipt) {
    return {
      kind: 'issue_receipt',
      receipt_id: receipt.id,
      property_id: propertyId,
      lines: [{ receipt_line_id: receipt.lines[0].id, qty: 3 }],
    };
  }

  test('says that the job was not charged', async ({ organization, technician, receipt, acceptForJob }) => {
    await organization.manager.applyCommand(buildAcceptReceipt(receipt));

    expect((await technician.pushCommand(acceptForJob)).reason).toBe(
      'Max Manager had already accepted this receipt, so Unit 4B was not charged',
    );
  });

  test('does not say so when the first charged that job', async ({
    organization,
    technician,
    acceptForJob,
  }) => {
    await organization.manager.applyCommand(acceptForJob);

    expect((await technician.pushCommand(acceptForJob)).reason).toBe(
      'Max Manager had already accepted this receipt',
    );
  });

  test('can still charge the job the price paid', async ({ organization, technician, bin, receipt }) => {
    await organization.manager.applyCommand(buildAcceptReceipt(receipt));

    await technician.applyCommand(buildCharge(organization, receipt));

    expect(await sumMovementValues(organization, 'issue')).toBe(-29.91);
    expect(await organization.getQuantity(bin)).toBe(5);
  });

  test('cannot charge it twice', async ({ organization, technician, receipt, acceptForJob }) => {
    await organization.manager.applyCommand(acceptForJob);

    expect((await technician.pushCommand(buildCharge(organization, receipt))).code).toBe('conflict');
  });
});

describe('lines with one wording and no code', () => {
  const buildFitting = (qty, unit_cost) => ({ description: 'Fitting', qty, unit_cost });

  async function acceptByHand(organization, lines) {
    const receipt = await createReadReceipt(organization, { lines: [] });
    await organization.technician.applyCommand(buildAcceptReceipt(receipt, { lines }));
  }

  async function listStock(organization) {
    const products = (await organization.findRows('products')).sort(
      (left, right) => left.unit_cost - right.unit_cost,
    );
    const bins = await organization.findRows('bins');
    return products.map(
      ({ id, unit_cost }) => `${bins.find((bin) => bin.product_id === id).quantity} at ${unit_cost}`,
    );
  }

  test('become two products at very different prices', async ({ organization }) => {
    await acceptByHand(organization, [buildFitting(3, 2), buildFitting(1, 45)]);

    expect(await listStock(organization)).toEqual(['3 at 2', '1 at 45']);
  });

  test('find the product of a similar price on a later receipt', async ({ organization }) => {
    await acceptByHand(organization, [buildFitting(3, 2), buildFitting(1, 45)]);

    await acceptByHand(organization, [buildFitting(1, 47), buildFitting(2, 2.2)]);

    expect(await listStock(organization)).toEqual(['5 at 2', '2 at 45']);
  });

  test('give the first product the id that version 1.0.0 predicts', async ({ organization }) => {
    await acceptByHand(organization, [buildFitting(3, 2), buildFitting(1, 45)]);

    const product = await organization.getRow(
      'products',
      deriveNewProductId('Supply Depot', { description: 'Fitting' }),
    );

    expect(product.unit_cost).toBe(2);
  });

  test('are only suggested as last time at a very different price', async ({ organization, technician }) => {
    await technician.applyCommand(
      buildAcceptReceipt(await createReadReceipt(organization, { lines: [buildFitting(3, 2)] })),
    );

    const { lines } = await createReadReceipt(organization, { lines: [buildFitting(1, 45)] });

    expect(lines).toMatchObject([{ product_id: null, suggested_product_ids: [expect.any(String)] }]);
  });
});

describe('"Pack of 10" on a second purchase', () => {
  async function purchasePack(organization, pack_quantity) {
    const receipt = await createReadReceipt(organization, {
      lines: [{ description: 'WIRE NUTS 10PK', qty: 1, unit_cost: 10 }],
    });
    return organization.technician.pushCommand(
      buildAcceptReceipt(receipt, { duplicate_answer: 'separate' }, [{ pack_quantity }]),
    );
  }

  test('is refused for a part that is stocked by the pack', async ({ organization }) => {
    await purchasePack(organization, 1);

    expect((await purchasePack(organization, 10)).reason).toBe(
      'WIRE NUTS 10PK is stocked by the pack. Untick “Pack of 10”.',
    );
    expect(await organization.findRows('bins')).toMatchObject([{ quantity: 1 }]);
  });

  test('starts ticked at another store, for a part that is stocked by the piece', async ({
    organization,
  }) => {
    await purchasePack(organization, 10);
    const lines = [{ description: 'WIRE NUTS 10PK', qty: 1, unit_cost: 11 }];

    const receipt = await createReadReceipt(organization, { vendor_text: 'Ferguson', lines });

    expect(receipt.lines).toMatchObject([{ match_source: 'name', pack_quantity: 10 }]);
  });

  test('adds 10 to a part that is stocked by the piece', async ({ organization }) => {
    await purchasePack(organization, 10);

    await purchasePack(organization, 10);

    expect(await organization.findRows('bins')).toMatchObject([{ quantity: 20 }]);
  });
});
