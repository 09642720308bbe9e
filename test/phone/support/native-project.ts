import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll } from '@jest/globals';
import mobilePackage from '../../../apps/mobile/package.json';
import { MOBILE_DIRECTORY } from './app-process';
import { PLATFORM } from './native-registry';

export const PACKAGES_DIRECTORY = join(MOBILE_DIRECTORY, '../../node_modules');
const UNCOPIED_PATH = /^(node_modules|android|ios|dist|dist-phone|\.expo)$/;

/** A copy of the app in which `expo prebuild` has generated this platform's project. */
export const projectDirectory = mkdtempSync(join(tmpdir(), 'inventory-prebuild-'));

async function runExpoProgram(name, args, cwd) {
  const { OFFLINE_ENVIRONMENT } = await host.importSource('scripts/expo-cli.ts');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(PACKAGES_DIRECTORY, 'expo/bin', name), ...args],
    { cwd, env: { ...process.env, ...OFFLINE_ENVIRONMENT, CI: '1' } },
  );
  return stdout;
}

export async function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runExpoProgram('autolinking', args, MOBILE_DIRECTORY));
}

/** Returns the names of the packages that the native build links. Expo and React Native each find their own. */
export async function listLinkedPackages() {
  const { modules } = await runAutolinking('resolve', PLATFORM === 'ios' ? 'apple' : PLATFORM);
  const { dependencies } = await runAutolinking('react-native-config', PLATFORM);
  return modules
    .map((module) => module.packageName)
    .concat(Object.keys(dependencies).filter((name) => dependencies[name].platforms[PLATFORM]));
}

/** Returns the app's dependencies that have native code for this platform, judged by their files alone. */
export function listNativeDependencies() {
  const nativeFileName = PLATFORM === 'ios' ? /^(ios|apple)$|\.podspec$/ : /^(android|native)$/;
  return Object.keys(mobilePackage.dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) => readdirSync(join(PACKAGES_DIRECTORY, name)).some((file) => nativeFileName.test(file)));
}

beforeAll(async () => {
  cpSync(MOBILE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (path) => !UNCOPIED_PATH.test(relative(MOBILE_DIRECTORY, path)),
  });
  symlinkSync(PACKAGES_DIRECTORY, join(projectDirectory, 'node_modules'));
  await runExpoProgram('cli', ['prebuild', '--no-install', '--platform', PLATFORM], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));
