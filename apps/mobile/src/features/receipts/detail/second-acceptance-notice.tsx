import { isIssuedLine, type AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { listIssuableLines } from '@fti/domain/commands/receipts/issue-receipt';
import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { formatMoney } from '@fti/domain/primitives/money';
import { convertToStockUnits, getPurchasedQuantity, sumLineAmounts } from '@fti/domain/receipts/receipt';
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

/** Returns the stored lines that the rejected acceptance would have charged to its job, in stock units. */
function listUnchargedLines(
  rows: RowReader,
  receipt: Receipt,
  { lines, property_id }: AcceptReceiptPayload,
): { receipt_line_id: string; qty: number; unit_cost: number }[] {
  // Two reviews list the lines that were read in one order, but each appends its own lines entered by hand.
  const isSameLine = (stored: ReceiptLine, line: ReviewedLine, index: number): boolean =>
    line.printed_description === undefined
      ? stored.qty === line.qty && stored.unit_cost === line.unit_cost
      : stored.line_index === index;
  return listIssuableLines(rows, receipt).flatMap((stored) => {
    const line = lines.find(
      (each, index) => isIssuedLine(each, property_id) && isSameLine(stored, each, index),
    );
    if (!line) return [];
    const qty = Math.min(getPurchasedQuantity(stored), line.issued_qty ?? Infinity);
    return { receipt_line_id: stored.id, qty, unit_cost: convertToStockUnits(stored).unit_cost };
  });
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
  const chargeJob = useAction((property_id: string) => {
    const payload = {
      receipt_id: receipt.id,
      property_id,
      job_number: command.job_number,
      lines: lines.map(({ receipt_line_id, qty }) => ({ receipt_line_id, qty })),
    };
    return submitCommand(
      { kind: 'issue_receipt', replaces_client_id: command.client_id, ...payload },
      undefined,
      rows,
    );
  });
  const discardReview = useAction(() =>
    submitCommand({ kind: 'discard_rejection', rejected_client_id: command.client_id }),
  );
  return (
    <Notice tone="warning" title="Your review was not saved" message={`${reason}.`}>
      <ErrorNotice message={chargeJob.error ?? discardReview.error} />
      {property && lines.length > 0 && (
        <Button
          label={`Charge ${formatMoney(sumLineAmounts(lines), currency)} to ${property.label}`}
          onPress={() => chargeJob.run(property.id)}
        />
      )}
      <Button label="Discard my review" variant="secondary" onPress={discardReview.run} />
    </Notice>
  );
}
