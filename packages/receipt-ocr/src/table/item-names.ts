import { calculateMedian } from '@fti/domain/primitives/statistics';
import { countLetters, joinWords, splitPhrases, type Phrase } from '../layout/printed-rows';
import { getGap } from '../text-box';
import { findCell, listFigures, type TableRow } from './cells';
import { isUsual, LINE_NUMBER_PATTERN, QUANTITY_ROLES } from './column';
import { isUnitName } from './figures';
import type { ItemBlock } from './item-blocks';
import { getChargeLabel, isLabelledValue, isNote, isRemark } from './labels';
import { repairName } from './repair-name';

export interface ItemName {
  /** The first row of the description, and then its continuations. */
  descriptionRows: string[];
  code: string | undefined;
}

interface TextRow extends Phrase {
  /** Where the code before the text started. A wrapped row may start there too. */
  hangingLeft?: number;
}

interface ItemText {
  texts: TextRow[];
  /** False for a charge or a bare amount, which does not follow the items' pattern. */
  isGoods: boolean;
  code: string | undefined;
}

const MAX_INDENT_TEXT_HEIGHTS = 1.3;
const EDGE_TOLERANCE_TEXT_HEIGHTS = 0.5;
/** A wrapped row follows at no more than this multiple of the document's usual pitch. */
const MAX_PITCH_RATIO = 1.45;
const MAX_PITCH_TEXT_HEIGHTS = 1.8;
/** In a text layer, smaller type than this share of the description's is a remark. */
const MIN_TYPE_SIZE_RATIO = 0.9;
const MAX_SPACE_TEXT_HEIGHTS = 1.6;
const MAX_CODE_WORDS = 3;
const MIN_REPEAT_COUNT = 3;
const DESCRIPTION_LABEL_PATTERN = /^DESC(RIPTION)?\.? ?: ?/i;
const BRACKETED_CODE_PATTERN = /^\[(?<code>\S+)\] /;
const CODE_LABEL_PATTERN = /^(SKU|ITEM|PART|MODEL|CAT|MF[GR])\W*(PART|NO|NUMBER)?\W*[#:] ?(?<code>\w\S+)/i;
/** Has a digit, and is not a size or a rating such as "3/4", "16X25X1" or "120V". */
const CODE_PATTERN =
  /^(?=.*\d)(?!([\d./-]{1,5}X)+[\d./-]+$|\d{1,3}(-\d{1,3})?([./]\d{1,3})*[A-Z]{0,3}$)[A-Z\d][\w./#-]{3,}$/i;

/** A row that is only a barcode, a serial number or a maker's number, perhaps after its label. */
const LONG_NUMBER_PATTERN = /^([A-Z.]+ ){0,2}\S*\d{5}(?!\d*(BTUH?|RPM|PSI)\b)\S*$/i;
/** A barcode or a listing's number within a name. */
const INLINE_NUMBER_PATTERN = / \(?\d{11,14}\)?(?!\S)/;

const isCode = (text: string | undefined): boolean => CODE_PATTERN.test(text ?? '');

/** Returns the text that a row without the item's figures has in or across the description column. */
function findRowText(row: TableRow, block: ItemBlock): Phrase | undefined {
  const column = block.table.columns.find(({ role }) => role === 'description');
  const cell = findCell(row, 'description');
  const ownCell = findCell(block.row, 'description');
  const phrases = row.phrases.filter((phrase) => column && getGap(phrase, column) < 0);
  if (ownCell && phrases.length === 0) return undefined;
  const [firstPhrase] = phrases;
  // A wrapped code or a second quantity may be only a space away from the wrapped description.
  const edgeOffset = Math.abs((cell?.left ?? NaN) - (ownCell?.left ?? NaN)) / row.height;
  const startsAtEdge = edgeOffset < EDGE_TOLERANCE_TEXT_HEIGHTS && ownCell?.words.length !== 1;
  if (cell && firstPhrase && startsAtEdge && firstPhrase.left < cell.left && !isRemark(firstPhrase.text))
    return cell;
  if (firstPhrase) {
    // Under a code, the text may run past the column, and have a wide space in it.
    const [run] = splitPhrases(
      row.words.filter(({ left }) => left >= firstPhrase.left),
      MAX_SPACE_TEXT_HEIGHTS,
    );
    const right = Math.max(
      run && !ownCell?.words[1] ? run.right : -Infinity,
      ...phrases.map((phrase) => phrase.right),
    );
    return joinWords(row.words.filter((word) => word.left >= firstPhrase.left && word.right <= right));
  }
  return row.phrases
    .filter((phrase) => countLetters(phrase) > 2 && !isUnitName(phrase.text))
    .sort((first, second) => countLetters(second) - countLetters(first))[0];
}

function readItemText(block: ItemBlock): ItemText {
  const { rowsAbove, row, rowsBelow } = block;
  const rows = [...rowsAbove, row, ...rowsBelow];
  const texts = rows.flatMap(
    (other) => (other === row ? findCell(row, 'description') : findRowText(other, block)) ?? [],
  );
  const codeCell = [row, ...rowsAbove]
    .map((other) => findCell(other, 'code'))
    .find(
      (cell) =>
        cell &&
        !LINE_NUMBER_PATTERN.test(cell.text) &&
        !texts.some((text) => text.y === cell.y && getGap(text, cell) < 0),
    );
  const labelledCode = texts
    .map(({ text }) => (CODE_LABEL_PATTERN.exec(text) ?? BRACKETED_CODE_PATTERN.exec(text))?.groups?.code)
    .find(Boolean);
  const isGoods =
    listFigures(row, 'price', ...QUANTITY_ROLES).length > 0 && !getChargeLabel(texts[0]?.text ?? '');
  return { texts, isGoods, code: codeCell?.text ?? labelledCode };
}

/** True for a row that is shorter than the next, and either has few words or starts with a code and a gap. */
function isCodeRow(row: Phrase, next: Phrase): boolean {
  const [code, ...others] = splitPhrases(row.words);
  const otherLength = joinWords(others).text.length;
  if (otherLength > 0 && isCode(code?.text)) return otherLength < next.text.length;
  return row.words.length <= MAX_CODE_WORDS && row.text.length < next.text.length;
}

/** Removes the code from the description column, if the items repeat it in one position there. */
function separateCodes(items: ItemText[], includesCode: boolean): ItemText[] {
  const goods = items.filter(({ isGoods }) => isGoods);
  const listPlain = ({ texts }: ItemText): Phrase[] =>
    texts.filter(({ text }) => !isNote(text) && !isLabelledValue(text));
  const isPattern = (test: (texts: Phrase[]) => boolean): boolean =>
    isUsual(goods.filter((item) => test(listPlain(item))).length, goods.length);
  const removeRow = (item: ItemText, codeText: Phrase | undefined): ItemText =>
    codeText && listPlain(item).length > 1
      ? {
          ...item,
          texts: item.texts.filter((text) => text !== codeText),
          code: (includesCode ? undefined : item.code) ?? splitPhrases(codeText.words)[0]?.text,
        }
      : item;

  const startsWithCodeRow = isPattern(
    ([first, second]) =>
      first !== undefined &&
      second !== undefined &&
      (first.words.every(({ text }) => isCode(text)) || (includesCode && isCodeRow(first, second))),
  );
  if (startsWithCodeRow) return items.map((item) => removeRow(item, listPlain(item)[0]));

  const isRepeated = includesCode || goods.length > 1;
  const findCodeRow = (texts: Phrase[]): Phrase | undefined =>
    texts.slice(1).findLast(({ text }) => isCode(text));
  if (isRepeated && isPattern((texts) => findCodeRow(texts) !== undefined)) {
    return items.map((item) => removeRow(item, findCodeRow(listPlain(item))));
  }

  const hasCodeColumn = goods.some(({ code }) => code !== undefined);
  if (!isRepeated || hasCodeColumn || !isPattern(([first]) => isCode(first?.words[0]?.text))) return items;
  return items.map((item) => {
    const [first, ...texts] = item.texts;
    const [code, ...words] = first?.words ?? [];
    const rest = words[0]?.text === '-' ? words.slice(1) : words;
    return first && code && rest.length > 0 && (includesCode || isCode(code.text))
      ? { ...item, texts: [{ ...joinWords(rest), hangingLeft: first.left }, ...texts], code: code.text }
      : item;
  });
}

/** True when `next` starts under the start of `first`, or both are centred in their column. */
function isAligned(first: TextRow, next: Phrase): boolean {
  const centerOffset = (next.left + next.right - first.left - first.right) / 2;
  return [next.left - first.left, next.left - (first.hangingLeft ?? first.left), 3 * centerOffset].some(
    (offset) => Math.abs(offset) < MAX_INDENT_TEXT_HEIGHTS * first.height,
  );
}

/** True for a sentence under a description in capitals. */
function changesCase(first: Phrase, next: Phrase): boolean {
  return !/[a-z]{3}/.test(first.text) && (next.text.match(/\b[A-Za-z][a-z]{2,}/g) ?? []).length > 1;
}

/** Returns a function that tells whether `next` continues the description that starts at `first`. */
function createWrapTest(
  items: ItemText[],
  isPicture: boolean,
): (first: TextRow, previous: Phrase, next: Phrase) => boolean {
  const pitches = items.flatMap(({ texts: [first, second] }) =>
    first && second ? [second.y - first.y] : [],
  );
  const usualPitch = calculateMedian(pitches);
  const isBoilerplate = ({ text, words }: Phrase): boolean =>
    words.length > 1 &&
    items.length >= MIN_REPEAT_COUNT &&
    items.every(({ texts }) => texts.slice(1).some((other) => other.text === text));
  return (first, previous, next) =>
    !isRemark(next.text) &&
    !isBoilerplate(next) &&
    !changesCase(first, next) &&
    !LONG_NUMBER_PATTERN.test(next.text) &&
    isAligned(first, next) &&
    next.y - previous.y < Math.min(MAX_PITCH_RATIO * usualPitch, MAX_PITCH_TEXT_HEIGHTS * first.height) &&
    (isPicture || next.height > MIN_TYPE_SIZE_RATIO * first.height);
}

function findFirstRow(texts: TextRow[]): TextRow | undefined {
  const [top] = texts;
  const labelled = texts.find(({ text }) => DESCRIPTION_LABEL_PATTERN.test(text));
  const plain = texts.find(({ text }) => !isNote(text) && !isLabelledValue(text));
  // A long name may hold a colon or start like a remark, and the plain row is then only its wrapped end.
  const isWrappedEnd =
    top && plain && top.words.length > plain.words.length + 1 && !CODE_LABEL_PATTERN.test(top.text);
  return labelled ?? (isWrappedEnd ? top : plain) ?? top;
}

/** Returns the description and the code of each of `blocks`, by the pattern that the document's items share. */
export function readItemNames(blocks: ItemBlock[], isPicture: boolean): ItemName[] {
  const includesCode =
    blocks[0]?.table.columns.find(({ role }) => role === 'description')?.includesCode ?? false;
  const items = separateCodes(blocks.map(readItemText), includesCode);
  const isWrapped = createWrapTest(items, isPicture);
  return items.map(({ texts, code }) => {
    const start = findFirstRow(texts);
    if (!start) return { descriptionRows: [], code };
    const rest = texts.slice(texts.indexOf(start) + 1);
    const endIndex = rest.findIndex((next, index) => !isWrapped(start, rest[index - 1] ?? start, next));
    const descriptionRows = [start, ...(endIndex < 0 ? rest : rest.slice(0, endIndex))]
      .map(({ text }) =>
        text
          .replace(DESCRIPTION_LABEL_PATTERN, '')
          .replace(BRACKETED_CODE_PATTERN, '')
          .replace(INLINE_NUMBER_PATTERN, ''),
      )
      .map((text) => (isPicture ? repairName(text) : text));
    return { descriptionRows, code };
  });
}
