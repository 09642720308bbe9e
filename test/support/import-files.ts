import { createEmptyData } from '@fti/domain/imports/plan';
import { buildPreview, planImport, readImportFile } from '@fti/domain/imports/preview';
import { readSheets } from '@fti/server/infrastructure/spreadsheets/read-sheets';

/** Returns the preview of a file for an empty organization, with its `records`. It needs no server. */
export async function previewFile(content, options = {}) {
  const reading = readImportFile(await readSheets(Buffer.from(content), options.encoding), {
    kind: 'catalog',
    ...options,
  });
  return { ...buildPreview(reading, planImport(reading, createEmptyData('USD'))), records: reading.records };
}

export function listProblems({ problems }) {
  return problems.map(({ row, detail }) => `${row}: ${detail}`);
}

export function listWarnings({ warnings }) {
  return warnings.map((warning) => warning.title);
}
