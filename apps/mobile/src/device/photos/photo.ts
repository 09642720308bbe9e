import type { ImageSize } from '@fti/domain/receipts/photo';
import type { Ref } from 'react';

/** A photo as the camera or the library gave it. Its size already accounts for its EXIF orientation. */
export interface SourcePhoto extends ImageSize {
  uri: string;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<SourcePhoto>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` works only after this call. */
  onReady: () => void;
  onError: () => void;
}
