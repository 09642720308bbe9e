import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import { Sidebar, TabBar, type NavigationItem } from '@/ui/navigation-bars';
import { useIsDesk } from '@/ui/theme';
import {
  findCurrentDestination,
  HOME,
  MANAGE,
  MANAGER_DESTINATIONS,
  SEARCH,
  SETTINGS,
  type Destination,
} from './destinations';
import { openSidebarPage } from './sidebar-history';

function openTab(href: string): void {
  router.navigate(href);
}

function useNavigationItems(
  managerDestinations: Destination[],
  onOpen: (href: string) => void,
): NavigationItem[] {
  const pathname = usePathname();
  const snapshot = useSnapshot();
  const rejectionCount = listOwnOpenRejections(snapshot).length;
  const destinations = [
    HOME,
    SEARCH,
    ...(snapshot.actor.role === 'manager' ? managerDestinations : []),
    SETTINGS,
  ];
  const currentDestination = findCurrentDestination(destinations, pathname);
  return destinations.map((destination) => ({
    ...destination,
    isCurrent: destination === currentDestination,
    alertCount: destination === SETTINGS ? rejectionCount : 0,
    onOpen,
  }));
}

export function AppTabBar(): ReactNode {
  const items = useNavigationItems([MANAGE], openTab);
  return useIsDesk() ? null : <TabBar items={items} />;
}

export function AppSidebar(): ReactNode {
  const items = useNavigationItems([...MANAGER_DESTINATIONS, MANAGE], openSidebarPage);
  return useIsDesk() ? <Sidebar items={items} /> : null;
}
