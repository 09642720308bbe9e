import { RowStore } from '@fti/domain/rows/row-store';
import { Observable } from '../observable';
import type { LocalStore } from '../storage/local-store';
import type { StagedWrite } from '../storage/write-queue';
import { calculateCatalogPercent, type CatalogProgress } from './catalog-download';
import { applyRowChanges, listExpiredRows, type Download, type RowChange } from './download';
import {
  EMPTY_LAYOUT,
  loadPulledRows,
  planAppend,
  planRewrite,
  planUpdate,
  type SegmentWrite,
} from './row-segments';

const LAST_PULL_ID = 'last_pull';

export interface LastPull extends Pick<Download, 'cursor' | 'serverTime' | 'clockOffsetMs'> {
  /** Set while the catalog is behind `cursor`. */
  catalog?: CatalogProgress;
}

/** Stores the pulled rows together with the cursor that they are current for. */
export class PullStore {
  lastPull: LastPull | undefined;
  readonly catalogPercent = new Observable<number | undefined>(undefined);
  private layout = EMPTY_LAYOUT;

  /** Returns the stored rows. */
  async load(store: LocalStore): Promise<RowStore> {
    const rows = new RowStore();
    this.layout = await loadPulledRows(store, rows);
    this.setLastPull((await store.readDocuments<LastPull>('sync_state')).get(LAST_PULL_ID));
    if (this.lastPull) applyRowChanges(rows, listExpiredRows(rows, this.lastPull.serverTime));
    return rows;
  }

  stageReplacement(rows: RowStore, lastPull: LastPull | undefined): StagedWrite {
    return this.stageSegments(planRewrite(this.layout, rows), lastPull);
  }

  stageChanges(pulledRows: RowStore, changes: RowChange[], lastPull: LastPull): StagedWrite {
    // Folding the log after each page of the catalog would write the earlier pages again and again.
    const write = lastPull.catalog
      ? planAppend(this.layout, changes)
      : planUpdate(this.layout, pulledRows, changes);
    return this.stageSegments(write, lastPull);
  }

  private setLastPull(lastPull: LastPull | undefined): void {
    this.lastPull = lastPull;
    const percent = lastPull?.catalog && calculateCatalogPercent(lastPull.catalog);
    if (percent !== this.catalogPercent.getValue()) this.catalogPercent.setValue(percent);
  }

  private stageSegments({ documents, layout }: SegmentWrite, lastPull: LastPull | undefined): StagedWrite {
    return {
      documents: [...documents, { table: 'sync_state', id: LAST_PULL_ID, value: lastPull }],
      updateMemory: () => {
        this.layout = layout;
        this.setLastPull(lastPull);
      },
    };
  }
}
