import type { Timestamp } from '@fti/domain/primitives/time';
import { ADDED_COLUMNS } from '@fti/domain/rows/added-columns';
import { RowStore } from '@fti/domain/rows/row-store';
import type { RowsByTable, TableName } from '@fti/domain/rows/tables';
import type { PullResponse } from '@fti/domain/wire/sync';
import type { ApiClient } from '../api/api-client';
import type { Platform } from '../platform';
import type { Download } from '../replica/download';

/** Tables and columns that this version does not know are kept for a later one. An older server lacks some columns. */
function putPulledRows(rows: RowStore, changes: RowsByTable): void {
  for (const table of Object.keys(changes) as TableName[]) {
    const addedColumns = ADDED_COLUMNS[table];
    for (const row of changes[table] ?? [])
      rows.putRow(table, addedColumns ? { ...addedColumns, ...row } : row);
  }
}

/** Collects the pages of a pull. After a failure it resumes at the page that failed. */
export class Downloader {
  private partialDownload: Download | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly platform: Pick<Platform, 'clock' | 'getUptimeMs'>,
  ) {}

  /** A full download includes the member's command results from `resultsSince` on, however old. */
  async downloadChanges(since: string, resultsSince: Timestamp | undefined): Promise<Download> {
    for (;;) {
      const startMs = this.platform.getUptimeMs();
      const page = await this.api.request<PullResponse>('/sync/pull', {
        query: { since: this.partialDownload?.cursor ?? since, results_since: resultsSince },
      });
      const earlierPages = page.reset ? undefined : this.partialDownload;
      const download: Download = {
        rows: earlierPages?.rows ?? new RowStore(),
        isFull: earlierPages?.isFull ?? page.reset,
        cursor: page.cursor,
        serverTime: page.server_time,
        clockOffsetMs: Date.parse(page.server_time) - this.platform.clock.now().getTime(),
        requestDurationMs: this.platform.getUptimeMs() - startMs,
      };
      putPulledRows(download.rows, page.changes);
      this.partialDownload = page.has_more ? download : undefined;
      if (!page.has_more) return download;
    }
  }
}
