import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Mail and storage apps give a CSV file many different types, so a filter would hide valid files. */
export const SPREADSHEET_TYPES = ['*/*'];

export function readDocument({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
