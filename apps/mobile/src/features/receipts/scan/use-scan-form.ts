import { Rejection } from '@fti/domain/decision/rejection';
import { bundlePhotos } from '@fti/domain/receipts/document-file';
import type { ImageSize } from '@fti/domain/receipts/photo';
import type { Location } from '@fti/domain/rows/locations';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { loadPhotoUri, usePhotoUri } from '@/data/hooks/use-photo-uri';
import { getCurrentLocation } from '@/data/queries/locations';
import type { SourcePhoto } from '@/device/photos/photo';
import { NO_EDIT, type PhotoEdit } from '@/device/photos/photo-edit';
import { calculateDraftSize, renderDraftPhoto, renderPhoto } from '@/device/photos/render-photo';

/** The id and the size of a photo's draft file. */
type DraftPhoto = ImageSize & { id: string };

interface DraftPage {
  storedPhoto: DraftPhoto;
  edit: PhotoEdit;
}

export interface ScanValues {
  /** The page that is shown. The document is sent with its id. */
  storedPhoto: DraftPhoto | null;
  edit: PhotoEdit;
  earlierPages: DraftPage[];
  locationId: string;
  propertyId: string | null;
  jobNumber: string | null;
}

export interface ScanForm extends Pick<DraftForm<ScanValues>, 'values' | 'setValue' | 'submit'> {
  location: Location | undefined;
  photo: SourcePhoto | undefined;
  /** Whether `photo` was taken before the screen opened. */
  isRestored: boolean;
  isLoading: boolean;
  /** Adds pages, and shows the last. */
  keepPhotos: (photos: SourcePhoto[]) => void;
  /** Keeps the page that is shown, and returns to the camera. */
  startNextPage: () => void;
  /** Undoes `startNextPage`. */
  showLastPage: () => void;
  discardPhoto: () => void;
  discardAllPhotos: () => void;
  /** Leaves for the receipt that was sent. */
  openReceipt: (receiptId: string) => void;
}

function buildFileId(photoId: string): string {
  return `${photoId}.draft`;
}

function listPages({ earlierPages, storedPhoto, edit }: ScanValues): DraftPage[] {
  return storedPhoto ? [...earlierPages, { storedPhoto, edit }] : earlierPages;
}

/** A photo is kept as a draft from the moment it is taken, so a reload or a restart does not lose it. */
export function useScanForm(
  retakenReceipt: Receipt | undefined,
  initialValues: Pick<ScanValues, 'locationId' | 'propertyId' | 'jobNumber'>,
): ScanForm {
  const client = useClient();
  const snapshot = useSnapshot();
  const [takenPhotos, setTakenPhotos] = useState<Record<string, SourcePhoto>>({});
  const fileWriteRef = useRef<Promise<unknown>>(Promise.resolve());
  const { values, setValue, resetValues, submit, discardDraft } = useDraftForm<ScanValues>({
    draftKey: `scan-receipt.${retakenReceipt?.id ?? 'new'}`,
    createInitialValues: (saved) =>
      saved && listPages(saved).length > 0
        ? saved
        : { ...initialValues, storedPhoto: null, edit: NO_EDIT, earlierPages: [] },
    validate: () => undefined,
    onSubmit: sendPages,
  });
  const { storedPhoto, earlierPages } = values;
  const location = snapshot.getRow('locations', values.locationId) ?? getCurrentLocation(snapshot);
  const takenPhoto = takenPhotos[storedPhoto?.id ?? ''];
  const isRestored = storedPhoto !== null && !takenPhoto;
  const savedFile = usePhotoUri(buildFileId(isRestored ? storedPhoto.id : ''));
  const photo = isRestored && savedFile.data ? { ...storedPhoto, uri: savedFile.data } : takenPhoto;

  /** Writes run in order. A failed one only loses the copy, since sending stores the photo itself. */
  function enqueueFileWrite(writeFile: () => Promise<void>): void {
    fileWriteRef.current = fileWriteRef.current.then(writeFile).catch(() => undefined);
  }

  function deleteDraftFiles(pages: DraftPage[]): void {
    for (const page of pages)
      enqueueFileWrite(() => client.photoStore.deletePhoto(buildFileId(page.storedPhoto.id)));
  }

  function showPages(finishedPages: DraftPage[], shownPage?: DraftPage): void {
    setValue('earlierPages', finishedPages);
    setValue('storedPhoto', shownPage?.storedPhoto ?? null);
    setValue('edit', shownPage?.edit ?? NO_EDIT);
  }

  function createPage(newPhoto: SourcePhoto): DraftPage {
    const id = client.platform.generateId();
    setTakenPhotos((photos) => ({ ...photos, [id]: newPhoto }));
    enqueueFileWrite(async () =>
      client.photoStore.writeDraftFile(buildFileId(id), await renderDraftPhoto(newPhoto)),
    );
    return { storedPhoto: { id, ...calculateDraftSize(newPhoto) }, edit: NO_EDIT };
  }

  function keepPhotos(newPhotos: SourcePhoto[]): void {
    const newPages = newPhotos.map(createPage);
    if (newPages.length > 0) showPages([...earlierPages, ...newPages.slice(0, -1)], newPages.at(-1));
  }

  function discardAllPhotos(): void {
    resetValues({ ...values, storedPhoto: null, earlierPages: [] });
    deleteDraftFiles(listPages(values));
  }

  function discardPhoto(): void {
    if (earlierPages.length === 0) return discardAllPhotos();
    showPages(earlierPages);
    deleteDraftFiles(listPages(values).slice(earlierPages.length));
  }

  async function renderPage(page: DraftPage): Promise<Uint8Array<ArrayBuffer>> {
    const { id } = page.storedPhoto;
    const source = takenPhotos[id];
    if (source) return renderPhoto(source, page.edit);
    const uri = await loadPhotoUri(client, buildFileId(id));
    if (!uri)
      throw new Rejection('not_found', 'A page is no longer on this device. Go back and start again.');
    return renderPhoto({ ...page.storedPhoto, uri }, page.edit);
  }

  function openReceipt(receiptId: string): void {
    if (retakenReceipt) router.dismissTo(`/receipts/${receiptId}`);
    else router.replace(`/receipts/${receiptId}`);
  }

  async function sendPages(submittedValues: ScanValues): Promise<void> {
    if (!storedPhoto || !location) return;
    const pages = listPages(submittedValues);
    const jpegs = [];
    for (const page of pages) jpegs.push(await renderPage(page));
    const receipt_id = retakenReceipt?.id ?? storedPhoto.id;
    await client.queuePhoto(
      {
        receipt_id,
        photo_id: storedPhoto.id,
        location_id: location.id,
        property_id: submittedValues.propertyId ?? undefined,
        job_number: submittedValues.jobNumber ?? undefined,
      },
      bundlePhotos(jpegs),
    );
    await discardDraft();
    deleteDraftFiles(pages);
    openReceipt(receipt_id);
  }

  return {
    values,
    setValue,
    submit,
    location,
    photo,
    isRestored,
    isLoading: isRestored && savedFile.data === undefined && !savedFile.error,
    keepPhotos,
    startNextPage: () => showPages(listPages(values)),
    showLastPage: () => showPages(earlierPages.slice(0, -1), earlierPages.at(-1)),
    discardPhoto,
    discardAllPhotos,
    openReceipt,
  };
}
