import { listMergedBins } from '@fti/domain/ledger/bin-links';
import type { MovementPage } from '@fti/domain/wire/history';
import { useMemo, useState } from 'react';
import { describeError } from '../errors';
import { isAssignedLocation } from '../queries/locations';
import { listMovementEntries, mergeServerRows, type MovementEntry } from '../queries/movements';
import { useSnapshot } from './use-client';
import { useServerPages } from './use-server-query';

interface MovementHistory {
  /** Newest first. */
  entries: MovementEntry[];
  isLoading: boolean;
  error: string | undefined;
  /** Undefined once the oldest movement is loaded. */
  loadMore: (() => void) | undefined;
}

/**
 * Merges the movements on the device with pages from the server, which it reads only when it has to. A bin's
 * include those of the bins that were moved or merged into it.
 */
export function useMovements(locationId: string, binId?: string): MovementHistory {
  const snapshot = useSnapshot();
  const [readsServer, setReadsServer] = useState(!isAssignedLocation(snapshot, locationId));
  const query = useServerPages<MovementPage>(
    '/api/movements',
    { location_id: locationId, bin_id: binId },
    { enabled: readsServer },
  );

  const entries = useMemo(() => {
    const pages = query.data?.pages ?? [];
    const rows = mergeServerRows(snapshot, {
      movements: pages.flatMap((page) => page.movements),
      issues: pages.flatMap((page) => page.issues),
    });
    const bin = rows.getRow('bins', binId ?? '');
    const binFilters = bin && listMergedBins(rows, bin).map(({ id }) => ({ bin_id: id }));
    return listMovementEntries(rows, binFilters ?? { location_id: locationId });
  }, [snapshot, locationId, binId, query.data]);

  /** The first pages repeat what the device holds, so this reads on until one adds a movement. */
  async function loadMore(): Promise<void> {
    setReadsServer(true);
    for (;;) {
      const { data, hasNextPage, isError } = await query.fetchNextPage();
      const addsMovement = data?.pages.at(-1)?.movements.some(({ id }) => !snapshot.getRow('movements', id));
      if (isError || !hasNextPage || addsMovement) return;
    }
  }

  return {
    entries,
    isLoading: query.isLoading || query.isFetchingNextPage,
    error: query.error ? describeError(query.error) : undefined,
    loadMore: !query.data || query.hasNextPage ? () => void loadMore() : undefined,
  };
}
