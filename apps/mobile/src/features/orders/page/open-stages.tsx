import { router } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import { Fragment, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { useProposeRestock } from '@/shared/use-propose-restock';
import { Button, type ButtonProps } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListHeading } from '@/ui/list-heading';
import { ErrorNotice } from '@/ui/notice';
import { OrdersLayout } from '../orders-layout';
import { EntryRow, useEntryRows, useOpenOrder } from './entry-rows';
import { getStage, type Stage, type StageProps } from './stages';

const TECHNICIAN_HEADINGS: [Stage, string][] = [
  ['approve', 'Waiting for approval'],
  ['send', 'Waiting to be sent or picked'],
  ['delivery', 'On the way'],
];

type StageButtonProps = Pick<StageProps, 'locationId'> & Pick<ButtonProps, 'variant' | 'shape' | 'fill'>;

export function ProposeButton({ locationId, ...button }: StageButtonProps): ReactNode {
  const locations = listLocations(useSnapshot());
  const location = locations.length === 1 ? locations[0] : locations.find(({ id }) => id === locationId);
  const openOrder = useOpenOrder();
  const proposeRestock = useProposeRestock(location, (orderId) => orderId && openOrder(orderId));
  return (
    <>
      <ErrorNotice message={proposeRestock.error} />
      <Button {...button} label="Propose Restock" onPress={proposeRestock.run} />
    </>
  );
}

export function ExternalOrderButton({ locationId, ...button }: StageButtonProps): ReactNode {
  const href = locationId ? `/orders/new?location=${locationId}` : '/orders/new';
  return <Button {...button} label="External order" variant="secondary" onPress={() => router.push(href)} />;
}

export function DeliveryStage({ frame, orders, query, locationId }: StageProps): ReactNode {
  return (
    <OrdersLayout
      {...frame}
      rows={useEntryRows(orders)}
      footer={<ExternalOrderButton locationId={locationId} />}
      empty={
        <EmptyState
          icon={Truck}
          title={query ? 'Nothing on the way matches' : 'Nothing is on the way'}
          message="An order is here from when it is sent until all of it has arrived."
        />
      }
    />
  );
}

/** A technician's open orders of every stage, in one list. */
export function OpenOrderList({ frame, orders, query, locationId }: StageProps): ReactNode {
  const rows = TECHNICIAN_HEADINGS.flatMap(([stage, heading]) =>
    orders
      .filter((order) => getStage(order) === stage)
      .map((order, index) => (
        <Fragment key={order.id}>
          {index === 0 && <ListHeading title={heading} />}
          <EntryRow entry={{ id: order.id, order }} />
        </Fragment>
      )),
  );
  return (
    <OrdersLayout
      {...frame}
      rows={rows}
      footer={<ProposeButton locationId={locationId} />}
      empty={
        <EmptyState
          icon={ShoppingCart}
          title={query ? 'No open order matches' : 'No open orders'}
          message="Bins at or below their minimum are proposed every morning. Propose Restock checks them now."
        />
      }
    />
  );
}
