import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ColorsContext, themePreferenceAtom } from './theme';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

// The navigator paints its own background during transitions.
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};
const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <NavigationThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
      <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>{children}</ColorsContext>
    </NavigationThemeProvider>
  );
}
