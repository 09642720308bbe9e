import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { CATALOG_TABLES } from '@fti/domain/rows/tables';
import { packRows } from '@fti/domain/wire/packed-rows';
import type { CatalogPage } from '@fti/domain/wire/sync';
import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { countCatalogRows } from './catalog-rows';
import { readChangedRows } from './changed-rows';
import { createCursor, encodeCursor, readValidCursor, type Cursor, type Position } from './cursor';

const CACHE_BYTES = 64 * 1024 * 1024;
/** A row that changes leaves its page for a later one. A page is built again once this share of it is outdated. */
const MAX_OUTDATED_SHARE = 0.1;

const compress = promisify(gzip);

interface CachedPage {
  /** A `CatalogPage` as gzipped JSON. */
  body: Buffer;
  cursor: string;
  rowCount: number;
}

async function buildPage(transaction: Transaction, start: Cursor, limit: number): Promise<CachedPage> {
  const { changes, pageEnd } = await readChangedRows(transaction, CATALOG_TABLES, start, { limit });
  const page: CatalogPage = {
    cursor: encodeCursor(createCursor(transaction, pageEnd)),
    has_more: pageEnd !== undefined,
    rows: packRows(changes),
  };
  return {
    body: await compress(JSON.stringify(page)),
    cursor: page.cursor,
    rowCount: Object.values(changes).flat().length,
  };
}

async function isReusable(
  transaction: Transaction,
  start: Position,
  { cursor, rowCount }: CachedPage,
): Promise<boolean> {
  const end = await readValidCursor(transaction, cursor);
  return (
    end !== undefined &&
    (await countCatalogRows(transaction, start, end)) > rowCount * (1 - MAX_OUTDATED_SHARE)
  );
}

/** Resolves to the gzipped `CatalogPage` of at most `limit` rows after the cursor `since`. */
export type ReadCatalogPage = (transaction: Transaction, since: string, limit: number) => Promise<Buffer>;

/** Every member may read the whole catalog, so an organization's devices share its pages. */
export function createCatalogPageReader(): ReadCatalogPage {
  const pages = new LRUCache<string, CachedPage>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length,
  });
  return async (transaction, since, limit) => {
    const start = await readValidCursor(transaction, since);
    if (!start) throw new HttpError(409, 'conflict', 'The catalog cursor is out of date. Pull again.');
    const key = [transaction.orgId, start.version, start.id, limit].join();
    const cachedPage = pages.get(key);
    if (cachedPage && (await isReusable(transaction, start, cachedPage))) return cachedPage.body;
    const page = await buildPage(transaction, start, limit);
    pages.set(key, page);
    return page.body;
  };
}
