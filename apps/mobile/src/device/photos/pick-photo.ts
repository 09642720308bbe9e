import { launchImageLibraryAsync } from 'expo-image-picker';
import type { SourcePhoto } from './photo';

/** Opens the system's photo picker, which needs no permission. Returns undefined when it is cancelled. */
export async function pickPhoto(): Promise<SourcePhoto | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
  // The picker reports a size of 0 for a file that it cannot decode.
  if (asset && !(asset.width > 0 && asset.height > 0)) throw new Error(`Cannot decode ${asset.fileName}`);
  return asset;
}
