import { randomUUID } from 'node:crypto';
import { DEFAULT_SHELF_CODE } from '@fti/domain/codes/shelf-code';
import { deriveBinId } from '@fti/domain/primitives/ids';
import { describe, expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { test as baseTest } from '../support/fixtures';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  productId: async ({ organization }, provide) => provide(await organization.createProduct()),
  duplicateId: async ({ organization }, provide) => provide(await organization.createProduct()),
  mergeProducts: ({ organization, clock, productId, duplicateId }, provide) =>
    provide(async () => {
      await organization.manager.applyCommand({
        kind: 'merge_products',
        duplicate_product_id: duplicateId,
        product_id: productId,
      });
      clock.advanceTime({ minutes: 1 });
    }),
});

/** Returns the acceptance of a receipt for 4 of `product_id`, with no shelf chosen. */
async function prepareAcceptance(organization, product_id) {
  const receipt = await createReadReceipt(organization, {
    lines: [{ description: 'ELBOW', qty: 4, unit_cost: 1 }],
  });
  return buildAcceptReceipt(receipt, {}, [{ product_id }]);
}

describe('a device that has not pulled a merge', () => {
  test('adjusts a bin that it added for the duplicate', async ({
    organization,
    productId,
    duplicateId,
    mergeProducts,
  }) => {
    const { technician, vanId } = organization;
    await mergeProducts();

    await technician.pushCommands([
      { kind: 'add_bin', location_id: vanId, product_id: duplicateId, code: 'A' },
      buildAdjust({ id: deriveBinId(vanId, 'A', duplicateId) }, 3),
    ]);

    expect(await organization.findRows('bins', { product_id: productId })).toMatchObject([{ quantity: 3 }]);
  });

  test('counts a bin that it added for the duplicate beside the bin that stays', async ({
    organization,
    clock,
    productId,
    duplicateId,
    mergeProducts,
  }) => {
    const { technician, vanId } = organization;
    const bin = await organization.createBin({ product_id: productId, quantity: 5 });
    await mergeProducts();
    const counted_at = clock.now().toISOString();
    clock.advanceTime({ minutes: 1 });

    await technician.pushCommands([
      { kind: 'add_bin', location_id: vanId, product_id: duplicateId, code: 'A' },
      {
        kind: 'count',
        location_id: vanId,
        lines: [
          { bin_id: deriveBinId(vanId, 'A', duplicateId), counted: 3, system: 0, counted_at },
          { bin_id: bin.id, counted: 5, system: 5, counted_at },
        ],
      },
    ]);

    expect(await organization.getQuantity(bin)).toBe(8);
  });

  test('issues from the bin that its receipt created', async ({
    organization,
    productId,
    duplicateId,
    mergeProducts,
  }) => {
    const { technician, vanId } = organization;
    const acceptance = await prepareAcceptance(organization, duplicateId);
    await mergeProducts();

    await technician.pushCommands([
      acceptance,
      buildIssue({ id: deriveBinId(vanId, DEFAULT_SHELF_CODE, duplicateId) }, 1),
    ]);

    expect(await organization.findRows('bins', { product_id: productId })).toMatchObject([{ quantity: 3 }]);
  });

  test("issues what its receipt added to the duplicate's shelf", async ({
    organization,
    productId,
    duplicateId,
    mergeProducts,
  }) => {
    await organization.createBin({ product_id: productId, code: 'A' });
    const duplicateBin = await organization.createBin({ product_id: duplicateId, code: 'B', quantity: 0 });
    const acceptance = await prepareAcceptance(organization, duplicateId);
    await mergeProducts();

    const results = await organization.technician.pushCommands([acceptance, buildIssue(duplicateBin, 4)]);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });

  test('receives the order that it entered for the duplicate', async ({
    organization,
    productId,
    duplicateId,
    mergeProducts,
  }) => {
    const device = await createSyncedDevice(organization.manager);
    const order_id = randomUUID();
    const lines = [{ product_id: duplicateId, qty: 4 }];
    await device.queueCommand({
      kind: 'create_external_order',
      order_id,
      location_id: organization.vanId,
      lines,
    });
    const [line] = device.snapshot.findRows('order_lines', { order_id });
    await device.queueCommand({
      kind: 'receive_order',
      order_id,
      lines: [{ order_line_id: line.id, qty: 4 }],
    });
    await mergeProducts();

    await device.synchronize();

    expect(await organization.findRows('bins', { product_id: productId })).toMatchObject([{ quantity: 4 }]);
  });

  test('explains a count line that follows the lines of the merged bins', async ({
    organization,
    clock,
    productId,
    duplicateId,
    mergeProducts,
  }) => {
    const mergedBins = [
      await organization.createBin({ product_id: productId }),
      await organization.createBin({ product_id: duplicateId }),
    ];
    const bin = await organization.createBin({ quantity: 7 });
    const device = await createSyncedDevice(organization.technician);
    await mergeProducts();
    const counted_at = takeTimestamp(clock);
    const lines = [...mergedBins, bin].map(({ id, quantity }) => ({
      bin_id: id,
      counted: 5,
      system: quantity,
      counted_at,
    }));
    await device.queueCommand({ kind: 'count', location_id: organization.vanId, lines });
    const already_counted_line_ids = [device.snapshot.getRow('bins', bin.id).last_count_line_id];
    await device.queueCommand(buildAdjust(bin, -2, { already_counted_line_ids }));

    await device.synchronize();

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 5, last_count_variance: 0 });
  });
});
