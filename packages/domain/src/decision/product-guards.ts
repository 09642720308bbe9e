import type { Product } from '../rows/catalog';
import type { RowReader } from '../rows/row-store';
import { getSameUnitProduct, isMergedProduct } from '../rows/unit-conversion';
import type { CommandContext } from './context';
import { requireProduct } from './guards';
import { Rejection } from './rejection';

/** Like `requireProduct`, but rejects after a merge, because an edit was not meant for the product that was kept. */
export function requireUnmergedProduct(context: CommandContext, productId: string): Product {
  const product = requireProduct(context, productId);
  if (isMergedProduct(context.rows, productId)) throw new Rejection('conflict', describeMerge(product));
  return product;
}

export function describeMerge({ name, sku }: Product): string {
  return `This part has been merged into ${name} (${sku})`;
}

/** Rejects when `productId` has been converted to the unit of `currentProduct`, its current row. */
export function requireUnchangedUnit(rows: RowReader, productId: string, currentProduct: Product): void {
  if (getSameUnitProduct(rows, productId)?.id === currentProduct.id) return;
  throw new Rejection(
    'conflict',
    `${currentProduct.name} is now counted in ${currentProduct.unit}. Open it again to make this change.`,
  );
}
