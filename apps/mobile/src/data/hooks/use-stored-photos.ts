import { useSyncExternalStore } from 'react';
import type { StoredPhoto } from '../photos/photo-store';
import { useClient } from './use-client';

/** Returns the receipt photos on this device, oldest first, and renders again when one changes. */
export function useStoredPhotos(): StoredPhoto[] {
  const { photos } = useClient().photoStore;
  return useSyncExternalStore(photos.subscribe, photos.getValue);
}

/** Returns the photos that the server does not have: waiting ones and refused ones. */
export function useUnsentPhotos(): StoredPhoto[] {
  return useStoredPhotos().filter((photo) => photo.status.state !== 'uploaded');
}
