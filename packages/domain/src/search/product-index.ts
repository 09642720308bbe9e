import { findCodeMatches, listBarcodes, type Catalog } from '../barcode-lookup';
import { LIMITS } from '../limits';
import type { Product } from '../rows/catalog';
import { TitleIndex, type SearchOptions } from './title-index';
import { selectLikelyMatches } from './unindexed-matches';

const MIN_SKU_FRAGMENT_LENGTH = 3;
const MIN_BARCODE_FRAGMENT_LENGTH = 4;
/** One word of four or more characters with a digit or a dash, other than a size such as 1-1/2 or 20x25. */
const CODE_LIKE_PATTERN = /^(?=.*[\d-])(?!\d+x\d)[^\s/."]{4,}$/;

interface IndexedProduct {
  product: Product;
  compactSku: string;
  compactBarcodes: string;
}

function compactCode(code: string): string {
  return code.toLowerCase().replace(/[\s_-]/g, '');
}

/** Searches a catalog by name, SKU and barcode. It follows changes in steps, and can be searched between them. */
export class ProductIndex {
  private readonly titles = new TitleIndex();
  private readonly entriesById = new Map<string, IndexedProduct>();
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
    if (this.isCurrent(catalog) && this.entriesById.size > this.products.length)
      this.removeDeletedProducts(catalog);
  }

  /** Returns active products, best first. An exact SKU or barcode precedes every other match. */
  searchProducts(catalog: Catalog, fullQuery: string, options: SearchOptions): Product[] {
    const query = fullQuery.slice(0, LIMITS.nameLength).trim();
    if (!this.isCurrent(catalog)) this.indexLikelyMatches(catalog, query, options);
    const titleMatches = this.titles.searchTitles(query, options);
    const { skuMatches, barcodeMatches } = this.findFragmentMatches(query, options);
    const matches = [
      ...findCodeMatches(catalog, query).map(({ product }) => product),
      ...(CODE_LIKE_PATTERN.test(query) ? skuMatches : []),
      ...(skuMatches.length + barcodeMatches.length > 0
        ? titleMatches.filter((match) => match.matchesEveryTerm)
        : []),
      ...skuMatches,
      ...barcodeMatches,
      ...titleMatches,
    ];
    return Array.from(new Set(matches.map(({ id }) => id)))
      .flatMap((id) => catalog.getRow('products', id) ?? [])
      .filter((product) => !product.archived)
      .slice(0, options.limit);
  }

  private findFragmentMatches(
    query: string,
    { limit, priorities }: SearchOptions,
  ): Record<'skuMatches' | 'barcodeMatches', Product[]> {
    const fragment = compactCode(query);
    const skuEntries: IndexedProduct[] = [];
    const barcodeEntries: IndexedProduct[] = [];
    const searchesBarcodes = fragment.length >= MIN_BARCODE_FRAGMENT_LENGTH;
    if (fragment.length >= MIN_SKU_FRAGMENT_LENGTH) {
      this.entriesById.forEach((entry) => {
        if (entry.compactSku.includes(fragment)) skuEntries.push(entry);
        else if (searchesBarcodes && entry.compactBarcodes.includes(fragment)) barcodeEntries.push(entry);
      });
    }
    const getRank = ({ product, compactSku }: IndexedProduct): number =>
      compactSku === fragment ? Number.MAX_VALUE : (priorities?.get(product.id) ?? 0);
    const selectBest = (entries: IndexedProduct[]): Product[] =>
      entries
        .filter((entry, index) => index < limit || getRank(entry) > 0)
        .sort((left, right) => getRank(right) - getRank(left))
        .slice(0, limit)
        .map(({ product }) => product);
    return { skuMatches: selectBest(skuEntries), barcodeMatches: selectBest(barcodeEntries) };
  }

  private followCatalog(catalog: Catalog): void {
    const products = catalog.listRows('products');
    if (products !== this.products) this.cursor = 0;
    this.products = products;
  }

  /** Indexes out of turn the waiting rows that `query` is likely to match. */
  private indexLikelyMatches(catalog: Catalog, query: string, { priorities }: SearchOptions): void {
    this.followCatalog(catalog);
    const waitingProducts = this.products
      .slice(this.cursor)
      .filter((product) => this.entriesById.get(product.id)?.product !== product);
    for (const product of selectLikelyMatches(waitingProducts, query, priorities)) this.putProduct(product);
  }

  private putProduct(product: Product): void {
    const previous = this.entriesById.get(product.id)?.product;
    if (previous === product) return;
    if (product.archived) {
      this.titles.removeTitle(product.id);
      this.entriesById.set(product.id, { product, compactSku: '', compactBarcodes: '' });
      return;
    }
    if (previous?.name !== product.name || previous.archived) this.titles.putTitle(product.id, product.name);
    const compactBarcodes = listBarcodes(product)
      .map(({ barcode }) => compactCode(barcode))
      .join(' ');
    this.entriesById.set(product.id, { product, compactSku: compactCode(product.sku), compactBarcodes });
  }

  private removeDeletedProducts(catalog: Catalog): void {
    for (const id of this.entriesById.keys()) {
      if (catalog.getRow('products', id)) continue;
      this.titles.removeTitle(id);
      this.entriesById.delete(id);
    }
  }
}
