import type { ReceiptAnswer, ReceiptQuestion } from '@fti/domain/commands/orders/receipt-check';
import { formatDate } from '@fti/domain/primitives/time';
import { describeReceipt } from '@fti/domain/receipts/receipt';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { describeLots } from '@/shared/stock/lot-descriptions';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface ReceiptQuestionSheetProps {
  question: ReceiptQuestion;
  /** Gets undefined when the sheet is closed. */
  onAnswer: (answer: ReceiptAnswer | undefined) => void;
}

export function ReceiptQuestionSheet({
  question: { receipt, pairs },
  onAnswer,
}: ReceiptQuestionSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const memberName = getMemberName(snapshot, receipt.accepted_by ?? receipt.member_id);
  const footer = (
    <>
      <Button
        label="Yes, count them once"
        variant="secondary"
        onPress={() => onAnswer({ receipt_id: receipt.id, is_same_purchase: true })}
      />
      <Button
        label="No, these came as well"
        variant="secondary"
        onPress={() => onAnswer({ receipt_id: receipt.id, is_same_purchase: false })}
      />
    </>
  );
  return (
    <Sheet title="Already added from a receipt?" onClose={() => onAnswer(undefined)} footer={footer}>
      <Text>
        {memberName} added {describeLots(snapshot, pairs)} on{' '}
        {formatDate(receipt.accepted_at ?? receipt.uploaded_at)}, with {describeReceipt(receipt)}. Is this
        delivery those same parts?
      </Text>
    </Sheet>
  );
}
