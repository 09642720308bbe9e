import { existsSync } from 'node:fs';
import type { ImportProblem } from '@fti/domain/wire/imports';
import { HttpError } from '../../infrastructure/http/http-error';
import type { Spreadsheet, SpreadsheetColumn } from '../../infrastructure/spreadsheets/spreadsheet';
import { getPlanDirectory, ITEMS_PER_PAGE, readPlanPage } from './files';
import type { ImportRow } from './import-rows';

const COLUMNS: SpreadsheetColumn<ImportProblem>[] = [
  { header: 'Row', getValue: (problem) => problem.row },
  { header: 'Item', getValue: (problem) => problem.title },
  { header: 'Problem', getValue: (problem) => problem.detail },
  { header: 'Row skipped', getValue: (problem) => (problem.is_skipped ? 'Yes' : 'No') },
];

async function* readProblems(dataDirectory: string, row: ImportRow): AsyncIterable<ImportProblem> {
  for (let startIndex = 0; startIndex < row.preview.problem_count; startIndex += ITEMS_PER_PAGE) {
    yield* await readPlanPage(getPlanDirectory(dataDirectory, row), 'problems', startIndex);
  }
}

/** Lists every problem of the import's plan. A preview holds only the first ones. */
export function buildProblemReport(dataDirectory: string, row: ImportRow): Spreadsheet<ImportProblem> {
  if (!existsSync(getPlanDirectory(dataDirectory, row)))
    throw new HttpError(404, 'not_found', 'The list of problems is no longer available');
  return { columns: COLUMNS, rows: readProblems(dataDirectory, row) };
}
