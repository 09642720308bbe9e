import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/data/platform';

/** Keeps photos in the document directory, because the system or the user may clear the cache directory. */
export async function openPhotoFiles(storeName: string): Promise<PhotoFiles> {
  const directory = new Directory(Paths.document, 'receipt-photos', storeName);
  const getFile = (photoId: string): File => new File(directory, `${photoId}.jpg`);
  return {
    async writeFile(photoId, jpegBytes) {
      directory.create({ intermediates: true, idempotent: true });
      getFile(photoId).write(jpegBytes);
    },
    // Expo's fetch takes its own `File` as a form part, and rejects React Native's `{ uri }` objects.
    async readFile(photoId) {
      const file = getFile(photoId);
      return file.exists ? file : undefined;
    },
    async deleteFile(photoId) {
      const file = getFile(photoId);
      if (file.exists) file.delete();
    },
  };
}
