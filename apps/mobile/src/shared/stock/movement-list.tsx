import { formatSignedQuantity } from '@fti/domain/quantity';
import { MOVEMENT_TYPE_LABELS } from '@fti/domain/rows/stock';
import { joinDetails } from '@fti/domain/text';
import { formatDateTime } from '@fti/domain/time';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useMovements } from '@/data/hooks/use-movements';
import { getMemberName } from '@/data/queries/members';
import type { MovementEntry } from '@/data/queries/movements';
import type { Snapshot } from '@/data/replica/snapshot';
import { Badge, PendingBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

function describeMovement(snapshot: Snapshot, { movement, issue }: MovementEntry): string {
  const property = issue?.property_id ? snapshot.getRow('properties', issue.property_id) : undefined;
  if (property) return `Issued to ${property.label}`;
  const label = MOVEMENT_TYPE_LABELS[movement.type];
  return movement.reason && movement.type !== 'count_adjust' ? `${label}: ${movement.reason}` : label;
}

export function MovementRow({ entry }: { entry: MovementEntry }): ReactNode {
  const snapshot = useSnapshot();
  const { movement, issue } = entry;
  const author = joinDetails(
    getMemberName(snapshot, movement.member_id),
    formatDateTime(movement.occurred_at),
  );
  return (
    <ListRow
      title={snapshot.getRow('products', movement.product_id)?.name ?? 'A part'}
      subtitle={`${joinDetails(describeMovement(snapshot, entry), movement.note)}\n${author}`}
      trailing={<Text variant="title">{formatSignedQuantity(movement.qty_delta)}</Text>}
    >
      {issue?.property_id === null && <Badge label="No property" tone="warning" />}
      {!movement.synced && <PendingBadge />}
    </ListRow>
  );
}

interface MovementListProps {
  locationId: string;
  binId?: string;
  header?: ReactElement;
}

/** The movements of a location or of one bin, newest first. It fills its parent. */
export function MovementList({ locationId, binId, header }: MovementListProps): ReactNode {
  const { entries, isLoading, error, loadMore } = useMovements(locationId, binId);
  return (
    <VirtualList
      items={entries}
      getKey={({ movement }) => movement.id}
      renderItem={(entry) => <MovementRow entry={entry} />}
      header={header}
      empty={
        <>
          {!isLoading && !error && (
            <EmptyState
              icon={History}
              title="No recent movements"
              message="Issues, deliveries, counts and adjustments appear here."
            />
          )}
        </>
      }
      footer={
        <Column padding="lg" gap="md">
          <ErrorNotice message={error} />
          {isLoading && <LoadingState label="Loading movements" />}
          {loadMore && !isLoading && (
            <Button label={error ? 'Try again' : 'Show older'} variant="secondary" onPress={loadMore} />
          )}
        </Column>
      }
    />
  );
}
