import { explainVariances } from '@fti/domain/advice/explain-variances';
import { describe, expect } from 'vitest';
import { buildCount } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { test } from '../support/fixtures';
import { buildTransfer } from '../support/movement-commands';
import { createSentOrder } from '../support/orders';
import { createReadReceipt } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

/** Returns the causes that `member`'s device finds for a count of `[bin, counted]` pairs made an hour from now. */
async function findCauses(member, ...entries) {
  const { snapshot } = await createSyncedDevice(member);
  const countedAt = new Date(member.server.clock.now().getTime() + 3_600_000).toISOString();
  const lines = entries.map(([bin, counted]) => ({
    binId: bin.id,
    counted,
    variance: counted - bin.quantity,
  }));
  return explainVariances(snapshot, { lines, countedAt, viewerRole: snapshot.actor.role }).map(
    ({ cause }) => cause,
  );
}

async function createPackedBin(organization, quantity) {
  const bin = await organization.createBin({ quantity });
  await organization.manager.applyCommand({
    kind: 'link_barcode',
    product_id: bin.product_id,
    barcode: 'BOX-OF-10',
    pack_quantity: 10,
  });
  return bin;
}

/** Van 2 is counted 3 over. Returns the same product's bins in Van 1 and Van 2. */
async function createSurplusOnOtherVan(organization, clock) {
  const bin = await organization.createBin({ quantity: 10 });
  const otherBin = await organization.createBin({
    location_id: organization.otherVanId,
    product_id: bin.product_id,
    quantity: 4,
  });
  clock.advanceTime({ minutes: 1 });
  await organization.otherTechnician.applyCommand(buildCount(otherBin, 7, clock.now()));
  return { bin, otherBin };
}

describe('a planted cause is found', () => {
  test('a delivery that was not received', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 2 });
    const [line] = await createSentOrder(organization, [bin], 8);

    expect(await findCauses(organization.technician, [bin, 10])).toEqual([
      { kind: 'delivery', orderId: line.order_id, quantity: 8 },
    ]);
  });

  test('a receipt that was not accepted', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 2, barcode: '482070001000' });
    const receipt = await createReadReceipt(organization, {
      vendor_text: 'Supply Depot',
      lines: [{ description: 'PEX ELBOW', code: '482070001000', qty: 4, unit_cost: 1 }],
    });

    expect(await findCauses(organization.technician, [bin, 6])).toEqual([
      { kind: 'receipt', receiptId: receipt.id, quantity: 4 },
    ]);
  });

  test('the same part counted on another shelf', async ({ organization }) => {
    const bin = await organization.createBin({ code: 'A', quantity: 10 });
    const otherBin = await organization.createBin({ code: 'B', product_id: bin.product_id, quantity: 1 });

    expect(await findCauses(organization.technician, [bin, 7], [otherBin, 4])).toMatchObject([
      { kind: 'opposite_variance', otherBin: { code: 'A' } },
    ]);
  });

  test('the same part on a shelf that was not counted', async ({ organization }) => {
    const bin = await organization.createBin({ code: 'A', quantity: 10 });
    await organization.createBin({ code: 'B', product_id: bin.product_id });

    expect(await findCauses(organization.technician, [bin, 7])).toMatchObject([
      { kind: 'uncounted_shelf', otherBin: { code: 'B' } },
    ]);
  });

  test('packs counted as one', async ({ organization }) => {
    const bin = await createPackedBin(organization, 23);

    expect(await findCauses(organization.technician, [bin, 5])).toEqual([
      { kind: 'pack', packSize: 10, packCount: 2, correctedCount: 23 },
    ]);
  });

  test('the opposite gap on another van, for a manager', async ({ organization, clock }) => {
    const { bin, otherBin } = await createSurplusOnOtherVan(organization, clock);

    expect(await findCauses(organization.manager, [bin, 7])).toMatchObject([
      { kind: 'opposite_variance', otherBin: { id: otherBin.id } },
    ]);
  });
});

describe('nothing is suggested', () => {
  test.for([
    ['a shortage', 1],
    ['a surplus far smaller than the order', 3],
    ['no variance', 2],
  ])('for %s while a delivery is open', async ([, counted], { organization }) => {
    const bin = await organization.createBin({ quantity: 2 });
    await createSentOrder(organization, [bin], 8);

    expect(await findCauses(organization.manager, [bin, counted])).toEqual([]);
  });

  test('for a shortage that no number of packs makes', async ({ organization }) => {
    expect(await findCauses(organization.manager, [await createPackedBin(organization, 23), 20])).toEqual([]);
  });

  test('for a different gap on another van', async ({ organization, clock }) => {
    const { bin } = await createSurplusOnOtherVan(organization, clock);

    expect(await findCauses(organization.manager, [bin, 8])).toEqual([]);
  });

  test('for an opposite gap that was counted weeks ago', async ({ organization, clock }) => {
    const { bin } = await createSurplusOnOtherVan(organization, clock);
    clock.advanceTime({ days: 15 });

    expect(await findCauses(organization.manager, [bin, 7])).toEqual([]);
  });

  test('to a technician about another van', async ({ organization, clock }) => {
    const { bin } = await createSurplusOnOtherVan(organization, clock);

    expect(await findCauses(organization.technician, [bin, 7])).toEqual([]);
  });
});

describe('a transfer dated before two counts', () => {
  async function buildExplainingTransfer(organization, clock) {
    const { bin } = await createSurplusOnOtherVan(organization, clock);
    await organization.technician.applyCommand(buildCount(bin, 7, clock.now()));
    clock.advanceTime({ minutes: 1 });
    const already_counted_line_ids = (await organization.findRows('count_lines')).map((line) => line.id);
    return {
      kind: 'transfer',
      to_location_id: organization.otherVanId,
      lines: [{ bin_id: bin.id, qty: 3 }],
      already_counted_line_ids,
    };
  }

  test('clears both variances and moves no stock', async ({ organization, clock }) => {
    await organization.manager.applyCommand(await buildExplainingTransfer(organization, clock));

    expect(await organization.findRows('count_lines')).toMatchObject([{ variance: 0 }, { variance: 0 }]);
    expect(await organization.findRows('bins')).toMatchObject([{ quantity: 7 }, { quantity: 7 }]);
  });

  test("ignores a technician's answer about a drop-off location's count", async ({ organization, clock }) => {
    const { manager, technician, warehouseId } = organization;
    const bin = await organization.createBin();
    const warehouseBin = await organization.createBin({
      location_id: warehouseId,
      product_id: bin.product_id,
    });
    await manager.applyCommand(buildCount(warehouseBin, 8, takeTimestamp(clock)));
    const [{ id }] = await organization.findRows('count_lines');

    await technician.applyCommand(buildTransfer(bin, 3, warehouseId, { already_counted_line_ids: [id] }));

    expect(await organization.getRow('count_lines', id)).toMatchObject({ variance: 3 });
  });
});
