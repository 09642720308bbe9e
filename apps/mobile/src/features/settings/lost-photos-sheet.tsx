import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { LostPhotoPage } from '@fti/domain/wire/server-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { toPagedServerQuery, useServerPages } from '@/data/hooks/use-server-query';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function LostPhotosSheet({ onClose }: { onClose: () => void }): ReactNode {
  const snapshot = useSnapshot();
  const result = useServerPages<LostPhotoPage>('/api/lost-photos');
  const receipts = result.data?.pages.flatMap((page) => page.receipts);
  const { error, refetch, isLoadingMore, loadMore } = toPagedServerQuery(result, receipts);

  function openReceipt(receiptId: string): void {
    onClose();
    router.push(`/receipts/${receiptId}`);
  }

  const footer = loadMore && (
    <>
      <ErrorNotice message={error} />
      <Button label="Show older" variant="secondary" isBusy={isLoadingMore} onPress={loadMore} />
    </>
  );
  return (
    <Sheet title="Lost receipt photos" footer={footer} onClose={onClose}>
      <Text>
        The server lost these photos, and phones no longer keep them. The receipts and their stock are safe.
        Ask whoever runs your server to copy DATA_DIR back from a backup.
      </Text>
      {receipts ? (
        <RowGroup>
          {receipts.map(({ id, vendor_text, location_id, uploaded_at }) => (
            <ListRow
              key={id}
              title={vendor_text ?? 'Receipt'}
              subtitle={joinDetails(
                snapshot.getRow('locations', location_id)?.name,
                formatDateTime(uploaded_at),
              )}
              onPress={() => openReceipt(id)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryState subject="the list" error={error} onRetry={refetch} />
      )}
    </Sheet>
  );
}
