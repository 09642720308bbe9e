import type { AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import type { DuplicateAnswer } from '@fti/domain/commands/receipts/duplicate-check';
import { formatDate } from '@fti/domain/primitives/time';
import { describeProperty } from '@fti/domain/rows/descriptions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { ChargeJobButton } from '../charge-job-button';
import { describeSender } from '../receipt-text';
import type { ReviewQuestions } from './review-questions';

const ANSWER_OPTIONS: ChoiceOption<DuplicateAnswer>[] = [
  { value: 'same', label: 'Same receipt, add nothing' },
  { value: 'separate', label: 'It is a separate purchase' },
];

interface DuplicateNoticeProps {
  question: NonNullable<ReviewQuestions['duplicate']>;
  onAnswer: (answer: DuplicateAnswer) => void;
}

/** Names the other receipt's sender and location only when the member can see that receipt. */
export function DuplicateNotice({ question, onAnswer }: DuplicateNoticeProps): ReactNode {
  const snapshot = useSnapshot();
  const original = snapshot.getRow('receipts', question.receipt_id ?? '');
  const dateText = question.uploaded_at ? ` on ${formatDate(question.uploaded_at)}` : '';
  return (
    <Notice
      tone={question.answer ? 'neutral' : 'warning'}
      title={
        question.is_same_photo
          ? 'This photo was sent before'
          : 'This looks like a receipt that was sent before'
      }
      message={original ? describeSender(snapshot, original) : `Someone in your company sent it${dateText}.`}
    >
      <Choice
        label="Is it the same receipt?"
        layout="wrappingSegments"
        options={ANSWER_OPTIONS}
        value={question.answer}
        onChange={onAnswer}
      />
      {original && (
        <Button
          label="Open the other receipt"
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
