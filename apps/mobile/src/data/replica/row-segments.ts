import { RowStore } from '@fti/domain/rows/row-store';
import type { LocalStore, SerializedChange } from '../storage/local-store';
import type { LocalTable } from '../storage/schema';
import { applyRowChanges, type RowChange } from './download';
import { readSegment, serializeSegments, type Segment, type TableRow } from './segment-format';

// Pulled rows are stored many to a document, called a segment, because a document for each row makes a cold
// start and a first download several times slower. The base segments hold every row as of one pull, and the log
// segments hold the rows that each later pull changed. A long log is folded into a new base.

const MAX_LOG_SEGMENTS = 5000;
/** The log may hold this many rows, or a tenth as many as the base if that is more. */
export const MIN_LOG_CAPACITY = 2000;

interface SegmentCounts {
  segmentCount: number;
  rowCount: number;
}

export interface SegmentLayout {
  base: SegmentCounts;
  log: SegmentCounts;
}

/** The documents to write, and the layout once they are written. */
export interface SegmentWrite {
  documents: SerializedChange[];
  layout: SegmentLayout;
}

const NO_SEGMENTS: SegmentCounts = { segmentCount: 0, rowCount: 0 };
export const EMPTY_LAYOUT: SegmentLayout = { base: NO_SEGMENTS, log: NO_SEGMENTS };

async function loadSegments(
  store: LocalStore,
  localTable: LocalTable,
  rows: RowStore,
): Promise<SegmentCounts> {
  const segments = await store.readDocuments<Segment>(localTable);
  let rowCount = 0;
  for (let index = 0; index < segments.size; index++)
    rowCount += readSegment(segments.get(String(index)) ?? [], rows);
  return { segmentCount: segments.size, rowCount };
}

/** Puts the stored rows into `rows`. The log records no deletions, so they can include expired rows. */
export async function loadPulledRows(store: LocalStore, rows: RowStore): Promise<SegmentLayout> {
  const base = await loadSegments(store, 'base_segments', rows);
  return { base, log: await loadSegments(store, 'log_segments', rows) };
}

function buildSegments(table: LocalTable, firstIndex: number, tableRows: TableRow[]): SerializedChange[] {
  return serializeSegments(tableRows).map((json, index) => ({ table, id: String(firstIndex + index), json }));
}

function listDeletions(table: LocalTable, { segmentCount }: SegmentCounts): SerializedChange[] {
  return Array.from({ length: segmentCount }, (_value, index) => ({
    table,
    id: String(index),
    json: undefined,
  }));
}

/** Replaces every stored segment with a base that holds `rows`. */
export function planRewrite({ base, log }: SegmentLayout, rows: RowStore): SegmentWrite {
  const tableRows = rows.listTables().flatMap((table) => rows.listRows(table).map((row) => ({ table, row })));
  const segments = buildSegments('base_segments', 0, tableRows);
  return {
    documents: [...listDeletions('base_segments', base), ...listDeletions('log_segments', log), ...segments],
    layout: { base: { segmentCount: segments.length, rowCount: tableRows.length }, log: NO_SEGMENTS },
  };
}

/** Appends `changes` to the log, however long that gets. */
export function planAppend(layout: SegmentLayout, changes: RowChange[]): SegmentWrite {
  const tableRows = changes.flatMap(({ table, row }) => (row ? [{ table, row }] : []));
  const segments = buildSegments('log_segments', layout.log.segmentCount, tableRows);
  const log = {
    segmentCount: layout.log.segmentCount + segments.length,
    rowCount: layout.log.rowCount + tableRows.length,
  };
  return { documents: segments, layout: { base: layout.base, log } };
}

/** Stores the `changes` that an incremental pull makes to `pulledRows`. */
export function planUpdate(layout: SegmentLayout, pulledRows: RowStore, changes: RowChange[]): SegmentWrite {
  const write = planAppend(layout, changes);
  const { base, log } = write.layout;
  if (log.rowCount <= Math.max(MIN_LOG_CAPACITY, base.rowCount / 10) && log.segmentCount <= MAX_LOG_SEGMENTS)
    return write;

  const changedRows = new RowStore();
  changedRows.putAllRows(pulledRows);
  applyRowChanges(changedRows, changes);
  return planRewrite(layout, changedRows);
}
