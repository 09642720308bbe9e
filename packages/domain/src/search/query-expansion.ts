import { findAliases, guessMeanings, type Meaning } from './aliases';
import { countEdits, createSoundMatcher, isMisspelling, MIN_ONE_EDIT_LENGTH } from './misspelling';
import type { Postings } from './postings';
import { isInRange, isRangeTerm } from './rating-ranges';
import { isNumberTerm, singularizeWord } from './tokenizer';
import { ABBREVIATIONS } from './trade-terms';

/** The share of a query term's weight that each kind of match earns. */
const QUALITY = {
  exact: 1,
  respaced: 0.95,
  equivalent: 0.8,
  inflected: 0.8,
  lastTermPrefix: 0.7,
  prefix: 0.6,
  related: 0.55,
  oneEdit: 0.7,
  soundAlike: 0.6,
  twoEdits: 0.5,
};
export const MIN_PREFIX_LENGTH = 3;
/** A term in this many titles is taken to be spelled correctly. */
const KNOWN_TERM_TITLE_COUNT = 3;
const SUFFIXES = ['', 'e', 'ed', 'er', 'or', 'ing', 'ion', 'ation', 'al', 'able', 'ment'];
const SUFFIX_PATTERN = new RegExp(`^(.{4,}?)(?:${SUFFIXES.join('|')})$`);
/** "wire", "wired" and "wiring". Other suffixes make other words of so short a stem: "pipe" and "piper". */
const SHORT_STEM_PATTERN = /^([^aeiou][aeiou][^aeiou])(?:e|ed|ing)$/;
const MIN_COMPOUND_PART_LENGTH = 3;

/** One way in which titles can match a query term. */
export interface Variant {
  /** The terms that each of those titles has. */
  terms: string[];
  slots: readonly number[];
  quality: number;
}

function createVariant(postings: Postings, terms: string[], quality: number): Variant {
  const [firstTerm = '', secondTerm] = terms;
  const slots = secondTerm ? postings.findPhraseSlots(firstTerm, secondTerm) : postings.getSlots(firstTerm);
  return { terms, slots, quality };
}

function createAliasVariants(postings: Postings, meanings: Meaning[]): Variant[] {
  return meanings
    .map(({ terms, excludedTerms, isEquivalent }) => ({
      terms,
      slots: postings.cacheResult(`meaning ${terms.join()} ${excludedTerms.join()}`, () =>
        postings.findSlotsWithTerms(terms, excludedTerms),
      ),
      quality: isEquivalent ? QUALITY.equivalent : QUALITY.related,
    }))
    .filter((variant) => variant.slots.length > 0);
}

function listTermsByInitial(postings: Postings, word: string): readonly string[] {
  const initial = word.charAt(0);
  return postings.findTerms(`initial ${initial}`, (term) => term[0] === initial);
}

function listCompletions(postings: Postings, prefix: string): string[] {
  const completions = listTermsByInitial(postings, prefix).filter((term) => term.startsWith(prefix));
  for (const [abbreviation, term] of ABBREVIATIONS) {
    if (abbreviation.startsWith(prefix) && !term.startsWith(prefix)) completions.push(term);
  }
  return completions;
}

/** "reducing" gives "reducer" and "reduced", among forms that no title has. */
export function listInflections(word: string): string[] {
  const shortStem = SHORT_STEM_PATTERN.exec(word)?.[1];
  if (shortStem) return ['e', 'ed', 'ing'].map((suffix) => shortStem + suffix);
  const stem = SUFFIX_PATTERN.exec(word)?.[1];
  return stem ? SUFFIXES.map((suffix) => stem + suffix) : [];
}

function listSplits(word: string): string[][] {
  return Array.from({ length: word.length - 1 }, (_, index) => [
    singularizeWord(word.slice(0, index + 1)),
    word.slice(index + 1),
  ]);
}

function createCorrections(postings: Postings, word: string, terms: readonly string[]): Variant[] {
  return terms.map((term) =>
    createVariant(postings, [term], countEdits(word, term) === 1 ? QUALITY.oneEdit : QUALITY.twoEdits),
  );
}

