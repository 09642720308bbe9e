import {
  createEmptyData,
  type ExistingBin,
  type ExistingData,
  type ExistingProduct,
} from '@fti/domain/imports/plan';
import { getStockHistory } from '@fti/domain/ledger/correct-opening-stock';
import type { Product } from '@fti/domain/rows/catalog';
import type { ProductSupplier } from '@fti/domain/rows/purchasing';
import { RowStore } from '@fti/domain/rows/row-store';
import { OPENING_STOCK_REASON } from '@fti/domain/rows/stock';
import type { ImportKind } from '@fti/domain/wire/import-fields';
import { decideWithRows } from '../../../infrastructure/db/row-loader';
import type { Transaction } from '../../../infrastructure/db/transaction';
import { readTimeZone } from '../../history/time-zone';

const MOVED_BINS_PER_BATCH = 100;

/** `has_history` holds at least wherever `needsConversion` does. */
const PRODUCTS_SQL = `
  select id, sku, name, barcode, unit, unit_cost, sell_price, off_catalog, archived, replaced_by,
    exists (select from bins where product_id = products.id offset 0)
      or id in (select replaced_by from products where replaced_by is not null) as has_history
  from products`;

/** `stock_history` is that of `getStockHistory`. It is null for a bin whose history continues that of a moved one. */
const BINS_SQL = `
  select id, location_id, product_id, code, quantity, min_level, max_level, archived, case
    when last_counted_at is not null or needs_recount or count_variances <> '[]' then 'used'
    when last_movement_at is null then 'none'
    when not exists (
      select from movements where bin_id = bins.id and (type <> 'receive' or reason is distinct from $1) offset 0
    ) then 'opening'
    when id not in (select replaced_by from bins where replaced_by is not null) or exists (
      select from movements where bin_id = bins.id and transfer_group is null and reason is distinct from $1 offset 0
    ) then 'used'
  end as stock_history
  from bins where replaced_by is null`;

async function readBins(transaction: Transaction): Promise<ExistingBin[]> {
  const bins = await transaction.query<ExistingBin>(BINS_SQL, [OPENING_STOCK_REASON]);
  const movedBins = bins.filter((bin) => !bin.stock_history);
  for (let startIndex = 0; startIndex < movedBins.length; startIndex += MOVED_BINS_PER_BATCH) {
    const batch = movedBins.slice(startIndex, startIndex + MOVED_BINS_PER_BATCH);
    const { decision: histories } = await decideWithRows(transaction, (rows) =>
      batch.map(({ id }) => rows.getRow('bins', id)).map((bin) => bin && getStockHistory(rows, bin)),
    );
    for (const [index, bin] of batch.entries()) bin.stock_history = histories[index] ?? 'used';
  }
  return bins;
}

async function readProductSupplierRows(transaction: Transaction): Promise<RowStore> {
  const rows = new RowStore();
  const supplierSql = 'select id, supplier_id, part_number, pack_size from product_suppliers';
  for (const row of await transaction.query<ProductSupplier>(supplierSql))
    rows.putRow('product_suppliers', row);
  const mergedSql = 'select * from products where replaced_by is not null';
  for (const product of await transaction.query<Product>(mergedSql)) rows.putRow('products', product);
  return rows;
}

/** A row that has been restored or merged since its undo is an ordinary row again. */
async function readUndoneIds(transaction: Transaction, data: ExistingData): Promise<Set<string>> {
  const markedIds = new Set(
    (await transaction.query<{ id: string }>('select id from undone_rows')).map(({ id }) => id),
  );
  const rows: { id: string; archived: boolean; replaced_by?: string | null }[][] = [
    data.products,
    data.properties,
    data.locations,
    data.suppliers,
  ];
  const undoneRows = rows.flat().filter((row) => row.archived && !row.replaced_by && markedIds.has(row.id));
  return new Set(undoneRows.map(({ id }) => id));
}

/** Reads the tables that an import of `kind` is compared with, and leaves the others empty. */
export async function readExistingData(
  transaction: Transaction,
  kind: ImportKind,
  currency: string,
): Promise<ExistingData> {
  const data = createEmptyData(currency);
  if (kind === 'properties' || kind === 'jobs') {
    data.properties = await transaction.query(
      'select id, label, address_text, archived, replaced_by from properties',
    );
  } else {
    data.products = await transaction.query<ExistingProduct>(PRODUCTS_SQL);
    data.suppliers = await transaction.query('select * from suppliers');
    data.productSupplierRows = await readProductSupplierRows(transaction);
  }
  if (kind === 'jobs') {
    data.timeZone = await readTimeZone(transaction);
    data.members = await transaction.query('select id, display_name from members where active');
    data.jobs = await transaction.query('select number, property_id, visits from jobs');
  }
  if (kind === 'bins') {
    data.locations = await transaction.query('select id, name, archived from locations');
    data.bins = await readBins(transaction);
  }
  return { ...data, undoneIds: await readUndoneIds(transaction, data) };
}
