import { listBarcodes } from '@fti/domain/codes/barcode-lookup';
import type { Product, Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Bin } from '@fti/domain/rows/stock';
import type { Tables } from '@fti/domain/rows/tables';
import type { SearchFields } from '@fti/domain/search/word-filter';
import type { Snapshot } from '../replica/snapshot';

/** Returns a function that lists the rows that were merged into a row. It reads `table` once per change. */
function createMergedRowLookup<Table extends 'products' | 'properties'>(
  table: Table,
): (snapshot: Snapshot, id: string) => Tables[Table][] {
  const cache = new WeakMap<readonly Tables[Table][], Map<string, Tables[Table][]>>();
  return (snapshot, id) => {
    const rows = snapshot.listRows(table);
    let rowsByCurrentId = cache.get(rows);
    if (!rowsByCurrentId) {
      rowsByCurrentId = new Map();
      for (const row of rows.filter(({ replaced_by }) => replaced_by !== null)) {
        const currentId = getCurrentRow(snapshot, table, row.id)?.id ?? row.id;
        rowsByCurrentId.set(currentId, [...(rowsByCurrentId.get(currentId) ?? []), row]);
      }
      cache.set(rows, rowsByCurrentId);
    }
    return rowsByCurrentId.get(id) ?? [];
  };
}

const listMergedProducts = createMergedRowLookup('products');
const listMergedProperties = createMergedRowLookup('properties');

/** A merge moves barcodes to the product that stays, but each SKU remains on its own row. */
export function getProductSearchFields(product: Product, snapshot: Snapshot): Required<SearchFields> {
  return {
    text: product.nicknames.length === 0 ? product.name : [product.name, ...product.nicknames].join('\n'),
    skus: [product.sku].concat(listMergedProducts(snapshot, product.id).map(({ sku }) => sku)),
    barcodes: listBarcodes(product).map(({ barcode }) => barcode),
  };
}

export function getBinSearchFields(
  { bin, product }: { bin: Pick<Bin, 'code'>; product: Product },
  snapshot: Snapshot,
): SearchFields {
  const fields = getProductSearchFields(product, snapshot);
  return { ...fields, text: `${bin.code}\n${fields.text}` };
}

export function getPropertySearchFields(property: Property, snapshot: Snapshot): SearchFields {
  const properties = [property].concat(listMergedProperties(snapshot, property.id));
  return { text: properties.map(({ label, address_text }) => `${label}\n${address_text}`).join('\n') };
}
