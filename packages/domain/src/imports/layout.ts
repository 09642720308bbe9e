import { KIND_FIELDS, type ImportKind } from '../wire/import-fields';
import type { FieldSource, FieldSources, ImportOptions } from '../wire/imports';
import type { Cell, Sheet } from './cells';
import { guessColumns, guessHeaderRow, listColumns, type SheetColumn } from './guess-columns';

/** Where the records are in a file, and where each field's value comes from. */
export interface Layout {
  sheetIndex: number;
  headerRow: number;
  headerCells: Cell[];
  /** The rows under the header. */
  dataRows: Cell[][];
  columns: SheetColumn[];
  sources: FieldSources;
}

export function getColumnIndex(source: FieldSource | undefined): number | undefined {
  return source && 'column_index' in source ? source.column_index : undefined;
}

export function getSourceCell(cells: readonly Cell[], source: FieldSource | undefined): Cell {
  if (!source) return undefined;
  return 'value' in source ? source.value : cells[source.column_index];
}

/** Picks the sheet whose header names the most fields, and of those the longest. */
function guessSheetIndex(sheets: readonly Sheet[], kind: ImportKind): number {
  const [bestSheet] = sheets
    .map(({ rows }, index) => ({ index, rowCount: rows.length, ...guessHeaderRow(rows, kind) }))
    .filter(({ rowCount, headerRow }) => rowCount > headerRow)
    .sort((left, right) => right.fieldCount - left.fieldCount || right.rowCount - left.rowCount);
  return bestSheet?.index ?? 0;
}

/** Applies the manager's choices in `options`, and guesses the rest. */
export function resolveLayout(sheets: readonly Sheet[], options: ImportOptions): Layout {
  const { kind, sources: chosenSources = {} } = options;
  const sheetIndex = options.sheet_index ?? (sheets.length > 1 ? guessSheetIndex(sheets, kind) : 0);
  const rows = sheets[sheetIndex]?.rows ?? [];
  const headerRow = options.header_row ?? guessHeaderRow(rows, kind).headerRow;
  const headerCells = rows[headerRow - 1] ?? [];
  const dataRows = rows.slice(headerRow);
  const columns = listColumns(headerCells, dataRows);
  const guessedIndexes = guessColumns(columns, dataRows, kind);
  const chosenIndexes = Object.values(chosenSources).map(getColumnIndex);
  const sources: FieldSources = {};
  for (const field of KIND_FIELDS[kind]) {
    const index = guessedIndexes[field];
    const guessedSource =
      index === undefined || chosenIndexes.includes(index) ? null : { column_index: index };
    sources[field] = chosenSources[field] === undefined ? guessedSource : chosenSources[field];
  }
  return { sheetIndex, headerRow, headerCells, dataRows, columns, sources };
}
