import { createProductFilter, type TargetFilter } from '@fti/domain/orders/order-search';
import type { Product } from '@fti/domain/rows/catalog';
import { RowStore } from '@fti/domain/rows/row-store';
import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../infrastructure/db/transaction';

const MAX_CACHED_PRODUCTS = 200_000;
/** Bounds how long an entry outlives a restore, after which versions repeat. */
const CACHE_LIFETIME_MS = 60 * 60_000;

/**
 * The searched columns of the products that were ordered after version $1, and of every product through which a
 * `replaced_by` link can lead. An update, which has $1 above 0, also gets every product that has changed. $2 has a
 * technician's locations, from which PostgreSQL can start, and is null for a manager.
 */
const CHANGED_PRODUCTS_SQL = `
  select id, version, name, nicknames, sku, barcode, extra_barcodes, replaced_by from products
  where id = any (array(
    select product_id from order_lines where version > $1 and $2::uuid[] is null
    union select product_id from order_lines where order_id in (select id from orders where location_id = any ($2))
    union select unnest(array[id, replaced_by]) from products where replaced_by is not null and version > $1
    union select id from products where $1 > 0 and version > $1))`;

interface OrderedProducts {
  /** Everything up to this version is included. */
  version: number;
  productsById: ReadonlyMap<string, Product & { version: number }>;
  filter: TargetFilter;
}

async function readOrderedProducts(
  { query, version, actor, assignedLocationIds }: Transaction,
  previous?: OrderedProducts,
): Promise<OrderedProducts> {
  const products = await query<Product & { version: number }>(CHANGED_PRODUCTS_SQL, [
    previous?.version ?? 0,
    actor.role === 'manager' ? null : assignedLocationIds,
  ]);
  if (
    previous &&
    products.every((product) => previous.productsById.get(product.id)?.version === product.version)
  )
    return { ...previous, version };
  const productsById = new Map(previous?.productsById);
  for (const product of products) productsById.set(product.id, product);
  const rows = new RowStore();
  for (const product of productsById.values()) rows.putRow('products', product);
  return { version, productsById, filter: createProductFilter(rows, productsById.keys()) };
}

/** Resolves to a filter that has at least the products on the caller's orders. */
export type ReadProductFilter = (transaction: Transaction) => Promise<TargetFilter>;

/** An organization's managers share one filter, which each search brings up to date. A technician's orders have few products. */
export function createProductFilterReader(): ReadProductFilter {
  const cache = new LRUCache<string, OrderedProducts>({
    maxSize: MAX_CACHED_PRODUCTS,
    sizeCalculation: ({ productsById }) => productsById.size + 1,
    ttl: CACHE_LIFETIME_MS,
    noUpdateTTL: true,
  });
  return async (transaction) => {
    if (transaction.actor.role !== 'manager') return (await readOrderedProducts(transaction)).filter;
    const products = await readOrderedProducts(transaction, cache.get(transaction.orgId));
    cache.set(transaction.orgId, products);
    return products.filter;
  };
}
