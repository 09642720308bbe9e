import type { Phrase, PrintedRow } from '../layout/printed-rows';
import { getGap, getSpan, type Span } from '../text-box';
import { isQuantityRole, isUsual, type Column, type ColumnRole } from './column';
import { parseMoney } from './figures';
import { readTerms, type Meaning, type Term } from './heading-terms';

/** A table's header, which takes the rows from `startIndex` up to `endIndex`. */
export interface Header {
  startIndex: number;
  endIndex: number;
  columns: Column[];
}

interface Heading extends Span {
  meanings: (Meaning | undefined)[];
}

const STATUSES: Meaning[] = ['ordered', 'shipped', 'backordered'];
/** The words that continue a heading after each word. Any other word starts the next heading. */
const FOLLOWERS: Partial<Record<Meaning, Meaning[]>> = {
  quantity: [...STATUSES, 'modifier'],
  ordered: ['quantity', 'number', 'attribute'],
  shipped: ['quantity', 'number', 'attribute'],
  backordered: ['quantity', 'ordered', 'shipped'],
  item: ['item', 'number', 'code', 'description', 'price', 'amount'],
  code: ['item', 'number', 'code', 'other'],
  unit: ['price', 'amount', 'measure', 'modifier', 'attribute', 'other'],
  per: ['unit', 'hundred', 'thousand'],
  price: ['price', 'per', 'hundred', 'thousand'],
  extended: ['price', 'amount', 'attribute', 'modifier'],
  amount: ['price', 'amount', 'attribute', 'quantity'],
  discount: ['discount', 'amount', 'price'],
  line: ['number', 'amount'],
  description: ['modifier'],
  other: ['number', 'other', 'code', 'amount'],
};
const MAX_HEADER_ROWS = 4;
const MAX_ROW_PITCH_TEXT_HEIGHTS = 1.7;
const MIN_KNOWN_SHARE = 0.5;
const MIN_KNOWN_SHARE_WITHOUT_GAPS = 0.7;
const MIN_DECISIVE_WORDS = 3;
/** A header may hold a number, as in "Price per 100", but few. */
const WORDS_PER_NUMBER = 4;

const isOnlyModifiers = ({ meanings }: Pick<Heading, 'meanings'>): boolean =>
  meanings.every((meaning) => meaning === 'modifier');

function continuesHeading({ meanings }: Heading, next: Meaning | undefined): boolean {
  const last = meanings.at(-1);
  const hasStatus = STATUSES.some((status) => meanings.includes(status));
  if (hasStatus && meanings.includes('quantity') && last !== 'backordered') return false;
  if (last === undefined || last === 'modifier') return true;
  return next === undefined || (FOLLOWERS[last]?.includes(next) ?? false);
}

/** Splits a phrase into headings, since narrow columns leave only a space between them. */
function splitHeadings(phrase: Phrase): Heading[] {
  const headings: Heading[] = [];
  for (const { meaning, left, right } of phrase.words.flatMap(readTerms)) {
    const heading = headings.at(-1);
    // "Catalog # / Description" heads one column.
    const isJoined = meaning === 'description' && /[/&] ?DESC|AND DESC/i.test(phrase.text);
    if (heading && (isJoined || continuesHeading(heading, meaning))) {
      heading.meanings.push(meaning);
      heading.right = right;
    } else {
      headings.push({ meanings: [meaning], left, right });
    }
  }
  // A modifier with nothing after it heads no column of its own: "Amount USD".
  const last = headings.at(-1);
  const previous = headings.at(-2);
  if (!previous || !last || !isOnlyModifiers(last)) return headings;
  return [...headings.slice(0, -2), { ...previous, right: last.right }];
}

/** Adds the headings of a lower row. An upper heading applies to every heading under it. */
function stackHeadings(upperHeadings: Heading[], lowerHeadings: Heading[]): Heading[] {
  const listOverlapping = (headings: Heading[], span: Span): Heading[] =>
    headings.filter((heading) => getGap(heading, span) < 0);
  const stacked = lowerHeadings.flatMap((lower) => {
    const uppers = listOverlapping(upperHeadings, lower);
    if (uppers.length > 1) {
      const [nearest] = uppers.toSorted((first, second) => getGap(first, lower) - getGap(second, lower));
      return uppers.map((upper) =>
        upper === nearest ? { ...upper, meanings: [...upper.meanings, ...lower.meanings] } : upper,
      );
    }
    const ownUppers = uppers.filter((upper) => listOverlapping(lowerHeadings, upper).length === 1);
    const meanings = [...uppers, lower].flatMap((heading) => heading.meanings);
    return [{ ...getSpan([lower, ...ownUppers]), meanings }];
  });
  const unstacked = upperHeadings.filter((upper) => listOverlapping(lowerHeadings, upper).length === 0);
  return [...stacked, ...unstacked].sort((first, second) => first.left - second.left);
}

