import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test } from '../support/count-users';
import { applyMovement, buildReversal, buildTransfer } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { queueResend } from '../support/rejections';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange, readCurrentRow } from '../support/units';

const buildMove = (bin, code) => ({ kind: 'move_bin', bin_id: bin.id, code });

/** Returns the quantity of the bin that holds the stock of `bin` now, and the variances that remain. */
async function readCurrentBooks(organization, bin) {
  const lines = await organization.findRows('count_lines');
  return {
    quantity: (await readCurrentRow(organization, 'bins', bin.id)).quantity,
    variances: lines.map((line) => line.variance).filter((variance) => variance !== 0),
  };
}

async function buildPurchase(organization, bin, fields) {
  const lines = [{ description: 'Elbow', qty: 6, unit_cost: 2 }];
  const receipt = await createReadReceipt(organization, { lines });
  return buildAcceptReceipt(receipt, fields, [{ product_id: bin.product_id }]);
}

/** Each builds a command that adds 6 to `bin` without naming its id. */
const ARRIVALS = {
  async delivery(organization, bin) {
    const [line] = await createSentOrder(organization, [bin], 6);
    return buildDelivery(line, 6);
  },
  receipt: buildPurchase,
  async invoice(organization, bin) {
    const [{ order_id }] = await createSentOrder(organization, [bin], 6);
    return buildPurchase(organization, bin, {
      order_answers: [{ order_id, answer: 'outstanding', seen_received_qty: 0 }],
    });
  },
  async transfer(organization, { product_id, location_id }) {
    const source = await organization.createBin({ code: 'Z', product_id, quantity: 6 });
    return buildTransfer(source, 6, location_id, { to_code: 'A' });
  },
};

describe.for(Object.keys(ARRIVALS))('an offline %s of 6 for a bin of 12', (name) => {
  test.beforeEach(async ({ organization, phone, bin }) => {
    const command = await ARRIVALS[name](organization, bin);
    await phone.device.synchronize();
    await phone.device.submitCommand(command);
  });

  test('explains a count of 18 from before the bin moved', async ({ organization, phone, desk, bin }) => {
    await desk.countBin(bin, 18);
    await desk.submitCommand(buildMove(bin, 'C3'));

    await phone.device.synchronize();

    expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 18, variances: [] });
  });

  test('explains that count after its shelf is used again', async ({ organization, phone, desk, bin }) => {
    await desk.countBin(bin, 18);
    await desk.submitCommand(buildMove(bin, 'C3'));
    await organization.createBin({ product_id: bin.product_id, quantity: 0 });

    await phone.device.synchronize();

    expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 18, variances: [] });
  });

  test('explains a count of 18 from before a change of unit', async ({ organization, phone, desk, bin }) => {
    await desk.countBin(bin, 18);
    await desk.submitCommand(buildUnitChange(bin));

    await phone.device.synchronize();

    expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 1800, variances: [] });
  });

  test('is not in a count of the 5 that it is then merged with', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    const keptBin = await organization.createBin({ quantity: 5 });
    await desk.countBin(keptBin, 5);
    await desk.submitCommand({
      kind: 'merge_products',
      duplicate_product_id: bin.product_id,
      product_id: keptBin.product_id,
    });

    await phone.device.synchronize();

    expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 23, variances: [] });
  });

  test('explains a count of 18 when it is resent after the move', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    const { admin, technician, vanId } = organization;
    const assignVan = (assigned_member_ids) =>
      admin.applyCommand({ kind: 'update_location', location_id: vanId, assigned_member_ids });
    await desk.countBin(bin, 18);
    await assignVan([]);
    await phone.device.synchronize();
    await desk.submitCommand(buildMove(bin, 'C3'));
    await assignVan([technician.id]);
    await phone.device.synchronize();

    await queueResend(phone.device);
    await phone.device.synchronize();

    expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 18, variances: [] });
  });
});

