import { Platform } from 'react-native';
import { keyValueStore } from './key-value-store';

const SERVER_ADDRESS_KEY = 'server_address';

/** The web app talks to the server that it came from. A phone can be pointed at any server. */
export const IS_SERVER_ADDRESS_EDITABLE = Platform.OS !== 'web';

export async function loadServerAddress(): Promise<string> {
  const builtInAddress = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!IS_SERVER_ADDRESS_EDITABLE) return builtInAddress ?? window.location.origin;
  return (await keyValueStore.getItem(SERVER_ADDRESS_KEY)) ?? builtInAddress ?? '';
}

export function validateServerAddress(text: string): string | undefined {
  const isValid = /^(https?:\/\/)?([a-z\d.-]+|\[[\da-f:]+\])(:\d+)?\/*$/i.test(text.trim());
  return isValid ? undefined : 'Enter an address like stock.company.com';
}

/** Returns the address as an origin, with https assumed. Each spelling would otherwise get its own store. */
export function normalizeServerAddress(text: string): string {
  const address = text.trim().toLowerCase().replace(/\/+$/, '');
  return /^https?:\/\//.test(address) ? address : `https://${address}`;
}

/** Stores the normalized address, and returns it. */
export async function saveServerAddress(text: string): Promise<string> {
  const serverUrl = normalizeServerAddress(text);
  await keyValueStore.setItem(SERVER_ADDRESS_KEY, serverUrl);
  return serverUrl;
}
