import type { CommandDefinition } from '../../decision/definition';
import { requireUnmergedProduct } from '../../decision/product-guards';
import { Rejection } from '../../decision/rejection';
import type { Product } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import type { RowOverlay } from '../../rows/row-overlay';
import { cancelUnsentLines } from '../orders/remove-order-lines';

/** Restores `product` and the bins that were archived with it. */
export function restoreProduct(rows: RowOverlay, product: Product): Product {
  for (const bin of rows.findRows('bins', { product_id: product.id })) {
    if (bin.archived_with_product && bin.replaced_by === null)
      rows.putRow('bins', { ...bin, archived: false, archived_with_product: false });
  }
  return rows.putRow('products', { ...product, archived: false });
}

/** Archives a product with its bins and cancels its unsent order lines. `archived: false` restores it with those bins. */
export const archiveProduct: CommandDefinition<{ product_id: string; archived: boolean }> = {
  access: 'manager',
  needsConnection: true,

  decide({ product_id, archived }, context) {
    const { rows } = context;
    const product = requireUnmergedProduct(context, product_id);
    if (!archived) {
      restoreProduct(rows, product);
      return;
    }
    const bins = rows.findRows('bins', { product_id: product.id }).filter((bin) => bin.replaced_by === null);
    if (bins.some((bin) => bin.quantity > 0))
      throw new Rejection('conflict', `${product.name} is still in stock, so it cannot be archived`);
    rows.putRow('products', { ...product, archived });
    for (const bin of bins) {
      if (!bin.archived) rows.putRow('bins', { ...bin, archived, archived_with_product: true });
    }
    cancelUnsentLines(context, bins);
  },

  describe: (command, rows) =>
    `${command.archived ? 'Archive' : 'Restore'} ${describeProduct(rows, command.product_id)}`,
};
