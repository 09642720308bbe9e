import { compareText } from '@fti/domain/primitives/text';
import { getLocationKindLabel, type Location } from '@fti/domain/rows/locations';
import type { ImportKind } from '@fti/domain/wire/import-fields';
import type { Connection } from '../../infrastructure/db/connection';
import type { Database } from '../../infrastructure/db/database';
import type { Caller } from '../../infrastructure/db/transaction';
import type { ExportRow } from './columns';

const ROWS_PER_PAGE = 2000;

type Query = Connection['query'];

/**
 * Sorts once, by reading the ids that `idSql` selects, and then reads their rows a page at a time. `rowSql` joins
 * `page`, with OFFSET 0 to keep one index lookup per id. No connection is held while the client downloads.
 */
async function* readInOrder(
  query: Query,
  idSql: string,
  idValues: unknown[],
  rowSql: string,
): AsyncIterable<ExportRow> {
  const ids = (await query<{ id: string }>(idSql, idValues)).map(({ id }) => id);
  for (let startIndex = 0; startIndex < ids.length; startIndex += ROWS_PER_PAGE) {
    yield* await query<ExportRow>(
      `with page as (select * from unnest($1::uuid[]) with ordinality requested (id, position))
       ${rowSql} order by position`,
      [ids.slice(startIndex, startIndex + ROWS_PER_PAGE)],
    );
  }
}

function readCatalog(query: Query): AsyncIterable<ExportRow> {
  return readInOrder(
    query,
    'select id from products where not archived order by sku',
    [],
    `select sku, name, barcode, unit, unit_cost, case when off_catalog then 'Yes' else 'No' end as off_catalog
     from page, lateral (select * from products where id = page.id offset 0) product`,
  );
}

async function* readBins(query: Query): AsyncIterable<ExportRow> {
  const locations = await query<Pick<Location, 'id' | 'name' | 'kind'>>(
    'select id, name, kind from locations where not archived',
  );
  for (const { id, name, kind } of locations.sort((left, right) => compareText(left.name, right.name))) {
    const bins = readInOrder(
      query,
      `select id from bins where location_id = $1 and not archived
       order by code, (select sku from products where id = product_id)`,
      [id],
      `select code as shelf, sku, name, barcode, unit, unit_cost, quantity, min_level as min, max_level as max
       from page, lateral (select * from bins where id = page.id offset 0) bin,
         lateral (select * from products where id = bin.product_id offset 0) product`,
    );
    for await (const bin of bins) yield { ...bin, location: name, location_kind: getLocationKindLabel(kind) };
  }
}

function readProperties(query: Query): AsyncIterable<ExportRow> {
  return readInOrder(
    query,
    'select id from properties where not archived order by label, address_text',
    [],
    'select label, address_text as address from page, lateral (select * from properties where id = page.id offset 0) property',
  );
}

const READERS: Record<ImportKind, (query: Query) => AsyncIterable<ExportRow>> = {
  catalog: readCatalog,
  bins: readBins,
  properties: readProperties,
};

/** Yields the rows of `kind` that are not archived. */
export function readExportRows(
  database: Database,
  caller: Caller,
  kind: ImportKind,
): AsyncIterable<ExportRow> {
  return READERS[kind]((sql, values) =>
    database.read(caller, (transaction) => transaction.query(sql, values)),
  );
}
