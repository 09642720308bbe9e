import { hasGtin } from '../codes/barcode';
import { findCodeMatches, type Catalog, type CodeMatch } from '../codes/barcode-lookup';
import { LIMITS } from '../primitives/limits';
import type { Product } from '../rows/catalog';
import { CodeIndex } from './code-index';
import { TitleIndex, type SearchOptions } from './title-index';
import { compactCode } from './tokenizer';
import { selectLikelyMatches } from './unindexed-matches';

/** One word of four or more characters with a digit or a dash, other than a size such as 1-1/2 or 20x25. */
const CODE_LIKE_PATTERN = /^(?=.*[\d-])(?!\d+x\d)[^\s/."]{4,}$/;

/** Its `quantity` is 1 unless the query is the barcode of a pack. */
export interface ProductMatch extends CodeMatch {
  /** The product lacks a word or a size of the query. Partial matches come last. */
  isPartial: boolean;
}

/** Searches a catalog by name, SKU and barcode. It follows changes in steps, and can be searched between them. */
export class ProductIndex {
  private titles = new TitleIndex();
  private codes = new CodeIndex();
  private products: readonly Product[] = [];
  /** The rows of `products` before this index have been indexed. */
  private cursor = 0;

  /** Whether every row of `catalog` is indexed. */
  isCurrent(catalog: Catalog): boolean {
    return catalog.listRows('products') === this.products && this.cursor === this.products.length;
  }

  /** Checks the next `rowCount` rows of `catalog`, and indexes those that are new or have changed. */
  indexNextRows(catalog: Catalog, rowCount: number): void {
    this.followCatalog(catalog);
    const products = this.products.slice(this.cursor, this.cursor + rowCount);
    for (const product of products) this.putProduct(product);
    this.cursor += products.length;
    if (this.isCurrent(catalog) && this.codes.productCount > this.products.length) this.resetIndex();
  }

  /**
   * Returns active products, best first. An exact SKU or barcode precedes every other match, and excludes
   * partial matches, which would share only a fragment of the code.
   */
  searchProducts(catalog: Catalog, fullQuery: string, options: SearchOptions): ProductMatch[] {
    const query = fullQuery.slice(0, LIMITS.nameLength).trim();
    if (!this.isCurrent(catalog)) this.indexLikelyMatches(catalog, query, options);
    const titleMatches = this.titles.searchTitles(query, options);
    const { skuMatches, barcodeMatches } = this.codes.findFragmentMatches(query, options);
    const possibleOwners = this.isCurrent(catalog) ? this.codes.findPossibleOwners(query) : this.products;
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
      ...barcodeMatches,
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

  private followCatalog(catalog: Catalog): void {
    const products = catalog.listRows('products');
    if (products !== this.products) this.cursor = 0;
    this.products = products;
  }

  /** Indexes, ahead of the cursor, the rows that `query` is likely to match. */
  private indexLikelyMatches(catalog: Catalog, query: string, { priorities }: SearchOptions): void {
    this.followCatalog(catalog);
    const unindexedProducts = this.products
      .slice(this.cursor)
      .filter((product) => this.codes.getProduct(product.id) !== product);
    for (const product of selectLikelyMatches(unindexedProducts, query, priorities)) this.putProduct(product);
  }

  private putProduct(product: Product): void {
    const previous = this.codes.getProduct(product.id);
    if (previous === product) return;
    this.codes.putProduct(product);
    if (product.archived) this.titles.removeTitle(product.id);
    else if (previous?.name !== product.name || previous.archived)
      this.titles.putTitle(product.id, product.name);
  }

  /** Products are archived, never deleted. Rows disappear only on sign-out or after a restored backup. */
  private resetIndex(): void {
    this.titles = new TitleIndex();
    this.codes = new CodeIndex();
    this.cursor = 0;
  }
}
