import { router } from 'expo-router';

/** Goes back, or to Home when the screen was opened directly by its address. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and shows Home. */
export function navigateHome(): void {
  router.dismissTo('/');
}
