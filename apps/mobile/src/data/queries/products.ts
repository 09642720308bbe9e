import { compareText, sortByText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Snapshot } from '../replica/snapshot';
import { cacheByRows } from './cached-sort';
import { countIssues, getActiveProducts, listUsualProducts } from './usual-products';

export const MAX_SEARCH_RESULTS = 50;
const USUAL_PRODUCT_COUNT = 12;
/** Larger than any number of issues, so a part in stock precedes a more used one that is not. */
const IN_STOCK_PRIORITY = 1_000_000;

export interface ProductListItem {
  product: Product;
  /** How many units the query stands for, when it is a barcode. */
  quantity?: number;
  /** Set on the first product of each group. */
  heading?: string;
}

export const sortProductsBySku = cacheByRows((products: readonly Product[]): readonly Product[] =>
  sortByText(products, (product) => product.sku),
);

/** Returns the search priority, by id, of each product that `locationId` stocks or that the member issues. */
export function calculateSearchPriorities(
  snapshot: Snapshot,
  locationId: string | undefined,
): Map<string, number> {
  const priorities = new Map<string, number>();
  for (const { product_id, quantity, archived } of snapshot.findRows('bins', { location_id: locationId })) {
    if (!archived)
      priorities.set(product_id, quantity > 0 ? IN_STOCK_PRIORITY : (priorities.get(product_id) ?? 1));
  }
  for (const [id, issueCount] of countIssues(snapshot, { member_id: snapshot.actor.memberId }))
    priorities.set(id, (priorities.get(id) ?? 0) + issueCount);
  return priorities;
}

/** What to show before any typing: the member's usual parts, then the location's, then others. */
export function listSuggestedProducts(snapshot: Snapshot, locationId: string | undefined): ProductListItem[] {
  const issueCounts = countIssues(snapshot, { member_id: snapshot.actor.memberId, location_id: locationId });
  const compareUsage = (leftId: string, rightId: string): number =>
    (issueCounts.get(rightId) ?? 0) - (issueCounts.get(leftId) ?? 0);
  const itemsById = new Map<string, ProductListItem>();

  function appendGroup(heading: string, candidates: readonly Product[]): void {
    candidates
      .filter(({ id, archived }) => !archived && !itemsById.has(id))
      .slice(0, MAX_SEARCH_RESULTS - itemsById.size)
      .sort((left, right) => compareUsage(left.id, right.id) || compareText(left.name, right.name))
      .forEach((product, index) =>
        itemsById.set(product.id, index === 0 ? { product, heading } : { product }),
      );
  }

  const location = snapshot.getRow('locations', locationId ?? '');
  if (location) {
    appendGroup('Your usual parts', listUsualProducts(snapshot, location.id).slice(0, USUAL_PRODUCT_COUNT));
    const bins = snapshot.findRows('bins', { location_id: location.id }).filter(({ archived }) => !archived);
    const stockedIds = Array.from(new Set(bins.map((bin) => bin.product_id)));
    appendGroup(`Stocked in ${location.name}`, getActiveProducts(snapshot, stockedIds));
  }
  appendGroup('From the catalog', snapshot.listRows('products'));
  return Array.from(itemsById.values());
}
