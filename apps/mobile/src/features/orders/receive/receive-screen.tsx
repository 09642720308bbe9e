import { isAwaitingDelivery, isLateOrder } from '@fti/domain/orders/delivery';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { formatCount } from '@fti/domain/primitives/text';
import { compareTimestamps, formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import { router, useLocalSearchParams } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { isAssignedLocation, listLocations } from '@/data/queries/locations';
import { RouteFilterChip } from '@/shared/route-filter-chip';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { navigateHome } from '@/ui/navigation';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { OrderRow } from '../order-row';
import { getOrderName } from '../order-text';
import { attachLines } from '../order-views';
import { DeliveryDetail, WholeDeliveryDetail } from './delivery-detail';

/** The footer repeats this many orders, because the first rows of the list are out of a thumb's reach. */
const SHORTCUT_COUNT = 3;

/**
 * `order` opens that order's delivery, and `purchase_order` that of all its orders. `replaces` reopens a rejected one.
 * `document` is the packing slip or invoice that fills it in. `late` is a location whose late orders alone are listed.
 */
type ReceiveParams = Partial<Record<'order' | 'purchase_order' | 'document' | 'replaces' | 'late', string>>;

function OrderShortcuts({
  orders,
  onOpenOrder,
}: {
  orders: Order[];
  onOpenOrder: (orderId: string) => void;
}): ReactNode {
  const snapshot = useSnapshot();
  const hasSeveralLocations = listLocations(snapshot).length > 1;
  return orders.map((order) => {
    const { id, location_id, reference, sent_at, created_at } = order;
    const name = reference ? getOrderName(order) : `order of ${formatDateTime(sent_at ?? created_at)}`;
    return (
      <Button
        key={id}
        label={`Receive ${name}${hasSeveralLocations ? ` for ${describeLocation(snapshot, location_id)}` : ''}`}
        variant={orders.length === 1 ? 'primary' : 'secondary'}
        onPress={() => onOpenOrder(id)}
      />
    );
  });
}

/** One row for each purchase order that has several of `orders`. */
function WholeOrderRows({
  orders,
  selectedId,
  onOpen,
}: {
  orders: Order[];
  selectedId: string | undefined;
  onOpen: (purchaseOrderId: string) => void;
}): ReactNode {
  const groups = groupByKey(orders, (order) => order.purchase_order_id ?? order.id).filter(
    (group) => group.length > 1,
  );
  if (groups.length === 0) return null;
  return (
    <>
      <ListHeading title="Receive a purchase order whole" />
      {groups.map((group) => {
        const id = group[0].purchase_order_id ?? '';
        const locationCount = new Set(group.map((order) => order.location_id)).size;
        return (
          <ListRow
            key={id}
            title={getOrderName(group[0])}
            subtitle={`For ${formatCount(locationCount, 'location')}`}
            isSelected={id === selectedId}
            onPress={() => onOpen(id)}
          />
        );
      })}
      <ListHeading title="By location" />
    </>
  );
}

const NO_LATE_ORDERS_STATE = (
  <EmptyState icon={PackageCheck} title="No late orders" message="Clear the filter to see every delivery." />
);

function NoDeliveriesState(): ReactNode {
  return (
    <EmptyState
      icon={Truck}
      title="No deliveries expected"
      message="An order appears here once a manager has sent it."
    >
      <Button label="See restock proposals" variant="secondary" onPress={() => router.push('/restock')} />
    </EmptyState>
  );
}

export function ReceiveScreen(): ReactNode {
  const snapshot = useSnapshot();
  const now = useNow();
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<ReceiveParams>();
  const rejected = useRejectedCommand('receive_order', params.replaces);
  const purchaseOrderId = rejected ? undefined : params.purchase_order;
  const selectedId = rejected?.order_id ?? purchaseOrderId ?? params.order;
  const select = (selection: ReceiveParams): void =>
    router.setParams({
      order: undefined,
      purchase_order: undefined,
      document: undefined,
      replaces: undefined,
      ...selection,
    });
  const open = (selection: ReceiveParams): void =>
    isDesk ? select(selection) : router.push({ pathname: '/receive', params: selection });
  const openOrder = (order: string): void => open({ order });

  function leaveDelivery(): void {
    // The purchase order lists what goes to which location.
    if (purchaseOrderId && snapshot.actor.role === 'manager')
      router.replace(`/orders?purchase_order=${purchaseOrderId}`);
    else if (isDesk) select({});
    else navigateHome();
  }

  const Detail = purchaseOrderId ? WholeDeliveryDetail : DeliveryDetail;
  const detail = selectedId ? (
    <Detail
      key={rejected?.client_id ?? params.document ?? selectedId}
      deliveryId={selectedId}
      rejected={rejected}
      document={snapshot.getRow('receipts', params.document ?? '')}
      isPane={isDesk}
      onSaved={leaveDelivery}
    />
  ) : (
    <EmptyState
      icon={PackageCheck}
      title="Choose a delivery"
      message="Then check it against what was ordered."
    />
  );
  if (selectedId && !isDesk) return detail;

  const orders = snapshot
    .listRows('orders')
    .filter(isAwaitingDelivery)
    .filter((order) => !params.late || (order.location_id === params.late && isLateOrder(order, now)))
    .sort((left, right) =>
      compareTimestamps(left.sent_at ?? left.created_at, right.sent_at ?? right.created_at),
    );
  const shortcutOrders = orders
    .filter((order) => isAssignedLocation(snapshot, order.location_id))
    .slice(0, SHORTCUT_COUNT);
  const list = (
    <>
      {params.late && (
        <RouteFilterChip param="late" value={`Late for ${describeLocation(snapshot, params.late)}`} />
      )}
      <VirtualList
        items={orders}
        getKey={(order) => order.id}
        header={
          <WholeOrderRows
            orders={orders}
            selectedId={selectedId}
            onOpen={(purchase_order) => open({ purchase_order })}
          />
        }
        renderItem={(order) => (
          <OrderRow
            {...attachLines(snapshot, order)}
            isSelected={order.id === selectedId}
            onPress={() => openOrder(order.id)}
          />
        )}
        empty={params.late ? NO_LATE_ORDERS_STATE : <NoDeliveriesState />}
      />
    </>
  );
  const footer = !isDesk && shortcutOrders.length > 0 && (
    <OrderShortcuts orders={shortcutOrders} onOpenOrder={openOrder} />
  );
  return (
    <Screen isWide title="Receive Orders" layout="fill" footer={footer}>
      <SplitView list={list} detail={detail} onClose={() => select({})} />
    </Screen>
  );
}
