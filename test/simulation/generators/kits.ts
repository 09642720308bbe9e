function generateKitFields({ picker }) {
  return {
    name: picker.pickName('Kit'),
    lines: picker
      .pickRows('products', () => true)
      .map(({ id }) => ({ product_id: id, qty: picker.pickQuantity() })),
  };
}

const pickKit = (picker) => picker.pickRow('kits', ({ is_removed }) => !is_removed);

export const kitGenerators = {
  create_kit: {
    generatePayload: (context) => ({ kit_id: context.random.nextId(), ...generateKitFields(context) }),
  },
  update_kit: {
    generatePayload: (context) => ({ kit_id: pickKit(context.picker).id, ...generateKitFields(context) }),
  },
  remove_kit: { generatePayload: ({ picker }) => ({ kit_id: pickKit(picker).id }) },
};
