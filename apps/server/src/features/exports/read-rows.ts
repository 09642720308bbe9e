import { findProductSupplier } from '@fti/domain/orders/product-suppliers';
import { compareText } from '@fti/domain/primitives/text';
import { getLocationKindLabel, type Location } from '@fti/domain/rows/locations';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { ExportKind } from '@fti/domain/wire/import-fields';
import type { Database } from '../../infrastructure/db/database';
import { decideWithRows } from '../../infrastructure/db/row-loader';
import type { Caller, Transaction } from '../../infrastructure/db/transaction';
import type { ExportRow } from './columns';

const ROWS_PER_PAGE = 2000;

/** Runs `callback` in a transaction of its own, so that no connection is held while the client downloads. */
type Read = <Result>(callback: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
type PageReader = (transaction: Transaction, ids: string[]) => Promise<ExportRow[]>;

/** Sorts once, by reading the ids that `idSql` selects, and then reads their rows a page at a time. */
async function* readInOrder(
  read: Read,
  idSql: string,
  idValues: unknown[],
  readPage: PageReader,
): AsyncIterable<ExportRow> {
  const idRows = await read((transaction) => transaction.query<{ id: string }>(idSql, idValues));
  for (let startIndex = 0; startIndex < idRows.length; startIndex += ROWS_PER_PAGE) {
    const ids = idRows.slice(startIndex, startIndex + ROWS_PER_PAGE).map(({ id }) => id);
    yield* await read((transaction) => readPage(transaction, ids));
  }
}

/** `rowSql` joins `page`, with OFFSET 0 to keep one index lookup per id. */
function createPageReader(rowSql: string): PageReader {
  return (transaction, ids) =>
    transaction.query<ExportRow>(
      `with page as (select * from unnest($1::uuid[]) with ordinality requested (id, position))
       ${rowSql} order by position`,
      [ids],
    );
}

function readSupplierFields(rows: RowReader, productId: string): ExportRow {
  const { supplier_id, part_number, pack_size } = findProductSupplier(rows, productId) ?? {};
  const supplier = supplier_id ? rows.getRow('suppliers', supplier_id) : undefined;
  return {
    supplier: supplier?.name,
    supplier_email: supplier?.email,
    supplier_part_number: part_number,
    pack_size,
  };
}

function readCatalogRow(rows: RowReader, productId: string): ExportRow {
  const { sku, name, barcode, unit, unit_cost, sell_price, off_catalog } =
    rows.getRow('products', productId) ?? {};
  return {
    sku,
    name,
    barcode,
    unit,
    unit_cost,
    sell_price,
    off_catalog: off_catalog ? 'Yes' : 'No',
    ...readSupplierFields(rows, productId),
  };
}

function readCatalog(read: Read): AsyncIterable<ExportRow> {
  return readInOrder(
    read,
    'select id from products where not archived order by sku',
    [],
    async (transaction, ids) => {
      const { decision } = await decideWithRows(transaction, (rows) =>
        ids.map((id) => readCatalogRow(rows, id)),
      );
      return decision;
    },
  );
}

async function* readBins(read: Read): AsyncIterable<ExportRow> {
  const locations = await read((transaction) =>
    transaction.query<Pick<Location, 'id' | 'name' | 'kind'>>(
      'select id, name, kind from locations where not archived',
    ),
  );
  for (const { id, name, kind } of locations.sort((left, right) => compareText(left.name, right.name))) {
    const bins = readInOrder(
      read,
      `select id from bins where location_id = $1 and not archived
       order by code, (select sku from products where id = product_id)`,
      [id],
      createPageReader(`select code as shelf, sku, name, barcode, unit, unit_cost, quantity, min_level as min, max_level as max
       from page, lateral (select * from bins where id = page.id offset 0) bin,
         lateral (select * from products where id = bin.product_id offset 0) product`),
    );
    for await (const bin of bins) yield { ...bin, location: name, location_kind: getLocationKindLabel(kind) };
  }
}

function readProperties(read: Read): AsyncIterable<ExportRow> {
  return readInOrder(
    read,
    'select id from properties where not archived order by label, address_text',
    [],
    createPageReader(
      'select label, address_text as address from page, lateral (select * from properties where id = page.id offset 0) property',
    ),
  );
}

const READERS: Record<ExportKind, (read: Read) => AsyncIterable<ExportRow>> = {
  catalog: readCatalog,
  bins: readBins,
  properties: readProperties,
};

/** Yields the rows of `kind` that are not archived. */
export function readExportRows(
  database: Database,
  caller: Caller,
  kind: ExportKind,
): AsyncIterable<ExportRow> {
  return READERS[kind]((callback) => database.read(caller, callback));
}
