import { extractItemCode, normalizeBarcode } from '../barcode';
import { listBarcodes } from '../barcode-lookup';
import type { Product } from '../rows/catalog';
import type { SearchOptions } from './title-index';
import { compactCode } from './tokenizer';

const ENTRIES_PER_BLOCK = 128;
const MIN_SKU_FRAGMENT_LENGTH = 3;
const MIN_BARCODE_FRAGMENT_LENGTH = 4;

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

/** Finds products by the whole or a part of a SKU or barcode, ignoring case and dashes. */
export class CodeIndex {
  private readonly entriesById = new Map<string, CodeEntry>();
  private readonly blocks: CodeBlock[] = [];

  get productCount(): number {
    return this.entriesById.size;
  }

  listProductIds(): Iterable<string> {
    return this.entriesById.keys();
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
    const text = ` ${[product.sku, ...barcodes].map(compactCode).join(' ')} `;
    const block = this.entriesById.get(product.id)?.block ?? this.getOpenBlock();
    const entry = { product, compactSku: compactCode(product.sku), text, block };
    this.removeProduct(product.id);
    this.entriesById.set(product.id, entry);
    block.entries.push(entry);
    block.text = undefined;
  }

  removeProduct(id: string): void {
    const entry = this.entriesById.get(id);
    if (!entry) return;
    entry.block.entries.splice(entry.block.entries.indexOf(entry), 1);
    entry.block.text = undefined;
    this.entriesById.delete(id);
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
