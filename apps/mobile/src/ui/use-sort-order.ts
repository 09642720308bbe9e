import { router, useLocalSearchParams } from 'expo-router';

const DESCENDING_PREFIX = '-';

export interface SortOrder {
  /** The title of a `TableColumn`. */
  title: string;
  direction: 'ascending' | 'descending';
}

function parseSortOrder(sort: string): SortOrder {
  return sort.startsWith(DESCENDING_PREFIX)
    ? { title: sort.slice(DESCENDING_PREFIX.length), direction: 'descending' }
    : { title: sort, direction: 'ascending' };
}

/** Returns the order of the screen's `DataTable`, which is the route's `sort` parameter, for example "-Value". */
export function useSortOrder(): SortOrder | undefined {
  const { sort } = useLocalSearchParams();
  return typeof sort === 'string' ? parseSortOrder(sort) : undefined;
}

export function setSortOrder({ title, direction }: SortOrder): void {
  router.setParams({ sort: direction === 'descending' ? DESCENDING_PREFIX + title : title });
}
