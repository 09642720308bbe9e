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

/** A predicted proposal disappears when the server already had one for its location. This follows to that one. */
function useLocalOrder(orderId: string): Order | undefined {
  const snapshot = useSnapshot();
  const [shownOrder, setShownOrder] = useState<Order>();
  const order =
    snapshot.getRow('orders', shownOrder?.id ?? orderId) ??
    (shownOrder?.status === 'proposed' ? findProposal(snapshot, shownOrder.location_id) : undefined);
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
