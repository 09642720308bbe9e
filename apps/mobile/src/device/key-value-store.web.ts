import type { KeyValueStore } from '@/data/platform';

/** Page scripts can read localStorage, so no token is stored here: the sign-in token is an HttpOnly cookie. */
export const keyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
