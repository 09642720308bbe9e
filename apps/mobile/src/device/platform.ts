import { systemClock } from '@fti/domain/primitives/time';
import { randomUUID } from 'expo-crypto';
import { Platform as NativePlatform } from 'react-native';
import type { Platform } from '@/data/platform';
import appConfig from '../../app.json';
import { keyValueStore } from './key-value-store';
import { notifier } from './notifications';
import { openPhotoFiles } from './photo-files';
import { openStorage } from './storage';

export const devicePlatform: Platform = {
  appVersion: appConfig.expo.version,
  fetch: (input, init) => fetch(input, init),
  clock: systemClock,
  getUptimeMs: () => performance.now(),
  generateId: () => randomUUID().toLowerCase(),
  secrets: keyValueStore,
  tokenDelivery: NativePlatform.OS === 'web' ? 'cookie' : 'body',
  openStorage,
  openPhotoFiles,
  notifier,
};
