import { beforeEach } from '@jest/globals';
import { defineExpoModule, emitExpoEvent } from '../support/native-registry';

/**
 * `reachableOrigin` is the only origin that answers. `requests` lists each attempt's `method`, `path` and `body`.
 * `onResponse(path, httpResponse)` runs before the app gets a response, and can delay it or lose it by throwing.
 */
export const network = {};

beforeEach(() => {
  Object.assign(network, { isOnline: true, requests: [], onResponse: undefined });
});

function getNetworkState() {
  const { isOnline } = network;
  return { type: isOnline ? 'CELLULAR' : 'NONE', isConnected: isOnline, isInternetReachable: isOnline };
}

export function setAirplaneMode(isOn) {
  network.isOnline = !isOn;
  emitExpoEvent('ExpoNetwork', 'onNetworkStateChanged', getNetworkState());
}

defineExpoModule('ExpoNetwork', () => ({ getNetworkStateAsync: async () => getNetworkState() }));
