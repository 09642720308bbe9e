import { describeParts } from '@fti/domain/orders/request-descriptions';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import { router, useLocalSearchParams } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { getAnswerBadge } from '@/shared/requests/handover-text';
import { Badge, PendingBadge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { VirtualList } from '@/ui/virtual-list';
import { HandoverSheet } from './handover-sheet';
import { listHandoverViews } from './handover-views';

const MANAGER_EMPTY_TEXT = {
  title: 'Nothing was reported missing',
  message: 'When a technician answers "I did not get this", you settle it here.',
};
const TECHNICIAN_EMPTY_TEXT = {
  title: 'No handovers',
  message: 'Parts that somebody else puts on your van appear here.',
};

export function HandoversScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const views = listHandoverViews(snapshot);
  const selectedView = views.find(({ id }) => id === selected);
  return (
    <Screen layout="fill" title="Handovers">
      <VirtualList
        items={views}
        getKey={({ id }) => id}
        renderItem={({ id, parts, locationId, senderId, handedOverAt, answer }) => (
          <ListRow
            title={describeParts(snapshot, parts)}
            subtitle={joinDetails(
              `${getMemberName(snapshot, senderId)} to ${describeLocation(snapshot, locationId)}`,
              formatDateTime(handedOverAt),
            )}
            onPress={() => router.setParams({ selected: id })}
          >
            <Badge {...getAnswerBadge(answer)} />
            {snapshot.isPending('handover_answers', id) && <PendingBadge />}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={PackageOpen}
            {...(snapshot.actor.role === 'manager' ? MANAGER_EMPTY_TEXT : TECHNICIAN_EMPTY_TEXT)}
          />
        }
      />
      {selectedView && (
        <HandoverSheet
          key={selected}
          view={selectedView}
          onClose={() => router.setParams({ selected: undefined })}
        />
      )}
    </Screen>
  );
}
