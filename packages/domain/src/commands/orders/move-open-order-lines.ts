import type { CommandContext } from '../../decision/context';
import { findOpenBinLines } from '../../orders/order-lines';
import type { Bin } from '../../rows/stock';
import { increaseOrderLine, removeOrderLine } from './write-order-lines';

/**
 * Makes the open lines of `fromBin` follow it to `toBin`, which is in the same location. Two lines of one
 * proposal are combined. Lines of other orders stay separate, because queued deliveries name them by id.
 */
export function moveOpenOrderLines(context: CommandContext, fromBin: Bin, toBin: Bin): void {
  const { rows } = context;
  for (const line of findOpenBinLines(rows, fromBin.id)) {
    const targetLines = findOpenBinLines(rows, toBin.id).filter(({ id }) => id !== line.id);
    const sameOrderLine = targetLines.find(({ order_id }) => order_id === line.order_id);
    if (sameOrderLine && rows.getRow('orders', line.order_id)?.status === 'proposed') {
      increaseOrderLine(context, sameOrderLine, line.qty_ordered);
      removeOrderLine(context, line);
      continue;
    }
    rows.putRow('order_lines', {
      ...line,
      bin_id: toBin.id,
      product_id: toBin.product_id,
      reserves_bin: line.reserves_bin && !targetLines.some(({ reserves_bin }) => reserves_bin),
    });
  }
}
