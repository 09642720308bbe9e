import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';

export const keychain = new Map();

beforeEach(() => keychain.clear());

defineExpoModule('ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
}));
