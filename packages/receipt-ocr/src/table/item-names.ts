import { calculateMedian } from '@fti/domain/primitives/statistics';
import { joinWords, type Phrase } from '../layout/printed-rows';
import { toLetters } from '../layout/fuzzy-text';
import { repairLetters } from '../parsing/item-text';
import { getGap } from '../text-box';
import { findCell, type TableRow } from './cells';
import { isUnitName } from './figures';
import type { ItemBlock } from './item-blocks';
import { isDiscountLabel, isLabelledValue, isNote } from './labels';

export interface ItemName {
  /** The first row of the description, and then its continuations. */
  descriptionRows: string[];
  code: string | undefined;
}

interface ItemText {
  texts: Phrase[];
  code: string | undefined;
}

const MAX_INDENT_TEXT_HEIGHTS = 1.3;
const EDGE_TOLERANCE_TEXT_HEIGHTS = 0.5;
/** A wrapped row follows at no more than this multiple of the document's usual pitch. */
const MAX_PITCH_RATIO = 1.45;
const MAX_PITCH_TEXT_HEIGHTS = 1.8;
/** In a text layer, smaller type than this share of the description's is a remark. */
const MIN_TYPE_SIZE_RATIO = 0.9;
const MAX_CODE_WORDS = 3;
const MIN_REPEAT_COUNT = 3;
const DESCRIPTION_LABEL_PATTERN = /^DESC(RIPTION)?\.? ?: ?/i;
const CODE_LABEL_PATTERN = /^(SKU|ITEM|PART|MODEL|CAT|MF[GR])\W*(PART|NO|NUMBER)?\W*[#:] ?(?<code>\w\S+)/i;
/** Has a digit, and is not a size or a rating such as "3/4", "16X25X1" or "120V". */
const CODE_PATTERN =
  /^(?=.*\d)(?!([\d./-]{1,5}X)+[\d./-]+$|\d{1,3}([./-]\d+)*[A-Z]{0,3}$)[A-Z\d][\w./#-]{3,}$/i;

const countLetters = ({ text }: Phrase): number => toLetters(text).length;
const isCode = (text: string | undefined): boolean => CODE_PATTERN.test(text ?? '');
const isRemark = ({ text }: Phrase): boolean =>
  isNote(text) || isLabelledValue(text) || isDiscountLabel(text);

/** Returns the text that a row without the item's figures has in or across the description column. */
function findRowText(row: TableRow, block: ItemBlock): Phrase | undefined {
  const column = block.table.columns.find(({ role }) => role === 'description');
  const cell = findCell(row, 'description');
  const ownCell = findCell(block.row, 'description');
  const phrases = row.phrases.filter((phrase) => column && getGap(phrase, column) < 0);
  if (ownCell && phrases.length === 0) return undefined;
  const isAtEdge =
    cell && ownCell && Math.abs(cell.left - ownCell.left) < EDGE_TOLERANCE_TEXT_HEIGHTS * row.height;
  if (
    isAtEdge &&
    phrases[0] &&
    phrases[0].left < cell.left &&
    !isRemark(phrases[0]) &&
    ownCell.words.length > 1
  ) {
    return cell;
  }
  const figureWords = row.cells
    .filter(({ figure }) => figure && cell && cell.words.length > 1)
    .flatMap(({ words }) => words);
  const words = phrases
    .filter((phrase) => !phrase.words.every((word) => figureWords.some(({ left }) => left === word.left)))
    .flatMap((phrase) => phrase.words);
  if (words.length > 0) return joinWords(words);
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
    .find((cell) => cell && !texts.some((text) => text.y === cell.y && getGap(text, cell) < 0));
  const labelledCode = texts.map(({ text }) => CODE_LABEL_PATTERN.exec(text)?.groups?.code).find(Boolean);
  return { texts, code: codeCell?.text ?? labelledCode };
}

/** Removes the code from the description column, if the items repeat it in one position there. */
function separateCodes(items: ItemText[], includesCode: boolean): ItemText[] {
  const listPlain = ({ texts }: ItemText): Phrase[] => texts.filter((text) => !isRemark(text));
  const isUsual = (test: (texts: Phrase[]) => boolean): boolean =>
    items.filter((item) => test(listPlain(item))).length > 0.6 * items.length;
  const removeRow = (item: ItemText, codeText: Phrase | undefined): ItemText =>
    codeText && listPlain(item).length > 1
      ? {
          texts: item.texts.filter((text) => text !== codeText),
          code: includesCode ? codeText.text : (item.code ?? codeText.text),
        }
      : item;

  const startsWithCodeRow = isUsual(
    ([first, second]) =>
      first !== undefined &&
      second !== undefined &&
      (first.words.every(({ text }) => isCode(text)) ||
        (includesCode && first.words.length <= MAX_CODE_WORDS && first.text.length < second.text.length)),
  );
  if (startsWithCodeRow) return items.map((item) => removeRow(item, listPlain(item)[0]));

  const isRepeated = includesCode || items.length > 1;
  const findCodeRow = (texts: Phrase[]): Phrase | undefined =>
    texts.slice(1).findLast(({ text }) => isCode(text));
  if (isRepeated && isUsual((texts) => findCodeRow(texts) !== undefined)) {
    return items.map((item) => removeRow(item, findCodeRow(listPlain(item))));
  }

  const hasCodeColumn = items.some(({ code }) => code !== undefined);
  if (!isRepeated || hasCodeColumn || !isUsual(([first]) => isCode(first?.words[0]?.text))) return items;
  return items.map((item) => {
    const [first, ...texts] = item.texts;
    const [code, ...words] = first?.words ?? [];
    const rest = words[0]?.text === '-' ? words.slice(1) : words;
    return first && code && rest.length > 0 && (includesCode || isCode(code.text))
      ? { texts: [{ ...joinWords(rest), left: first.left }, ...texts], code: code.text }
      : item;
  });
}

/** True for a sentence under a description in capitals. */
function changesCase(first: Phrase, next: Phrase): boolean {
  return !/[a-z]{3}/.test(first.text) && (next.text.match(/\b[A-Za-z][a-z]{2,}/g) ?? []).length > 1;
}

/** Returns a function that tells whether `next` continues the description that starts at `first`. */
function createWrapTest(
  items: ItemText[],
  isPicture: boolean,
): (first: Phrase, previous: Phrase, next: Phrase) => boolean {
  const pitches = items.flatMap(({ texts: [first, second] }) =>
    first && second ? [second.y - first.y] : [],
  );
  const usualPitch = calculateMedian(pitches);
  const isBoilerplate = ({ text, words }: Phrase): boolean =>
    words.length > 1 &&
    items.length >= MIN_REPEAT_COUNT &&
    items.every(({ texts }) => texts.slice(1).some((other) => other.text === text));
  return (first, previous, next) =>
    !isRemark(next) &&
    !isBoilerplate(next) &&
    !changesCase(first, next) &&
    Math.abs(next.left - first.left) < MAX_INDENT_TEXT_HEIGHTS * first.height &&
    next.y - previous.y < Math.min(MAX_PITCH_RATIO * usualPitch, MAX_PITCH_TEXT_HEIGHTS * first.height) &&
    (isPicture || next.height > MIN_TYPE_SIZE_RATIO * first.height);
}

/** Repairs what OCR makes of letters, and of the narrow space in "1 1/2". */
function repairText(text: string): string {
  return repairLetters(text).replace(/(?<![\d/.])([1-9])(1\/[248]|3\/[48]|[57]\/8)(?!\d)/g, '$1 $2');
}

/** Returns the description and the code of each of `blocks`, by the pattern that the document's items share. */
export function readItemNames(blocks: ItemBlock[], isPicture: boolean): ItemName[] {
  const includesCode =
    blocks[0]?.table.columns.find(({ role }) => role === 'description')?.includesCode ?? false;
  const items = separateCodes(blocks.map(readItemText), includesCode);
  const isWrapped = createWrapTest(items, isPicture);
  return items.map(({ texts, code }) => {
    const first =
      texts.find(({ text }) => DESCRIPTION_LABEL_PATTERN.test(text)) ??
      texts.find(({ text }) => !isNote(text) && !isLabelledValue(text)) ??
      texts[0];
    if (!first) return { descriptionRows: [], code };
    // A colon or a note's word may also be part of a name, which then starts on the item's first row.
    const start =
      texts[0] &&
      texts[0].words.length > first.words.length + 1 &&
      !CODE_LABEL_PATTERN.test(texts[0].text) &&
      !DESCRIPTION_LABEL_PATTERN.test(first.text)
        ? texts[0]
        : first;
    const rest = texts.slice(texts.indexOf(start) + 1);
    const endIndex = rest.findIndex((next, index) => !isWrapped(start, rest[index - 1] ?? start, next));
    const descriptionRows = [start, ...(endIndex < 0 ? rest : rest.slice(0, endIndex))]
      .map(({ text }) => text.replace(DESCRIPTION_LABEL_PATTERN, ''))
      .map((text) => (isPicture ? repairText(text) : text));
    return { descriptionRows, code };
  });
}
