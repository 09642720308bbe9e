import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { Scanner, type ScannerProps } from '@/shared/scanner/scanner';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { ConfirmSheet } from '@/ui/sheet';
import {
  fillUntouchedEntries,
  isUntouched,
  summarizeDelivery,
  toDeliveryLines,
  validateDelivery,
} from './delivery-values';
import { ReceiptQuestionSheet } from './receipt-question-sheet';
import type { DeliveryFormState } from './use-delivery-form';

/** Fills the lines that have no entry yet, or offers to clear all entries once none is left. */
function FillButton({ views, updateEntries }: DeliveryFormState): ReactNode {
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  if (views.some(isUntouched)) {
    return (
      <Button
        label={toDeliveryLines(views).length === 0 ? 'All arrived' : 'All others arrived'}
        icon={CheckCheck}
        variant={toDeliveryLines(views).length === 0 ? 'primary' : 'secondary'}
        onPress={() => updateEntries((entries) => fillUntouchedEntries(views, entries))}
      />
    );
  }

  function clearEntries(): void {
    setIsConfirmingClear(false);
    updateEntries(() => ({}));
  }

  return (
    <>
      <Button
        label="Start over"
        icon={Eraser}
        variant="secondary"
        onPress={() => setIsConfirmingClear(true)}
      />
      {isConfirmingClear && (
        <ConfirmSheet
          isDestructive
          title="Start over?"
          message="This clears what you entered for this delivery."
          confirmLabel="Clear entries"
          onConfirm={clearEntries}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

export function DeliveryFooter({
  form,
  onScan,
}: {
  form: DeliveryFormState;
  onScan: ScannerProps['onProduct'];
}): ReactNode {
  const { views, submit, receiptQuestion, isDiscarding } = form;
  return (
    <>
      <Scanner isCompact onProduct={onScan}>
        <FillButton {...form} />
      </Scanner>
      <ErrorNotice message={submit.error} />
      <Button
        label={isDiscarding ? 'Discard my delivery' : summarizeDelivery(views, 'receive', 'write off')}
        blockedReason={isDiscarding ? undefined : validateDelivery(views)}
        onPress={submit.run}
      />
      {receiptQuestion && (
        <ReceiptQuestionSheet
          key={receiptQuestion.receipt.id}
          question={receiptQuestion}
          onAnswer={form.answerReceiptQuestion}
        />
      )}
    </>
  );
}
