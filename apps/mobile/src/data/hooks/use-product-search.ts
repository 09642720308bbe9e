import { cleanBarcode, isBarcodeLike } from '@fti/domain/codes/barcode';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { ProductIndexer } from '../product-indexer';
import {
  calculateSearchPriorities,
  listSuggestedProducts,
  MAX_SEARCH_RESULTS,
  type ProductListItem,
} from '../queries/products';
import { clientAtom, useSnapshot } from './use-client';
import { useObservable } from './use-observable';

/** Derived from the client, so no index outlives its member's session. */
const indexerAtom = atom((get) => {
  const client = get(clientAtom);
  return client && new ProductIndexer(client.replica.snapshot, client.searchIndexStore);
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

/** Among equally good matches, those stocked in `locationId` come first. A blank `query` gives suggestions. */
export function useProductSearch(query: string, locationId: string | undefined): ProductSearch {
  const snapshot = useSnapshot();
  const { index, isCurrent } = useIndexer();
  const isProvisional = !useObservable(isCurrent);
  const priorities = useMemo(() => calculateSearchPriorities(snapshot, locationId), [snapshot, locationId]);
  return useMemo(() => {
    if (query.trim() === '')
      return { items: listSuggestedProducts(snapshot, locationId), isProvisional: false };
    const matches = index.searchProducts(snapshot, query, { limit: MAX_SEARCH_RESULTS, priorities });
    const firstPartialIndex = matches.findIndex(({ isPartial }) => isPartial);
    const items = matches.map(({ product, quantity }, matchIndex) => ({
      product,
      quantity,
      heading: matchIndex === firstPartialIndex ? 'Similar parts' : undefined,
    }));
    const isUnknown = matches.every(({ isPartial }) => isPartial) && isBarcodeLike(query);
    return { items, isProvisional, unknownBarcode: isUnknown ? cleanBarcode(query) : undefined };
  }, [index, snapshot, query, locationId, priorities, isProvisional]);
}
