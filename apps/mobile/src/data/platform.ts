import type { Clock } from '@fti/domain/time';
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

/** Everything that the data layer needs from the phone, the browser or a test. */
export interface Platform {
  fetch: typeof fetch;
  clock: Clock;
  generateId(): string;
  secrets: KeyValueStore;
  tokenDelivery: 'cookie' | 'body';
  openStorage(databaseName: string): Promise<StorageBackend>;
}
