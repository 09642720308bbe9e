import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { ensureStockLine } from '@/shared/stock/stock-lines';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import {
  createTransferValues,
  listDestinations,
  summarizeTransfer,
  toTransferPayload,
  validateTransfer,
  type TransferValues,
} from './transfer-values';

/**
 * `location` is the source and `to` the destination. `product` or `bin` starts the transfer with that part.
 * `replaces` reopens a rejected transfer.
 */
export type TransferParams = Partial<Record<'location' | 'to' | 'product' | 'bin' | 'replaces', string>>;

function applyParams(
  snapshot: Snapshot,
  values: TransferValues,
  params: TransferParams,
  defaultSourceId: string,
): TransferValues {
  const bin = snapshot.getRow('bins', params.bin ?? '');
  const sourceId =
    snapshot.getRow('locations', bin?.location_id ?? params.location ?? values.sourceId)?.id ??
    defaultSourceId;
  const otherIds = listDestinations(snapshot).flatMap(({ id }) => (id === sourceId ? [] : id));
  const onlyOtherId = otherIds.length === 1 ? otherIds[0] : undefined;
  const draftDestinationId = sourceId === values.sourceId ? values.destinationId : null;
  const destinationId = params.to ?? draftDestinationId ?? onlyOtherId ?? null;
  return {
    ...values,
    sourceId,
    destinationId,
    shelfCode: destinationId === values.destinationId ? values.shelfCode : null,
    lines: ensureStockLine(values.lines, bin, params.product),
  };
}

export function useTransferForm(params: TransferParams, defaultSourceId: string): DraftForm<TransferValues> {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const rejected = useRejectedCommand('transfer', params.replaces);
  return useDraftForm<TransferValues>({
    // A shortage in one transfer can open a second one with `to`, so that one has a draft of its own.
    draftKey: `transfer.${rejected?.client_id ?? params.to ?? 'new'}`,
    createInitialValues: (savedValues = createTransferValues(snapshot, defaultSourceId, rejected)) =>
      applyParams(snapshot, savedValues, params, defaultSourceId),
    validate: (values) => validateTransfer(snapshot, values),
    async onSubmit(values, { clientId, key }) {
      const payload = toTransferPayload(snapshot, values);
      await submitCommand(
        { kind: 'transfer', client_id: clientId, replaces_client_id: rejected?.client_id, ...payload },
        key,
      );
      navigateBack();
      showToast({ message: `Transferred ${summarizeTransfer(snapshot, values)}` });
    },
  });
}
