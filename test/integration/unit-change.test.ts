import { findCodeMatches } from '@fti/domain/codes/barcode-lookup';
import { listProductItems } from '@fti/domain/fleet/catalog-attention';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { CATALOG, runImport } from '../support/imports';
import { applyMovement } from '../support/movement-commands';
import { createSupplier } from '../support/purchasing';
import { buildApplyTemplate, saveTemplate } from '../support/templates';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange, readCurrentRow, test } from '../support/units';

describe('changing roll to ft', () => {
  test('converts the stock and the levels', async ({ changeToFeet, readBin }) => {
    await changeToFeet();
    expect(await readBin()).toMatchObject({ code: 'A', quantity: 500, min_level: 100, max_level: 600 });
  });

  test('leaves one active part with the same SKU and a converted cost', async ({
    organization,
    changeToFeet,
  }) => {
    await changeToFeet();
    expect(await organization.findRows('products', { archived: false })).toMatchObject([
      { sku: 'PEX-1', name: 'PEX pipe', unit: 'ft', unit_cost: 0.4 },
    ]);
  });

  test('leaves a past issue in rolls', async ({ organization, bin, changeToFeet }) => {
    const movement = await applyMovement(organization, bin, buildIssue(bin, 2));
    await changeToFeet();
    const { snapshot } = await createSyncedDevice(organization.technician);
    expect(appendUnit(snapshot, movement.product_id, String(movement.qty_delta))).toBe('-2 roll');
  });

  test("makes a scan of the roll's barcode 100 ft, and of the SKU 1 ft", async ({
    organization,
    changeToFeet,
  }) => {
    const { id } = await changeToFeet();
    const { snapshot } = await createSyncedDevice(organization.technician);
    expect(findCodeMatches(snapshot, '036000291452')).toMatchObject([{ product: { id }, quantity: 100 }]);
    expect(findCodeMatches(snapshot, 'PEX-1')).toMatchObject([{ product: { id }, quantity: 1 }]);
  });

  test("converts the supplier's pack", async ({ organization, bin, changeToFeet }) => {
    await createSupplier(organization, [{ product_id: bin.product_id, part_number: 'N-1', pack_size: 4 }]);
    const { id } = await changeToFeet();
    expect(await organization.getRow('product_suppliers', id)).toMatchObject({
      part_number: 'N-1',
      pack_size: 400,
    });
  });

  test("saves the form's other edits, with the cost per ft", async ({ changeToFeet }) => {
    expect(await changeToFeet({ name: 'PEX tube', unit_cost: 0.5 })).toMatchObject({
      name: 'PEX tube',
      unit_cost: 0.5,
    });
  });

  test("renames the part's history with it, and frees its former SKU", async ({
    organization,
    bin,
    changeToFeet,
  }) => {
    const { id } = await changeToFeet();
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id: id,
      name: 'Tube',
      sku: 'T-1',
    });
    await organization.createProduct({ sku: 'PEX-1' });
    expect(await organization.getRow('products', bin.product_id)).toMatchObject({ name: 'Tube', sku: 'T-1' });
  });

  test('applies a template that was saved in rolls', async ({ organization, changeToFeet }) => {
    const template = await saveTemplate(organization);
    await changeToFeet();
    await organization.manager.applyCommand(buildApplyTemplate(template, [organization.otherVanId]));
    expect(await organization.findRows('bins', { location_id: organization.otherVanId })).toMatchObject([
      { min_level: 100, max_level: 600 },
    ]);
  });

  test('keeps a mark of "Not a duplicate"', async ({ organization, bin, changeToFeet }) => {
    const product_id = await organization.createProduct({ name: 'PEX pipe' });
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id,
      distinct_from_id: bin.product_id,
    });
    await changeToFeet();
    expect(listProductItems(await organization.findRows('products'))).toEqual([]);
  });

  test('lets an import find the part by its SKU', async ({ organization, changeToFeet }) => {
    const { id } = await changeToFeet();
    await runImport(organization.manager, 'SKU,Name,Unit,Cost\nPEX-1,PEX pipe,ft,0.45', CATALOG);
    expect((await organization.getRow('products', id)).unit_cost).toBe(0.45);
  });

  test('keeps the cost of a roll in an old price list off the ft', async ({ organization, changeToFeet }) => {
    const { id } = await changeToFeet();
    await runImport(
      organization.manager,
      'SKU,Name,Unit,Cost\nPEX-1,PEX pipe,roll,40\nT-1,Tee,each,1',
      CATALOG,
    );
    expect(await organization.getRow('products', id)).toMatchObject({ unit: 'ft', unit_cost: 0.4 });
  });

  test('is undone by the opposite change', async ({ organization, changeToFeet, readBin }) => {
    const { id } = await changeToFeet();
    const conversion = { qty: 100, replacement_qty: 1 };
    await organization.manager.applyCommand(
      buildUnitChange({ product_id: id }, { unit: 'roll', conversion }),
    );
    expect(await readBin()).toMatchObject({ quantity: 5, min_level: 1, max_level: 6 });
    expect(await readCurrentRow(organization, 'products', id)).toMatchObject({
      unit_cost: 40,
      barcode: '036000291452',
      extra_barcodes: [],
    });
  });

  test('converts once when two managers ask for it', async ({ organization, bin, changeToFeet, readBin }) => {
    await changeToFeet();
    expect((await organization.admin.pushCommand(buildUnitChange(bin))).reason).toContain(
      'is now counted in ft',
    );
    expect((await readBin()).quantity).toBe(500);
  });

  test('one to one only renames the unit', async ({ bin, changeToFeet }) => {
    const product = await changeToFeet({ conversion: { qty: 1, replacement_qty: 1 } });
    expect(product).toMatchObject({ id: bin.product_id, unit: 'ft', unit_cost: 40 });
  });

  test.for([
    [{ qty: 0, replacement_qty: 1 }, 'The quantity must be greater than 0'],
    [{ qty: 1, replacement_qty: -5 }, 'The quantity must be greater than 0'],
    [
      { qty: 1, replacement_qty: 50_000_000 },
      'Shelf A in Van 1: 5 roll would be 250000000 ft. The quantity is too large.',
    ],
    [
      { qty: 3, replacement_qty: 1 },
      'Barcode 036000291452: 1 roll would be 0.3333 ft. The quantity can have at most 2 decimals.',
    ],
  ])('refuses %j', async ([conversion, reason], { organization, bin }) => {
    expect(await organization.manager.pushCommand(buildUnitChange(bin, { conversion }))).toMatchObject({
      reason,
    });
  });
});

