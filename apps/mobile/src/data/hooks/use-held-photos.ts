import { useSyncExternalStore } from 'react';
import type { HeldPhoto } from '../photos/photo-store';
import { useClient } from './use-client';

/** Returns the receipt photos on this device, oldest first, and renders again when one changes. */
export function useHeldPhotos(): HeldPhoto[] {
  const { photos } = useClient().photoStore;
  return useSyncExternalStore(photos.subscribe, photos.getValue);
}

/** Returns the photos that the server does not have: waiting ones and refused ones. */
export function useUnsentPhotos(): HeldPhoto[] {
  return useHeldPhotos().filter((photo) => photo.status.state !== 'uploaded');
}
