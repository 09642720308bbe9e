import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { dispatchScan, isActiveListener, useScanListener, type KeyboardScannerProps } from './scan-listeners';

const REFOCUS_INTERVAL_MS = 150;

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});

/** On a phone, only the input of a `KeyboardScanner` can detect a scan. */
export function useScanDetection(): void {}

/**
 * Receives the scans of a Bluetooth or USB keyboard scanner. React Native delivers hardware keys only to a
 * text input, so a hidden one holds the focus whenever no visible field has it.
 */
export function KeyboardScanner({ onCode }: KeyboardScannerProps): ReactNode {
  const listenerId = useScanListener(onCode);
  const inputRef = useRef<TextInput>(null);
  // The input is never cleared: `clear()` is asynchronous, and would race with the next scan.
  const consumedLengthRef = useRef(0);

  useEffect(() => {
    let wasFocusFree = false;
    const timer = setInterval(() => {
      const isFocusFree = !TextInput.State.currentlyFocusedInput();
      // Two checks in a row, because a field with `autoFocus` reports its focus some frames after it mounts.
      if (isFocusFree && wasFocusFree && isActiveListener(listenerId)) inputRef.current?.focus();
      wasFocusFree = isFocusFree;
    }, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [listenerId]);

  function submitNewText(text: string): void {
    const code = text.slice(consumedLengthRef.current);
    consumedLengthRef.current = text.length;
    if (code.trim() !== '') dispatchScan(code);
  }

  function followDeletion(text: string): void {
    consumedLengthRef.current = Math.min(consumedLengthRef.current, text.length);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-hidden
      caretHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={followDeletion}
      onSubmitEditing={({ nativeEvent }) => submitNewText(nativeEvent.text)}
      style={styles.hidden}
    />
  );
}
