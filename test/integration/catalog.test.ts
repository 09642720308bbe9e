import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fti/domain/primitives/limits';
import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { readAttentionItems } from '../support/fleet';
import { createSyncedDevice } from '../support/test-device';

const buildMerge = (duplicateBin, bin) => ({
  kind: 'merge_products',
  duplicate_product_id: duplicateBin.product_id,
  product_id: bin.product_id,
});
const listActiveBins = (organization) => organization.findRows('bins', { archived: false });

describe('products', () => {
  test('two edits of different fields both take effect', async ({ organization }) => {
    const product_id = await organization.createProduct();

    await organization.manager.applyCommand({ kind: 'update_product', product_id, name: 'Wax ring' });
    await organization.admin.applyCommand({ kind: 'update_product', product_id, unit: 'box' });

    expect(await organization.getRow('products', product_id)).toMatchObject({
      name: 'Wax ring',
      unit: 'box',
    });
  });

  test('a SKU that is in use is refused', async ({ organization }) => {
    await organization.createProduct({ sku: '0017', name: 'Wax ring' });

    const result = await organization.manager.pushCommand({
      kind: 'update_product',
      product_id: await organization.createProduct(),
      sku: '0017',
    });

    expect(result.reason).toBe('SKU 0017 already belongs to Wax ring');
  });

  test('generated SKUs differ when two ids start alike', async ({ organization }) => {
    const commands = [1, 2].map(() => ({
      kind: 'create_product',
      product_id: `abcdef01${randomUUID().slice(8)}`,
      name: 'Wax ring',
      unit_cost: 0,
      off_catalog: true,
    }));

    await organization.technician.pushCommands(commands);

    expect((await organization.findRows('products')).map((product) => product.sku).sort()).toEqual([
      'OC-ABCDEF',
      'OC-ABCDEF0',
    ]);
  });

  test('an issue made before a cost change freezes the earlier cost', async ({ organization, clock }) => {
    const bin = await organization.createBin({ unit_cost: 2 });
    const occurred_at = clock.now().toISOString();
    clock.advanceTime({ minutes: 1 });
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id: bin.product_id,
      unit_cost: 3,
    });

    await organization.technician.pushCommands([buildIssue(bin, 1, { occurred_at }), buildIssue(bin, 2)]);

    const movements = await organization.findRows('movements', { type: 'issue' });
    expect(Object.fromEntries(movements.map((movement) => [movement.qty_delta, movement.unit_cost]))).toEqual(
      { '-1': 2, '-2': 3 },
    );
  });
});

describe('archiving', () => {
  test.for(['archive_product', 'archive_bin'])(
    '%s is refused while there is stock',
    async (kind, { organization }) => {
      const bin = await organization.createBin({ quantity: 1 });

      const result = await organization.manager.pushCommand({
        kind,
        bin_id: bin.id,
        product_id: bin.product_id,
        archived: true,
      });

      expect(result.reason).toContain('cannot be archived');
    },
  );

  test('a queued movement brings an archived bin and its product back', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 0 });
    await organization.manager.applyCommand({
      kind: 'archive_product',
      product_id: bin.product_id,
      archived: true,
    });

    await organization.technician.applyCommand(buildAdjust(bin, 2));

    expect(await listActiveBins(organization)).toMatchObject([{ quantity: 2 }]);
    expect((await organization.getRow('products', bin.product_id)).archived).toBe(false);
  });
});

describe('bins', () => {
  test('a maximum below the minimum is refused', async ({ organization }) => {
    const bin = await organization.createBin({ min_level: 3 });

    const result = await organization.manager.pushCommand({
      kind: 'set_bin_levels',
      lines: [{ bin_id: bin.id, max_level: 2 }],
    });

    expect(result.reason).toBe('The maximum cannot be below the minimum');
  });

  test('a part is refused on its 101st shelf in one location', async ({ organization }) => {
    const product_id = await organization.createProduct();
    const buildCommand = (length) => ({
      kind: 'set_bins',
      location_id: organization.vanId,
      lines: Array.from({ length }, (_, index) => ({ product_id, code: `S${index}` })),
    });

    const results = await organization.manager.pushCommands([buildCommand(100), buildCommand(101)]);

    expect(results).toMatchObject([
      { status: 'applied' },
      { reason: 'A part can be on at most 100 shelves in one location' },
    ]);
  });

  test('opening stock is received on a closed external order', async ({ organization }) => {
    await organization.createBin({ quantity: 5 });

    expect(await organization.findRows('movements')).toMatchObject([{ type: 'receive', qty_delta: 5 }]);
    expect(await organization.findRows('orders')).toMatchObject([{ source: 'external', status: 'closed' }]);
  });

  test('opening stock is refused for a bin with history', async ({ organization }) => {
    const { product_id } = await organization.createBin({ quantity: 5 });

    await expect(organization.createBin({ product_id, quantity: 5 })).rejects.toThrow(
      'already has stock history',
    );
  });

  test('a move carries the stock and the levels', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 5, min_level: 3, max_level: 10 });

    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });

    expect(await listActiveBins(organization)).toMatchObject([
      { code: 'B', quantity: 5, min_level: 3, max_level: 10 },
    ]);
  });

  test('a queued issue follows a bin that moved away and back, and the replaced bin stays replaced', async ({
    organization,
  }) => {
    const bin = await organization.createBin({ code: 'A', quantity: 5 });
    await organization.manager.pushCommands(
      ['B', 'A'].map((code) => ({ kind: 'move_bin', bin_id: bin.id, code })),
    );

    await organization.technician.applyCommand(buildIssue(bin, 2));

    expect(await listActiveBins(organization)).toMatchObject([
      { id: expect.not.stringMatching(bin.id), code: 'A', quantity: 3 },
    ]);
  });

  test('a move queued before a later count carries the counted stock', async ({ organization, clock }) => {
    const bin = await organization.createBin({ quantity: 5 });
    const occurred_at = clock.now().toISOString();
    clock.advanceTime({ minutes: 1 });
    await organization.technician.applyCommand(buildCount(bin, 4, clock.now()));

    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B', occurred_at });

    expect(await listActiveBins(organization)).toMatchObject([{ code: 'B', quantity: 4 }]);
  });
});

