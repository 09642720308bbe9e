import { findProductBins } from '@fti/domain/ledger/bins';
import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowFilter } from '@fti/domain/rows/row-store';
import type { Snapshot } from '../replica/snapshot';

/** Returns, by current product id, the number of issue lines that match `filter` and were not undone. */
export function countIssues(snapshot: Snapshot, filter: RowFilter<'movements'>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const movement of snapshot.findRows('movements', { ...filter, type: 'issue' })) {
    if (movement.qty_delta >= 0 || snapshot.getRow('issues', movement.issue_id ?? '')?.undone_at) continue;
    const product = getCurrentRow(snapshot, 'products', movement.product_id);
    if (product) counts.set(product.id, (counts.get(product.id) ?? 0) + 1);
  }
  return counts;
}

export function getActiveProducts(snapshot: Snapshot, ids: string[]): Product[] {
  return ids.flatMap((id) => snapshot.getRow('products', id) ?? []).filter(({ archived }) => !archived);
}

/** Returns what the member has issued from `locationId` and that still has a bin there, most often issued first. */
export function listUsualProducts(snapshot: Snapshot, locationId: string): Product[] {
  const issueCounts = countIssues(snapshot, { member_id: snapshot.actor.memberId, location_id: locationId });
  const getIssueCount = ({ id }: Product): number => issueCounts.get(id) ?? 0;
  return getActiveProducts(snapshot, Array.from(issueCounts.keys()))
    .filter(({ id }) => findProductBins(snapshot, locationId, id).some(({ archived }) => !archived))
    .sort((left, right) => getIssueCount(right) - getIssueCount(left) || compareText(left.name, right.name));
}

/**
 * Returns the products that `locationId` has in stock, for a member with little history there. Those that anyone
 * issues most come first, and then those with the highest minimum level and quantity.
 */
export function listLikelyProducts(snapshot: Snapshot, locationId: string): Product[] {
  const issueCounts = countIssues(snapshot, { location_id: locationId });
  const bins = snapshot
    .findRows('bins', { location_id: locationId })
    .filter(({ archived, quantity }) => !archived && quantity > 0)
    .sort(
      (left, right) =>
        (issueCounts.get(right.product_id) ?? 0) - (issueCounts.get(left.product_id) ?? 0) ||
        right.min_level - left.min_level ||
        right.quantity - left.quantity,
    );
  return getActiveProducts(snapshot, Array.from(new Set(bins.map((bin) => bin.product_id))));
}
