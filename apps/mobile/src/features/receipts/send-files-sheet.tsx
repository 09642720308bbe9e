import { compareText, formatCount } from '@fti/domain/primitives/text';
import { bundlePhotos, isPdfFile, MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import type { Location } from '@fti/domain/rows/locations';
import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation, isAssignedLocation, listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { NO_EDIT } from '@/device/photos/photo-edit';
import { renderPhoto } from '@/device/photos/render-photo';
import type { PickedFile } from '@/device/pick-files';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';

const MAX_FILE_COUNT = 50;

/** A file that was picked or dropped, with the id that it is sent under. */
export interface ChosenFile extends Pick<PickedFile, 'name' | 'photo'> {
  id: string;
  pdf?: Uint8Array<ArrayBuffer>;
  /** Why it cannot be sent. */
  problem?: string;
}

/** What each upload has besides its ids. `receipt_id` makes it a retake. */
export type UploadFields = Partial<Omit<ReceiptUpload, 'photo_id'>>;

async function checkFile(file: PickedFile): Promise<Pick<ChosenFile, 'photo' | 'pdf' | 'problem'>> {
  if (file.photo) return { photo: file.photo };
  if ((file.byteCount ?? 0) > PHOTO_LIMITS.megabytes * 1024 * 1024)
    return { problem: `A file can be at most ${PHOTO_LIMITS.megabytes} MB` };
  const bytes = new Uint8Array(await file.readBytes().catch(() => new ArrayBuffer(0)));
  return isPdfFile(bytes) ? { pdf: bytes } : { problem: "It can't be opened as a PDF or a photo" };
}

/** Reads `files` in the order of their names, which is the order of a scanner's pages. */
export async function readChosenFiles(files: PickedFile[], generateId: () => string): Promise<ChosenFile[]> {
  const sortedFiles = files.slice().sort((left, right) => compareText(left.name, right.name));
  const excess = { problem: `Send at most ${MAX_FILE_COUNT} files at a time` };
  return Promise.all(
    sortedFiles.map(async (file, index) => ({
      id: generateId(),
      name: file.name,
      ...(index < MAX_FILE_COUNT ? await checkFile(file) : excess),
    })),
  );
}

type DocumentFiles = [ChosenFile, ...ChosenFile[]];

function groupIntoDocuments(files: ChosenFile[], arePhotosPages: boolean): DocumentFiles[] {
  const [firstPage, ...laterPages] = files.filter(({ photo }) => photo && arePhotosPages);
  const singleFiles = files.filter(({ pdf, photo }) => pdf ?? (photo && !arePhotosPages));
  const documents = singleFiles.map((file): DocumentFiles => [file]);
  return firstPage ? [...documents, [firstPage, ...laterPages]] : documents;
}

async function encodeDocument(files: DocumentFiles): Promise<Uint8Array<ArrayBuffer>> {
  const pages = [];
  for (const { photo } of files) if (photo) pages.push(await renderPhoto(photo, NO_EDIT));
  return files[0].pdf ?? bundlePhotos(pages);
}

function validateDocuments(documents: DocumentFiles[], isRetake: boolean): string | undefined {
  if (documents.length === 0) return 'Choose a PDF or a photo';
  if (isRetake && documents.length > 1) return 'Choose one document';
  const isTooLong = documents.some((files) => files.length > MAX_DOCUMENT_PAGES);
  return isTooLong ? `A document can have at most ${MAX_DOCUMENT_PAGES} pages` : undefined;
}

/** The office's paperwork goes to a warehouse, so that it does not count against the score of the first van. */
function getDefaultLocation(snapshot: Snapshot): Location | undefined {
  const location = getCurrentLocation(snapshot);
  if (location && isAssignedLocation(snapshot, location.id)) return location;
  return listLocations(snapshot).find(({ kind }) => kind === 'warehouse') ?? location;
}

interface SendFilesSheetProps {
  files: ChosenFile[];
  fields: UploadFields;
  onSent: (receiptIds: string[]) => void;
  onClose: () => void;
}

/** Queues each PDF as a document, and the photos as one document or one each. */
export function SendFilesSheet({ files, fields, onSent, onClose }: SendFilesSheetProps): ReactNode {
  const client = useClient();
  const snapshot = useSnapshot();
  const [locationId, setLocationId] = useState(fields.location_id ?? '');
  const [arePhotosPages, setArePhotosPages] = useState(true);
  const location = snapshot.getRow('locations', locationId) ?? getDefaultLocation(snapshot);
  const photoCount = files.filter(({ photo }) => photo).length;
  const documents = groupIntoDocuments(files, arePhotosPages);
  const isRetake = fields.receipt_id !== undefined;
  const sendDocuments = useAction(async (location_id: string) => {
    const receiptIds = [];
    for (const document of documents) {
      const [{ id, name }] = document;
      const upload = { ...fields, receipt_id: fields.receipt_id ?? id, photo_id: id, location_id };
      await client.queuePhoto(upload, await encodeDocument(document), name);
      receiptIds.push(upload.receipt_id);
    }
    onSent(receiptIds);
  });
  const footer = (
    <>
      <ErrorNotice message={sendDocuments.error} />
      <Button
        label={`Send ${formatCount(documents.length, 'document')}`}
        blockedReason={location ? validateDocuments(documents, isRetake) : 'No location is assigned to you'}
        isBusy={sendDocuments.isRunning}
        onPress={() => location && sendDocuments.run(location.id)}
      />
    </>
  );
  const canChangeLocation = location && !isRetake && listLocations(snapshot).length > 1;
  return (
    <Sheet title="Send files" onClose={onClose} footer={footer}>
      {(canChangeLocation || photoCount > 1) && (
        <RowGroup>
          {canChangeLocation && (
            <LocationPickerRow preposition="For" location={location} onChange={setLocationId} />
          )}
          {photoCount > 1 && (
            <CheckboxRow
              title={`The ${photoCount} photos are pages of one document`}
              isChecked={arePhotosPages}
              onChange={setArePhotosPages}
            />
          )}
        </RowGroup>
      )}
      <RowGroup>
        {files.map(({ id, name, photo, problem }) => (
          <ListRow key={id} icon={photo ? ImageIcon : FileText} title={name} subtitle={problem}>
            {problem !== undefined && <Badge label="Will not be sent" tone="danger" />}
          </ListRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
