import type { InvestigationPage, MovementFilter, MovementSort } from '@fti/domain/wire/history';
import { useMemo } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { toPagedServerQuery, useServerPages, type PagedServerQuery } from '@/data/hooks/use-server-query';
import { mergeServerRows, toMovementEntry, type MovementEntry } from '@/data/queries/movements';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeMovementDetails } from '@/shared/stock/movement-list';
import { useRestoredPages } from '@/shared/use-restored-pages';
import { useSortOrder } from '@/ui/use-sort-order';

export interface InvestigationEntry extends MovementEntry {
  description: string;
  isReviewed: boolean;
  /** What the bin held after the movement. Undefined unless the filter selects bins. */
  balance: number | undefined;
}

/** By the title of the table's column. */
const SORTS_BY_TITLE = new Map<string | undefined, MovementSort>([
  ['When', 'time'],
  ['Part', 'part'],
  ['Location', 'location'],
  ['Qty', 'quantity'],
  ['Value', 'value'],
]);

/** In the table's sort order, or else newest first. */
export type Investigation = PagedServerQuery<InvestigationEntry>;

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
  const sortOrder = useSortOrder();
  const sort = SORTS_BY_TITLE.get(sortOrder?.title);
  const query = { ...filter, sort, direction: sort && sortOrder?.direction };
  const result = useServerPages<InvestigationPage>('/api/investigation', query);
  useRestoredPages(result);
  const entries = useMemo(
    () => result.data?.pages.flatMap((page) => listEntries(snapshot, page)),
    [snapshot, result.data],
  );
  return toPagedServerQuery(result, entries);
}
