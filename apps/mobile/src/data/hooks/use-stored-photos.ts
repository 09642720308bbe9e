import type { StoredPhoto } from '../photos/photo-store';
import { useClient } from './use-client';
import { useObservable } from './use-observable';

/** Returns the receipt photos on this device, oldest first, and renders again when one changes. */
export function useStoredPhotos(): StoredPhoto[] {
  return useObservable(useClient().photoStore.photos);
}

/** Returns the photos that the server does not have: waiting ones and refused ones. */
export function useUnsentPhotos(): StoredPhoto[] {
  return useStoredPhotos().filter((photo) => photo.status.state !== 'uploaded');
}
