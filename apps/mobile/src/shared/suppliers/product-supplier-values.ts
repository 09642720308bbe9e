import type {
  ProductSupplierLine,
  SetProductSuppliersPayload,
} from '@fti/domain/commands/suppliers/set-product-suppliers';
import { findActiveSupplier, findProductSupplier } from '@fti/domain/orders/product-suppliers';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import type { ProductSupplier } from '@fti/domain/rows/purchasing';
import type { RowReader } from '@fti/domain/rows/row-store';
import { pickChangedFields } from '../changed-fields';

export interface ProductSupplierValues {
  /** Undefined while the products do not share one supplier and none is chosen. */
  supplierId: string | undefined;
  partNumber: string;
  packSize: string;
}

export function getSingleItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** The part number and the pack size start blank for several products. */
export function buildInitialValues(rows: RowReader, productIds: string[]): ProductSupplierValues {
  const supplierIds = new Set(productIds.map((id) => findActiveSupplier(rows, id)?.id));
  const productId = getSingleItem(productIds);
  const productSupplier = productId === undefined ? undefined : findProductSupplier(rows, productId);
  return {
    supplierId: getSingleItem(Array.from(supplierIds)),
    partNumber: productSupplier?.part_number ?? '',
    packSize: String(productSupplier?.pack_size ?? ''),
  };
}

/** Returns the product's row if `edit` gives it another supplier. The command then erases the fields that `line` lacks. */
function findReplacedRow(
  rows: RowReader,
  { supplier_id }: SetProductSuppliersPayload,
  line: ProductSupplierLine,
): ProductSupplier | undefined {
  const row = findProductSupplier(rows, line.product_id);
  return supplier_id !== undefined && supplier_id !== row?.supplier_id ? row : undefined;
}

export function countErasedPartNumbers(rows: RowReader, edit: SetProductSuppliersPayload): number {
  return edit.lines.filter(
    (line) => line.part_number === undefined && findReplacedRow(rows, edit, line)?.part_number,
  ).length;
}

/** Returns `edit` with the stored value of `column` on each line that would erase it. */
export function keepStoredValues(
  rows: RowReader,
  edit: SetProductSuppliersPayload,
  column: 'part_number' | 'pack_size',
): SetProductSuppliersPayload {
  const lines = edit.lines.map((line) =>
    line[column] === undefined ? { ...line, [column]: findReplacedRow(rows, edit, line)?.[column] } : line,
  );
  return { ...edit, lines };
}

/** Returns the payload that changes only the fields that were edited. */
export function buildSupplierEdit(
  rows: RowReader,
  productIds: string[],
  initialValues: ProductSupplierValues,
  values: ProductSupplierValues,
): SetProductSuppliersPayload {
  const { supplierId, partNumber, packSize } = pickChangedFields(initialValues, values);
  const typedPackSize = parseOptionalDecimal(values.packSize);

  if (productIds.length > 1) {
    const lines = productIds.map((product_id) => ({ product_id, pack_size: typedPackSize ?? undefined }));
    return keepStoredValues(rows, { supplier_id: supplierId, lines }, 'pack_size');
  }
  const fields = supplierId
    ? { part_number: values.partNumber, pack_size: typedPackSize }
    : { part_number: partNumber, pack_size: packSize === undefined ? undefined : typedPackSize };
  return { supplier_id: supplierId, lines: productIds.map((product_id) => ({ product_id, ...fields })) };
}
