import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { InstalledPartsResult } from '@/data/hooks/use-installed-parts';
import type { InstalledPart } from '@/data/queries/installations';
import { getMemberName } from '@/data/queries/members';
import { Badge, PendingBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Figure } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { VirtualList } from '@/ui/virtual-list';

interface InstalledPartRowProps {
  part: InstalledPart;
  /** The fact that the whole list shares, which its rows leave out. */
  sharedFact?: 'property' | 'job';
  onPress?: () => void;
}

export function InstalledPartRow({ part, sharedFact, onPress }: InstalledPartRowProps): ReactNode {
  const snapshot = useSnapshot();
  const { id, property_id, job_number, member_id, occurred_at } = part.installation;
  const property = getCurrentRow(snapshot, 'properties', property_id ?? '');
  return (
    <ListRow
      title={part.name}
      subtitle={joinDetails(
        sharedFact === undefined && (property?.label ?? 'No property'),
        formatDate(occurred_at),
        getMemberName(snapshot, member_id),
        sharedFact !== 'job' && job_number && `Job ${job_number}`,
      )}
      trailing={
        <Figure
          value={formatQuantity(part.qty)}
          label={snapshot.getRow('products', part.product_id)?.unit ?? ''}
        />
      }
      onPress={onPress}
    >
      {part.serialNumbers.map((serialNumber) => (
        <Badge key={serialNumber} label={`Serial ${serialNumber}`} />
      ))}
      {part.missingCount > 0 && (
        <Badge label={`${formatCount(part.missingCount, 'serial number')} missing`} tone="warning" />
      )}
      {snapshot.isPending('issues', id) && <PendingBadge />}
    </ListRow>
  );
}

export function getInstalledPartKey({ installation, product_id }: InstalledPart): string {
  return `${installation.id}:${product_id}`;
}

interface InstalledPartListProps extends Pick<InstalledPartRowProps, 'sharedFact'> {
  result: InstalledPartsResult;
  /** Returns what a tap on the part's row does, if anything. */
  getAction?: (part: InstalledPart) => (() => void) | undefined;
  /** Shown once the server has confirmed that there are none. */
  empty: ReactElement;
}

export function InstalledPartList({
  result,
  sharedFact,
  getAction,
  empty,
}: InstalledPartListProps): ReactNode {
  const { parts, query } = result;
  const footer = (
    <Column padding="lg" gap="sm">
      {query.error !== undefined && parts.length > 0 && (
        <Notice
          tone="neutral"
          title="This list may be incomplete"
          message="Older parts and those of your colleagues need a connection."
        />
      )}
      {query.loadMore && (
        <Button
          label="Load older parts"
          variant="secondary"
          isBusy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </Column>
  );
  return (
    <VirtualList
      items={parts}
      getKey={getInstalledPartKey}
      renderItem={(part) => (
        <InstalledPartRow part={part} sharedFact={sharedFact} onPress={getAction?.(part)} />
      )}
      empty={
        query.data ? (
          empty
        ) : (
          <QueryState subject="the installed parts" error={query.error} onRetry={query.refetch} />
        )
      }
      footer={footer}
    />
  );
}
