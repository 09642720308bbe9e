import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Location } from '@fti/domain/rows/locations';
import type { RowFilter } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';
import type { Snapshot } from '../replica/snapshot';

export interface BinView {
  bin: Bin;
  product: Product;
  location: Location;
  /** Whether the quantity includes a change that has not synced. */
  isPending: boolean;
}

export function getBinView(snapshot: Snapshot, binId: string): BinView | undefined {
  const bin = snapshot.getRow('bins', binId);
  const product = bin && snapshot.getRow('products', bin.product_id);
  const location = bin && snapshot.getRow('locations', bin.location_id);
  return product && location
    ? { bin, product, location, isPending: snapshot.isPending('bins', bin.id) }
    : undefined;
}

/** Returns the active (or archived) bins that match `filter`, by location, shelf and product name. */
export function listBinViews(
  snapshot: Snapshot,
  filter: RowFilter<'bins'>,
  { archived = false }: { archived?: boolean } = {},
): BinView[] {
  return snapshot
    .findRows('bins', filter)
    .filter((bin) => bin.archived === archived && bin.replaced_by === null)
    .flatMap((bin) => getBinView(snapshot, bin.id) ?? [])
    .sort(
      (left, right) =>
        compareText(left.location.name, right.location.name) ||
        compareText(left.bin.code, right.bin.code) ||
        compareText(left.product.name, right.product.name),
    );
}

/** Returns the distinct shelf codes of the locations' active bins, in shelf order. */
export function listShelfCodes(snapshot: Snapshot, locationIds: string[]): string[] {
  const codes = locationIds
    .flatMap((location_id) => snapshot.findRows('bins', { location_id }))
    .filter((bin) => !bin.archived)
    .map((bin) => bin.code);
  return Array.from(new Set(codes)).sort(compareText);
}
