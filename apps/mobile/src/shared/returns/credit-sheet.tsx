import { formatMoney, sumValues, validateAmount } from '@fti/domain/primitives/money';
import { parseDecimal } from '@fti/domain/primitives/quantity';
import { calculateCreditedAmount, calculateUncreditedAmount } from '@fti/domain/returns/supplier-return';
import type { ReturnCredit, SupplierReturn } from '@fti/domain/rows/returns';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { listRefundReceipts, RefundReceiptField } from './refund-receipts';

/** `amount` is 0 while `error` is set. */
function parseAmount(text: string): { amount: number; error: string | undefined } {
  const amount = parseDecimal(text);
  const error = text.trim() === '' ? 'Enter the amount credited' : validateAmount(amount);
  return { amount: error ? 0 : amount, error };
}

function AmountField(props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'hint'>): ReactNode {
  return <TextField {...props} label="Amount credited" inputMode="decimal" />;
}

interface CreditSheetProps {
  supplierReturn: SupplierReturn;
  /** The credit memo that opened the sheet, and what it credits. */
  memo?: { id: string; amount: number };
  onClose: () => void;
}

export function CreditSheet({ supplierReturn, memo, onClose }: CreditSheetProps): ReactNode {
  const { currency } = useOrganization();
  const refunds = listRefundReceipts(useSnapshot());
  // A colleague's credit that syncs while this is open must fail the command, so the sheet keeps what it first showed.
  const [seenReturn] = useState(supplierReturn);
  const owedAmount = calculateUncreditedAmount(seenReturn);
  const initialAmount = memo?.amount || owedAmount;
  const [text, setText] = useState(initialAmount > 0 ? initialAmount.toFixed(2) : '');
  const [isFinal, setIsFinal] = useState(false);
  const [chosenReceiptId, setChosenReceiptId] = useState<string | null | undefined>(memo?.id);
  const { amount, error: amountError } = parseAmount(text);
  const suggestedReceiptId = refunds.find((refund) => refund.amount === amount)?.receipt.id;
  const receiptId = chosenReceiptId === undefined ? suggestedReceiptId : chosenReceiptId;
  const remainder = sumValues([owedAmount, -amount]).toNumber();
  const isPartial = !amountError && (remainder > 0 || amount === 0);
  const amountText = formatMoney(amount, currency);
  const { buttonProps, error } = useOnlineCommand(
    {
      kind: 'credit_return',
      return_id: seenReturn.id,
      amount,
      receipt_id: receiptId,
      is_final: isPartial && isFinal,
      seen_credited_amount: calculateCreditedAmount(seenReturn),
    },
    amount > 0 ? `Credit of ${amountText} recorded` : 'Return closed',
    onClose,
  );
  const closingLabel = amount > 0 ? `Close with ${amountText}` : 'Close with no credit';
  const zeroReason = amount === 0 && !isFinal ? 'Enter the amount credited' : undefined;
  const footer = (
    <Button
      {...buttonProps}
      label={isPartial && !isFinal ? `Record ${amountText}` : closingLabel}
      blockedReason={buttonProps.blockedReason ?? amountError ?? zeroReason}
    />
  );
  return (
    <Sheet title="Record credit" onClose={onClose} footer={footer}>
      <AmountField
        value={text}
        onChangeText={setText}
        hint={`Before tax. ${formatMoney(owedAmount, currency)} is owed.`}
      />
      {isPartial && (
        <RowGroup>
          <CheckboxRow
            title="No more credit is coming"
            subtitle={`${formatMoney(remainder, currency)} ${isFinal ? 'is given up, as for a restocking fee. It is no loss.' : 'stays owed unless you tick this.'}`}
            isChecked={isFinal}
            onChange={setIsFinal}
          />
        </RowGroup>
      )}
      {!memo && <RefundReceiptField refunds={refunds} receiptId={receiptId} onChange={setChosenReceiptId} />}
      <ErrorNotice message={error} />
    </Sheet>
  );
}

interface CorrectionSheetProps {
  returnId: string;
  credit: ReturnCredit;
  onClose: () => void;
}

export function CorrectionSheet({ returnId, credit, onClose }: CorrectionSheetProps): ReactNode {
  const { currency } = useOrganization();
  const refunds = listRefundReceipts(useSnapshot(), credit.id);
  const [text, setText] = useState(credit.amount.toFixed(2));
  const [receiptId, setReceiptId] = useState(credit.receipt_id);
  const { amount, error: amountError } = parseAmount(text);
  const { buttonProps, error } = useOnlineCommand(
    {
      kind: 'correct_return_credit',
      return_id: returnId,
      credit_id: credit.id,
      amount,
      receipt_id: receiptId,
    },
    amount > 0 ? 'Credit corrected' : 'Credit removed',
    onClose,
  );
  const isUnchanged = amount === credit.amount && receiptId === credit.receipt_id;
  const footer = (
    <Button
      {...buttonProps}
      label={amount > 0 ? `Correct to ${formatMoney(amount, currency)}` : 'Remove credit'}
      blockedReason={
        buttonProps.blockedReason ?? amountError ?? (isUnchanged ? 'Change the amount' : undefined)
      }
    />
  );
  return (
    <Sheet title="Correct credit" onClose={onClose} footer={footer}>
      <AmountField
        value={text}
        onChangeText={setText}
        hint="0 removes it. What is then missing is owed again."
      />
      <RefundReceiptField refunds={refunds} receiptId={receiptId} onChange={setReceiptId} />
      <ErrorNotice message={error} />
    </Sheet>
  );
}
