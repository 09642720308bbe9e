import { beforeEach } from '@jest/globals';
import { fireEvent } from '@testing-library/react-native';
import { defineReactModule, emitDeviceEvent } from '../support/native-registry';
import { listSheets } from '../support/screen';

export const activity = {};

beforeEach(() => {
  activity.hasExited = false;
});

/** Android gives its Back button to the top modal, which is a window of its own, and otherwise to the activity. */
export function pressBackButton() {
  const modal = listSheets().at(-1);
  if (modal) fireEvent(modal, 'requestClose');
  else emitDeviceEvent('hardwareBackPress');
}

defineReactModule('DeviceEventManager', () => ({
  invokeDefaultBackPressHandler() {
    activity.hasExited = true;
  },
}));
