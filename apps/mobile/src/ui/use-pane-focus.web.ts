import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/**
 * Returns a function that moves the focus from a list's row to the pane of `paneRef`. Escape calls `onClose`, and
 * returns the focus to that row.
 */
export function usePaneFocus(paneRef: RefObject<View | null>, onClose: (() => void) | undefined): () => void {
  const navigation = useNavigation();
  const rowRef = useRef<Element>(null);

  const handleKeyDown = useEffectEvent(({ key, repeat }: KeyboardEvent) => {
    if (key !== 'Escape' || repeat || !navigation.isFocused()) return;
    const isSheetOpen = document.querySelector('[aria-modal]') !== null;
    if (isSheetOpen) return;
    onClose?.();
    if (rowRef.current instanceof HTMLElement) rowRef.current.focus();
    rowRef.current = null;
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    // A text input stops the propagation of its keys.
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, []);

  return useCallback(() => {
    rowRef.current = document.activeElement;
    paneRef.current?.focus();
  }, [paneRef]);
}
