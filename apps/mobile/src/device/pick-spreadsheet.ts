import { getDocumentAsync } from 'expo-document-picker';
import { readDocument, SPREADSHEET_TYPES } from './documents';

export interface PickedFile {
  name: string;
  byteCount: number | undefined;
  readBytes(): Promise<ArrayBuffer>;
}

/** Opens the system's file picker. Returns undefined when it is cancelled. */
export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES, base64: false });
  const asset = assets?.[0];
  return asset && { name: asset.name, byteCount: asset.size, readBytes: () => readDocument(asset) };
}
