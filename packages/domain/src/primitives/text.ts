// Created once, because Hermes builds a new platform object for each `localeCompare` or `toLocaleString`.
const naturalCollator = new Intl.Collator('en', { numeric: true });
const countFormatter = new Intl.NumberFormat();

/** In the collator's order, which puts all of them before digits and letters. */
const SYMBOLS = ' _-,;:!?.\'"()[]{}@*/\\&#%`^°+<=>|~$';
const MAX_CACHED_TEXT_COUNT = 100_000;
const sortableTexts = new Map<string, SortableText>();

/** A number becomes its length and its digits, and a symbol becomes its rank. */
function encodeSortToken(token: string, digits: string | undefined): string {
  if (digits === undefined) return String.fromCharCode(SYMBOLS.indexOf(token));
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

interface SortableText {
  text: string;
  /** Its code units have the collator's order, ignoring case. It is empty for other alphabets. */
  key: string;
}

function toSortableText(text: string): SortableText {
  const key = /[^ -~°]/.test(text) ? '' : text.toLowerCase().replace(/0*(\d+)|[^a-z]/g, encodeSortToken);
  return { text, key };
}

function getCachedSortableText(text: string): SortableText {
  let sortableText = sortableTexts.get(text);
  if (!sortableText) {
    sortableText = toSortableText(text);
    if (sortableTexts.size === MAX_CACHED_TEXT_COUNT) sortableTexts.clear();
    sortableTexts.set(text, sortableText);
  }
  return sortableText;
}

/** On Android each call of the collator crosses into Java, so it decides only what the keys cannot. */
function compareSortableTexts(left: SortableText, right: SortableText): number {
  if (left.text === right.text) return 0;
  if (left.key === '' || right.key === '' || left.key === right.key)
    return naturalCollator.compare(left.text, right.text);
  return left.key < right.key ? -1 : 1;
}

/** Sort comparator in natural order, which puts "A2" before "A10". For a whole catalog, use `sortByText`. */
export function compareText(left: string, right: string): number {
  return left === right ? 0 : compareSortableTexts(getCachedSortableText(left), getCachedSortableText(right));
}

/** Returns a copy of `items` in the order of `compareText`, which a `sign` of -1 reverses. It builds each key once. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string, sign = 1): Item[] {
  return items
    .map((item) => ({ item, sortableText: toSortableText(getText(item)) }))
    .sort((left, right) => sign * compareSortableTexts(left.sortableText, right.sortableText))
    .map(({ item }) => item);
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
