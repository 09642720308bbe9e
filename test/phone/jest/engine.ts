// Replaces Node's globals with those of a release build on Hermes.
import { jest } from '@jest/globals';
import { PLATFORM } from '../support/native-registry';

globalThis.__DEV__ = false;

// The compiler keeps most of these out of the app's own code. Deleting them also covers its libraries.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
if (PLATFORM === 'ios') delete Intl.NumberFormat.prototype.formatToParts;

// The app renders by itself as the server replies, so React must not expect `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

// The preset's version is a mock function, which records every call.
const startMs = Date.now();
globalThis.performance.now = () => Date.now() - startMs;

// Expo's fetch needs React Native's FormData and Expo's patch to it, both of which the preset leaves out.
jest.unmock('expo/src/winter/FormData');
// These add the development build's error overlay and reloading.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@expo/log-box/lib', () => ({ setupLogBox() {} }));
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (component) => component }));
// The preset defines the native module by which libraries recognize Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
