import type { CommandContext } from '../../decision/context';
import type { ReceiptLine } from '../../rows/receipts';
import { postIssue } from '../stock/issue';
import type { BinLot } from './post-purchase';

export interface StockedLine {
  line: ReceiptLine;
  binLots: BinLot[];
}

/** Issues the goods of `stockedLines` to a property at the price paid, as one issue, and marks the lines. */
export function issuePurchases(
  context: CommandContext,
  propertyId: string,
  stockedLines: StockedLine[],
): void {
  const issueLines = stockedLines.flatMap(({ line, binLots }) =>
    binLots.map((lot) => ({ ...lot, lineId: line.id })),
  );
  const movements = postIssue(
    context,
    { property_id: propertyId, lines: issueLines.map(({ bin_id, qty }) => ({ bin_id, qty })) },
    issueLines.map(({ product_id, unit_cost }) => ({ product_id, unit_cost })),
  );
  for (const { line } of stockedLines) {
    const movementIds = movements
      .filter((_movement, index) => issueLines[index]?.lineId === line.id)
      .map(({ id }) => id);
    context.rows.putRow('receipt_lines', {
      ...line,
      issued: true,
      movement_ids: [...line.movement_ids, ...movementIds],
    });
  }
}
