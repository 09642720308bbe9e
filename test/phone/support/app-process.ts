// Starts and kills the app's process. Only the stand-ins' state, such as files and the keychain, outlives one.
import { join } from 'node:path';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { cleanupAsync, render } from '@testing-library/react-native';
import { createElement } from 'react';
import mobilePackage from '../../../apps/mobile/package.json';
import { connectNativeModules, disconnectNativeModules } from './native-registry';

export const MOBILE_DIRECTORY = join(__dirname, '../../../apps/mobile');

const timers = new Set();
/** The globals from before the process started. Libraries add their own, such as Jotai's default store. */
let initialGlobalKeys;

// The test renderer outlives a process, and works only with the React that it was loaded with.
const react = jest.requireActual('react');
jest.doMock('react', () => react);

// Metro builds this list of route files with `require.context`.
jest.doMock('expo-router/_ctx', () => {
  const { requireContext } = jest.requireActual('expo-router/build/testing-library/context-stubs');
  return { ctx: requireContext(join(MOBILE_DIRECTORY, 'src/app')) };
});

for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = startTimer(...args);
    timers.add(timer);
    return timer;
  };
}

/** Returns a module of the running process. A static import would give a copy that the app does not use. */
export function requireFromApp(name) {
  return jest.requireActual(name);
}

/** Evaluates the app's entry point without showing it, as for a background task. Returns the root component. */
export function startAppProcess() {
  initialGlobalKeys = new Set(Reflect.ownKeys(globalThis));
  // In this order, because `resetModules` reads the lazy globals and thereby loads `fetch`.
  connectNativeModules();
  jest.resetModules();
  requireFromApp('react-native/Libraries/Core/setUpXHR');
  // In Jest's sandbox, the lazy `Blob` global stays undefined when the fetch polyfill is the first to read it.
  globalThis.Blob = requireFromApp('react-native/Libraries/Blob/Blob').default;
  requireFromApp('expo/src/winter');
  const registerComponent = jest.spyOn(requireFromApp('react-native').AppRegistry, 'registerComponent');
  const { main } = mobilePackage;
  requireFromApp(main.startsWith('expo-router') ? main : join(MOBILE_DIRECTORY, main));
  const [, getRootComponent] = registerComponent.mock.calls.filter(([name]) => name === 'main').at(-1);
  return getRootComponent();
}

/** A cold start. */
export function launchApp() {
  render(createElement(startAppProcess()));
}

/** Ends the process as the operating system does: nothing that the app does from here on has any effect. */
export async function killApp() {
  disconnectNativeModules();
  await cleanupAsync();
  await waitForNextTask();
  for (const timer of timers) clearTimeout(timer);
  timers.clear();
  for (const key of Reflect.ownKeys(globalThis))
    if (initialGlobalKeys?.has(key) === false) Reflect.deleteProperty(globalThis, key);
  initialGlobalKeys = undefined;
}
