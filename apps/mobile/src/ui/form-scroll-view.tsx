import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';
import { FieldContainersContext, useFieldContainer } from './focused-field';
import { ScrollViewContext } from './scroll-target';
import { useIsKeyboardOpen } from './window-space';

/** React Native and react-native-web both have this method, but the TypeScript declarations omit it. */
type ScrollViewWithContent = ScrollView & { getInnerViewRef: () => View | null };

/** While the keyboard is open, keeps the focused field in the middle, with room for its label and its error. */
export function FormScrollView({
  ref,
  onLayout,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { containerIds, focusedFieldRef } = useFieldContainer();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [visibleHeight, setVisibleHeight] = useState(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    const contentView = (scrollViewRef.current as ScrollViewWithContent | null)?.getInnerViewRef();
    if (!isKeyboardOpen || !contentView) return;
    focusedFieldRef?.current?.measureLayout(contentView, (_left, top, _width, height) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(top + (height - visibleHeight) / 2, 0),
        animated: false,
      }),
    );
  }, [focusedFieldRef, isKeyboardOpen, visibleHeight]);

  function handleLayout(event: LayoutChangeEvent): void {
    setVisibleHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <FieldContainersContext value={containerIds}>
      <ScrollViewContext value={scrollViewRef}>
        <ScrollView
          {...props}
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={handleLayout}
        />
      </ScrollViewContext>
    </FieldContainersContext>
  );
}
