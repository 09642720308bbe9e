import { distance } from 'fastest-levenshtein';
import { isNumberTerm } from '../search/tokenizer';
import { SYNONYMS } from '../search/trade-terms';

/** A certain match names at least this share of the product's terms. */
const MIN_CERTAIN_PRODUCT_SHARE = 0.6;
/** A possible match has at least this share of the line's words, or of the product's. */
const MIN_POSSIBLE_WORD_SHARE = 0.5;
const MIN_TRUNCATED_LENGTH = 4;
const MIN_MISREAD_LENGTH = 5;
const UNIT_TERMS = ['inch', 'degree'];
const PACK_TERMS = ['pack', 'piece', 'ct'];
/** An elbow with no stated angle is a 90, so neither name has to print it. */
const DEFAULT_ANGLE = '90';

export type Similarity = 'identical' | 'certain' | 'possible' | 'unrelated' | 'different_size';

interface NameParts {
  sizes: string[];
  words: string[];
}

function splitName(terms: string[]): NameParts {
  const isPackCount = (index: number): boolean => PACK_TERMS.includes(terms[index + 1] ?? '');
  return {
    sizes: terms.filter((term, index) => isNumberTerm(term) && term !== DEFAULT_ANGLE && !isPackCount(index)),
    words: terms.filter((term, index) =>
      isNumberTerm(term) ? isPackCount(index) : !UNIT_TERMS.includes(term),
    ),
  };
}

/** Receipts cut words short, so "COUPL" is "coupling". */
function isSameWord(printedWord: string, productWord: string): boolean {
  return (
    printedWord === productWord ||
    (printedWord.length >= MIN_TRUNCATED_LENGTH && productWord.startsWith(printedWord))
  );
}

function isSimilarWord(printedWord: string, productWord: string): boolean {
  return (
    isSameWord(printedWord, productWord) ||
    (SYNONYMS.get(printedWord) ?? []).includes(productWord) ||
    (printedWord.length >= MIN_MISREAD_LENGTH && distance(printedWord, productWord) === 1)
  );
}

function isSubset(subset: string[], superset: string[]): boolean {
  return subset.every((term) => superset.includes(term));
}

/** Judges whether the terms of a receipt line and of a product's name mean the same part. */
export function compareNames(lineTerms: string[], productTerms: string[]): Similarity {
  const line = splitName(lineTerms);
  const product = splitName(productTerms);
  if (!isSubset(line.sizes, product.sizes) && !isSubset(product.sizes, line.sizes)) return 'different_size';

  const countSharedWords = (isMatch: typeof isSameWord): number =>
    line.words.filter((word) => product.words.some((productWord) => isMatch(word, productWord))).length;
  const productShare =
    (line.words.length + line.sizes.length) / (product.words.length + product.sizes.length);
  // Sizes are compared in order, because a 3/4 x 1/2 adapter is not a 1/2 x 3/4 one.
  const isFullyExplained =
    line.words.length > 0 &&
    countSharedWords(isSameWord) === line.words.length &&
    line.sizes.join() === product.sizes.join();
  if (isFullyExplained && productShare >= MIN_CERTAIN_PRODUCT_SHARE) {
    return isSubset(product.words, line.words) ? 'identical' : 'certain';
  }

  const similarCount = countSharedWords(isSimilarWord);
  const sharesSize = line.sizes.length > 0 && product.sizes.length > 0;
  const wordShare = similarCount / Math.min(line.words.length, product.words.length);
  // One shared word, such as "water", is no evidence without a shared size.
  return wordShare >= MIN_POSSIBLE_WORD_SHARE && (similarCount > 1 || sharesSize) ? 'possible' : 'unrelated';
}
