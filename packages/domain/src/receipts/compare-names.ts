import { distance } from 'fastest-levenshtein';
import type { AliasMatch } from '../search/aliases';
import { isNumberTerm } from '../search/tokenizer';

/** A certain match names at least this share of the product's terms. */
const MIN_CERTAIN_PRODUCT_SHARE = 0.6;
/** A possible match has at least this share of the line's words, or of the product's. */
const MIN_POSSIBLE_WORD_SHARE = 0.5;
/** A match by trade words explains at least this share of the line's terms. */
const MIN_TRANSLATED_LINE_SHARE = 0.6;
const MIN_TRUNCATED_LENGTH = 4;
const MIN_MISREAD_LENGTH = 5;
const UNIT_TERMS = ['inch', 'degree'];
const PACK_TERMS = ['pack', 'piece', 'ct'];
/** An elbow with no stated angle is a 90, so neither name has to print it. */
const DEFAULT_ANGLE = '90';

/** The similarities of a match, best first. */
export const MATCH_SIMILARITIES = ['identical', 'certain', 'possible'] as const;

export type Similarity = (typeof MATCH_SIMILARITIES)[number] | 'unrelated' | 'different_size';

/** The terms of a receipt line, and the trade words among them. */
export interface PrintedName {
  terms: string[];
  aliases: AliasMatch[];
}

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

/** Returns the aliases of a line that the product has by their meaning and not as printed, the longest first. */
function findFittingAliases({ terms, aliases }: PrintedName, productTerms: string[]): AliasMatch[] {
  return aliases
    .filter(
      ({ start, end, meaning }) =>
        isSubset(meaning.terms, productTerms) &&
        !isSubset(terms.slice(start, end), productTerms) &&
        !meaning.excludedTerms.some((term) => productTerms.includes(term)),
    )
    .sort((left, right) => right.end - left.end);
}

function translateTerms(lineTerms: string[], aliases: AliasMatch[]): string[] {
  const terms: string[] = [];
  let index = 0;
  while (index < lineTerms.length) {
    const alias = aliases.find(({ start }) => start === index);
    terms.push(...(alias?.meaning.terms ?? lineTerms.slice(index, index + 1)));
    index = alias?.end ?? index + 1;
  }
  // "Fernco coupling" has the coupling twice by now.
  return terms.filter((term, termIndex) => isNumberTerm(term) || terms.indexOf(term) === termIndex);
}

/** Compares the line with `aliases` replaced by their meanings. The result is never `identical`. */
function compareTranslation(lineTerms: string[], aliases: AliasMatch[], productTerms: string[]): Similarity {
  if (aliases.length === 0) return 'unrelated';
  // One alias in an unrelated line, such as the WH of "WH MLK", would otherwise count as two shared words.
  const explainedTerms = lineTerms.filter(
    (term, index) =>
      productTerms.includes(term) || aliases.some(({ start, end }) => start <= index && index < end),
  );
  if (explainedTerms.length / lineTerms.length < MIN_TRANSLATED_LINE_SHARE) return 'unrelated';
  const terms = translateTerms(lineTerms, aliases);
  const similarity = compareTerms(terms, productTerms);
  if (similarity !== 'identical' && similarity !== 'certain') return similarity;
  // The last word says what the part is: "hot water" is not a "water heater thermocouple".
  const hasLastTerm = isSubset(productTerms.slice(-1), terms);
  return hasLastTerm && aliases.every(({ meaning }) => meaning.isEquivalent) ? 'certain' : 'possible';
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

/** Judges whether a receipt line means the product that has `nameTerms` and `nicknames`. */
export function compareNames(line: PrintedName, nameTerms: string[], nicknames: string[][]): Similarity {
  const aliases = findFittingAliases(line, nameTerms);
  const equivalentAliases = aliases.filter(({ meaning }) => meaning.isEquivalent);
  return selectBestSimilarity([
    compareTerms(line.terms, nameTerms),
    ...nicknames.map((terms) => compareTerms(line.terms, addSizes(terms, nameTerms, line.terms))),
    compareTranslation(line.terms, equivalentAliases, nameTerms),
    compareTranslation(line.terms, aliases, nameTerms),
  ]);
}
