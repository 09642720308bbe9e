import { unescapeFormula } from '@fti/domain/primitives/formula-escape';
import type { Cell } from '@fti/domain/imports/cells';
import type { TextEncoding } from '@fti/domain/wire/import-encodings';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { repairQuotes } from './repair-quotes';
import { UnreadableFileError } from './unreadable-file-error';

/** Excel reads this first line as the separator, and does not show it as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;
const MARKUP_PATTERN = /^\s*(<[!?a-z]|\{\\rtf|\[?\s*\{\s*")/i;

/** Ties go to the earlier one, because a comma is the likeliest to be part of a value. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;

/** A parts list has too few accented letters to tell further code pages apart. */
function detectEncoding(bytes: Buffer): string {
  const includeEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
  return chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length || 1 }).encoding ?? 'utf-8';
}

/** A stray control character is dropped later. Only a file that is full of them is not text. */
function isBinary(text: string): boolean {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const controlCount = sampleText.match(/(?![\t\n])\p{Control}/gu)?.length ?? 0;
  return controlCount > MAX_CONTROL_CHARACTER_SHARE * sampleText.length;
}

/** Rewards many rows of one width first, and a greater width second. */
function scoreSeparator(sampleText: string, separator: string): number {
  const rowCountsByWidth = new Map<number, number>();
  const csvText = repairQuotes(sampleText, separator);
  for (const { length } of Papa.parse<string[]>(csvText, { delimiter: separator, newline: '\n' }).data)
    rowCountsByWidth.set(length, (rowCountsByWidth.get(length) ?? 0) + 1);
  return Math.max(0, ...Array.from(rowCountsByWidth, ([width, rowCount]) => rowCount ** 2 * (width - 1)));
}

/**
 * papaparse's own guess takes the separator whose width varies least over ten rows. In a semicolon file with
 * decimal commas, a title row or a quoted cell makes that the comma.
 */
function guessSeparator(text: string): string {
  const scores = SEPARATORS.map((separator) => scoreSeparator(text.slice(0, SAMPLE_LENGTH), separator));
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Reads delimited text, and stops after `maxRowCount` rows. Without `encoding`, it is detected. */
export function readCsv(bytes: Buffer, maxRowCount: number, encoding?: TextEncoding): Cell[][] {
  const text = iconv.decode(bytes, encoding ?? detectEncoding(bytes)).replace(/\r+\n|\r/g, '\n');
  if (isBinary(text) || MARKUP_PATTERN.test(text))
    throw new UnreadableFileError('This is not a spreadsheet. Choose a CSV, TSV or XLSX file.');
  const separator = SEPARATOR_LINE_PATTERN.exec(text)?.[1] ?? guessSeparator(text);
  const csvText = repairQuotes(text.replace(SEPARATOR_LINE_PATTERN, ''), separator);
  const { data: rows, errors } = Papa.parse<string[]>(csvText, {
    delimiter: separator,
    newline: '\n',
    preview: maxRowCount,
    transform: unescapeFormula,
  });
  // A quote that is not closed makes one cell of all that follows it.
  const quoteError = errors.find(
    ({ type, code, row = 0 }) =>
      code === 'MissingQuotes' || (type === 'Quotes' && rows[row]?.some((cell) => cell.includes('\n'))),
  );
  if (quoteError) {
    throw new UnreadableFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that is not closed. Correct it and choose the file again.`,
    );
  }
  return rows;
}
