import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSnapshotSelector } from '@/data/hooks/use-client';
import { ScreenFocusContext } from '@/data/hooks/use-observable';
import { Observable } from '@/data/observable';
import { FirstFrameProvider } from '@/ui/first-frame';
import { IsSidebarPageContext } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { isManagerDestination } from './manager-destinations';
import { HistoryEntry } from './sidebar-history';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Provides the focus as an observable, so that losing it renders nothing in the screen. */
function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [focus] = useState(() => new Observable(isFocused));
  useLayoutEffect(() => focus.setValue(isFocused), [focus, isFocused]);
  return <ScreenFocusContext value={focus}>{children}</ScreenFocusContext>;
}

function SidebarPageProvider({ route, children }: ScreenLayoutProps): ReactNode {
  const isManager = useSnapshotSelector(({ actor }) => actor.role === 'manager');
  const isSidebarPage = useIsDesk() && isManager && isManagerDestination(route.name);
  return <IsSidebarPageContext value={isSidebarPage}>{children}</IsSidebarPageContext>;
}

/** The `screenLayout` of every signed-in navigator. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  // The tabs are a navigator, whose screens each get this layout.
  if (route.name === '(tabs)') return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
  return (
    <HistoryEntry>
      <ScreenFocusProvider>
        <SidebarPageProvider route={route}>
          <FirstFrameProvider>{children}</FirstFrameProvider>
        </SidebarPageProvider>
      </ScreenFocusProvider>
    </HistoryEntry>
  );
}
