import { useEffect, useState } from 'react';

/**
 * Returns `value` one task or `delayMs` late, so a keystroke is drawn before the list that it filters. `useDeferredValue`
 * is unsafe for that: FlashList adopts new data during a render that React may interrupt.
 */
export function useDelayedValue<Value>(value: Value, delayMs = 0): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return delayedValue;
}
