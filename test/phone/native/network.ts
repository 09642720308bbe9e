import { beforeEach } from '@jest/globals';
import { defineExpoModule, emitExpoEvent } from '../support/native-registry';

/** `reachableOrigin` is the only origin that answers. `requests` lists the `method` and `path` of each attempt. */
export const network = {};

beforeEach(() => {
  Object.assign(network, { isOnline: true, requests: [] });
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
