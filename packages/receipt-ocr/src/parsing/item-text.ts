import { toLetters } from '../layout/fuzzy-text';
import { isOperator, isQuantity, isUnit } from './pricing';
import { isPrice, joinTokens, type Token } from './tokens';

export interface ItemText {
  /** The description's tokens. Empty when the row has only figures and flags. */
  words: Token[];
  code: string | undefined;
}

const BARCODE_PATTERN = /^(\d{8,14})[A-Z]{0,2}$/;
const DAMAGED_BARCODE_PATTERN = /^(?=.{11})\d*[^\d.-]\d+[A-Z]{0,2}$/;
const STORE_SKU_PATTERN = /^(\d{5,7}|\d{3,4}-\d{3}-\d{3,4}|\d{4}-\d{4,5})$/;
const PART_NUMBER_PATTERN = /^(?=.*\d)[A-Z\d]([A-Z\d./-]{3,}|(?<=[A-Z])\w\w)$/;
const PREFIXED_NUMBER_PATTERN = /^[A-Z]{1,4}(\d\d-|-)?\d{3}/;
const DIMENSIONS_PATTERN = /(^| )[\d/]{1,4}["']? ?X ?\d\d?(?![\d.])/i;
/** A token with this many letters in a row may be a description that lost its spaces. */
const FUSED_WORDS_PATTERN = /[A-Z]{5}/i;
/** Tax and return-policy marks, and recognition noise. */
const FLAG_PATTERN = /^(<.{0,4}|.{0,4}>|\*[A-Z]?|[^\w&+%/#-]+)$/;

/** True when `tokens` hold a word, as opposed to only figures, units and codes. */
export function hasWords(tokens: Token[]): boolean {
  const words = tokens.filter(
    (token) =>
      !isUnit(token) &&
      !isOperator(token) &&
      !isPrice(token) &&
      !/^\W*(FOR|PER|QTY|NET|SKU|UPC|ITEM|PRICE|WAS|NOW)\W*$/i.test(token.text),
  );
  return toLetters(joinTokens(words)).length >= 3;
}

/** Lumber and fasteners may be described by their dimensions alone: "2 X 4 X 8". */
function canDescribeItem(tokens: Token[]): boolean {
  return hasWords(tokens) || DIMENSIONS_PATTERN.test(joinTokens(tokens));
}

function isPartNumber({ text, isAlone }: Token): boolean {
  return PART_NUMBER_PATTERN.test(repairLetters(text)) && (isAlone || PREFIXED_NUMBER_PATTERN.test(text));
}

/** A barcode may be anywhere on the row. Other codes resemble sizes, and count only before the description. */
function findCodeToken(tokens: Token[]): Token | undefined {
  const wordIndex = tokens.findIndex(
    (token) => toLetters(token.text).length >= 2 && !isUnit(token) && !isQuantity(token),
  );
  const leadingTokens = wordIndex < 0 ? tokens : tokens.slice(0, wordIndex + 1);
  const isDescription = (token: Token): boolean =>
    FUSED_WORDS_PATTERN.test(token.text) &&
    (!token.isAlone || /^\d/.test(token.text) || !hasWords(tokens.filter((other) => other !== token)));
  return (
    tokens.find(({ text }) => BARCODE_PATTERN.test(text)) ??
    tokens.find(({ text }) => DAMAGED_BARCODE_PATTERN.test(text)) ??
    leadingTokens.find(({ text }) => STORE_SKU_PATTERN.test(text)) ??
    leadingTokens.findLast((token) => isPartNumber(token) && !isDescription(token))
  );
}

/** Removes the pricing with its operators and units, and what lies beyond it, seen from the description. */
function removePricing(tokens: Token[], pricingTokens: Token[]): Token[] {
  const segments: Token[][] = [[]];
  let followsPricing = false;
  for (const token of tokens) {
    const isPricing: boolean =
      pricingTokens.includes(token) ||
      token.text === '@' ||
      (followsPricing && (isOperator(token) || /^(EA|PCS?|FT)$/i.test(token.text)));
    if (isPricing) segments.push([]);
    else segments.at(-1)?.push(token);
    followsPricing = isPricing;
  }
  return segments.find(hasWords) ?? segments.find(canDescribeItem) ?? [];
}

/** True for a table cell beside the description: a count, a unit or a flag. */
function isOtherColumn(token: Token, neighbor: Token | undefined): boolean {
  if (!token.isAlone) return false;
  const gap = neighbor ? Math.max(token.left - neighbor.right, neighbor.left - token.right) : 0;
  const isDistant = gap > token.right - token.left;
  return (
    /^(.|EA|PCS?|FT)$/i.test(token.text) ||
    token.number?.suffix === '' ||
    (isDistant && /^(\D\D|T\d)$/.test(token.text))
  );
}

/** Separates the description and the product code from the rest of a row's tokens. */
export function extractItemText(tokens: Token[], pricingTokens: Token[] = []): ItemText {
  const codeToken = findCodeToken(
    tokens.filter((token) => !pricingTokens.includes(token) && !isPrice(token)),
  );
  const segment = removePricing(tokens, pricingTokens);
  const isFlagBesideCode = ({ text }: Token, index: number): boolean =>
    index === 0
      ? /^[A-Z]{1,2}$/.test(text) && segment[1] === codeToken && hasWords(segment.slice(2))
      : segment[index - 1] === codeToken && text.length <= 2 && hasWords(segment.slice(0, index));
  const words = segment.filter(
    (token, index) =>
      token !== codeToken && !FLAG_PATTERN.test(token.text) && !isFlagBesideCode(token, index),
  );
  const isWord = words.map((token, index) => !isOtherColumn(token, words[index - 1] ?? words[index + 1]));
  const trimmedWords = words.slice(isWord.indexOf(true), isWord.lastIndexOf(true) + 1);
  return {
    words: canDescribeItem(trimmedWords) ? trimmedWords : [],
    code: codeToken?.text.replace(BARCODE_PATTERN, '$1'),
  };
}

/** Restores letters that were read as digits inside words: "ELB0W", "Va1ve", "160Z". */
export function repairLetters(text: string): string {
  return text
    .replace(/(?<![\w./])(?=0*[A-Za-z]0*[A-Za-z])[A-Za-z0]+(?![\w.])/g, (word) =>
      word.replace(/(?<=[a-z]0*)0/g, 'o').replaceAll('0', 'O'),
    )
    .replace(/(?<=[A-Za-z][a-z])1(?=[a-z])/g, 'l')
    .replace(/(?<=\d[ -]?)0Z\b/g, 'OZ');
}

export function formatDescription(words: Token[]): string {
  return repairLetters(joinTokens(words))
    .replace(/^[A-Z]{2}: ?|^WT |<\w?>?$/g, '')
    .replace(/^[\s*:,-]+|[\s*:,?-]+$/g, '');
}
