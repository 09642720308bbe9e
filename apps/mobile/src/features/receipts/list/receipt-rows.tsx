import { formatMoney } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { describeStoredPhoto, type PhotoStatus, type StoredPhoto } from '@/data/photos/photo-store';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';
import { ReceiptBadges } from '../receipt-badges';
import { describeSupplierDocument, describeVendor } from '../receipt-text';

const PHOTO_BADGES: Record<PhotoStatus['state'], { label: string; tone: Tone }> = {
  waiting: { label: 'Waiting to upload', tone: 'accent' },
  uploaded: { label: 'Uploaded', tone: 'neutral' },
  refused: { label: 'Not uploaded', tone: 'danger' },
};

export function OutgoingPhotoRow({ photo }: { photo: StoredPhoto }): ReactNode {
  const { upload, takenAt, status } = photo;
  const location = useSnapshot().getRow('locations', upload.location_id);
  return (
    <ListRow
      icon={CloudUpload}
      title={describeStoredPhoto(photo)}
      subtitle={
        status.state === 'refused' ? status.reason : joinDetails(location?.name, formatDateTime(takenAt))
      }
      onPress={() => router.push(`/receipts/${upload.receipt_id}`)}
    >
      <Badge {...PHOTO_BADGES[status.state]} />
    </ListRow>
  );
}

export function ReceiptRow({ receipt }: { receipt: Receipt }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  return (
    <ListRow
      icon={ReceiptText}
      title={describeVendor(receipt)}
      subtitle={joinDetails(
        describeSupplierDocument(receipt),
        describeLocation(snapshot, receipt.location_id),
        formatDateTime(receipt.uploaded_at),
      )}
      trailing={
        receipt.total === null ? undefined : (
          <Text variant="label">{formatMoney(receipt.total, currency)}</Text>
        )
      }
      onPress={() => router.push(`/receipts/${receipt.id}`)}
    >
      <ReceiptBadges receipt={receipt} />
    </ListRow>
  );
}
