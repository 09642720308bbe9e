import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from './downloaded-file';

/** Opens the share sheet, from which the file can be saved, printed or sent. */
export async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the system is left to clear it.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
