import { Platform } from 'react-native';
import { isTouchScreen } from '@/ui/browser-keys';
import appConfig from '../../app.json';

export const IS_BROWSER = Platform.OS === 'web';

export function isPhoneBrowser(): boolean {
  return IS_BROWSER && isTouchScreen();
}

/**
 * Browsers only. Opens the installed app at `href`, which starts with a slash. An https link could do so only for
 * a host that was named when the app was built.
 */
export function openPhoneApp(href: string): void {
  // `Linking.openURL` would leave an empty tab behind.
  window.location.assign(`${appConfig.expo.scheme}:/${href}`);
}
