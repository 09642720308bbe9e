import { formatMoney } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { compareTimestamps, formatDate } from '@fti/domain/primitives/time';
import { isReturnLine } from '@fti/domain/receipts/receipt';
import { listRefunds, type Refund } from '@fti/domain/returns/refunds';
import { listCurrentCredits } from '@fti/domain/returns/supplier-return';
import { describeLocation } from '@fti/domain/rows/descriptions';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { PickerField } from '@/ui/picker-field';

const NO_RECEIPT: PickerOption = { id: 'none', title: 'Not on a receipt here' };

/** Returns the receipts whose refund no credit has used up, newest first. The credit `ignoredCreditId` uses none. */
export function listRefundReceipts(snapshot: Snapshot, ignoredCreditId?: string): Refund[] {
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
  const receipts = snapshot
    .listRows('receipts')
    .filter(({ id, document_kind }) => document_kind === 'credit_memo' || refundIds.has(id))
    .sort((left, right) => compareTimestamps(right.uploaded_at, left.uploaded_at));
  return listRefunds(snapshot, receipts, credits);
}

function describeUnlistedChoice(receiptId: string | null | undefined): string {
  if (receiptId === undefined) return 'Optional';
  return receiptId === null ? NO_RECEIPT.title : 'An older receipt';
}

interface RefundReceiptFieldProps {
  refunds: Refund[];
  /** Undefined until a manager chooses. */
  receiptId: string | null | undefined;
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
        placeholder={describeUnlistedChoice(receiptId)}
        icon={ReceiptText}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title="Which one prints this credit?"
          options={[...options, NO_RECEIPT]}
          selectedId={receiptId === null ? NO_RECEIPT.id : receiptId}
          onSelect={(id) => onChange(id === NO_RECEIPT.id ? null : id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
