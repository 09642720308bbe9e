import { parseCodeFragment, type MailedCode } from '@fti/domain/accounts/code-link';
import { useLocalSearchParams } from 'expo-router';
import {
  IS_SERVER_ADDRESS_EDITABLE,
  normalizeServerAddress,
  validateServerAddress,
} from '@/device/server-address';

/** Returns the address of a signed-out screen with `email` filled in. */
export function buildEntryHref(path: string, email: string): string {
  return email === '' ? path : `${path}#${encodeURIComponent(email)}`;
}

/** Returns the email and code in the screen's address. A missing one is the empty string. */
export function useLinkedCode(): MailedCode {
  return parseCodeFragment(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '');
}

/** Returns the server that the screen's address names, if it is valid. A browser always keeps its own. */
export function useLinkedServerUrl(): string | undefined {
  const { server } = useLocalSearchParams();
  if (!IS_SERVER_ADDRESS_EDITABLE || typeof server !== 'string' || validateServerAddress(server))
    return undefined;
  return normalizeServerAddress(server);
}
