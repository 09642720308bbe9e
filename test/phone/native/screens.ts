import { jest } from '@jest/globals';

const UI_MANAGER_MODULE = 'react-native/Libraries/ReactNative/UIManager';

// react-native-screens checks that its view is registered.
jest.doMock(UI_MANAGER_MODULE, () => {
  const uiManagerMock = jest.requireActual('@react-native/jest-preset/jest/mocks/UIManager');
  uiManagerMock.default.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);
  return uiManagerMock;
});
