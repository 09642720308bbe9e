import type { Cell } from '@fti/domain/imports/cells';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unescapeFormula } from './formula-escape';
import { UnreadableFileError } from './unreadable-file-error';

/** Excel reads this first line as the separator, and does not show it as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;
const MARKUP_PATTERN = /^\s*(<[!?a-z]|\{\\rtf|\[?\s*\{\s*")/i;

function decodeText(bytes: Buffer): string {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding))
    throw new UnreadableFileError('The text in this file cannot be read. Save it as CSV UTF-8 or XLSX.');
  return iconv.decode(bytes, encoding);
}

/** Reads delimited text, and stops after `maxRowCount` rows. */
export function readCsv(bytes: Buffer, maxRowCount: number): Cell[][] {
  const text = decodeText(bytes).replace(/\r+\n|\r/g, '\n');
  if (text.includes('\0') || MARKUP_PATTERN.test(text))
    throw new UnreadableFileError('This is not a spreadsheet. Choose a CSV, TSV or XLSX file.');
  const { data: rows, errors } = Papa.parse<string[]>(text.replace(SEPARATOR_LINE_PATTERN, ''), {
    delimiter: SEPARATOR_LINE_PATTERN.exec(text)?.[1],
    newline: '\n',
    preview: maxRowCount,
    transform: unescapeFormula,
  });
  // A quote that is not closed makes one cell of the rows after it.
  const quoteError = errors.find(
    ({ type, row = 0 }) => type === 'Quotes' && rows[row]?.some((cell) => cell.includes('\n')),
  );
  if (quoteError) {
    throw new UnreadableFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that is not closed. Correct it and choose the file again.`,
    );
  }
  return rows;
}
