import { calculateMedian } from '@fti/domain/primitives/statistics';
import { countLetters, joinWords, splitPhrases, type Phrase } from '../layout/printed-rows';
import { getGap } from '../text-box';
import { findCell, listFigures, type TableRow } from './cells';
import { isUsual, LINE_NUMBER_PATTERN, QUANTITY_ROLES } from './column';
import { isUnitName } from './figures';
import type { ItemBlock } from './item-blocks';
import { getChargeLabel, isLabelledValue, isNote, isRemark } from './labels';
import { repairName } from './repair-name';
import { measureTextLayout, takeWrappedRows, type TextRow } from './wrapped-rows';

export interface ItemName {
  /** The first row of the description, and then its continuations. */
  descriptionRows: string[];
  code: string | undefined;
}

interface ItemText {
  texts: TextRow[];
  /** False for a charge or a bare amount, which does not follow the items' pattern. */
  isGoods: boolean;
  code: string | undefined;
}

const EDGE_TOLERANCE_TEXT_HEIGHTS = 0.5;
const MAX_SPACE_TEXT_HEIGHTS = 1.6;
const MAX_CODE_WORDS = 3;
const MIN_STOCK_NUMBER_LENGTH = 5;
const MAX_INITIALS_LENGTH = 3;
const DESCRIPTION_LABEL_PATTERN = /^.*\bDESC(RIPTION)?\.? ?: ?/i;
const BRACKETED_CODE_PATTERN = /^\[(?<code>\S+)\] /;
const CODE_LABEL_PATTERN = /^(SKU|ITEM|PART|MODEL|CAT|MF[GR])\W*(PART|NO|NUMBER)?\W*[#:] ?(?<code>\w\S+)/i;
/** Has a digit, and is not a size or a rating such as "3/4", "16X25X1" or "120V". */
const CODE_PATTERN =
  /^(?=.*\d)(?!([\d./-]{1,5}X)+[\d./-]+$|\d{1,3}(-\d{1,3})?([./]\d{1,3})*[A-Z]{0,3}$)[\w.][\w./#-]{3,}$/i;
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

/** True for a row that holds only a code, with perhaps the initials of its maker: "HW R8285D". */
function isBareCode({ words }: Phrase): boolean {
  const others = words.filter(({ text }) => !isCode(text));
  return (
    others.length < Math.min(words.length, MAX_CODE_WORDS) &&
    others.every(({ text }) => text.length <= MAX_INITIALS_LENGTH)
  );
}

/** True for a row that may hold a code and its maker's name, and is shorter than the description in `next`. */
function isShortCodeRow({ text, words: [code, ...others] }: Phrase, next: Phrase): boolean {
  if (isCode(code?.text)) return joinWords(others).text.length < next.text.length;
  return others.length < MAX_CODE_WORDS && text.length < next.text.length;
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
          code:
            (includesCode ? undefined : item.code) ??
            (codeText.words.find(({ text }) => isCode(text)) ?? splitPhrases(codeText.words)[0])?.text,
        }
      : item;

  const startsWithCodeRow = isPattern(
    ([first, second]) =>
      first !== undefined &&
      second !== undefined &&
      (isBareCode(first) || (includesCode && isShortCodeRow(first, second))),
  );
  if (startsWithCodeRow) return items.map((item) => removeRow(item, listPlain(item)[0]));

  const isRepeated = includesCode || goods.length > 1;
  const findCodeRow = (texts: Phrase[]): Phrase | undefined => texts.slice(1).findLast(isBareCode);
  if (isRepeated && isPattern((texts) => findCodeRow(texts) !== undefined)) {
    return items.map((item) => removeRow(item, findCodeRow(listPlain(item))));
  }

  const hasCodeColumn = goods.some(({ code }) => code !== undefined);
  // Stock numbers have one length, or a separator. Other numbers are part of the name: "BX48 V-BELT".
  const codeLength = calculateMedian(goods.map((item) => listPlain(item)[0]?.words[0]?.text.length ?? 0));
  const startsWithCode = isPattern(([first]) => {
    const [code, next] = first?.words.map(({ text }) => text) ?? [];
    return (
      isCode(code) &&
      (includesCode || next === '-' || (code?.length === codeLength && codeLength >= MIN_STOCK_NUMBER_LENGTH))
    );
  });
  if (!isRepeated || hasCodeColumn || !startsWithCode) return items;
  return items.map((item) => {
    const [first, ...texts] = item.texts;
    const [code, ...words] = first?.words ?? [];
    const rest = words[0]?.text === '-' ? words.slice(1) : words;
    return first && code && rest.length > 0 && (includesCode || isCode(code.text))
      ? { ...item, texts: [{ ...joinWords(rest), hangingLeft: first.left }, ...texts], code: code.text }
      : item;
  });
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
  const layout = measureTextLayout(
    items.filter(({ isGoods }) => isGoods).map(({ texts }) => texts),
    isPicture,
  );
  return items.map(({ texts, code }) => {
    const start = findFirstRow(texts);
    if (!start) return { descriptionRows: [], code };
    const descriptionRows = takeWrappedRows(start, texts.slice(texts.indexOf(start) + 1), layout)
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
