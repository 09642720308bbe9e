import { isEmptiedOrder } from '@fti/domain/orders/delivery';
import { findProposal } from '@fti/domain/orders/restock';
import type { Order } from '@fti/domain/rows/orders';
import type { OrderWithLines } from '@fti/domain/wire/orders';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { DetailFrame } from '@/ui/pane';
import { QueryState } from '@/ui/query-state';
import { attachLines } from '../order-views';
import { OrderDetail } from './order-detail';

interface OrderLoaderProps {
  /** Read once. Remount the loader to change it. */
  orderId: string;
  isPane: boolean;
}

/**
 * Follows to the location's proposal from an emptied order, and from a predicted proposal that disappears because
 * the server already had one.
 */
function useLocalOrder(orderId: string): Order | undefined {
  const snapshot = useSnapshot();
  const [shownOrder, setShownOrder] = useState<Order>();
  const storedOrder = snapshot.getRow('orders', shownOrder?.id ?? orderId);
  const isSuperseded = storedOrder ? isEmptiedOrder(storedOrder) : shownOrder?.approved_by === null;
  const proposal = shownOrder && isSuperseded ? findProposal(snapshot, shownOrder.location_id) : undefined;
  const order = proposal ?? storedOrder;
  if (order && order !== shownOrder) setShownOrder(order);
  return order;
}

function ServerOrder({ orderId, isPane }: OrderLoaderProps): ReactNode {
  const { data, error, refetch } = useServerQuery<OrderWithLines>(
    `/api/orders/${encodeURIComponent(orderId)}`,
  );
  if (data) return <OrderDetail {...data} isPane={isPane} />;
  return (
    <DetailFrame title="Order" isPane={isPane}>
      <QueryState subject="the order" error={error} onRetry={refetch} />
    </DetailFrame>
  );
}

/** Shows an order from the device, or reads it online when the device does not hold it. */
export function OrderLoader({ orderId, isPane }: OrderLoaderProps): ReactNode {
  const snapshot = useSnapshot();
  const order = useLocalOrder(orderId);
  if (!order) return <ServerOrder orderId={orderId} isPane={isPane} />;
  return <OrderDetail {...attachLines(snapshot, order)} isPane={isPane} />;
}
