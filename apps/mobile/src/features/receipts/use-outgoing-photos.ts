import { useSnapshot } from '@/data/hooks/use-client';
import { useStoredPhotos } from '@/data/hooks/use-stored-photos';
import { isFileLostOnServer, isMissingFromRows, type StoredPhoto } from '@/data/photos/photo-store';

/** Returns the photos that no pulled receipt shows yet: waiting, refused or just uploaded. Newest first. */
export function useOutgoingPhotos(): StoredPhoto[] {
  const snapshot = useSnapshot();
  return useStoredPhotos()
    .filter((photo) => photo.status.state !== 'uploaded' || isMissingFromRows(snapshot, photo))
    .filter((photo) => photo.status.state === 'refused' || !isFileLostOnServer(snapshot, photo))
    .reverse();
}
