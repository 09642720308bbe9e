export const stockGenerators = {
  issue: {
    weight: 8,
    generatePayload: ({ picker, random, snapshot }) => {
      const lines = picker.pickSourceLines();
      return {
        property_id: random.nextBoolean(0.7) ? picker.pickRow('properties').id : null,
        job_number: random.nextBoolean(0.7) ? picker.pickJobNumber() : null,
        lines,
        serial_numbers: picker.pickSerialEntries(snapshot.getRow('bins', lines[0].bin_id).product_id),
      };
    },
    listStockChanges: ({ lines }) =>
      lines.map(({ bin_id, qty }) => ({ type: 'issue', bin_id, qty_delta: -qty })),
  },
  adjust: {
    weight: 5,
    generatePayload({ picker, random }) {
      const bin = picker.pickRow('bins');
      const isLoss = bin.quantity > 0 && random.nextBoolean(0.4);
      return {
        bin_id: bin.id,
        qty_delta: isLoss ? -picker.pickQuantity() : picker.pickQuantity(),
        reason: isLoss ? 'lost' : 'found',
        already_counted_line_ids: picker.pickAlreadyCountedLineIds([bin.id]),
      };
    },
    listStockChanges: ({ bin_id, qty_delta }) => [{ type: 'adjust', bin_id, qty_delta }],
  },
};
