import { compareTimestamps } from '@fti/domain/primitives/time';
import type { PurchaseOrderPage } from '@fti/domain/wire/purchase-orders';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerPages } from '@/data/hooks/use-server-query';
import { useRestoredPages } from '@/shared/use-restored-pages';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { OlderOrdersFooter } from '../older-orders-footer';
import { PurchaseOrderDetail } from './purchase-order-detail';
import { PurchaseOrderRow, useMailPolling } from './purchase-order-status';

interface PurchaseOrderListProps {
  selectedId: string | undefined;
  onOpen: (id: string) => void;
}

/** Pages through every purchase order online, and shows those on the device until a page arrives. */
function PurchaseOrderList({ selectedId, onOpen }: PurchaseOrderListProps): ReactNode {
  const localRows = useSnapshot()
    .listRows('purchase_orders')
    .slice()
    .sort((left, right) => compareTimestamps(right.created_at, left.created_at));
  const query = useServerPages<PurchaseOrderPage>('/api/purchase-orders');
  useRestoredPages(query);
  return (
    <VirtualList
      items={query.data?.pages.flatMap((page) => page.purchase_orders) ?? localRows}
      getKey={({ id }) => id}
      renderItem={(item) => (
        <PurchaseOrderRow
          purchaseOrder={item}
          isSelected={item.id === selectedId}
          onPress={() => onOpen(item.id)}
        />
      )}
      empty={
        query.isLoading ? (
          <LoadingState label="Loading purchase orders" />
        ) : (
          <EmptyState
            icon={FileText}
            title="No purchase orders yet"
            message="Approve restock proposals, then send each supplier its order."
          >
            <Button label="Go to Reorder" variant="secondary" onPress={() => router.push('/reorder')} />
          </EmptyState>
        )
      }
      footer={<OlderOrdersFooter query={query} />}
    />
  );
}

export function PurchaseOrdersScreen(): ReactNode {
  const isDesk = useIsDesk();
  const { id } = useLocalSearchParams<{ id?: string }>();
  useMailPolling(useSnapshot().listRows('purchase_orders'));
  const detail = id ? (
    <PurchaseOrderDetail key={id} id={id} />
  ) : (
    <EmptyState
      icon={FileText}
      title="Choose a purchase order"
      message="See its lines, or download it again."
    />
  );
  if (id && !isDesk) return detail;

  function openPurchaseOrder(openedId: string): void {
    if (isDesk) router.setParams({ id: openedId });
    else router.push(`/purchase-orders?id=${openedId}`);
  }

  return (
    <Screen isWide layout="fill" title="Purchase Orders">
      <SplitView
        list={<PurchaseOrderList selectedId={id} onOpen={openPurchaseOrder} />}
        detail={detail}
        onClose={() => router.setParams({ id: undefined })}
      />
    </Screen>
  );
}
