import type { AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import type { DuplicateAnswer } from '@fti/domain/commands/receipts/duplicate-check';
import { formatDate } from '@fti/domain/primitives/time';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import { describeProperty } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { ChargeJobButton } from '../charge-job-button';
import { describeSender } from '../receipt-text';
import type { ReviewQuestions } from './review-questions';

interface DuplicateNoticeProps {
  receipt: Receipt;
  question: NonNullable<ReviewQuestions['duplicate']>;
  onAnswer: (answer: DuplicateAnswer) => void;
}

/** Names the other receipt's sender and location only when the member can see that receipt. */
export function DuplicateNotice({ receipt, question, onAnswer }: DuplicateNoticeProps): ReactNode {
  const snapshot = useSnapshot();
  const original = snapshot.getRow('receipts', question.receipt_id ?? '');
  const dateText = question.uploaded_at ? ` on ${formatDate(question.uploaded_at)}` : '';
  const name = getDocumentName(receipt.document_kind);
  const options: ChoiceOption<DuplicateAnswer>[] = [
    { value: 'same', label: `Same ${name}, add nothing` },
    {
      value: 'separate',
      label: receipt.document_kind === 'receipt' ? 'It is a separate purchase' : 'It is another one',
    },
  ];
  return (
    <Notice
      tone={question.answer ? 'neutral' : 'warning'}
      title={
        question.is_same_photo
          ? `This ${receipt.is_pdf ? 'PDF' : 'photo'} was sent before`
          : `This looks like ${name === 'invoice' ? 'an' : 'a'} ${name} that was sent before`
      }
      message={original ? describeSender(snapshot, original) : `Someone else sent it${dateText}.`}
    >
      <Choice
        label={`Is it the same ${name}?`}
        layout="wrappingSegments"
        options={options}
        value={question.answer}
        onChange={onAnswer}
      />
      {original && (
        <Button
          label={`Open the other ${getDocumentName(original.document_kind)}`}
          variant="plain"
          shape="compact"
          onPress={() => router.push(`/receipts/${original.id}`)}
        />
      )}
    </Notice>
  );
}

/** Says what becomes of the job that a review names, once its receipt is answered to be a copy. */
export function DuplicateJobNotice({
  originalId,
  review,
}: {
  originalId: string;
  review: AcceptReceiptPayload;
}): ReactNode {
  const snapshot = useSnapshot();
  const original = snapshot.getRow('receipts', originalId);
  if (!review.property_id) return null;
  if (original?.status === 'accepted' && original.property_id !== null) {
    return (
      <Notice
        tone="neutral"
        title={`The other receipt charged ${describeProperty(snapshot, original.property_id)}`}
      />
    );
  }
  return (
    <Notice tone="neutral" title="This copy charges no job" message="Only the other receipt counts.">
      {original && <ChargeJobButton receipt={original} review={review} />}
    </Notice>
  );
}
