export function buildReturn(bin, qty, fields = {}) {
  return { kind: 'return_to_supplier', supplier_id: null, lines: [{ bin_id: bin.id, qty }], ...fields };
}

export function buildWarrantyReturn({ location_id, product_id }, qty, fields = {}) {
  return {
    kind: 'return_under_warranty',
    supplier_id: null,
    location_id,
    lines: [{ product_id, qty }],
    ...fields,
  };
}

export function buildCredit(return_id, amount, fields = {}) {
  return { kind: 'credit_return', return_id, amount, ...fields };
}

export function buildReturnLoss(return_id) {
  return { kind: 'record_return_loss', return_id };
}
