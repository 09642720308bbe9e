import { ProductIndex } from '@fti/domain/search/product-index';
import { buildCatalog, readProducts, readTsvRows } from '../title-catalog';

const RESULT_COUNT = 10;

/** Takes a TSV file of products (id, name) and one whose first column is a query. */
export async function* evaluateFiles([productsPath, queriesPath]: string[]): AsyncIterable<object> {
  if (!productsPath || !queriesPath) throw new Error('Usage: npm run -s evaluate -- search PRODUCTS QUERIES');
  const catalog = buildCatalog(await readProducts(productsPath));
  const index = new ProductIndex();
  index.indexNextRows(catalog, Infinity);
  for (const [query = ''] of await readTsvRows(queriesPath)) {
    const matches = index.searchProducts(catalog, query, { limit: RESULT_COUNT });
    yield { query, ids: matches.map(({ product }) => product.id) };
  }
}
