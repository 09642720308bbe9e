import { isMisspelling } from './misspelling';
import { tokenizeQuery } from './tokenizer';
import { parseRules, type Rule } from './vocabulary/rules';

const MAX_ALIAS_TERMS = 4;
const INCHES_PER_FOOT = 12;
const MIN_ALIAS_PREFIX_LENGTH = 4;
/** A shorter word is within an edit of too many aliases. */
const MIN_MISSPELLED_ALIAS_LENGTH = 5;

/** What an alias stands for. A title matches if it has all of `terms`, in any order, and none of `excludedTerms`. */
export interface Meaning {
  terms: string[];
  excludedTerms: string[];
  /** False when the alias is only related to it. */
  isEquivalent: boolean;
}

/** The query terms from `start` to before `end` are an alias for `meaning`. */
export interface AliasMatch {
  start: number;
  end: number;
  meaning: Meaning;
}

// A start of the app does none of this work. A search tokenizes only the aliases that share an initial with its terms.
let sourcesByInitial: Map<string, { source: string; rule: Rule }[]> | undefined;
const ruleTablesByInitial = new Map<string, Map<string, Rule[]>>();
const meaningsByKey = new Map<string, Meaning[]>();

/** All digits share one initial, because "1/4" becomes "0.25". */
function getInitial(text: string): string {
  return text < 'a' ? '0' : text.charAt(0);
}

/** A key has no spaces, so that "shark bite" equals "sharkbite". */
function buildKey(phrase: string): string {
  return tokenizeQuery(phrase).join('');
}

function appendValue<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function listSources(initial: string): { source: string; rule: Rule }[] {
  if (!sourcesByInitial) {
    sourcesByInitial = new Map();
    for (const rule of parseRules()) {
      for (const source of rule.sources) appendValue(sourcesByInitial, getInitial(source), { source, rule });
    }
  }
  return sourcesByInitial.get(initial) ?? [];
}

/** Returns the rules, by key, of the aliases that have the initial of `text`. */
function getRuleTable(text: string): ReadonlyMap<string, Rule[]> {
  const initial = getInitial(text);
  let table = ruleTablesByInitial.get(initial);
  if (!table) {
    table = new Map();
    for (const { source, rule } of listSources(initial)) appendValue(table, buildKey(source), rule);
    ruleTablesByInitial.set(initial, table);
  }
  return table;
}

function listSynonyms(phrase: string): string[] {
  const key = buildKey(phrase);
  return (getRuleTable(key).get(key) ?? []).flatMap((rule) => (rule.kind === 'synonym' ? rule.targets : []));
}

function buildMeanings(rules: Rule[]): Meaning[] {
  const isEquivalentByTarget = new Map<string, boolean>();
  for (const { kind, targets } of rules) {
    for (const target of kind === 'synonym' ? targets : targets.concat(targets.flatMap(listSynonyms))) {
      if (!isEquivalentByTarget.get(target)) isEquivalentByTarget.set(target, kind !== 'related');
    }
  }
  return Array.from(isEquivalentByTarget, ([target, isEquivalent]) => {
    const [phrase = '', ...exclusions] = target.split(' -');
    return { terms: tokenizeQuery(phrase), excludedTerms: exclusions.flatMap(tokenizeQuery), isEquivalent };
  });
}

function listMeanings(key: string): Meaning[] {
  const rules = getRuleTable(key).get(key);
  if (!rules) return [];
  const meanings = meaningsByKey.get(key) ?? buildMeanings(rules);
  meaningsByKey.set(key, meanings);
  return meanings;
}

/** Returns the meanings of the aliases whose keys satisfy `isMatch`. They are guesses, so none is equivalent. */
function listGuessedMeanings(text: string, isMatch: (key: string) => boolean): Meaning[] {
  return Array.from(getRuleTable(text).keys())
    .filter((key) => key !== text && isMatch(key))
    .flatMap(listMeanings)
    .filter((meaning) => meaning.isEquivalent)
    .map((meaning) => ({ ...meaning, isEquivalent: false }));
}

/** A connector that is sold as 48 in. is asked for as a "four foot". */
function convertFeet([length, unit, ...rest]: string[]): Meaning[] {
  const inches = Number(length) * INCHES_PER_FOOT;
  if (unit !== 'foot' || rest.length > 0 || !(inches > 0)) return [];
  return [{ terms: [String(inches), 'inch'], excludedTerms: [], isEquivalent: false }];
}

/** Returns the meanings of every run of `terms` that is an alias in the trade's vocabulary. */
export function findAliases(terms: string[]): AliasMatch[] {
  const matches: AliasMatch[] = [];
  for (let start = 0; start < terms.length; start++) {
    for (let end = start + 1; end <= Math.min(terms.length, start + MAX_ALIAS_TERMS); end++) {
      const aliasTerms = terms.slice(start, end);
      for (const meaning of listMeanings(aliasTerms.join('')).concat(convertFeet(aliasTerms))) {
        if (meaning.terms.join() !== aliasTerms.join()) matches.push({ start, end, meaning });
      }
    }
  }
  return matches;
}

/** Returns the meanings of the aliases that `word` starts or misspells: "sharkb", "sharkbight". */
export function guessMeanings(word: string): Meaning[] {
  if (word.length < MIN_ALIAS_PREFIX_LENGTH) return [];
  const mayBeMisspelled = word.length >= MIN_MISSPELLED_ALIAS_LENGTH;
  return listGuessedMeanings(
    word,
    (key) => key.startsWith(word) || (mayBeMisspelled && isMisspelling(word, key)),
  );
}

/** Like `findAliases`, and the last term may be the unfinished second word of an alias: "wire nu". */
export function findTypedAliases(terms: string[]): AliasMatch[] {
  const matches = findAliases(terms);
  const start = terms.length - 2;
  const prefix = terms.slice(-2).join('');
  const isFinished = matches.some(({ end }) => end === terms.length);
  if (start < 0 || isFinished || prefix.length < MIN_ALIAS_PREFIX_LENGTH || /\d/.test(prefix)) return matches;
  const meanings = listGuessedMeanings(prefix, (key) => key.startsWith(prefix));
  return matches.concat(meanings.map((meaning) => ({ start, end: terms.length, meaning })));
}

/** Returns the meanings of the `matches` that include the query term at `index`. */
export function listMeaningsAt(matches: AliasMatch[], index: number): Meaning[] {
  return matches.filter(({ start, end }) => start <= index && index < end).map(({ meaning }) => meaning);
}
