import { addExactly } from './quantities';

/** Returns `quantity` of a product in the unit that the part has now. The generators use only whole factors. */
export function toCurrentUnit(rows, productId, quantity) {
  const { replaced_by, conversion } = rows.getRow('products', productId) ?? {};
  if (!replaced_by) return quantity;
  const factor = conversion ? conversion.replacement_qty / conversion.qty : 1;
  return toCurrentUnit(rows, replaced_by, Math.round(quantity * 100 * factor) / 100);
}

/** Returns the exact sum of `column` over `records`, each of which names its product or bin. */
export function sumInCurrentUnit(rows, records, column) {
  const getProductId = ({ product_id, bin_id }) => product_id ?? rows.getRow('bins', bin_id)?.product_id;
  return records
    .map((record) => toCurrentUnit(rows, getProductId(record), record[column]))
    .reduce(addExactly, 0);
}
