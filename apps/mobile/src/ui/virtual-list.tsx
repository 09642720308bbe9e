import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Column } from './layout';
import { useScrollReset } from './use-scroll-reset';
import { useCommonListProps, type VirtualListProps } from './virtual-list-props';

// FlashList otherwise scrolls to follow the first visible row, which hides rows added at the top.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A list of any length. It fills its parent and renders only the visible rows. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const listRef = useScrollReset<FlashListRef<Item>>(props.scrollResetKey);
  const listProps = useCommonListProps(props);
  return (
    <Column fill>
      <FlashList ref={listRef} {...listProps} maintainVisibleContentPosition={KEEP_SCROLL_OFFSET} />
    </Column>
  );
}
