// The events that the system sends for the on-screen keyboard, and the selection in a field.
import { beforeEach, jest } from '@jest/globals';
import { emitDeviceEvent, PLATFORM } from '../support/native-registry';
import { display } from './display';

/** The `start` and `end` of each selection that the app made in a field. */
export const textSelections = [];

beforeEach(() => {
  textSelections.length = 0;
});

// React Native's own mock lacks `setSelection`.
jest.doMock('react-native/Libraries/Components/TextInput/TextInput', () => {
  const textInputMock = jest.requireActual('@react-native/jest-preset/jest/mocks/TextInput');
  textInputMock.default.prototype.setSelection = (start, end) => void textSelections.push({ start, end });
  return textInputMock;
});

function emitKeyboardEvents(action, height) {
  const endCoordinates = { screenX: 0, screenY: display.height - height, width: display.width, height };
  const event = { endCoordinates, duration: 0, easing: 'keyboard' };
  if (PLATFORM === 'ios') emitDeviceEvent(`keyboardWill${action}`, event);
  emitDeviceEvent(`keyboardDid${action}`, event);
}

export function showKeyboard(height = 336) {
  emitKeyboardEvents('Show', height);
}

export function hideKeyboard() {
  emitKeyboardEvents('Hide', 0);
}
