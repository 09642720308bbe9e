import { groupByKey } from '../primitives/group-by-key';
import { ADDRESS_SPELLINGS, UNIT_DESIGNATORS } from './address-terms';
import { findTypedAliases, listMeaningsAt, type Meaning } from './aliases';
import { anchorNumberStart, listNumberSources, listNumberWords } from './number-patterns';
import { listInflections, MIN_PREFIX_LENGTH } from './query-expansion';
import { LENGTH_UNITS, MAX_QUERY_TERMS } from './scoring';
import { compactCode, isNumberTerm, tokenizeQuery, tokenizeText } from './tokenizer';
import { ABBREVIATIONS, UNIT_SUFFIXES } from './trade-terms';

// Every `query` here has been through `foldText`. So has the text that a pattern tests, which starts with a space.

/** A dwelling or a shelf, such as "#4b" or "a-12". Its letter and number mean nothing apart. */
const LABEL_PATTERN = /^#?(?:\d+-?[a-z]|[a-z]-?\d+[a-z]?),?$/;

function listSpellings(termsBySpelling: ReadonlyMap<string, string>, term: string): string[] {
  return Array.from(termsBySpelling.keys()).filter((spelling) => termsBySpelling.get(spelling) === term);
}

const SPELLING_GROUPS: readonly (readonly string[])[] = [
  ...Array.from(new Set(ABBREVIATIONS.values()), (term) => [term, ...listSpellings(ABBREVIATIONS, term)]),
  ...ADDRESS_SPELLINGS,
  UNIT_DESIGNATORS,
];

