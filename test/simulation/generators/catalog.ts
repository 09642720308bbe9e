const UNIT_COSTS = [0, 0.333333, 1.25, 40];

/** Returns the ids of two different active rows. */
function pickMergeIds(picker, table) {
  const duplicateId = picker.pickRow(table).id;
  return [duplicateId, picker.pickRow(table, (row) => !row.archived && row.id !== duplicateId).id];
}

function pickConversion(random) {
  return { qty: 1, replacement_qty: random.pickItem([2, 10]) };
}

export const catalogGenerators = {
  create_product: {
    generatePayload({ picker, random, snapshot }) {
      const off_catalog = snapshot.actor.role !== 'manager';
      return {
        product_id: random.nextId(),
        name: picker.pickName('Part'),
        sku: off_catalog ? null : `SKU-${random.nextInteger(1, 9)}`,
        unit_cost: random.pickItem(UNIT_COSTS),
        off_catalog,
      };
    },
  },
  update_product: {
    generatePayload: ({ picker, random }) => ({
      product_id: picker.pickRow('products').id,
      ...random.pickItem([
        { unit_cost: random.pickItem(UNIT_COSTS) },
        { is_serialized: random.nextBoolean(0.8) },
        { sku: `SKU-${random.nextInteger(1, 9)}` },
      ]),
    }),
  },
  change_unit: {
    generatePayload: ({ picker, random }) => ({
      product_id: picker.pickRow('products').id,
      unit: picker.pickName('size'),
      conversion: pickConversion(random),
    }),
  },
  archive_product: {
    generatePayload({ picker, snapshot }) {
      const hasStock = ({ id }) =>
        snapshot.findRows('bins', { product_id: id }).some((bin) => bin.quantity > 0);
      const product = picker.pickRow('products', (row) => !row.replaced_by && !hasStock(row));
      return { product_id: product.id, archived: !product.archived };
    },
  },
  merge_products: {
    generatePayload({ picker, random, snapshot }) {
      const [duplicate_product_id, product_id] = pickMergeIds(picker, 'products');
      const getUnit = (id) => snapshot.getRow('products', id).unit;
      const hasSameUnit = getUnit(duplicate_product_id) === getUnit(product_id);
      return {
        duplicate_product_id,
        product_id,
        conversion: hasSameUnit ? undefined : pickConversion(random),
      };
    },
  },
  create_property: {
    generatePayload: ({ picker, random }) => ({
      property_id: random.nextId(),
      label: picker.pickName('Unit'),
      address_text: picker.pickName('Route'),
    }),
  },
  update_property: {
    generatePayload: ({ picker }) => ({
      property_id: picker.pickRow('properties').id,
      label: picker.pickName('Suite'),
    }),
  },
  merge_properties: {
    generatePayload({ picker }) {
      const [duplicate_property_id, property_id] = pickMergeIds(picker, 'properties');
      return { duplicate_property_id, property_id };
    },
  },
};
