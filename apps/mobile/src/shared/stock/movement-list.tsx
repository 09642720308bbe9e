import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { RowReader } from '@fti/domain/rows/row-store';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useMovements } from '@/data/hooks/use-movements';
import { getMemberName } from '@/data/queries/members';
import type { MovementEntry } from '@/data/queries/movements';
import { Badge, PendingBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { describeMovedQuantity, describeMovement, describeReversedQuantity } from './movement-descriptions';

/** The badges of a movement's row. It is a list, so that a `ListRow` without any leaves no gap. */
export function renderMovementBadges(entry: MovementEntry): ReactNode[] {
  const { movement, issue } = entry;
  const reversalLabel = describeReversedQuantity(entry);
  const lacksProperty = issue?.property_id === null && !issue.undone_at && !movement.reverses_movement_id;
  return [
    lacksProperty && <Badge key="property" label="No property" tone="warning" />,
    reversalLabel && <Badge key="reversal" label={reversalLabel} />,
    !movement.synced && <PendingBadge key="pending" />,
  ];
}

/** For example "Issued to Unit 4B · Job 1042 · Warranty call". */
export function describeMovementDetails(rows: RowReader, entry: MovementEntry): string {
  const jobNumber = entry.issue?.job_number;
  return joinDetails(describeMovement(rows, entry), jobNumber && `Job ${jobNumber}`, entry.movement.note);
}

export function MovementRow({ entry }: { entry: MovementEntry }): ReactNode {
  const snapshot = useSnapshot();
  const { movement } = entry;
  const author = joinDetails(
    getMemberName(snapshot, movement.member_id),
    formatDateTime(movement.occurred_at),
  );
  return (
    <ListRow
      title={snapshot.getRow('products', movement.product_id)?.name ?? 'A part'}
      subtitle={`${describeMovementDetails(snapshot, entry)}\n${author}`}
      trailing={<Text variant="title">{describeMovedQuantity(snapshot, movement)}</Text>}
      onPress={() => router.push(`/movements/${movement.id}`)}
    >
      {renderMovementBadges(entry)}
    </ListRow>
  );
}

/** A short titled group of movements. It renders nothing without `entries`. */
export function MovementSection({ title, entries }: { title: string; entries: MovementEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {entries.map((entry) => (
          <MovementRow key={entry.movement.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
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
