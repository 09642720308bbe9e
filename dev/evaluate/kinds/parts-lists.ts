import { readFile } from 'node:fs/promises';
import { getColumnIndex } from '@fti/domain/imports/layout';
import { readImportFile } from '@fti/domain/imports/preview';
import { KIND_FIELDS } from '@fti/domain/wire/import-fields';
import { readSheets } from '@fti/server/infrastructure/spreadsheets/read-sheets';
import { UnreadableFileError } from '@fti/server/infrastructure/spreadsheets/unreadable-file-error';

/** Reads the file as bins, the kind that has the stock columns as well as a part's. */
async function readPartsList(file: string): Promise<object> {
  const sheets = await readSheets(await readFile(file));
  const { layout, records, problems, decimalQuestions } = readImportFile(sheets, { kind: 'bins' });
  const columnNumbers = KIND_FIELDS.bins.map((field): [string, number | null] => {
    const columnIndex = getColumnIndex(layout.sources[field]);
    return [field, columnIndex === undefined ? null : columnIndex + 1];
  });
  return {
    header_row: layout.header_row || null,
    columns: Object.fromEntries(columnNumbers),
    questions: decimalQuestions,
    warnings: layout.warnings,
    problems,
    rows: records,
  };
}

/** Yields what an import reads from each file before the manager chooses anything, or why it is refused. */
export async function* evaluateFiles(paths: string[]): AsyncIterable<object> {
  for (const file of paths) {
    try {
      yield { file, ...(await readPartsList(file)) };
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
      yield { file, error: error.message };
    }
  }
}