function getRole({ meanings }: Heading): ColumnRole {
  const has = (...expected: Meaning[]): boolean => expected.some((meaning) => meanings.includes(meaning));
  const first = meanings.find((meaning) => meaning !== undefined && meaning !== 'modifier');
  const isCount = has('quantity', ...STATUSES);
  if (has('description')) return 'description';
  if (has('price') && has('unit')) return 'price';
  if (has('attribute') && !has('price', 'quantity', 'item')) return 'other';
  if (first === 'other' && !has('quantity', 'item', 'measure', 'line')) return 'other';
  if (has('discount') && !has('price')) return 'discount';
  if (has('extended', 'amount') && !has('quantity', 'unit')) return 'amount';
  if (has('price', 'amount') && !isCount && !has('measure')) return 'price';
  if (first === 'line' || (first === 'number' && meanings.length === 1)) return 'line';
  if (has('item', 'code') && !has('quantity', 'shipped')) return 'code';
  if (has('number') && !has('quantity') && first !== 'number') return 'other';
  if (has('measure') && !has(...STATUSES)) return 'unit';
  // "Back Ordered" and "Previously Shipped" are named by their first word, and so is "Shipped" above "B/O".
  const status = meanings.find((meaning) => meaning === 'backordered' || meaning === 'shipped');
  if (status) return status;
  if (has('ordered')) return 'ordered';
  if (has('quantity')) return 'quantity';
  if (has('unit', 'per')) return 'unit';
  return isOnlyModifiers({ meanings }) ? 'price' : 'other';
}

function toColumn(heading: Heading): Column {
  const { meanings, left, right } = heading;
  const priceBasis = meanings.includes('hundred') ? 100 : meanings.includes('thousand') ? 1000 : undefined;
  const includesCode = meanings.some((meaning) => meaning === 'item' || meaning === 'code');
  return { role: getRole(heading), left, right, priceBasis, includesCode };
}

function buildColumns(rows: PrintedRow[]): Column[] {
  const columns = rows
    .map(({ phrases }) => phrases.flatMap(splitHeadings))
    .reduce(stackHeadings, [])
    .map(toColumn);
  const hasRole = (role: ColumnRole): boolean => columns.some((column) => column.role === role);
  // "Quantity" between and above "Ordered" and "Shipped" heads both, and is no column itself.
  return columns.filter(({ role }) => role !== 'quantity' || !hasRole('ordered') || !hasRole('shipped'));
}

function isItemTable(columns: Column[]): boolean {
  const roles = columns.map(({ role }) => role);
  const figureCount = roles.filter(
    (role) => isQuantityRole(role) || role === 'price' || role === 'amount',
  ).length;
  if (roles.includes('description')) return figureCount > 0;
  return roles.includes('code') && (figureCount > 1 || roles.some(isQuantityRole));
}

/** Counts the kinds of column that an item's line is read from. */
function countKeyRoles(columns: Column[]): number {
  return new Set(columns.map(({ role }) => role).filter((role) => role !== 'other' && role !== 'unit')).size;
}

const countKnown = (terms: Term[]): number => terms.filter(({ meaning }) => meaning).length;

/** Returns the number of heading words in `row`, or 0 when it holds mostly other text. */
function countHeadingWords(row: PrintedRow): number {
  if (row.words.some(({ text }) => parseMoney(text))) return 0;
  const terms = row.words.flatMap(readTerms);
  const knownCount = countKnown(terms);
  const numberCount = row.words.filter(({ text }) => /\d{4}|^\d+$/.test(text)).length;
  if (knownCount <= WORDS_PER_NUMBER * numberCount) return 0;
  // Without gaps between them, the words may be a sentence: "These items were shipped to".
  const minShare = row.phrases.length > 1 ? MIN_KNOWN_SHARE : MIN_KNOWN_SHARE_WITHOUT_GAPS;
  if (knownCount >= MIN_DECISIVE_WORDS) return knownCount >= minShare * terms.length ? knownCount : 0;
  // A short row may be a remark or an item, such as "Location: Yard" or "SERVICE VALVE".
  return knownCount > terms.length / 2 && !row.text.includes(':') ? knownCount : 0;
}

/** The labels of a box right above the table also look like headings, so this tries each first row. */
function selectHeader(rows: PrintedRow[], minIndex: number, endIndex: number): Header | undefined {
  return Array.from({ length: endIndex - minIndex }, (_value, offset) => minIndex + offset)
    .map((startIndex) => ({ startIndex, endIndex, columns: buildColumns(rows.slice(startIndex, endIndex)) }))
    .filter(({ columns }) => isItemTable(columns))
    .sort((first, second) => countKeyRoles(second.columns) - countKeyRoles(first.columns))[0];
}

/** Returns the headers of the item tables in `rows`: usually one for each page. */
export function findHeaders(rows: PrintedRow[]): Header[] {
  const wordCounts = rows.map(countHeadingWords);
  const joinsRowAbove = (index: number): boolean => {
    const [above, row] = [rows[index - 1], rows[index]];
    if (!above || !row || !wordCounts[index - 1] || !wordCounts[index]) return false;
    return row.y - above.y < MAX_ROW_PITCH_TEXT_HEIGHTS * Math.max(above.height, row.height);
  };
  const headers: Header[] = [];
  for (let index = 0; index < rows.length; index++) {
    if (!wordCounts[index]) continue;
    let endIndex = index + 1;
    while (joinsRowAbove(endIndex)) endIndex++;
    const header = selectHeader(rows, Math.max(index, endIndex - MAX_HEADER_ROWS), endIndex);
    if (header) headers.push(header);
    index = endIndex - 1;
  }
  // A much narrower header is that of a list within the table, such as an item's lots.
  const maxColumnCount = Math.max(...headers.map(({ columns }) => countKeyRoles(columns)));
  return headers.filter(({ columns }) => isUsual(countKeyRoles(columns), maxColumnCount));
}
