const isOwed = (row) => row.settled_at === null && 'version' in row;
const isCurrentCredit = (credit) => credit.replaced_by === null && credit.amount > 0;

function pickDetails({ picker, random }) {
  const suppliers = picker.listRows('supplier_names');
  return {
    supplier_id: suppliers.length > 0 && random.nextBoolean(0.7) ? random.pickItem(suppliers).id : null,
    return_number: random.nextBoolean(0.5) ? picker.pickName('RMA') : null,
  };
}

export const returnGenerators = {
  return_to_supplier: {
    weight: 3,
    generatePayload(choices) {
      const lines = choices.picker.pickSourceLines();
      return {
        ...pickDetails(choices),
        lines,
        already_counted_line_ids: choices.picker.pickAlreadyCountedLineIds(lines.map(({ bin_id }) => bin_id)),
      };
    },
    listStockChanges: ({ lines }) =>
      lines.map(({ bin_id, qty }) => ({ type: 'receive', bin_id, qty_delta: -qty })),
  },
  return_under_warranty: {
    generatePayload: (choices) => ({
      ...pickDetails(choices),
      location_id: choices.picker.pickRow('locations').id,
      lines: [{ product_id: choices.picker.pickRow('products').id, qty: choices.picker.pickQuantity() }],
    }),
  },
  undo_return: {
    generatePayload: ({ picker, snapshot }) => ({
      return_id: picker.pickRow(
        'supplier_returns',
        (row) => row.settled_at === null && row.member_id === snapshot.actor.memberId,
      ).id,
    }),
  },
  update_return: {
    generatePayload: (choices) => ({
      ...pickDetails(choices),
      return_id: choices.picker.pickRow('supplier_returns', isOwed).id,
    }),
  },
  credit_return: {
    generatePayload: ({ picker, random }) => ({
      return_id: picker.pickRow('supplier_returns', isOwed).id,
      amount: picker.pickQuantity(),
      is_final: random.nextBoolean(0.3),
    }),
  },
  correct_return_credit: {
    generatePayload({ picker, random }) {
      const { id, credits } = picker.pickRow('supplier_returns', (row) => row.credits.some(isCurrentCredit));
      return {
        return_id: id,
        credit_id: credits.find(isCurrentCredit).id,
        amount: random.pickItem([0, 0.5, 3]),
      };
    },
  },
  record_return_loss: {
    generatePayload: ({ picker }) => ({
      return_id: picker.pickRow('supplier_returns', (row) => isOwed(row) && row.source !== 'warranty').id,
    }),
  },
  reopen_return: {
    generatePayload: ({ picker }) => ({
      return_id: picker.pickRow('supplier_returns', (row) => row.closure !== null).id,
    }),
  },
};
