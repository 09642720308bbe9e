import { atom } from 'jotai';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { LIGHT_COLORS, SIZE, type Colors } from './tokens';

export type ThemePreference = 'system' | 'light' | 'dark';

export const themePreferenceAtom = atom<ThemePreference>('system');

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Whether the window is wide enough for the sidebar, tables and a list beside its detail. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= SIZE.deskBreakpoint;
}
