import { hasGtin } from '../codes/barcode';
import { createBarcodeMatcher } from '../codes/barcode-lookup';
import { LIMITS } from '../primitives/limits';
import { guessMeanings, type Meaning } from './aliases';
import { MIN_BARCODE_FRAGMENT_LENGTH, MIN_SKU_FRAGMENT_LENGTH } from './code-index';
import { isMisspelling } from './misspelling';
import { buildCodePattern, buildFragmentPatterns, buildTermPatterns } from './query-patterns';
import { compactCode, foldText, singularizeWord } from './tokenizer';

const MAX_CACHED_RESULTS = 100;

export interface SearchFields {
  /** Names and descriptions. A line break keeps two of them from being read as one phrase. */
  text: string;
  /** SKUs and part numbers. */
  skus?: string[];
  barcodes?: string[];
}

interface Entry<Item> {
  item: Item;
  text: string;
  skuText: string;
  barcodeText: string;
  barcodes: string[];
}

/**
 * Narrows a list to the items that match every word of a query, in the list's order. It reads a query with the
 * tokenizer and the vocabulary of `ProductIndex`, but scans the texts, so a list needs no index.
 */
export class WordFilter<Item> {
  private entries: Entry<Item>[] | undefined;
  private readonly wordsByInitial = new Map<string, string[]>();
  /** The matches of each recent sequence of patterns. A keystroke changes only the last pattern of a query. */
  private readonly matchesByPatterns = new Map<string, Entry<Item>[]>();

  constructor(
    private readonly items: readonly Item[],
    private readonly getFields: (item: Item) => SearchFields,
  ) {}

  /** When the words and codes match nothing, it tries them as parts of words, and then as misspellings. */
  filterItems(fullQuery: string): readonly Item[] {
    const query = foldText(fullQuery.slice(0, LIMITS.nameLength)).trim();
    if (query === '') return this.items;
    let matches = this.findFullMatches(query);
    if (matches.length === 0) matches = this.findFragmentMatches(query);
    if (matches.length === 0) matches = this.findCorrectedMatches(query);
    return matches.map(({ item }) => item);
  }

  private getEntries(): Entry<Item>[] {
    this.entries ??= this.items.map((item) => {
      const { text, skus = [], barcodes = [] } = this.getFields(item);
      const skuText = foldText(skus.join('\n'));
      return {
        item,
        text: ` ${foldText(text)}`,
        skuText,
        barcodeText: barcodes.join('\n').toLowerCase(),
        barcodes,
      };
    });
    return this.entries;
  }

  private findFullMatches(query: string): Entry<Item>[] {
    const termMatches = this.narrowEntries(buildTermPatterns(query));
    const codeMatches = this.findCodeMatches(query);
    if (codeMatches.length === 0) return termMatches;
    const matches = new Set(termMatches.concat(codeMatches));
    return this.getEntries().filter((entry) => matches.has(entry));
  }

  private findCodeMatches(query: string): Entry<Item>[] {
    const { length } = compactCode(query);
    if (length < MIN_SKU_FRAGMENT_LENGTH) return this.getEntries().filter(({ skuText }) => skuText === query);
    const pattern = buildCodePattern(query);
    const matchesGtin = hasGtin(query) && createBarcodeMatcher(query);
    return this.getEntries().filter(
      (entry) =>
        pattern.test(entry.skuText) ||
        (length >= MIN_BARCODE_FRAGMENT_LENGTH && pattern.test(entry.barcodeText)) ||
        (matchesGtin && entry.barcodes.some(matchesGtin)),
    );
  }

  private findFragmentMatches(query: string): Entry<Item>[] {
    return this.narrowEntries(buildFragmentPatterns(query), { includesSkus: true });
  }

  private findCorrectedMatches(query: string): Entry<Item>[] {
    return this.narrowEntries(buildTermPatterns(query, (term) => this.listCorrections(term)));
  }

  /** Returns the entries that match all of `patterns`, or none when there is no pattern. */
  private narrowEntries(patterns: RegExp[], { includesSkus } = { includesSkus: false }): Entry<Item>[] {
    const pattern = patterns.at(-1);
    if (!pattern) return [];
    const key = [includesSkus, ...patterns].join('\n');
    let matches = this.matchesByPatterns.get(key);
    if (!matches) {
      const candidates =
        patterns.length === 1
          ? this.getEntries()
          : this.narrowEntries(patterns.slice(0, -1), { includesSkus });
      matches = candidates.filter(
        (entry) => pattern.test(entry.text) || (includesSkus && pattern.test(entry.skuText)),
      );
      if (this.matchesByPatterns.size >= MAX_CACHED_RESULTS) this.matchesByPatterns.clear();
      this.matchesByPatterns.set(key, matches);
    }
    return matches;
  }

  /** A term that the list contains is spelled correctly, and so is its first letter. */
  private listCorrections(term: string): Meaning[] {
    const words = /^[a-z]/.test(term) ? this.listWords(term.charAt(0)) : [];
    if (words.includes(term)) return [];
    return words
      .filter((word) => isMisspelling(term, word))
      .map((word): Meaning => ({ terms: [word], excludedTerms: [], isEquivalent: false }))
      .concat(guessMeanings(term));
  }

  private listWords(initial: string): string[] {
    let words = this.wordsByInitial.get(initial);
    if (!words) {
      const allText = this.getEntries()
        .map(({ text }) => text)
        .join('');
      words = Array.from(new Set(allText.match(new RegExp(`\\b${initial}[a-z]+`, 'g'))), singularizeWord);
      this.wordsByInitial.set(initial, words);
    }
    return words;
  }
}

/** Filters a short list once. A `WordFilter` that is kept between keystrokes is faster. */
export function filterByWords<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  return new WordFilter(items, (item) => ({ text: getText(item) })).filterItems(query).slice();
}
