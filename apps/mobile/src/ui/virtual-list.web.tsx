import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Column, Divider } from './layout';
import type { VirtualListProps } from './virtual-list';

const INITIAL_ROW_COUNT = 16;
/** In screen heights: the visible one, and one on each side. */
const WINDOW_SIZE = 3;

/** FlashList's recycling leaves rows out of order in the DOM, whose order keyboards and screen readers follow. */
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
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          <>
            {renderItem(item)}
            <Divider />
          </>
        )}
        ListEmptyComponent={<Column>{empty}</Column>}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}
