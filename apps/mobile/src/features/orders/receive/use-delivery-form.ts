import type { ReceiveOrderPayload } from '@fti/domain/commands/orders/receive-order';
import { findOrderLines } from '@fti/domain/orders/order-lines';
import { useMemo } from 'react';
import type { Action } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftIdentity } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { useShowToast } from '@/ui/toast';
import { listLineViews } from '../order-views';
import {
  buildDeliveryView,
  createEntries,
  summarizeDelivery,
  toDeliveryLines,
  validateDelivery,
  type DeliveryEntries,
  type DeliveryView,
} from './delivery-values';

export interface DeliveryFormOptions {
  orderId: string;
  /** The rejected delivery that this one replaces. */
  rejected: (ReceiveOrderPayload & { client_id: string }) | undefined;
  onSaved: () => void;
}

export interface DeliveryFormState {
  /** Open lines first. */
  views: DeliveryView[];
  updateEntries: (update: (entries: DeliveryEntries) => DeliveryEntries) => void;
  submit: Action<[]>;
}

interface DeliveryValues {
  entries: DeliveryEntries;
}

export function useDeliveryForm({ orderId, rejected, onSaved }: DeliveryFormOptions): DeliveryFormState {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const lineViews = useMemo(
    () => listLineViews(snapshot, findOrderLines(snapshot, orderId)),
    [snapshot, orderId],
  );
  const buildViews = ({ entries }: DeliveryValues): DeliveryView[] =>
    lineViews
      .map((view) => buildDeliveryView(view, entries))
      .sort((left, right) => Number(left.remainingQty === 0) - Number(right.remainingQty === 0));
  const { values, setValue, submit } = useDraftForm<DeliveryValues>({
    draftKey: `receive.${rejected?.client_id ?? orderId}`,
    createInitialValues: (savedValues) => savedValues ?? { entries: createEntries(rejected) },
    validate: (submittedValues) => validateDelivery(buildViews(submittedValues)),
    onSubmit: (submittedValues, draft) => queueDelivery(buildViews(submittedValues), draft),
  });
  const views = buildViews(values);

  async function queueDelivery(submittedViews: DeliveryView[], draft: DraftIdentity): Promise<void> {
    const payload: ReceiveOrderPayload = {
      order_id: orderId,
      lines: toDeliveryLines(submittedViews),
    };
    const envelope = { client_id: draft.clientId, replaces_client_id: rejected?.client_id };
    await submitCommand({ kind: 'receive_order', ...envelope, ...payload }, draft.key);
    onSaved();
    showToast({ message: summarizeDelivery(submittedViews, 'received', 'wrote off') });
  }

  return { views, updateEntries: (update) => setValue('entries', update), submit };
}
