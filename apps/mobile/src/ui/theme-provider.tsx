import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { STYLE_TEXT_SCALE } from './style-text-scale';
import { ColorsContext, themePreferenceAtom } from './theme';
import { DARK_COLORS, LIGHT_COLORS, SIZE } from './tokens';
import { IsLargeTextContext } from './use-text-size';

const LARGE_TEXT_SCALE = 1.5;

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
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale * STYLE_TEXT_SCALE >= LARGE_TEXT_SCALE && width < SIZE.dialogWidth;
  return (
    <NavigationThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
      <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
        <IsLargeTextContext value={isLargeText}>{children}</IsLargeTextContext>
      </ColorsContext>
    </NavigationThemeProvider>
  );
}
