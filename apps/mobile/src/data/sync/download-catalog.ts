import type { CatalogPage } from '@fti/domain/wire/sync';
import type { ApiClient } from '../api/api-client';
import type { Platform } from '../platform';
import type { Replica } from '../replica/replica';

/** On a weak connection, polls and push replies wait behind the page that is on its way. */
export const SMALL_PAGE_SIZE = 500;
export const LARGE_PAGE_SIZE = 5000;
/** A page that arrives within this time shows a connection that is fast enough for large pages. */
const FAST_PAGE_MS = 1000;

/** Stores the pages of an incomplete catalog as they arrive. Returns whether there were any. A pull then completes it. */
export async function downloadCatalog(
  api: ApiClient,
  replica: Replica,
  { getUptimeMs }: Pick<Platform, 'getUptimeMs'>,
): Promise<boolean> {
  let limit = SMALL_PAGE_SIZE;
  for (let pageCount = 0; ; pageCount++) {
    const since = replica.lastPull?.catalog?.cursor;
    if (since === undefined) return pageCount > 0;
    const startMs = getUptimeMs();
    const page = await api.request<CatalogPage>('/sync/catalog', { query: { since, limit: String(limit) } });
    limit = getUptimeMs() - startMs < FAST_PAGE_MS ? LARGE_PAGE_SIZE : SMALL_PAGE_SIZE;
    await replica.applyCatalogPage(since, page);
    if (!page.has_more) return true;
  }
}
