import { MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { SourcePhoto } from './photo';

/** Opens the system's photo picker, which needs no permission. The result is empty when it is cancelled. */
export async function pickPhotos(): Promise<SourcePhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 1,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_DOCUMENT_PAGES,
  });
  // The picker reports a size of 0 for a file that it cannot decode.
  const undecodedAsset = assets?.find(({ width, height }) => !(width > 0 && height > 0));
  if (undecodedAsset) throw new Error(`Cannot decode ${undecodedAsset.fileName}`);
  return assets ?? [];
}
