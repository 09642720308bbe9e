import { beforeEach, jest } from '@jest/globals';
import { defineReactModule, emitDeviceEvent } from '../support/native-registry';

let appState;

beforeEach(() => {
  appState = 'active';
});

/** `state` is `active`, `background` or, on iOS, `inactive`. A process that starts later also starts in it. */
export function setAppState(state) {
  appState = state;
  emitDeviceEvent('appStateDidChange', { app_state: state });
}

jest.unmock('react-native/Libraries/AppState/AppState');

defineReactModule('AppState', () => ({
  getConstants: () => ({ initialAppState: appState }),
  getCurrentAppState: (onState) => onState({ app_state: appState }),
  addListener() {},
  removeListeners() {},
}));
