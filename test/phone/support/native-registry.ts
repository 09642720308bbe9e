// Connects the stand-ins in `../native` to the places where libraries look for Kotlin and Swift code.
import { jest } from '@jest/globals';
import { NativeModules, Platform } from 'react-native';

export const PLATFORM = Platform.OS;

const expoModuleFactories = new Map();
const reactModuleFactories = new Map();
const expoViews = new Map();

/** The app's current process. */
let appProcess = { isRunning: false };

jest.doMock('expo-modules-core', () => ({
  ...jest.requireActual('expo-modules-core'),
  requireNativeViewManager: (name) => expoViews.get(name) ?? name,
}));

/** Defines what `requireNativeModule(name)` returns. `createMembers` runs once for each process of the app. */
export function defineExpoModule(name, createMembers) {
  expoModuleFactories.set(name, createMembers);
}

/** Defines `NativeModules[name]`. `createMembers` runs once for each process of the app. */
export function defineReactModule(name, createMembers) {
  reactModuleFactories.set(name, createMembers);
}

/** Defines the component that `requireNativeViewManager(name)` returns. */
export function defineExpoView(name, Component) {
  expoViews.set(name, Component);
}

export function emitExpoEvent(moduleName, eventName, payload) {
  if (appProcess.isRunning) globalThis.expo.modules[moduleName].emit(eventName, payload);
}

export function emitDeviceEvent(eventName, payload) {
  if (appProcess.isRunning) jest.requireActual('react-native').DeviceEventEmitter.emit(eventName, payload);
}

/** After `owner` has ended, a call to the returned function does nothing, and a pending one never settles. */
function bindToProcess(owner, nativeFunction) {
  const pendingPromise = new Promise(() => {});
  return function callNative(...args) {
    if (!owner.isRunning) return pendingPromise;
    const result = nativeFunction.apply(this, args);
    if (typeof result?.then !== 'function') return result;
    return result.finally(() => (owner.isRunning ? undefined : pendingPromise));
  };
}

/** Applies `bindToProcess` to the functions of `members`, and to the methods of its classes. */
function bindMembersToProcess(owner, members) {
  for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(members))) {
    if (typeof value !== 'function' || name === 'constructor') continue;
    if (/^[A-Z]/.test(name)) bindMembersToProcess(owner, value.prototype);
    else members[name] = bindToProcess(owner, value);
  }
  return members;
}

export function connectNativeModules() {
  appProcess = { isRunning: true };
  for (const [name, createMembers] of expoModuleFactories) {
    const members = bindMembersToProcess(appProcess, createMembers());
    globalThis.expo.modules[name] = Object.assign(new globalThis.expo.NativeModule(), members, {
      __expo_module_name__: name,
    });
  }
  for (const [name, createMembers] of reactModuleFactories) {
    const value = bindMembersToProcess(appProcess, createMembers());
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }
}

export function disconnectNativeModules() {
  appProcess.isRunning = false;
}
