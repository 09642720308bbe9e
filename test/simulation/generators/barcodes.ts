/** So few that two phones often link the same one. */
const BARCODES = ['BOX-100', 'BOX-200', 'BAG-300', 'BAG-400'];

export const barcodeGenerators = {
  link_barcode: {
    generatePayload: ({ picker, random }) => ({
      product_id: picker.pickRow('products').id,
      barcode: random.pickItem(BARCODES),
      pack_quantity: random.pickItem([1, 1, 10]),
    }),
  },
  unlink_barcode: {
    generatePayload: ({ picker, random }) => ({
      product_id: picker.pickRow('products').id,
      barcode: random.pickItem(BARCODES),
    }),
  },
};
