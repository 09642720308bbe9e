import { distance } from 'fastest-levenshtein';

export const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDITS_LENGTH = 6;
const MIN_SOUND_KEY_LENGTH = 3;
const MAX_SOUND_LENGTH_DIFFERENCE = 2;

/** The Levenshtein distance, except that a single transposition counts as one edit. */
export function countEdits(word: string, term: string): number {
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

/** Spells each consonant sound one way, and leaves out the vowels after the first letter: "faucet" and "fosset" are "fst". */
function buildSoundKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|[cq]/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/dg/g, 'g')
    .replace(/(?!^)(?:gh|[aeiouyhw])/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Returns a predicate for the terms that sound like `word`, which was perhaps spelled by ear. */
export function createSoundMatcher(word: string): (term: string) => boolean {
  const key = buildSoundKey(word);
  const maxEditCount = Math.ceil(word.length / 2);
  return (term) =>
    key.length >= MIN_SOUND_KEY_LENGTH &&
    Math.abs(term.length - word.length) <= MAX_SOUND_LENGTH_DIFFERENCE &&
    distance(word, term) <= maxEditCount &&
    buildSoundKey(term) === key;
}
