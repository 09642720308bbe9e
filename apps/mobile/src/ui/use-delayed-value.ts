import { useEffect, useState } from 'react';

/**
 * Returns `value` one task late, so a keystroke is drawn before the list that it filters. `useDeferredValue`
 * is unsafe for that: FlashList adopts new data during a render that React may interrupt.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}
