import { useCallback, useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, InteractionManager, type ViewToken } from 'react-native';
import { Column } from './layout';
import { ListPositionContext } from './list-contexts';
import { useScrollReset } from './use-scroll-reset';
import { useCommonListProps, type VirtualListProps } from './virtual-list-props';

/** About what a phone shows. The rest follow in the next frames. */
const INITIAL_ROW_COUNT = 7;
/** In screen heights: the visible one, and one on each side. */
const WINDOW_SIZE = 3;

/** Rows differ in height, so every row above a restored one is rendered to find its offset. */
const MAX_RESTORED_INDEX = 500;
/** Enough rows under a restored one to fill a desk's window, so that it can scroll to the top. */
const DESK_ROW_COUNT = 25;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

const RENDER_DEADLINE_MS = 50;

// Without a deadline, FlatList adds rows in an idle callback, which a busy browser never runs while the wheel turns.
// eslint-disable-next-line @typescript-eslint/no-deprecated -- The types are those of React Native, not of react-native-web.
InteractionManager.setDeadline(RENDER_DEADLINE_MS);

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView();
}

/** FlashList's recycling leaves rows out of order in the DOM, whose order keyboards and screen readers follow. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { items, getKey } = props;
  const { restoredKey, saveKey } = useContext(ListPositionContext) ?? {};
  const listRef = useScrollReset<FlatList<Item>>(props.scrollResetKey);
  const hasScrolledRef = useRef(false);
  const isRestoredItem = (item: Item): boolean => getKey(item) === restoredKey;
  const restoredIndex = restoredKey ? items.slice(0, MAX_RESTORED_INDEX).findIndex(isRestoredItem) : -1;

  // Of the lists on one screen, only one that was scrolled may overwrite the saved position.
  const savePosition = useCallback(
    ({ viewableItems: [firstRow] }: { viewableItems: ViewToken[] }) => {
      if (firstRow && hasScrolledRef.current) saveKey?.(firstRow.index === 0 ? undefined : firstRow.key);
    },
    [saveKey],
  );

  function renderItem(item: Item): ReactElement {
    return (
      <>
        {restoredIndex > 0 && isRestoredItem(item) && <div ref={scrollToElement} />}
        {props.renderItem(item)}
      </>
    );
  }

  const listProps = useCommonListProps({ ...props, renderItem });
  return (
    <Column fill>
      <FlatList
        ref={listRef}
        {...listProps}
        initialNumToRender={restoredIndex > 0 ? restoredIndex + DESK_ROW_COUNT : INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={savePosition}
        onScroll={() => (hasScrolledRef.current = true)}
      />
    </Column>
  );
}
