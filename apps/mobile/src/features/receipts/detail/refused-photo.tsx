import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation } from '@/data/queries/locations';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ReceiptPhoto } from '../receipt-photo';
import { DiscardPhotoButton } from './discard-photo-button';

/** A photo whose van was reassigned can be sent to the member's current location instead. */
export function RefusedPhoto({ upload, reason }: { upload: ReceiptUpload; reason: string }): ReactNode {
  const { photoUploader, scheduler } = useClient();
  const snapshot = useSnapshot();
  const location = snapshot.getRow('locations', upload.location_id) ?? getCurrentLocation(snapshot);
  const resendPhoto = useAction(async (location_id: string) => {
    await photoUploader.requeuePhoto({ ...upload, location_id });
    scheduler.requestSync();
  });
  const footer = (
    <>
      <ErrorNotice message={resendPhoto.error} />
      <DiscardPhotoButton photoId={upload.photo_id} />
      {location && (
        <Button label={`Send again for ${location.name}`} onPress={() => resendPhoto.run(location.id)} />
      )}
    </>
  );
  return (
    <Screen title="Receipt" footer={footer}>
      <Notice tone="danger" title="This photo was not uploaded" message={reason} />
      <ReceiptPhoto source={upload} />
    </Screen>
  );
}
