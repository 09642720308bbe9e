import { isIssuedLine, type AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { listIssuableLines } from '@fti/domain/commands/receipts/issue-receipt';
import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { formatMoney } from '@fti/domain/primitives/money';
import { getPurchasedQuantity, sumLineAmounts } from '@fti/domain/receipts/receipt';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import type { RejectedAcceptance } from '../rejected-acceptance';
import { useReceiptRows } from './use-receipt-rows';

/** Returns the stored lines that the rejected acceptance would have charged to its job. */
function listUnchargedLines(
  rows: RowReader,
  receipt: Receipt,
  { lines, property_id }: AcceptReceiptPayload,
): ReceiptLine[] {
  // Two reviews list the lines that were read in one order, but each appends its own lines entered by hand.
  const isSameLine = (stored: ReceiptLine, line: ReviewedLine, index: number): boolean =>
    line.printed_description === undefined
      ? stored.qty === line.qty && stored.unit_cost === line.unit_cost
      : stored.line_index === index;
  return listIssuableLines(rows, receipt).filter((stored) =>
    lines.some((line, index) => isIssuedLine(line, property_id) && isSameLine(stored, line, index)),
  );
}

/** Says that the member's own review came second, and offers to charge the job that it named. */
export function SecondAcceptanceNotice({
  receipt,
  command,
  reason,
}: RejectedAcceptance & { receipt: Receipt }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const submitCommand = useSubmitCommand();
  const rows = useReceiptRows(receipt.id);
  const property = getCurrentRow(snapshot, 'properties', command.property_id ?? '');
  const lines = listUnchargedLines(snapshot, receipt, command);
  const resolveRejection = useAction(async (property_id?: string) => {
    if (property_id !== undefined) {
      const issuedLines = lines.map((line) => ({
        receipt_line_id: line.id,
        qty: getPurchasedQuantity(line),
      }));
      await submitCommand(
        { kind: 'issue_receipt', receipt_id: receipt.id, property_id, lines: issuedLines },
        undefined,
        rows,
      );
    }
    await submitCommand({ kind: 'discard_rejection', rejected_client_id: command.client_id });
  });
  return (
    <Notice tone="warning" title="Your review was not saved" message={`${reason}.`}>
      <ErrorNotice message={resolveRejection.error} />
      {property && lines.length > 0 && (
        <Button
          label={`Charge ${formatMoney(sumLineAmounts(lines), currency)} to ${property.label}`}
          onPress={() => resolveRejection.run(property.id)}
        />
      )}
      <Button label="Discard my review" variant="secondary" onPress={() => resolveRejection.run()} />
    </Notice>
  );
}
