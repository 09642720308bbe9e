import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';

/** The feedback type of each vibration. */
export const vibrations = [];

beforeEach(() => {
  vibrations.length = 0;
});

defineExpoModule('ExpoHaptics', () => ({ notificationAsync: async (type) => void vibrations.push(type) }));
