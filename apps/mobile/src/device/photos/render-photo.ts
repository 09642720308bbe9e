import { calculatePhotoSize, type ImageSize } from '@fti/domain/receipts/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { SourcePhoto } from './photo';
import { calculateCropRectangle, NO_EDIT, type PhotoEdit } from './photo-edit';

const JPEG_QUALITY = 0.85;

/** A draft keeps this multiple of the sent size, so that a crop of it is still sharp. */
const DRAFT_SCALE = 2;

async function renderJpeg(
  photo: SourcePhoto,
  edit: PhotoEdit,
  size: ImageSize,
): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    context.rotate(edit.rotationDegrees).crop(calculateCropRectangle(photo, edit)).resize(size);
    const image = await context.renderAsync();
    // The result's URI is a cache file on a phone and a `blob:` in a browser. Only the bytes can be kept.
    const { base64 } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  } finally {
    context.release();
  }
}

/** Rotates, crops and shrinks a photo, and returns it as a JPEG without metadata. */
export function renderPhoto(photo: SourcePhoto, edit: PhotoEdit): Promise<Uint8Array<ArrayBuffer>> {
  return renderJpeg(photo, edit, calculatePhotoSize(calculateCropRectangle(photo, edit)));
}

export function calculateDraftSize(photo: ImageSize): ImageSize {
  const { width, height } = calculatePhotoSize(photo);
  const scale = Math.min(DRAFT_SCALE, photo.width / width);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns an unedited copy of a photo, of `calculateDraftSize`, to keep until it is sent. */
export function renderDraftPhoto(photo: SourcePhoto): Promise<Uint8Array<ArrayBuffer>> {
  return renderJpeg(photo, NO_EDIT, calculateDraftSize(photo));
}
