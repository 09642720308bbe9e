import { GROUP_SEPARATOR } from '@fti/domain/codes/barcode-gs1';
import { ScanKeyDetector } from '@fti/domain/codes/barcode-keys';
import { useEffect, type ReactNode } from 'react';
import {
  dispatchScan,
  hasUncoveredListener,
  useScanListener,
  type KeyboardScannerProps,
} from './scan-listeners';

const detector = new ScanKeyDetector();
/** Undefined when the current burst did not start in a text field. */
let restoreField: (() => void) | undefined;

/** If `target` is a text field, returns a function that restores its present text and selection. */
function saveField(target: EventTarget | null): (() => void) | undefined {
  if (!(target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement)) return undefined;
  const { value, selectionStart, selectionEnd } = target;
  return () => {
    // React wraps the element's own `value` setter, and reports no change for a value set through it.
    Reflect.set(Object.getPrototypeOf(target) as object, 'value', value, target);
    target.dispatchEvent(new Event('input', { bubbles: true }));
    if (selectionStart !== null) target.setSelectionRange(selectionStart, selectionEnd);
  };
}

function handleKeyDown(event: KeyboardEvent): void {
  // Scanners type the separator of GS1 fields as Ctrl+].
  const key = event.ctrlKey && event.key === ']' ? GROUP_SEPARATOR : event.key;
  // Autofill dispatches keydown events that have no key.
  if (event.repeat || !key) return;
  const meaning = detector.classifyKey(key, event.timeStamp);
  if (meaning.kind === 'firstCharacter') restoreField = saveField(event.target);

  // Outside a field, a space in the code would press the focused button.
  const isStrayCharacter = meaning.kind === 'nextCharacter' && !restoreField;
  if (isStrayCharacter || meaning.kind === 'scan' || meaning.kind === 'scanSuffix') {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  if (meaning.kind === 'scan') {
    const isQuantityField = event.target instanceof HTMLInputElement && event.target.inputMode === 'decimal';
    const staysInField = restoreField && !isQuantityField && !hasUncoveredListener();
    if (staysInField) return;
    restoreField?.();
    dispatchScan(meaning.code);
  }
}

/**
 * Tells the keys of a Bluetooth or USB scanner from a person's, on every screen. A scan presses no button, submits no
 * form and fills no quantity. Without an uncovered `KeyboardScanner`, its code stays in the focused text field.
 */
export function useScanDetection(): void {
  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}

/** Receives the scans, wherever the focus is. What a scan typed into a field is taken out again. */
export function KeyboardScanner({ onCode }: KeyboardScannerProps): ReactNode {
  useScanListener(onCode);
  return null;
}