test('an offline drop-off explains a count from before its bin moved', async ({
  organization,
  phone,
  desk,
  bin,
}) => {
  const { warehouseId } = organization;
  const warehouseBin = await organization.createBin({
    location_id: warehouseId,
    product_id: bin.product_id,
    code: 'D3',
  });
  await phone.device.submitCommand(buildTransfer(bin, 6, warehouseId));
  await desk.countBin(warehouseBin, 11);
  await desk.submitCommand(buildMove(warehouseBin, 'A1'));

  await phone.device.synchronize();

  expect(await readCurrentBooks(organization, warehouseBin)).toEqual({ quantity: 11, variances: [] });
});

test('an offline drop-off goes to the first shelf when only another one moved', async ({
  organization,
  phone,
  desk,
  bin,
}) => {
  const address = { location_id: organization.warehouseId, product_id: bin.product_id, quantity: 5 };
  const firstBin = await organization.createBin({ ...address, code: 'A1' });
  const otherBin = await organization.createBin({ ...address, code: 'D3' });
  await phone.device.submitCommand(buildTransfer(bin, 6, organization.warehouseId));
  await desk.submitCommand(buildMove(otherBin, 'E4'));

  await phone.device.synchronize();

  expect(await organization.getQuantity(firstBin)).toBe(11);
});

test('an order that is entered and received offline explains a count from before a move', async ({
  organization,
  desk,
  bin,
}) => {
  const device = await createSyncedDevice(organization.admin);
  await device.submitCommand({
    kind: 'create_external_order',
    order_id: randomUUID(),
    location_id: bin.location_id,
    lines: [{ product_id: bin.product_id, qty: 6 }],
  });
  await device.submitCommand(
    buildDelivery(device.snapshot.findRows('order_lines', { closed_at: null })[0], 6),
  );
  await desk.countBin(bin, 18);
  await desk.submitCommand(buildMove(bin, 'C3'));

  await device.synchronize();

  expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 18, variances: [] });
});

test('opening stock that is queued before a move follows the bin', async ({ organization, desk }) => {
  const emptyBin = await organization.createBin({ quantity: 0 });
  const { location_id, product_id, code } = emptyBin;
  const device = await createSyncedDevice(organization.admin);
  await device.submitCommand({
    kind: 'set_bins',
    location_id,
    lines: [{ product_id, code, opening_qty: 4 }],
  });
  await desk.submitCommand(buildMove(emptyBin, 'C3'));

  await device.synchronize();

  expect(await readCurrentBooks(organization, emptyBin)).toEqual({ quantity: 4, variances: [] });
});

test('a yes for one shelf does not cover the shelf that is moved into it later', async ({
  organization,
  phone,
  desk,
  bin,
}) => {
  const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'D3', quantity: 5 });
  await phone.countBin(bin, 9);
  const lines = [
    { bin_id: bin.id, qty: 3 },
    { bin_id: otherBin.id, qty: 1 },
  ];
  await phone.device.submitCommand(buildIssue(bin, 3, { lines }));
  await desk.submitCommand(buildMove(otherBin, 'A'));

  await phone.device.synchronize();

  expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 13, variances: [] });
});

describe('12 is adjusted by −10 in place of −1, and 9 are reversed before an offline count arrives', () => {
  test.for([
    { change: 'move', buildChange: (bin) => buildMove(bin, 'C3'), quantity: 11 },
    { change: 'change of unit', buildChange: buildUnitChange, quantity: 1100 },
  ])(
    'a count of 11 from before a $change holds',
    async ({ buildChange, quantity }, { organization, phone, desk, bin }) => {
      const mistake = await applyMovement(organization, bin, buildAdjust(bin, -10));
      const { confirmCount } = await phone.enterCount(bin, 11);
      await desk.submitCommand(buildChange(bin));
      await desk.submitCommand(buildReversal(mistake, 9));

      await confirmCount();

      expect(await readCurrentBooks(organization, bin)).toEqual({ quantity, variances: [] });
    },
  );

  test('a count of 5 on the shelf that the bin then moved to leaves the reversal', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'D3', quantity: 5 });
    const mistake = await applyMovement(organization, bin, buildAdjust(bin, -10));
    const { confirmCount } = await phone.enterCount(otherBin, 5);
    await desk.submitCommand(buildMove(bin, 'D3'));
    await desk.submitCommand(buildReversal(mistake, 9));

    await confirmCount();

    expect(await readCurrentBooks(organization, bin)).toEqual({ quantity: 16, variances: [] });
  });
});
