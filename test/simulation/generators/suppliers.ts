export const supplierGenerators = {
  create_supplier: {
    generatePayload: ({ picker, random }) => ({
      supplier_id: random.nextId(),
      name: picker.pickName('Supplier'),
      email: 'orders@example.com',
    }),
  },
  update_supplier: {
    generatePayload: ({ picker }) => ({
      supplier_id: picker.pickRow('suppliers').id,
      account_number: picker.pickName('Account'),
    }),
  },
  set_product_suppliers: {
    generatePayload: ({ picker, random }) => ({
      supplier_id: picker.pickRow('suppliers').id,
      lines: picker
        .pickRows('products')
        .map(({ id }) => ({ product_id: id, pack_size: random.pickItem([null, 5]) })),
    }),
  },
};
