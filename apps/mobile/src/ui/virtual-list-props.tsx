import type { ReactElement } from 'react';
import { PendingContent, useIsFirstFrame } from './first-frame';
import { Column, Divider } from './layout';

export interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item) => ReactElement;
  /** Shown when there are no items: an empty, loading or error state. */
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** The list scrolls to its top whenever this changes. Unlike a new `key`, it keeps the mounted views. */
  scrollResetKey?: string;
}

/** The props that FlashList and FlatList have in common. */
interface CommonListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item }) => ReactElement;
  ListEmptyComponent: ReactElement;
  ListHeaderComponent: ReactElement | undefined;
  ListFooterComponent: ReactElement | undefined;
  keyboardShouldPersistTaps: 'handled';
}

/** In a sheet's first frame, the list has only its header. */
export function useCommonListProps<Item>(props: VirtualListProps<Item>): CommonListProps<Item> {
  const isFirstFrame = useIsFirstFrame();
  return {
    data: isFirstFrame ? [] : props.items,
    keyExtractor: props.getKey,
    renderItem: ({ item }) => (
      <>
        {props.renderItem(item)}
        <Divider />
      </>
    ),
    // FlatList passes `onLayout` to this element, which a fragment does not accept.
    ListEmptyComponent: <Column>{isFirstFrame ? <PendingContent /> : props.empty}</Column>,
    ListHeaderComponent: props.header,
    ListFooterComponent: isFirstFrame ? undefined : props.footer,
    keyboardShouldPersistTaps: 'handled',
  };
}
