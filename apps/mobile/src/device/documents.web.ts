import type { DocumentPickerAsset } from 'expo-document-picker';

/** A file input accepts extensions, which are more reliable than the type that a system gives a CSV file. */
export const SPREADSHEET_TYPES = ['.csv', '.tsv', '.txt', '.xlsx', '.xlsm', '.xls'];

export async function readDocument({ file, uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The document picker returned no File');
  return file.arrayBuffer();
}
