import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from '@jest/globals';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import appConfig from '../../apps/mobile/app.json';
import { listLinkedPackages, listNativeDependencies, projectDirectory } from './support/native-project';

let infoPlist;
let linkedPackages;

beforeAll(async () => {
  infoPlist = plist.parse(readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8'));
  linkedPackages = await listLinkedPackages();
});

test('every dependency with iOS code is linked', () => {
  expect(listNativeDependencies()).toContain('@nozbe/watermelondb');
  expect(linkedPackages).toEqual(expect.arrayContaining(listNativeDependencies()));
});

test("WatermelonDB gets its own simdjson, without which CocoaPods picks another project's", () => {
  expect(linkedPackages).toContain('@nozbe/simdjson');
});

test('the camera and the photo library are explained, and nothing else is asked for', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('receipt'),
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('the system may run the background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('local notifications bring no push entitlement', () => {
  const path = IOSConfig.Entitlements.getEntitlementsPath(projectDirectory);

  expect(plist.parse(readFileSync(path, 'utf8'))).not.toHaveProperty('aps-environment');
});

test('a release build allows no plain HTTP beyond the local network', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("a link with the app's scheme opens the app", () => {
  expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    appConfig.expo.scheme,
  );
});

test('the build has the version that the app reports to the server', () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(appConfig.expo.version);
});

test("expo-camera's ZXing reader, which reports no position, is left out", () => {
  const properties = JSON.parse(readFileSync(join(projectDirectory, 'ios/Podfile.properties.json'), 'utf8'));

  expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
});
