import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireDistinctLines, requireLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getPurchasedQuantity, listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { describeProperty } from '../../rows/descriptions';
import type { Receipt, ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import { listLineLots } from '../corrections/movement-lots';
import { issuePurchases, locateDeliveredLot, type BinLot, type StockedLine } from './issue-purchases';

export interface IssueReceiptPayload {
  receipt_id: string;
  property_id: string;
  job_number?: string | null;
  /** Each `qty` is in the stock unit of the receipt line's product. */
  lines: { receipt_line_id: string; qty: number }[];
}

/** Returns the lines of an accepted receipt that can still be charged to a job. */
export function listIssuableLines(rows: RowReader, receipt: Receipt): ReceiptLine[] {
  return receipt.property_id === null
    ? listReceiptLines(rows, receipt).filter((line) => getPurchasedQuantity(line) > 0)
    : [];
}

/** Returns where the goods of an accepted line are. */
function listBinLots(rows: RowReader, line: ReceiptLine): BinLot[] {
  const purchasedLots = listLineLots(rows, line, 'receipt_scan').map(({ movement, ...lot }) => ({
    ...lot,
    bin_id: movement.bin_id,
    stocked_at: movement.occurred_at,
  }));
  const deliveredLots = line.order_links.flatMap((link) => {
    const orderLine = rows.getRow('order_lines', link.order_line_id);
    return orderLine && link.posted_by === 'delivery' ? locateDeliveredLot(rows, orderLine, link) : [];
  });
  return [...purchasedLots, ...deliveredLots];
}

function hasLinkedRows(rows: RowReader, { movement_ids, order_links }: ReceiptLine): boolean {
  return (
    movement_ids.every((id) => rows.getRow('movements', id)) &&
    order_links.every(({ order_line_id }) => rows.getRow('order_lines', order_line_id))
  );
}

/** Charges a job, at the price paid, for lines of a receipt that somebody accepted without "Used on this job". */
export const issueReceipt: CommandDefinition<IssueReceiptPayload> = {
  access: 'member',
  // A manager's device holds only their own movements.
  needsConnection: ({ lines }, rows) =>
    lines
      .flatMap(({ receipt_line_id }) => rows.getRow('receipt_lines', receipt_line_id) ?? [])
      .some((line) => !hasLinkedRows(rows, line)),

  decide({ receipt_id, property_id, job_number, lines }, context) {
    const { rows } = context;
    const receipt = requireReceipt(context, receipt_id);
    const issuableLines = listIssuableLines(rows, receipt);
    requireLines(lines);
    requireDistinctLines(lines, 'receipt_line_id', 'A part is listed twice');
    const stockedLines = mapLines(lines, ({ receipt_line_id, qty }): StockedLine => {
      requireQuantity(qty, 'positive');
      const line = issuableLines.find(({ id }) => id === receipt_line_id);
      if (!line || qty > getPurchasedQuantity(line)) {
        throw new Rejection('conflict', 'Those parts have been charged to a job or reversed meanwhile');
      }
      return { line, binLots: listBinLots(rows, line), issuedQuantity: qty };
    });
    issuePurchases(context, { property_id, job_number }, stockedLines);
    rows.putRow('receipts', { ...receipt, property_id });
  },

  describe: ({ property_id }, rows) =>
    `Issue the parts of a receipt to ${describeProperty(rows, property_id)}`,
};
