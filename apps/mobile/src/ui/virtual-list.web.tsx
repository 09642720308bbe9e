import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Column } from './layout';
import { toCommonListProps, type VirtualListProps } from './virtual-list-props';

/** About what a phone shows. The rest follow in the next frames. */
const INITIAL_ROW_COUNT = 7;
/** In screen heights: the visible one, and one on each side. */
const WINDOW_SIZE = 3;

/** FlashList's recycling leaves rows out of order in the DOM, whose order keyboards and screen readers follow. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <Column fill>
      <FlatList
        {...toCommonListProps(props)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
      />
    </Column>
  );
}
