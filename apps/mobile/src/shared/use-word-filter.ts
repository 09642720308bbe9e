import { filterByWords } from '@fti/domain/primitives/text';
import { useMemo } from 'react';

/** A memoized `filterByWords`. `items` and `getText` must keep their identity between renders. */
export function useWordFilter<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  return useMemo(
    () => (query === '' ? items : filterByWords(items, query, getText)),
    [items, query, getText],
  );
}
