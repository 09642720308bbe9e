import { listBarcodes } from '../codes/barcode-lookup';
import { LIMITS } from '../primitives/limits';
import { getCurrentRow } from '../rows/current-row';
import type { Location } from '../rows/locations';
import type { Order } from '../rows/orders';
import type { RowReader } from '../rows/row-store';
import { MAX_QUERY_TERMS } from '../search/scoring';
import { foldText } from '../search/tokenizer';
import { WordFilter, type SearchFields } from '../search/word-filter';
import { isUnplacedOrder } from './delivery';
import { findOrderLines } from './order-lines';
import { findActiveSupplier } from './product-suppliers';

/** `key` is the id of a location or product, or a reference. */
type SearchTarget = SearchFields & { key: string };
type NamedLocation = Pick<Location, 'id' | 'name'>;
export type TargetFilter = WordFilter<SearchTarget>;

/** An order meets a criterion when its location's id, a reference or the id of one of its products is in it. */
export type Criterion = ReadonlySet<string>;

/** The values of some orders that a query can name. */
export interface OrderSearchScope {
  locations: readonly NamedLocation[];
  /** The `reference` of a placed order has its supplier's name and its number. Any other has its suppliers' names. */
  references: Iterable<string>;
  productFilter: TargetFilter;
}

/** A product is found by its own name and codes, and by those of the product that has replaced it. */
function listProductTargets(rows: RowReader, key: string): SearchTarget[] {
  const products = new Set([rows.getRow('products', key), getCurrentRow(rows, 'products', key)]);
  return Array.from(products).flatMap((product) =>
    product
      ? {
          key,
          text: [product.name, ...product.nicknames].join('\n'),
          skus: [product.sku],
          barcodes: listBarcodes(product).map(({ barcode }) => barcode),
        }
      : [],
  );
}

export function createProductFilter(rows: RowReader, productIds: Iterable<string>): TargetFilter {
  const targets = Array.from(productIds).flatMap((id) => listProductTargets(rows, id));
  return new WordFilter(targets, (target) => target);
}

function splitWords(text: string): string[] {
  return foldText(text).match(/\S+/g) ?? [];
}

function findKeys(filter: TargetFilter, words: string[]): string[] {
  return filter.filterItems(words.join(' ')).map(({ key }) => key);
}

/** Returns the location with the longest name that `words` contain whole, and the other words. */
function extractLocation(
  locations: readonly NamedLocation[],
  words: string[],
): { location: NamedLocation; otherWords: string[] } | undefined {
  const text = ` ${words.join(' ')} `;
  const [match] = locations
    .map((location) => ({ location, phrase: ` ${splitWords(location.name).join(' ')} ` }))
    .filter(({ phrase }) => text.includes(phrase))
    .sort((left, right) => right.phrase.length - left.phrase.length);
  return match && { location: match.location, otherWords: splitWords(text.replace(match.phrase, ' ')) };
}

/** Reads `words` as a name or number and a part, in either order. A short number alone is neither. */
function splitNameAndPart(
  nameFilter: TargetFilter,
  productFilter: TargetFilter,
  words: string[],
): Criterion[] | undefined {
  for (let index = 1; index < Math.min(words.length, MAX_QUERY_TERMS); index++) {
    const [head, tail] = [words.slice(0, index), words.slice(index)];
    if ([head, tail].some((phrase) => /^\d{1,2}$/.test(phrase.join(' ')))) continue;
    for (const [nameWords, partWords] of [
      [head, tail],
      [tail, head],
    ] as const) {
      const nameKeys = findKeys(nameFilter, nameWords);
      const productIds = nameKeys.length > 0 ? findKeys(productFilter, partWords) : [];
      if (productIds.length > 0) return [new Set(nameKeys), new Set(productIds)];
    }
  }
  return undefined;
}

/**
 * Returns the criteria that an order must all meet. A query can name a location, a supplier or number, and a part. One
 * value has to match all the words for it, so "Van 1" does not find the order of Van 2 for a 1 in. valve.
 */
export function parseOrderQuery(
  { locations, references, productFilter }: OrderSearchScope,
  query: string,
): Criterion[] {
  const nameFilter: TargetFilter = new WordFilter<SearchTarget>(
    [
      ...locations.map(({ id, name }) => ({ key: id, text: name })),
      ...Array.from(references, (reference) => ({ key: reference, text: reference, skus: [reference] })),
    ],
    (target) => target,
  );
  const matchOneValue = (words: string[]): Criterion =>
    new Set([...findKeys(nameFilter, words), ...findKeys(productFilter, words)]);

  function parseWords(words: string[]): Criterion[] {
    if (words.length === 0) return [];
    const keys = matchOneValue(words);
    return keys.size > 0 ? [keys] : (splitNameAndPart(nameFilter, productFilter, words) ?? [keys]);
  }

  const words = splitWords(query.slice(0, LIMITS.nameLength));
  const { location, otherWords = [] } = extractLocation(locations, words) ?? {};
  if (!location) return parseWords(words);
  // A name without a number may be part of another value, as "Shop" is of "shop vac".
  const isAmbiguous = otherWords.length > 0 && !/\d/.test(location.name);
  if (isAmbiguous && matchOneValue(words).size > 0) return parseWords(words);
  return [new Set([location.id]), ...parseWords(otherWords)];
}

export function meetsCriteria(keys: string[], criteria: Criterion[]): boolean {
  return criteria.every((criterion) => keys.some((key) => criterion.has(key)));
}

type OrderRows = RowReader & { listRows(table: 'locations'): readonly Location[] };

interface OrderIndex {
  scope: OrderSearchScope;
  /** Each order with the keys that a `Criterion` can have. */
  entries: { order: Order; keys: string[] }[];
}

function buildOrderIndex(rows: OrderRows, orders: Order[]): OrderIndex {
  const entries = orders.map((order) => {
    const productIds = findOrderLines(rows, order.id).map((line) => line.product_id);
    // An order that is not placed yet goes to the suppliers of its parts.
    const isWaiting = order.status === 'proposed' || isUnplacedOrder(order);
    const references = isWaiting
      ? productIds.flatMap((id) => findActiveSupplier(rows, id)?.name ?? [])
      : [order.reference ?? ''];
    return { order, productIds, references, keys: [order.location_id, ...references, ...productIds] };
  });
  const scope = {
    locations: rows.listRows('locations'),
    references: new Set(entries.flatMap((entry) => entry.references)),
    productFilter: createProductFilter(rows, new Set(entries.flatMap((entry) => entry.productIds))),
  };
  return { scope, entries };
}

/** Returns a function that lists those of `orders` whose number, supplier, location and parts match a query. */
export function createOrderSearch(rows: OrderRows, orders: Order[]): (query: string) => Order[] {
  let index: OrderIndex | undefined;
  return (query) => {
    if (query.trim() === '') return orders;
    index ??= buildOrderIndex(rows, orders);
    const criteria = parseOrderQuery(index.scope, query);
    return index.entries.filter(({ keys }) => meetsCriteria(keys, criteria)).map(({ order }) => order);
  };
}
