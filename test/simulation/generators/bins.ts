function generateLevels(random) {
  return { min_level: random.nextInteger(0, 12), max_level: random.pickItem([null, 12, 20]) };
}

export const binGenerators = {
  add_bin: {
    generatePayload: ({ picker }) => ({
      location_id: picker.pickRow('locations').id,
      product_id: picker.pickRow('products').id,
      code: picker.pickShelfCode(),
    }),
  },
  archive_bin: {
    generatePayload({ picker }) {
      const bin = picker.pickRow('bins', ({ quantity, replaced_by }) => quantity === 0 && !replaced_by);
      return { bin_id: bin.id, archived: !bin.archived };
    },
  },
  move_bin: {
    weight: 4,
    generatePayload: ({ picker }) => ({ bin_id: picker.pickRow('bins').id, code: picker.pickShelfCode() }),
  },
  set_bin_levels: {
    generatePayload: ({ picker, random }) => ({
      lines: picker.pickRows('bins').map((bin) => ({ bin_id: bin.id, ...generateLevels(random) })),
    }),
  },
  set_bins: {
    generatePayload: ({ picker, random }) => ({
      location_id: picker.pickRow('locations').id,
      lines: picker.pickRows('products').map((product) => ({
        product_id: product.id,
        code: picker.pickShelfCode(),
        opening_qty: random.pickItem([0, 0, 8]),
        ...generateLevels(random),
      })),
    }),
    listStockChanges: ({ location_id, lines }) =>
      lines
        .filter((line) => line.opening_qty > 0)
        .map(({ product_id, opening_qty }) => ({
          type: 'receive',
          location_id,
          product_id,
          qty_delta: opening_qty,
        })),
  },
};
