import { calculateMean, calculateMedian } from '@fti/domain/primitives/statistics';
import { getLeft, getSpan, type Span, type TextBox } from '../text-box';
import { toLetters } from './fuzzy-text';

export interface Word extends Span {
  text: string;
  /** The vertical centre. */
  y: number;
  height: number;
  font?: string;
}

/** Consecutive words of one row. */
export interface Phrase extends Word {
  words: Word[];
}

export interface PrintedRow extends Phrase {
  /** The row's words, split wherever a gap is wider than a space. */
  phrases: Phrase[];
}

const MAX_SPACE_TEXT_HEIGHTS = 0.75;
/** Rules and leaders that are drawn with characters. */
const RULE_PATTERN = /^(\||[-_=.~]{3,}|\*{8,})$/;

/** "D E S C R I P T I O N" */
const LETTER_SPACED_PATTERN = /^[A-Z]( [A-Z]){2,}$/i;

export const countLetters = ({ text }: Word): number => toLetters(text).length;

export function joinWords(words: Word[]): Phrase {
  return {
    ...getSpan(words),
    text: words.map(({ text }) => text).join(' '),
    y: calculateMean(words.map(({ y }) => y)),
    height: calculateMedian(words.map(({ height }) => height)),
    font: words[0]?.font,
    words,
  };
}

function splitBox(box: TextBox): Word[] {
  if (LETTER_SPACED_PATTERN.test(box.text))
    return splitBox({ ...box, text: box.text.replaceAll(' ', ''), wordSpans: undefined });
  return Array.from(box.text.matchAll(/\S+/g), ({ 0: text, index }, wordIndex) => {
    const { left, right } = box.wordSpans?.[wordIndex] ?? {
      left: index / box.text.length,
      right: (index + text.length) / box.text.length,
    };
    return {
      text: text.replace(/^\|(?=.)|(?<=.)\|$/g, ''),
      left: getLeft(box) + left * box.width,
      right: getLeft(box) + right * box.width,
      y: box.center.y,
      height: box.height,
      font: box.font,
    };
  });
}

/** Splits `words` wherever a gap is wider than a space. */
export function splitPhrases(words: Word[], maxGapTextHeights = MAX_SPACE_TEXT_HEIGHTS): Phrase[] {
  const groups: Word[][] = [];
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    const isAdjacent =
      previous && word.left - previous.right < maxGapTextHeights * Math.min(word.height, previous.height);
    if (isAdjacent) groups.at(-1)?.push(word);
    else groups.push([word]);
  }
  return groups.map(joinWords);
}

/** Splits rows of boxes into words and phrases. Rows without a word are left out. */
export function toPrintedRows(boxesByRow: TextBox[][]): PrintedRow[] {
  return boxesByRow.flatMap((boxes) => {
    const words = boxes.flatMap(splitBox).filter(({ text }) => !RULE_PATTERN.test(text));
    return words.length === 0 ? [] : [{ ...joinWords(words), phrases: splitPhrases(words) }];
  });
}
