import { ProductIndex } from '@fti/domain/search/product-index';
import { Observable } from './observable';
import type { Replica } from './replica/replica';
import type { SearchIndexStore } from './search-index-store';

/** Under a frame. On Android a timer waits for the next frame, so a shorter slice leaves most of each one unused. */
const SLICE_DURATION_MS = 12;
const ROWS_PER_CLOCK_CHECK = 20;
/** Indexing fewer rows at each start costs less than storing the index again. */
export const MIN_UNSAVED_ROW_COUNT = 200;

/** Restores the stored `ProductIndex`, keeps it up to date in short slices of the JavaScript thread, and stores it. */
export class ProductIndexer {
  readonly index = new ProductIndex();
  readonly isCurrent = new Observable(false);
  private timer: ReturnType<typeof setTimeout> | undefined;
  private restoration: Promise<void> | undefined;
  private savedRowCount = 0;

  constructor(
    private readonly replica: Pick<Replica, 'snapshot' | 'catalogPercent'>,
    private readonly store: SearchIndexStore,
  ) {}

  /** Returns the function that stops it. */
  startIndexing(): () => void {
    let isStopped = false;
    let unsubscribers: (() => void)[] = [];
    this.restoration ??= this.restoreIndex();
    void this.restoration.then(() => {
      if (isStopped) return;
      const { snapshot, catalogPercent } = this.replica;
      unsubscribers = [snapshot, catalogPercent].map((source) =>
        source.subscribe(() => this.scheduleSlice()),
      );
      this.indexSlice();
    });
    return () => {
      isStopped = true;
      for (const unsubscribe of unsubscribers) unsubscribe();
      clearTimeout(this.timer);
    };
  }

  private async restoreIndex(): Promise<void> {
    // An index that cannot be read is built again.
    const storedIndex = await this.store.loadIndex().catch(() => undefined);
    if (storedIndex) this.index.restore(storedIndex);
  }

  private scheduleSlice(): void {
    const isCurrent = this.index.isCurrent(this.replica.snapshot.getValue());
    clearTimeout(this.timer);
    if (!isCurrent) this.timer = setTimeout(() => this.indexSlice());
    else if (this.isSaveDue()) this.saveIndex();
    if (isCurrent !== this.isCurrent.getValue()) this.isCurrent.setValue(isCurrent);
  }

  private indexSlice(): void {
    const catalog = this.replica.snapshot.getValue();
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    while (!this.index.isCurrent(catalog) && performance.now() < deadlineMs) {
      this.index.indexNextRows(catalog, ROWS_PER_CLOCK_CHECK);
    }
    this.scheduleSlice();
  }

  /** While the catalog is arriving, each of its pages would store the whole index again. */
  private isSaveDue(): boolean {
    const unsavedRowCount = this.index.indexedRowCount - this.savedRowCount;
    return unsavedRowCount >= MIN_UNSAVED_ROW_COUNT && this.replica.catalogPercent.getValue() === undefined;
  }

  private saveIndex(): void {
    this.savedRowCount = this.index.indexedRowCount;
    // Without the stored index, the next start only takes longer.
    this.store.saveIndex(this.index.toStored()).catch(() => undefined);
  }
}
