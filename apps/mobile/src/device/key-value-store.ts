import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { KeyValueStore } from '@/data/platform';

// By default iOS refuses access once the phone locks, which fails a session renewal that is in flight, and
// restores the sign-in token from a backup onto another phone.
const WRITE_OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values in the iOS keychain or the Android keystore. Keys may contain only letters, digits, ".", "-" and "_". */
export const keyValueStore: KeyValueStore = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  deleteItem: (key) => deleteItemAsync(key),
};
