import type { PhotoFiles } from '@/data/platform';

const OBJECT_STORE_NAME = 'photos';

function openDatabase(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`Cannot open database ${name}`, { cause: request.error }));
  });
}

/** Keeps the bytes of photos in IndexedDB. A `blob:` URI would not survive a reload. */
export async function openPhotoFiles(storeName: string): Promise<PhotoFiles> {
  const database = await openDatabase(`${storeName}-photos`);

  function runRequest(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest,
  ): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(OBJECT_STORE_NAME, mode, { durability: 'strict' });
      const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(new Error('IndexedDB transaction failed', { cause: transaction.error }));
    });
  }

  return {
    async writeFile(photoId, jpegBytes) {
      await runRequest('readwrite', (store) => store.put(jpegBytes, photoId));
    },
    async readFile(photoId) {
      const jpegBytes = (await runRequest('readonly', (store) => store.get(photoId))) as BlobPart | undefined;
      return jpegBytes === undefined ? undefined : new Blob([jpegBytes], { type: 'image/jpeg' });
    },
    async deleteFile(photoId) {
      await runRequest('readwrite', (store) => store.delete(photoId));
    },
  };
}
