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

type ReadIds = (transaction: Transaction) => Promise<string[]>;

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

/** The returned function scans an organization's `table` again only after a change to it. */
function createTableReader<Row extends { id: string }>(
  table: 'products' | 'properties',
  columns: (keyof Row & string)[],
  listKeys: (row: Row) => string[],
): ReadIds {
  const resultsByOrgId = new Map<string, { version: number | null | undefined; ids: string[] }>();
  return async ({ query, orgId }) => {
    const [latest] = await query<{ version: number | null }>(
      `select max(version) as version from ${table} where org_id = $1`,
      [orgId],
    );
    const cachedResult = resultsByOrgId.get(orgId);
    if (cachedResult && cachedResult.version === latest?.version) return cachedResult.ids;
    const rows = await query<Row>(
      `select ${columns.join()} from ${table} where org_id = $1 and not archived`,
      [orgId],
    );
    const ids = await findIdsSharingKeys(rows, listKeys);
    resultsByOrgId.set(orgId, { version: latest?.version, ids });
    return ids;
  };
}

/** Returns a function that reads the ids of the active products and properties that share a comparison key with another. */
export function createCandidateReader(): ReadIds {
  const readProductIds = createTableReader<ProductKeyFields>(
    'products',
    ['id', 'sku', 'name', 'barcode', 'extra_barcodes'],
    listProductKeys,
  );
  const readPropertyIds = createTableReader<PropertyKeyFields>(
    'properties',
    ['id', 'label', 'address_text'],
    listPropertyKeys,
  );
  return async (transaction) => [
    ...(await readProductIds(transaction)),
    ...(await readPropertyIds(transaction)),
  ];
}
