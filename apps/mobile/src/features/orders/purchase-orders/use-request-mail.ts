import { useClient } from '@/data/hooks/use-client';

/** Returns a function that asks the server to mail a purchase order, then pulls its new status. */
export function useRequestMail(): (purchaseOrderId: string) => Promise<void> {
  const { api, sync } = useClient();
  return async (purchaseOrderId) => {
    await api.request(`/api/purchase-orders/${purchaseOrderId}/mail`, { json: {} });
    await sync.synchronize();
  };
}
