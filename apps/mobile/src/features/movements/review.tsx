import {
  getAdjusterId,
  MISSING_REVIEW_NOTE_MESSAGE,
  validateReviewer,
} from '@fti/domain/commands/reviews/review-movement';
import { LIMITS } from '@fti/domain/primitives/limits';
import { trimToNull } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Movement } from '@fti/domain/rows/stock';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { getMemberName } from '@/data/queries/members';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';

interface ReviewValues {
  note: string;
}

function validateReview({ note }: ReviewValues): string | undefined {
  return trimToNull(note) === null ? MISSING_REVIEW_NOTE_MESSAGE : undefined;
}

function ReviewSheet({ movementId, onClose }: { movementId: string; onClose: () => void }): ReactNode {
  const isOffline = useIsOffline();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const { values, setValue, submit } = useDraftForm<ReviewValues>({
    draftKey: `review-movement.${movementId}`,
    createInitialValues: (savedValues) => savedValues ?? { note: '' },
    validate: validateReview,
    async onSubmit({ note }, draft) {
      await submitCommand({ kind: 'review_movement', movement_id: movementId, note }, draft.key);
      onClose();
      showToast({ message: 'Marked reviewed' });
    },
  });
  const footer = (
    <Button
      label="Save review"
      blockedReason={isOffline ? 'Needs a connection' : validateReview(values)}
      isBusy={submit.isRunning}
      onPress={submit.run}
    />
  );
  return (
    <Sheet title="Mark reviewed" onClose={onClose} footer={footer}>
      <TextField
        label="What did you find?"
        hint="Only managers see this. It changes neither the stock nor the score."
        value={values.note}
        onChangeText={(note) => setValue('note', note)}
        maxLength={LIMITS.noteLength}
        autoFocus
      />
      <ErrorNotice message={submit.error} />
    </Sheet>
  );
}

interface ReviewProps {
  rows: RowReader;
  movement: Movement;
}

export function ReviewButton({ rows, movement }: ReviewProps): ReactNode {
  const { actor } = useSnapshot();
  const offlineReason = useIsOffline() ? 'Reviewing needs a connection' : undefined;
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      <Button
        fill
        label="Mark reviewed"
        blockedReason={validateReviewer(rows, movement, actor.memberId) ?? offlineReason}
        onPress={() => setIsReviewing(true)}
      />
      {isReviewing && <ReviewSheet movementId={movement.id} onClose={() => setIsReviewing(false)} />}
    </>
  );
}

export function ReviewNotice({ rows, movement }: ReviewProps): ReactNode {
  const snapshot = useSnapshot();
  const review = rows.getRow('movement_reviews', movement.id);
  if (!review) return null;
  const reviewerName = getMemberName(snapshot, review.member_id);
  const isSelfReview = review.member_id === getAdjusterId(rows, movement);
  return (
    <Notice
      tone={isSelfReview ? 'neutral' : 'success'}
      title={`${isSelfReview ? 'Self-reviewed' : 'Reviewed'} by ${reviewerName}, ${formatDate(review.reviewed_at)}`}
      message={review.note}
    />
  );
}
