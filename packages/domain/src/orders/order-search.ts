import { listBarcodes } from '../codes/barcode-lookup';
import { getCurrentRow } from '../rows/current-row';
import type { Order } from '../rows/orders';
import type { RowReader } from '../rows/row-store';
import { WordFilter, type SearchFields } from '../search/word-filter';
import { isUnplacedOrder } from './delivery';
import { findOrderLines } from './order-lines';
import { findActiveSupplier } from './product-suppliers';

/** The values of some orders that a query can name. */
export interface OrderSearchScope {
  /** Locations and suppliers. */
  namedRows: readonly { id: string; name: string }[];
  productIds: Iterable<string>;
  /** The `reference` of a placed order has its supplier's name and its number. */
  references: Iterable<string>;
}

/** A product is found by its own name and codes, and by those of the product that has replaced it. */
function listProductFields(rows: RowReader, productId: string): SearchFields[] {
  const products = new Set([rows.getRow('products', productId), getCurrentRow(rows, 'products', productId)]);
  return Array.from(products).flatMap((product) =>
    product
      ? {
          text: [product.name, ...product.nicknames].join('\n'),
          skus: [product.sku],
          barcodes: listBarcodes(product).map(({ barcode }) => barcode),
        }
      : [],
  );
}

/**
 * Returns the ids and references in `scope` that match `query`. One value has to match every word, so "Van 1" does
 * not find the order of Van 2 for a 1 in. valve. A row's whole name excludes the other rows, such as Van 10.
 */
export function findMatchingKeys(rows: RowReader, scope: OrderSearchScope, query: string): Set<string> {
  const exactRows = scope.namedRows.filter(({ name }) => name.toLowerCase() === query.trim().toLowerCase());
  const namedRows = exactRows.length > 0 ? exactRows : scope.namedRows;
  const targets: (SearchFields & { key: string })[] = [
    ...namedRows.map(({ id, name }) => ({ key: id, text: name })),
    ...Array.from(scope.references, (reference) => ({ key: reference, text: reference, skus: [reference] })),
    ...Array.from(scope.productIds).flatMap((key) =>
      listProductFields(rows, key).map((fields) => ({ ...fields, key })),
    ),
  ];
  return new Set(new WordFilter(targets, (target) => target).filterItems(query).map(({ key }) => key));
}

/** Returns those of `orders` whose number, supplier, location or parts match `query`. */
export function searchOrders(rows: RowReader, orders: Order[], query: string): Order[] {
  if (query.trim() === '') return orders;
  const entries = orders.map((order) => {
    const productIds = findOrderLines(rows, order.id).map((line) => line.product_id);
    // An order that is not placed yet goes to the suppliers of its parts.
    const isWaiting = order.status === 'proposed' || isUnplacedOrder(order);
    const suppliers = isWaiting ? productIds.flatMap((id) => findActiveSupplier(rows, id) ?? []) : [];
    const location = rows.getRow('locations', order.location_id);
    return { order, productIds, namedRows: location ? [location, ...suppliers] : suppliers };
  });
  const scope = {
    namedRows: Array.from(new Set(entries.flatMap((entry) => entry.namedRows))),
    productIds: new Set(entries.flatMap((entry) => entry.productIds)),
    references: new Set(orders.flatMap(({ reference }) => reference ?? [])),
  };
  const keys = findMatchingKeys(rows, scope, query);
  return entries
    .filter(({ order, productIds, namedRows }) =>
      [order.reference ?? '', ...productIds, ...namedRows.map(({ id }) => id)].some((key) => keys.has(key)),
    )
    .map(({ order }) => order);
}
