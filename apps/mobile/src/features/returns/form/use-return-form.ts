import { LIMITS } from '@fti/domain/primitives/limits';
import { parseDecimal, validateQuantity } from '@fti/domain/primitives/quantity';
import type { RowReader } from '@fti/domain/rows/row-store';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { undoReturn } from '@/data/undo-return';
import { ensureStockLine } from '@/shared/stock/stock-lines';
import { useStockForm, type StockForm } from '@/shared/stock/use-stock-form';
import { useUndoToast } from '@/shared/stock/use-undo-toast';
import { navigateBack } from '@/ui/navigation';
import {
  createReturnValues,
  listReturnEntries,
  summarizeReturn,
  toReturnCommand,
  validateReturn,
  type ReturnValues,
} from './return-values';

/**
 * `product` or `bin` starts the return with `qty` of that part, or 1, and with `note`.
 * `replaces` reopens a rejected return.
 */
export type ReturnParams = Partial<Record<'product' | 'bin' | 'qty' | 'note' | 'replaces', string>>;

function applyParams(
  rows: RowReader,
  values: ReturnValues,
  params: ReturnParams,
  defaultLocationId: string,
): ReturnValues {
  const bin = rows.getRow('bins', params.bin ?? '');
  const lines = ensureStockLine(values.lines, bin, params.product);
  const qty = parseDecimal(params.qty ?? '');
  const startsWithQuantity = values.lines.length === 0 && !validateQuantity(qty, 'positive');
  return {
    ...values,
    locationId: rows.getRow('locations', bin?.location_id ?? values.locationId)?.id ?? defaultLocationId,
    lines: startsWithQuantity ? lines.map((line) => ({ ...line, qty })) : lines,
    note: values.note || (params.note ?? '').slice(0, LIMITS.noteLength),
  };
}

export function useReturnForm(params: ReturnParams, defaultLocationId: string): StockForm<ReturnValues> {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showUndoToast = useUndoToast();
  const rejected = useRejectedCommand('return_to_supplier', params.replaces);
  return useStockForm<ReturnValues>({
    draftKey: `return.${rejected?.client_id ?? 'new'}`,
    createInitialValues: (savedValues = createReturnValues(snapshot, defaultLocationId, rejected)) =>
      applyParams(snapshot, savedValues, params, defaultLocationId),
    listEntries: (values) => listReturnEntries(snapshot, values),
    conflictsWithDraft: () => (params.product ?? params.bin) !== undefined,
    validate: (values) => validateReturn(snapshot, values),
    async onSubmit(values, { clientId, key }) {
      await submitCommand(
        {
          ...toReturnCommand(snapshot, values),
          client_id: clientId,
          replaces_client_id: rejected?.client_id,
        },
        key,
      );
      navigateBack();
      showUndoToast(`Returned ${summarizeReturn(snapshot, values)}`, {
        perform: () => undoReturn(client, clientId),
        successMessage: 'Return undone',
      });
    },
  });
}
