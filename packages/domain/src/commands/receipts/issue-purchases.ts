import type { CommandContext } from '../../decision/context';
import { getDeliveryBinId } from '../../orders/order-lines';
import type { Timestamp } from '../../primitives/time';
import { takeFromLots, type Lot } from '../../receipts/pair-lots';
import { convertToStockUnits, getPurchasedQuantity } from '../../receipts/receipt';
import type { OrderLine } from '../../rows/orders';
import type { ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import { convertUnitCost } from '../../rows/unit-conversion';
import { listDeliveryLots } from '../corrections/movement-lots';
import { postIssue, type IssuePayload } from '../stock/issue';

/** The part of a purchase that is in one bin. */
export interface BinLot extends Lot {
  bin_id: string;
  /** When another command added it to stock. It cannot be issued earlier. */
  stocked_at?: Timestamp;
}

export interface StockedLine {
  line: ReceiptLine;
  binLots: BinLot[];
  /** The stock units to issue. Defaults to all of `binLots`. */
  issuedQuantity?: number;
}

/** Returns where and when deliveries of `orderLine` added `lot` to stock. */
export function locateDeliveredLot(rows: RowReader, orderLine: OrderLine, lot: Lot): BinLot {
  const lastDelivery = takeFromLots(rows, listDeliveryLots(rows, orderLine.id), lot).at(-1);
  const { product_id, qty } = lot;
  return {
    product_id,
    qty,
    bin_id: getDeliveryBinId(orderLine),
    stocked_at: lastDelivery?.movement.occurred_at,
  };
}

function listIssuedLots(
  rows: RowReader,
  { line, binLots, issuedQuantity = Infinity }: StockedLine,
): (BinLot & { line: ReceiptLine; unit_cost: number })[] {
  const productId = line.product_id ?? '';
  const lots =
    issuedQuantity < getPurchasedQuantity(line)
      ? takeFromLots(rows, binLots, { product_id: productId, qty: issuedQuantity })
      : binLots;
  const { unit_cost } = convertToStockUnits(line);
  return lots.map((lot) => ({
    ...lot,
    line,
    unit_cost: convertUnitCost(rows, unit_cost, productId, lot.product_id),
  }));
}

/** Issues the goods of `stockedLines` to a job at the price paid, as one issue, and marks the lines. */
export function issuePurchases(
  context: CommandContext,
  fields: Pick<IssuePayload, 'property_id' | 'job_number' | 'serial_numbers'>,
  stockedLines: StockedLine[],
): void {
  const { rows, occurredAt } = context;
  const lots = stockedLines.flatMap((stockedLine) => listIssuedLots(rows, stockedLine));
  const movements = postIssue(
    context,
    { ...fields, lines: lots.map(({ bin_id, qty }) => ({ bin_id, qty })) },
    lots.map(({ product_id, unit_cost, stocked_at = occurredAt }) => ({
      product_id,
      unit_cost,
      ...(stocked_at > occurredAt && { occurred_at: stocked_at }),
    })),
  );
  for (const { line } of stockedLines) {
    const movementIds = movements
      .filter((_movement, index) => lots[index]?.line === line)
      .map(({ id }) => id);
    rows.putRow('receipt_lines', {
      ...line,
      issued: true,
      movement_ids: [...line.movement_ids, ...movementIds],
    });
  }
}
