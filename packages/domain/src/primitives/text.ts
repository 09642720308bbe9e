// Created once, because Hermes builds a new platform object for each `localeCompare` or `toLocaleString`.
const naturalCollator = new Intl.Collator('en', { numeric: true });
const countFormatter = new Intl.NumberFormat();

/** In the collator's order, which puts all of them before digits and letters. */
const SYMBOLS = ' _-,;:!?.\'"()[]{}@*/\\&#%`^°+<=>|~$';
const MAX_SORT_KEY_COUNT = 100_000;
const sortKeysByText = new Map<string, string>();

/** A number becomes its length and its digits, and a symbol becomes its rank. */
function encodeSortToken(token: string, digits: string | undefined): string {
  if (digits === undefined) return String.fromCharCode(SYMBOLS.indexOf(token));
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/** Returns a text whose code units have the collator's order, ignoring case. It is empty for other alphabets. */
function getSortKey(text: string): string {
  let key = sortKeysByText.get(text);
  if (key === undefined) {
    key = /[^ -~°]/.test(text) ? '' : text.toLowerCase().replace(/0*(\d+)|[^a-z]/g, encodeSortToken);
    if (sortKeysByText.size === MAX_SORT_KEY_COUNT) sortKeysByText.clear();
    sortKeysByText.set(text, key);
  }
  return key;
}

/**
 * Sort comparator in natural order, which puts "A2" before "A10". On Android each call of the collator crosses into
 * Java, so it decides only what the sort keys cannot.
 */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  const leftKey = getSortKey(left);
  const rightKey = getSortKey(right);
  if (leftKey === '' || rightKey === '' || leftKey === rightKey) return naturalCollator.compare(left, right);
  return leftKey < rightKey ? -1 : 1;
}

/** Formats a count with its noun, for example "1 bin" or "3 bins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormatter.format(count)} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts of a secondary line, for example "A1 · min 4". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function trimToNull(text: string | null | undefined): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' ? null : trimmedText;
}

/** Whether two names differ only in case or spacing. */
export function isSameName(left: string, right: string): boolean {
  return collapseSpaces(left).toLowerCase() === collapseSpaces(right).toLowerCase();
}

export function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
