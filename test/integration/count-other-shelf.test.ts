import { expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/count-users';
import { buildTransfer } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';

const answerNo = () => false;

/** The part of `bin` (12 on shelf A) also has `otherBin` (5 on shelf D3). */
const test = baseTest.extend({
  otherBin: async ({ organization, bin }, provide) =>
    provide(await organization.createBin({ product_id: bin.product_id, code: 'D3', quantity: 5 })),
  readQuantities: ({ organization, bin, otherBin }, provide) =>
    provide(() => Promise.all([organization.getQuantity(bin), organization.getQuantity(otherBin)])),
});

test('a delivery for A that was counted on D3 is added once', async ({
  organization,
  phone,
  bin,
  otherBin,
  readQuantities,
}) => {
  const [line] = await createSentOrder(organization, [bin], 6);
  await phone.countBin(otherBin, 11);

  await phone.submitCommand(buildDelivery(line, 6));

  expect(await readQuantities()).toEqual([12, 11]);
  expect(await organization.findRows('count_lines')).toMatchObject([{ variance: 0 }]);
});

test('a purchase that an open count found on D3 is added once', async ({
  organization,
  phone,
  otherBin,
  readQuantities,
}) => {
  const receipt = await createReadReceipt(organization, {
    lines: [{ description: 'Elbow', qty: 2, unit_cost: 2 }],
  });
  const { confirmCount } = await phone.enterCount(otherBin, 7);

  await phone.submitCommand(buildAcceptReceipt(receipt, {}, [{ product_id: otherBin.product_id }]));
  await confirmCount();

  expect(await readQuantities()).toEqual([12, 7]);
});

test('an issue from A of parts that were missed on D3 is taken once', async ({
  phone,
  bin,
  otherBin,
  readQuantities,
}) => {
  await phone.countBin(otherBin, 2);

  await phone.submitCommand(buildIssue(bin, 3));

  expect(await readQuantities()).toEqual([12, 2]);
});

test('a no for an issue from A is remembered for A only', async ({ phone, bin, otherBin }) => {
  await phone.countBin(otherBin, 2);
  await phone.submitCommand(buildIssue(bin, 1), answerNo);

  expect(await phone.submitCommand(buildIssue(bin, 1))).toEqual([]);
  expect(await phone.submitCommand(buildIssue(otherBin, 3))).toHaveLength(1);
});

test('an adjustment of A asks nothing about D3', async ({ phone, bin, otherBin }) => {
  await phone.countBin(otherBin, 2);

  expect(await phone.submitCommand(buildAdjust(bin, -3))).toEqual([]);
});

test('a transfer that refills D3 from A asks nothing', async ({ phone, bin, otherBin }) => {
  await phone.countBin(otherBin, 2);

  expect(await phone.submitCommand(buildTransfer(bin, 3, bin.location_id, { to_code: 'D3' }))).toEqual([]);
});

test('an answer that names a count of another part is ignored', async ({
  organization,
  technician,
  clock,
  bin,
}) => {
  const { id } = await organization.createBin({ name: 'Ball valve' });
  const answer = {
    count_line_id: null,
    bin_id: id,
    counted_at: clock.now().toISOString(),
    movement_bin_id: bin.id,
  };

  await technician.applyCommand(buildIssue(bin, 3, { already_counted: [answer] }));

  expect(await organization.getQuantity(bin)).toBe(9);
});
