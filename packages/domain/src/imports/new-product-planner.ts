import { hasGeneratedSku } from '../commands/catalog/create-product';
import { LIMITS } from '../primitives/limits';
import { isSameUnit } from '../primitives/units';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import type { ExistingProduct, PlanningContext } from './plan';
import { findProductChanges } from './product-changes';

/** Returns a SKU that frees the one that `product` has. */
function buildReleasedSku({ id, sku }: ExistingProduct): string {
  const suffix = `-UNDONE-${id.slice(0, 6).toUpperCase()}`;
  return sku.slice(0, LIMITS.codeLength - suffix.length) + suffix;
}

/** Plans new parts. A part that the undoing of an import archived is brought back, with the file's values. */
export class NewProductPlanner {
  private readonly undoneProductsBySku = new Map<string, ExistingProduct>();
  private readonly undoneProductsByName = new Map<string, ExistingProduct>();

  constructor(private readonly context: PlanningContext) {
    const { products, undoneIds } = context.existingData;
    const undoneProducts = products.filter(({ id }) => undoneIds.has(id));
    if (undoneProducts.length === 0) return;
    const fileSkus = new Set(context.records.map((record) => record.sku));
    for (const product of undoneProducts) {
      if (fileSkus.has(product.sku)) this.undoneProductsBySku.set(product.sku, product);
      else if (hasGeneratedSku(product)) this.undoneProductsByName.set(buildMatchKey(product.name), product);
    }
  }

  /** Returns the part that the matcher's `newProduct` becomes with the values of `record`. */
  buildProduct(newProduct: ExistingProduct, record: ImportRecord): ExistingProduct {
    const product = {
      ...newProduct,
      ...findProductChanges(newProduct, record),
      unit: record.unit ?? newProduct.unit,
    };
    const undoneProduct = this.findUndoneProduct(product);
    const isReusable =
      undoneProduct && (!undoneProduct.has_history || isSameUnit(undoneProduct.unit, product.unit));
    return isReusable ? { ...product, id: undoneProduct.id, sku: undoneProduct.sku } : product;
  }

  /** Adds a result of `buildProduct` to the plan. */
  planProduct(product: ExistingProduct, record: ImportRecord): void {
    const { plan, existingData } = this.context;
    const { id: product_id, sku, name, barcode, unit, unit_cost, sell_price, off_catalog } = product;
    const fields = { product_id, name, barcode, unit, unit_cost, sell_price, off_catalog };
    plan.newProductCount++;
    if (unit_cost === 0) plan.unpricedProductCount++;
    if (existingData.undoneIds.has(product_id)) {
      plan.addCommand(record, { kind: 'update_product', ...fields });
      plan.addCommand(record, { kind: 'archive_product', product_id, archived: false });
      return;
    }
    // Its movements are in another unit, so it stays archived and only gives up its SKU.
    const undoneProduct = this.undoneProductsBySku.get(sku);
    if (undoneProduct)
      plan.addCommand(record, {
        kind: 'update_product',
        product_id: undoneProduct.id,
        sku: buildReleasedSku(undoneProduct),
      });
    plan.addCommand(record, { kind: 'create_product', sku: sku || undefined, ...fields });
  }

  private findUndoneProduct({ sku, name }: ExistingProduct): ExistingProduct | undefined {
    return sku === ''
      ? this.undoneProductsByName.get(buildMatchKey(name))
      : this.undoneProductsBySku.get(sku);
  }
}
