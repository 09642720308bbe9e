import type { Timestamp } from '../primitives/time';
import type { LocationKind } from '../rows/locations';
import type { TextEncoding } from './import-encodings';
import type { ImportField, ImportKind, NumberField } from './import-fields';
import type { RowAnswers, RowQuestions } from './import-questions';

export const IMPORT_LIMITS = {
  fileMegabytes: 50,
  unpackedMegabytes: 150,
  rows: 250_000,
  columns: 500,
  newLocations: 500,
  /** The header is looked for, and can be chosen, among this many rows. */
  headerRows: 50,
  /** The length of each list in a preview. */
  listedRows: 100,
  /** How many questions of one kind a preview lists. Their answers must fit in one request. */
  listedQuestions: 500,
  listedImports: 200,
  /** How long a confirmed import is listed and can be undone. */
  historyDays: 90,
} as const;

export const MAX_IMPORT_FILE_BYTES = IMPORT_LIMITS.fileMegabytes * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = `A file can be at most ${IMPORT_LIMITS.fileMegabytes} MB. Split it and import each part.`;

export type DecimalMark = '.' | ',';

/** A column of the sheet, or one value for every row. Null means that the field is not imported. */
export type FieldSource = { column_index: number } | { value: string } | null;
export type FieldSources = Partial<Record<ImportField, FieldSource>>;

/** The manager's choices. Whatever is absent is guessed. */
export interface ImportOptions extends RowAnswers {
  kind: ImportKind;
  /** It has no effect on a workbook. */
  encoding?: TextEncoding;
  sheet_index?: number;
  /** Counts from 1, like every row number. 0 means that the sheet has no header. */
  header_row?: number;
  sources?: FieldSources;
  decimal_marks?: Partial<Record<NumberField, DecimalMark>>;
  /** Admins only. */
  create_locations?: boolean;
}

/** A number that the rest of its column does not disambiguate. */
export interface DecimalQuestion {
  field: NumberField;
  row: number;
  text: string;
  readings: Record<DecimalMark, number>;
}

export interface ImportColumn {
  header: string;
  examples: string[];
}

export interface RowDescription {
  row: number;
  title: string;
  detail: string;
}

export interface ImportProblem extends RowDescription {
  /** When false, the rest of the row is imported. */
  is_skipped: boolean;
}

export type RowOutcome = 'created' | 'changed' | 'unchanged' | 'skipped';

export interface UnknownLocation {
  name: string;
  kind: LocationKind;
}

/** A remark on the file as a whole. */
export interface FileWarning {
  title: string;
  message: string;
}

export interface ImportPreview {
  options: ImportOptions;
  sheets: { name: string; row_count: number }[];
  sheet_index: number;
  header_row: number;
  /** The text of the rows that can be chosen as the header, starting at row 1. */
  leading_rows: string[];
  columns: ImportColumn[];
  sources: FieldSources;
  decimal_questions: DecimalQuestion[];
  /** Absent once the import is confirmed, and in a preview that version 1.0.0 made. */
  row_questions?: RowQuestions;
  /** A price column that was not taken for the cost, because it may hold selling prices. */
  price_column_index: number | null;
  unknown_locations: UnknownLocation[];
  warnings: FileWarning[];
  /** A field that needs a source before anything can be imported. */
  missing_field: ImportField | null;
  /** Why the import cannot be confirmed. */
  blocked_reason: string | null;
  row_counts: Record<RowOutcome, number>;
  new_product_count: number;
  /** What the opening stock and its corrections add to the value of stock. */
  opening_stock_value: number;
  created_rows: RowDescription[];
  changed_rows: RowDescription[];
  problems: ImportProblem[];
  problem_count: number;
}

/** What undoing an import would do. Its rows are those of the imported file. */
export interface UndoPreview {
  blocked_reason: string | null;
  reversed_rows: RowDescription[];
  reversed_count: number;
  /** What has to be left as it is. */
  problems: ImportProblem[];
  problem_count: number;
  /** What taking back opening stock adds to the value of stock, so it is usually negative. */
  opening_stock_value: number;
}

export type ImportStatus = 'draft' | 'running' | 'finished' | 'failed';

export interface UndoSummary {
  id: string;
  status: ImportStatus;
  member_id: string;
  updated_at: Timestamp;
  /** How many changes it had to leave. */
  left_count: number;
}

/** An import, or the undoing of one. A server of version 1.0.0 sends none of the optional fields. */
export interface ImportSummary {
  id: string;
  file_name: string;
  status: ImportStatus;
  updated_at: Timestamp;
  member_id?: string;
  /** The latest confirmed undo of this import. */
  undo?: UndoSummary | null;
}

interface PlanState extends ImportSummary {
  /** Identifies the plan behind `preview`. Confirming names it, so only what was seen is applied. */
  plan_id: string;
  /** From 0 to 1. */
  progress: number;
  /** The first of the changes that were rejected because the data changed after the preview. */
  rejections: ImportProblem[];
  rejection_count: number;
  failure_message: string | null;
}

export interface ImportState extends PlanState {
  preview: ImportPreview;
  /** False when version 1.0.0 planned the import, because no record of its changes is kept. */
  is_undoable?: boolean;
  undone_import_id?: null;
}

/** An undo is previewed, confirmed and applied like an import, under an id of its own. */
export interface UndoState extends PlanState {
  preview: UndoPreview;
  undone_import_id: string;
}

export const ALREADY_UNDONE_MESSAGE = 'This import has already been undone';

export function isUndoState(state: ImportState | UndoState): state is UndoState {
  return Boolean(state.undone_import_id);
}

export function isCompleteUndo({ status, left_count }: UndoSummary): boolean {
  return status === 'finished' && left_count === 0;
}

/** Returns why `state` cannot be undone, or undefined. An undo that stopped or left something can be repeated. */
export function validateUndoable({
  status,
  is_undoable,
  undo,
}: Pick<ImportState, 'status' | 'is_undoable' | 'undo'>): string | undefined {
  if (status === 'draft' || status === 'running') return 'This import has not finished';
  if (undo && (undo.status === 'running' || isCompleteUndo(undo))) return ALREADY_UNDONE_MESSAGE;
  return is_undoable ? undefined : 'This import cannot be undone';
}
