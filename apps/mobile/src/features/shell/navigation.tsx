import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshotSelector } from '@/data/hooks/use-client';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import { Sidebar, TabBar, type NavigationItem } from '@/ui/navigation-bars';
import { useIsDesk } from '@/ui/theme';
import { findCurrentDestination, HOME, MANAGE, SEARCH, SETTINGS } from './destinations';
import { listManageDestinations, MANAGER_DESTINATIONS } from './manager-destinations';
import { openSidebarPage } from './sidebar-history';

function openTab(href: string): void {
  router.navigate(href);
}

function useNavigationItems(isSidebar: boolean): NavigationItem[] {
  const pathname = usePathname();
  const isManager = useSnapshotSelector(({ actor }) => actor.role === 'manager');
  const rejectionCount = useSnapshotSelector((snapshot) => listOwnOpenRejections(snapshot).length);
  const managerDestinations = isManager ? [...(isSidebar ? MANAGER_DESTINATIONS : []), MANAGE] : [];
  const destinations = [HOME, SEARCH, ...managerDestinations, SETTINGS];
  const currentDestination = findCurrentDestination(
    destinations,
    isManager ? listManageDestinations() : [],
    pathname,
  );
  return destinations.map((destination) => ({
    ...destination,
    isCurrent: destination === currentDestination,
    alertCount: destination === SETTINGS ? rejectionCount : 0,
    onOpen: isSidebar ? openSidebarPage : openTab,
  }));
}

export function AppTabBar(): ReactNode {
  const items = useNavigationItems(false);
  return useIsDesk() ? null : <TabBar items={items} />;
}

export function AppSidebar(): ReactNode {
  const items = useNavigationItems(true);
  return useIsDesk() ? <Sidebar items={items} /> : null;
}
