import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { Observable } from '../observable';

/** Whether the enclosing screen is the one on top. It is always true outside a screen. */
export const ScreenFocusContext = createContext(new Observable(true));

/**
 * Renders again when the result of `select` changes, which must be a primitive or keep its identity. A covered
 * screen stays mounted, so it skips those renders and catches up before it is shown again.
 */
export function useObservableSelector<Value, Result>(
  observable: Observable<Value>,
  select: (value: Value) => Result,
): Result {
  const isFocused = useContext(ScreenFocusContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      function notifyIfFocused(): void {
        if (isFocused.getValue()) listener();
      }
      const subscriptions = [observable.subscribe(notifyIfFocused), isFocused.subscribe(notifyIfFocused)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [observable, isFocused],
  );
  return useSyncExternalStore(subscribe, () => select(observable.getValue()));
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useObservableSelector(observable, (value) => value);
}
