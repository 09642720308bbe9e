import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { readDocument, SPREADSHEET_TYPES } from './documents';
import type { SourcePhoto } from './photos/photo';

export interface PickedFile {
  name: string;
  byteCount: number | undefined;
  readBytes(): Promise<ArrayBuffer>;
  /** Set on a dropped file that is a picture. */
  photo?: SourcePhoto;
}

/** Opens the system's file picker. The result is empty when it is cancelled. */
async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    byteCount: asset.size,
    readBytes: () => readDocument(asset),
  }));
}

export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  return (await pickFiles({ type: SPREADSHEET_TYPES }))[0];
}

export function pickPdfs(): Promise<PickedFile[]> {
  return pickFiles({ type: 'application/pdf', multiple: true });
}
