import { getSurplusKey } from '../../orders/order-lines';
import { deriveId } from '../../primitives/ids';
import { compareTimestamps } from '../../primitives/time';
import type { Lot } from '../../receipts/pair-lots';
import type { ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import { getUnreversedQuantity } from './opposite-movement';

/** What no correction or reversal has cancelled of a movement. */
export type MovementLot = Lot & { movement: Movement };

export function toMovementLots(rows: RowReader, movements: Movement[]): MovementLot[] {
  return movements
    .map((movement) => ({
      movement,
      product_id: movement.product_id,
      qty: getUnreversedQuantity(rows, movement),
    }))
    .filter(({ qty }) => qty > 0);
}

export function compareLotTimes(left: MovementLot, right: MovementLot): number {
  return compareTimestamps(left.movement.occurred_at, right.movement.occurred_at);
}

export function listLineLots(
  rows: RowReader,
  line: ReceiptLine,
  type: 'receipt_scan' | 'issue',
): MovementLot[] {
  const movements = line.movement_ids.flatMap((id) => rows.getRow('movements', id) ?? []);
  return toMovementLots(
    rows,
    movements.filter((movement) => movement.type === type),
  );
}

/** Oldest first. */
export function listDeliveryLots(rows: RowReader, orderLineId: string): MovementLot[] {
  const movements = rows.findRows('movements', { order_line_id: orderLineId });
  const deliveries = movements.filter(
    ({ qty_delta, reverses_movement_id }) => qty_delta > 0 && reverses_movement_id === null,
  );
  return toMovementLots(rows, deliveries).sort(compareLotTimes);
}

/** Returns what the deliveries of an order line recorded as found. */
export function listSurplusLots(rows: RowReader, orderLineId: string): MovementLot[] {
  const clientIds = new Set(
    rows.findRows('movements', { order_line_id: orderLineId }).map(({ client_id }) => client_id),
  );
  const surpluses = Array.from(clientIds).flatMap(
    (id) => rows.getRow('movements', deriveId(id, getSurplusKey(orderLineId))) ?? [],
  );
  return toMovementLots(rows, surpluses).sort(compareLotTimes);
}

export function findPurchaseLine(rows: RowReader, { id, receipt_id }: Movement): ReceiptLine | undefined {
  if (receipt_id === null) return undefined;
  return rows.findRows('receipt_lines', { receipt_id }).find((line) => line.movement_ids.includes(id));
}
