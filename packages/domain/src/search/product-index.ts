import { hasGtin } from '../codes/barcode';
import { findCodeMatches, type Catalog, type CodeMatch } from '../codes/barcode-lookup';
import { LIMITS } from '../primitives/limits';
import type { Product } from '../rows/catalog';
import { CodeIndex, type StoredCodes } from './code-index';
import { TitleIndex, type SearchOptions, type StoredTitles } from './title-index';
import { compactCode } from './tokenizer';
import { selectLikelyMatches } from './unindexed-matches';

/** One word of four or more characters with a digit or a dash, other than a size such as 1-1/2 or 20x25. */
const CODE_LIKE_PATTERN = /^(?=.*[\d-])(?!\d+x\d)[^\s/."]{4,}$/;
/** A rejected creation removes one row, which a search then skips. A restored backup can remove thousands. */
const MAX_REMOVED_ROW_COUNT = 100;
/** Raise it when the terms of a title or the shape of `StoredIndex` change, so that devices index again. */
const INDEX_VERSION = 3;

/** Its `quantity` is 1 unless the query is the barcode of a pack. */
export interface ProductMatch extends CodeMatch {
  /** The product lacks a word or a size of the query. Partial matches come last. */
  isPartial: boolean;
}

/** A `ProductIndex` as JSON values. */
export interface StoredIndex {
  /** Absent in the first version. */
  version?: number;
  titles: StoredTitles;
  codes: StoredCodes;
  sources: string[];
}

/** Returns everything that is indexed of `product`, as one comparable text. */
function buildSource({ name, nicknames, sku, barcode, extra_barcodes, archived }: Product): string {
  const extraCodes = extra_barcodes.length === 0 ? '' : extra_barcodes.map((link) => link.barcode).join('\t');
  const names = nicknames.length === 0 ? name : [name, ...nicknames].join('\n');
  return `${archived ? '' : names}\t${sku}\t${barcode ?? ''}\t${extraCodes}`;
}

/** Searches a catalog by name, nickname, SKU and barcode. It follows changes in steps, and can be searched between them. */
export class ProductIndex {
  /** How many times this object has indexed a row. Restored rows do not count. */
  indexedRowCount = 0;
  private titles = new TitleIndex();
  private codes = new CodeIndex();
  /** By slot, the `buildSource` of the row that was indexed. */
  private sources: string[] = [];
  /** By slot, the latest row that is known to match its source. */
  private rows: (Product | undefined)[] = [];
  private products: readonly Product[] = [];
  /** The rows of `products` that are new or have changed. */
  private staleProducts: Product[] = [];

  /** Replaces the contents. The next use compares them with the catalog, row by row. Another version is dropped. */
  restore(storedIndex: StoredIndex | undefined): void {
    const stored = storedIndex?.version === INDEX_VERSION ? storedIndex : undefined;
    this.titles = new TitleIndex(stored?.titles);
    this.codes = new CodeIndex(stored?.codes);
    this.sources = stored?.sources ?? [];
    this.rows = new Array<Product | undefined>(this.sources.length);
    this.products = [];
    this.staleProducts = [];
  }

  toStored(): StoredIndex {
    return {
      version: INDEX_VERSION,
      titles: this.titles.toStored(),
      codes: this.codes.toStored(),
      sources: this.sources,
    };
  }

  /** Whether every row of `catalog` is indexed. */
  isCurrent(catalog: Catalog): boolean {
    return catalog.listRows('products') === this.products && this.staleProducts.length === 0;
  }

  /** Indexes the next `rowCount` rows of `catalog` that are new or have changed. */
  indexNextRows(catalog: Catalog, rowCount: number): void {
    this.followCatalog(catalog);
    for (const product of this.staleProducts.splice(0, rowCount)) this.putProduct(product);
  }

  /**
   * Returns active products, best first. An exact SKU or barcode precedes every other match, and excludes
   * partial matches, which would share only a fragment of the code.
   */
  searchProducts(catalog: Catalog, fullQuery: string, options: SearchOptions): ProductMatch[] {
    const query = fullQuery.slice(0, LIMITS.nameLength).trim();
    this.indexLikelyMatches(catalog, query, options);
    const titleMatches = this.titles.searchTitles(query, options);
    const { skuSlots, barcodeSlots } = this.codes.findFragmentMatches(query, {
      limit: options.limit,
      listPrioritySlots: () => this.titles.listPrioritySlots(options.priorities),
      isActive: (slot) => this.rows[slot]?.archived === false,
    });
    const skuMatches = this.getRows(skuSlots);
    const possibleOwners = this.isCurrent(catalog)
      ? this.getRows(this.codes.findPossibleOwners(query))
      : this.products;
    const codeMatches = findCodeMatches(catalog, query, possibleOwners);
    const isExactCode =
      codeMatches.length > 0 ||
      hasGtin(query) ||
      skuMatches.some(({ sku }) => compactCode(sku) === compactCode(query));
    const fullMatches = [
      ...codeMatches.map(({ product }) => product),
      ...(CODE_LIKE_PATTERN.test(query) ? skuMatches : []),
      ...titleMatches.filter((match) => match.matchesEveryTerm),
      ...skuMatches,
      ...this.getRows(barcodeSlots),
    ];
    const fullMatchIds = new Set(fullMatches.map(({ id }) => id));
    const matches = isExactCode ? fullMatches : [...fullMatches, ...titleMatches];
    return Array.from(new Set(matches.map(({ id }) => id)))
      .flatMap((id) => catalog.getRow('products', id) ?? [])
      .filter((product) => !product.archived)
      .slice(0, options.limit)
      .map((product) => ({
        product,
        quantity: codeMatches.find((match) => match.product.id === product.id)?.quantity ?? 1,
        isPartial: !fullMatchIds.has(product.id),
      }));
  }

  private getRows(slots: number[]): Product[] {
    return slots.flatMap((slot) => this.rows[slot] ?? []);
  }

  private followCatalog(catalog: Catalog): void {
    const products = catalog.listRows('products');
    if (products === this.products) return;
    const { titles, rows, sources } = this;
    let removedRowCount = sources.length;
    this.staleProducts = products.filter((product) => {
      const slot = titles.getSlot(product.id);
      if (slot === undefined) return true;
      removedRowCount--;
      if (rows[slot] !== product && sources[slot] !== buildSource(product)) return true;
      rows[slot] = product;
      return false;
    });
    if (removedRowCount > MAX_REMOVED_ROW_COUNT) {
      this.restore(undefined);
      this.staleProducts = products.slice();
    }
    this.products = products;
  }

  /** Indexes, ahead of their turn, the stale rows that `query` is likely to match. */
  private indexLikelyMatches(catalog: Catalog, query: string, { priorities }: SearchOptions): void {
    this.followCatalog(catalog);
    const likelyProducts = new Set(selectLikelyMatches(this.staleProducts, query, priorities));
    for (const product of likelyProducts) this.putProduct(product);
    this.staleProducts = this.staleProducts.filter((product) => !likelyProducts.has(product));
  }

  private putProduct(product: Product): void {
    const { id, name, nicknames, archived } = product;
    const slot = archived ? this.titles.putTitle(id, '') : this.titles.putTitle(id, name, nicknames);
    this.codes.putProduct(slot, product);
    this.sources[slot] = buildSource(product);
    this.rows[slot] = product;
    this.indexedRowCount++;
  }
}
