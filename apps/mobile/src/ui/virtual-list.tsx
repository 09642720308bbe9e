import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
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
}

// FlashList otherwise scrolls to follow the first visible row, which hides rows added at the top.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A list of any length. It fills its parent and renders only the visible rows. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
}: VirtualListProps<Item>): ReactNode {
  return (
    <Column fill>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          <>
            {renderItem(item)}
            <Divider />
          </>
        )}
        ListEmptyComponent={empty}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}
