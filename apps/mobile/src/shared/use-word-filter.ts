import { WordFilter, type SearchFields } from '@fti/domain/search/word-filter';
import { useMemo } from 'react';
import { useTablesSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { useDelayedValue } from '@/ui/use-delayed-value';

/**
 * Returns the `items` that match `query`, one task after the keystroke is drawn. `items` and `getFields` should
 * keep their identity between renders. `getFields` may read only products and properties from its snapshot.
 */
export function useWordFilter<Item>(
  items: readonly Item[],
  query: string,
  getFields: (item: Item, snapshot: Snapshot) => SearchFields,
): readonly Item[] {
  const snapshot = useTablesSnapshot(['products', 'properties']);
  const delayedQuery = useDelayedValue(query);
  const filter = useMemo(
    () => new WordFilter(items, (item) => getFields(item, snapshot)),
    [items, snapshot, getFields],
  );
  return useMemo(() => filter.filterItems(delayedQuery), [filter, delayedQuery]);
}
