import { isIssuedLine, type AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { formatCount } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import { useState } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import type { Snapshot } from '@/data/replica/snapshot';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import { createReviewValues, toAcceptPayload, validateReview, type ReviewValues } from './review-values';

interface ReviewForm extends DraftForm<ReviewValues> {
  acceptLabel: string;
  blockedReason: string | undefined;
}

/** For example "2 lines into Van 1" or "2 lines, used at Unit 4B". */
function summarizeAcceptance(
  snapshot: Snapshot,
  receipt: Receipt,
  { lines, property_id }: AcceptReceiptPayload,
): string {
  const acceptedCount = lines.filter((line) => line.accepted).length;
  const issuedCount = lines.filter((line) => isIssuedLine(line, property_id)).length;
  const property = snapshot.getRow('properties', property_id ?? '');
  const lineCountText = formatCount(acceptedCount, 'line');
  if (acceptedCount === 0) return 'with no parts';
  if (!property || issuedCount === 0)
    return `${lineCountText} into ${describeLocation(snapshot, receipt.location_id)}`;
  return `${lineCountText}, ${issuedCount < acceptedCount ? `${issuedCount} ` : ''}used at ${property.label}`;
}

function findRejectedClientId(snapshot: Snapshot, receipt: Receipt): string | undefined {
  return listOwnOpenRejections(snapshot).find(
    ({ command }) => command?.kind === 'accept_receipt' && command.receipt_id === receipt.id,
  )?.result.id;
}

/** A review resumes from the member's rejected acceptance of the receipt, if there is one, and replaces it. */
export function useReviewForm(receipt: Receipt): ReviewForm {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [rejectedClientId] = useState(() => findRejectedClientId(snapshot, receipt));
  const rejected = useRejectedCommand('accept_receipt', rejectedClientId);
  const form = useDraftForm<ReviewValues>({
    draftKey: `receipt.${rejectedClientId ?? receipt.photo_id}`,
    createInitialValues: (savedValues) => savedValues ?? createReviewValues(snapshot, receipt, rejected),
    validate: validateReview,
    onSubmit: (_values, draft) => queueAcceptance(draft.clientId, draft.key),
  });
  const payload = toAcceptPayload(snapshot, receipt, form.values);
  const summary = summarizeAcceptance(snapshot, receipt, payload);

  async function queueAcceptance(clientId: string, draftKey: string): Promise<void> {
    const envelope = { client_id: clientId, replaces_client_id: rejectedClientId };
    await submitCommand({ kind: 'accept_receipt', ...envelope, ...payload }, draftKey);
    navigateBack();
    showToast({ message: `Accepted ${summary}` });
  }

  return {
    ...form,
    acceptLabel: `Accept ${summary}`,
    blockedReason: validateReview(form.values),
  };
}
