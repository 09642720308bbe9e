import { test as baseTest } from './fixtures';

/** 1 roll is 100 ft, unless `fields` say otherwise. */
export function buildUnitChange({ product_id }, fields = {}) {
  return {
    kind: 'change_unit',
    product_id,
    unit: 'ft',
    conversion: { qty: 1, replacement_qty: 100 },
    ...fields,
  };
}

/** Follows `replaced_by` on the server. */
export async function readCurrentRow(organization, table, id) {
  const row = await organization.getRow(table, id);
  return row.replaced_by ? readCurrentRow(organization, table, row.replaced_by) : row;
}

/**
 * Adds a `bin` of 5 rolls at $40 with levels 1 and 6, `changeToFeet`, which takes two minutes and returns the new
 * product, and `readBin`, which returns the bin that holds the stock now.
 */
export const test = baseTest.extend({
  bin: async ({ organization }, provide) => {
    const productFields = {
      name: 'PEX pipe',
      sku: 'PEX-1',
      barcode: '036000291452',
      unit: 'roll',
      unit_cost: 40,
    };
    await provide(
      await organization.createBin({ ...productFields, quantity: 5, min_level: 1, max_level: 6 }),
    );
  },
  changeToFeet: ({ organization, clock, bin }, provide) =>
    provide(async (fields) => {
      clock.advanceTime({ minutes: 1 });
      await organization.manager.applyCommand(buildUnitChange(bin, fields));
      clock.advanceTime({ minutes: 1 });
      return readCurrentRow(organization, 'products', bin.product_id);
    }),
  readBin: ({ organization, bin }, provide) => provide(() => readCurrentRow(organization, 'bins', bin.id)),
});
