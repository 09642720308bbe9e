import { router } from 'expo-router';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { StockLine } from '@/shared/stock/stock-lines';
import { useShowToast } from '@/ui/toast';

interface ExternalOrderValues {
  locationId: string;
  reference: string;
  lines: StockLine[];
}

export function validateExternalOrder({ lines }: ExternalOrderValues): string | undefined {
  return lines.length === 0 ? 'Add a part that was ordered' : undefined;
}

export function useExternalOrderForm(defaultLocationId: string): DraftForm<ExternalOrderValues> {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  return useDraftForm<ExternalOrderValues>({
    draftKey: `external-order.${defaultLocationId}`,
    createInitialValues: (savedValues) =>
      savedValues ?? { locationId: defaultLocationId, reference: '', lines: [] },
    validate: validateExternalOrder,
    async onSubmit({ locationId, reference, lines }, { clientId, key }) {
      const payload = {
        order_id: clientId,
        location_id: locationId,
        reference,
        lines: lines.map(({ productId, qty }) => ({ product_id: productId, qty })),
      };
      await submitCommand({ kind: 'create_external_order', client_id: clientId, ...payload }, key);
      router.replace(`/orders/${payload.order_id}`);
      showToast({ message: 'Order saved. It is now in Receive Orders.' });
    },
  });
}
