import { router, useFocusEffect, useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Observable } from '@/data/observable';
import { ListPositionContext } from '@/ui/list-contexts';
import { useInitialParam, useSavedParam } from '@/ui/use-saved-param';

/** A browser's Back retraces every visit to a tab. */
export const TAB_BACK_BEHAVIOR = 'fullHistory';

/** Every route in the stack slows each navigation a little, so the stack is emptied after this many pages. */
const MAX_PAGE_COUNT = 100;

const openedPageCount = new Observable(0);

/** Opens `href` on top of the stack, which the router mirrors as the browser's history. */
export function openSidebarPage(href: string): void {
  if (href !== location.pathname) {
    const pageCount = openedPageCount.getValue() + 1;
    openedPageCount.setValue(pageCount);
    if (pageCount % MAX_PAGE_COUNT === 0 && router.canDismiss()) router.dismissAll();
  }
  router.navigate(href);
}

/** Keeps the key of the first visible row in the route parameter `row`. */
function ListPositionProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [{ key, isRestored }, setRow] = useState({ key: useInitialParam('row'), isRestored: true });
  // The list of a covered screen has no height, so its visible rows mean nothing.
  const [saveKey] = useState(() => (newKey: string | undefined) => {
    if (navigation.isFocused()) setRow({ key: newKey, isRestored: false });
  });
  const restoredKey = isRestored ? key : undefined;
  const position = { restoredKey, saveKey };
  useSavedParam('row', key);
  return <ListPositionContext value={position}>{children}</ListPositionContext>;
}

/**
 * Unmounts a screen that was left through the sidebar, so that it reads nothing from the server and holds no stale
 * copy of a draft. Back mounts it again from its address, like a reload.
 */
export function HistoryEntry({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [wasLeft, setWasLeft] = useState(false);
  useEffect(() => openedPageCount.subscribe(() => setWasLeft(true)), []);
  useFocusEffect(useCallback(() => setWasLeft(false), []));
  return wasLeft && !isFocused ? null : <ListPositionProvider>{children}</ListPositionProvider>;
}
