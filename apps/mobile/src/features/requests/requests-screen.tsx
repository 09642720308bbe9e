import { isOpenRequest, listPartRequests, type PartRequest } from '@fti/domain/orders/part-requests';
import { router, useLocalSearchParams } from 'expo-router';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { RequestRow } from '@/shared/requests/request-row';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { VirtualList } from '@/ui/virtual-list';
import { RequestSheet } from './request-sheet';

/** Open and urgent, then open, then ended. */
function getSortRank(request: PartRequest): number {
  if (!isOpenRequest(request)) return 2;
  return request.is_urgent ? 0 : 1;
}

export function RequestsScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const requests = listPartRequests(snapshot, snapshot.listRows('order_lines')).sort(
    (left, right) => getSortRank(left) - getSortRank(right),
  );
  const selectedRequest = requests.find(({ id }) => id === selected);
  return (
    <Screen layout="fill" title="Requests" subtitle={`${requests.filter(isOpenRequest).length} open`}>
      <VirtualList
        items={requests}
        getKey={({ id }) => id}
        renderItem={(request) => (
          <RequestRow request={request} onPress={() => router.setParams({ selected: request.id })} />
        )}
        empty={
          <EmptyState
            icon={HandHelping}
            title="No requests"
            message="To ask for a part, find it in Search and choose Request this part."
          />
        }
      />
      {selectedRequest && (
        <RequestSheet
          key={selected}
          request={selectedRequest}
          onClose={() => router.setParams({ selected: undefined })}
        />
      )}
    </Screen>
  );
}
