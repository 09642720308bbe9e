import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import type { StoredPhoto } from '@/data/photos/photo-store';
import { getCurrentLocation } from '@/data/queries/locations';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ReceiptPhoto } from '../receipt-photo';
import { DiscardPhotoButton } from './discard-photo-button';

interface RefusedPhotoProps {
  photo: StoredPhoto;
  reason: string;
  isFinal?: boolean;
}

/** A photo whose van was reassigned can be sent to the member's current location instead. */
export function RefusedPhoto({ photo, reason, isFinal }: RefusedPhotoProps): ReactNode {
  const { upload, format, fileName = 'This photo' } = photo;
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
      <DiscardPhotoButton variant={isFinal ? 'primary' : 'plain'} source={{ ...upload, ...format }} />
      {location && !isFinal && (
        <Button label={`Send again for ${location.name}`} onPress={() => resendPhoto.run(location.id)} />
      )}
    </>
  );
  return (
    <Screen title="Receipt" footer={footer}>
      <Notice tone="danger" title={`${fileName} was not uploaded`} message={reason} />
      {!format?.is_pdf && <ReceiptPhoto source={{ ...upload, ...format }} />}
    </Screen>
  );
}
