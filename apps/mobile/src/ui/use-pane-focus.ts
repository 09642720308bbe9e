import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser moves the keyboard's focus between a list and its pane. */
export function usePaneFocus(
  _paneRef: RefObject<View | null>,
  _onClose: (() => void) | undefined,
): (() => void) | undefined {
  return undefined;
}
