import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import { describeProduct } from '../../rows/descriptions';
import { requireUnmergedProduct } from './product-guards';

/** Archives a product with its bins or, with `archived: false`, restores the product. */
export const archiveProduct: CommandDefinition<{ product_id: string; archived: boolean }> = {
  access: 'manager',
  needsConnection: true,

  decide({ product_id, archived }, context) {
    const product = requireUnmergedProduct(context, product_id);
    context.rows.putRow('products', { ...product, archived });
    if (!archived) return;
    for (const bin of context.rows.findRows('bins', { product_id: product.id })) {
      if (bin.quantity > 0)
        throw new Rejection('conflict', `${product.name} is still in stock, so it cannot be archived`);
      if (!bin.archived) context.rows.putRow('bins', { ...bin, archived });
    }
  },

  describe: (command, rows) =>
    `${command.archived ? 'Archive' : 'Restore'} ${describeProduct(rows, command.product_id)}`,
};
