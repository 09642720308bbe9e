import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import { appendRequests, splitOffRequests } from '../../orders/line-requests';
import {
  findOpenBinLines,
  getDeliveryBinId,
  getRemainingQuantity,
  isOpenLine,
} from '../../orders/order-lines';
import { deriveId } from '../../primitives/ids';
import { addQuantities } from '../../primitives/quantity';
import { describeLocation } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { convertQuantity, convertUnitCost } from '../../rows/unit-conversion';
import type { SettledQuantities } from '../../wire/purchase-orders';
import { increaseOrderLine, removeOrderLine } from './write-order-lines';

function deriveConvertedLineId(lineId: string): string {
  return deriveId(lineId, 'converted');
}

/** Returns the id of the line that took over the remainder of a line in another unit, or else `lineId`. */
export function getCurrentLineId(rows: RowReader, lineId: string): string {
  const line = rows.getRow('order_lines', lineId);
  const convertedLine =
    line && !isOpenLine(line) && rows.getRow('order_lines', deriveConvertedLineId(lineId));
  return convertedLine ? getCurrentLineId(rows, convertedLine.id) : lineId;
}

/** Returns what has been received and written off of `line` and of its converted remainders, in the unit of `line`. */
export function sumSettledQuantities(rows: RowReader, line: OrderLine): SettledQuantities {
  const convertedLine = !isOpenLine(line) && rows.getRow('order_lines', deriveConvertedLineId(line.id));
  const remainder = convertedLine && sumSettledQuantities(rows, convertedLine);
  const sumColumn = (column: keyof SettledQuantities): number =>
    remainder
      ? addQuantities(
          line[column],
          convertQuantity(rows, remainder[column], convertedLine.product_id, line.product_id),
        )
      : line[column];
  return { qty_received: sumColumn('qty_received'), qty_written_off: sumColumn('qty_written_off') };
}

/**
 * Ends `line` at what is settled, and inserts `remainder` under a new id. A line never changes its unit, because its
 * movements and the deliveries that are queued for it are in that unit.
 */
function splitConvertedLine(context: CommandContext, line: OrderLine, remainder: OrderLine): void {
  const { rows } = context;
  const settledQuantity = addQuantities(line.qty_received, line.qty_written_off);
  if (settledQuantity === 0) removeOrderLine(context, line);
  else rows.putRow('order_lines', { ...line, qty_ordered: settledQuantity, reserves_bin: false });
  let id = deriveConvertedLineId(line.id);
  // A reversal can reopen a line that was split before.
  while (rows.getRow('order_lines', id)) id = deriveId(id, 'reopened');
  rows.putRow('order_lines', {
    ...remainder,
    id,
    qty_received: 0,
    qty_written_off: 0,
    write_off_reason: null,
    requests: splitOffRequests(rows, line, settledQuantity, remainder.product_id),
    unit_cost: line.unit_cost && convertUnitCost(rows, line.unit_cost, line.product_id, remainder.product_id),
  });
}

/**
 * Makes an open line follow its bin to `toBin`, which is in the same location. Two lines of one proposal are
 * combined. Lines of other orders stay separate, because queued deliveries name them by id.
 */
export function moveOrderLine(context: CommandContext, line: OrderLine, toBin: Bin): void {
  const { rows } = context;
  const remainingQuantity = getRemainingQuantity(line);
  const subject = `On order for ${describeLocation(rows, line.location_id)}`;
  const convertedQuantity = requireConvertedQuantity(
    rows,
    remainingQuantity,
    line.product_id,
    toBin.product_id,
    subject,
  );
  const targetLines = findOpenBinLines(rows, toBin.id).filter(({ id }) => id !== line.id);
  const sameOrderLine = targetLines.find(({ order_id }) => order_id === line.order_id);
  if (sameOrderLine && rows.getRow('orders', line.order_id)?.status === 'proposed') {
    const requests = appendRequests(sameOrderLine, splitOffRequests(rows, line, 0, toBin.product_id));
    // Nobody chose the sum. Without a `basis`, it is flagged if it exceeds the bin's need.
    increaseOrderLine(context, { ...sameOrderLine, requests, basis: null }, convertedQuantity);
    removeOrderLine(context, line);
    return;
  }
  const movedLine = {
    ...line,
    bin_id: toBin.id,
    original_bin_id: getDeliveryBinId(line),
    product_id: toBin.product_id,
    reserves_bin: line.reserves_bin && !targetLines.some(({ reserves_bin }) => reserves_bin),
  };
  if (convertedQuantity === remainingQuantity) rows.putRow('order_lines', movedLine);
  else splitConvertedLine(context, line, { ...movedLine, qty_ordered: convertedQuantity });
}

export function moveOpenOrderLines(context: CommandContext, fromBin: Bin, toBin: Bin): void {
  for (const line of findOpenBinLines(context.rows, fromBin.id)) moveOrderLine(context, line, toBin);
}
