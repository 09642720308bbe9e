import type { Catalog } from '@fti/domain/codes/barcode-lookup';
import { ProductIndex } from '@fti/domain/search/product-index';
import { Observable } from './observable';

/** Well under a frame, so a tap never waits noticeably behind a slice. */
const SLICE_DURATION_MS = 6;
const ROWS_PER_CLOCK_CHECK = 20;

/** Keeps a `ProductIndex` up to date in short slices of the JavaScript thread. */
export class ProductIndexer {
  readonly index = new ProductIndex();
  readonly isCurrent = new Observable(false);
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly catalog: Pick<Observable<Catalog>, 'getValue' | 'subscribe'>) {}

  /** Returns the function that stops it. */
  startIndexing(): () => void {
    const unsubscribe = this.catalog.subscribe(() => this.scheduleSlice());
    this.scheduleSlice();
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
    };
  }

  private scheduleSlice(): void {
    const isCurrent = this.index.isCurrent(this.catalog.getValue());
    clearTimeout(this.timer);
    if (!isCurrent) this.timer = setTimeout(() => this.indexSlice());
    if (isCurrent !== this.isCurrent.getValue()) this.isCurrent.setValue(isCurrent);
  }

  private indexSlice(): void {
    const catalog = this.catalog.getValue();
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    while (!this.index.isCurrent(catalog) && performance.now() < deadlineMs) {
      this.index.indexNextRows(catalog, ROWS_PER_CLOCK_CHECK);
    }
    this.scheduleSlice();
  }
}
