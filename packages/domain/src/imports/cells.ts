/** Every cell of a text file is a string. A workbook also has the other types. */
export type Cell = string | number | boolean | Date | null | undefined;

export interface Sheet {
  name: string;
  /** Blank rows are kept, so that row numbers match what a spreadsheet shows. */
  rows: Cell[][];
}

/** A spreadsheet keeps 15 significant digits. Further digits are binary rounding error. */
export const SPREADSHEET_PRECISION = 15;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const PLACEHOLDER_PATTERN = /^(\p{Sc}? *[-–—]+ *\p{Sc}?|n\/a|null|none)$/iu;

export function roundToSpreadsheetPrecision(value: number): number {
  return Number(value.toPrecision(SPREADSHEET_PRECISION));
}

/** Returns `text` on one line, trimmed, without invisible characters or any that PostgreSQL cannot store. */
export function cleanText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.trim();
  return text
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF\p{Surrogate}]/gu, '')
    .replace(/\p{Control}+|\p{Separator}/gu, ' ')
    .normalize('NFC')
    .trim();
}

/** Shortens `text` for display. Cleaning drops the half of a surrogate pair that the cut may leave. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${cleanText(text.slice(0, maxLength - 1))}…`;
}

export function getCellText(cell: Cell): string {
  if (typeof cell === 'string') return cleanText(cell);
  if (typeof cell === 'number') return String(roundToSpreadsheetPrecision(cell));
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  return String(cell ?? '');
}

export function isFilled(cell: Cell): boolean {
  return typeof cell === 'string' ? cell.trim() !== '' : cell !== null && cell !== undefined;
}

export function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter(isFilled).length;
}

/** Whether `text` is a way to write "no value", such as a dash or "N/A". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Returns the key by which text is matched, which ignores case and spacing. */
export function buildMatchKey(text: string): string {
  return cleanText(text).replace(/ {2,}/g, ' ').toLowerCase();
}
