import { beforeEach, jest } from '@jest/globals';
import {
  defineExpoModule,
  defineReactModule,
  emitDeviceEvent,
  emitExpoEvent,
} from '../support/native-registry';

/** `initialUrl` is the link that launches the app. The other fields record what the app asked the system to open. */
export const linking = {};

beforeEach(() => {
  Object.assign(linking, { initialUrl: null, openedUrls: [], settingsOpenCount: 0 });
});

/** Delivers a link to the running app. */
export function receiveLink(url) {
  emitDeviceEvent('url', { url });
  emitExpoEvent('ExpoLinking', 'onURLReceived', { url });
}

jest.unmock('react-native/Libraries/Linking/Linking');

for (const name of ['IntentAndroid', 'LinkingManager']) {
  defineReactModule(name, () => ({
    getInitialURL: async () => linking.initialUrl,
    openURL: async (url) => void linking.openedUrls.push(url),
    openSettings: async () => void linking.settingsOpenCount++,
    addListener() {},
    removeListeners() {},
  }));
}

defineExpoModule('ExpoLinking', () => ({ getLinkingURL: () => linking.initialUrl }));
