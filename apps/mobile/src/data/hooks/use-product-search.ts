import { cleanBarcode, isBarcodeLike } from '@fti/domain/codes/barcode';
import type { ProductIndex } from '@fti/domain/search/product-index';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { ProductIndexer } from '../product-indexer';
import {
  calculateSearchPriorities,
  listSuggestedProducts,
  MAX_SEARCH_RESULTS,
  type ProductListItem,
} from '../queries/products';
import type { Snapshot } from '../replica/snapshot';
import { clientAtom, useSnapshot } from './use-client';
import { useObservable } from './use-observable';

/** Derived from the client, so no index outlives its member's session. */
const indexerAtom = atom((get) => {
  const client = get(clientAtom);
  return client && new ProductIndexer(client.replica, client.searchIndexStore);
});

function useIndexer(): ProductIndexer {
  const indexer = useAtomValue(indexerAtom);
  if (!indexer) throw new Error('useIndexer was called outside the signed-in layout');
  return indexer;
}

/** Keeps the search index up to date while the calling component is mounted. */
export function useProductIndexing(): void {
  const indexer = useIndexer();
  useEffect(() => indexer.startIndexing(), [indexer]);
}

interface ProductSearch {
  items: ProductListItem[];
  /** The query as a barcode, when it looks like one and no product matches all of it. */
  unknownBarcode?: string;
  /** True while the index is building, when a misspelled query may find less. The search runs again after it. */
  isProvisional: boolean;
}

/** The index is mutable. `isProvisional` is a parameter so that the React Compiler searches again when it changes. */
function searchIndex(
  index: ProductIndex,
  isProvisional: boolean,
  snapshot: Snapshot,
  query: string,
  priorities: ReadonlyMap<string, number>,
): ProductSearch {
  const matches = index.searchProducts(snapshot, query, { limit: MAX_SEARCH_RESULTS, priorities });
  const firstPartialIndex = matches.findIndex(({ isPartial }) => isPartial);
  const items = matches.map(({ product, quantity }, matchIndex) => ({
    product,
    quantity,
    heading: matchIndex === firstPartialIndex ? 'Similar parts' : undefined,
  }));
  const isUnknown = matches.every(({ isPartial }) => isPartial) && isBarcodeLike(query);
  return { items, isProvisional, unknownBarcode: isUnknown ? cleanBarcode(query) : undefined };
}

/** Among equally good matches, those stocked in `locationId` come first. A blank `query` gives suggestions. */
export function useProductSearch(query: string, locationId: string | undefined): ProductSearch {
  const snapshot = useSnapshot();
  const { index, isCurrent } = useIndexer();
  const isProvisional = !useObservable(isCurrent);
  const priorities = useMemo(() => calculateSearchPriorities(snapshot, locationId), [snapshot, locationId]);
  if (query.trim() === '')
    return { items: listSuggestedProducts(snapshot, locationId), isProvisional: false };
  return searchIndex(index, isProvisional, snapshot, query, priorities);
}