function escapeSource(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A mixed number such as "1 1/2" is one word. */
function splitWords(query: string): string[] {
  return (query.match(/(?:\d[ -]+(?=\d+\/)|\S)+/g) ?? []).slice(0, MAX_QUERY_TERMS);
}

/** Matches a word that starts with one of `prefixes`, or is one of `wholeWords` in the singular or plural. */
function listWordSources(prefixes: string[], wholeWords: string[]): string[] {
  const otherWords = wholeWords.filter((word) => !prefixes.some((prefix) => word.startsWith(prefix)));
  const sources = new Set([...prefixes, ...otherWords.map((word) => `${word}(?:e?s)?(?![a-z])`)]);
  // Hermes tries every branch at every word, so the sources with one initial share a branch.
  const branches = groupByKey(Array.from(sources), (source) => source.charAt(0)).map(
    (group) => `${group[0].charAt(0)}(?:${group.map((source) => source.slice(1)).join('|')})`,
  );
  return branches.length === 0 ? [] : [`[^a-z](?:${branches.join('|')})`];
}

/** Returns the sources of the whole words that may stand for `terms[index]`. */
function listEquivalentWords(terms: string[], index: number): string[] {
  const [previousTerm, word = ''] = [terms[index - 1], terms[index]];
  const isSpelling = (spelling: string): boolean =>
    word.length < MIN_PREFIX_LENGTH ? spelling === word : spelling.startsWith(word);
  return [
    Array.from(word).join('[ ./-]?'),
    word.replace(/y$/, 'ies'),
    ...(previousTerm === undefined || isNumberTerm(previousTerm) ? [] : [previousTerm + word]),
    ...SPELLING_GROUPS.filter((spellings) => spellings.some(isSpelling)).flat(),
    ...listInflections(word),
  ];
}

function listUnitSources(term: string): string[] {
  return listSpellings(UNIT_SUFFIXES, term).map((suffix) => `\\d[ -]?${suffix}(?![a-z])`);
}

/** Returns the sources that match `terms[index]`. `typedWords` are the words of the query that became it. */
function listTermSources(terms: string[], index: number, typedWords: string[]): string[] {
  const term = terms[index] ?? '';
  if (isNumberTerm(term))
    return [...listNumberSources(term), ...listWordSources(typedWords, listNumberWords(term))];
  return [
    ...listWordSources([term, ...typedWords], listEquivalentWords(terms, index)),
    ...listUnitSources(term),
  ];
}

function listWholeSpellings(word: string): string[] {
  return [word.replace(/^non/, 'non[ -]?'), ...listSpellings(ABBREVIATIONS, word)];
}

/** Matches a term of a meaning. Unlike a typed word, it is never the start of a longer one. */
function buildWholeTermSource(term: string): string {
  if (isNumberTerm(term))
    return [...listNumberSources(term), ...listWordSources([], listNumberWords(term))].join('|');
  return [...listWordSources([], listWholeSpellings(term)), ...listUnitSources(term)].join('|');
}

/** The meanings of one word share a source, which is faster. Any other looks ahead from the start for each term. */
function listMeaningSources(meanings: Meaning[]): string[] {
  const isOneWord = ({ terms, excludedTerms }: Meaning): boolean =>
    terms.length === 1 && excludedTerms.length === 0 && !terms.some(isNumberTerm);
  const buildLookaheads = (terms: string[], operator: '=' | '!'): string =>
    terms.map((term) => `(?${operator}[^]*?(?:${buildWholeTermSource(term)}))`).join('');
  const words = meanings.filter(isOneWord).flatMap(({ terms }) => terms.flatMap(listWholeSpellings));
  const phraseSources = meanings
    .filter((meaning) => !isOneWord(meaning))
    .map(({ terms, excludedTerms }) => buildLookaheads(terms, '=') + buildLookaheads(excludedTerms, '!'));
  return [
    ...listWordSources([], words),
    ...(phraseSources.length === 0 ? [] : [`^(?:${phraseSources.join('|')})`]),
  ];
}

function buildLabelPattern(label: string): RegExp {
  const parts: string[] = label.match(/\d+|[a-z]/g) ?? [];
  // "30a" may also be 30 amps.
  const unit = /^#?\d/.test(label) ? UNIT_SUFFIXES.get(parts[1] ?? '') : undefined;
  const body = (unit ? [parts[0], `(?:${parts[1]}|${unit}s?)`] : parts).join('[ -]?');
  const start = isNumberTerm(parts[0] ?? '') ? '[^\\d.]' : '[^a-z]';
  const end = isNumberTerm(parts.at(-1) ?? '') ? '(?![./]?\\d)' : '(?![a-z])';
  return new RegExp(start + body + end);
}

/**
 * Returns a pattern for each term of `query`, which matches the term however it is spelled. `listCorrections`
 * returns further meanings to accept for a term.
 */
export function buildTermPatterns(
  query: string,
  listCorrections: (term: string) => Meaning[] = () => [],
): RegExp[] {
  const words = splitWords(query);
  const phrase = words.filter((word) => !LABEL_PATTERN.test(word)).join(' ');
  const letterRuns: string[] = phrase.match(/[a-z]+/g) ?? [];
  const terms = tokenizeQuery(phrase).slice(0, MAX_QUERY_TERMS);
  const aliases = findTypedAliases(terms);
  const termPatterns = terms.flatMap((term, index) => {
    if (LENGTH_UNITS.has(term) && isNumberTerm(terms[index - 1] ?? '')) return [];
    // "cop" is short for copper, and also the start of Copeland.
    const typedWords = letterRuns.filter((run) => (UNIT_SUFFIXES.get(run) ?? tokenizeText(run)[0]) === term);
    const sources = [
      ...listTermSources(terms, index, typedWords),
      ...listMeaningSources([...listMeaningsAt(aliases, index), ...listCorrections(term)]),
    ];
    return new RegExp(sources.join('|'));
  });
  return [...termPatterns, ...words.filter((word) => LABEL_PATTERN.test(word)).map(buildLabelPattern)];
}

/** Returns a pattern for each word of `query` as it is typed: inside any word, or at the start of any number. */
export function buildFragmentPatterns(query: string): RegExp[] {
  return splitWords(query)
    .map((word) => word.replace(/^#(?=.)/, ''))
    .map((word) => new RegExp(anchorNumberStart(escapeSource(word), word)));
}

/** Matches `query` inside a SKU or barcode, ignoring what `compactCode` removes. */
export function buildCodePattern(query: string): RegExp {
  const source = Array.from(compactCode(query), escapeSource).join('[ _-]*');
  // "1/2" is not in the SKU "EL-1-1/2".
  return new RegExp(/^\d+\//.test(query) ? anchorNumberStart(source, query) : source);
}
