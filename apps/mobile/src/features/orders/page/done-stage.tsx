import { LIMITS } from '@fti/domain/primitives/limits';
import { compareTimestamps } from '@fti/domain/primitives/time';
import type { PastOrderPage } from '@fti/domain/wire/orders';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { describeError } from '@/data/errors';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerPages } from '@/data/hooks/use-server-query';
import { useRestoredPages } from '@/shared/use-restored-pages';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useDelayedValue } from '@/ui/use-delayed-value';
import { findUndeliveredOrders } from '../order-views';
import { OrdersLayout } from '../orders-layout';
import { EntryRow, groupEntries, type Entry } from './entry-rows';
import type { StageProps } from './stages';

const SEARCH_DELAY_MS = 300;

function getEndTime({ order, purchaseOrder }: Entry): string {
  return order?.closed_at ?? purchaseOrder?.settled_at ?? '';
}

/** Pages through the finished orders online, and shows those on the device until a page arrives. */
export function DoneStage({ frame, orders, query, locationId }: StageProps): ReactNode {
  const snapshot = useSnapshot();
  const q = useDelayedValue(query.slice(0, LIMITS.nameLength), SEARCH_DELAY_MS) || undefined;
  const result = useServerPages<PastOrderPage>('/api/past-orders', { location_id: locationId, q });
  useRestoredPages(result);
  const pages = result.data?.pages;
  const purchaseOrders = pages?.flatMap((page) => page.purchase_orders ?? []);
  // While a purchase order is still on the way, its finished orders are listed by themselves.
  const finishedPurchaseOrders = (purchaseOrders ?? snapshot.listRows('purchase_orders')).filter(
    ({ id }) => findUndeliveredOrders(snapshot, id).length === 0,
  );
  const withdrawnEntries = (purchaseOrders ?? [])
    .filter(({ status }) => status === 'cancelled')
    .map((purchaseOrder) => ({ id: purchaseOrder.id, purchaseOrder }));
  const pastOrders = pages?.flatMap((page) => page.orders);
  const linesByOrderId = new Map(pastOrders?.map(({ order, lines }) => [order.id, lines]));
  const entries = groupEntries(pastOrders?.map(({ order }) => order) ?? orders, finishedPurchaseOrders)
    .concat(withdrawnEntries)
    .sort((left, right) => compareTimestamps(getEndTime(right), getEndTime(left)));
  const rowsFooter = (
    <Column padding="lg" gap="sm">
      {result.error && (
        <Notice
          tone="neutral"
          title="Older orders could not be loaded"
          message={describeError(result.error)}
        />
      )}
      {(result.hasNextPage || result.isError) && (
        <Button
          label="Load older orders"
          variant="secondary"
          isBusy={result.isFetching}
          onPress={() => void result.fetchNextPage()}
        />
      )}
    </Column>
  );
  return (
    <OrdersLayout
      {...frame}
      rows={entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} lines={linesByOrderId.get(entry.id)} />
      ))}
      rowsFooter={rowsFooter}
      empty={
        result.isLoading ? (
          <LoadingState label="Loading past orders" />
        ) : (
          <EmptyState
            icon={Archive}
            title={query ? 'No past order matches' : 'No past orders'}
            message="An order moves here once it is fully received, rejected or cancelled."
          />
        )
      }
    />
  );
}
