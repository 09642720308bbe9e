import { formatCount, joinDetails } from '../primitives/text';
import { FIELD_LABELS, IDENTITY_FIELDS, type ImportField, type ImportKind } from '../wire/import-fields';
import type { QuestionList } from '../wire/import-questions';
import { IMPORT_LIMITS, type ImportOptions, type ImportPreview } from '../wire/imports';
import { getCellText, isFilled, truncateText, type Cell, type Sheet } from './cells';
import { listCostWarnings, listLayoutWarnings } from './file-warnings';
import { findPriceColumn } from './guess-columns';
import { resolveLayout } from './layout';
import { ImportPlan, type ExistingData, type PlanningContext } from './plan';
import { planBins } from './plan-bins';
import { planCatalog } from './plan-catalog';
import { planJobs } from './plan-jobs';
import { planProperties } from './plan-properties';
import { readRecords, type SheetReading } from './read-records';

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 32;
const LEADING_ROW_CELL_COUNT = 5;

const PLANNERS: Record<ImportKind, (context: PlanningContext) => void> = {
  catalog: planCatalog,
  bins: planBins,
  properties: planProperties,
  jobs: planJobs,
};

type LayoutDescription = Pick<
  ImportPreview,
  | 'options'
  | 'sheets'
  | 'sheet_index'
  | 'header_row'
  | 'leading_rows'
  | 'columns'
  | 'sources'
  | 'price_column_index'
  | 'warnings'
>;

/** All that planning needs from a file. It holds no cells, so they can be freed before planning starts. */
export interface FileReading extends SheetReading {
  layout: LayoutDescription;
}

function listExamples(cells: readonly Cell[], count: number): string[] {
  const texts = new Set(cells.filter(isFilled).map(getCellText));
  return Array.from(texts)
    .slice(0, count)
    .map((text) => truncateText(text, MAX_EXAMPLE_LENGTH));
}

export function readImportFile(sheets: readonly Sheet[], options: ImportOptions): FileReading {
  const layout = resolveLayout(sheets, options);
  const leadingRows = sheets[layout.sheetIndex]?.rows.slice(0, IMPORT_LIMITS.headerRows) ?? [];
  const isCostUndecided = layout.sources.unit_cost === null && options.sources?.unit_cost === undefined;
  return {
    ...readRecords(layout, options),
    layout: {
      options,
      sheets: sheets.map(({ name, rows }) => ({ name, row_count: rows.length })),
      sheet_index: layout.sheetIndex,
      header_row: layout.headerRow,
      leading_rows: leadingRows.map((cells) => joinDetails(...listExamples(cells, LEADING_ROW_CELL_COUNT))),
      columns: layout.columns.map(({ header, sampleCells }) => ({
        header,
        examples: listExamples(sampleCells, EXAMPLE_COUNT),
      })),
      sources: layout.sources,
      price_column_index: isCostUndecided ? findPriceColumn(layout.columns) : null,
      warnings: listLayoutWarnings(sheets, layout, options.kind),
    },
  };
}

export function planImport(
  { records, problems, layout: { options } }: FileReading,
  existingData: ExistingData,
): ImportPlan {
  const plan = new ImportPlan(problems);
  PLANNERS[options.kind]({ records, options, existingData, plan });
  // A planner handles the rows of one part together.
  const { created, changed } = plan.listedRows;
  for (const list of [plan.problems, plan.shelfQuestions, plan.unitQuestions, created, changed])
    list.sort((left, right) => left.row - right.row);
  for (const warning of listCostWarnings(records, plan, existingData.currency))
    plan.fileWarnings.add(warning);
  return plan;
}

function findMissingField(
  { layout: { options, sources } }: FileReading,
  plan: ImportPlan,
): ImportField | null {
  if (options.kind === 'jobs') return sources.job_number ? null : 'job_number';
  if (!IDENTITY_FIELDS.some((field) => sources[field]))
    return options.kind === 'properties' ? 'label' : 'name';
  if (sources.location === null) return 'location';
  // A list of known parts needs no names, so they are asked for only when nothing matched.
  const hasQuestions = plan.shelfQuestions.length > 0 || plan.unitQuestions.length > 0;
  const hasMatches = plan.steps.length > 0 || plan.rowCounts.unchanged > 0 || hasQuestions;
  return sources.name === null && !hasMatches && plan.unknownLocations.length === 0 ? 'name' : null;
}

function findBlockedReason(reading: FileReading, plan: ImportPlan): string | null {
  const { options } = reading.layout;
  const missingField = findMissingField(reading, plan);
  if (missingField) return `Set ${FIELD_LABELS[missingField]} first`;
  if (reading.decimalQuestions.some(({ field }) => !options.decimal_marks?.[field]))
    return 'Say how to read the numbers';
  if (options.create_locations && plan.unknownLocations.length > IMPORT_LIMITS.newLocations)
    return `An import creates at most ${formatCount(IMPORT_LIMITS.newLocations, 'location')}`;
  if (plan.costQuestions.some(({ answer }) => answer === null)) return 'Say which cost to use';
  if (plan.steps.length > 0) return null;
  if (plan.shelfQuestions.some(({ answer }) => answer === null)) return 'Say whether the parts moved';
  if (plan.unitQuestions.some(({ answer }) => answer === null)) return 'Say how to convert the units';
  return plan.rowCounts.unchanged > 0 ? 'Nothing to change' : 'Nothing to import';
}

function listQuestions<Question extends { answer: unknown }>(questions: Question[]): QuestionList<Question> {
  return {
    questions: questions.slice(0, IMPORT_LIMITS.listedQuestions),
    total_count: questions.length,
    open_count: questions.filter(({ answer }) => answer === null).length,
  };
}

export function buildPreview(reading: FileReading, plan: ImportPlan): ImportPreview {
  return {
    ...reading.layout,
    warnings: [...reading.layout.warnings, ...plan.fileWarnings],
    decimal_questions: reading.decimalQuestions,
    row_questions: {
      shelves: listQuestions(plan.shelfQuestions),
      units: listQuestions(plan.unitQuestions),
      costs: listQuestions(plan.costQuestions),
    },
    unknown_locations: plan.unknownLocations.slice(0, IMPORT_LIMITS.newLocations),
    missing_field: findMissingField(reading, plan),
    blocked_reason: findBlockedReason(reading, plan),
    row_counts: plan.rowCounts,
    new_product_count: plan.newProductCount,
    opening_stock_value: plan.openingStockValue.toNumber(),
    created_rows: plan.listedRows.created,
    changed_rows: plan.listedRows.changed,
    problems: plan.problems.slice(0, IMPORT_LIMITS.listedRows),
    problem_count: plan.problems.length,
  };
}
