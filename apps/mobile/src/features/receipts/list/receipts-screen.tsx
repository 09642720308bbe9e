import { compareTimestamps, type Timestamp } from '@fti/domain/primitives/time';
import { isAwaitingReading } from '@fti/domain/receipts/receipt';
import { isOverdue, isReminderDue } from '@fti/domain/receipts/reminder';
import type { Receipt } from '@fti/domain/rows/receipts';
import { RETENTION_DAYS } from '@fti/domain/rows/tables';
import { RECEIPT_DEADLINE_HOURS } from '@fti/domain/score/window';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import type { StoredPhoto } from '@/data/photos/photo-store';
import type { Snapshot } from '@/data/replica/snapshot';
import { RouteFilterChip } from '@/shared/route-filter-chip';
import { useFastPolling } from '@/shared/use-fast-polling';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { InvoiceList } from '../invoices/invoice-list';
import { useFileIntake } from '../use-file-intake';
import { useOutgoingPhotos } from '../use-outgoing-photos';
import { OutgoingPhotoRow, ReceiptRow } from './receipt-rows';
import { ReceiptsTable } from './receipts-table';

type Filter = 'open' | 'accepted';

/** `replaces` is a rejected `accept_receipt`, whose review is opened instead of the list. */
type ReceiptsParams = Partial<Record<'status' | 'location' | 'deadline' | 'replaces', string>>;

/** The values of the parameter `deadline`, which narrows the open receipts. */
const DEADLINE_FILTERS: {
  value: string;
  label: string;
  includes: (receipt: Receipt, now: Timestamp) => boolean;
}[] = [
  { value: 'overdue', label: 'Overdue', includes: isOverdue },
  { value: 'due', label: `Nearing ${RECEIPT_DEADLINE_HOURS} h`, includes: isReminderDue },
];

const EMPTY_STATES: Record<Filter, { title: string; message: string }> = {
  open: { title: 'No receipts to accept', message: 'Scan a store receipt, and its parts go into stock.' },
  accepted: {
    title: 'No accepted receipts',
    message: `Receipts stay here for ${RETENTION_DAYS} days after you accept them.`,
  },
};

/** Open receipts come in order of their deadline, and accepted ones newest first. */
function groupReceipts(snapshot: Snapshot, locationId: string | undefined): Record<Filter, Receipt[]> {
  const receipts = snapshot
    .listRows('receipts')
    .filter((receipt) => locationId === undefined || receipt.location_id === locationId)
    .sort((left, right) => compareTimestamps(left.uploaded_at, right.uploaded_at));
  return {
    open: receipts.filter((receipt) => receipt.status !== 'accepted'),
    accepted: receipts.filter((receipt) => receipt.status === 'accepted').reverse(),
  };
}

interface ReceiptListProps {
  filter: Filter;
  photos: StoredPhoto[];
  receipts: Receipt[];
}

/** A table at desk size, except while there are outgoing photos, which have none of its columns. */
function ReceiptList({ filter, photos, receipts }: ReceiptListProps): ReactNode {
  const isDesk = useIsDesk();
  const empty = <EmptyState icon={ReceiptText} {...EMPTY_STATES[filter]} />;
  if (isDesk && photos.length === 0) return <ReceiptsTable receipts={receipts} empty={empty} />;
  return (
    <VirtualList
      items={[...photos, ...receipts]}
      getKey={(item) => ('upload' in item ? item.upload.photo_id : item.id)}
      renderItem={(item) =>
        'upload' in item ? <OutgoingPhotoRow photo={item} /> : <ReceiptRow receipt={item} />
      }
      empty={empty}
    />
  );
}

function ReceiptsFooter({ locationId }: { locationId: string | undefined }): ReactNode {
  const isDesk = useIsDesk();
  const { choosePdfs, element } = useFileIntake({ location_id: locationId }, ([firstId, secondId]) =>
    secondId
      ? router.setParams({ status: 'open', deadline: undefined })
      : router.push(`/receipts/${firstId}`),
  );
  return (
    <>
      {element}
      <Row>
        {isDesk && (
          <Button fill label="Choose or drop PDFs" icon={FileUp} variant="secondary" onPress={choosePdfs} />
        )}
        <Button
          fill
          label="Scan Receipt"
          icon={Camera}
          onPress={() => router.push({ pathname: '/scan-receipt', params: { location: locationId } })}
        />
      </Row>
    </>
  );
}

export function ReceiptsScreen(): ReactNode {
  const snapshot = useSnapshot();
  const now = useNow();
  const params = useLocalSearchParams<ReceiptsParams>();
  const rejected = useRejectedCommand('accept_receipt', params.replaces);
  const location = snapshot.getRow('locations', params.location ?? '');
  const photos = useOutgoingPhotos();
  const receipts = groupReceipts(snapshot, location?.id);
  useFastPolling(receipts.open.some(isAwaitingReading));
  if (rejected) return <Redirect href={`/receipts/${rejected.receipt_id}`} />;

  const isManager = snapshot.actor.role === 'manager';
  const filter: Filter = params.status === 'accepted' ? 'accepted' : 'open';
  const tab = isManager && params.status === 'invoices' ? 'invoices' : filter;
  // An outgoing retake stands for its receipt.
  const retakenIds = new Set(photos.map((photo) => photo.upload.receipt_id));
  const openReceipts = receipts.open.filter((receipt) => !retakenIds.has(receipt.id));
  const deadlineFilter = DEADLINE_FILTERS.find(({ value }) => value === params.deadline);
  return (
    <Screen
      isWide
      title="Receipts"
      subtitle={location?.name}
      layout="fill"
      footer={<ReceiptsFooter locationId={location?.id} />}
    >
      <Column padding="md">
        <Choice
          label="Show"
          options={[
            { value: 'open', label: `To accept (${photos.length + openReceipts.length})` },
            ...(isManager ? [{ value: 'invoices', label: 'Invoices' }] : []),
            { value: 'accepted', label: `Accepted (${receipts.accepted.length})` },
          ]}
          value={tab}
          onChange={(status) => router.setParams({ status, deadline: undefined })}
        />
      </Column>
      {deadlineFilter && <RouteFilterChip param="deadline" value={deadlineFilter.label} />}
      <Divider />
      {tab === 'invoices' && <InvoiceList />}
      {tab === 'open' && (
        <ReceiptList
          key={filter}
          filter={filter}
          photos={photos}
          receipts={openReceipts.filter((receipt) => deadlineFilter?.includes(receipt, now) ?? true)}
        />
      )}
      {tab === 'accepted' && (
        <ReceiptList key={filter} filter={filter} photos={[]} receipts={receipts.accepted} />
      )}
    </Screen>
  );
}
