import { router, useLocalSearchParams } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { Pane } from '@/ui/pane';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { OrderLoader } from '../detail/order-loader';
import { LocationFilter } from './location-filter';
import { OpenOrderList } from './open-order-list';
import { PastOrderList } from './past-order-list';
import { RestockActions } from './restock-actions';

const TITLE = 'Restock Proposals';

const VIEW_OPTIONS: ChoiceOption<'open' | 'past'>[] = [
  { value: 'open', label: 'Open' },
  { value: 'past', label: 'Past' },
];

/** `location` narrows the list. `order` is the selection at desk size. */
type RestockParams = Partial<Record<'location' | 'order' | 'view', string>>;

export function RestockScreen(): ReactNode {
  const locations = listLocations(useSnapshot());
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<RestockParams>();
  const location = locations.length === 1 ? locations[0] : locations.find(({ id }) => id === params.location);
  const view = params.view === 'past' ? 'past' : 'open';
  if (locations.length === 0) return <NoLocationsScreen title={TITLE} />;

  function openOrder(orderId: string): void {
    if (isDesk) router.setParams({ order: orderId });
    else router.push(`/orders/${orderId}`);
  }

  const OrderList = view === 'past' ? PastOrderList : OpenOrderList;
  const actions = <RestockActions location={location} onOpenOrder={openOrder} />;
  const list = (
    <Pane footer={isDesk && actions}>
      <Row padding="md">
        <Column fill>
          <Choice
            label="Orders to show"
            options={VIEW_OPTIONS}
            value={view}
            onChange={(value) => router.setParams({ view: value })}
          />
        </Column>
        {locations.length > 1 && (
          <LocationFilter
            location={location}
            onChange={(locationId) => router.setParams({ location: locationId, order: undefined })}
          />
        )}
      </Row>
      <Divider />
      <OrderList
        locationId={location?.id}
        selectedId={isDesk ? params.order : undefined}
        onOpenOrder={openOrder}
      />
    </Pane>
  );
  const detail = params.order ? (
    <OrderLoader key={params.order} orderId={params.order} isPane />
  ) : (
    <EmptyState
      icon={ShoppingCart}
      title="Choose an order"
      message="Its parts appear here, ready to review."
    />
  );
  return (
    <Screen isWide title={TITLE} subtitle={location?.name} layout="fill" footer={!isDesk && actions}>
      <SplitView list={list} detail={detail} onClose={() => router.setParams({ order: undefined })} />
    </Screen>
  );
}
