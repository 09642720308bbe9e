import { distance } from 'fastest-levenshtein';
import type { Postings } from './postings';
import { isNumberTerm, singularizeWord } from './tokenizer';
import { ABBREVIATIONS, SYNONYMS } from './trade-terms';

/** The share of a query term's weight that each kind of match earns. */
const QUALITY = {
  exact: 1,
  respaced: 0.95,
  inflected: 0.8,
  lastTermPrefix: 0.7,
  prefix: 0.6,
  synonym: 0.6,
  oneEdit: 0.7,
  twoEdits: 0.5,
};
export const MIN_PREFIX_LENGTH = 3;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDITS_LENGTH = 6;
/** A term in this many titles is taken to be spelled correctly. */
const KNOWN_TERM_TITLE_COUNT = 3;
const SUFFIXES = ['', 'e', 'ed', 'er', 'or', 'ing', 'ion', 'al'];
const SUFFIX_PATTERN = new RegExp(`^(.{4,}?)(?:${SUFFIXES.join('|')})$`);

/** One way in which titles can match a query term. */
export interface Variant {
  /** One term, or two adjacent ones. */
  terms: string[];
  slots: readonly number[];
  quality: number;
}

function createVariant(postings: Postings, terms: string[], quality: number): Variant {
  const [firstTerm = '', secondTerm] = terms;
  const slots = secondTerm ? postings.findPhraseSlots(firstTerm, secondTerm) : postings.getSlots(firstTerm);
  return { terms, slots, quality };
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
  const stem = SUFFIX_PATTERN.exec(word)?.[1];
  return stem ? SUFFIXES.map((suffix) => stem + suffix) : [];
}

function listSplits(word: string): string[][] {
  return Array.from({ length: word.length - 1 }, (_, index) => [
    singularizeWord(word.slice(0, index + 1)),
    word.slice(index + 1),
  ]);
}

/** The Levenshtein distance, except that a single transposition counts as one edit. */
function countEdits(word: string, term: string): number {
  const editCount = distance(word, term);
  if (editCount !== 2 || word.length !== term.length) return editCount;
  const index = Array.from(word).findIndex((letter, letterIndex) => letter !== term[letterIndex]);
  const transposed =
    word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
  return transposed === term ? 1 : 2;
}

/** Whether the typed `word` is few enough edits away from `term` to stand for it. */
export function isMisspelling(word: string, term: string): boolean {
  const maxEditCount = word.length >= MIN_TWO_EDITS_LENGTH ? 2 : 1;
  return (
    word.length >= MIN_ONE_EDIT_LENGTH &&
    term !== word &&
    Math.abs(term.length - word.length) <= maxEditCount &&
    countEdits(word, term) <= maxEditCount
  );
}

function createCorrections(postings: Postings, word: string, terms: readonly string[]): Variant[] {
  return terms.map((term) =>
    createVariant(postings, [term], countEdits(word, term) === 1 ? QUALITY.oneEdit : QUALITY.twoEdits),
  );
}

function expandWord(postings: Postings, queryTerms: string[], index: number): Variant[] {
  const [previousTerm, word = '', nextTerm] = [-1, 0, 1].map((offset) => queryTerms[index + offset]);
  const createVariants = (terms: string[], quality: number): Variant[] =>
    terms.filter((term) => term !== word).map((term) => createVariant(postings, [term], quality));
  const isCompleted = nextTerm === undefined || word.length >= MIN_PREFIX_LENGTH;
  const variants = [
    createVariant(postings, [word], QUALITY.exact),
    ...createVariants([(previousTerm ?? '') + word, word + (nextTerm ?? '')], QUALITY.respaced),
    ...listSplits(word).map((terms) => createVariant(postings, terms, QUALITY.respaced)),
    ...createVariants(listInflections(word), QUALITY.inflected),
    ...createVariants(
      isCompleted ? listCompletions(postings, word) : [],
      nextTerm === undefined ? QUALITY.lastTermPrefix : QUALITY.prefix,
    ),
    ...(SYNONYMS.get(word) ?? []).map((phrase) =>
      createVariant(postings, phrase.split(' '), QUALITY.synonym),
    ),
  ].filter((variant) => variant.slots.length > 0);

  const isKnown = postings.getSlots(word).length >= KNOWN_TERM_TITLE_COUNT;
  if (isKnown || word.length < MIN_ONE_EDIT_LENGTH) return variants;
  const isCorrection = (term: string): boolean => isMisspelling(word, term);
  variants.push(
    ...createCorrections(postings, word, listTermsByInitial(postings, word).filter(isCorrection)),
  );
  if (variants.length > 0) return variants;
  // The first letter is rarely the wrong one, so the whole vocabulary is the last resort.
  return createCorrections(postings, word, postings.findTerms(`misspelling ${word}`, isCorrection));
}

/** Returns the variants of `queryTerms[index]`, the highest quality first. */
export function expandTerm(postings: Postings, queryTerms: string[], index: number): Variant[] {
  const term = queryTerms[index] ?? '';
  if (isNumberTerm(term)) return [createVariant(postings, [term], QUALITY.exact)];
  return expandWord(postings, queryTerms, index).sort((left, right) => right.quality - left.quality);
}
