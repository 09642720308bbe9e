import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { EmptyState } from '@/ui/empty-state';
import { ListHeading } from '@/ui/list-heading';
import { VirtualList } from '@/ui/virtual-list';
import { OrderRow } from '../order-row';
import { attachLines, isOnPickList } from '../order-views';

const SECTIONS: { title: string; includes: (order: Order) => boolean }[] = [
  { title: 'Waiting for approval', includes: (order) => order.status === 'proposed' },
  { title: 'Waiting to be sent', includes: (order) => order.status === 'approved' && !order.warehouse_id },
  { title: 'On a pick list', includes: isOnPickList },
  { title: 'On the way', includes: isAwaitingDelivery },
];

export interface OrderListProps {
  /** Undefined means all locations. */
  locationId: string | undefined;
  selectedId: string | undefined;
  onOpenOrder: (orderId: string) => void;
}

/** Returns the open orders by section and location. The first order of each section carries its heading. */
function listSectionedOrders(
  snapshot: Snapshot,
  locationId: string | undefined,
): { order: Order; heading?: string }[] {
  return SECTIONS.flatMap(({ title, includes }) =>
    snapshot
      .listRows('orders')
      .filter(includes)
      .filter((order) => locationId === undefined || order.location_id === locationId)
      .sort(
        (left, right) =>
          compareText(
            describeLocation(snapshot, left.location_id),
            describeLocation(snapshot, right.location_id),
          ) || compareTimestamps(left.created_at, right.created_at),
      )
      .map((order, index) => ({ order, heading: index === 0 ? title : undefined })),
  );
}

export function OpenOrderList({ locationId, selectedId, onOpenOrder }: OrderListProps): ReactNode {
  const snapshot = useSnapshot();
  const items = listSectionedOrders(snapshot, locationId);
  return (
    <VirtualList
      items={items}
      getKey={({ order }) => order.id}
      renderItem={({ order, heading }) => (
        <>
          {heading !== undefined && <ListHeading title={heading} />}
          <OrderRow
            {...attachLines(snapshot, order)}
            isSelected={order.id === selectedId}
            onPress={() => onOpenOrder(order.id)}
          />
        </>
      )}
      empty={
        <EmptyState
          icon={ShoppingCart}
          title="No open orders"
          message="Bins at or below their minimum are proposed every morning. Propose Restock checks them now."
        />
      }
    />
  );
}
