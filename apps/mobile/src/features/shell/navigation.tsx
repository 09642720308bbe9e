import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import { Sidebar, TabBar, type NavigationItem } from '@/ui/navigation-bars';
import { useIsDesk } from '@/ui/theme';
import { HOME, SEARCH, SETTINGS, type Destination } from './destinations';

/** Closes the screens above the tabs first, so the stack does not grow with every use of the sidebar. */
function openDestination(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

function useNavigationItems(destinations: Destination[]): NavigationItem[] {
  const pathname = usePathname();
  const rejectionCount = listOwnOpenRejections(useSnapshot()).length;
  return destinations.map((destination) => ({
    ...destination,
    isCurrent: pathname === destination.href || pathname.startsWith(`${destination.href}/`),
    alertCount: destination === SETTINGS ? rejectionCount : 0,
    onPress: () => openDestination(destination.href),
  }));
}

export function AppTabBar(): ReactNode {
  const items = useNavigationItems([HOME, SEARCH, SETTINGS]);
  return useIsDesk() ? null : <TabBar items={items} />;
}

export function AppSidebar(): ReactNode {
  const items = useNavigationItems([HOME, SEARCH, SETTINGS]);
  return useIsDesk() ? <Sidebar items={items} /> : null;
}
