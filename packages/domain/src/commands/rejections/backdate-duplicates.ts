import type { CommandContext } from '../../decision/context';
import { findAccessibleRow } from '../../decision/guards';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import type { RowReader } from '../../rows/row-store';
import { backdateOrderLine, backdateReceipt } from '../corrections/backdate-arrivals';
import { followUnitChange } from '../orders/delivery-line';
import type { Command } from '../registry';
import type { RejectedWork } from './rejected-work';

/** Returns what a delivery says has arrived, by order line id. */
function getArrivedQuantities(rows: RowReader, command: Command | undefined): Map<string, number> {
  const lines = command?.kind === 'receive_order' ? command.lines : [];
  return new Map(
    lines
      .map((line) => followUnitChange(rows, line))
      .map(({ order_line_id, qty, surplus_qty = 0 }) => [order_line_id, addQuantities(qty, surplus_qty)]),
  );
}

/**
 * A rejected receipt or delivery is dropped because a colleague recorded the same goods. It still tells when they
 * arrived, so the colleague's record of what `replacement` leaves out of `work` takes its time.
 */
export function backdateDuplicates(
  context: CommandContext,
  { command, occurredAt }: RejectedWork,
  replacement?: Command,
): void {
  const { rows } = context;
  const workContext = { ...context, occurredAt };
  if (command?.kind === 'accept_receipt') {
    const receipt = findAccessibleRow(context, 'receipts', command.receipt_id);
    if (receipt) backdateReceipt(workContext, receipt);
  }
  const resentQuantities = getArrivedQuantities(rows, replacement);
  for (const [lineId, arrivedQuantity] of getArrivedQuantities(rows, command)) {
    const line = rows.getRow('order_lines', lineId);
    if (!line || !findAccessibleRow(context, 'orders', line.order_id)) continue;
    const qty = subtractQuantities(arrivedQuantity, resentQuantities.get(lineId) ?? 0);
    backdateOrderLine(workContext, line, { product_id: line.product_id, qty });
  }
}
