import { DEFAULT_SHELF_CODE } from '@fti/domain/codes/shelf-code';
import { deriveNewBinId, findProductBins } from '@fti/domain/ledger/bins';
import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Snapshot } from '@/data/replica/snapshot';
import { toBinReference, type BinReference, type CountValues } from './count-values';

export interface CountBin extends BinReference {
  product: Product;
  /** An archived or replaced bin is listed only while it has an entry. */
  isArchived: boolean;
}

/** Returns the bins in the count's scope, by shelf and product name. */
export function listCountBins(
  snapshot: Snapshot,
  locationId: string,
  { shelfCodes, extraBins }: Pick<CountValues, 'shelfCodes' | 'extraBins'>,
): CountBin[] {
  const binsById = new Map<string, CountBin>();
  function addBin(bin: BinReference, isArchived: boolean): void {
    const product = snapshot.getRow('products', bin.product_id);
    if (product) binsById.set(bin.id, { ...bin, product, isArchived });
  }
  for (const bin of snapshot.findRows('bins', { location_id: locationId })) {
    if (shelfCodes === null || shelfCodes.includes(bin.code)) addBin(toBinReference(bin), bin.archived);
  }
  for (const bin of extraBins) addBin(bin, false);
  return Array.from(binsById.values()).sort(
    (left, right) => compareText(left.code, right.code) || compareText(left.product.name, right.product.name),
  );
}

/** Returns the bin for a product that the count does not list: its existing bin, else a new one on `shelfCode`. */
export function chooseExtraBin(
  snapshot: Snapshot,
  locationId: string,
  productId: string,
  shelfCode = DEFAULT_SHELF_CODE,
): BinReference {
  const [existingBin] = findProductBins(snapshot, locationId, productId);
  if (existingBin) return toBinReference(existingBin);
  const address = { code: shelfCode, product_id: productId };
  return { id: deriveNewBinId(snapshot, { ...address, location_id: locationId }), ...address };
}

export interface Shelf {
  code: string;
  binCount: number;
}

export function listShelves(snapshot: Snapshot, locationId: string): Shelf[] {
  const binCounts = new Map<string, number>();
  for (const { code, archived } of snapshot.findRows('bins', { location_id: locationId })) {
    if (!archived) binCounts.set(code, (binCounts.get(code) ?? 0) + 1);
  }
  return Array.from(binCounts, ([code, binCount]) => ({ code, binCount })).sort((left, right) =>
    compareText(left.code, right.code),
  );
}
