import type { Product } from '../rows/catalog';
import { RowStore } from '../rows/row-store';
import { findAliases } from '../search/aliases';
import { TitleIndex } from '../search/title-index';
import { tokenizeText } from '../search/tokenizer';
import { compareNames, type PrintedName, type Similarity } from './compare-names';
import { tokenizePrintedWording } from './printed-wording';

const CANDIDATE_LIMIT = 50;

export interface NameCandidate {
  product: Product;
  similarity: Similarity;
}

function compareProductNames(line: PrintedName, { name, nicknames }: Product): Similarity {
  return compareNames(line, tokenizeText(name), nicknames.map(tokenizeText));
}

/** An organization's products, indexed for matching receipt lines by name and nickname. */
export class MatchCatalog {
  readonly rows = new RowStore();
  private readonly titles = new TitleIndex();
  private readonly vocabulary = new Set<string>();

  /** Adds the product, or replaces the one with the same id. */
  putProduct(product: Product): void {
    this.rows.putRow('products', product);
    if (product.archived || product.replaced_by !== null) {
      this.titles.removeTitle(product.id);
      return;
    }
    this.titles.putTitle(product.id, product.name, product.nicknames);
    for (const term of [product.name, ...product.nicknames].flatMap(tokenizeText)) this.vocabulary.add(term);
  }

  compareToProduct(description: string, product: Product): Similarity {
    return compareProductNames(this.parseDescription(description), product);
  }

  /** Returns the active products whose names are closest to `description`, best first. */
  listNameCandidates(description: string): NameCandidate[] {
    const line = this.parseDescription(description);
    return this.titles
      .searchTitles(line.terms.join(' '), { limit: CANDIDATE_LIMIT })
      .flatMap(({ id }) => this.rows.getRow('products', id) ?? [])
      .map((product) => ({ product, similarity: compareProductNames(line, product) }));
  }

  private parseDescription(description: string): PrintedName {
    const terms = tokenizePrintedWording(description, this.vocabulary);
    return { terms, aliases: findAliases(terms) };
  }
}
