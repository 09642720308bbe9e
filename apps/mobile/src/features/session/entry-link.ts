import { parseCodeFragment, type MailedCode } from '@fti/domain/accounts/code-link';
import { useLocalSearchParams } from 'expo-router';

/** Returns the address of a signed-out screen with `email` filled in. */
export function buildEntryHref(path: string, email: string): string {
  return email === '' ? path : `${path}#${encodeURIComponent(email)}`;
}

/** Returns the email and code in the screen's address. A missing one is the empty string. */
export function useLinkedCode(): MailedCode {
  return parseCodeFragment(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '');
}
