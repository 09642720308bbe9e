import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { undoTransfer } from '@/data/undo-transfer';
import { ensureStockLine } from '@/shared/stock/stock-lines';
import { useStockForm, type StockForm } from '@/shared/stock/use-stock-form';
import { useUndoToast } from '@/shared/stock/use-undo-toast';
import { navigateBack } from '@/ui/navigation';
import {
  createTransferValues,
  listDestinations,
  listTransferEntries,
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

export function useTransferForm(params: TransferParams, defaultSourceId: string): StockForm<TransferValues> {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showUndoToast = useUndoToast();
  const rejected = useRejectedCommand('transfer', params.replaces);
  return useStockForm<TransferValues>({
    // A shortage in one transfer can open a second one with `to`, so that one has a draft of its own.
    draftKey: `transfer.${rejected?.client_id ?? params.to ?? 'new'}`,
    createInitialValues: (savedValues = createTransferValues(snapshot, defaultSourceId, rejected)) =>
      applyParams(snapshot, savedValues, params, defaultSourceId),
    listEntries: (values) => listTransferEntries(snapshot, values),
    conflictsWithDraft: ({ sourceId }) =>
      (params.product ?? params.bin) !== undefined || (params.location ?? sourceId) !== sourceId,
    validate: (values) => validateTransfer(snapshot, values),
    async onSubmit(values, { clientId, key }) {
      const payload = toTransferPayload(snapshot, values);
      await submitCommand(
        { kind: 'transfer', client_id: clientId, replaces_client_id: rejected?.client_id, ...payload },
        key,
      );
      navigateBack();
      const undo = {
        perform: () => undoTransfer(client, clientId),
        successMessage: 'Transfer undone. The parts are back where they were.',
      };
      // Nothing can be taken from a drop-off location.
      const canUndo = snapshot.getRow('locations', payload.to_location_id) !== undefined;
      showUndoToast(`Transferred ${summarizeTransfer(snapshot, values)}`, canUndo ? undo : undefined);
    },
  });
}
