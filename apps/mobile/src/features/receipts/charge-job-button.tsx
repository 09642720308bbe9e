import type { AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { listUnchargedLines } from '@fti/domain/commands/receipts/issue-receipt';
import { formatMoney } from '@fti/domain/primitives/money';
import { sumLineAmounts } from '@fti/domain/receipts/receipt';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { useReceiptRows } from './use-receipt-rows';

interface ChargeJobButtonProps {
  /** An accepted receipt. */
  receipt: Receipt;
  /** Another review of the same paper. */
  review: AcceptReceiptPayload;
  /** The rejection of `review`, when the charge settles it. */
  replacesClientId?: string;
}

/** Charges the job of `review` from `receipt`. It shows nothing when there is nothing to charge. */
export function ChargeJobButton({ receipt, review, replacesClientId }: ChargeJobButtonProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const submitCommand = useSubmitCommand();
  const rows = useReceiptRows(receipt.id);
  const property = getCurrentRow(snapshot, 'properties', review.property_id ?? '');
  const lines = listUnchargedLines(snapshot, receipt, review);
  const chargeJob = useAction((property_id: string) => {
    const payload = {
      receipt_id: receipt.id,
      property_id,
      job_number: review.job_number,
      serial_numbers: review.serial_numbers,
      lines: lines.map(({ receipt_line_id, qty }) => ({ receipt_line_id, qty })),
    };
    return submitCommand(
      { kind: 'issue_receipt', replaces_client_id: replacesClientId, ...payload },
      undefined,
      rows,
    );
  });
  if (!property || lines.length === 0) return null;
  return (
    <>
      <ErrorNotice message={chargeJob.error} />
      <Button
        label={`Charge ${formatMoney(sumLineAmounts(lines), currency)} to ${property.label}`}
        onPress={() => chargeJob.run(property.id)}
      />
    </>
  );
}
