import type { Clock } from '@fti/domain/primitives/time';
import type { DatabaseAdapter } from '@nozbe/watermelondb';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface StorageBackend {
  adapter: DatabaseAdapter;
  /** Resolves once every completed write is durable. */
  flush(): Promise<void>;
}

/** Durable storage for the JPEG files of one member's receipt photos. */
export interface PhotoFiles {
  writeFile(photoId: string, jpegBytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns a value that `Platform.fetch` accepts as a form part, or undefined when there is no such file. */
  readFile(photoId: string): Promise<Blob | undefined>;
  /** Does nothing when there is no such file. */
  deleteFile(photoId: string): Promise<void>;
}

/** Everything that the data layer needs from the phone, the browser or a test. */
export interface Platform {
  /** For example "1.2.0". */
  appVersion: string;
  fetch: typeof fetch;
  clock: Clock;
  /** A monotonic timer, which the user cannot set. It may pause while the device sleeps. */
  getUptimeMs(): number;
  generateId(): string;
  secrets: KeyValueStore;
  tokenDelivery: 'cookie' | 'body';
  openStorage(databaseName: string): Promise<StorageBackend>;
  openPhotoFiles(storeName: string): Promise<PhotoFiles>;
}
