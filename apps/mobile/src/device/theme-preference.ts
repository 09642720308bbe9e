import type { ThemePreference } from '@/ui/theme';
import { keyValueStore } from './key-value-store';

const THEME_KEY = 'theme';

export async function loadThemePreference(): Promise<ThemePreference> {
  const value = await keyValueStore.getItem(THEME_KEY);
  return value === 'light' || value === 'dark' ? value : 'system';
}

export function saveThemePreference(preference: ThemePreference): Promise<void> {
  return keyValueStore.setItem(THEME_KEY, preference);
}
