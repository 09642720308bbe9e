import type { Product } from '../rows/catalog';
import { findTypedAliases } from './aliases';
import { MAX_QUERY_TERMS } from './scoring';
import { compactCode, isNumberTerm, tokenizeQuery } from './tokenizer';

/** How many rows one keystroke may index. */
const MAX_SELECTED_ROWS = 300;
/** Comparing only the start of a word tolerates plurals, most shorthand and most misspellings. */
const WORD_PREFIX_LENGTH = 3;

function listFragments(query: string): string[] {
  const terms = tokenizeQuery(query);
  const numbers: string[] = query.match(/\d[\d./]*/g) ?? terms.filter(isNumberTerm);
  const typedWords: string[] = query.toLowerCase().match(/[a-z]+/g) ?? [];
  const words = typedWords.concat(terms.filter((term) => !isNumberTerm(term)));
  const fragments = numbers.concat(
    words.map((word) => word.slice(0, WORD_PREFIX_LENGTH)),
    words,
    findTypedAliases(terms).flatMap(({ meaning }) =>
      meaning.terms.filter((term) => term.length >= WORD_PREFIX_LENGTH),
    ),
  );
  return Array.from(new Set(fragments)).slice(0, MAX_QUERY_TERMS);
}

/**
 * Returns all of `products` when they are few, else those that contain the most fragments of `query`. A
 * substring scan costs a small fraction of indexing, so a search need not wait for the index.
 */
export function selectLikelyMatches(
  products: Product[],
  query: string,
  priorities: ReadonlyMap<string, number> | undefined,
): Product[] {
  if (products.length <= MAX_SELECTED_ROWS) return products;
  const fragments = listFragments(query);
  const compactQuery = compactCode(query);
  // Indexed by the number of fragments found, less 1. The last group holds the SKU matches.
  const groups = Array.from({ length: fragments.length + 1 }, (): Product[] => []);
  for (const product of products) {
    const text = `${product.name} ${product.nicknames.join(' ')} ${product.barcode ?? ''}`.toLowerCase();
    const hitCount = fragments.reduce((count, fragment) => count + Number(text.includes(fragment)), 0);
    const group = groups[compactCode(product.sku).includes(compactQuery) ? fragments.length : hitCount - 1];
    if (!group) continue;
    if (priorities?.has(product.id)) group.unshift(product);
    else if (group.length < MAX_SELECTED_ROWS) group.push(product);
  }
  return groups.reverse().flat().slice(0, MAX_SELECTED_ROWS);
}
