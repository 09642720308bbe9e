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

/** `blocked`: only the system's settings can grant it. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

/** The system's local notifications. They appear on time even if the app is not running. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Lists the notifications that are scheduled or on display. */
  listIds(): Promise<string[]>;
  scheduleNotification(content: NotificationContent, delayMs: number): Promise<void>;
  /** Cancels the notification, or takes it off display. */
  withdrawNotification(id: string): Promise<void>;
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
  /** Undefined in a browser. */
  notifier?: Notifier;
}
