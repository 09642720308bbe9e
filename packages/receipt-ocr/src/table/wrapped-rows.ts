import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { calculateMedian } from '@fti/domain/primitives/statistics';
import type { Phrase } from '../layout/printed-rows';
import type { Span } from '../text-box';
import { isUsual } from './column';
import { isLabelledValue, isRemark } from './labels';

/** A row of an item's text. */
export interface TextRow extends Phrase {
  /** Where the code before the text started. A wrapped row may start there too. */
  hangingLeft?: number;
}

/** What the items of one document share. */
export interface TextLayout {
  /** The usual distance from an item's first row to its second. */
  pitch: number;
  /** The width of the widest first row, at which the descriptions wrap. */
  width: number;
  /** The rows that repeat from item to item, such as a weight or a delivery's number. */
  fieldRows: Set<Phrase>;
  isPicture: boolean;
}

const MAX_INDENT_TEXT_HEIGHTS = 1.3;
/** A wrapped row follows at no more than this multiple of the document's usual pitch. */
const MAX_PITCH_RATIO = 1.45;
const MAX_PITCH_TEXT_HEIGHTS = 1.8;
/** In a text layer, smaller type than this share of the description's is a remark. */
const MIN_TYPE_SIZE_RATIO = 0.9;
const MIN_REPEAT_COUNT = 3;
/** Text that wraps at a number of characters fills rows of varying width. */
const FULL_ROW_SHARE = 0.85;
const MAX_TITLE_WORDS = 4;
/** No name ends with a comma, a conjunction or a preposition. */
const OPEN_END_PATTERN = /([,&(]|\S[/-]| (X|W\/?|AND|OR|OF|FOR|WITH|TO))$/i;
/** A row that is only a barcode, a serial number or a maker's number, perhaps after its label. */
const LONG_NUMBER_PATTERN = /^([A-Z.]+ ){0,2}\S*\d{5}(?!\d*(BTUH?|RPM|PSI)\b)\S*$/i;

const getWidth = ({ left, right }: Span): number => right - left;

/** Returns the text of `row` with every number masked: "# lb" for "0.2 lb". */
const getTemplate = ({ words }: Phrase): string =>
  words.map(({ text }) => (/\d/.test(text) ? '#' : text)).join(' ');

/** True when the first word of `next` would have fitted after `previous`, in a row of `width`. */
function hasRoom(previous: Phrase, next: Phrase, width: number): boolean {
  return getWidth(previous) + getWidth(next.words[0] ?? next) + previous.height < width;
}

/** True for a row that may be a field: a number with its label or unit, or a sentence. "LEAD FREE" is neither. */
function mayBeField({ text, words }: Phrase): boolean {
  return words.length > (/\d/.test(text) ? 1 : 2);
}

/**
 * Returns the rows whose template most items repeat. The ends of similar names repeat too, as in "Pack of 25", but
 * those follow a full row every time.
 */
function findFieldRows(textsByItem: Phrase[][], width: number): Phrase[] {
  const rows = textsByItem.flatMap((texts) =>
    texts.slice(1).map((row, index) => ({
      row,
      texts,
      template: getTemplate(row),
      followsBreak: hasRoom(texts[index] ?? row, row, width),
    })),
  );
  return groupByKey(rows, ({ template }) => template).flatMap((group) => {
    const lastRows = [...new Map(group.map(({ texts, row }) => [texts, row])).values()];
    const isField =
      lastRows.length >= MIN_REPEAT_COUNT &&
      isUsual(lastRows.length, textsByItem.length) &&
      group.some(({ row, followsBreak }) => followsBreak && mayBeField(row));
    return isField ? lastRows : [];
  });
}

export function measureTextLayout(textsByItem: Phrase[][], isPicture: boolean): TextLayout {
  const pitches = textsByItem.flatMap(([first, second]) => (first && second ? [second.y - first.y] : []));
  const width = Math.max(...textsByItem.flatMap((texts) => texts.slice(0, 1).map(getWidth)));
  return {
    pitch: calculateMedian(pitches),
    width,
    fieldRows: new Set(findFieldRows(textsByItem, width)),
    isPicture,
  };
}

/** True when `next` starts under the start of `first`, or both are centred in their column. */
function isAligned(first: TextRow, next: Phrase): boolean {
  const centerOffset = (next.left + next.right - first.left - first.right) / 2;
  return [next.left - first.left, next.left - (first.hangingLeft ?? first.left), 3 * centerOffset].some(
    (offset) => Math.abs(offset) < MAX_INDENT_TEXT_HEIGHTS * first.height,
  );
}

/** True when `next` is in smaller type than `first`, or is a sentence under capitals. */
function changesStyle(first: Phrase, next: Phrase, isPicture: boolean): boolean {
  const isSmaller = !isPicture && next.height < MIN_TYPE_SIZE_RATIO * first.height;
  const isSentence = (next.text.match(/\b[A-Za-z][a-z]{2,}/g) ?? []).length > 1;
  return isSmaller || (isSentence && !/[a-z]{3}/.test(first.text));
}

/** Returns `first` and those of the rows `below` it onto which its text wraps. */
export function takeWrappedRows(first: TextRow, below: Phrase[], layout: TextLayout): Phrase[] {
  const maxPitch = Math.min(
    MAX_PITCH_RATIO * layout.pitch || Infinity,
    MAX_PITCH_TEXT_HEIGHTS * first.height,
  );
  const rows: Phrase[] = [first];
  for (const next of below) {
    const previous = rows.at(-1) ?? first;
    if (!isAligned(first, next) || next.y - previous.y >= maxPitch) break;
    if (layout.fieldRows.has(next) || isLabelledValue(next.text)) break;
    // A short title may be bold, and the description proper follow it.
    const isTitle =
      previous === first && first.words.length <= MAX_TITLE_WORDS && first.text.length < next.text.length;
    // Many systems store a description as two rows, so only a later row needs the one before it to be full.
    const startsParagraph = previous !== first && hasRoom(previous, next, FULL_ROW_SHARE * layout.width);
    const isSeparate =
      startsParagraph ||
      isRemark(next.text) ||
      LONG_NUMBER_PATTERN.test(next.text) ||
      changesStyle(first, next, layout.isPicture) ||
      (next.font !== previous.font && !isTitle);
    if (isSeparate && !OPEN_END_PATTERN.test(previous.text)) break;
    rows.push(next);
  }
  return rows;
}
