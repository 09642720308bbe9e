import { RowStore } from '@fti/domain/rows/row-store';
import { unpackRows } from '@fti/domain/wire/packed-rows';
import { CURRENT_CATALOG, type CompactPullResponse } from '@fti/domain/wire/sync';
import type { ApiClient } from '../api/api-client';
import type { Platform } from '../platform';
import { putPulledRows, type ClockReading, type Download } from '../replica/download';
import { findOutboxStartTime } from '../replica/outbox-entries';
import type { Replica } from '../replica/replica';

/** Whether the server was restored or migrated since the cursor, or there was no cursor. */
function isOtherHistory({ reset, keeps_catalog }: CompactPullResponse): boolean {
  return reset === true && !keeps_catalog;
}

/** Collects the pages of a pull. After a failure it resumes at the page that failed. */
export class Downloader {
  private partialDownload: Download | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
    private readonly platform: Pick<Platform, 'clock' | 'getUptimeMs'>,
  ) {}

  async downloadChanges(): Promise<Download> {
    const { outbox } = this.replica;
    for (;;) {
      const sentEntries = outbox.listEntries().filter((entry) => entry.state === 'sent');
      const { page, reading } = await this.requestPage(this.partialDownload, {
        // A full download includes the member's command results from this time on, however old.
        results_since: findOutboxStartTime(outbox.listEntries()),
      });
      const earlierPages = this.partialDownload;
      const download: Download = {
        ...reading,
        rows: (!page.reset && earlierPages?.rows) || new RowStore(),
        isFull: page.reset === true || earlierPages?.isFull === true,
        restartsCatalog: isOtherHistory(page) || earlierPages?.restartsCatalog === true,
        catalogBacklog: page.catalog_backlog,
        cursor: page.cursor,
        sentClientIds: new Set(sentEntries.map((entry) => entry.command.client_id)),
      };
      // An older server ignores `catalog`, and answers with `changes`.
      putPulledRows(download.rows, page.changes ?? unpackRows(page.rows));
      this.partialDownload = page.has_more ? download : undefined;
      if (!page.has_more) return download;
    }
  }

  /** Pulls one row, to read the server's clock and to learn whether it still has the history that the device pulled. */
  async probeServer(): Promise<{ reading: ClockReading; isSameHistory: boolean }> {
    const { page, reading } = await this.requestPage(undefined, { limit: '1' });
    return { reading, isSameHistory: !isOtherHistory(page) };
  }

  private async requestPage(
    earlierPages: Download | undefined,
    query: Record<string, string | undefined>,
  ): Promise<{ page: CompactPullResponse; reading: ClockReading }> {
    const { lastPull } = this.replica;
    const { clock, getUptimeMs } = this.platform;
    const since = earlierPages?.cursor ?? lastPull?.cursor ?? '';
    const catalogCursor = earlierPages ? earlierPages.catalogBacklog?.cursor : lastPull?.catalog?.cursor;
    const startMs = getUptimeMs();
    let responseMs = startMs;
    const page = await this.api.request<CompactPullResponse>('/sync/pull', {
      query: { catalog: catalogCursor ?? CURRENT_CATALOG, since, ...query },
      onResponse: () => (responseMs = getUptimeMs()),
    });
    const responseTimeMs = clock.now().getTime() - Math.round(getUptimeMs() - responseMs);
    const clockOffsetMs = Date.parse(page.server_time) - responseTimeMs;
    return {
      page,
      reading: { serverTime: page.server_time, clockOffsetMs, requestDurationMs: responseMs - startMs },
    };
  }
}
