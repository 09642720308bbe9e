import { isAttachedDocument, isAwaitingReading, listReceiptLines } from '@fti/domain/receipts/receipt';
import type { ReceiptDetail } from '@fti/domain/wire/receipts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { ReviewScreen } from '../review/review-screen';
import { useOutgoingPhotos } from '../use-outgoing-photos';
import { AcceptedReceipt } from './accepted-receipt';
import { AttachedDocument } from './attached-document';
import { ReceiptProgress } from './receipt-progress';
import { RefusedPhoto } from './refused-photo';

function ClosedReceipt(props: Pick<ReceiptDetail, 'receipt' | 'lines'>): ReactNode {
  return isAttachedDocument(props.receipt) ? <AttachedDocument {...props} /> : <AcceptedReceipt {...props} />;
}

/** For a receipt that is not on the device, usually because it was accepted more than 30 days ago. */
function OnlineReceipt({ receiptId }: { receiptId: string }): ReactNode {
  const { data, error, refetch } = useServerQuery<ReceiptDetail>(
    `/api/receipts/${encodeURIComponent(receiptId)}`,
  );
  if (data?.receipt.status === 'accepted') return <ClosedReceipt {...data} />;
  return (
    <Screen title="Receipt">
      <QueryState subject="the receipt" error={error} onRetry={refetch} />
    </Screen>
  );
}

export function ReceiptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const snapshot = useSnapshot();
  const photo = useOutgoingPhotos().find(({ upload }) => upload.receipt_id === id);
  const receipt = snapshot.getRow('receipts', id);
  if (photo?.status.state === 'refused') return <RefusedPhoto photo={photo} {...photo.status} />;
  if (photo)
    return <ReceiptProgress receipt={{ ...photo.upload, ...photo.format }} stage={photo.status.state} />;
  if (!receipt) return <OnlineReceipt receiptId={id} />;
  if (isAwaitingReading(receipt)) return <ReceiptProgress receipt={receipt} stage={receipt.status} />;
  if (receipt.status === 'accepted')
    return <ClosedReceipt receipt={receipt} lines={listReceiptLines(snapshot, receipt)} />;
  return <ReviewScreen key={receipt.photo_id} receipt={receipt} />;
}
