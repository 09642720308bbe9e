import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { SignedInShell } from '@/features/shell/signed-in-shell';
import { useUpdateToast } from '@/features/shell/use-update-toast';

// Keeps Home under a screen that is opened directly by its address.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  useUpdateToast();
  return useAtomValue(clientAtom) ? <SignedInShell /> : null;
}
