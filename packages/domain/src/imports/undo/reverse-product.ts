import { archiveProduct } from '../../commands/catalog/archive-product';
import { editProduct, updateProduct, type ProductFields } from '../../commands/catalog/update-product';
import { setProductSuppliers } from '../../commands/suppliers/set-product-suppliers';
import type { CommandContext } from '../../decision/context';
import { getStockHistory } from '../../ledger/correct-opening-stock';
import { findProductSupplier } from '../../orders/product-suppliers';
import { joinDetails } from '../../primitives/text';
import type { Product } from '../../rows/catalog';
import { describeSupplier } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { FIELD_LABELS, MONEY_FIELDS } from '../../wire/import-fields';
import type { JournalValues, RowChange } from '../journal';
import { describeProductChanges } from '../product-changes';
import { compareColumns, hasValues, leaveRow, reverseWith, type Reversal } from './reversal';

const REPLACED_MESSAGE = 'The part was merged or given another unit since';
const NO_SUPPLIER = { supplier_id: null, part_number: null, pack_size: null };

function isInUse(rows: RowReader, productId: string): boolean {
  const hasBins = rows.findRows('bins', { product_id: productId }).some((bin) => !bin.archived);
  return rows.findRows('products', { replaced_by: productId }).length > 0 || hasBins;
}

function archiveCreatedProduct(product: Product, after: JournalValues<'products'>): Reversal {
  if (product.archived) return leaveRow();
  if (!hasValues(product, after) || product.extra_barcodes.length > 0)
    return leaveRow('The part was edited since, so it stays in the catalog');
  return reverseWith(`${product.sku} · Part archived`, (context) =>
    archiveProduct.decide({ product_id: product.id, archived: true }, context),
  );
}

/** `updateProduct` refuses another unit once a part has movements, even if they were all undone. */
function restoreProduct(context: CommandContext, product: Product, values: Partial<ProductFields>): void {
  const { rows } = context;
  const isUnused = (bin: Bin): boolean =>
    bin.replaced_by !== null || (bin.archived && getStockHistory(rows, bin) !== 'used');
  const hasOnlyUndoneStock =
    values.unit !== undefined &&
    !isInUse(rows, product.id) &&
    rows.findRows('bins', { product_id: product.id }).every(isUnused);
  if (hasOnlyUndoneStock) editProduct(context, product, values);
  else updateProduct.decide({ product_id: product.id, ...values }, context);
}

export function reverseProduct(rows: RowReader, { id, before, after }: RowChange<'products'>): Reversal {
  const product = rows.getRow('products', id);
  const isKept = before === null && isInUse(rows, id);
  if (!product || product.replaced_by) return leaveRow(REPLACED_MESSAGE);
  if (isKept) return leaveRow('The part is in use, so it stays in the catalog');
  if (before === null) return archiveCreatedProduct(product, after);

  const { restoredValues, touchedColumns } = compareColumns(product, before, after);
  const problems = touchedColumns.map((column) => `${FIELD_LABELS[column]} was changed since, so it stays`);
  // A cost is per unit, so neither goes back without the other.
  const keepsUnit =
    product.unit !== after.unit || (before.unit !== after.unit && product.unit_cost !== after.unit_cost);
  if (keepsUnit && ['unit', ...MONEY_FIELDS].some((field) => field in restoredValues)) {
    delete restoredValues.unit;
    delete restoredValues.unit_cost;
    delete restoredValues.sell_price;
    problems.push(`Its cost is now per ${product.unit}, so the cost and the unit stay`);
  }
  if (Object.keys(restoredValues).length === 0) return leaveRow(...problems);
  return {
    apply: (context) => restoreProduct(context, product, restoredValues),
    describe: (currency) =>
      joinDetails(product.sku, describeProductChanges(product, restoredValues, currency)),
    problems,
  };
}

/** The number and the pack belong to the supplier, so the three go back together. */
export function reverseProductSupplier(
  rows: RowReader,
  { id, before, after }: RowChange<'product_suppliers'>,
): Reversal {
  const product = rows.getRow('products', id);
  const currentValues = findProductSupplier(rows, id) ?? NO_SUPPLIER;
  if (!product || product.replaced_by) return leaveRow(`${REPLACED_MESSAGE}, so its supplier stays`);
  if (!hasValues(currentValues, after))
    return leaveRow('Its supplier, their number or the pack was changed since, so they stay');
  const { supplier_id, part_number, pack_size } = before ?? NO_SUPPLIER;
  const description = joinDetails(
    product.sku,
    supplier_id ? `Bought from ${describeSupplier(rows, supplier_id)}` : 'No supplier',
    part_number,
    pack_size !== null && `Pack of ${pack_size}`,
  );
  const lines = [{ product_id: id, part_number, pack_size }];
  return reverseWith(description, (context) => setProductSuppliers.decide({ supplier_id, lines }, context));
}
