import { findTypedAliases, listMeaningsAt } from './aliases';
import type { Postings } from './postings';
import { expandTerm, type Variant } from './query-expansion';
import { SPECIALTY_TERMS } from './trade-terms';

/** A term mask has one bit for each query term, and must fit a `Uint16Array` element. */
export const MAX_QUERY_TERMS = 16;

/** Scores are integers, so that they can be counted instead of sorted. */
const INVERSE_FREQUENCY_WEIGHT = 100;
/** Added to a term's inverse document frequency, so that the commonest term still counts. */
const BASE_WEIGHT = 100;
/** People omit these units and confuse their marks. */
export const LENGTH_UNITS: ReadonlySet<string> = new Set(['inch', 'foot']);
const LENGTH_UNIT_FACTOR = 0.3;
const REPEATED_TERM_FACTOR = 0.5;

const ADJACENCY_BONUS = 75;
const SUBJECT_BONUS = 70;
const HEAD_NOUN_BONUS = 150;
const WHOLE_TITLE_BONUS = 100;
const SPECIALTY_PENALTY = 30;
/** A longer title lists features, so one more word does not make it a special kind. */
const MAX_SPECIALTY_TITLE_TERMS = 10;

export interface TermMatches {
  /** The titles that match at least one query term. */
  slots: number[];
  scoresBySlot: Uint16Array;
  bestScore: number;
  /** Bit `n` of a mask is set when query term `n` matches. */
  masksBySlot: Uint16Array;
  masksByTerm: Map<string, number>;
  /** The terms that a full match has: all but the length units. */
  requiredMask: number;
}

/** A variant counts as no rarer than any better one, so an obscure completion cannot outrank the typed word. */
function weighVariant(variant: Variant, commonestCount: number, titleCount: number): number {
  return (
    variant.quality * (BASE_WEIGHT + INVERSE_FREQUENCY_WEIGHT * Math.log(1 + titleCount / commonestCount))
  );
}

/** Maps each quality to the title count of the commonest variant that is at least as good. */
function countCommonestVariants(variants: Variant[]): Map<number, number> {
  const countsByQuality = new Map<number, number>();
  let commonestCount = 1;
  for (const { quality, slots } of variants) {
    commonestCount = Math.max(commonestCount, slots.length);
    countsByQuality.set(quality, commonestCount);
  }
  return countsByQuality;
}

/** With `refinesOnly`, it adds `weight` only to the titles that already match an earlier term. */
function addVariant(
  matches: TermMatches,
  variant: Variant,
  termBit: number,
  weight: number,
  refinesOnly: boolean,
): void {
  const { slots, scoresBySlot, masksBySlot, masksByTerm } = matches;
  for (const term of variant.terms) masksByTerm.set(term, (masksByTerm.get(term) ?? 0) | termBit);
  const variantSlots = variant.slots;
  // Without a JIT, an indexed loop takes half the time of an iterator.
  for (let index = 0; index < variantSlots.length; index++) {
    const slot = variantSlots[index] ?? 0;
    const mask = masksBySlot[slot] ?? 0;
    if (mask & termBit || (mask === 0 && refinesOnly)) continue;
    if (mask === 0) slots.push(slot);
    masksBySlot[slot] = mask | termBit;
    const score = (scoresBySlot[slot] ?? 0) + weight;
    scoresBySlot[slot] = score;
    if (score > matches.bestScore) matches.bestScore = score;
  }
}

/** Gives each title the sum, over `queryTerms`, of the weight of the best variant that it contains. */
export function scoreTerms(postings: Postings, queryTerms: string[]): TermMatches {
  const titleCount = postings.slotCount;
  const matches: TermMatches = {
    slots: [],
    scoresBySlot: new Uint16Array(titleCount),
    bestScore: 0,
    masksBySlot: new Uint16Array(titleCount),
    masksByTerm: new Map(),
    requiredMask: queryTerms.reduce(
      (mask, term, index) => (LENGTH_UNITS.has(term) ? mask : mask | (1 << index)),
      0,
    ),
  };
  const aliases = findTypedAliases(queryTerms);
  for (const [index, term] of queryTerms.entries()) {
    const unitFactor = LENGTH_UNITS.has(term) ? LENGTH_UNIT_FACTOR : 1;
    const repeatFactor = queryTerms.indexOf(term) < index ? REPEATED_TERM_FACTOR : 1;
    // A unit or the first letter of the next word matches half of the catalog, and means nothing alone.
    const isInitial = index === queryTerms.length - 1 && /^[a-z]$/.test(term);
    const refinesOnly = index > 0 && (isInitial || LENGTH_UNITS.has(term));
    const variants = expandTerm(postings, queryTerms, index, listMeaningsAt(aliases, index));
    const countsByQuality = countCommonestVariants(variants);
    for (const variant of variants) {
      const weight = weighVariant(variant, countsByQuality.get(variant.quality) ?? 1, titleCount);
      addVariant(matches, variant, 1 << index, Math.round(weight * unitFactor * repeatFactor), refinesOnly);
    }
  }
  return matches;
}

function countBits(mask: number): number {
  return mask === 0 ? 0 : (mask & 1) + countBits(mask >> 1);
}

/**
 * Scores where the matched terms stand in a title's `terms`: in the query's order, in the subject, and as its last
 * word. For "drain pan", that puts a drain pan above a "Drain Pan Tablet" and a "Switch for Drain Pan".
 * `titleMask` has the query terms that the title matches, since one term of an alias's meaning is not a match.
 */
export function scorePositions(
  terms: string[],
  subjectLength: number,
  masksByTerm: ReadonlyMap<string, number>,
  titleMask: number,
): number {
  let adjacentMask = 0;
  let subjectMask = 0;
  let previousMask = 0;
  let matchesEveryTerm = true;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index] ?? '';
    const mask = (masksByTerm.get(term) ?? 0) & titleMask;
    if (mask === 0) matchesEveryTerm = false;
    adjacentMask |= mask & (previousMask << 1);
    if (index < subjectLength) subjectMask |= mask;
    // "20x25" is adjacent in "20 in. x 25 in.".
    previousMask = previousMask !== 0 && LENGTH_UNITS.has(term) ? previousMask | mask : mask;
  }
  // The last term of the subject says what kind of part it is.
  const matchesHeadNoun = ((masksByTerm.get(terms[subjectLength - 1] ?? '') ?? 0) & titleMask) !== 0;
  const isSpecialty =
    terms.length <= MAX_SPECIALTY_TITLE_TERMS &&
    terms.some((term) => SPECIALTY_TERMS.has(term) && !masksByTerm.has(term));
  return (
    ADJACENCY_BONUS * countBits(adjacentMask) +
    SUBJECT_BONUS * countBits(subjectMask) +
    (matchesHeadNoun ? HEAD_NOUN_BONUS : 0) +
    (matchesEveryTerm ? WHOLE_TITLE_BONUS : 0) -
    (isSpecialty ? SPECIALTY_PENALTY : 0)
  );
}
