import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from '@jest/globals';
import { AndroidConfig } from 'expo/config-plugins';
import appConfig from '../../apps/mobile/app.json';
import {
  listLinkedPackages,
  listNativeDependencies,
  PACKAGES_DIRECTORY,
  projectDirectory,
  runAutolinking,
} from './support/native-project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let appManifest;
let linkedPackages;

beforeAll(async () => {
  appManifest = await readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  linkedPackages = await listLinkedPackages();
});

/** Returns the permissions after Gradle merges the linked packages' manifests into the app's. */
async function listPermissions() {
  const packageManifests = await Promise.all(
    linkedPackages
      .map((name) => join(PACKAGES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readAndroidManifestAsync(path)),
  );
  const entries = [appManifest, ...packageManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return Array.from(names, (name) => name.replace('android.permission.', '')).sort();
}

test('every dependency with Android code is linked', () => {
  expect(listNativeDependencies()).toContain('@nozbe/watermelondb');
  expect(linkedPackages).toEqual(expect.arrayContaining(listNativeDependencies()));
});

test('the app and its libraries ask for no other permissions', async () => {
  expect(await listPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('unsent work and the sign-in token stay out of cloud backups', () => {
  expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('false');
});

test('a release build allows no plain HTTP', () => {
  expect(getMainApplicationOrThrow(appManifest).$).not.toHaveProperty('android:usesCleartextTraffic');
});

test("the Back button reaches the app's handlers", () => {
  expect(getMainApplicationOrThrow(appManifest).$['android:enableOnBackInvokedCallback']).toBe('false');
});

test('connecting a Bluetooth scanner does not restart the activity', () => {
  const handledChanges = getMainActivityOrThrow(appManifest).$['android:configChanges'].split('|');

  expect(handledChanges).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test("a link with the app's scheme opens the running activity", () => {
  const activity = getMainActivityOrThrow(appManifest);
  const schemes = activity['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $['android:scheme']),
  );

  expect(schemes).toContain(appConfig.expo.scheme);
  expect(activity.$['android:launchMode']).toBe('singleTask');
});

test('the build has the version that the app reports to the server', () => {
  const buildScript = readFileSync(join(projectDirectory, 'android/app/build.gradle'), 'utf8');

  expect(buildScript).toContain(`versionName "${appConfig.expo.version}"`);
});

test('expo-camera is compiled from its patched source', async () => {
  const { configuration } = await runAutolinking('resolve', 'android');

  expect(configuration.buildFromSource).toContain('expo-camera');
});

test("expo-camera's barcode reader is not disabled, as its ZXing reader is on iOS", () => {
  const properties = readFileSync(join(projectDirectory, 'android/gradle.properties'), 'utf8');

  expect(properties).not.toContain('expo.camera.barcode-scanner-enabled');
});
