import { calculateMedian } from '@fti/domain/primitives/statistics';
import type { TextBox } from '../text-box';

export interface PrintedNumber {
  /** The magnitude. */
  value: number;
  decimalCount: number;
  isNegative: boolean;
  /** What follows the digits without a space, such as a unit or a tax flag. */
  suffix: string;
}

export interface Token {
  text: string;
  left: number;
  right: number;
  /** True when no other token shares its box, as in a table cell. */
  isAlone: boolean;
  number?: PrintedNumber;
}

export type NumberToken = Token & { number: PrintedNumber };

export interface Row {
  tokens: Token[];
  text: string;
  height: number;
}

const MAX_PRICE = 99_999.99;

/** Applied in order, these repair misread numbers and put spaces around them. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Currency marks: "$-5.00", "-$5.00", "RM 4.00".
  [/(-?)(?:[$£€¥￥]|(?<![A-WYZ])(?:RM|USD)\.?) ?(?=-?[\d.])/g, ' $1'],
  // Thousands separators: "1,204.50".
  [/(?<=\d),(?=\d{3}[.,]\d\d)/g, ''],
  // Split or comma decimals: "2. 83", "5 .00", "4,99".
  [/(?<=(?:^|[^\d.])\d+)(?:[.,]{1,2} ?| [.,] )(?=\d\d(?![\d./]))/g, '.'],
  [/(?<=^ ?\d+) \.(?=\d\d\b)/g, '.'],
  // A detached minus sign: "4.00 -".
  [/(?<=\.\d\d) -$/g, '-'],
  // Operators: "2@3.49", "2x3.49", "3.49*2", "2/1.00", "1@2FOR".
  [/[@=]|(?<=^\d+\.\d\d)[xX*](?=\d+$)/g, ' $& '],
  [/(?<=^|[\d ])[xX*](?= ?\d*\.\d\d(?![A-Za-z])| *$)/g, ' $& '],
  [/(\/|(?<=\d)FOR)(?= ?\d*\.\d\d(?![A-Za-z])|$)/g, ' $1 '],
  // A barcode or price that touches a word.
  [
    /(?<=\d{8}|\d{3}-\d{3}-\d{3})(?=(?:[A-Za-z]0*){3})|(?<=[A-Za-z]{2})(?=\d{10})|(?<=[A-Za-z]{3}|:)(?=\d+\.\d\d$)/g,
    ' ',
  ],
  // A leading SKU that touches its description, unless it is a rating such as "40000BTU".
  [/(?<=^\d{5,7})(?=(?:[A-Z]0*){3})(?!BTU|PSI|RPM|MAH|LBS|GAL|GRAIN|LUMEN)/gi, ' '],
  // A label that touches its figure: "2QTY", "Qty1.5", "2.19FSAVED".
  [/(?<=^|^\d+ ?)QTY(?=\d)|(?<=^\d+ ?)QTY|(?<=\.\d\d[A-Z]?)SAVED/gi, ' $& '],
  // A dash between a code and its description.
  [/(?<=(?:^| )\d{6,7}) ?- ?(?=\W*[A-Za-z]{3})|(?<=\d{8}) ?- ?(?=.*[A-Za-z]{3})/g, ' '],
];

const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  B: '8',
  S: '5',
  I: '1',
  l: '1',
};
const LOOKALIKE_PRICE_PATTERN = /(?<![\w.])[\dOoBIl]+\.[\dOoDQBSIl]{2}(?![\w.])|(?<![\w.])[OoBIl]\.\d\d/g;
const LOOKALIKE_CODE_PATTERN = /(?<!\S)(?=(?:[OoIl]?\d){6})[\dOoIl]{6,}\d(?=[A-Z]{0,2}(?!\S))/g;
const NUMBER_PATTERN = /^([-(]?)(\d+|\d*\.(\d+))([-)]?|CR)((?:[^\d.]\D{0,4}|\/\w{1,4}|[A-Z]\d|\.)?)$/;

function repairDigits(text: string): string {
  return text.replace(/[A-Za-z]/g, (letter) => DIGIT_BY_LOOKALIKE[letter] ?? letter);
}

function normalizeText(text: string): string {
  const spacedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return spacedText
    .replace(/(?<=[\d /]|^)[1I]b\b/g, 'lb')
    .replace(/(?<![\w.])[S*#](?=\d+\.\d\d\b)/g, '')
    .replace(LOOKALIKE_PRICE_PATTERN, (price) => (/\d/.test(price) ? repairDigits(price) : price))
    .replace(LOOKALIKE_CODE_PATTERN, repairDigits)
    .replace(/ +/g, ' ')
    .trim();
}

function parseNumber(text: string): PrintedNumber | undefined {
  const [, prefix, digits, decimals = '', sign, suffix = ''] = NUMBER_PATTERN.exec(text) ?? [];
  if (digits === undefined) return undefined;
  const isNegative = prefix === '-' || sign === '-' || suffix === 'CR' || (prefix === '(' && sign === ')');
  return { value: Number(digits), decimalCount: decimals.length, isNegative, suffix };
}

function tokenizeBox(box: TextBox): Token[] {
  const text = normalizeText(box.text);
  const getX = (offset: number): number => box.center.x + box.width * (offset / text.length - 0.5);
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    left: getX(index),
    right: getX(index + word.length),
    isAlone: word === text,
    number: parseNumber(word),
  }));
}

/** Where two boxes overlap, the last or first character of a word also appears alone in the other box. */
function isReadTwice(
  { text, left, right }: Token,
  previous: Token | undefined,
  next: Token | undefined,
): boolean {
  const minOverlap = (right - left) / 4;
  const repeatsPrevious =
    previous && previous.text.slice(1).endsWith(text) && previous.right - left > minOverlap;
  const repeatsNext = next?.text.startsWith(text) && right - next.left > minOverlap;
  return text.length === 1 && Boolean(repeatsPrevious || repeatsNext);
}

/** Splits the boxes of one printed row into words and numbers. */
export function tokenizeRow(boxes: TextBox[]): Row {
  const tokens = boxes
    .flatMap(tokenizeBox)
    .filter((token, index, all) => !isReadTwice(token, all[index - 1], all[index + 1]));
  return { tokens, text: joinTokens(tokens), height: calculateMedian(boxes.map(({ height }) => height)) };
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

export function isNumber(token: Token): token is NumberToken {
  return token.number !== undefined;
}

/** True for a number that is printed like money, as opposed to a rate or a measurement. */
export function isPrice(token: Token): token is NumberToken {
  if (!isNumber(token)) return false;
  const { value, decimalCount, suffix } = token.number;
  return (
    decimalCount >= 2 && decimalCount <= 4 && value <= MAX_PRICE && !/^(%|"|MM|CM|OZ|KG|LB)/i.test(suffix)
  );
}
