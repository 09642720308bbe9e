import { isIssuedLine, type AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { formatCount } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import { useMemo, useState } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import { findRejectedAcceptance } from '../rejected-acceptance';
import {
  listReviewQuestions,
  toAnswerFields,
  validateAnsweredReview,
  type ReviewQuestions,
} from './review-questions';
import {
  carryOverEntries,
  createReviewValues,
  followProduct,
  toAcceptPayload,
  type ReviewValues,
} from './review-values';

interface ReviewForm extends DraftForm<ReviewValues> {
  questions: ReviewQuestions;
  /** What `submit` would send. */
  payload: AcceptReceiptPayload;
  /** Why the acceptance that this review replaces was rejected. */
  rejectionReason: string | undefined;
  acceptLabel: string;
  blockedReason: string | undefined;
}

/** For example "2 lines into Van 1" or "2 lines, used at Unit 4B". */
function summarizeAcceptance(
  snapshot: Snapshot,
  receipt: Receipt,
  { lines, property_id, duplicate_answer, order_answers = [] }: AcceptReceiptPayload,
): string {
  const acceptedCount = lines.filter((line) => line.accepted).length;
  const issuedCount = lines.filter((line) => isIssuedLine(line, property_id)).length;
  const property = snapshot.getRow('properties', property_id ?? '');
  const lineCountText = formatCount(acceptedCount, 'line');
  if (acceptedCount === 0 || duplicate_answer === 'same') return 'with no parts';
  if (issuedCount === 0 && order_answers.some(({ answer }) => answer !== 'separate'))
    return `${lineCountText} for the order`;
  if (!property || issuedCount === 0)
    return `${lineCountText} into ${describeLocation(snapshot, receipt.location_id)}`;
  return `${lineCountText}, ${issuedCount < acceptedCount ? `${issuedCount} ` : ''}used at ${property.label}`;
}

function buildDraftKey(id: string): string {
  return `receipt.${id}`;
}

/**
 * A review resumes from the member's rejected acceptance of the receipt, if there is one, and replaces it. After a
 * retake it keeps what was entered for the previous photo.
 */
export function useReviewForm(receipt: Receipt): ReviewForm {
  const submitCommand = useSubmitCommand();
  const { drafts } = useClient().replica;
  const now = useNow();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [rejected] = useState(() => findRejectedAcceptance(snapshot, receipt));
  const resumedCommand = rejected?.isRetaken ? undefined : rejected?.command;
  const retakenCommand = rejected?.isRetaken ? rejected.command : undefined;
  const previousDraftKeys = receipt.replaced_photo_ids
    .concat(retakenCommand?.client_id ?? [])
    .map(buildDraftKey);
  const form = useDraftForm<ReviewValues>({
    draftKey: buildDraftKey(resumedCommand?.client_id ?? receipt.photo_id),
    createInitialValues,
    validate: (): string | undefined => blockedReason,
    onSubmit: (_values, draft) => queueAcceptance(draft.clientId, draft.key),
  });
  const questions = useMemo(
    () => listReviewQuestions(snapshot, receipt, form.values, now),
    [snapshot, receipt, form.values, now],
  );
  const blockedReason = validateAnsweredReview(snapshot, form.values, questions);
  const payload = {
    ...toAcceptPayload(snapshot, receipt, form.values),
    ...toAnswerFields(questions),
  };
  const summary = summarizeAcceptance(snapshot, receipt, payload);

  function createInitialValues(savedValues: ReviewValues | undefined): ReviewValues {
    const previousDraft = previousDraftKeys.flatMap((key) => drafts.getDraft(key) ?? []).pop();
    const previousValues =
      (previousDraft?.values as ReviewValues | undefined) ??
      (retakenCommand && createReviewValues(snapshot, receipt, retakenCommand));
    let values = savedValues ?? createReviewValues(snapshot, receipt, resumedCommand);
    if (previousValues && !savedValues && !resumedCommand) values = carryOverEntries(values, previousValues);
    return {
      ...values,
      lines: values.lines.map((each) => ({ ...each, line: followProduct(snapshot, each.line) })),
    };
  }

  async function queueAcceptance(clientId: string, draftKey: string): Promise<void> {
    const envelope = { client_id: clientId, replaces_client_id: rejected?.command.client_id };
    await submitCommand({ kind: 'accept_receipt', ...envelope, ...payload }, draftKey);
    navigateBack();
    showToast({ message: `Accepted ${summary}` });
    await Promise.all(previousDraftKeys.map((key) => drafts.saveDraft(key, undefined)));
  }

  return {
    ...form,
    questions,
    payload,
    rejectionReason: rejected?.reason,
    acceptLabel: `Accept ${summary}`,
    blockedReason,
  };
}