describe('an edit of the unit with no conversion', () => {
  const buildEdit = (product_id, unit) => ({ kind: 'update_product', product_id, unit });

  test('is rejected for a stocked part', async ({ organization, bin }) => {
    expect((await organization.manager.pushCommand(buildEdit(bin.product_id, 'ft'))).reason).toBe(
      'PEX pipe has stock, levels or history in roll. Change its unit on Edit part in the latest app, which asks how many ft make one roll.',
    );
  });

  test('respells the unit of a stocked part', async ({ organization, bin }) => {
    await organization.manager.applyCommand(buildEdit(bin.product_id, 'RL'));
    expect((await organization.getRow('products', bin.product_id)).unit).toBe('RL');
  });

  test('applies to a part that has no quantities', async ({ organization }) => {
    const { product_id } = await organization.createBin({ quantity: 0 });
    await organization.manager.applyCommand(buildEdit(product_id, 'ft'));
    expect((await organization.getRow('products', product_id)).unit).toBe('ft');
  });
});

describe('merging into 30 each at $0.10', () => {
  async function mergeDuplicate(organization, duplicateFields, conversion) {
    const bin = await organization.createBin({ name: 'Wire nut', sku: 'NUT', quantity: 30, unit_cost: 0.1 });
    const duplicateBin = await organization.createBin({ sku: 'NUT-BAG', quantity: 2, ...duplicateFields });
    const result = await organization.manager.pushCommand({
      kind: 'merge_products',
      duplicate_product_id: duplicateBin.product_id,
      product_id: bin.product_id,
      conversion,
    });
    return { bin, duplicateBin, result };
  }
  const mergeBags = (organization) =>
    mergeDuplicate(
      organization,
      { unit: 'bag', unit_cost: 12, min_level: 1 },
      { qty: 1, replacement_qty: 100 },
    );

  test('2 bags of 100 give 230', async ({ organization }) => {
    const { bin } = await mergeBags(organization);
    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 230, min_level: 100 });
  });

  test("makes a scan of the bag's SKU 100", async ({ organization }) => {
    await mergeBags(organization);
    const { snapshot } = await createSyncedDevice(organization.technician);
    expect(findCodeMatches(snapshot, 'NUT-BAG')).toMatchObject([{ product: { sku: 'NUT' }, quantity: 100 }]);
  });

  test('2 EA need no conversion', async ({ organization }) => {
    const { bin } = await mergeDuplicate(organization, { unit: 'EA' });
    expect(await organization.getQuantity(bin)).toBe(32);
  });

  test('refuses a conversion within one unit', async ({ organization }) => {
    const { result } = await mergeDuplicate(organization, { unit: 'EA' }, { qty: 1, replacement_qty: 100 });
    expect(result.reason).toBe('Both parts are counted in each');
  });

  test.for([
    { kind: 'update_product', name: 'Bag of nuts', unit_cost: 13 },
    { kind: 'change_unit', unit: 'box', conversion: { qty: 1, replacement_qty: 2 } },
    { kind: 'archive_product', archived: true },
  ])('rejects a later $kind of the duplicate', async (command, { organization }) => {
    const { bin, duplicateBin } = await mergeBags(organization);
    const result = await organization.manager.pushCommand({
      ...command,
      product_id: duplicateBin.product_id,
    });
    expect(result.reason).toBe('This part has been merged into Wire nut (NUT)');
    expect(await organization.getRow('products', bin.product_id)).toMatchObject({
      name: 'Wire nut',
      unit_cost: 0.1,
    });
  });
});

test('an edit of a merged property leaves the kept one alone', async ({ organization }) => {
  const duplicateId = await organization.createProperty('Unit 4-B');
  const results = await organization.manager.pushCommands([
    { kind: 'merge_properties', duplicate_property_id: duplicateId, property_id: organization.propertyId },
    { kind: 'update_property', property_id: duplicateId, label: 'Unit 5' },
  ]);
  expect(results[1].reason).toBe('This property has been merged into Unit 4B');
});
