import type { CountPage, CountSummary } from '@fti/domain/wire/counts';
import { useInfiniteQuery } from '@tanstack/react-query';
import { describeError } from '@/data/errors';
import { useClient } from '@/data/hooks/use-client';

export interface CountPages {
  /** Newest first. Undefined while the first page is loading or has failed. */
  counts: CountSummary[] | undefined;
  error: string | undefined;
  refetch: () => void;
  isLoadingMore: boolean;
  /** Undefined once the oldest count is loaded. */
  loadMore: (() => void) | undefined;
}

export function useCountPages(locationId: string | undefined): CountPages {
  const { api } = useClient();
  const query = useInfiniteQuery({
    queryKey: ['counts', locationId],
    queryFn: ({ pageParam }) =>
      api.request<CountPage>('/api/counts', { query: { location_id: locationId, before: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_before,
  });
  return {
    counts: query.data?.pages.flatMap((page) => page.counts),
    error: query.error ? describeError(query.error) : undefined,
    refetch: () => void query.refetch(),
    isLoadingMore: query.isFetchingNextPage,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}
