import type { InvestigationPage, MovementFilter } from '@fti/domain/wire/history';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { describeError } from '@/data/errors';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { mergeServerRows, toMovementEntry, type MovementEntry } from '@/data/queries/movements';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeMovementDetails } from '@/shared/stock/movement-list';

export interface InvestigationEntry extends MovementEntry {
  description: string;
  isReviewed: boolean;
  /** What the bin held after the movement. Undefined unless the filter selects bins. */
  balance: number | undefined;
}

export interface Investigation {
  /** Newest first. Undefined until the first page has loaded. */
  entries: InvestigationEntry[] | undefined;
  error: string | undefined;
  refetch: () => void;
  isLoadingMore: boolean;
  /** Undefined once the oldest movement is loaded. */
  loadMore: (() => void) | undefined;
}

function listEntries(snapshot: Snapshot, page: InvestigationPage): InvestigationEntry[] {
  const { movements, reversals, issues, movement_reviews, balances } = page;
  const rows = mergeServerRows(snapshot, {
    movements: [...movements, ...reversals],
    issues,
    movement_reviews,
  });
  return movements.map((movement) => {
    const entry = toMovementEntry(rows, movement);
    return {
      ...entry,
      description: describeMovementDetails(rows, entry),
      balance: balances[movement.id],
      isReviewed: rows.getRow('movement_reviews', movement.id) !== undefined,
    };
  });
}

/** Reads the organization's movements that match `filter` from the server, a page at a time. */
export function useInvestigation(filter: MovementFilter): Investigation {
  const snapshot = useSnapshot();
  const { api } = useClient();
  const { data, error, refetch, isFetchingNextPage, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['investigation', filter],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) =>
      api.request<InvestigationPage>('/api/investigation', { query: { ...filter, before: pageParam } }),
    getNextPageParam: (page) => page.next_before,
  });
  return {
    entries: useMemo(() => data?.pages.flatMap((page) => listEntries(snapshot, page)), [snapshot, data]),
    error: error ? describeError(error) : undefined,
    refetch: () => void refetch(),
    isLoadingMore: isFetchingNextPage,
    loadMore: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}
