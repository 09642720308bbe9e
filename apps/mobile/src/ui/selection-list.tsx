import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Column, Divider } from './layout';

interface SelectionListProps<Item> {
  items: readonly Item[];
  selectedId: string | undefined;
  /** Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A virtualized list that keeps its selected row centred, also when the list is resized. It fills its parent. */
export function SelectionList<Item extends { id: string }>({
  items,
  selectedId,
  renderItem,
  empty,
}: SelectionListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);
  const selectedIndex = items.findIndex((item) => item.id === selectedId);

  useEffect(() => {
    if (!isLoaded || selectedIndex === -1) return;
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [isLoaded, height, selectedIndex]);

  return (
    <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={empty}
        onLoad={() => setIsLoaded(true)}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}
