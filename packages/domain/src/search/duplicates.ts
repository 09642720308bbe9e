import { normalizeEmail } from '../accounts/credentials';
import { createBarcodeMatcher, listBarcodes } from '../codes/barcode-lookup';
import type { Product } from '../rows/catalog';
import type { Supplier } from '../rows/purchasing';
import { ADDRESS_SPELLINGS, UNIT_DESIGNATORS } from './address-terms';
import { foldText } from './tokenizer';

/** Each word becomes its shortest spelling, whose letters are in all the others. `createTextMatcher` relies on that. */
const SHORTEST_ADDRESS_WORDS: ReadonlyMap<string, string> = new Map([
  ...ADDRESS_SPELLINGS.flatMap((spellings) =>
    spellings.map((word) => [word, spellings.at(-1) ?? word] as const),
  ),
  ...UNIT_DESIGNATORS.map((word) => [word, ''] as const),
]);
const COMPANY_WORD_PATTERN = /^\s*the\s|\sand\s|&|[\s,](?:co|company|corp|inc|llc|ltd)\b/g;
/** Room for the words that a key leaves out, such as "Apartment" or "The ... Company, Inc." */
const MAX_OMITTED_WORD_LENGTH = 20;

export interface Duplicate<Row> {
  row: Row;
  /** What the row has in common with the form, worded for the user. */
  field: string;
}

/** Ignores case, accents, spacing and punctuation, except between digits, where "1-12" must differ from "11-2". */
export function normalizeName(name: string): string {
  const text = foldText(name)
    .replace(/(\d)[\s-]+(?=\d)/g, '$1+')
    .replace(/[\t\r\n#()_-]|[.,](?!\d)/g, '');
  // On Hermes, this is several times faster than a replacement for each space.
  return text.split(' ').join('');
}

/** Like `normalizeName`, and "Apt 4B, Alder Ct" equals "#4B Alder Court". */
export function normalizeAddress(text: string): string {
  const words = text.toLowerCase().split(/[\s.,#]+/);
  return normalizeName(words.map((word) => SHORTEST_ADDRESS_WORDS.get(word) ?? word).join(' '));
}

function normalizeCompanyName(name: string): string {
  return normalizeName(name.toLowerCase().replace(COMPANY_WORD_PATTERN, ' '));
}

/**
 * Returns a predicate for the texts that equal `text` under `normalize`. A blank `text` equals none. It runs over a
 * whole table for each keystroke, so it first compares lengths, digits and letters.
 */
export function createTextMatcher(
  text: string,
  normalize: (text: string) => string,
): (candidate: string) => boolean {
  const key = normalize(text);
  if (key === '') return () => false;
  const digitPattern = new RegExp(
    `^\\D*${(key.match(/\d/g) ?? []).map((digit) => `${digit}\\D*`).join('')}$`,
  );
  const letters = Array.from(new Set(key.match(/[a-z]/g)));
  return (candidate) => {
    if (candidate.length > 2 * key.length + MAX_OMITTED_WORD_LENGTH) return false;
    const foldedText = foldText(candidate);
    return (
      digitPattern.test(foldedText) &&
      letters.every((letter) => foldedText.includes(letter)) &&
      normalize(candidate) === key
    );
  };
}

/** `findField` returns what a row has in common with the form, or undefined. */
export function findDuplicates<Row>(
  rows: readonly Row[],
  findField: (row: Row) => string | undefined,
): Duplicate<Row>[] {
  const duplicates: Duplicate<Row>[] = [];
  for (const row of rows) {
    const field = findField(row);
    if (field !== undefined) duplicates.push({ row, field });
  }
  return duplicates;
}

export function findDuplicateProducts(
  products: readonly Product[],
  { name, sku, barcode }: Record<'name' | 'sku' | 'barcode', string>,
): Duplicate<Product>[] {
  const matchesName = createTextMatcher(name, normalizeName);
  const matchesSku = createTextMatcher(sku, normalizeName);
  const matchesBarcode = barcode.trim() === '' ? undefined : createBarcodeMatcher(barcode);
  return findDuplicates(products, (product) => {
    if (matchesSku(product.sku)) return 'SKU';
    // A part's own label carries its SKU as a barcode.
    if (matchesBarcode?.(product.sku)) return 'code as its SKU';
    if (matchesBarcode && listBarcodes(product).some((link) => matchesBarcode(link.barcode)))
      return 'barcode';
    return matchesName(product.name) ? 'name' : undefined;
  });
}

export function findDuplicateSuppliers(
  suppliers: readonly Supplier[],
  { name, email }: Pick<Supplier, 'name' | 'email'>,
): Duplicate<Supplier>[] {
  const matchesName = createTextMatcher(name, normalizeCompanyName);
  return findDuplicates(suppliers, (supplier) => {
    if (matchesName(supplier.name)) return 'name';
    return supplier.email !== '' && supplier.email === normalizeEmail(email) ? 'email' : undefined;
  });
}
