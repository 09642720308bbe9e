export const transferGenerators = {
  transfer: {
    weight: 5,
    generatePayload: ({ picker }) => ({
      to_location_id: picker.pickCandidate([
        ...picker.listRows('locations'),
        ...picker.listRows('drop_offs', (dropOff) => dropOff.is_open),
      ]).id,
      to_code: picker.pickOptionalShelfCode(),
      lines: picker.pickSourceLines(),
    }),
    listStockChanges: ({ to_location_id, lines }, snapshot) =>
      lines.flatMap(({ bin_id, qty }) => {
        const { product_id } = snapshot.getRow('bins', bin_id);
        return [
          { type: 'transfer_out', bin_id, qty_delta: -qty },
          { type: 'transfer_in', location_id: to_location_id, product_id, qty_delta: qty },
        ];
      }),
  },
};
