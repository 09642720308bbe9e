import { normalizeBarcode } from '@fti/domain/barcode';
import { getCurrentRow } from '@fti/domain/commands/guards';
import type { Product } from '@fti/domain/rows/catalog';
import type { Snapshot } from '../replica/snapshot';

const MAX_SEARCH_RESULTS = 50;

/** Returns every active product that has `code` as its barcode or SKU. A merged product stands for its successor. */
export function findProductsByCode(snapshot: Snapshot, code: string): Product[] {
  const key = normalizeBarcode(code);
  const owners = snapshot
    .listRows('products')
    .filter(
      (product) =>
        product.sku === code.trim() ||
        (product.barcode !== null && normalizeBarcode(product.barcode) === key),
    )
    .flatMap((product) => getCurrentRow(snapshot, 'products', product.id) ?? []);
  return Array.from(new Set(owners)).filter((product) => !product.archived);
}

/** Returns the products whose SKU, name or barcode contains every word, those stocked in `locationId` first. */
export function searchProducts(snapshot: Snapshot, query: string, locationId: string | undefined): Product[] {
  const words = query.toLowerCase().split(/\s+/);
  const stockedIds = new Set(
    snapshot.findRows('bins', { location_id: locationId }).map((bin) => bin.product_id),
  );
  const matches = snapshot
    .listRows('products')
    .filter((product) => {
      const text = `${product.sku} ${product.name} ${product.barcode ?? ''}`.toLowerCase();
      return !product.archived && words.every((word) => text.includes(word));
    })
    .sort((left, right) => Number(stockedIds.has(right.id)) - Number(stockedIds.has(left.id)));
  return Array.from(
    new Set(findProductsByCode(snapshot, query).concat(matches.slice(0, MAX_SEARCH_RESULTS))),
  );
}
