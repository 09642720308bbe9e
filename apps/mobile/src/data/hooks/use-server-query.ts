import {
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeError } from '../errors';
import { useClient } from './use-client';

/** Creates the cache of online reads for one session. Reads on screen refresh after a sync that changed rows. */
export function useSessionQueryClient(): QueryClient {
  const { replica, sync } = useClient();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );
  useEffect(() => {
    let syncedSnapshot: unknown = replica.snapshot.getValue();
    return sync.status.subscribe(() => {
      // A failure forgets the snapshot, so the first success after it also refreshes.
      const snapshot = sync.status.getValue().error ? undefined : replica.snapshot.getValue();
      if (snapshot && snapshot !== syncedSnapshot) void queryClient.invalidateQueries();
      syncedSnapshot = snapshot;
    });
  }, [queryClient, replica, sync]);
  return queryClient;
}

export interface ServerQuery<Result> {
  /** Undefined while the first read is loading or has failed. */
  data: Result | undefined;
  error: string | undefined;
  refetch: () => void;
}

/** Reduces a TanStack Query result to what screens use, with its error worded for the user. */
export function toServerQuery<Result>({
  data,
  error,
  refetch,
}: {
  data: Result | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}): ServerQuery<Result> {
  return { data, error: error ? describeError(error) : undefined, refetch: () => void refetch() };
}

/** Reads a GET route for data that is not kept on the device. */
export function useServerQuery<Result>(
  path: string,
  query: Record<string, string | undefined> = {},
  { refetchInterval }: { refetchInterval?: number } = {},
): ServerQuery<Result> {
  const { api } = useClient();
  const result = useQuery({
    queryKey: [path, query],
    queryFn: () => api.request<Result>(path, { query }),
    refetchInterval,
  });
  return toServerQuery(result);
}

/** Reads a GET route a page at a time. Each page's `next_before` is the next request's `before`. */
export function useServerPages<Page extends { next_before?: string | null }>(
  path: string,
  query: Record<string, string | undefined> = {},
  { enabled = true }: { enabled?: boolean } = {},
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const { api } = useClient();
  return useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam }) => api.request<Page>(path, { query: { ...query, before: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_before,
    enabled,
  });
}

export interface PagedServerQuery<Item> extends ServerQuery<Item[]> {
  isLoadingMore: boolean;
  /** Undefined once the last page is loaded. */
  loadMore: (() => void) | undefined;
}

/** `items` are those of the pages in `result`. */
export function toPagedServerQuery<Item>(
  result: UseInfiniteQueryResult,
  items: Item[] | undefined,
): PagedServerQuery<Item> {
  return {
    ...toServerQuery({ data: items, error: result.error, refetch: result.refetch }),
    isLoadingMore: result.isFetchingNextPage,
    loadMore: result.hasNextPage ? () => void result.fetchNextPage() : undefined,
  };
}
