import { setImmediate } from 'node:timers/promises';
import {
  listProductKeys,
  listPropertyKeys,
  type ProductKeyFields,
  type PropertyKeyFields,
} from '@fti/domain/fleet/catalog-attention';
import type { Transaction } from '../../infrastructure/db/transaction';

/** About 5 ms of work, after which other requests get a turn. */
const ROWS_PER_SLICE = 1000;

const CATALOG_VERSION_SQL = `
  select concat_ws(' ',
    (select max(version) from products where org_id = $1),
    (select max(version) from properties where org_id = $1)) as version`;
const PRODUCTS_SQL =
  'select id, sku, name, barcode, extra_barcodes from products where org_id = $1 and not archived';
const PROPERTIES_SQL = 'select id, label, address_text from properties where org_id = $1 and not archived';

async function findIdsSharingKeys<Row extends { id: string }>(
  rows: Row[],
  listKeys: (row: Row) => string[],
): Promise<string[]> {
  const firstIdsByKey = new Map<string, string>();
  const ids = new Set<string>();
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_SLICE === 0) await setImmediate();
    for (const key of listKeys(row)) {
      const firstId = firstIdsByKey.get(key) ?? row.id;
      firstIdsByKey.set(key, firstId);
      if (firstId !== row.id) ids.add(firstId).add(row.id);
    }
  }
  return Array.from(ids);
}

async function readCandidateIds(transaction: Transaction): Promise<string[]> {
  const products = await transaction.query<ProductKeyFields>(PRODUCTS_SQL, [transaction.orgId]);
  const properties = await transaction.query<PropertyKeyFields>(PROPERTIES_SQL, [transaction.orgId]);
  const productIds = await findIdsSharingKeys(products, listProductKeys);
  return productIds.concat(await findIdsSharingKeys(properties, listPropertyKeys));
}

/**
 * Returns a function that reads the ids of the active products and properties that share a comparison key with
 * another. It scans an organization's catalog again only after a change to it.
 */
export function createCandidateReader(): (transaction: Transaction) => Promise<string[]> {
  const resultsByOrgId = new Map<string, { version: string | undefined; ids: string[] }>();
  return async (transaction) => {
    const [catalog] = await transaction.query<{ version: string }>(CATALOG_VERSION_SQL, [transaction.orgId]);
    const cachedResult = resultsByOrgId.get(transaction.orgId);
    if (cachedResult && cachedResult.version === catalog?.version) return cachedResult.ids;
    const ids = await readCandidateIds(transaction);
    resultsByOrgId.set(transaction.orgId, { version: catalog?.version, ids });
    return ids;
  };
}
