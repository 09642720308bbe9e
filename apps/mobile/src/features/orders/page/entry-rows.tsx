import { findOrderLines } from '@fti/domain/orders/order-lines';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { PurchaseOrder } from '@fti/domain/rows/purchasing';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useIsDesk } from '@/ui/theme';
import { OrderRow } from '../order-row';
import { PurchaseOrderRow } from '../purchase-orders/purchase-order-status';

/** One row of a list. It shows `purchaseOrder` if there is one. `lines` come with an order from the server. */
export interface Entry {
  id: string;
  order?: Order;
  lines?: OrderLine[];
  purchaseOrder?: PurchaseOrder;
}

/** Replaces the orders of each of `purchaseOrders` by one entry, which keeps the first of them. */
export function groupEntries(
  orders: { order: Order; lines?: OrderLine[] }[],
  purchaseOrders: readonly PurchaseOrder[],
): Entry[] {
  const purchaseOrdersById = new Map(purchaseOrders.map((row) => [row.id, row]));
  const entries = orders.map((item) => {
    const purchaseOrder = purchaseOrdersById.get(item.order.purchase_order_id ?? '');
    return { ...item, id: (purchaseOrder ?? item.order).id, purchaseOrder };
  });
  return groupByKey(entries, ({ id }) => id).map(([entry]) => entry);
}

/** Returns a function that shows an order: beside the list at desk size, and as a screen on a phone. */
export function useOpenOrder(): (orderId: string) => void {
  const isDesk = useIsDesk();
  return (order) =>
    isDesk ? router.setParams({ order, purchase_order: undefined }) : router.push(`/orders/${order}`);
}

export function EntryRow({ entry: { id, order, lines, purchaseOrder } }: { entry: Entry }): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<{ order?: string; purchase_order?: string }>();
  const isDesk = useIsDesk();
  const openOrder = useOpenOrder();
  const isSelected = isDesk && id === (params.purchase_order ?? params.order);
  if (purchaseOrder) {
    const openPurchaseOrder = (): void =>
      isDesk ? router.setParams({ purchase_order: id }) : router.push(`/orders?purchase_order=${id}`);
    return (
      <PurchaseOrderRow purchaseOrder={purchaseOrder} isSelected={isSelected} onPress={openPurchaseOrder} />
    );
  }
  return (
    order && (
      <OrderRow
        order={order}
        lines={lines ?? findOrderLines(snapshot, id)}
        isSelected={isSelected}
        onPress={() => openOrder(id)}
      />
    )
  );
}

/** Returns the keyed rows of `orders`, which are on the device. Technicians hold no purchase orders. */
export function useEntryRows(orders: Order[]): ReactElement[] {
  const entries = groupEntries(
    orders.map((order) => ({ order })),
    useSnapshot().listRows('purchase_orders'),
  );
  return entries.map((entry) => <EntryRow key={entry.id} entry={entry} />);
}
