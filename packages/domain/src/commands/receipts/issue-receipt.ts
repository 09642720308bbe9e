import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireDistinctLines, requireLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { convertToStockUnits, getPurchasedQuantity, listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { describeProperty } from '../../rows/descriptions';
import type { Receipt, ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import { issuePurchases, type StockedLine } from './issue-purchases';

export interface IssueReceiptPayload {
  receipt_id: string;
  property_id: string;
  /** Each `qty` is in the stock unit of the receipt line's product. */
  lines: { receipt_line_id: string; qty: number }[];
}

/** Returns the lines of an accepted receipt that can still be charged to a job. */
export function listIssuableLines(rows: RowReader, receipt: Receipt): ReceiptLine[] {
  return receipt.property_id === null
    ? listReceiptLines(rows, receipt).filter((line) => getPurchasedQuantity(line) > 0)
    : [];
}

function findLineBinId(
  rows: RowReader,
  { movement_ids: [movementId], order_links: [link] }: ReceiptLine,
): string | undefined {
  if (movementId !== undefined) return rows.getRow('movements', movementId)?.bin_id;
  return link && rows.getRow('order_lines', link.order_line_id)?.bin_id;
}

/** Charges a job, at the price paid, for lines of a receipt that somebody accepted without "Used on this job". */
export const issueReceipt: CommandDefinition<IssueReceiptPayload> = {
  access: 'member',
  // A manager's device holds only their own movements.
  needsConnection: ({ lines }, rows) =>
    lines
      .flatMap(({ receipt_line_id }) => rows.getRow('receipt_lines', receipt_line_id) ?? [])
      .some((line) => !findLineBinId(rows, line)),

  decide({ receipt_id, property_id, lines }, context) {
    const { rows } = context;
    const receipt = requireReceipt(context, receipt_id);
    const issuableLines = listIssuableLines(rows, receipt);
    requireLines(lines);
    requireDistinctLines(lines, 'receipt_line_id', 'A part is listed twice');
    const stockedLines = mapLines(lines, ({ receipt_line_id, qty }): StockedLine => {
      const line = issuableLines.find(({ id }) => id === receipt_line_id);
      if (!line || qty > getPurchasedQuantity(line)) {
        throw new Rejection('conflict', 'Those parts have been charged to a job or reversed meanwhile');
      }
      const bin_id = findLineBinId(rows, line);
      if (!bin_id || !line.product_id)
        throw new Rejection('not_found', `The bin of ${line.description} was not found`);
      return { line, binLots: [{ ...convertToStockUnits(line), bin_id, product_id: line.product_id, qty }] };
    });
    issuePurchases(context, property_id, stockedLines);
    rows.putRow('receipts', { ...receipt, property_id });
  },

  describe: ({ property_id }, rows) =>
    `Issue the parts of a receipt to ${describeProperty(rows, property_id)}`,
};