/** A number matches itself, and the ranges that include it if `nextTerm` is their unit. */
function expandNumber(postings: Postings, number: string, nextTerm: string | undefined): Variant[] {
  return [
    createVariant(postings, [number], QUALITY.exact),
    ...postings
      .findTerms('ranges', isRangeTerm)
      .filter((rangeTerm) => isInRange(rangeTerm, Number(number), nextTerm))
      .map((rangeTerm) => createVariant(postings, [rangeTerm], QUALITY.equivalent)),
  ];
}

function expandWord(postings: Postings, queryTerms: string[], index: number): Variant[] {
  const [previousTerm, word = '', nextTerm] = [-1, 0, 1].map((offset) => queryTerms[index + offset]);
  const createVariants = (terms: string[], quality: number): Variant[] =>
    terms.filter((term) => term !== word).map((term) => createVariant(postings, [term], quality));
  const isCompleted = nextTerm === undefined || word.length >= MIN_PREFIX_LENGTH;
  return [
    createVariant(postings, [word], QUALITY.exact),
    ...createVariants([(previousTerm ?? '') + word, word + (nextTerm ?? '')], QUALITY.respaced),
    ...listSplits(word).map((terms) => createVariant(postings, terms, QUALITY.respaced)),
    ...createVariants(listInflections(word), QUALITY.inflected),
    ...createVariants(
      isCompleted ? postings.cacheResult(`completions ${word}`, () => listCompletions(postings, word)) : [],
      nextTerm === undefined ? QUALITY.lastTermPrefix : QUALITY.prefix,
    ),
  ].filter((variant) => variant.slots.length > 0);
}

/** Returns what `word` may be a mistake for. `hasVariants` tells whether it matches a title as it is. */
function correctWord(postings: Postings, word: string, hasVariants: boolean): Variant[] {
  const isKnown = postings.getSlots(word).length >= KNOWN_TERM_TITLE_COUNT;
  if (isKnown || word.length < MIN_ONE_EDIT_LENGTH) return [];
  const isCorrection = (term: string): boolean => isMisspelling(word, term);
  const terms = listTermsByInitial(postings, word);
  const corrections = createCorrections(postings, word, terms.filter(isCorrection));
  if (hasVariants) return corrections;
  corrections.push(
    ...createAliasVariants(postings, guessMeanings(word)),
    ...terms
      .filter(createSoundMatcher(word))
      .map((term) => createVariant(postings, [term], QUALITY.soundAlike)),
  );
  if (corrections.length > 0) return corrections;
  // The first letter is rarely the wrong one, so the whole vocabulary is the last resort.
  return createCorrections(postings, word, postings.findTerms(`misspelling ${word}`, isCorrection));
}

/** Returns the variants of `queryTerms[index]`, the highest quality first. `meanings` are those of its aliases. */
export function expandTerm(
  postings: Postings,
  queryTerms: string[],
  index: number,
  meanings: Meaning[],
): Variant[] {
  const term = queryTerms[index] ?? '';
  const variants = createAliasVariants(postings, meanings);
  const isAlias = variants.length > 0;
  if (isNumberTerm(term)) variants.push(...expandNumber(postings, term, queryTerms[index + 1]));
  else {
    const context = [-1, 0, 1].map((offset) => queryTerms[index + offset]).join();
    variants.push(...postings.cacheResult(`word ${context}`, () => expandWord(postings, queryTerms, index)));
    const hasVariants = variants.length > 0;
    if (!isAlias)
      variants.push(
        ...postings.cacheResult(`corrections ${term} ${hasVariants}`, () =>
          correctWord(postings, term, hasVariants),
        ),
      );
  }
  return variants.sort((left, right) => right.quality - left.quality);
}

/** Returns the two words of a `word` that lost a space, such as "copperelbow", or else `word` alone. */
export function splitCompound(postings: Postings, word: string): string[] {
  if (word.length < 2 * MIN_COMPOUND_PART_LENGTH || postings.getSlots(word).length > 0) return [word];
  const countTitles = (parts: string[]): number =>
    Math.min(...parts.map((part) => postings.getSlots(part).length));
  const [bestSplit] = listSplits(word)
    .filter(
      (parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH) && countTitles(parts) > 0,
    )
    .sort((left, right) => countTitles(right) - countTitles(left));
  if (!bestSplit || findAliases([word]).length > 0) return [word];
  const isOneWord = listTermsByInitial(postings, word).some(
    (term) => term.startsWith(word) || (isMisspelling(word, term) && countEdits(word, term) === 1),
  );
  return isOneWord ? [word] : bestSplit;
}
