import { createContext, useContext, useRef, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

/** The scroll view of the enclosing `FormScrollView`. */
export const ScrollViewContext = createContext<RefObject<ScrollView | null> | undefined>(undefined);

/** Scrolls the enclosing `FormScrollView` to `children`, if `isActive` is true at their first layout. */
export function ScrollTarget({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactNode {
  const scrollViewRef = useContext(ScrollViewContext);
  const viewRef = useRef<View>(null);
  const isLaidOutRef = useRef(false);

  function scrollOnFirstLayout(): void {
    if (isLaidOutRef.current) return;
    isLaidOutRef.current = true;
    const scrollView = scrollViewRef?.current;
    const scrollHost = scrollView?.getNativeScrollRef();
    if (!isActive || !scrollHost) return;
    viewRef.current?.measureLayout(scrollHost, (_x, y) => scrollView?.scrollTo({ y }));
  }

  return (
    <View ref={viewRef} onLayout={scrollOnFirstLayout}>
      {children}
    </View>
  );
}
