import { distance } from 'fastest-levenshtein';
import { findAliases, type AliasMatch } from '../search/aliases';
import { isNumberTerm } from '../search/tokenizer';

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

/** The similarities of a match, best first. */
export const MATCH_SIMILARITIES = ['identical', 'certain', 'possible'] as const;

export type Similarity = (typeof MATCH_SIMILARITIES)[number] | 'unrelated' | 'different_size';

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
    (printedWord.length >= MIN_MISREAD_LENGTH && distance(printedWord, productWord) === 1)
  );
}

function isSubset(subset: string[], superset: string[]): boolean {
  return subset.every((term) => superset.includes(term));
}

function compareTerms(lineTerms: string[], productTerms: string[]): Similarity {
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

/** Replaces the `aliases` in `lineTerms` that the product has by their meaning and not as printed, the longest first. */
function translateTerms(lineTerms: string[], aliases: AliasMatch[], productTerms: string[]): string[] {
  const fittingAliases = aliases
    .filter(
      ({ start, end, meaning }) =>
        !isSubset(lineTerms.slice(start, end), productTerms) &&
        isSubset(meaning.terms, productTerms) &&
        !meaning.excludedTerms.some((term) => productTerms.includes(term)),
    )
    .sort((left, right) => right.end - left.end);
  const terms: string[] = [];
  for (let index = 0; index < lineTerms.length;) {
    const alias = fittingAliases.find(({ start }) => start === index);
    terms.push(...(alias?.meaning.terms ?? lineTerms.slice(index, index + 1)));
    index = alias?.end ?? index + 1;
  }
  // "Fernco coupling" has the coupling twice by now.
  return terms.filter((term, index) => isNumberTerm(term) || terms.indexOf(term) === index);
}

function limitSimilarity(similarity: Similarity, limit: 'certain' | 'possible'): Similarity {
  return similarity === 'identical' || similarity === 'certain' ? limit : similarity;
}

/** Returns the best match among `similarities`, or the first one when none is a match. */
function selectBestSimilarity(similarities: Similarity[]): Similarity {
  return MATCH_SIMILARITIES.find((match) => similarities.includes(match)) ?? similarities[0] ?? 'unrelated';
}

/** A nickname without a size, such as "blue ring", takes the sizes of the name if the line prints one. */
function addSizes(nicknameTerms: string[], nameTerms: string[], lineTerms: string[]): string[] {
  const needsSizes = splitName(nicknameTerms).sizes.length === 0 && splitName(lineTerms).sizes.length > 0;
  return needsSizes ? splitName(nameTerms).sizes.concat(nicknameTerms) : nicknameTerms;
}

/**
 * Judges whether the terms of a receipt line mean the product that has `nameTerms` and `nicknames`. A trade word
 * is never identical to the word that it stands for, and one that is only related to it is never certain.
 */
export function compareNames(lineTerms: string[], nameTerms: string[], nicknames: string[][]): Similarity {
  const aliases = findAliases(lineTerms);
  const equivalentAliases = aliases.filter(({ meaning }) => meaning.isEquivalent);
  const compareTranslation = (usedAliases: AliasMatch[]): Similarity =>
    compareTerms(translateTerms(lineTerms, usedAliases, nameTerms), nameTerms);
  return selectBestSimilarity([
    compareTerms(lineTerms, nameTerms),
    ...nicknames.map((terms) => compareTerms(lineTerms, addSizes(terms, nameTerms, lineTerms))),
    limitSimilarity(compareTranslation(equivalentAliases), 'certain'),
    limitSimilarity(compareTranslation(aliases), 'possible'),
  ]);
}
