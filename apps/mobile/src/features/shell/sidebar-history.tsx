import { router } from 'expo-router';
import type { ReactNode } from 'react';

/** Android's Back visits each tab at most once. */
export const TAB_BACK_BEHAVIOR = 'history';

/** On a tablet, the sidebar works like tabs: it closes the screens above them, so Android's Back leads to Home. */
export function openSidebarPage(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** Only a browser keeps the screens that were left through the sidebar. */
export function HistoryEntry({ children }: { children: ReactNode }): ReactNode {
  return children;
}
