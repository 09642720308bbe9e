import { isEmptiedOrder } from '@fti/domain/orders/delivery';
import { findOrderLines } from '@fti/domain/orders/order-lines';
import { compareTimestamps } from '@fti/domain/primitives/time';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { PastOrderPage } from '@fti/domain/wire/orders';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerPages } from '@/data/hooks/use-server-query';
import type { Snapshot } from '@/data/replica/snapshot';
import { useRestoredPages } from '@/shared/use-restored-pages';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { VirtualList } from '@/ui/virtual-list';
import { OlderOrdersFooter } from '../older-orders-footer';
import { OrderRow } from '../order-row';
import type { OrderListProps } from './open-order-list';

interface PastOrder {
  order: Order;
  /** Absent for an order on the device, whose lines are looked up when its row renders. */
  lines?: OrderLine[];
}

function listLocalPastOrders(snapshot: Snapshot, locationId: string | undefined): PastOrder[] {
  return snapshot
    .listRows('orders')
    .filter((order) => order.closed_at !== null && !order.is_opening_stock && !isEmptiedOrder(order))
    .filter((order) => locationId === undefined || order.location_id === locationId)
    .sort((left, right) => compareTimestamps(right.closed_at ?? '', left.closed_at ?? ''))
    .map((order) => ({ order }));
}

/** Pages through closed and rejected orders online, and shows those on the device until a page arrives. */
export function PastOrderList({ locationId, selectedId, onOpenOrder }: OrderListProps): ReactNode {
  const snapshot = useSnapshot();
  const query = useServerPages<PastOrderPage>('/api/past-orders', { location_id: locationId });
  useRestoredPages(query);
  return (
    <VirtualList<PastOrder>
      items={query.data?.pages.flatMap((page) => page.orders) ?? listLocalPastOrders(snapshot, locationId)}
      getKey={({ order }) => order.id}
      renderItem={({ order, lines }) => (
        <OrderRow
          order={order}
          lines={lines ?? findOrderLines(snapshot, order.id)}
          isSelected={order.id === selectedId}
          onPress={() => onOpenOrder(order.id)}
        />
      )}
      empty={
        query.isLoading ? (
          <LoadingState label="Loading past orders" />
        ) : (
          <EmptyState
            icon={Archive}
            title="No past orders"
            message="An order moves here once it is fully received or rejected."
          />
        )
      }
      footer={<OlderOrdersFooter query={query} />}
    />
  );
}
