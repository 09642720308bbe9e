import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useInitialParam, useSavedParam } from '@/ui/use-saved-param';

const MAX_RESTORED_PAGE_COUNT = 10;

/** Keeps the number of loaded pages in the route parameter `pages`, and loads as many again after a reload. */
export function useRestoredPages(result: UseInfiniteQueryResult<InfiniteData<unknown>>): void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = result;
  const loadedCount = data?.pages.length ?? 0;
  const savedCount = Number(useInitialParam('pages')) || 0;
  // It drops to 0 once it is reached, so that another filter starts from its first page.
  const [targetCount, setTargetCount] = useState(Math.min(savedCount, MAX_RESTORED_PAGE_COUNT));
  if (targetCount > 0 && data && (loadedCount >= targetCount || !hasNextPage)) setTargetCount(0);

  useEffect(() => {
    if (loadedCount < targetCount && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [loadedCount, targetCount, hasNextPage, isFetching, isError, fetchNextPage]);

  const pageCount = Math.max(loadedCount, targetCount);
  useSavedParam('pages', pageCount > 1 ? String(pageCount) : undefined);
}