describe('merging', () => {
  test('adds up the stock and keeps both barcodes', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 5, barcode: 'FIRST' });
    const duplicateBin = await organization.createBin({ quantity: 3, barcode: 'SECOND' });

    await organization.manager.applyCommand(buildMerge(duplicateBin, bin));

    expect(await listActiveBins(organization)).toMatchObject([{ id: bin.id, quantity: 8 }]);
    expect(await organization.getRow('products', bin.product_id)).toMatchObject({
      barcode: 'FIRST',
      extra_barcodes: [{ barcode: 'SECOND' }],
    });
  });

  test('redirects a queued issue of the duplicate', async ({ organization }) => {
    const [bin, duplicateBin] = [
      await organization.createBin({ quantity: 5 }),
      await organization.createBin({ quantity: 3 }),
    ];
    await organization.manager.applyCommand(buildMerge(duplicateBin, bin));

    await organization.technician.applyCommand(buildIssue(duplicateBin, 2));

    expect(await organization.getQuantity(bin)).toBe(6);
  });

  test('cannot form a cycle', async ({ organization }) => {
    const [bin, duplicateBin] = [await organization.createBin(), await organization.createBin()];

    const results = await organization.manager.pushCommands([
      buildMerge(duplicateBin, bin),
      buildMerge(bin, duplicateBin),
    ]);

    expect(results).toMatchObject([{ status: 'applied' }, { reason: 'That part has already been merged' }]);
  });

  test('is refused for different units without a conversion', async ({ organization }) => {
    const [bin, duplicateBin] = [
      await organization.createBin({ unit: 'ft' }),
      await organization.createBin({ unit: 'roll' }),
    ];

    expect((await organization.manager.pushCommand(buildMerge(duplicateBin, bin))).reason).toContain(
      'counted in roll and the other in ft',
    );
  });

  test('redirects a queued issue to a duplicate property', async ({ organization }) => {
    const duplicateId = await organization.createProperty('Unit 4-B');
    await organization.manager.applyCommand({
      kind: 'merge_properties',
      duplicate_property_id: duplicateId,
      property_id: organization.propertyId,
    });

    await organization.technician.applyCommand(
      buildIssue(await organization.createBin(), 1, { property_id: duplicateId }),
    );

    expect(await organization.findRows('issues')).toMatchObject([{ property_id: organization.propertyId }]);
  });
});

describe('a typed SKU', () => {
  const buildCreation = (name, sku = 'WR-1') => ({
    kind: 'create_product',
    product_id: randomUUID(),
    name,
    sku,
    unit_cost: 3,
    off_catalog: false,
  });

  /** Returns the second of two parts that offline managers gave `sku`. */
  async function createTwice(organization, sku) {
    const device = await createSyncedDevice(organization.admin);
    const command = buildCreation('Toilet seal', sku);
    await device.queueCommand(command);
    await organization.manager.applyCommand(buildCreation('Wax ring', sku));
    await device.synchronize();
    return organization.getRow('products', command.product_id);
  }

  test('that the device knows to be in use is refused there', async ({ organization }) => {
    await organization.manager.applyCommand(buildCreation('Wax ring'));
    const device = await createSyncedDevice(organization.admin);

    await expect(device.queueCommand(buildCreation('Toilet seal'))).rejects.toThrow(
      'SKU WR-1 already belongs to Wax ring',
    );
  });

  test('that another device used meanwhile gets a suffix', async ({ organization }) => {
    const { sku } = await createTwice(organization, 'WR-1');

    expect(sku).toMatch(/^WR-1-[0-9A-F]{6}$/);
  });

  test('of the greatest length is shortened to make room for the suffix', async ({ organization }) => {
    const { sku } = await createTwice(organization, 'W'.repeat(LIMITS.codeLength));

    expect(sku).toHaveLength(LIMITS.codeLength);
  });

  test('that another device used meanwhile is listed as a likely duplicate', async ({ organization }) => {
    await createTwice(organization, 'WR-1');

    expect(await readAttentionItems(organization, 'duplicate_part')).toHaveLength(1);
  });
});
