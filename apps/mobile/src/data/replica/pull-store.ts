import { RowStore } from '@fti/domain/rows/row-store';
import type { LocalStore } from '../storage/local-store';
import type { StagedWrite } from '../storage/write-queue';
import { applyRowChanges, listExpiredRows, type Download, type RowChange } from './download';
import { EMPTY_LAYOUT, loadPulledRows, planRewrite, planUpdate, type SegmentWrite } from './row-segments';

const LAST_PULL_ID = 'last_pull';

export type LastPull = Pick<Download, 'cursor' | 'serverTime' | 'clockOffsetMs'>;

/** Stores the pulled rows together with the cursor that they are current for. */
export class PullStore {
  lastPull: LastPull | undefined;
  private layout = EMPTY_LAYOUT;

  /** Returns the stored rows. */
  async load(store: LocalStore): Promise<RowStore> {
    const rows = new RowStore();
    this.layout = await loadPulledRows(store, rows);
    this.lastPull = (await store.readDocuments<LastPull>('sync_state')).get(LAST_PULL_ID);
    if (this.lastPull) applyRowChanges(rows, listExpiredRows(rows, this.lastPull.serverTime));
    return rows;
  }

  stageReplacement(rows: RowStore, lastPull: LastPull | undefined): StagedWrite {
    return this.stageSegments(planRewrite(this.layout, rows), lastPull);
  }

  stageChanges(pulledRows: RowStore, changes: RowChange[], lastPull: LastPull): StagedWrite {
    return this.stageSegments(planUpdate(this.layout, pulledRows, changes), lastPull);
  }

  private stageSegments({ documents, layout }: SegmentWrite, lastPull: LastPull | undefined): StagedWrite {
    return {
      documents: [...documents, { table: 'sync_state', id: LAST_PULL_ID, value: lastPull }],
      updateMemory: () => {
        this.layout = layout;
        this.lastPull = lastPull;
      },
    };
  }
}
