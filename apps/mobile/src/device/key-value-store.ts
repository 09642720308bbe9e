import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyValueStore } from '@/data/platform';

/** Small values in the iOS keychain or the Android keystore. Keys may contain only letters, digits, ".", "-" and "_". */
export const keyValueStore: KeyValueStore = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  deleteItem: (key) => deleteItemAsync(key),
};
