import { useSnapshot } from '@/data/hooks/use-client';
import { useHeldPhotos } from '@/data/hooks/use-held-photos';
import { isMissingFromRows, type HeldPhoto } from '@/data/photos/photo-store';

/** Returns the photos that no pulled receipt shows yet: waiting, refused or just uploaded. Newest first. */
export function useOutgoingPhotos(): HeldPhoto[] {
  const snapshot = useSnapshot();
  return useHeldPhotos()
    .filter((photo) => photo.status.state !== 'uploaded' || isMissingFromRows(snapshot, photo))
    .reverse();
}
