import { isIssuedLine, type AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { formatCount } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { CommandInput } from '@/data/client';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import { buildReceiveHref } from '../receive-link';
import { findRejectedAcceptance } from '../rejected-acceptance';
import { fillInCatalogCost, findAttachment, toReviewPayload, type Attachment } from './document-values';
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

/** A manager's second review of an attached document. */
export interface Correction {
  lines: ReceiptLine[];
  onClose: () => void;
}

interface ReviewForm extends DraftForm<ReviewValues> {
  questions: ReviewQuestions;
  /** Set when `submit` attaches the document and adds no stock. */
  attachment: Attachment | undefined;
  /** What `submit` would send without an `attachment`. */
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

function findSlipHref(
  snapshot: Snapshot,
  receipt: Receipt,
  attachment: Attachment | undefined,
): string | undefined {
  return attachment?.document_kind === 'packing_slip'
    ? buildReceiveHref(snapshot, receipt.id, attachment.supplier_order_id)
    : undefined;
}

function describeAttaching(
  snapshot: Snapshot,
  receipt: Receipt,
  attachment: Attachment,
  correction: Correction | undefined,
): string {
  if (correction) return 'Save correction';
  if (attachment.document_kind === 'credit_memo') return 'Save credit memo';
  return findSlipHref(snapshot, receipt, attachment) ? 'Attach and receive' : 'Attach to the order';
}

function describeAttached({ document_kind }: Attachment): string {
  return document_kind === 'credit_memo' ? 'Credit memo saved' : 'Attached to the order';
}

/** A packing slip goes on to Receive. A manager stays with any other attached document, to decide about it. */
function leaveReview(snapshot: Snapshot, receipt: Receipt, attachment: Attachment | undefined): void {
  const receiveHref = findSlipHref(snapshot, receipt, attachment);
  if (receiveHref) router.replace(receiveHref);
  else if (!attachment || snapshot.actor.role !== 'manager') navigateBack();
}

function buildDraftKey(id: string): string {
  return `receipt.${id}`;
}

/**
 * A review resumes from the member's rejected acceptance of the receipt, if there is one, and replaces it. After a
 * retake it keeps what was entered for the previous photo.
 */
export function useReviewForm(receipt: Receipt, correction?: Correction): ReviewForm {
  const submitCommand = useSubmitCommand();
  const { drafts } = useClient().replica;
  const now = useNow();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [rejected] = useState(() => (correction ? undefined : findRejectedAcceptance(snapshot, receipt)));
  const resumedCommand = rejected?.isRetaken ? undefined : rejected?.command;
  const retakenCommand = rejected?.isRetaken ? rejected.command : undefined;
  const previousDraftKeys = receipt.replaced_photo_ids
    .concat(retakenCommand?.client_id ?? [])
    .map(buildDraftKey);
  const form = useDraftForm<ReviewValues>({
    draftKey: buildDraftKey(
      resumedCommand?.client_id ?? `${receipt.photo_id}${correction ? '.correction' : ''}`,
    ),
    createInitialValues,
    validate: (): string | undefined => blockedReason,
    onSubmit: (_values, draft) => queueAcceptance(draft.clientId, draft.key),
  });
  const questions = useMemo(
    () => listReviewQuestions(snapshot, receipt, form.values, now),
    [snapshot, receipt, form.values, now],
  );
  const attachment = findAttachment(form.values, questions);
  const blockedReason = validateAnsweredReview(snapshot, form.values, questions, !attachment);
  const reviewPayload = toAcceptPayload(snapshot, receipt, form.values);
  const isUnorderedSlip = form.values.documentKind === 'packing_slip' && !attachment;
  const payload: AcceptReceiptPayload = {
    ...reviewPayload,
    ...(isUnorderedSlip && { lines: reviewPayload.lines.map((line) => fillInCatalogCost(snapshot, line)) }),
    ...(attachment && { property_id: null }),
    ...toAnswerFields(questions),
    ...(correction && { is_correction: true }),
  };
  const summary = summarizeAcceptance(snapshot, receipt, payload);

  function createInitialValues(savedValues: ReviewValues | undefined): ReviewValues {
    const previousDraft = previousDraftKeys.flatMap((key) => drafts.getDraft(key) ?? []).pop();
    const previousValues =
      (previousDraft?.values as ReviewValues | undefined) ??
      (retakenCommand && createReviewValues(snapshot, receipt, retakenCommand));
    let values =
      savedValues ??
      createReviewValues(
        snapshot,
        receipt,
        correction ? toReviewPayload(receipt, correction.lines) : resumedCommand,
      );
    if (previousValues && !savedValues && !resumedCommand) values = carryOverEntries(values, previousValues);
    return {
      ...values,
      lines: values.lines.map((each) => ({ ...each, line: followProduct(snapshot, each.line) })),
    };
  }

  async function queueAcceptance(clientId: string, draftKey: string): Promise<void> {
    const envelope = { client_id: clientId, replaces_client_id: rejected?.command.client_id };
    const { receipt_id, vendor_text, lines, is_correction } = payload;
    const command: CommandInput = attachment
      ? { kind: 'attach_document', receipt_id, vendor_text, lines, is_correction, ...attachment }
      : { kind: 'accept_receipt', ...payload };
    await submitCommand({ ...command, ...envelope }, draftKey);
    if (correction) correction.onClose();
    else leaveReview(snapshot, receipt, attachment);
    showToast({ message: attachment ? describeAttached(attachment) : `Accepted ${summary}` });
    await Promise.all(previousDraftKeys.map((key) => drafts.saveDraft(key, undefined)));
  }

  return {
    ...form,
    questions,
    attachment,
    payload,
    rejectionReason: rejected?.reason,
    acceptLabel: attachment
      ? describeAttaching(snapshot, receipt, attachment, correction)
      : `Accept ${summary}`,
    blockedReason,
  };
}
