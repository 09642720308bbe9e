import type { DownloadedFile } from './downloaded-file';

/** A browser may read the URL only after the user has answered its save dialog. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
