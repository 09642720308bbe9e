import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { SignedInShell } from '@/features/shell/signed-in-shell';

// Keeps Home under a screen that is opened directly by its address.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  return useAtomValue(clientAtom) ? <SignedInShell /> : null;
}
