import { useLayoutEffect, useRef, type RefObject } from 'react';

interface ScrollableList {
  scrollToOffset(options: { offset: number; animated: boolean }): void;
}

/** Returns the ref for a list, which then scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<List extends ScrollableList>(
  resetKey: string | undefined,
): RefObject<List | null> {
  const listRef = useRef<List>(null);
  const previousKeyRef = useRef(resetKey);
  useLayoutEffect(() => {
    if (previousKeyRef.current !== resetKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    previousKeyRef.current = resetKey;
  }, [resetKey]);
  return listRef;
}
