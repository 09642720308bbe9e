import { Redirect, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { MissingScreen } from '@/ui/missing-screen';

/** Pages of version 1.0.0, to which a bookmark or a tab that updates still leads. */
const PATHS_REPLACED_BY_ORDERS = ['/reorder', '/purchase-orders'];

export default function NotFoundScreen(): ReactNode {
  const client = useAtomValue(clientAtom);
  const pathname = usePathname();
  if (PATHS_REPLACED_BY_ORDERS.includes(pathname)) return <Redirect href="/orders" />;
  return client ? <MissingScreen subject="page" /> : <Redirect href="/sign-in" />;
}
