import type { Location } from '@fti/domain/rows/locations';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import type { SourcePhoto } from '@/device/photos/photo';
import { NO_EDIT, rotateClockwise } from '@/device/photos/photo-edit';
import { renderPhoto } from '@/device/photos/render-photo';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { JobRow } from '../job-row';
import { CropControls } from './crop-controls';
import { CropPreview } from './crop-preview';
import { PhotoStage } from './photo-stage';
import { UnsentPhotoGuard } from './unsent-photo-guard';

const TOOL_BUTTON_PROPS = { fill: true, shape: 'compact', variant: 'secondary' } as const;

interface SendStepProps {
  title: string;
  photo: SourcePhoto;
  location: Location;
  propertyId: string | null;
  /** The receipt whose photo this one replaces. */
  retakenReceipt: Receipt | undefined;
  onLocationChange: (locationId: string) => void;
  onPropertyChange: (propertyId: string | null) => void;
  onDiscard: () => void;
}

export function SendStep({
  title,
  photo,
  location,
  propertyId,
  retakenReceipt,
  ...props
}: SendStepProps): ReactNode {
  const client = useClient();
  const canChangeLocation = listLocations(useSnapshot()).length > 1 && !retakenReceipt;
  const [photoId] = useState(() => client.platform.generateId());
  const [edit, setEdit] = useState(NO_EDIT);
  const [isCropping, setIsCropping] = useState(false);
  const sendPhoto = useAction(async () => {
    const receiptId = retakenReceipt?.id ?? photoId;
    await client.queuePhoto(
      {
        receipt_id: receiptId,
        photo_id: photoId,
        location_id: location.id,
        property_id: propertyId ?? undefined,
      },
      await renderPhoto(photo, edit),
    );
    if (retakenReceipt) router.dismissTo(`/receipts/${receiptId}`);
    else router.replace(`/receipts/${receiptId}`);
  });
  const footer = isCropping ? (
    <CropControls edit={edit} onChange={setEdit} onDone={() => setIsCropping(false)} />
  ) : (
    <>
      <Row>
        <Button {...TOOL_BUTTON_PROPS} label="Redo" icon={Camera} onPress={props.onDiscard} />
        <Button
          {...TOOL_BUTTON_PROPS}
          label="Turn"
          icon={RotateCw}
          onPress={() => setEdit(rotateClockwise)}
        />
        <Button {...TOOL_BUTTON_PROPS} label="Crop" icon={Crop} onPress={() => setIsCropping(true)} />
      </Row>
      <RowGroup>
        {canChangeLocation && (
          <LocationPickerRow preposition="For" location={location} onChange={props.onLocationChange} />
        )}
        <JobRow propertyId={propertyId} onChange={props.onPropertyChange} />
      </RowGroup>
      <ErrorNotice message={sendPhoto.error} />
      <Button label="Send receipt" isBusy={sendPhoto.isRunning} onPress={sendPhoto.run} />
    </>
  );
  return (
    <Screen title={title} subtitle={location.name} layout="fill" footer={footer}>
      <PhotoStage
        caption={isCropping ? 'Tap where an edge should be, or trim below' : 'Check that every line is sharp'}
      >
        <CropPreview photo={photo} edit={edit} onChange={isCropping ? setEdit : undefined} />
      </PhotoStage>
      <UnsentPhotoGuard />
    </Screen>
  );
}
