import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScreenFocusContext } from '@/data/hooks/use-observable';
import { Observable } from '@/data/observable';

/** Provides the focus as an observable, so that losing it renders nothing in the screen. */
function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [focus] = useState(() => new Observable(isFocused));
  useLayoutEffect(() => focus.setValue(isFocused), [focus, isFocused]);
  return <ScreenFocusContext value={focus}>{children}</ScreenFocusContext>;
}

/** The `screenLayout` of every signed-in navigator. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
