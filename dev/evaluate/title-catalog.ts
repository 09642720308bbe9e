import { readFile } from 'node:fs/promises';
import type { Catalog } from '@fti/domain/codes/barcode-lookup';
import { DEFAULT_UNIT } from '@fti/domain/commands/catalog/create-product';
import { SYSTEM_ACTOR } from '@fti/domain/decision/context';
import type { Product } from '@fti/domain/rows/catalog';
import { RowStore } from '@fti/domain/rows/row-store';

type ProductFields = Pick<Product, 'id' | 'name'> & Partial<Product>;

/** Reads the rows after the header. The format has no quoting, because `"` is an inch mark. */
export async function readTsvRows(path: string): Promise<string[][]> {
  const lines = (await readFile(path, 'utf8')).split(/\r?\n/).slice(1);
  return lines.filter((line) => line !== '').map((line) => line.split('\t'));
}

/** The SKU defaults to the id. */
export function buildProduct(fields: ProductFields): Product {
  return {
    sku: fields.id,
    barcode: null,
    extra_barcodes: [],
    technician_barcodes: [],
    unit: DEFAULT_UNIT,
    unit_cost: 0,
    cost_changed_at: null,
    sell_price: null,
    is_serialized: false,
    nicknames: [],
    off_catalog: false,
    created_by: SYSTEM_ACTOR.memberId,
    distinct_from_ids: [],
    archived: false,
    replaced_by: null,
    conversion: null,
    ...fields,
  };
}

export function buildCatalog(products: Product[]): Catalog {
  const rows = new RowStore();
  for (const product of products) rows.putRow('products', product);
  return { getRow: rows.getRow.bind(rows), findRows: rows.findRows.bind(rows), listRows: () => products };
}

/** Reads a TSV file whose columns are id and name. */
export async function readProducts(path: string): Promise<Product[]> {
  return (await readTsvRows(path)).map(([id = '', name = '']) => buildProduct({ id, name }));
}
