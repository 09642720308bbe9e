import { isFilled, type Sheet } from '@fti/domain/imports/cells';
import { formatCount } from '@fti/domain/primitives/text';
import type { TextEncoding } from '@fti/domain/wire/import-encodings';
import { FILE_TOO_LARGE_MESSAGE, IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES } from '@fti/domain/wire/imports';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { UnreadableFileError } from './unreadable-file-error';

const ZIP_SIGNATURE = 'PK\x03\x04';
const PICTURE_MESSAGE = 'This is a picture, not a spreadsheet. Choose a CSV, TSV or XLSX file.';
const MESSAGES_BY_SIGNATURE = {
  '%PDF-': 'This is a PDF, not a spreadsheet. Ask for the list as a CSV or XLSX file.',
  '\xD0\xCF\x11\xE0':
    'This is an older Excel file, or it has a password. Save it as XLSX without a password.',
  '\x89PNG': PICTURE_MESSAGE,
  '\xFF\xD8\xFF': PICTURE_MESSAGE,
};
/** Leaves room for titles, the header and a footer. */
const MAX_SHEET_ROWS = IMPORT_LIMITS.rows + IMPORT_LIMITS.headerRows;

function validateSheets(sheets: readonly Sheet[]): string | undefined {
  if (sheets.some(({ rows }) => rows.length > MAX_SHEET_ROWS))
    return `A file can have at most ${formatCount(IMPORT_LIMITS.rows, 'row')}. Split it and import each part.`;
  if (sheets.some(({ rows }) => rows.some((cells) => cells.length > IMPORT_LIMITS.columns)))
    return `A file can have at most ${IMPORT_LIMITS.columns} columns. Delete those that you do not need.`;
  return sheets.some(({ rows }) => rows.some((cells) => cells.some(isFilled)))
    ? undefined
    : 'This file is empty';
}

/** Reads a CSV, TSV or XLSX file by its content, whatever its name says. Throws an `UnreadableFileError`. */
export async function readSheets(bytes: Buffer, encoding?: TextEncoding): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_FILE_BYTES) throw new UnreadableFileError(FILE_TOO_LARGE_MESSAGE);
  const leadingText = bytes.toString('latin1', 0, 8);
  for (const [signature, message] of Object.entries(MESSAGES_BY_SIGNATURE)) {
    if (leadingText.startsWith(signature)) throw new UnreadableFileError(message);
  }
  const sheets = leadingText.startsWith(ZIP_SIGNATURE)
    ? await readXlsx(bytes)
    : [{ name: '', rows: readCsv(bytes, MAX_SHEET_ROWS + 1, encoding) }];
  const message = validateSheets(sheets);
  if (message) throw new UnreadableFileError(message);
  return sheets;
}
