import { findOrderLines } from '@fti/domain/orders/order-lines';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { PurchaseOrder } from '@fti/domain/rows/purchasing';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { OrderRow } from '../order-row';
import { PurchaseOrderBadges } from '../purchase-orders/purchase-order-status';

/** One row of a list. It shows `purchaseOrder` if there is one. */
export interface Entry {
  id: string;
  order?: Order;
  purchaseOrder?: PurchaseOrder;
}

/** Replaces the orders of each of `purchaseOrders` by one entry, which keeps the first of them. */
export function groupEntries(orders: Order[], purchaseOrders: readonly PurchaseOrder[]): Entry[] {
  const purchaseOrdersById = new Map(purchaseOrders.map((row) => [row.id, row]));
  const entries = orders.map((order) => {
    const purchaseOrder = purchaseOrdersById.get(order.purchase_order_id ?? '');
    return { id: (purchaseOrder ?? order).id, order, purchaseOrder };
  });
  return groupByKey(entries, ({ id }) => id).map(([entry]) => entry);
}

/** Returns a function that shows an order: beside the list at desk size, and as a screen on a phone. */
export function useOpenOrder(): (orderId: string) => void {
  const isDesk = useIsDesk();
  return (order) =>
    isDesk ? router.setParams({ order, purchase_order: undefined }) : router.push(`/orders/${order}`);
}

/** `lines` come with an order from the server. */
export function EntryRow({ entry, lines }: { entry: Entry; lines?: OrderLine[] }): ReactNode {
  const { id, order, purchaseOrder } = entry;
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const params = useLocalSearchParams<{ order?: string; purchase_order?: string }>();
  const isDesk = useIsDesk();
  const openOrder = useOpenOrder();
  const isSelected = isDesk && id === (params.purchase_order ?? params.order);
  if (purchaseOrder) {
    const openPurchaseOrder = (): void =>
      isDesk ? router.setParams({ purchase_order: id }) : router.push(`/orders?purchase_order=${id}`);
    const { supplier_name, number, created_at, total, location_count } = purchaseOrder;
    const locations =
      order && location_count === 1
        ? describeLocation(snapshot, order.location_id)
        : formatCount(location_count, 'location');
    return (
      <ListRow
        title={joinDetails(supplier_name, locations)}
        subtitle={joinDetails(number, formatDate(created_at))}
        trailing={<Text variant="heading">{formatMoney(total, currency)}</Text>}
        isSelected={isSelected}
        onPress={openPurchaseOrder}
      >
        <PurchaseOrderBadges purchaseOrder={purchaseOrder} />
      </ListRow>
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
  const entries = groupEntries(orders, useSnapshot().listRows('purchase_orders'));
  return entries.map((entry) => <EntryRow key={entry.id} entry={entry} />);
}
