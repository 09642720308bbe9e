import {
  IDENTITY_FIELDS,
  isNumberField,
  KIND_FIELDS,
  NUMBER_FIELDS,
  type ImportField,
  type ImportRecord,
  type NumberField,
} from '../wire/import-fields';
import type { DecimalMark, DecimalQuestion, ImportOptions, ImportProblem } from '../wire/imports';
import { getCellText, isFilled, truncateText, type Cell } from './cells';
import { getSourceCell, type Layout } from './layout';
import { detectNumberStyle, parseNumberReadings } from './numbers';
import { hasStrippedUpcZeros, readNumber, readText, restoreUpcZeros, type CellReading } from './read-values';
import { createRowFilter } from './row-filter';

const MAX_TITLE_LENGTH = 120;
/** Without its value for one of these, a row could be matched to the wrong thing, so it is skipped. */
const KEY_FIELDS: readonly ImportField[] = [
  'sku',
  'name',
  'location',
  'shelf',
  'job_number',
  'label',
  'address',
];

const CLEARABLE_FIELDS: readonly ImportField[] = [
  'barcode',
  'min',
  'max',
  'supplier',
  'supplier_part_number',
  'pack_size',
];

export interface SheetReading {
  records: ImportRecord[];
  problems: ImportProblem[];
  decimalQuestions: DecimalQuestion[];
}

/** What the whole of a column says about how to read its cells. */
interface ColumnStyles {
  decimalMarks: Partial<Record<NumberField, DecimalMark>>;
  decimalQuestions: DecimalQuestion[];
  restoresUpcZeros: boolean;
}

function detectColumnStyles({ dataRows, sources, headerRow }: Layout, options: ImportOptions): ColumnStyles {
  const listCells = (field: ImportField): Cell[] =>
    dataRows.map((cells) => getSourceCell(cells, sources[field]));
  const styles: ColumnStyles = {
    decimalMarks: {},
    decimalQuestions: [],
    restoresUpcZeros: hasStrippedUpcZeros(listCells('barcode')),
  };
  for (const field of NUMBER_FIELDS) {
    const cells = listCells(field);
    const { decimalMark, ambiguousIndex } = detectNumberStyle(cells);
    styles.decimalMarks[field] = decimalMark ?? options.decimal_marks?.[field];
    if (decimalMark !== undefined || ambiguousIndex === undefined) continue;
    const text = getCellText(cells[ambiguousIndex]);
    const row = headerRow + ambiguousIndex + 1;
    styles.decimalQuestions.push({ field, row, text, readings: parseNumberReadings(text) });
  }
  return styles;
}

/** Reads `cell` into `record`, and returns the reading. */
function readField(
  record: ImportRecord,
  field: ImportField,
  cell: Cell,
  styles: ColumnStyles,
): CellReading<unknown> {
  if (isNumberField(field)) {
    const reading = readNumber(cell, field, styles.decimalMarks[field]);
    record[field] = reading.value;
    return reading;
  }
  const textReading = readText(cell, field);
  const reading = field === 'barcode' && styles.restoresUpcZeros ? restoreUpcZeros(textReading) : textReading;
  record[field] = reading.value;
  return reading;
}

function getRowTitle(cells: readonly Cell[], { sources }: Layout): string {
  const identityCells = IDENTITY_FIELDS.map((field) => getSourceCell(cells, sources[field]));
  return truncateText(getCellText([...identityCells, ...cells].find(isFilled)), MAX_TITLE_LENGTH);
}

/** Reads every non-blank row as a record, or reports why it is skipped. */
export function readRecords(layout: Layout, options: ImportOptions): SheetReading {
  const fields = KIND_FIELDS[options.kind].filter((field) => layout.sources[field]);
  const styles = detectColumnStyles(layout, options);
  const findSkipReason = createRowFilter(layout);
  const records: ImportRecord[] = [];
  const problems: ImportProblem[] = [];

  function addProblem(row: number, cells: readonly Cell[], detail: string, isSkipped: boolean): void {
    problems.push({ row, title: getRowTitle(cells, layout), detail, is_skipped: isSkipped });
  }

  function readRow(row: number, cells: readonly Cell[]): void {
    const record: ImportRecord = { row };
    const warnings: string[] = [];
    for (const field of fields) {
      const { value, problem } = readField(
        record,
        field,
        getSourceCell(cells, layout.sources[field]),
        styles,
      );
      const isBlank = value === undefined && problem === undefined;
      if (isBlank && CLEARABLE_FIELDS.includes(field))
        record.blank_fields = [...(record.blank_fields ?? []), field];
      if (problem === undefined) continue;
      if (KEY_FIELDS.includes(field)) return addProblem(row, cells, problem, true);
      warnings.push(value === undefined ? `${problem}, so it is left out` : problem);
    }
    records.push(record);
    for (const warning of warnings) addProblem(row, cells, warning, false);
  }

  layout.dataRows.forEach((cells, index) => {
    if (!cells.some(isFilled)) return;
    const row = layout.headerRow + index + 1;
    const skipReason = findSkipReason(cells, index);
    if (skipReason === undefined) readRow(row, cells);
    else addProblem(row, cells, skipReason, true);
  });
  return { records, problems, decimalQuestions: styles.decimalQuestions };
}
