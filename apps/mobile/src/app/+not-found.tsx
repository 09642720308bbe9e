import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { MissingScreen } from '@/ui/missing-screen';

export default function NotFoundScreen(): ReactNode {
  return useAtomValue(clientAtom) ? <MissingScreen subject="page" /> : <Redirect href="/sign-in" />;
}
