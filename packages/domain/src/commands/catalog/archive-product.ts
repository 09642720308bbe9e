import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import { describeProduct } from '../../rows/descriptions';
import { requireUnmergedProduct } from './product-guards';
import { cancelUnsentLines } from '../orders/remove-order-lines';

/** Archives a product with its bins and cancels its unsent order lines. `archived: false` restores it with those bins. */
export const archiveProduct: CommandDefinition<{ product_id: string; archived: boolean }> = {
  access: 'manager',
  needsConnection: true,

  decide({ product_id, archived }, context) {
    const product = requireUnmergedProduct(context, product_id);
    context.rows.putRow('products', { ...product, archived });
    const bins = context.rows
      .findRows('bins', { product_id: product.id })
      .filter((bin) => bin.replaced_by === null);
    if (archived && bins.some((bin) => bin.quantity > 0))
      throw new Rejection('conflict', `${product.name} is still in stock, so it cannot be archived`);
    const changedBins = bins.filter((bin) => (archived ? !bin.archived : bin.archived_with_product));
    for (const bin of changedBins)
      context.rows.putRow('bins', { ...bin, archived, archived_with_product: archived });
    if (archived) cancelUnsentLines(context, bins);
  },

  describe: (command, rows) =>
    `${command.archived ? 'Archive' : 'Restore'} ${describeProduct(rows, command.product_id)}`,
};
