import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireDistinctLines, requireLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { sumLots } from '../../receipts/pair-lots';
import { convertToStockUnits, getPurchasedQuantity, listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { describeProperty } from '../../rows/descriptions';
import type { Receipt, ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { SerialEntry } from '../../rows/serial-numbers';
import { listLineLots } from '../corrections/movement-lots';
import { isIssuedLine, type AcceptReceiptPayload } from './accept-receipt';
import { issuePurchases, type BinLot, type StockedLine } from './issue-purchases';
import type { ReviewedLine } from './reviewed-line';

export interface IssueReceiptPayload {
  receipt_id: string;
  property_id: string;
  job_number?: string | null;
  serial_numbers?: SerialEntry[];
  /** Each `qty` is in the stock unit of the receipt line's product. */
  lines: { receipt_line_id: string; qty: number }[];
}

/** Returns the lines of an accepted receipt that can still be charged to a job. */
export function listIssuableLines(rows: RowReader, receipt: Receipt): ReceiptLine[] {
  return receipt.property_id === null
    ? listReceiptLines(rows, receipt).filter((line) => getPurchasedQuantity(line) > 0)
    : [];
}

/** Returns the lines of `receipt` that `review` would have charged to its job, in stock units. */
export function listUnchargedLines(
  rows: RowReader,
  receipt: Receipt,
  review: AcceptReceiptPayload,
): { receipt_line_id: string; qty: number; unit_cost: number }[] {
  // Reviews of one photo list its read lines in one order. Other lines have only their figures in common.
  const isSameLine = (stored: ReceiptLine, line: ReviewedLine): boolean =>
    review.receipt_id === receipt.id && line.printed_description !== undefined
      ? stored.line_index === review.lines.indexOf(line)
      : stored.qty === line.qty && stored.unit_cost === line.unit_cost;
  const unmatchedLines = new Set(review.lines);
  return listIssuableLines(rows, receipt).flatMap((stored) => {
    const line = Array.from(unmatchedLines).find((each) => isSameLine(stored, each));
    if (!line) return [];
    unmatchedLines.delete(line);
    if (!isIssuedLine(line, review.property_id)) return [];
    const qty = Math.min(getPurchasedQuantity(stored), line.issued_qty ?? Infinity);
    return { receipt_line_id: stored.id, qty, unit_cost: convertToStockUnits(stored).unit_cost };
  });
}

/** Returns where the goods of an accepted line are. */
function listBinLots(rows: RowReader, line: ReceiptLine): BinLot[] {
  return listLineLots(rows, line, 'receipt_scan').map(({ movement, ...lot }) => ({
    ...lot,
    bin_id: movement.bin_id,
    stocked_at: movement.occurred_at,
  }));
}

function hasPurchaseMovements(rows: RowReader, line: ReceiptLine): boolean {
  return sumLots(rows, listBinLots(rows, line), line.product_id ?? '') >= getPurchasedQuantity(line);
}

/** Charges a job, at the price paid, for lines of a receipt that somebody accepted without "Used on this job". */
export const issueReceipt: CommandDefinition<IssueReceiptPayload> = {
  access: 'member',
  // A manager's device holds only their own movements.
  needsConnection: ({ lines }, rows) =>
    lines
      .flatMap(({ receipt_line_id }) => rows.getRow('receipt_lines', receipt_line_id) ?? [])
      .some((line) => !hasPurchaseMovements(rows, line)),

  decide({ receipt_id, property_id, job_number, serial_numbers, lines }, context) {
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
    issuePurchases(context, { property_id, job_number, serial_numbers }, stockedLines);
    rows.putRow('receipts', { ...receipt, property_id });
  },

  describe: ({ property_id }, rows) =>
    `Issue the parts of a receipt to ${describeProperty(rows, property_id)}`,
};
