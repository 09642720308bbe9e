// The window, its safe area, and the measurements that FlashList needs. No layout is computed.
import { beforeEach, jest } from '@jest/globals';
import { createElement, useEffect } from 'react';
import { defineReactModule } from '../support/native-registry';

const LIST_ROW_HEIGHT = 64;
const MEASURE_LAYOUT_MODULE = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

/** Change it before the app launches. */
export const display = {};

beforeEach(() => {
  Object.assign(display, {
    width: 390,
    height: 844,
    fontScale: 1,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  });
});

function getFrame(height = display.height) {
  return { x: 0, y: 0, width: display.width, height };
}

function SafeAreaProvider({ onInsetsChange, ...props }) {
  useEffect(() => {
    onInsetsChange({ nativeEvent: { insets: display.insets, frame: getFrame() } });
  }, [onInsetsChange]);
  return createElement('RNCSafeAreaProvider', props);
}

defineReactModule('DeviceInfo', () => {
  const size = { width: display.width, height: display.height, fontScale: display.fontScale, scale: 3 };
  return { getConstants: () => ({ Dimensions: { window: size, screen: size } }) };
});

jest.doMock('react-native-safe-area-context/lib/commonjs/NativeSafeAreaProvider', () => ({
  NativeSafeAreaProvider: SafeAreaProvider,
}));

jest.doMock(MEASURE_LAYOUT_MODULE, () => ({
  ...jest.requireActual(MEASURE_LAYOUT_MODULE),
  measureParentSize: () => getFrame(),
  measureFirstChildLayout: () => getFrame(),
  measureItemLayout: () => getFrame(LIST_ROW_HEIGHT),
}));
