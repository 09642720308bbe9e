import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MatchCatalog } from '@fti/domain/receipts/match-catalog';
import { listAliasIds, matchReading, type MatchedReading } from '@fti/domain/receipts/match-reading';
import type { ReceiptReading } from '@fti/domain/receipts/reading';
import type { Product } from '@fti/domain/rows/catalog';
import type { ReceiptAlias } from '@fti/domain/rows/receipts';
import pLimit from 'p-limit';
import type { Database } from '../../infrastructure/db/database';
import { createJobCaller, type Transaction } from '../../infrastructure/db/transaction';
import { isVersionInHistory } from '../../infrastructure/db/version-history';

const MAX_CACHED_CATALOGS = 8;
/** Requests are served between slices of this many products, so indexing a large catalog stalls none. */
const PRODUCTS_PER_SLICE = 250;

/** A catalog that holds every product written up to the organization's `version`. */
interface CachedCatalog extends Pick<Transaction, 'version' | 'nonce'> {
  catalog: MatchCatalog;
}

/** By organization id, least recently used first. */
const cachedCatalogs = new Map<string, CachedCatalog>();
const enqueueUpdate = pLimit(1);

/** A restored backup reuses version numbers with other nonces, which invalidates the cached catalog. */
async function findValidCatalog(transaction: Transaction): Promise<CachedCatalog | undefined> {
  const cached = cachedCatalogs.get(transaction.orgId);
  return cached && (await isVersionInHistory(transaction, cached)) ? cached : undefined;
}

/** Returns the organization's catalog, after indexing the products that changed since its last use. */
async function updateCatalog(database: Database, orgId: string): Promise<MatchCatalog> {
  const { products, ...updated } = await database.read(createJobCaller(orgId), async (transaction) => {
    const cached = await findValidCatalog(transaction);
    return {
      catalog: cached?.catalog ?? new MatchCatalog(),
      version: transaction.version,
      nonce: transaction.nonce,
      products: await transaction.query<Product>('select * from products where version > $1', [
        cached?.version ?? -1,
      ]),
    };
  });
  for (const [index, product] of products.entries()) {
    if (index % PRODUCTS_PER_SLICE === 0) await yieldToEventLoop();
    updated.catalog.putProduct(product);
  }
  cachedCatalogs.delete(orgId);
  cachedCatalogs.set(orgId, updated);
  for (const evictedId of Array.from(cachedCatalogs.keys()).slice(0, -MAX_CACHED_CATALOGS)) {
    cachedCatalogs.delete(evictedId);
  }
  return updated.catalog;
}

/** Matches each line of `reading` to the organization's products. It takes no write lock. */
export async function matchToCatalog(
  database: Database,
  orgId: string,
  reading: ReceiptReading,
): Promise<MatchedReading> {
  const aliases = await database.read(createJobCaller(orgId), (transaction) =>
    transaction.query<ReceiptAlias>('select * from receipt_aliases where id = any ($1)', [
      listAliasIds(reading),
    ]),
  );
  return matchReading(reading, await enqueueUpdate(() => updateCatalog(database, orgId)), aliases);
}
