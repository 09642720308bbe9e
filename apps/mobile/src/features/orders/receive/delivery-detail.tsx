import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import { formatCount } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { addBackdatedTime } from '@/shared/stock/stock-descriptions';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorNotice } from '@/ui/notice';
import { DetailFrame } from '@/ui/pane';
import { describeEnding, describeLatestEvent, getOrderName } from '../order-text';
import { findUndeliveredOrders, sortByLocation } from '../order-views';
import { DeliveryForm } from './delivery-form';
import type { DeliveryFormOptions } from './use-delivery-form';

type DeliveryDetailProps = Omit<DeliveryFormOptions, 'orders'> & { isPane: boolean };

function explainUnreceivableOrder(order: Order | undefined): string {
  if (!order) return 'This order closed a while ago, or its location is not assigned to you.';
  if (order.status === 'closed') return 'Everything on this order has already been received or written off.';
  if (order.status === 'rejected') return `This order was ${describeEnding(order).toLowerCase()}.`;
  return order.warehouse_id
    ? 'This order comes from the warehouse, which confirms its handover.'
    : 'A manager has not sent this order yet.';
}

/** The form for one delivery, or the reason why its order cannot be received. */
export function DeliveryDetail(props: DeliveryDetailProps): ReactNode {
  const { deliveryId: orderId, rejected, isPane, onSaved } = props;
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const order = snapshot.getRow('orders', orderId);
  const discardRejection = useAction(async (clientId: string) => {
    await submitCommand({ kind: 'discard_rejection', rejected_client_id: clientId });
    onSaved();
  });
  if (order && isAwaitingDelivery(order)) {
    return (
      <DeliveryForm
        {...props}
        orders={[order]}
        title={`Delivery for ${describeLocation(snapshot, order.location_id)}`}
        subtitle={addBackdatedTime(
          order.reference ?? describeLatestEvent(order),
          rejected?.occurred_at ?? null,
        )}
      />
    );
  }
  const footer = (
    <>
      <ErrorNotice message={discardRejection.error} />
      <Button label="View the order" variant="secondary" onPress={() => router.push(`/orders/${orderId}`)} />
      {rejected && (
        <Button
          label="Discard my delivery"
          variant="danger"
          onPress={() => discardRejection.run(rejected.client_id)}
        />
      )}
    </>
  );
  return (
    <DetailFrame title={order ? getOrderName(order) : 'Receive Orders'} isPane={isPane} footer={footer}>
      <EmptyState icon={PackageCheck} title="Nothing to receive" message={explainUnreceivableOrder(order)} />
    </DetailFrame>
  );
}

/** One form for all that is still to come of the purchase order `deliveryId`, by location. */
export function WholeDeliveryDetail(props: DeliveryDetailProps): ReactNode {
  const snapshot = useSnapshot();
  const orders = sortByLocation(
    snapshot,
    findUndeliveredOrders(snapshot, props.deliveryId).filter(isAwaitingDelivery),
  );
  const [firstOrder] = orders;
  if (!firstOrder) {
    return (
      <DetailFrame title="Receive Orders" isPane={props.isPane}>
        <EmptyState
          icon={PackageCheck}
          title="Nothing to receive"
          message="No part of this purchase order is on the way."
        />
      </DetailFrame>
    );
  }
  const locationCount = new Set(orders.map((order) => order.location_id)).size;
  return (
    <DeliveryForm
      {...props}
      orders={orders}
      title={`Delivery for ${formatCount(locationCount, 'location')}`}
      subtitle={getOrderName(firstOrder)}
    />
  );
}
