import { QueryClient, useQuery } from '@tanstack/react-query';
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

/** Reads a GET route for data that is not kept on the device. */
export function useServerQuery<Result>(
  path: string,
  query: Record<string, string | undefined> = {},
): ServerQuery<Result> {
  const { api } = useClient();
  const { data, error, refetch } = useQuery({
    queryKey: [path, query],
    queryFn: () => api.request<Result>(path, { query }),
  });
  return { data, error: error ? describeError(error) : undefined, refetch: () => void refetch() };
}
