import { isEmptiedOrder } from '@fti/domain/orders/delivery';
import { createOrderSearch } from '@fti/domain/orders/order-search';
import { describeLocation, describeOrder } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { RouteFilterChip } from '@/shared/route-filter-chip';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { FilterBar } from '@/ui/filter-bar';
import { useIsFirstFrame } from '@/ui/first-frame';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { useDelayedValue } from '@/ui/use-delayed-value';
import { useFilterText } from '@/ui/use-saved-param';
import { OrderLoader } from '../detail/order-loader';
import { findUndeliveredOrders, sortByLocation } from '../order-views';
import { PurchaseOrderDetail } from '../purchase-orders/purchase-order-detail';
import { ApproveStage } from './approve-stage';
import { DoneStage } from './done-stage';
import { groupEntries } from './entry-rows';
import { DeliveryStage, OpenOrderList } from './open-stages';
import { SendStage } from './send-stage';
import { getStage, openStage, type Stage, type StageProps } from './stages';

/** `location` and `only`, which is an order's id, narrow the list. `order` or `purchase_order` is the selection. */
type OrdersParams = Partial<Record<'stage' | 'location' | 'only' | 'order' | 'purchase_order', string>>;

interface StageView {
  /** `open` is every stage before `done`. */
  value: Stage | 'open';
  label: string;
  Content: ComponentType<StageProps>;
}

/** A narrower window would cut off a word of the stages' labels. */
const STAGE_BAR_WIDTH = 375;

const DONE_VIEW: StageView = { value: 'done', label: 'Done', Content: DoneStage };
const TECHNICIAN_VIEWS: StageView[] = [{ value: 'open', label: 'Open', Content: OpenOrderList }, DONE_VIEW];
const MANAGER_VIEWS: StageView[] = [
  { value: 'approve', label: 'To approve', Content: ApproveStage },
  { value: 'send', label: 'To send or pick', Content: SendStage },
  { value: 'delivery', label: 'On the way', Content: DeliveryStage },
  DONE_VIEW,
];

function filterByView(orders: Order[], { value }: StageView): Order[] {
  return orders.filter((order) => (value === 'open' ? order.closed_at === null : getStage(order) === value));
}

function listOrders(snapshot: Snapshot, locationId?: string, orderId?: string): Order[] {
  const orders = snapshot
    .listRows('orders')
    .filter((order) => !order.is_opening_stock && !isEmptiedOrder(order))
    .filter((order) => order.location_id === (locationId ?? order.location_id))
    .filter((order) => order.id === (orderId ?? order.id));
  return sortByLocation(snapshot, orders);
}

function OrdersPage({ isManager, initialStage }: { isManager: boolean; initialStage: string }): ReactNode {
  const views = isManager ? MANAGER_VIEWS : TECHNICIAN_VIEWS;
  const snapshot = useSnapshot();
  const { stage, location, only, order, purchase_order } = useLocalSearchParams<OrdersParams>();
  const [text, setText] = useFilterText();
  const query = useDelayedValue(text).trim();
  const allOrders = useMemo(() => listOrders(snapshot, location, only), [snapshot, location, only]);
  const searchOrders = useMemo(() => createOrderSearch(snapshot, allOrders), [snapshot, allOrders]);
  const orders = useMemo(() => searchOrders(query), [searchOrders, query]);
  const view = views.find(({ value }) => value === (stage ?? initialStage)) ?? DONE_VIEW;
  const stageOrders = useMemo(() => filterByView(allOrders, view), [allOrders, view]);
  const options = views.map((option) => {
    const entryCount = groupEntries(
      filterByView(orders, option),
      snapshot.listRows('purchase_orders'),
    ).length;
    // The device holds only the recent finished orders.
    const doneDetail = query && entryCount > 0 ? `${entryCount}+` : undefined;
    return { ...option, detail: option === DONE_VIEW ? doneDetail : String(entryCount) };
  });
  const frame = {
    title: isManager ? 'Orders' : 'Restock Proposals',
    bar: (
      <>
        <FilterBar
          minSegmentedWidth={STAGE_BAR_WIDTH}
          searchLabel="Number, supplier, van or part"
          query={text}
          onChangeQuery={setText}
          options={options}
          view={view.value}
          onChangeView={openStage}
        />
        {location && <RouteFilterChip param="location" value={describeLocation(snapshot, location)} />}
        {only && <RouteFilterChip param="only" value={`Only ${describeOrder(snapshot, only)}`} />}
      </>
    ),
    selection: purchase_order ? (
      <PurchaseOrderDetail key={purchase_order} id={purchase_order} />
    ) : order ? (
      <OrderLoader key={order} orderId={order} isPane />
    ) : undefined,
    onCloseSelection: () => router.setParams({ order: undefined, purchase_order: undefined }),
  };
  return (
    <view.Content
      frame={frame}
      stageOrders={stageOrders}
      orders={filterByView(orders, view)}
      query={query}
      locationId={location}
    />
  );
}

export function OrdersScreen(): ReactNode {
  const { purchase_order } = useLocalSearchParams<OrdersParams>();
  const isDesk = useIsDesk();
  const snapshot = useSnapshot();
  // A link to a purchase order opens at its stage, and stays there when it moves on.
  const [initialStage] = useState(() => {
    if (!purchase_order) return 'approve';
    const [openOrder] = findUndeliveredOrders(snapshot, purchase_order);
    return openOrder ? getStage(openOrder) : 'done';
  });
  if (useIsFirstFrame()) return <Screen isWide title="Orders" />;
  if (purchase_order && !isDesk) return <PurchaseOrderDetail id={purchase_order} />;
  return <OrdersPage isManager initialStage={initialStage} />;
}

/** Restock Proposals is a technician's page. A manager has Orders instead. */
export function RestockScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<OrdersParams>();
  if (snapshot.actor.role === 'manager') return <Redirect href={{ pathname: '/orders', params }} />;
  if (listLocations(snapshot).length === 0) return <NoLocationsScreen title="Restock Proposals" />;
  return <OrdersPage isManager={false} initialStage="open" />;
}
