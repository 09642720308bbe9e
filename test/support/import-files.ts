import { buildPreview, planImport, readImportFile } from '@fti/domain/imports/preview';
import { readSheets } from '@fti/server/infrastructure/spreadsheets/read-sheets';

const EMPTY_ORGANIZATION = { currency: 'USD', products: [], locations: [], bins: [], properties: [] };

/** Returns the preview of a file for an empty organization, with its `records`. It needs no server. */
export async function previewFile(content, options = {}) {
  const reading = readImportFile(await readSheets(Buffer.from(content)), { kind: 'catalog', ...options });
  return { ...buildPreview(reading, planImport(reading, EMPTY_ORGANIZATION)), records: reading.records };
}

export function listProblems({ problems }) {
  return problems.map(({ row, detail }) => `${row}: ${detail}`);
}

export function listWarnings({ warnings }) {
  return warnings.map((warning) => warning.title);
}
