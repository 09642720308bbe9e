import { DUPLICATE_REASON } from '@fti/domain/commands/receipts/accept-receipt';
import { formatMoney, sumAmounts, sumValues } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { compareTimestamps, formatDate } from '@fti/domain/primitives/time';
import { isReturnLine, listReceiptLines, sumLineAmounts } from '@fti/domain/receipts/receipt';
import { calculateMemoAmount } from '@fti/domain/returns/match-credit-memo';
import { listCurrentCredits } from '@fti/domain/returns/supplier-return';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { PickerField } from '@/ui/picker-field';

const NO_RECEIPT: PickerOption = { id: 'none', title: 'Not on a receipt here' };

export interface RefundReceipt {
  receipt: Receipt;
  /** What it refunds beyond the credits that name it. */
  amount: number;
}

/** Returns the credit that Spend takes `receipt` to be, once it is accepted. */
function calculateRefund(snapshot: Snapshot, receipt: Receipt): number {
  const { document_kind, no_lines_reason } = receipt;
  if (document_kind === 'credit_memo')
    return no_lines_reason === null ? calculateMemoAmount(snapshot, receipt) : 0;
  if (no_lines_reason === DUPLICATE_REASON) return 0;
  return sumLineAmounts(listReceiptLines(snapshot, receipt).filter(isReturnLine)).abs().toNumber();
}

/** Returns the receipts whose refund no credit has used up, newest first. The credit `ignoredCreditId` uses none. */
export function listRefundReceipts(snapshot: Snapshot, ignoredCreditId?: string): RefundReceipt[] {
  const credits = snapshot
    .listRows('supplier_returns')
    .flatMap(listCurrentCredits)
    .filter(({ id }) => id !== ignoredCreditId);
  const refundIds = new Set(
    snapshot
      .listRows('receipt_lines')
      .filter(isReturnLine)
      .map((line) => line.receipt_id),
  );
  return snapshot
    .listRows('receipts')
    .filter(({ id, document_kind }) => document_kind === 'credit_memo' || refundIds.has(id))
    .map((receipt) => {
      const namedAmount = sumAmounts(credits.filter(({ receipt_id }) => receipt_id === receipt.id));
      return { receipt, amount: sumValues([calculateRefund(snapshot, receipt), -namedAmount]).toNumber() };
    })
    .filter(({ amount }) => amount > 0)
    .sort((left, right) => compareTimestamps(right.receipt.uploaded_at, left.receipt.uploaded_at));
}

interface RefundReceiptFieldProps {
  refunds: RefundReceipt[];
  receiptId: string | null;
  onChange: (receiptId: string | null) => void;
}

/** Picks the receipt that prints a credit, so that Spend counts the two once. It is absent when there is none. */
export function RefundReceiptField({ refunds, receiptId, onChange }: RefundReceiptFieldProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const [isPicking, setIsPicking] = useState(false);
  if (refunds.length === 0) return null;
  const options = refunds.map(({ receipt, amount }) => ({
    id: receipt.id,
    title: joinDetails(receipt.vendor_text, formatMoney(amount, currency)),
    subtitle: joinDetails(describeLocation(snapshot, receipt.location_id), formatDate(receipt.uploaded_at)),
    icon: ReceiptText,
  }));
  return (
    <>
      <PickerField
        label="Refund receipt or credit memo"
        text={options.find(({ id }) => id === receiptId)?.title}
        placeholder={receiptId === null ? NO_RECEIPT.title : 'An older receipt'}
        icon={ReceiptText}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title="Which one prints this credit?"
          options={[...options, NO_RECEIPT]}
          selectedId={receiptId ?? NO_RECEIPT.id}
          onSelect={(id) => onChange(id === NO_RECEIPT.id ? null : id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
