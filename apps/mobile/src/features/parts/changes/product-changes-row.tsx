import { joinDetails } from '@fti/domain/primitives/text';
import { formatTimestamp } from '@fti/domain/primitives/time';
import type { ProductChangePage, ProductHistoryEntry } from '@fti/domain/wire/history';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { toPagedServerQuery, useServerPages } from '@/data/hooks/use-server-query';
import { getMemberName } from '@/data/queries/members';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { Sheet } from '@/ui/sheet';
import { VirtualList } from '@/ui/virtual-list';
import { describeProductChange } from './change-descriptions';

function ProductChangesSheet({ productId, onClose }: { productId: string; onClose: () => void }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const result = useServerPages<ProductChangePage>(`/api/products/${productId}/changes`);
  const query = toPagedServerQuery(
    result,
    result.data?.pages.flatMap((page) => page.changes),
  );

  function renderChange(change: ProductHistoryEntry): ReactElement {
    const { title, detail } = describeProductChange(snapshot, change, currency);
    const author = joinDetails(getMemberName(snapshot, change.member_id), formatTimestamp(change.changed_at));
    return <ListRow title={title} subtitle={detail ? `${detail}\n${author}` : author} />;
  }

  const footer = query.loadMore && (
    <>
      <ErrorNotice message={query.error} />
      <Button label="Show older" variant="secondary" isBusy={query.isLoadingMore} onPress={query.loadMore} />
    </>
  );
  return (
    <Sheet title="Changes" layout="fill" footer={footer} onClose={onClose}>
      {query.data ? (
        <VirtualList
          items={query.data}
          getKey={({ id }) => id}
          renderItem={renderChange}
          empty={
            <EmptyState
              icon={History}
              title="No changes yet"
              message="Changes to this part's cost, unit and levels appear here."
            />
          }
        />
      ) : (
        <QueryState subject="the changes" error={query.error} onRetry={query.refetch} />
      )}
    </Sheet>
  );
}

/** Opens who changed a part's cost, unit or levels, and when. Only managers may read that. */
export function ProductChangesRow({ productId }: { productId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={History}
        title="Changes"
        subtitle="Who changed its cost, unit or levels"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ProductChangesSheet productId={productId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
