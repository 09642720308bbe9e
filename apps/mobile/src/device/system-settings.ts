import { Linking, Platform } from 'react-native';

/** Opens this app's page in the system settings. Undefined in a browser, which lets no page do that. */
export const openSystemSettings: (() => void) | undefined =
  Platform.OS === 'web' ? undefined : () => void Linking.openSettings();
