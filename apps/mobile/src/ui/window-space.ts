import { useAtomValue } from 'jotai';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isKeyboardOpenAtom } from './keyboard-state';
import { useIsDesk } from './theme';
import { SIZE } from './tokens';

export function useIsKeyboardOpen(): boolean {
  return useAtomValue(isKeyboardOpenAtom);
}

/** Whether a small phone or the keyboard leaves too little height for a full-size header and footer. */
export function useIsShortWindow(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return useIsKeyboardOpen() || (!isDesk && height - top - bottom < SIZE.shortBreakpoint);
}

/** Returns the bottom safe-area inset, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardOpen() ? 0 : bottom;
}

/** True in the header and the footer of a short window, where controls and the text scale are smaller. */
export const IsCompactContext = createContext(false);

export function useIsCompact(): boolean {
  return useContext(IsCompactContext);
}
