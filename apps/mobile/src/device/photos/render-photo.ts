import { calculatePhotoSize } from '@fti/domain/receipts/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { SourcePhoto } from './photo';
import { calculateCropRectangle, type PhotoEdit } from './photo-edit';

const JPEG_QUALITY = 0.85;

/** Rotates, crops and shrinks a photo, and returns it as a JPEG without metadata. */
export async function renderPhoto(photo: SourcePhoto, edit: PhotoEdit): Promise<Uint8Array<ArrayBuffer>> {
  const cropRectangle = calculateCropRectangle(photo, edit);
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    context.rotate(edit.rotationDegrees).crop(cropRectangle).resize(calculatePhotoSize(cropRectangle));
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
