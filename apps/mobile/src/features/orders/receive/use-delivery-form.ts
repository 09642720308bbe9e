import type { CommandEnvelope } from '@fti/domain/commands/command-context';
import {
  listReceiptQuestions,
  type ReceiptAnswer,
  type ReceiptQuestion,
} from '@fti/domain/commands/orders/receipt-check';
import type { ReceiveOrderPayload } from '@fti/domain/commands/orders/receive-order';
import { findOrderLines } from '@fti/domain/orders/order-lines';
import { deriveId } from '@fti/domain/primitives/ids';
import type { Order } from '@fti/domain/rows/orders';
import type { Receipt } from '@fti/domain/rows/receipts';
import { useMemo, useRef, useState } from 'react';
import type { Action } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftIdentity } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { useShowToast } from '@/ui/toast';
import { listLineViews } from '../order-views';
import {
  buildDeliveryView,
  createDocumentEntries,
  createEntries,
  stampNewEntries,
  summarizeDelivery,
  toDeliveryLines,
  validateDelivery,
  type DeliveryEntries,
  type DeliveryView,
} from './delivery-values';

export interface DeliveryFormOptions {
  /** The id of one order, or of a purchase order that is received whole. It names the draft. */
  deliveryId: string;
  orders: Order[];
  /** The rejected delivery that this one replaces. */
  rejected: (ReceiveOrderPayload & CommandEnvelope) | undefined;
  /** The packing slip or invoice that fills in the form. */
  document?: Receipt;
  onSaved: () => void;
}

export interface DeliveryFormState {
  /** Open lines first, and then in the order of `orders`. */
  views: DeliveryView[];
  updateEntries: (update: (entries: DeliveryEntries) => DeliveryEntries) => void;
  submit: Action<[]>;
  /** The question that has interrupted `submit`. */
  receiptQuestion: ReceiptQuestion | undefined;
  /** Continues `submit`. Undefined cancels it. */
  answerReceiptQuestion: (answer: ReceiptAnswer | undefined) => void;
  /** Whether the form replaces a rejected delivery of which nothing is left, so that `submit` discards it. */
  isDiscarding: boolean;
}

interface DeliveryValues {
  entries: DeliveryEntries;
}

export function useDeliveryForm({
  deliveryId,
  orders,
  rejected,
  document,
  onSaved,
}: DeliveryFormOptions): DeliveryFormState {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const { clock } = useClient().replica;
  const [receiptQuestion, setReceiptQuestion] = useState<ReceiptQuestion>();
  const receiptAnswersRef = useRef<ReceiptAnswer[]>([]);
  const lineViews = useMemo(
    () => orders.flatMap(({ id }) => listLineViews(snapshot, findOrderLines(snapshot, id))),
    [snapshot, orders],
  );
  const buildViews = ({ entries }: DeliveryValues): DeliveryView[] =>
    lineViews
      .map((view) => buildDeliveryView(view, entries))
      .sort((left, right) => Number(left.remainingQty === 0) - Number(right.remainingQty === 0));
  const { values, setValue, submit } = useDraftForm<DeliveryValues>({
    draftKey: `receive.${rejected?.client_id ?? deliveryId}${document ? `.${document.id}` : ''}`,
    createInitialValues: (savedValues) =>
      savedValues ?? {
        entries: document
          ? createDocumentEntries(snapshot, document, lineViews)
          : createEntries(snapshot, rejected),
      },
    validate: (submittedValues): string | undefined =>
      isDiscarding ? undefined : validateDelivery(buildViews(submittedValues)),
    onSubmit: (submittedValues, draft) => queueDelivery(buildViews(submittedValues), draft),
  });
  const views = buildViews(values);
  const isDiscarding = rejected !== undefined && toDeliveryLines(views).length === 0;

  async function queueDelivery(submittedViews: DeliveryView[], draft: DraftIdentity): Promise<void> {
    if (rejected && isDiscarding) {
      await submitCommand({ kind: 'discard_rejection', rejected_client_id: rejected.client_id }, draft.key);
      onSaved();
      return;
    }
    // Each location's order is a command of its own, so a conflict on one leaves the others received.
    const payloads = orders
      .map(({ id }): ReceiveOrderPayload => ({
        order_id: id,
        lines: toDeliveryLines(submittedViews.filter(({ line }) => line.order_id === id)),
        receipt_answers: receiptAnswersRef.current,
      }))
      .filter(({ lines }) => lines.length > 0);
    const openQuestion = payloads
      .flatMap((payload) => listReceiptQuestions(snapshot, payload, clock.getTimestamp()))
      .find(({ receipt }) => !receiptAnswersRef.current.some(({ receipt_id }) => receipt_id === receipt.id));
    setReceiptQuestion(openQuestion);
    if (openQuestion) return;
    receiptAnswersRef.current = [];
    await submitCommand(
      payloads.map((payload) => ({
        kind: 'receive_order',
        client_id:
          payload.order_id === deliveryId ? draft.clientId : deriveId(draft.clientId, payload.order_id),
        replaces_client_id: rejected?.client_id,
        ...payload,
      })),
      draft.key,
    );
    onSaved();
    showToast({ message: summarizeDelivery(submittedViews, 'received', 'wrote off') });
  }

  function answerReceiptQuestion(answer: ReceiptAnswer | undefined): void {
    receiptAnswersRef.current = answer ? [...receiptAnswersRef.current, answer] : [];
    setReceiptQuestion(undefined);
    if (answer) submit.run();
  }

  return {
    views,
    updateEntries: (update) =>
      setValue('entries', (entries) => stampNewEntries(snapshot, entries, update(entries))),
    submit,
    receiptQuestion,
    answerReceiptQuestion,
    isDiscarding,
  };
}
