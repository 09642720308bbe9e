import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { FailedScreen } from '@/features/shell/failed-screen';
import { SignedInShell } from '@/features/shell/signed-in-shell';
import { useUpdateToast } from '@/features/shell/use-update-toast';

export const unstable_settings = {
  // Keeps Home under a screen that is opened directly by its address.
  anchor: '(tabs)',
  screenErrorBoundary: FailedScreen,
};

export default function SignedInLayout(): ReactNode {
  useUpdateToast();
  return useAtomValue(clientAtom) ? <SignedInShell /> : null;
}
