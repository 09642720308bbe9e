import { normalizeBarcode } from '../codes/barcode';
import { listBarcodes } from '../codes/barcode-lookup';
import { getTypedSku } from '../commands/catalog/create-product';
import { groupByKey } from '../primitives/group-by-key';
import type { Product, Property } from '../rows/catalog';
import { getDwellingKey, isSameDwelling } from '../search/addresses';
import { normalizeAddress, normalizeName } from '../search/duplicates';
import type { AttentionItem, AttentionKind } from './attention-item';

export type ProductKeyFields = Pick<Product, 'id' | 'sku' | 'name' | 'barcode' | 'extra_barcodes'>;
export type PropertyKeyFields = Pick<Property, 'id' | 'label' | 'address_text'>;

/** Limits the search for duplicates to some ids, because computing the keys of a whole table is slow. */
type Candidates = Pick<ReadonlySet<string>, 'has'>;
const EVERY_ROW: Candidates = { has: () => true };

/** More properties than this at one address are taken for the tenants of a building. */
const MAX_DUPLICATES_PER_DWELLING = 3;

export function listProductKeys(product: ProductKeyFields): string[] {
  const barcodeKeys = listBarcodes(product).map(({ barcode }) => `barcode:${normalizeBarcode(barcode)}`);
  return [...barcodeKeys, `sku:${getTypedSku(product).toLowerCase()}`, `name:${normalizeName(product.name)}`];
}

/** Many buildings have a "Unit 1", so the address is part of the key. */
function getLabelKey({ label, address_text }: PropertyKeyFields): string {
  return `label:${normalizeAddress(label)} ${normalizeAddress(address_text)}`;
}

export function listPropertyKeys(property: PropertyKeyFields): string[] {
  const dwellingKey = getDwellingKey(property);
  return dwellingKey === undefined ? [getLabelKey(property)] : [getLabelKey(property), dwellingKey];
}

function isMarkedDistinct(left: Product | Property, right: Product | Property): boolean {
  return left.distinct_from_ids.includes(right.id) || right.distinct_from_ids.includes(left.id);
}

/** Returns an item for each row that shares a key with an earlier row, which is the one to keep, and that `isDuplicate` confirms. */
function findDuplicates<Row extends Product | Property>(
  kind: AttentionKind,
  rows: Row[],
  listKeys: (row: Row) => string[],
  isDuplicate: (row: Row, earlierRow: Row) => boolean = () => true,
): AttentionItem[] {
  const earlierRowsByKey = new Map<string, Row[]>();
  const items: AttentionItem[] = [];
  for (const row of rows) {
    let keptRow: Row | undefined;
    for (const key of new Set(listKeys(row))) {
      const earlierRows = earlierRowsByKey.get(key) ?? [];
      keptRow ??= earlierRows.find(
        (earlierRow) => !isMarkedDistinct(row, earlierRow) && isDuplicate(row, earlierRow),
      );
      earlierRows.push(row);
      earlierRowsByKey.set(key, earlierRows);
    }
    if (keptRow) items.push({ kind, recordId: row.id, recordCount: 1, value: 0, mergeIntoId: keptRow.id });
  }
  return items;
}

/** A mark of "Not a duplicate" may name a row that has been replaced since, for example by a change of unit. */
function resolveDistinctIds(product: Product, replacementIds: ReadonlyMap<string, string | null>): Product {
  const resolveId = (id: string): string => {
    const replacementId = replacementIds.get(id);
    return replacementId ? resolveId(replacementId) : id;
  };
  const { distinct_from_ids } = product;
  return distinct_from_ids.length === 0
    ? product
    : { ...product, distinct_from_ids: distinct_from_ids.map(resolveId) };
}

/** Lists the unpriced parts as one item, and each likely duplicate. A catalog part is kept over an off-catalog one. */
export function listProductItems(catalog: readonly Product[], candidates = EVERY_ROW): AttentionItem[] {
  // This is the only pass over the whole catalog.
  const products = catalog.filter(
    ({ id, archived, unit_cost }) => archived || unit_cost === 0 || candidates.has(id),
  );
  const replacementIds = new Map(
    products.filter((product) => product.archived).map(({ id, replaced_by }) => [id, replaced_by]),
  );
  const activeProducts = products.filter((product) => !product.archived);
  const candidateProducts = activeProducts
    .filter(({ id }) => candidates.has(id))
    .map((product) => resolveDistinctIds(product, replacementIds))
    .sort((left, right) => Number(left.off_catalog) - Number(right.off_catalog));
  const items = findDuplicates('duplicate_part', candidateProducts, listProductKeys);
  const unpricedProducts = activeProducts.filter((product) => product.unit_cost === 0);
  const firstUnpriced = unpricedProducts.find((product) => !product.off_catalog) ?? unpricedProducts[0];
  if (firstUnpriced) {
    items.push({
      kind: 'unpriced_parts',
      recordId: firstUnpriced.id,
      recordCount: unpricedProducts.length,
      value: 0,
    });
  }
  return items;
}

export function listPropertyItems(properties: readonly Property[], candidates = EVERY_ROW): AttentionItem[] {
  const candidateProperties = properties.filter(({ id, archived }) => !archived && candidates.has(id));
  const tenants = new Set(
    groupByKey(candidateProperties, (property) => getDwellingKey(property) ?? property.id)
      .filter((group) => group.length > MAX_DUPLICATES_PER_DWELLING)
      .flat(),
  );
  const isDuplicate = (left: Property, right: Property): boolean =>
    getLabelKey(left) === getLabelKey(right) || (!tenants.has(left) && isSameDwelling(left, right));
  return findDuplicates('duplicate_property', candidateProperties, listPropertyKeys, isDuplicate);
}

/** Returns the ids of both rows of each likely duplicate. It computes the keys of every row. */
export function listDuplicateIds(products: readonly Product[], properties: readonly Property[]): string[] {
  return listProductItems(products)
    .concat(listPropertyItems(properties))
    .flatMap(({ recordId, mergeIntoId }) => (mergeIntoId ? [recordId, mergeIntoId] : []));
}
