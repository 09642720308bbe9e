import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';

export const keychain = new Map();

let isLocked;

beforeEach(() => {
  keychain.clear();
  isLocked = false;
});

/** The keychain is locked from a restart of the phone until it is first unlocked. */
export function setKeychainLocked(value) {
  isLocked = value;
}

async function readValue(key) {
  if (isLocked) throw new Error('User interaction is not allowed.');
  return keychain.get(key) ?? null;
}

defineExpoModule('ExpoSecureStore', () => ({
  getValueWithKeyAsync: readValue,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
}));
