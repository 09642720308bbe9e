import { extractItemCode, normalizeBarcode } from '../codes/barcode';
import { listBarcodes } from '../codes/barcode-lookup';
import type { Product } from '../rows/catalog';
import type { SearchOptions } from './title-index';
import { compactCode } from './tokenizer';

const ENTRIES_PER_BLOCK = 128;
export const MIN_SKU_FRAGMENT_LENGTH = 3;
export const MIN_BARCODE_FRAGMENT_LENGTH = 4;

interface CodeEntry {
  product: Product;
  compactSku: string;
  /** Every compact code of the product, each between spaces. */
  text: string;
  block: CodeBlock;
}

/** One substring search of a block's joined text rules out all of its entries. */
interface CodeBlock {
  entries: CodeEntry[];
  /** Undefined after a change, until the next search. */
  text: string | undefined;
}

function listTrigrams(text: string): string[] {
  const trigrams: string[] = [];
  for (let end = 3; end <= text.length; end++) trigrams.push(text.slice(end - 3, end));
  return trigrams;
}

/** Finds products by the whole or a part of a SKU or barcode, ignoring case and dashes. */
export class CodeIndex {
  private readonly entriesById = new Map<string, CodeEntry>();
  private readonly blocks: CodeBlock[] = [];
  /** Every trigram that a code has had. Most words contain another one, and need no scan of the blocks. */
  private readonly trigrams = new Set<string>();

  get productCount(): number {
    return this.entriesById.size;
  }

  /** Returns the row as it was last indexed. */
  getProduct(id: string): Product | undefined {
    return this.entriesById.get(id)?.product;
  }

  putProduct(product: Product): void {
    const barcodes = listBarcodes(product).flatMap(({ barcode }) => {
      const key = normalizeBarcode(barcode);
      return key.includes(barcode) ? [key] : [key, barcode];
    });
    const codes = [product.sku, ...barcodes].map(compactCode);
    const text = ` ${codes.join(' ')} `;
    for (const trigram of listTrigrams(text)) this.trigrams.add(trigram);
    const previousEntry = this.entriesById.get(product.id);
    const block = previousEntry?.block ?? this.getOpenBlock();
    const entry = { product, compactSku: compactCode(product.sku), text, block };
    this.entriesById.set(product.id, entry);
    if (previousEntry) block.entries[block.entries.indexOf(previousEntry)] = entry;
    else block.entries.push(entry);
    block.text = undefined;
  }

  /** Returns the products, archived or not, that may have exactly `code`. */
  findPossibleOwners(code: string): Product[] {
    const keys = new Set([extractItemCode(code), normalizeBarcode(code)].map(compactCode));
    return Array.from(keys).flatMap((key) => this.findEntries(` ${key} `).map(({ product }) => product));
  }

  findFragmentMatches(
    query: string,
    { limit, priorities }: SearchOptions,
  ): Record<'skuMatches' | 'barcodeMatches', Product[]> {
    const fragment = compactCode(query);
    const entries = fragment.length < MIN_SKU_FRAGMENT_LENGTH ? [] : this.findEntries(fragment);
    const matchesSku = ({ compactSku }: CodeEntry): boolean => compactSku.includes(fragment);
    const getRank = ({ product, compactSku }: CodeEntry): number =>
      compactSku === fragment ? Number.MAX_SAFE_INTEGER : (priorities?.get(product.id) ?? 0);
    const selectBest = (isMatch: (entry: CodeEntry) => boolean): Product[] =>
      entries
        .filter((entry) => !entry.product.archived && isMatch(entry))
        .filter((entry, index) => index < limit || getRank(entry) > 0)
        .sort((left, right) => getRank(right) - getRank(left))
        .slice(0, limit)
        .map(({ product }) => product);
    return {
      skuMatches: selectBest(matchesSku),
      barcodeMatches:
        fragment.length < MIN_BARCODE_FRAGMENT_LENGTH ? [] : selectBest((entry) => !matchesSku(entry)),
    };
  }

  private findEntries(substring: string): CodeEntry[] {
    if (!listTrigrams(substring).every((trigram) => this.trigrams.has(trigram))) return [];
    const entries: CodeEntry[] = [];
    for (const block of this.blocks) {
      block.text ??= block.entries.map(({ text }) => text).join('');
      if (block.text.includes(substring))
        entries.push(...block.entries.filter(({ text }) => text.includes(substring)));
    }
    return entries;
  }

  private getOpenBlock(): CodeBlock {
    const lastBlock = this.blocks.at(-1);
    if (lastBlock && lastBlock.entries.length < ENTRIES_PER_BLOCK) return lastBlock;
    const block = { entries: [], text: undefined };
    this.blocks.push(block);
    return block;
  }
}
