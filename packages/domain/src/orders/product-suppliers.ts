import { compareText } from '../primitives/text';
import { getCurrentRow } from '../rows/current-row';
import type { ProductSupplier, Supplier } from '../rows/purchasing';
import type { RowReader } from '../rows/row-store';

function findOwnOrInheritedRow(rows: RowReader, productId: string): ProductSupplier | undefined {
  return (
    rows.getRow('product_suppliers', productId) ??
    rows
      .findRows('products', { replaced_by: productId })
      .sort((left, right) => compareText(left.id, right.id))
      .map((duplicate) => findOwnOrInheritedRow(rows, duplicate.id))
      .find((row) => row?.supplier_id)
  );
}

/** Follows `replaced_by`. A product without a row of its own inherits that of a duplicate merged into it. */
export function findProductSupplier(rows: RowReader, productId: string): ProductSupplier | undefined {
  return findOwnOrInheritedRow(rows, getCurrentRow(rows, 'products', productId)?.id ?? productId);
}

/** Returns the supplier that the product is ordered from, unless it is archived. Only managers hold suppliers. */
export function findActiveSupplier(rows: RowReader, productId: string): Supplier | undefined {
  const supplierId = findProductSupplier(rows, productId)?.supplier_id;
  const supplier = supplierId ? rows.getRow('suppliers', supplierId) : undefined;
  return supplier?.archived ? undefined : supplier;
}
