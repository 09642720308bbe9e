import type { CommandDefinition } from '../../decision/definition';
import { requireCurrentBin, requireProduct } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { describeBinProduct } from '../../rows/descriptions';
import { cancelUnsentLines } from '../orders/remove-order-lines';

/** Archives an empty bin and cancels its unsent order lines. `archived: false` restores it with its product. */
export const archiveBin: CommandDefinition<{ bin_id: string; archived: boolean }> = {
  access: 'manager',
  needsConnection: true,

  decide({ bin_id, archived }, context) {
    const bin = requireCurrentBin(context, bin_id);
    if (archived && bin.quantity > 0)
      throw new Rejection('conflict', 'This bin still holds stock, so it cannot be archived');
    context.rows.putRow('bins', { ...bin, archived, archived_with_product: false });
    if (archived) cancelUnsentLines(context, [bin]);
    const product = requireProduct(context, bin.product_id);
    if (product.archived && !archived) context.rows.putRow('products', { ...product, archived });
  },

  describe: (command, rows) =>
    `${command.archived ? 'Archive' : 'Restore'} the bin of ${describeBinProduct(rows, command.bin_id)}`,
};
