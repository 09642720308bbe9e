import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder, findOrder } from '../support/orders';
import { buildAcceptReceipt, createReadReceipt, sumMovementValues } from '../support/receipts';
import { buildUnitChange } from '../support/units';

const READING = { lines: [{ description: 'SB TUBE RED', qty: 2, unit_cost: 45 }] };

/** `bin` holds 5 rolls at $40. `acceptance` buys 2 more at $45. `changeToFeet` makes a roll 100 ft. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'PEX tubing', unit: 'roll', unit_cost: 40 })),
  acceptance: async ({ organization, bin }, provide) =>
    provide(
      buildAcceptReceipt(await createReadReceipt(organization, READING), {}, [
        { product_id: bin.product_id },
      ]),
    ),
  changeToFeet: ({ organization, bin, clock }, provide) =>
    provide(async () => {
      clock.advanceTime({ hours: 1 });
      await organization.manager.applyCommand(buildUnitChange(bin));
      clock.advanceTime({ hours: 1 });
    }),
});

test("a vendor's wording for a roll is matched as 100 ft", async ({
  organization,
  acceptance,
  changeToFeet,
}) => {
  await organization.technician.applyCommand(acceptance);
  await changeToFeet();

  expect((await createReadReceipt(organization, READING)).lines).toMatchObject([
    { match_source: 'history', pack_quantity: 100 },
  ]);
});

test('a review in rolls that syncs after the change records the same match', async ({
  organization,
  acceptance,
  changeToFeet,
}) => {
  await changeToFeet();
  await organization.technician.applyCommand(acceptance);

  expect((await createReadReceipt(organization, READING)).lines).toMatchObject([
    { match_source: 'history', pack_quantity: 100 },
  ]);
});

test('a review in rolls that syncs after the change charges its job $90', async ({
  organization,
  acceptance,
  changeToFeet,
}) => {
  await changeToFeet();

  await organization.technician.applyCommand({ ...acceptance, property_id: organization.propertyId });

  expect(await sumMovementValues(organization, 'issue')).toBe(-90);
  expect(await organization.findRows('bins', { archived: false })).toMatchObject([{ quantity: 500 }]);
});

test('reversing 1 roll after the change credits the job $45', async ({
  organization,
  acceptance,
  changeToFeet,
}) => {
  await organization.technician.applyCommand({ ...acceptance, property_id: organization.propertyId });
  const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
  await changeToFeet();

  await organization.manager.applyCommand(buildReversal(purchase, 1));

  expect(await sumMovementValues(organization, 'issue')).toBe(-45);
  expect(await organization.findRows('bins', { archived: false })).toMatchObject([{ quantity: 500 }]);
});

test('an invoice in rolls settles an order that is half delivered in rolls and half open in ft', async ({
  organization,
  bin,
  acceptance,
  changeToFeet,
}) => {
  const [line] = await createSentOrder(organization, [bin], 2);
  await organization.technician.applyCommand(buildDelivery(line, 1));
  await changeToFeet();

  await organization.technician.applyCommand({
    ...acceptance,
    order_answers: [{ order_id: line.order_id, answer: 'delivered', seen_received_qty: 1 }],
  });

  expect(await organization.findRows('bins', { archived: false })).toMatchObject([{ quantity: 700 }]);
  expect((await findOrder(organization, { id: line.order_id })).status).toBe('closed');
});

test('a queued delivery of a roll is rejected when it missed that of a colleague', async ({
  organization,
  bin,
  changeToFeet,
}) => {
  const [line] = await createSentOrder(organization, [bin], 2);
  await organization.manager.applyCommand(buildDelivery(line, 1));
  await changeToFeet();

  const result = await organization.technician.pushCommand(buildDelivery(line, 1, { seen_received_qty: 0 }));

  expect(result.reason).toContain('already received 100 × PEX tubing');
});
