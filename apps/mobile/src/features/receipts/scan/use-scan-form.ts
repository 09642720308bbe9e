import type { ImageSize } from '@fti/domain/receipts/photo';
import type { Location } from '@fti/domain/rows/locations';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { usePhotoUri } from '@/data/hooks/use-photo-uri';
import { getCurrentLocation } from '@/data/queries/locations';
import type { SourcePhoto } from '@/device/photos/photo';
import { NO_EDIT, type PhotoEdit } from '@/device/photos/photo-edit';
import { calculateDraftSize, renderDraftPhoto, renderPhoto } from '@/device/photos/render-photo';

export interface ScanValues {
  /** The id that the photo will be sent with, and the size of its draft file. */
  storedPhoto: (ImageSize & { id: string }) | null;
  edit: PhotoEdit;
  locationId: string;
  propertyId: string | null;
}

export interface ScanForm extends Pick<DraftForm<ScanValues>, 'values' | 'setValue' | 'submit'> {
  location: Location | undefined;
  photo: SourcePhoto | undefined;
  /** Whether `photo` was taken before the screen opened. */
  isRestored: boolean;
  isLoading: boolean;
  keepPhoto: (photo: SourcePhoto | undefined) => void;
  discardPhoto: () => void;
}

function buildFileId(photoId: string): string {
  return `${photoId}.draft`;
}

/** A photo is kept as a draft from the moment it is taken, so a reload or a restart does not lose it. */
export function useScanForm(
  retakenReceipt: Receipt | undefined,
  initialValues: Pick<ScanValues, 'locationId' | 'propertyId'>,
): ScanForm {
  const client = useClient();
  const snapshot = useSnapshot();
  const [takenPhoto, setTakenPhoto] = useState<SourcePhoto>();
  const fileWriteRef = useRef<Promise<unknown>>(Promise.resolve());
  const { values, setValue, resetValues, savedValues, submit, discardDraft } = useDraftForm<ScanValues>({
    draftKey: `scan-receipt.${retakenReceipt?.id ?? 'new'}`,
    createInitialValues: (saved) =>
      saved?.storedPhoto ? saved : { ...initialValues, storedPhoto: null, edit: NO_EDIT },
    validate: () => undefined,
    onSubmit: sendPhoto,
  });
  const { storedPhoto } = values;
  const location = snapshot.getRow('locations', values.locationId) ?? getCurrentLocation(snapshot);
  const savedFile = usePhotoUri(buildFileId(savedValues?.storedPhoto?.id ?? ''));
  const isRestored = storedPhoto !== null && storedPhoto.id === savedValues?.storedPhoto?.id;
  const photo = isRestored && savedFile.data ? { ...storedPhoto, uri: savedFile.data } : takenPhoto;

  /** Writes run in order. A failed one only loses the copy, since sending stores the photo itself. */
  function enqueueFileWrite(writeFile: () => Promise<void>): void {
    fileWriteRef.current = fileWriteRef.current.then(writeFile).catch(() => undefined);
  }

  function deleteDraftFile(): void {
    if (storedPhoto) enqueueFileWrite(() => client.photoStore.deletePhoto(buildFileId(storedPhoto.id)));
  }

  function keepPhoto(newPhoto: SourcePhoto | undefined): void {
    if (!newPhoto) return;
    const id = client.platform.generateId();
    setTakenPhoto(newPhoto);
    setValue('storedPhoto', { id, ...calculateDraftSize(newPhoto) });
    setValue('edit', NO_EDIT);
    enqueueFileWrite(async () =>
      client.photoStore.writeDraftFile(buildFileId(id), await renderDraftPhoto(newPhoto)),
    );
  }

  function discardPhoto(): void {
    setTakenPhoto(undefined);
    resetValues({ ...values, storedPhoto: null });
    deleteDraftFile();
  }

  async function sendPhoto({ edit, propertyId }: ScanValues): Promise<void> {
    if (!photo || !storedPhoto || !location) return;
    const receipt_id = retakenReceipt?.id ?? storedPhoto.id;
    await client.queuePhoto(
      {
        receipt_id,
        photo_id: storedPhoto.id,
        location_id: location.id,
        property_id: propertyId ?? undefined,
      },
      await renderPhoto(photo, edit),
    );
    await discardDraft();
    deleteDraftFile();
    if (retakenReceipt) router.dismissTo(`/receipts/${receipt_id}`);
    else router.replace(`/receipts/${receipt_id}`);
  }

  const isLoading = isRestored && savedFile.data === undefined && !savedFile.error;
  return { values, setValue, submit, location, photo, isRestored, isLoading, keepPhoto, discardPhoto };
}
